import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Cell, Cells } from '@/components/ui/Cells';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { Reading, ReadingSummary } from '@/domain/insights/summarizeReadings';
import type { Quantity } from '@/domain/units/quantities';
import { useFormat } from '@/hooks/useFormat';
import type { Span } from '@/types/measures';

import { Dial } from './Dial';

/** A dial without a quantity shows a percentage. */
const DIALS: Record<Reading, { quantity: Quantity | null; scale: Span }> = {
  wind: { quantity: 'windMs', scale: [0, 15] },
  pressure: { quantity: 'pressureHpa', scale: [980, 1045] },
  air: { quantity: 'tempC', scale: [-10, 35] },
  water: { quantity: 'tempC', scale: [0, 30] },
  cloud: { quantity: null, scale: [0, 100] },
  moon: { quantity: null, scale: [0, 100] },
};

export function DialPanel({ readings }: { readings: readonly ReadingSummary[] }) {
  const { t } = useTranslation();
  const hasReadings = readings.length > 0;
  return (
    <Panel label={t('insights.dials.title')}>
      {hasReadings && (
        <Cells>
          {readings.map((summary) => (
            <DialCell key={summary.reading} summary={summary} />
          ))}
        </Cells>
      )}
      <PanelBody style={styles.note}>
        <Text variant={hasReadings ? 'caption' : 'small'} tone="soft">
          {t(hasReadings ? 'insights.dials.note' : 'insights.dials.empty')}
          {readings.some(({ includesEstimates }) => includesEstimates) &&
            ` ${t('insights.dials.estimated')}`}
        </Text>
      </PanelBody>
    </Panel>
  );
}

function DialCell({ summary }: { summary: ReadingSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { reading, median, interquartileRange, catchCount, includesEstimates } = summary;
  const { quantity, scale } = DIALS[reading];
  const { figure, unit } = quantity
    ? format.parts(quantity, median)
    : { figure: format.number(median), unit: '%' };
  const range = quantity
    ? format.measure(quantity, interquartileRange)
    : interquartileRange.map((percentage) => format.percent(percentage / 100)).join('–');
  const label = t(`insights.dials.label.${reading}`, { unit });
  const markedFigure = includesEstimates ? `≈${figure}` : figure;
  return (
    <Cell across={3}>
      <View
        accessible
        role="img"
        aria-label={t('insights.dials.spoken', {
          count: catchCount,
          label,
          median: markedFigure,
          range,
        })}
        style={styles.dial}
      >
        <Dial scale={scale} range={interquartileRange} figure={markedFigure} />
        <Text variant="caption" tone="soft" align="center">
          {label}
        </Text>
      </View>
    </Cell>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', maxWidth: '100%' },
  note: { paddingVertical: 10 },
});
