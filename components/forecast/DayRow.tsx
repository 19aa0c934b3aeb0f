import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP, PANEL_PADDING } from '@/constants/theme';
import type { Caution } from '@/domain/bite/cautions';
import type { Site } from '@/domain/bite/site';
import type { BiteDay } from '@/domain/bite/timeline';
import type { Spell } from '@/domain/bite/windows';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/utils/dotted';

import { BandMark } from './BandMark';
import { ScorePlot } from './ScorePlot';

interface DayRowProps {
  site: Site;
  day: BiteDay;
  windows: readonly Spell[];
  cautions: readonly Caution[];
  isBest: boolean;
  onPress: () => void;
}

export function DayRow({ site, day, windows, cautions, isBest, onPress }: DayRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { highC = null, lowC = null, meanWindMs = null, rainMm = null } = day.weather ?? {};
  const weather = dotted(
    highC !== null &&
      lowC !== null &&
      `${format.parts('tempC', highC).figure}° / ${format.parts('tempC', lowC).figure}°`,
    meanWindMs !== null && t('forecast.dayWind', { speed: format.measure('windMs', meanWindMs) }),
    rainMm !== null &&
      (rainMm < 0.2
        ? t('forecast.dry')
        : t('forecast.dayRain', { amount: format.measure('smallMm', rainMm) })),
    day.basis === 'seasonal' && site.hourly.airTempC.length > 0 && t('forecast.stamp.seasonal'),
  );

  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.top}>
        <View style={styles.day}>
          <Text variant="strong">{format.day(day.date, site.today, 'weekdayLong')}</Text>
          <Text variant="small" tone="soft">
            {format.date(day.date, 'short')}
          </Text>
        </View>
        <ScorePlot small points={day.points} windows={windows} width={100} height={38} />
        <View style={styles.score}>
          <Text variant="figure">{day.score}</Text>
          <BandMark band={day.band} />
        </View>
      </View>
      <View style={styles.tags}>
        {windows.map(({ start, end }) => (
          <Tag key={start} label={format.timeSpan(start, end, site.place.timeZone)} />
        ))}
        {windows.length === 0 && <Tag tone="soft" label={t('forecast.noWindowThatDay')} />}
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
      {weather !== '' && (
        <Text variant="small" tone="soft">
          {weather}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 7, paddingHorizontal: PANEL_PADDING, paddingVertical: 12 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  day: { flexGrow: 1 },
  score: { minWidth: 62, alignItems: 'flex-end' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
