import { useTranslation } from 'react-i18next';

import { NO_VALUE } from '@/components/forecast/wordConditions';
import { Cell, Cells } from '@/components/ui/Cells';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLogStatistics } from '@/hooks/useLogStatistics';

function StatisticCell({ label, value = NO_VALUE }: { label: string; value?: string }) {
  return (
    <Cell across={2}>
      <Text variant="label" tone="soft" align="center">
        {label}
      </Text>
      <Text variant="headline">{value}</Text>
    </Cell>
  );
}

/** Four all-time totals. */
export function LogStatistics() {
  const { t } = useTranslation();
  const format = useFormat();
  const statistics = useLogStatistics();
  const maxLengthCm = statistics?.maxLengthCm;
  return (
    <Panel>
      <Cells>
        <StatisticCell
          label={t('spots.record.catches')}
          value={statistics && format.number(statistics.fishCount)}
        />
        <StatisticCell
          label={t('spots.record.trips')}
          value={statistics && format.number(statistics.tripCount)}
        />

        <StatisticCell
          label={t('planning.form.species')}
          value={statistics && format.number(statistics.speciesCount)}
        />
        <StatisticCell
          label={t('session.trip.longest')}
          value={maxLengthCm ? format.measure('lengthCm', maxLengthCm) : undefined}
        />
      </Cells>
    </Panel>
  );
}
