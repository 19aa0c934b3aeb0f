import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryThumb } from '@/components/guide/EntryThumb';
import { openEntry } from '@/components/guide/openEntry';
import { ChartLegend } from '@/components/insights/ChartLegend';
import { Icon } from '@/components/ui/Icon';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP, PANEL_PADDING } from '@/constants/theme';
import { getEntry } from '@/data/guide/entries';
import type { CalendarRow } from '@/hooks/useEcology';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { LocalDate } from '@/types/measures';
import { getMonthStart } from '@/utils/calendarMonth';
import { countDaysBetween } from '@/utils/dateRange';

const THUMB_WIDTH = 64;
const DAYS_PER_YEAR = 365;
const KINDS = ['prey', 'insect'] as const;

interface CalendarContext {
  today: LocalDate;
  speciesName: string;
}

const getYearStart = (date: LocalDate) => `${date.slice(0, 4)}-01-01`;

export function ForageCalendar({
  rows,
  ...context
}: CalendarContext & { rows: readonly CalendarRow[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const groups = KINDS.map((kind) => ({
    kind,
    kindRows: rows.filter(({ entry }) => entry.kind === kind),
  })).filter(({ kindRows }) => kindRows.length > 0);
  return groups.map(({ kind, kindRows }) => (
    <Panel key={kind} label={t(`insights.ecology.calendar.${kind}`)}>
      <MonthAxis today={context.today} />
      {kindRows.map((row) => (
        <ForageRow key={row.entry.id} row={row} {...context} />
      ))}
      <PanelBody style={styles.legend}>
        <ChartLegend
          items={[
            {
              label: t('insights.ecology.availability.peak'),
              swatch: [styles.swatch, styles.peak],
            },
            {
              label: t('insights.ecology.availability.present'),
              swatch: [styles.swatch, styles.present],
            },
            { label: t('common.today'), swatch: styles.todayMarker },
          ]}
        />
        {kindRows.some(({ isInDiet }) => isInDiet) && (
          <View style={styles.nameLine}>
            <Icon name="fish" size={16} tone="accent" />
            <Text variant="caption">
              {t('insights.ecology.calendar.inDiet', { species: context.speciesName })}
            </Text>
          </View>
        )}
        <Text variant="caption" tone="soft">
          {t('insights.ecology.calendar.hint')}
        </Text>
      </PanelBody>
    </Panel>
  ));
}

function MonthAxis({ today }: { today: LocalDate }) {
  const format = useFormat();
  const styles = useStyles();
  const monthStarts = Array.from({ length: 12 }, (_, index) =>
    getMonthStart(getYearStart(today), index),
  );
  return (
    <View aria-hidden style={styles.axis}>
      {monthStarts.map((monthStart) => (
        <Text
          key={monthStart}
          variant="captionStrong"
          tone={monthStart === getMonthStart(today) ? 'accent' : 'soft'}
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {format.date(monthStart, 'monthNarrow')}
        </Text>
      ))}
    </View>
  );
}

function ForageRow({ row, today, speciesName }: CalendarContext & { row: CalendarRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { entry, isInDiet, periods } = row;
  const name = format.name(getEntry(entry));
  const yearShare = countDaysBetween(getYearStart(today), today) / DAYS_PER_YEAR;
  const sentences = [
    t('insights.ecology.calendar.spokenNow', {
      name,
      availability: t(`insights.ecology.availability.${row.availability}`),
    }),
    ...periods
      .filter(({ availability }) => availability !== 'scarce')
      .map(({ availability, from, to }) =>
        t('insights.ecology.calendar.spokenPeriod', {
          availability: t(`insights.ecology.availability.${availability}`),
          from: format.date(from, 'short'),
          to: format.date(to, 'short'),
        }),
      ),
    ...(isInDiet ? [t('insights.ecology.calendar.inDiet', { species: speciesName })] : []),
  ];
  return (
    <Tappable aria-label={sentences.join(' ')} onPress={() => openEntry(entry)} style={styles.row}>
      <EntryThumb entry={entry} width={THUMB_WIDTH} />
      <View style={styles.fill}>
        <View style={styles.nameLine}>
          <Text variant="smallStrong">{name}</Text>
          {isInDiet && <Icon name="fish" size={16} tone="accent" />}
        </View>
        <View style={styles.timeline}>
          {periods.map(({ availability, from, to }) => (
            <View
              key={from}
              style={[styles[availability], { flex: countDaysBetween(from, to) + 1 }]}
            />
          ))}
          <View
            style={[styles.todayMarker, { position: 'absolute', left: `${100 * yearShare}%` }]}
          />
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  axis: {
    flexDirection: 'row',
    paddingLeft: PANEL_PADDING + THUMB_WIDTH + GAP,
    paddingRight: PANEL_PADDING,
    paddingVertical: 5,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 7,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  timeline: { height: 18, flexDirection: 'row', alignItems: 'center', marginTop: 2 },
  peak: { height: 12, borderRadius: 3, backgroundColor: palette.accent },
  present: { height: 5, backgroundColor: palette.accent, opacity: 0.65 },
  scarce: { height: 1, backgroundColor: palette.hairline },
  todayMarker: { width: 2, height: 18, backgroundColor: palette.fair },
  swatch: { width: 16 },
  legend: { gap: 6 },
}));
