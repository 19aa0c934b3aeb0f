import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { IconName } from '@/constants/iconPaths';
import { PANEL_PADDING, SMALL_RADIUS, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  detail?: ReactNode;
  icon?: IconName;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => unknown;
}

/** A line of a list or menu. One that leads somewhere ends in a chevron. */
export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  tone,
  onPress,
  ...access
}: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? (
        <View style={[styles.icon, tone === 'error' && styles.errorIcon]}>
          <Icon name={icon} size={20} tone={tone ?? 'accent'} />
        </View>
      ) : (
        leading
      )}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="small" tone="soft">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {typeof trailing === 'string' ? (
        <Text variant="small" tone="soft" align="right" style={styles.value}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {onPress && !access.role && <Icon name="chevron-right" size={20} tone="soft" />}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row} {...access}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 9,
  },
  icon: { padding: 7, borderRadius: SMALL_RADIUS, backgroundColor: palette.accentTint },
  errorIcon: { backgroundColor: palette.errorTint },
  words: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
}));
