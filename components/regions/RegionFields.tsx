import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesList } from '@/components/species/SpeciesList';
import { FieldButton, FieldRow } from '@/components/ui/FieldButton';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import type { FishId } from '@/types/guideIds';
import type { Region, RegionId } from '@/types/region';
import type { Species } from '@/types/species';

import { RegionList } from './RegionList';

type Selection = { regionId: RegionId } | { speciesId: FishId };

interface RegionFieldsProps {
  region: Region;
  species: Species;
  onChange: (selection: Selection) => void;
}

export function RegionFields({ region, species, onChange }: RegionFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [openSheet, setOpenSheet] = useState<'region' | 'species' | null>(null);

  function applySelection(selection: Selection) {
    setOpenSheet(null);
    onChange(selection);
  }
  return (
    <>
      <FieldRow>
        <FieldButton
          label={t('planning.regions.region')}
          value={format.name(region)}
          onPress={() => setOpenSheet('region')}
        />
        <FieldButton
          label={t('planning.regions.species')}
          value={format.name(species)}
          onPress={() => setOpenSheet('species')}
        />
      </FieldRow>
      {openSheet && (
        <Sheet tall title={t(`planning.regions.${openSheet}`)} onClose={() => setOpenSheet(null)}>
          {openSheet === 'region' ? (
            <RegionList
              selectedId={region.id}
              onSelect={(regionId) => applySelection({ regionId })}
            />
          ) : (
            <SpeciesList
              place={region}
              chosen={[species.id]}
              onChoose={(speciesId) => applySelection({ speciesId })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
