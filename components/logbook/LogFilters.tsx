import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Picker } from '@/components/ui/Picker';
import { SearchField } from '@/components/ui/SearchField';
import type { CatchCategory, LogFilter, TripCategory } from '@/domain/log/logFilter';

import { DateAndSpeciesFilters } from './DateAndSpeciesFilters';
import { SpotFilter } from './SpotFilter';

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
  const getCategoryName = (category: CatchCategory | TripCategory | null) =>
    t(`logbook.filter.category.${category ?? 'all'}`);

  return (
    <>
      <SearchField
        label={t(`logbook.filter.search.${kind}`)}
        value={filter.text}
        onChange={(text) => onChange({ ...filter, text })}
      />
      <ChipStrip>
        <DateAndSpeciesFilters kind={kind} filter={filter} onChange={onChange} />
        <SpotFilter spotId={filter.spotId} onChange={(spotId) => onChange({ ...filter, spotId })} />
        <Picker<Category | null>
          look="filter"
          label={t('logbook.filter.show')}
          options={[null, ...categories]}
          labelOf={getCategoryName}
          value={filter.category}
          onChange={(category) => onChange({ ...filter, category })}
        />
      </ChipStrip>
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
