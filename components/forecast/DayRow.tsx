import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hatch } from '@/components/charts/Hatch';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP, PANEL_PADDING } from '@/constants/theme';
import type { Caution } from '@/domain/bite/cautions';
import type { Site } from '@/domain/bite/site';
import type { BiteDay } from '@/domain/bite/timeline';
import type { Spell } from '@/domain/bite/windows';
import { getDayWeather } from '@/domain/planning/dayGroups';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { SeasonalMeans } from '@/types/forecast';

import { BandMark } from './BandMark';
import { formatDayWeather } from './formatDayWeather';
import { ScorePlot } from './ScorePlot';

interface DayRowProps {
  site: Site;
  day: BiteDay;
  seasonalMeans?: SeasonalMeans;
  windows: readonly Spell[];
  cautions: readonly Caution[];
  isBest: boolean;
  onPress: () => void;
}

export function DayRow({
  site,
  day,
  seasonalMeans,
  windows,
  cautions,
  isBest,
  onPress,
}: DayRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const plotWidth = useIsNarrow() ? 76 : 100;
  const weather = getDayWeather(day, seasonalMeans);
  // With no weather data at all, the forecast stamp says so once for all days.
  const isMarkedSeasonal =
    day.basis === 'seasonal' && (site.hourly.airTempC.length > 0 || weather !== null);

  const isLargeText = useIsLargeText();
  const plot = (
    <ScorePlot small points={day.points} windows={windows} width={plotWidth} height={38} />
  );
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {isMarkedSeasonal && <Hatch />}
      <View style={styles.top}>
        <View style={styles.day}>
          <Text variant="strong">{format.day(day.date, site.today, 'weekdayLong')}</Text>
          <Text variant="small" tone="soft">
            {format.date(day.date, 'short')}
          </Text>
        </View>
        {!isLargeText && plot}
        <View style={styles.score}>
          <Text variant="figure">{day.score}</Text>
          <BandMark band={day.band} />
        </View>
      </View>
      {isLargeText && plot}
      <View style={styles.tags}>
        {windows.map(({ start, end }) => (
          <Tag key={start} label={format.timeSpan(start, end, site.place.timeZone)} />
        ))}
        {windows.length === 0 && <Tag tone="soft" label={t('forecast.noWindowThatDay')} />}
        {isMarkedSeasonal && <Tag tone="soft" label={t('forecast.group.seasonal')} />}
        {isBest && <Tag icon="star" label={t('forecast.bestDay')} />}
        {cautions.map(({ code }) => (
          <Tag
            key={code}
            tone="fair"
            icon="alert-outline"
            label={t(`forecast.caution.${code}.name`)}
          />
        ))}
      </View>
      {weather && (
        <Text variant="small" tone="soft">
          {formatDayWeather(t, format, weather)}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 7, paddingHorizontal: PANEL_PADDING, paddingVertical: 12 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  day: { flexGrow: 1 },
  score: { minWidth: 62, marginLeft: 'auto', alignItems: 'flex-end' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
