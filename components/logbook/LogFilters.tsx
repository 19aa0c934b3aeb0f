import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Picker } from '@/components/ui/Picker';
import { SearchField } from '@/components/ui/SearchField';
import { SPECIES } from '@/data/species';
import type { CatchCategory, LogFilter, Period, TripCategory } from '@/domain/log/logFilter';
import { useFormat } from '@/hooks/useFormat';
import { useDeviceDate, useFilterOptions } from '@/hooks/useLogbook';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useSpots } from '@/hooks/useSpots';
import type { FishId } from '@/types/guideIds';

interface LogFiltersProps<Category> {
  kind: 'catches' | 'trips';
  categories: readonly Category[];
  filter: LogFilter<Category>;
  onChange: (filter: LogFilter<Category>) => void;
}

export function LogFilters<Category extends CatchCategory | TripCategory>({
  kind,
  categories,
  filter,
  onChange,
}: LogFiltersProps<Category>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getSpotName } = useLogFormat();
  const spots = useSpots() ?? [];
  const options = useFilterOptions(kind);
  const thisYear = Number(useDeviceDate().slice(0, 4));

  const yearCount = thisYear - (options?.firstYear ?? thisYear) + 1;
  const years = Array.from({ length: yearCount }, (_, index) => thisYear - index);
  const periods: (Period | null)[] = [null, 'today', 'week', 'month', ...years];
  const getSpeciesName = (id: FishId) => format.name(SPECIES[id]);
  const speciesIds = [...(options?.speciesIds ?? [])].sort((a, b) =>
    getSpeciesName(a).localeCompare(getSpeciesName(b), format.language),
  );
  const getCategoryName = (category: CatchCategory | TripCategory | null) =>
    t(`logbook.filter.category.${category ?? 'all'}`);

  return (
    <>
      <SearchField
        label={t(`logbook.filter.search.${kind}`)}
        value={filter.text}
        onChange={(text) => onChange({ ...filter, text })}
      />
      <ChipRow>
        <Picker
          look="filter"
          label={t('logbook.field.date')}
          options={periods}
          labelOf={(period) =>
            typeof period === 'number'
              ? String(period)
              : t(`logbook.filter.period.${period ?? 'all'}`)
          }
          value={filter.period}
          onChange={(period) => onChange({ ...filter, period })}
        />
        <Picker
          look="filter"
          label={t(kind === 'trips' ? 'session.target' : 'logbook.field.species')}
          options={[null, ...speciesIds]}
          labelOf={(id) => (id ? getSpeciesName(id) : t('logbook.filter.allSpecies'))}
          value={filter.speciesId}
          onChange={(speciesId) => onChange({ ...filter, speciesId })}
        />
        <Picker
          look="filter"
          label={t('session.spot')}
          options={[null, ...spots.map(({ id }) => id)]}
          labelOf={(id) => getSpotName(id) ?? t('logbook.filter.allSpots')}
          value={filter.spotId}
          onChange={(spotId) => onChange({ ...filter, spotId })}
        />
        <Picker<Category | null>
          look="filter"
          label={t('logbook.filter.show')}
          options={[null, ...categories]}
          labelOf={getCategoryName}
          value={filter.category}
          onChange={(category) => onChange({ ...filter, category })}
        />
      </ChipRow>
    </>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('logbook.filter.noMatches')}
      message={t('logbook.filter.noMatchesHint')}
    >
      <Button variant="outlined" label={t('logbook.filter.clear')} onPress={onClear} />
    </EmptyState>
  );
}
