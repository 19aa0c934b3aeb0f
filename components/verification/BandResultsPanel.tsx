import { useTranslation } from 'react-i18next';

import { BAND_TONES, BandMark } from '@/components/forecast/BandMark';
import { LabelledMeter } from '@/components/insights/LabelledMeter';
import { Panel, PanelBody } from '@/components/ui/Panel';
import type { Verification } from '@/domain/insights/verifyForecast';
import { getSuccessRate } from '@/domain/statistics/fisherExactTest';
import { useFormat } from '@/hooks/useFormat';
import { BANDS } from '@/types/bite';
import { dotted } from '@/utils/dotted';

import { formatOutcomes } from './formatOutcomes';

const BANDS_BEST_FIRST = [...BANDS].reverse();

export function BandResultsPanel({ byBand }: Pick<Verification, 'byBand'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel label={t('insights.verification.byBand')}>
      <PanelBody>
        {BANDS_BEST_FIRST.map((band) => {
          const outcomes = byBand[band];
          const successRate = getSuccessRate(outcomes);
          return (
            <LabelledMeter
              key={band}
              label={<BandMark band={band} label={t(`forecast.band.${band}`)} />}
              value={dotted(
                formatOutcomes(t, outcomes),
                outcomes.trialCount > 0 && format.percent(successRate),
              )}
              share={successRate}
              tone={BAND_TONES[band]}
            />
          );
        })}
      </PanelBody>
    </Panel>
  );
}
