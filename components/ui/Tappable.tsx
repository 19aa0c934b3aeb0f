import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from '@/constants/theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, onPress, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  dimmed: { opacity: 0.6 },
});
