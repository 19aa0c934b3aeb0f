import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { signOut, wipeDevice } from '@/hooks/accountActions';
import { useAction } from '@/hooks/useAction';

interface EraseRowProps {
  textKey: 'wipe' | 'removeDeleted';
  action: { run(): unknown; isBusy: boolean };
}

function EraseRow({ textKey, action }: EraseRowProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="cellphone-remove"
        tone="error"
        title={t(`account.${textKey}.title`)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          title={t(`account.${textKey}.question`)}
          message={t(`account.${textKey}.message`)}
          confirmLabel={t(`account.${textKey}.confirm`)}
          busy={action.isBusy}
          onConfirm={() => action.run()}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function WipeDeviceRow() {
  const action = useAction(async (phone) => {
    await wipeDevice(phone);
    router.dismissTo('/');
  });
  return <EraseRow textKey="wipe" action={action} />;
}

export function RemoveDeletedAccountRow() {
  const action = useAction((phone) => signOut(phone, { keepUnsynced: false }));
  return <EraseRow textKey="removeDeleted" action={action} />;
}
