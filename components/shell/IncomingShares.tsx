import { useTranslation } from 'react-i18next';

import { usePhone } from '@/hooks/usePhone';
import { openSharedFile } from '@/hooks/useSharedFile';
import { showToast } from '@/hooks/useToast';

export function IncomingShares() {
  const { t } = useTranslation();
  const { ShareReceiver, newId } = usePhone();
  return (
    <ShareReceiver
      onShare={(file) => openSharedFile(newId(), file)}
      onError={() => showToast({ message: t('media.shareFailed'), isError: true })}
    />
  );
}
