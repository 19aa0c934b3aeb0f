import { useEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useReducedMotion } from '@/hooks/useTheme';

/** The space kept visible below a focused input, for its hint or error. */
const INPUT_MARGIN = 44;

interface KeyboardAwareScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * For use inside a `KeyboardAvoidingView`, which shrinks it when the keyboard opens. Android then
 * scrolls to the focused input natively; on iOS this component does.
 */
export function KeyboardAwareScrollView({ contentStyle, children }: KeyboardAwareScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    function scrollToInput(_left: number, top: number, _width: number, height: number) {
      const viewport = viewportRef.current;
      const minOffset = top + height + INPUT_MARGIN - viewport.height;
      if (viewport.offset >= minOffset) return;
      scrollViewRef.current?.scrollTo({ y: minOffset, animated: !isMotionReduced });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // `measureLayout` fails for an input outside this scroll view, which needs no action.
      const ignoreFailure = () => undefined;
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, scrollToInput, ignoreFailure);
    });
    return () => subscription.remove();
  }, [isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
