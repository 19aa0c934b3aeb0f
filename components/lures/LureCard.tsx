import { View } from 'react-native';

import { PICTURES } from '@/assets/guide/lure';
import { Plate } from '@/components/guide/Plate';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { LureId } from '@/types/guideIds';

interface LureCardProps {
  pictureId: LureId;
  title: string;
  details?: string[];
  note?: string;
  badge?: string;
  onPress: () => unknown;
}

export function LureCard({ pictureId, title, details = [], note, badge, onPress }: LureCardProps) {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.card}>
      <Plate picture={PICTURES[pictureId]} style={styles.plate} />
      <View style={styles.body}>
        <Text variant="strong">{title}</Text>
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
  plate: { borderRadius: 0, paddingHorizontal: 8, paddingTop: 22, paddingBottom: 10 },
  body: { paddingHorizontal: GAP, paddingTop: 8, paddingBottom: GAP },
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
