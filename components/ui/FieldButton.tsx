import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/constants/iconPaths';
import { GAP, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MIN_COLUMN_WIDTH = 135;

interface FieldButtonProps {
  label: string;
  value: string;
  /** Shows `value` as a prompt. */
  isEmpty?: boolean;
  detail?: string;
  icon?: IconName;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  error?: string;
  onPress: () => unknown;
}

/** A form field that shows its value and opens a picker. */
export function FieldButton({
  label,
  value,
  isEmpty,
  detail,
  icon,
  leading,
  error,
  onPress,
}: FieldButtonProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" tone="soft" aria-hidden>
        {label}
      </Text>
      <Tappable
        aria-label={detail ? `${label}: ${value}, ${detail}` : `${label}: ${value}`}
        onPress={onPress}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        {icon ? <Icon name={icon} size={20} tone="soft" /> : leading}
        <View style={styles.value}>
          <Text tone={isEmpty ? 'soft' : 'text'}>{value}</Text>
          {detail !== undefined && (
            <Text variant="small" tone="soft">
              {detail}
            </Text>
          )}
        </View>
        <Icon name="chevron-down" size={18} tone="soft" />
      </Tappable>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

/** Lays out form fields side by side, and wraps them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (field) => field && <View style={[styles.column, { flexBasis }]}>{field}</View>,
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  invalid: { borderColor: palette.error },
  value: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  column: { flexGrow: 1, flexShrink: 1 },
}));
