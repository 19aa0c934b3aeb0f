import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { SVG_FONT_PROPS } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import type { Span } from '@/types/measures';
import { clamp, lerp } from '@/utils/maths';

const WIDTH = 86;
const HEIGHT = 68;
const CENTRE = WIDTH / 2;
const RADIUS = 33;
const HALF_SWEEP_RAD = (2 * Math.PI) / 3;
const TICK_COUNT = 11;
/** Keeps the arc of a single value visible. */
const ARC_PADDING = 0.02;

/** Returns the path coordinates at `share` of the sweep. */
function getPoint(share: number, radius: number): string {
  const angle = lerp(-HALF_SWEEP_RAD, HALF_SWEEP_RAD, share);
  return `${CENTRE + radius * Math.sin(angle)} ${CENTRE - radius * Math.cos(angle)}`;
}

function createArcPath(fromShare: number, toShare: number): string {
  const isLargeArc = (toShare - fromShare) * 2 * HALF_SWEEP_RAD > Math.PI;
  return `M${getPoint(fromShare, RADIUS)}A${RADIUS} ${RADIUS} 0 ${Number(isLargeArc)} 1 ${getPoint(toShare, RADIUS)}`;
}

const TICK_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const share = index / (TICK_COUNT - 1);
  return `M${getPoint(share, RADIUS + 6)}L${getPoint(share, RADIUS + 9.5)}`;
}).join('');

interface DialProps {
  scale: Span;
  range: Span;
  figure: string;
}

/** A gauge that highlights `range` on `scale`. Its parent supplies the spoken summary. */
export function Dial({ scale: [minValue, maxValue], range, figure }: DialProps) {
  const palette = usePalette();
  const getShare = (value: number) => clamp((value - minValue) / (maxValue - minValue));
  const arcPath = createArcPath(
    clamp(getShare(range[0]) - ARC_PADDING),
    clamp(getShare(range[1]) + ARC_PADDING),
  );
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Path d={TICK_PATH} stroke={palette.soft} />
      <Path d={createArcPath(0, 1)} fill="none" stroke={palette.track} strokeWidth={6} />
      <Path d={arcPath} fill="none" stroke={palette.accent} strokeWidth={7} />
      <SvgText
        x={CENTRE}
        y={CENTRE + 8}
        textAnchor="middle"
        {...SVG_FONT_PROPS.bold}
        fontSize={figure.length > 4 ? 16 : 18}
        fill={palette.text}
      >
        {figure}
      </SvgText>
    </Svg>
  );
}
