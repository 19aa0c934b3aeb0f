import { Fragment } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { AxisText } from '@/components/charts/AxisText';
import { smoothLine } from '@/components/charts/smoothLine';
import { WINDOW_SCORE, type ScorePoint, type Spell } from '@/domain/bite/windows';
import { usePalette } from '@/hooks/useTheme';
import type { Instant } from '@/types/measures';
import { clamp, lerp } from '@/utils/maths';

/** Room right of a full plot for the threshold's figure. */
export const SCALE_WIDTH = 24;

interface ScorePlotProps {
  /** From the left edge to the right. */
  points: readonly ScorePoint[];
  /** A thin second line: the general curve that a free angler's windows come from. */
  general?: readonly ScorePoint[];
  windows: readonly Spell[];
  dot?: ScorePoint;
  /** Of the plot alone. */
  width: number;
  height: number;
  /** Leaves out the threshold's figure. */
  small?: boolean;
}

/** The score over time, with windows bracketed and the window threshold dotted. */
export function ScorePlot({ points, general, windows, dot, width, height, small }: ScorePlotProps) {
  const palette = usePalette();
  const [start, end] = [points[0]?.at ?? 0, points.at(-1)?.at ?? 1];
  const x = (at: Instant) => clamp((at - start) / (end - start)) * width;
  const y = (score: number) => lerp(height, small ? 5 : 10, score / 100);
  const lineOf = (curve: readonly ScorePoint[]) =>
    smoothLine(curve.map(({ at, score }) => [x(at), y(score)]));
  const line = lineOf(points);
  const threshold = y(WINDOW_SCORE);

  return (
    <Svg width={width + (small ? 0 : SCALE_WIDTH)} height={height} aria-hidden>
      <Path d={`${line}V${height}H0Z`} fill={palette.raised} />
      {windows
        .filter((window) => window.end > start && window.start < end)
        .map((window) => (
          <Fragment key={window.start}>
            <Rect
              x={x(window.start)}
              y={1}
              width={x(window.end) - x(window.start)}
              height={height}
              fill={palette.accent}
              opacity={0.17}
            />
            <Path
              d={`M${x(window.start) + 1} ${small ? 4 : 7}V1H${x(window.end) - 1}V${small ? 4 : 7}`}
              fill="none"
              stroke={palette.accent}
              strokeWidth={small ? 1.5 : 2}
            />
          </Fragment>
        ))}
      <Line
        x2={width}
        y1={threshold}
        y2={threshold}
        stroke={palette.soft}
        strokeDasharray="2 4"
        opacity={small ? 0.6 : 1}
      />
      {!small && (
        <AxisText x={width + SCALE_WIDTH} y={threshold + 4} anchor="end">
          {String(WINDOW_SCORE)}
        </AxisText>
      )}
      {general && <Path d={lineOf(general)} fill="none" stroke={palette.text} strokeWidth={1} />}
      <Path
        d={line}
        fill="none"
        stroke={palette.accent}
        strokeWidth={small ? 2 : 2.5}
        strokeLinejoin="round"
      />
      {dot && (
        <Circle
          cx={x(dot.at)}
          cy={y(dot.score)}
          r={5}
          fill={palette.accent}
          stroke={palette.panel}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
