import { useTranslation } from 'react-i18next';

import { SPECIES } from '@/data/species';
import { BEST_WIND_MS } from '@/domain/bite/fits';
import type { BandTotals, Finding } from '@/domain/insights/findPatterns';

import { useFormat } from './useFormat';
import type { Insights } from './useInsights';

/** Formats findings. A pattern is stated as the fitted ratio, and any other finding as plain counts. */
export function useFindingFormat({ idealWaterC, priorSpeciesId }: Insights) {
  const { t } = useTranslation();
  const format = useFormat();
  const ranges = {
    water: format.measure('tempC', idealWaterC),
    wind: format.measure('windMs', BEST_WIND_MS),
  };
  const formatRatio = (ratio: number) => t('insights.ratio', { ratio: format.number(ratio, 1) });
  return {
    formatRatio,
    formatBand: ({ band }: BandTotals) => t(`insights.band.${band}`, ranges),
    formatBandTotals: ({ fishCount, hours }: BandTotals) =>
      t('insights.findings.bandTotals', { count: fishCount, hours: format.number(hours) }),
    formatKeyNumber: ({ isPattern, fittedRatio, better, worse }: Finding) =>
      isPattern
        ? formatRatio(fittedRatio)
        : t('insights.share', {
            part: format.number(better.fishCount),
            total: format.number(better.fishCount + worse.fishCount),
          }),
    formatSentence: ({ isPattern, better }: Finding) =>
      t(`insights.findings.${isPattern ? 'afterRatio' : 'afterShare'}.${better.band}`, ranges),
    formatSample: ({ better, worse }: Finding) =>
      t('insights.findings.sample', {
        count: better.tripCount + worse.tripCount,
        blanks: format.number(better.blankCount + worse.blankCount),
      }),
    formatBiology: ({ biology }: Finding) =>
      priorSpeciesId
        ? t(`insights.findings.speciesBiology.${biology}`, {
            species: format.name(SPECIES[priorSpeciesId]),
          })
        : t(`insights.findings.generalBiology.${biology}`),
  };
}
