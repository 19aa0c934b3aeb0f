import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesList } from '@/components/species/SpeciesList';
import { FieldButton } from '@/components/ui/FieldButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SPECIES } from '@/data/species';
import type { CatchSpecies } from '@/domain/log/catchDraft';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useSpots } from '@/hooks/useSpots';

import { CatchThumb } from './CatchThumb';

interface SpeciesFieldProps {
  label: string;
  value: CatchSpecies;
  /** Species that live at this spot are listed first. */
  spotId: string | null;
  /** Accepts the typed name of a species that the guide lacks. */
  allowsTypedName?: boolean;
  onChange: (species: CatchSpecies) => void;
}

export function SpeciesField({
  label,
  value,
  spotId,
  allowsTypedName,
  onChange,
}: SpeciesFieldProps) {
  const { t } = useTranslation();
  const name = useLogFormat().formatSpecies(value);
  const spot = useSpots()?.find(({ id }) => id === spotId);
  const [isOpen, setOpen] = useState(false);

  function selectSpecies(species: CatchSpecies) {
    setOpen(false);
    onChange(species);
  }

  const renderTypedName = (speciesName: string) => (
    <Row
      icon="pencil-outline"
      title={t('logbook.form.useTypedSpecies', { name: speciesName })}
      detail={t('logbook.form.typedSpeciesDetail')}
      onPress={() => selectSpecies({ speciesId: null, speciesName })}
    />
  );

  return (
    <>
      <FieldButton
        label={label}
        value={name || t('logbook.form.chooseSpecies')}
        isEmpty={name === ''}
        detail={value.speciesId ? SPECIES[value.speciesId].scientificNames[0] : undefined}
        leading={<CatchThumb speciesId={value.speciesId} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet tall title={t('logbook.form.chooseSpecies')} onClose={() => setOpen(false)}>
          <SpeciesList
            place={spot}
            chosen={value.speciesId ? [value.speciesId] : []}
            onChoose={(speciesId) => selectSpecies({ speciesId, speciesName: null })}
            otherwise={allowsTypedName ? renderTypedName : undefined}
          />
        </Sheet>
      )}
    </>
  );
}
