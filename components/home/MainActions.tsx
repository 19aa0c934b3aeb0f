import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SessionButton } from '@/components/session/SessionButton';
import { Button, ButtonRow } from '@/components/ui/Button';

export function MainActions() {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <SessionButton />
      <Button
        variant="outlined"
        icon="plus"
        label={t('common.logCatch')}
        onPress={() => router.navigate('/catch/new')}
      />
    </ButtonRow>
  );
}
