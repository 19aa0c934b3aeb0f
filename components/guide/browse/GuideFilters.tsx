import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Picker } from '@/components/ui/Picker';
import { RANGE_REGIONS } from '@/data/guide/rangeRegions';
import { WATER_KINDS } from '@/types/water';
import { keysOf } from '@/utils/keysOf';

import type { GuideFilter } from './filterEntries';

interface GuideFiltersProps {
  value: GuideFilter;
  onChange: (filter: GuideFilter) => void;
  /** Further chips, placed first. */
  children?: ReactNode;
}

export function GuideFilters({ value, onChange, children }: GuideFiltersProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {children}
      <Picker
        look="filter"
        label={t('guide.browse.water')}
        options={[null, ...WATER_KINDS]}
        labelOf={(water) => t(water ? `common.water.${water}` : 'guide.browse.anyWater')}
        value={value.water}
        onChange={(water) => onChange({ ...value, water })}
      />
      <Picker
        look="filter"
        label={t('guide.browse.region')}
        options={[null, ...keysOf(RANGE_REGIONS)]}
        labelOf={(regionId) => t(regionId ? `guide.region.${regionId}` : 'guide.browse.anyRegion')}
        value={value.regionId}
        onChange={(regionId) => onChange({ ...value, regionId })}
      />
    </ChipRow>
  );
}

export function NoFilterMatches({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="filter-variant"
      title={t('guide.browse.emptyTitle')}
      message={t('guide.browse.emptyMessage')}
    >
      <Button variant="outlined" label={t('guide.browse.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}
