import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { RetrieveTrace } from '@/domain/lures/traceRetrieve';
import { themedStyles } from '@/hooks/useTheme';
import type { DiagramPoint } from '@/types/retrieve';

const RING_SIZE_PX = 28;

interface ActiveStepRingProps {
  trace: RetrieveTrace;
  marks: readonly DiagramPoint[];
  /** Pixels per diagram unit. */
  scale: number;
  elapsedSeconds: SharedValue<number>;
}

/** Circles the number of the step that is playing. */
export function ActiveStepRing({ trace, marks, scale, elapsedSeconds }: ActiveStepRingProps) {
  const positionStyle = useAnimatedStyle(() => {
    const atSeconds = elapsedSeconds.get();
    const step = trace.steps[trace.seconds.findIndex((seconds) => seconds >= atSeconds)];
    const mark = step === undefined ? undefined : marks[step - 1];
    return {
      opacity: mark ? 1 : 0,
      transform: [
        { translateX: (mark?.[0] ?? 0) * scale },
        { translateY: (mark?.[1] ?? 0) * scale },
      ],
    };
  });
  return <Animated.View style={[useStyles().ring, positionStyle]} />;
}

const useStyles = themedStyles((palette) => ({
  ring: {
    position: 'absolute',
    left: -RING_SIZE_PX / 2,
    top: -RING_SIZE_PX / 2,
    width: RING_SIZE_PX,
    height: RING_SIZE_PX,
    borderRadius: RING_SIZE_PX / 2,
    borderWidth: 2,
    borderColor: palette.text,
  },
}));
