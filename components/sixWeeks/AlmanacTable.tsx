import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Hatch } from '@/components/charts/Hatch';
import { BandMark } from '@/components/forecast/BandMark';
import { Text } from '@/components/ui/Text';
import { PANEL_PADDING } from '@/constants/theme';
import type { Site } from '@/domain/bite/site';
import { getDayWeather, type DayGroup } from '@/domain/planning/dayGroups';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { SeasonalMeans } from '@/types/forecast';
import { dotted } from '@/utils/dotted';
import { sum } from '@/utils/maths';

import { listSkyCells, listWeatherCells, type AlmanacCell } from './almanacCells';

/** Widths are for the default text size. With larger text the table scrolls sideways. */
const DAY_COLUMN_WIDTH = 104;
const HEADING_CHARACTER_WIDTH = 7.8;
const MIN_COLUMN_CHARACTERS = 5;

const getColumnWidth = (heading: string) =>
  HEADING_CHARACTER_WIDTH * Math.max(heading.length, MIN_COLUMN_CHARACTERS);

const formatSpokenCell = ({ heading, value, unit = '' }: AlmanacCell) =>
  `${heading} ${value} ${unit}`.trim();

interface AlmanacTableProps {
  site: Site;
  group: DayGroup;
  seasonalMeans?: SeasonalMeans;
}

export const AlmanacTable = memo(function AlmanacTable({
  site,
  group,
  seasonalMeans,
}: AlmanacTableProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const rows = group.days.map((day) => {
    const weather = getDayWeather(day, seasonalMeans);
    return {
      day,
      date: format.date(day.date, 'medium'),
      rating: t('forecast.day.rating', { score: day.score, band: t(`forecast.band.${day.band}`) }),
      cells: weather ? listWeatherCells(t, format, weather) : listSkyCells(t, format, site, day),
    };
  });

  const columnWidths = rows[0]?.cells.map(({ heading }) => getColumnWidth(heading)) ?? [];
  const minTableWidth = (DAY_COLUMN_WIDTH + sum(columnWidths)) * fontScale;
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
      <View
        role="table"
        aria-label={t(`forecast.group.${group.kind}`)}
        style={[styles.content, { width: minTableWidth }]}
      >
        <View role="row" style={[styles.row, styles.header]}>
          <View role="columnheader" style={styles.dayCell}>
            <Text variant="captionStrong" tone="soft">
              {t('forecast.almanac.day')}
            </Text>
          </View>
          {rows[0]?.cells.map(({ heading, unit }) => (
            <View
              key={heading}
              role="columnheader"
              style={[styles.cell, { flex: getColumnWidth(heading) }]}
            >
              <Text variant="captionStrong" tone="soft" align="center">
                {heading}
              </Text>
              {unit !== undefined && (
                <Text variant="caption" tone="soft">
                  {unit}
                </Text>
              )}
            </View>
          ))}
        </View>
        {rows.map(({ day, date, rating, cells }) => (
          // Phone screen readers have no table navigation, so each row names its own columns.
          <View
            key={day.date}
            accessible
            role="row"
            aria-label={dotted(date, rating, ...cells.map(formatSpokenCell))}
            style={[styles.row, styles.ruled]}
          >
            <View role="rowheader" style={styles.dayCell}>
              {day.basis === 'seasonal' && <Hatch />}
              <Text variant="smallStrong">{date}</Text>
              <BandMark band={day.band} label={rating} />
            </View>
            {cells.map(({ heading, value }) => (
              <View
                key={heading}
                role="cell"
                style={[styles.cell, { flex: getColumnWidth(heading) }]}
              >
                <Text variant="small" align="center" style={styles.value}>
                  {value}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
});

const useStyles = themedStyles((palette) => ({
  content: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingRight: 4 },
  header: { paddingVertical: 4 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.hairline },
  dayCell: {
    flex: DAY_COLUMN_WIDTH - PANEL_PADDING,
    justifyContent: 'center',
    paddingLeft: PANEL_PADDING,
    paddingVertical: 6,
  },
  cell: { alignItems: 'center', justifyContent: 'center' },
  value: { fontVariant: ['tabular-nums'] },
}));
