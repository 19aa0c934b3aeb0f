import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AxisText } from '@/components/charts/AxisText';
import { SCALE_WIDTH, ScorePlot } from '@/components/forecast/ScorePlot';
import type { ScorePoint, Spell } from '@/domain/bite/windows';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { Instant } from '@/types/measures';

import { scaleX, type LanePlotProps } from './Lane';

const PLOT_HEIGHT = 92;
const AXIS_HEIGHT = 22;

const TimeAxis = memo(function TimeAxis({
  timeZone,
  ...plot
}: LanePlotProps & { timeZone: string }) {
  const format = useFormat();
  const { start, end, ticks } = plot.chart;
  function formatTick(at: Instant) {
    const hour = format.hour(at, timeZone);
    return at === end && hour === '00' ? '24' : hour;
  }
  return (
    <View aria-hidden style={useStyles().axis}>
      <Svg width={plot.width + SCALE_WIDTH} height={AXIS_HEIGHT}>
        {ticks.map((at) => (
          <AxisText key={at} x={scaleX(at, plot)} y={15} anchor={at === start ? 'start' : 'middle'}>
            {formatTick(at)}
          </AxisText>
        ))}
      </Svg>
    </View>
  );
});

interface ScoreLaneProps extends LanePlotProps {
  timeZone: string;
  points: readonly ScorePoint[];
  general?: readonly ScorePoint[];
  windows: readonly Spell[];
  dot: ScorePoint;
}

export function ScoreLane({ chart, width, timeZone, ...curves }: ScoreLaneProps) {
  return (
    <>
      <ScorePlot width={width} height={PLOT_HEIGHT} {...curves} />
      <TimeAxis chart={chart} width={width} timeZone={timeZone} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // Covers the scrubber's cursor, which would cross the labels.
  axis: { zIndex: 1, pointerEvents: 'none', backgroundColor: palette.panel },
}));
