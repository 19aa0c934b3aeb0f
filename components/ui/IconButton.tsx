import type { IconName } from '@/constants/iconPaths';
import { RADIUS, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  size?: number;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, tone, size = 26, filled, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.button, filled && styles.filled]} {...rest}>
      <Icon name={icon} size={size} tone={filled ? 'onAccent' : tone} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
  filled: { backgroundColor: palette.accent },
}));
