import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/ui/Meter';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { BandMark } from '@/components/forecast/BandMark';
import { GAP } from '@/constants/theme';
import type { Explanation } from '@/domain/bite/explainScore';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { sum } from '@/utils/maths';

import { wordFactor } from './wordFactor';

/** Each factor's reading and points, adding up to the score, and what had to be left out. */
export function FactorPanel({
  explanation: { score, band, factors, missing },
}: {
  explanation: Explanation;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const widest = Math.max(...factors.map(({ possible }) => possible));
  return (
    <Panel label={t('why.heading', { score })} action={t('why.pointsWon')}>
      <PanelBody>
        {factors.map((points) => (
          <View key={points.factor} accessible style={styles.row}>
            <View style={isLargeText ? styles.fullWidth : styles.words}>
              <Text variant="strong">{t(`why.factor.${points.factor}`)}</Text>
              <Text variant="small" tone="soft">
                {wordFactor(t, format, points)}
              </Text>
            </View>
            <View
              style={[
                styles.meter,
                isNarrow && styles.narrowMeter,
                isLargeText && styles.wideMeter,
              ]}
            >
              <View style={{ width: `${(100 * points.possible) / widest}%` }}>
                <Meter share={points.won / points.possible} />
              </View>
            </View>
            <Points won={points.won} possible={points.possible} />
          </View>
        ))}
        {missing.map(({ factor }) => (
          <View key={factor} style={styles.row}>
            <Text variant="strong" tone="soft" style={styles.name}>
              {t(`why.factor.${factor}`)}
            </Text>
            <Text variant="small" tone="soft">
              {t(factor === 'tide' ? 'forecast.noTide' : 'forecast.noReading')}
            </Text>
          </View>
        ))}
      </PanelBody>
      <PanelBody style={styles.row}>
        <Text variant="strong" style={styles.name}>
          {t('why.total')}
        </Text>
        <BandMark band={band} />
        <Points won={score} possible={100} />
      </PanelBody>
      {missing.length > 0 && (
        <PanelBody>
          <Text variant="small" tone="soft">
            {t('why.renormalised', {
              count: missing.length,
              points: sum(missing.map(({ sharedPoints }) => sharedPoints)),
            })}
          </Text>
        </PanelBody>
      )}
    </Panel>
  );
}

function Points({ won, possible }: { won: number; possible: number }) {
  return (
    <Text tone="soft" align="right" style={styles.points}>
      <Text variant="strong">{won}</Text>
      {` / ${possible}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  fullWidth: { width: '100%' },
  name: { flexGrow: 1 },
  words: { flex: 1 },
  meter: { width: '26%' },
  narrowMeter: { width: '16%' },
  wideMeter: { flexGrow: 1 },
  points: { minWidth: 58, flexShrink: 0 },
});
