import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** Below this window width, long compound names fit a card only in the smaller title. */
const MIN_LARGE_TITLE_WIDTH = 360;

export interface PictureCardProps {
  picture: ReactNode;
  title: string;
  details?: string[];
  note?: string;
  badge?: string;
  onPress: () => unknown;
}

export function PictureCard({
  picture,
  title,
  details = [],
  note,
  badge,
  onPress,
}: PictureCardProps) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH;
  return (
    <Tappable onPress={onPress} style={styles.card}>
      <View style={styles.paper}>{picture}</View>
      <View style={[styles.body, isNarrow && styles.narrowBody]}>
        <Text variant={isNarrow ? 'smallStrong' : 'strong'}>{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="small" tone="soft">
            {detail}
          </Text>
        ))}
        {note !== undefined && (
          <Text variant="small" style={styles.note}>
            {note}
          </Text>
        )}
      </View>
      {badge !== undefined && (
        <View style={styles.badge}>
          <Text variant="captionStrong" tone="paper">
            {badge}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  paper: { paddingHorizontal: 5, paddingTop: 19, paddingBottom: 7, backgroundColor: palette.paper },
  body: { paddingHorizontal: GAP, paddingTop: 8, paddingBottom: GAP },
  narrowBody: { paddingHorizontal: 6 },
  note: { marginTop: 4 },
  badge: {
    position: 'absolute',
    top: 5,
    right: 5,
    maxWidth: '92%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 5,
    backgroundColor: palette.ink,
  },
}));
