import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SpotFields } from '@/components/spots/SpotFields';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useSpotForm } from '@/hooks/useSpotForm';
import type { Spot } from '@/types/records';

import { StepPage } from './StepPage';

const openNextStep = () => router.push('/onboarding/target');

/** With `savedSpot`, continuing again after going back edits that spot and adds no duplicate. */
export function SpotStep({ savedSpot }: { savedSpot?: Spot }) {
  const { t } = useTranslation();
  const { form, submit, isBusy } = useSpotForm({
    saved: savedSpot,
    name: t('onboarding.spot.name'),
    onSaved: openNextStep,
  });
  const buttons = (
    <ButtonRow>
      <Button variant="outlined" label={t('onboarding.notNow')} onPress={openNextStep} />
      <Button label={t('common.continue')} busy={isBusy} onPress={submit} />
    </ButtonRow>
  );
  return (
    <StepPage step="spot" footer={buttons}>
      <SpotFields form={form} />
    </StepPage>
  );
}
