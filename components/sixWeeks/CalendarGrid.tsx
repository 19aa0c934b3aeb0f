import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hatch } from '@/components/charts/Hatch';
import { BandBars } from '@/components/forecast/BandMark';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { cautionsFor, type CautionCode } from '@/domain/bite/cautions';
import type { Site } from '@/domain/bite/site';
import type { BiteDay } from '@/domain/bite/timeline';
import type { DayGroup } from '@/domain/planning/dayGroups';
import { getFirstWeekday } from '@/hooks/deviceCalendar';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { LocalDate } from '@/types/measures';
import { listWeeks } from '@/utils/dateRange';
import { dotted } from '@/utils/dotted';

/** Seven columns cannot reflow. The almanac gives the same figures at any text size. */
const MAX_FONT_SCALE = 1.4;
const ROUGH_WEATHER_CODES: CautionCode[] = ['thunder', 'gale', 'high-waves'];

interface CalendarGridProps {
  site: Site;
  group: DayGroup;
  onSelect: (date: LocalDate) => void;
}

/** The days of one group in their calendar weeks. Days without weather are hatched. */
export function CalendarGrid({ site, group: { days, bestDays }, onSelect }: CalendarGridProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { today } = site;
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const weeks = listWeeks([...daysByDate.keys()], getFirstWeekday());

  function renderDay(day: BiteDay) {
    const { date, score, band, basis } = day;
    const isBest = bestDays.includes(day);
    const caution =
      basis === 'weather' &&
      cautionsFor(site, null, day.start, day.end).find(({ code }) =>
        ROUGH_WEATHER_CODES.includes(code),
      );
    const dayOfMonth = Number(date.slice(8));
    const spokenLabel = dotted(
      format.date(date, 'long'),
      t('forecast.day.rating', { score, band: t(`forecast.band.${band}`) }),
      basis === 'seasonal' && t('forecast.group.seasonal'),
      isBest && t('forecast.sixWeeks.amongBest'),
      caution && t(`forecast.caution.${caution.code}.name`),
    );
    return (
      <Tappable
        key={date}
        aria-label={spokenLabel}
        onPress={() => onSelect(date)}
        style={[styles.cell, isBest && styles.best]}
      >
        {basis === 'seasonal' && isBest && <Hatch />}
        <Text
          variant={date === today ? 'captionStrong' : 'caption'}
          tone={date === today ? 'accent' : 'soft'}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dayOfMonth === 1 || day === days[0] ? format.date(date, 'short') : dayOfMonth}
        </Text>
        <Text variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {score}
        </Text>
        <View style={styles.marks}>
          <BandBars band={band} />
          {caution && <Icon name="alert-outline" size={14} tone="fair" />}
          {isBest && !caution && <Icon name="star" size={14} tone="accent" />}
        </View>
      </Tappable>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            tone="soft"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {format.date(date, 'weekday')}
          </Text>
        ))}
      </View>
      <View>
        {/* One drawing serves all cells, except a best day, whose tint covers it. */}
        {days[0]?.basis === 'seasonal' && <Hatch />}
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((date) => {
              const day = daysByDate.get(date);
              return day ? renderDay(day) : <View key={date} style={[styles.cell, styles.empty]} />;
            })}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Hides the left border of the first column.
  grid: { marginLeft: -1 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: 6 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 5,
    paddingBottom: 7,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  best: { backgroundColor: palette.accentTint },
  empty: { backgroundColor: palette.page },
  marks: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
}));
