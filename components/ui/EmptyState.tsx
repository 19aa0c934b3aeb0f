import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/iconPaths';
import { GAP } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  /** A plate to show above the icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <View style={styles.disc}>
        <Icon name={icon} size={illustration ? 22 : 30} tone="accent" />
      </View>
      <Text variant="title" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text tone="soft" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  state: { alignItems: 'center', gap: 8, paddingHorizontal: 20, paddingVertical: 28 },
  // The negative margin overlaps the plate's lower edge with the icon.
  illustration: { width: 240, maxWidth: '100%', marginBottom: -26 },
  disc: { padding: 16, marginBottom: 6, borderRadius: 40, backgroundColor: palette.accentTint },
  actions: { alignSelf: 'stretch', gap: GAP, marginTop: 12 },
}));
