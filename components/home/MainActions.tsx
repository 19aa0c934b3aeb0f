import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/Button';

export function MainActions() {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        icon="play-circle-outline"
        label={t('home.startSession')}
        onPress={() => router.push('/session')}
      />
      <Button
        variant="outlined"
        icon="plus"
        label={t('common.logCatch')}
        onPress={() => router.push('/catch/new')}
      />
    </ButtonRow>
  );
}
