import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesList } from '@/components/species/SpeciesList';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { Picker } from '@/components/ui/Picker';
import { Sheet } from '@/components/ui/Sheet';
import { FISH_GUIDES } from '@/data/guide/fish';
import { SPECIES } from '@/data/species';
import {
  DEPTH_BANDS,
  DEPTH_BANDS_M,
  type DepthBand,
  type LureFilter,
} from '@/domain/lures/filterLures';
import { useFormat } from '@/hooks/useFormat';
import { useTarget } from '@/hooks/useTarget';
import { LURE_FAMILIES } from '@/types/lure';
import { SEASONS } from '@/types/measures';
import { WATER_KINDS } from '@/types/water';

export interface BrowserFilter extends LureFilter {
  /** Ranks for the selected target and spot, which replace `fish`, `water` and `season`. */
  isRanked: boolean;
}

interface LureFiltersProps {
  value: BrowserFilter;
  onChange: (changes: Partial<BrowserFilter>) => void;
}

export function LureFilters({ value, onChange }: LureFiltersProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const target = useTarget();
  const [isSpeciesSheetOpen, setSpeciesSheetOpen] = useState(false);

  function formatDepthBand(band: DepthBand | null): string {
    if (band === null) return t('lures.browse.anyDepth');
    if (band === 'surface') return t('lures.surface');
    const depthM = DEPTH_BANDS_M[band];
    return band === 'deepest'
      ? t('lures.browse.deeperThan', { depth: format.measure('depthM', depthM[0]) })
      : format.measure('depthM', depthM);
  }

  function selectFish(fish: LureFilter['fish']) {
    setSpeciesSheetOpen(false);
    onChange({ fish, isRanked: false });
  }

  return (
    <ChipStrip>
      <Chip
        kind="toggle"
        label={t('lures.browse.today', { name: format.name(target) })}
        chosen={value.isRanked}
        onPress={() =>
          onChange({ isRanked: !value.isRanked, fish: null, water: null, season: null })
        }
      />
      <Picker
        look="filter"
        label={t('lures.browse.depth')}
        options={[null, ...DEPTH_BANDS]}
        labelOf={formatDepthBand}
        value={value.depth}
        onChange={(depth) => onChange({ depth })}
      />
      <Picker
        look="filter"
        label={t('lures.browse.family')}
        options={[null, ...LURE_FAMILIES]}
        labelOf={(family) => t(family ? `lures.family.${family}` : 'lures.browse.anyFamily')}
        value={value.family}
        onChange={(family) => onChange({ family })}
      />
      <Chip
        kind="menu"
        label={value.fish ? format.name(SPECIES[value.fish.id]) : t('lures.browse.species')}
        chosen={value.fish !== null}
        onPress={() => setSpeciesSheetOpen(true)}
      />
      <Picker
        look="filter"
        label={t('lures.browse.water')}
        options={[null, ...WATER_KINDS]}
        labelOf={(water) => t(water ? `common.water.${water}` : 'lures.browse.anyWater')}
        value={value.water}
        onChange={(water) => onChange({ water, isRanked: false })}
      />
      <Picker
        look="filter"
        label={t('lures.browse.season')}
        options={[null, ...SEASONS]}
        labelOf={(season) => t(season ? `common.season.${season}` : 'lures.browse.anySeason')}
        value={value.season}
        onChange={(season) => onChange({ season, isRanked: false })}
      />
      {isSpeciesSheetOpen && (
        <Sheet
          tall
          title={t('lures.browse.species')}
          footer={
            <Button
              variant="quiet"
              label={t('lures.browse.anySpecies')}
              onPress={() => selectFish(null)}
            />
          }
          onClose={() => setSpeciesSheetOpen(false)}
        >
          <SpeciesList
            chosen={value.fish ? [value.fish.id] : []}
            onChoose={(id) => selectFish(FISH_GUIDES[id])}
          />
        </Sheet>
      )}
    </ChipStrip>
  );
}
