import { useTranslation } from 'react-i18next';

import { Steps } from '@/components/guide/Steps';
import { Notice } from '@/components/ui/Notice';
import { usePhotoInput } from '@/hooks/usePhotoInput';

import { ExamplePlate } from './ExamplePlate';
import { MeasureEditor } from './MeasureEditor';
import { PhotoPrompt } from './PhotoPrompt';

const TIPS = ['reference', 'angle', 'mark'] as const;

export function MeasureScreen() {
  const { t } = useTranslation();
  const input = usePhotoInput();
  if (input.photo) {
    return (
      <MeasureEditor
        key={input.photo.uri}
        photo={input.photo}
        onConfirm={(lengthCm) => input.sendToCatchForm({ lengthCm })}
        onChangePhoto={input.clearPhoto}
      />
    );
  }
  return (
    <PhotoPrompt title={t('photo.measure.title')} input={input}>
      <ExamplePlate purpose="measure" />
      <Steps label={t('photo.tips')} steps={TIPS.map((tip) => t(`photo.measure.tip.${tip}`))} />
      <Notice>{t('photo.measure.limits')}</Notice>
    </PhotoPrompt>
  );
}
