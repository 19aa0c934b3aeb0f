import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { IconName } from '@/constants/iconPaths';
import { PANEL_PADDING, SMALL_RADIUS, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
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
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const isLink = onPress !== undefined && !access.role;
  // Where the title is short of width, decorations go and the picture and value stack with it.
  const hasChevron = isLink && !(isNarrow && leading);
  const isTextValue = typeof trailing === 'string';
  const isValueStacked = isLargeText ? isLink || isTextValue : isNarrow && isTextValue && !!icon;
  const value = isTextValue ? (
    <Text variant="small" tone="soft" style={!isValueStacked && styles.value}>
      {trailing}
    </Text>
  ) : (
    trailing
  );

  function renderLeading() {
    if (leading) return <View style={isNarrow && styles.narrowPicture}>{leading}</View>;
    if (!icon) return null;
    return (
      <View style={[styles.icon, tone === 'error' && styles.errorIcon]}>
        <Icon name={icon} size={20} tone={tone ?? 'accent'} />
      </View>
    );
  }

  const content = (
    <>
      {!isLargeText && renderLeading()}
      <View style={styles.words}>
        {isLargeText && leading && <View style={styles.stacked}>{leading}</View>}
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
        {isValueStacked && value && <View style={styles.stacked}>{value}</View>}
      </View>
      {!isValueStacked && value}
      {hasChevron && <Icon name="chevron-right" size={20} tone="soft" />}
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
  value: { maxWidth: '45%', textAlign: 'right' },
  narrowPicture: { maxWidth: 64 },
  stacked: { alignItems: 'flex-start', paddingVertical: 3 },
}));
