import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { AxisText } from '@/components/charts/AxisText';
import { useColumnCount } from '@/components/lures/CardGrid';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import type { Finding } from '@/domain/insights/findPatterns';
import { useFindingFormat } from '@/hooks/useFindingFormat';
import { useFormat } from '@/hooks/useFormat';
import type { Insights } from '@/hooks/useInsights';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import { clamp, lerp } from '@/utils/maths';

import { ChartLegend } from './ChartLegend';

const PLOT_WIDTH = 138;
const PLOT_HEIGHT = 36;
const PLOT_INSET = 17;
const MIN_RATIO = 0.5;
const MAX_RATIO = 4;
const TICK_RATIOS = [MIN_RATIO, 1, 2, MAX_RATIO];

function getX(ratio: number): number {
  const share = Math.log(ratio / MIN_RATIO) / Math.log(MAX_RATIO / MIN_RATIO);
  return lerp(PLOT_INSET, PLOT_WIDTH - PLOT_INSET, clamp(share));
}

/** Plots the prior and the fitted rate ratio of every condition on a logarithmic axis. */
export function ModelPanel({ insights }: { insights: Insights }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { formatBand, formatRatio } = useFindingFormat(insights);
  const isSideBySide = useColumnCount() > 1;
  const { findings } = insights.patterns;
  if (findings.length === 0) return null;

  const describeFinding = ({ better, worse, priorRatio, fittedRatio, fittedInterval }: Finding) =>
    t('insights.model.spoken', {
      band: formatBand(better),
      otherBand: formatBand(worse),
      prior: format.number(priorRatio, 1),
      fitted: format.number(fittedRatio, 1),
      low: format.number(fittedInterval[0], 1),
      high: format.number(fittedInterval[1], 1),
    });
  return (
    <Panel label={t('insights.model.title')} action={t('insights.model.unit')}>
      <PanelBody style={styles.body}>
        {findings.map((finding) => (
          <View
            key={finding.condition}
            accessible
            role="img"
            aria-label={describeFinding(finding)}
            style={isSideBySide && styles.row}
          >
            <View style={styles.labels}>
              <Text variant="smallStrong">{formatBand(finding.better)}</Text>
              <Text variant="caption" tone="soft">
                {t('insights.model.against', { band: formatBand(finding.worse) })}
              </Text>
            </View>
            <RatioPlot finding={finding} />
          </View>
        ))}
        <Svg
          width={PLOT_WIDTH}
          height={16}
          aria-hidden
          style={isSideBySide ? styles.axis : undefined}
        >
          {TICK_RATIOS.map((ratio) => (
            <AxisText key={ratio} x={getX(ratio)} y={12}>
              {formatRatio(ratio)}
            </AxisText>
          ))}
        </Svg>
        <ChartLegend
          items={[
            { label: t('insights.model.prior'), swatch: styles.priorSwatch },
            { label: t('insights.model.fitted'), swatch: styles.fittedSwatch },
            { label: t('insights.model.interval'), swatch: styles.intervalSwatch },
          ]}
        />
      </PanelBody>
      <PanelBody>
        <Text variant="small" tone="soft">
          {t('insights.model.note')}
        </Text>
      </PanelBody>
    </Panel>
  );
}

function RatioPlot({ finding: { priorRatio, fittedRatio, fittedInterval } }: { finding: Finding }) {
  const palette = usePalette();
  const y = PLOT_HEIGHT / 2;
  const intervalX = getX(fittedInterval[0]);
  return (
    <Svg width={PLOT_WIDTH} height={PLOT_HEIGHT} aria-hidden>
      {TICK_RATIOS.map((ratio) => (
        <Line
          key={ratio}
          x1={getX(ratio)}
          x2={getX(ratio)}
          y2={PLOT_HEIGHT}
          stroke={ratio === 1 ? palette.soft : palette.hairline}
        />
      ))}
      <Rect
        x={intervalX}
        y={y - 4}
        width={getX(fittedInterval[1]) - intervalX}
        height={8}
        rx={3}
        fill={palette.accent}
        fillOpacity={0.35}
      />
      <Circle cx={getX(fittedRatio)} cy={y} r={5} fill={palette.accent} />
      <Circle
        cx={getX(priorRatio)}
        cy={y}
        r={5}
        fill="none"
        stroke={palette.text}
        strokeWidth={1.5}
      />
    </Svg>
  );
}

const useStyles = themedStyles((palette) => ({
  body: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  labels: { flexGrow: 1, flexShrink: 1 },
  axis: { alignSelf: 'flex-end' },
  priorSwatch: {
    width: 11,
    height: 11,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: palette.text,
  },
  fittedSwatch: { width: 10, height: 10, borderRadius: 5, backgroundColor: palette.accent },
  intervalSwatch: {
    width: 16,
    height: 8,
    borderRadius: 3,
    opacity: 0.35,
    backgroundColor: palette.accent,
  },
}));
