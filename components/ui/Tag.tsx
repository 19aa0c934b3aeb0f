import { View } from 'react-native';

import type { IconName } from '@/constants/iconPaths';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: 'accent' | 'soft' | 'fair' | 'error';
  icon?: IconName;
  /** Shows a chevron, for a tag that opens a list of choices. */
  opens?: boolean;
  /** Spoken in place of the label. */
  spoken?: string;
  onPress?: () => unknown;
}

export function Tag({ label, tone = 'accent', icon, opens, spoken, onPress }: TagProps) {
  const styles = useStyles();
  const tag = (
    <View style={[styles.tag, styles[tone]]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant={onPress ? 'smallStrong' : 'captionStrong'} tone={tone}>
        {label}
      </Text>
      {opens && <Icon name="chevron-down" size={16} tone={tone} />}
    </View>
  );
  return onPress ? (
    <Tappable onPress={onPress} aria-label={spoken} style={styles.target}>
      {tag}
    </Tappable>
  ) : (
    tag
  );
}

const useStyles = themedStyles((palette) => ({
  target: { justifyContent: 'center', flexShrink: 1, maxWidth: '100%', paddingVertical: 6 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 5,
  },
  accent: { backgroundColor: palette.accentTint },
  soft: { backgroundColor: palette.raised },
  fair: { backgroundColor: palette.fairTint },
  error: { backgroundColor: palette.errorTint },
}));
