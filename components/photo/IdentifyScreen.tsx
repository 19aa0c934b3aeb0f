import { useTranslation } from 'react-i18next';

import { Steps } from '@/components/guide/Steps';
import { Notice } from '@/components/ui/Notice';
import { usePhotoLearning } from '@/hooks/usePhotoAnalysis';
import { usePhotoInput } from '@/hooks/usePhotoInput';

import { AccuracyNotice } from './AccuracyNotice';
import { ExamplePlate } from './ExamplePlate';
import { IdentifyResult } from './IdentifyResult';
import { PhotoPrompt } from './PhotoPrompt';

const TIPS = ['side', 'light', 'check'] as const;

export function IdentifyScreen() {
  const { t } = useTranslation();
  const input = usePhotoInput();
  usePhotoLearning(!input.photo && !input.isLoading);

  if (input.photo)
    return <IdentifyResult key={input.photo.uri} photo={input.photo} input={input} />;
  return (
    <PhotoPrompt title={t('photo.identify.title')} input={input}>
      <ExamplePlate purpose="identify" />
      <Steps label={t('photo.tips')} steps={TIPS.map((tip) => t(`photo.identify.tip.${tip}`))} />
      <Notice icon="cellphone">{t('photo.identify.onDevice')}</Notice>
      <AccuracyNotice />
    </PhotoPrompt>
  );
}
