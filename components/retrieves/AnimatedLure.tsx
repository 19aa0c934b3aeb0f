import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import type { RetrieveTrace } from '@/domain/lures/traceRetrieve';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import type { LureFamily } from '@/types/lure';
import type { DiagramPoint } from '@/types/retrieve';

/** The nose is at the centre of the sprite, so the lure rotates about the end of the line. */
const SPRITE_SIZE_PX = 64;
const UNSCALED_LINE_PX = 100;
/** The tilt follows the vertical movement over this interval. */
const TILT_WINDOW_SECONDS = 0.15;
const MAX_TILT_RAD = 0.55;

const FISH_OUTLINE = 'M0 0 Q6 -7 20 -1.5 L27 -5.5 L25.5 0 L27 5.5 L20 1.5 Q6 7 0 0 Z';
const FAMILY_OUTLINES: Partial<Record<LureFamily, string>> = {
  spoon: 'M0 0 Q14 -8 21 -3 Q23 0 21 3 Q14 8 0 0 Z M22 -0.8 H26 L24 -5 Q33 0 24 5 L26 0.8 H22 Z',
  spinner:
    'M0 -1 H10 Q17 -5 23 -1 L28 -4 V4 L23 1 Q17 5 10 1 H0 Z M3 -1 Q7 -13 16 -10 Q15 -3 3 -1 Z',
  fly: 'M0 0 Q8 -9 21 -7 L14 -2 H22 Q25 7 15 7 L17 5 Q22 5 20 1 H7 L8 7 Q2 5 0 0 Z',
};

function getPosition({ seconds, xs, ys }: RetrieveTrace, atSeconds: number, scale: number) {
  'worklet';
  return {
    x: interpolate(atSeconds, seconds, xs, 'clamp') * scale,
    y: interpolate(atSeconds, seconds, ys, 'clamp') * scale,
  };
}

interface AnimatedLureProps {
  trace: RetrieveTrace;
  rodTip: DiagramPoint;
  family: LureFamily;
  /** Pixels per diagram unit. */
  scale: number;
  elapsedSeconds: SharedValue<number>;
}

/** The lure and its line. Only transforms are animated, on the UI thread. */
export function AnimatedLure({ trace, rodTip, family, scale, elapsedSeconds }: AnimatedLureProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tipX = rodTip[0] * scale;
  const tipY = rodTip[1] * scale;

  const lineStyle = useAnimatedStyle(() => {
    const { x, y } = getPosition(trace, elapsedSeconds.get(), scale);
    return {
      transform: [
        { translateX: (x + tipX - UNSCALED_LINE_PX) / 2 },
        { translateY: (y + tipY) / 2 },
        { rotate: `${Math.atan2(y - tipY, x - tipX).toFixed(4)}rad` },
        { scaleX: Math.hypot(x - tipX, y - tipY) / UNSCALED_LINE_PX },
      ],
    };
  });

  const lureStyle = useAnimatedStyle(() => {
    const { x, y } = getPosition(trace, elapsedSeconds.get(), scale);
    const risePx = getPosition(trace, elapsedSeconds.get() - TILT_WINDOW_SECONDS, scale).y - y;
    return {
      transform: [
        { translateX: x - SPRITE_SIZE_PX / 2 },
        { translateY: y - SPRITE_SIZE_PX / 2 },
        { rotate: `${(Math.tanh(risePx / 8) * MAX_TILT_RAD).toFixed(4)}rad` },
      ],
    };
  });

  const familyOutline = FAMILY_OUTLINES[family];
  return (
    <>
      <Animated.View style={[styles.line, lineStyle]} />
      <Animated.View testID="animated-lure" style={[styles.sprite, lureStyle]}>
        <Svg width={SPRITE_SIZE_PX} height={SPRITE_SIZE_PX} viewBox="-30 -30 60 60">
          <Path
            d={familyOutline ?? FISH_OUTLINE}
            fill={palette.paper}
            stroke={palette.ink}
            strokeLinejoin="round"
          />
          {!familyOutline && <Circle cx={5} cy={-0.8} r={1.1} fill={palette.ink} />}
        </Svg>
      </Animated.View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: UNSCALED_LINE_PX,
    height: 1,
    backgroundColor: palette.soft,
    opacity: 0.7,
  },
  sprite: { position: 'absolute', left: 0, top: 0 },
}));
