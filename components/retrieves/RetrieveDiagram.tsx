import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { FRAME, getRetrieveDiagram } from '@/data/guide/retrieveDiagrams';
import { RETRIEVES } from '@/data/guide/retrieves';
import { traceRetrieve } from '@/domain/lures/traceRetrieve';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import { useReducedMotion } from '@/hooks/useTheme';
import { useWidth } from '@/hooks/useWidth';
import type { RetrieveId } from '@/types/guideIds';
import type { Lure } from '@/types/lure';

import { ActiveStepRing } from './ActiveStepRing';
import { AnimatedLure } from './AnimatedLure';
import { RetrieveBackground } from './RetrieveBackground';

const LOOP_DELAY_SECONDS = 0.8;

/** Returns the elapsed seconds, which loop while `isPlaying` and otherwise equal `durationSeconds`. */
function usePlayback(durationSeconds: number, isPlaying: boolean) {
  const elapsedSeconds = useSharedValue(durationSeconds);
  useEffect(() => {
    elapsedSeconds.set(isPlaying ? 0 : durationSeconds);
    if (!isPlaying) return undefined;
    const loopSeconds = durationSeconds + LOOP_DELAY_SECONDS;
    // `isPlaying` already reflects the app's motion setting, which can override the system's.
    const reduceMotion = ReduceMotion.Never;
    const timing = { duration: loopSeconds * 1000, easing: Easing.linear, reduceMotion };
    elapsedSeconds.set(
      withRepeat(withTiming(loopSeconds, timing), -1, false, undefined, reduceMotion),
    );
    return () => cancelAnimation(elapsedSeconds);
  }, [elapsedSeconds, durationSeconds, isPlaying]);
  return elapsedSeconds;
}

/** The lure's path from the side, with numbered steps. It is static under reduced motion. */
export function RetrieveDiagram({ id, lure }: { id: RetrieveId; lure: Lure }) {
  const { t } = useTranslation();
  const name = useFormat().name(RETRIEVES[id]);
  const stepTitles = useGuideText('retrieve')[id].steps.map(({ title }) => title);
  const [width, onLayout] = useWidth();
  const isMotionAllowed = !useReducedMotion();
  const [isPaused, setPaused] = useState(false);
  const isPlaying = useIsFocused() && isMotionAllowed && !isPaused;
  const diagram = useMemo(() => getRetrieveDiagram(id, lure), [id, lure]);
  const trace = useMemo(() => traceRetrieve(diagram), [diagram]);
  const elapsedSeconds = usePlayback(trace.seconds.at(-1) ?? 0, isPlaying);
  const scale = width / FRAME.width;
  const playback = { trace, scale, elapsedSeconds };

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('lures.retrieve.diagram', { name, steps: stepTitles.join('. ') })}
        onLayout={onLayout}
        style={styles.frame}
      >
        {width > 0 && (
          <>
            <RetrieveBackground diagram={diagram} trace={trace} scale={scale} />
            {isPlaying && <ActiveStepRing marks={diagram.marks} {...playback} />}
            <AnimatedLure rodTip={diagram.rodTip} family={lure.family} {...playback} />
          </>
        )}
      </View>
      {isMotionAllowed && (
        <View style={styles.control}>
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            size={18}
            label={t(isPaused ? 'lures.retrieve.play' : 'lures.retrieve.pause')}
            onPress={() => setPaused(!isPaused)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: FRAME.width / FRAME.height, overflow: 'hidden' },
  control: { position: 'absolute', left: 0, bottom: 0 },
});
