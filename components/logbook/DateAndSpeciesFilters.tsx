import { useTranslation } from 'react-i18next';

import { Picker } from '@/components/ui/Picker';
import { SPECIES } from '@/data/species';
import type { LogFilter, Period } from '@/domain/log/logFilter';
import { useFormat } from '@/hooks/useFormat';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { useFilterOptions } from '@/hooks/useLogbook';
import type { FishId } from '@/types/guideIds';

interface DateAndSpeciesFiltersProps<Filter> {
  kind: 'catches' | 'trips';
  filter: Filter;
  onChange: (filter: Filter) => void;
}

/** Two chips for a `ChipRow`, offering the years and species in the log. */
export function DateAndSpeciesFilters<
  Filter extends Pick<LogFilter<never>, 'period' | 'speciesId'>,
>({ kind, filter, onChange }: DateAndSpeciesFiltersProps<Filter>) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = useFilterOptions(kind);
  const thisYear = Number(useDeviceDate().slice(0, 4));

  const yearCount = thisYear - (options?.firstYear ?? thisYear) + 1;
  const years = Array.from({ length: yearCount }, (_, index) => thisYear - index);
  const periods: (Period | null)[] = [null, 'today', 'week', 'month', ...years];
  const getSpeciesName = (id: FishId) => format.name(SPECIES[id]);
  const speciesIds = [...(options?.speciesIds ?? [])].sort((a, b) =>
    getSpeciesName(a).localeCompare(getSpeciesName(b), format.language),
  );

  return (
    <>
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
    </>
  );
}
