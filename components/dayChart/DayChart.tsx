import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scrubber } from '@/components/charts/Scrubber';
import { BandBars } from '@/components/forecast/BandMark';
import { SCALE_WIDTH } from '@/components/forecast/ScorePlot';
import { wordConditions } from '@/components/forecast/wordConditions';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { PANEL_PADDING } from '@/constants/theme';
import { conditionsAt } from '@/domain/bite/conditions';
import type { Explanation } from '@/domain/bite/explainScore';
import { STEP_MS, type Site } from '@/domain/bite/site';
import { STEPS_AN_HOUR } from '@/domain/bite/windows';
import { buildDayChart } from '@/domain/planning/buildDayChart';
import type { DayScores } from '@/hooks/useDayScores';
import { useFormat } from '@/hooks/useFormat';
import { useWidth } from '@/hooks/useWidth';
import type { Instant } from '@/types/measures';
import type { Species } from '@/types/species';

import { LightLane } from './LightLane';
import { MoonLane } from './MoonLane';
import { ScoreLane } from './ScoreLane';
import { TideLane } from './TideLane';
import { WeatherLane } from './WeatherLane';

interface DayChartProps {
  site: Site;
  species: Species;
  scores: DayScores;
  /** The step under the cursor. */
  selection: Pick<Explanation, 'at' | 'score' | 'band'>;
  onScrub: (at: Instant) => void;
}

/** The score and its inputs on one timeline, with one scrubber across all lanes. */
export function DayChart({ site, species, scores, selection, onScrub }: DayChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [fullWidth, onLayout] = useWidth();
  const { day, peak, points, generalPoints, windows } = scores;
  const chart = useMemo(() => buildDayChart(site, day.date), [site, day.date]);

  const { timeZone } = site.place;
  const plot = { chart, width: Math.max(0, fullWidth - SCALE_WIDTH) };
  const conditions = conditionsAt(site, selection.at);
  const time = format.time(selection.at, timeZone);
  const rating = { score: selection.score, band: t(`forecast.band.${selection.band}`) };

  return (
    <Panel
      label={t('forecast.day.heading', { species: format.name(species), time })}
      action={
        <View style={styles.rating}>
          <BandBars band={selection.band} />
          <Text variant="strong">{t('forecast.day.rating', rating)}</Text>
        </View>
      }
    >
      <View onLayout={onLayout} style={styles.lanes}>
        <ScoreLane
          {...plot}
          timeZone={timeZone}
          points={points}
          general={generalPoints}
          windows={windows}
          dot={selection}
        />
        <LightLane {...plot} timeZone={timeZone} />
        <MoonLane
          {...plot}
          timeZone={timeZone}
          phase={wordConditions(t, format, conditions, timeZone).moon}
        />
        {site.mode === 'marine' && (
          <TideLane {...plot} timeZone={timeZone} tide={conditions.tide} />
        )}
        <WeatherLane {...plot} readings={conditions} />
        <Scrubber
          label={t('forecast.day.summary', {
            score: peak.score,
            time: format.time(peak.at, timeZone),
          })}
          valueText={t('forecast.day.spokenRating', { ...rating, time })}
          width={plot.width}
          lastStep={points.length - 1}
          step={(selection.at - day.start) / STEP_MS}
          stride={STEPS_AN_HOUR}
          onChange={(step) => onScrub(Math.min(day.start + step * STEP_MS, day.end - STEP_MS))}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6 },
  lanes: { marginHorizontal: PANEL_PADDING, marginTop: 4 },
});
