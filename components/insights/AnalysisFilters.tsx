import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { DateAndSpeciesFilters } from '@/components/logbook/DateAndSpeciesFilters';
import { SpotFilter } from '@/components/logbook/SpotFilter';
import { ChipRow } from '@/components/ui/Chip';
import type { FilterSelection } from '@/hooks/useInsights';
import { usePalette } from '@/hooks/useTheme';

interface AnalysisFiltersProps {
  /** The records whose species and years are offered. */
  kind: 'catches' | 'trips';
  selection: FilterSelection;
  isUpdating: boolean;
  onChange: (selection: FilterSelection) => void;
}

export function AnalysisFilters({ kind, selection, isUpdating, onChange }: AnalysisFiltersProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ChipRow>
      <DateAndSpeciesFilters kind={kind} filter={selection} onChange={onChange} />
      <SpotFilter
        spotId={selection.spotId}
        onChange={(spotId) => onChange({ ...selection, spotId })}
      />
      {isUpdating && (
        <ActivityIndicator aria-label={t('insights.updating')} color={palette.accent} />
      )}
    </ChipRow>
  );
}
