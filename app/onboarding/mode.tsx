import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ModeChoice } from '@/components/onboarding/ModeChoice';
import { StepPage } from '@/components/onboarding/StepPage';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export default function ModeStepRoute() {
  const { t } = useTranslation();
  const continueButton = (
    <Button label={t('common.continue')} onPress={() => router.push('/onboarding/spot')} />
  );
  return (
    <StepPage step="mode" footer={continueButton}>
      <ModeChoice />
      <Text variant="small" tone="soft" align="center">
        {t('onboarding.mode.later')}
      </Text>
    </StepPage>
  );
}
