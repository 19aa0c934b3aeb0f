import { Children, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { IconName } from '@/constants/iconPaths';
import { GAP, RADIUS } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = { filled: 'onAccent', outlined: 'accent', quiet: 'accent', danger: 'error' } as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, variant = 'filled', icon, busy, disabled }: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[variant];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[variant]]}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

/** Buttons side by side, or one above the other where their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.slot}>{button}</View>)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  filled: { backgroundColor: palette.accent, borderColor: palette.accent },
  outlined: { borderColor: palette.accent },
  quiet: { borderColor: 'transparent' },
  danger: { borderColor: palette.error },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  slot: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
}));
