import { useTranslation } from 'react-i18next';

import { NO_VALUE } from '@/components/forecast/wordConditions';
import { LabelledMeter } from '@/components/insights/LabelledMeter';
import { Cells, ReadingCell } from '@/components/ui/Cells';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import {
  MIN_TRIPS_PER_GROUP,
  type Verdict,
  type Verification,
} from '@/domain/insights/verifyForecast';
import { getSuccessRate } from '@/domain/statistics/fisherExactTest';
import { useFormat } from '@/hooks/useFormat';

import { formatOutcomes } from './formatOutcomes';

const VERDICT_TONES: Record<Verdict, Tone> = {
  tooFewTrips: 'text',
  helped: 'accent',
  unclear: 'good',
  notHelped: 'fair',
};
const GROUPS = [
  { group: 'high', missingKey: 'missingHigh' },
  { group: 'low', missingKey: 'missingLow' },
] as const;

export function VerdictPanel({ verification }: { verification: Verification }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { verdict } = verification;
  return (
    <Panel label={t('insights.verification.verdictLabel')}>
      <PanelBody>
        <Text variant="headline" tone={VERDICT_TONES[verdict]}>
          {t(`insights.verification.verdict.${verdict}`)}
        </Text>
        <Text>{t(`insights.verification.reason.${verdict}`)}</Text>
        {GROUPS.map(({ group, missingKey }) => {
          const { trialCount } = verification[group];
          return (
            trialCount < MIN_TRIPS_PER_GROUP && (
              <LabelledMeter
                key={group}
                label={t(`insights.verification.${missingKey}`, {
                  count: MIN_TRIPS_PER_GROUP - trialCount,
                })}
                share={trialCount / MIN_TRIPS_PER_GROUP}
              />
            )
          );
        })}
      </PanelBody>
      <Cells>
        {GROUPS.map(({ group }) => {
          const outcomes = verification[group];
          return (
            <ReadingCell
              key={group}
              across={2}
              label={t(`insights.verification.${group}`)}
              value={
                outcomes.trialCount === 0 ? NO_VALUE : format.percent(getSuccessRate(outcomes))
              }
              note={formatOutcomes(t, outcomes)}
            />
          );
        })}
      </Cells>
    </Panel>
  );
}
