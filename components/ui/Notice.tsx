import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/iconPaths';
import { GAP, RADIUS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

const KINDS = {
  info: { icon: 'information-outline', tone: 'soft' },
  caution: { icon: 'alert-outline', tone: 'fair' },
  error: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  children: ReactNode;
}

export function Notice({ kind = 'info', icon, action, children }: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(kind === 'error' && typeof children === 'string' ? children : undefined);
  return (
    <View role={kind === 'error' ? 'alert' : undefined} style={[styles.notice, styles[kind]]}>
      <Icon name={icon ?? KINDS[kind].icon} size={18} tone={KINDS[kind].tone} />
      <View style={styles.words}>
        {typeof children === 'string' ? <Text variant="small">{children}</Text> : children}
        {action && (
          <View style={styles.action}>
            <TextLink {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { flexDirection: 'row', gap: GAP, padding: 12, borderRadius: RADIUS, borderWidth: 1 },
  info: { backgroundColor: palette.raised, borderColor: palette.hairline },
  caution: { backgroundColor: palette.fairTint, borderColor: palette.fair },
  error: { backgroundColor: palette.errorTint, borderColor: palette.error },
  words: { flex: 1 },
  action: { alignItems: 'flex-start', marginTop: -6, marginBottom: -12 },
}));
