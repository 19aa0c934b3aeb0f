import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StepPage } from '@/components/onboarding/StepPage';
import { SpeciesList } from '@/components/species/SpeciesList';
import { Button } from '@/components/ui/Button';
import { useChosenSpot } from '@/hooks/useSpots';
import { chooseTarget, useTarget } from '@/hooks/useTarget';

export default function TargetStepRoute() {
  const { t } = useTranslation();
  const spot = useChosenSpot();
  const target = useTarget();
  const continueButton = (
    <Button label={t('common.continue')} onPress={() => router.push('/onboarding/account')} />
  );
  return (
    <StepPage step="target" scroll={false} footer={continueButton}>
      <SpeciesList place={spot} chosen={[target.id]} onChoose={chooseTarget} />
    </StepPage>
  );
}
