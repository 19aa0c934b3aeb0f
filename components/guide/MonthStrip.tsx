import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/iconPaths';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { themedStyles } from '@/hooks/useTheme';
import type { Month } from '@/types/measures';
import { HOUR_MS } from '@/utils/time';

const MONTHS: readonly Month[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MARKER_SIZE = 16;

interface MonthSeries {
  label: string;
  months: readonly Month[];
}

interface MonthStripProps {
  bars: MonthSeries;
  markers: MonthSeries & { icon: IconName };
}

/** A panel of twelve columns, with tall bars for one series and icons for another. */
export function MonthStrip({ bars, markers }: MonthStripProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const currentMonth = new Date(useNow(HOUR_MS)).getMonth() + 1;

  function describeSeries({ label, months }: MonthSeries): string {
    const monthNames = months.map((month) => format.month(month, 'monthLong'));
    return t('guide.months.spoken', { label, months: monthNames.join(', ') });
  }
  const summary = [bars, markers]
    .filter(({ months }) => months.length > 0)
    .map(describeSeries)
    .join(' ');

  return (
    <Panel label={t('guide.months.heading')}>
      <PanelBody>
        <View accessible role="img" aria-label={summary} style={styles.strip}>
          {MONTHS.map((month) => (
            <View
              key={month}
              style={[styles.column, month === currentMonth && styles.currentColumn]}
            >
              <View style={styles.barTrack}>
                <View style={bars.months.includes(month) ? styles.bar : styles.emptyBar} />
              </View>
              <Text
                variant="captionStrong"
                tone={month === currentMonth ? 'text' : 'soft'}
                maxFontSizeMultiplier={1.6}
              >
                {format.month(month, 'monthNarrow')}
              </Text>
              {markers.months.includes(month) && (
                <Icon name={markers.icon} size={MARKER_SIZE} tone="fair" />
              )}
            </View>
          ))}
        </View>
        <View aria-hidden style={styles.legend}>
          <View style={styles.legendItem}>
            <View style={[styles.bar, styles.swatch]} />
            <Text variant="small">{bars.label}</Text>
          </View>
          {markers.months.length > 0 && (
            <View style={styles.legendItem}>
              <Icon name={markers.icon} size={MARKER_SIZE} tone="fair" />
              <Text variant="small">{markers.label}</Text>
            </View>
          )}
          <View style={styles.legendItem}>
            <View style={[styles.currentColumn, styles.swatch]} />
            <Text variant="small">{t('common.now')}</Text>
          </View>
        </View>
        <Text variant="caption" tone="soft">
          {t('guide.months.note')}
        </Text>
      </PanelBody>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  currentColumn: { borderWidth: 1, borderRadius: 5, borderColor: palette.text },
  barTrack: { alignSelf: 'stretch', height: 26, justifyContent: 'flex-end', paddingHorizontal: 2 },
  bar: { height: 26, borderRadius: 3, backgroundColor: palette.accent },
  emptyBar: { height: 6, borderRadius: 3, backgroundColor: palette.track },
  swatch: { width: 13, height: 16 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
}));
