import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { themedStyles } from '@/hooks/useTheme';
import { clamp } from '@/utils/maths';

interface ScrubberProps {
  /** The chart's spoken summary. */
  label: string;
  /** What the cursor is on, spoken. */
  valueText: string;
  /** Of the plot, which starts at the parent's left edge. */
  width: number;
  /** The cursor stops at steps 0 to `lastStep`, spread evenly over the plot. */
  lastStep: number;
  /** `null` hides the cursor. */
  step: number | null;
  /** How many steps a screen reader's swipe moves. */
  stride: number;
  onChange: (step: number) => void;
}

/** Lies over a chart and lets a finger, or a screen reader, move a cursor along it. */
export function Scrubber({
  label,
  valueText,
  width,
  lastStep,
  step,
  stride,
  onChange,
}: ScrubberProps) {
  const styles = useStyles();
  const heldStep = useSharedValue<number | null>(null);

  const follow = ({ x }: { x: number }) => {
    'worklet';
    const nearest = Math.round(Math.min(1, Math.max(0, x / width)) * lastStep);
    if (nearest !== heldStep.get()) scheduleOnRN(onChange, nearest);
    heldStep.set(nearest);
  };
  const release = () => {
    'worklet';
    heldStep.set(null);
  };
  const drag = Gesture.Pan()
    .activeOffsetX([-6, 6])
    .failOffsetY([-14, 14])
    .onUpdate(follow)
    .onFinalize(release);
  const tap = Gesture.Tap().onStart(follow).onFinalize(release);

  const cursor = useAnimatedStyle(() => {
    const shown = heldStep.get() ?? step;
    return {
      opacity: shown === null ? 0 : 1,
      transform: [{ translateX: ((shown ?? 0) / lastStep) * width }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastStep}
        aria-valuenow={step ?? 0}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(
            clamp(
              (step ?? 0) + (nativeEvent.actionName === 'increment' ? stride : -stride),
              0,
              lastStep,
            ),
          )
        }
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.cursor, cursor]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  cursor: { flex: 1, width: 1, backgroundColor: palette.text },
}));
