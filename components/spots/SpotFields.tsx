import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PinPicker } from '@/components/map/PinPicker';
import { ChipChoice } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { writeCoordinates } from '@/domain/spots/parseCoordinates';
import { useFormPosition, type SpotForm } from '@/hooks/useSpotForm';
import type { Position } from '@/types/measures';
import { WATER_KINDS } from '@/types/water';

import { LocateButton } from './LocateButton';

export function SpotFields({ form, mapCenter }: { form: SpotForm; mapCenter?: Position }) {
  const { control, setValue } = form;
  const { t } = useTranslation();
  const { field: water } = useController({ control, name: 'water' });
  const pinPosition = useFormPosition(form);
  const setPosition = (position: Position) =>
    setValue('place', writeCoordinates(position), { shouldDirty: true, shouldValidate: true });
  return (
    <>
      <PinPicker position={pinPosition} defaultCenter={mapCenter} onChange={setPosition} />
      <LocateButton onFound={setPosition} />
      <FormField
        control={control}
        name="place"
        label={t('spotForm.coordinates')}
        hint={t('spotForm.coordinatesHint')}
        autoCorrect={false}
        autoCapitalize="characters"
        maxLength={100}
      />
      <FormField control={control} name="name" label={t('spotForm.name')} selectTextOnFocus />
      <Text variant="label" tone="soft" aria-hidden>
        {t('spotForm.water')}
      </Text>
      <ChipChoice
        label={t('spotForm.water')}
        options={WATER_KINDS}
        labelOf={(kind) => t(`common.water.${kind}`)}
        value={water.value}
        onChange={water.onChange}
      />
    </>
  );
}
