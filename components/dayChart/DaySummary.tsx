import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDayWeather } from '@/components/forecast/formatDayWeather';
import { GeneralLegend } from '@/components/home/GeneralLegend';
import { FactRow } from '@/components/ui/FactRow';
import { Panel, PanelBody } from '@/components/ui/Panel';
import type { Site } from '@/domain/bite/site';
import { getDayWeather } from '@/domain/planning/dayGroups';
import type { DayScores } from '@/hooks/useDayScores';
import { useFormat } from '@/hooks/useFormat';
import type { SeasonalMeans } from '@/types/forecast';
import type { Species } from '@/types/species';

interface DaySummaryProps {
  site: Site;
  species: Species;
  scores: DayScores;
  seasonalMeans?: SeasonalMeans;
}

/** The chart's figures as text. */
export function DaySummary({ site, species, scores, seasonalMeans }: DaySummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, windows, generalPoints } = scores;
  const { timeZone } = site.place;
  const weather = getDayWeather(day, seasonalMeans);
  const windowLines = windows.map(({ start, end }) => format.timeSpan(start, end, timeZone));
  const tideLines = (site.tide?.turns ?? [])
    .filter(({ at }) => at >= day.start && at < day.end)
    .map(({ type, at, levelM }) =>
      t(`forecast.day.tideTurn.${type}`, {
        time: format.time(at, timeZone),
        height: format.measure('heightM', levelM),
      }),
    );

  return (
    <Panel
      label={t('forecast.day.wholeDay')}
      action={t('forecast.day.rating', { score: day.score, band: t(`forecast.band.${day.band}`) })}
    >
      <FactRow
        label={t('forecast.day.windows')}
        value={windowLines.length > 0 ? windowLines.join('\n') : t('forecast.noWindowThatDay')}
        note={generalPoints && t('forecast.generalWindows')}
      />
      {tideLines.length > 0 && (
        <FactRow
          label={t('forecast.reading.tide')}
          value={tideLines.join('\n')}
          note={t('why.tide.limits')}
        />
      )}
      {weather && (
        <FactRow
          label={t('forecast.day.weather')}
          value={formatDayWeather(t, format, weather)}
          note={day.basis === 'seasonal' && t('forecast.day.seasonalMean')}
        />
      )}
      {generalPoints && (
        <PanelBody style={styles.legend}>
          <GeneralLegend target={species} />
        </PanelBody>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ legend: { paddingVertical: 8 } });
