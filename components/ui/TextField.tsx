import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import type { IconName } from '@/constants/iconPaths';
import { FONTS, RADIUS } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/useTheme';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  bare?: boolean;
  icon?: IconName;
  /** A unit or a button at the end of the box. */
  suffix?: ReactNode;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  bare,
  icon,
  suffix,
  hint,
  error,
  onBlur,
  onFocus,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [hasFocus, setFocus] = useState(false);
  return (
    <View style={styles.field}>
      {!bare && (
        <Text variant="label" tone="soft" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, hasFocus && styles.focused, error !== undefined && styles.wrong]}>
        {icon && <Icon name={icon} tone="soft" />}
        <TextInput
          aria-label={typeof suffix === 'string' ? `${label} (${suffix})` : label}
          placeholderTextColor={palette.soft}
          selectionColor={palette.accent}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setFocus(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocus(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.lines]}
          {...input}
        />
        {typeof suffix === 'string' ? (
          <Text tone="soft" aria-hidden style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
      {error !== undefined ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && (
          <Text variant="small" tone="soft">
            {hint}
          </Text>
        )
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
    paddingRight: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 10,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 88, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: 8 },
}));
