import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesList } from '@/components/species/SpeciesList';
import { Button } from '@/components/ui/Button';
import { FieldButton } from '@/components/ui/FieldButton';
import { Sheet } from '@/components/ui/Sheet';
import { SPECIES } from '@/data/species';
import type { Place } from '@/domain/water/waterTemperature';
import { useFormat } from '@/hooks/useFormat';
import type { FishId } from '@/types/guideIds';
import { dotted } from '@/utils/dotted';

interface PlanSpeciesFieldProps {
  place: Place | null;
  value: readonly FishId[];
  error?: string;
  onChange: (speciesIds: FishId[]) => void;
}

export function PlanSpeciesField({ place, value, error, onChange }: PlanSpeciesFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const label = t('planning.form.species');
  const isEmpty = value.length === 0;
  const closeSheet = () => setOpen(false);
  const toggleSpecies = (speciesId: FishId) =>
    onChange(
      value.includes(speciesId) ? value.filter((id) => id !== speciesId) : [...value, speciesId],
    );

  return (
    <>
      <FieldButton
        icon="fish"
        label={label}
        value={
          isEmpty
            ? t('planning.form.chooseSpecies')
            : dotted(...value.map((id) => format.name(SPECIES[id])))
        }
        isEmpty={isEmpty}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          tall
          title={label}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <SpeciesList role="checkbox" place={place} chosen={value} onChoose={toggleSpecies} />
        </Sheet>
      )}
    </>
  );
}
