import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP, RADIUS } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { themedStyles } from '@/hooks/useTheme';

/** The longest word, in letters, that fits a card in each title size. */
const MAX_WORD_LENGTH = { strong: 15, smallStrong: 17 };

/** Returns the largest type in which no word of `title` has to break. */
function getTitleVariant(title: string, isNarrow: boolean) {
  const wordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  if (isNarrow) return wordLength > MAX_WORD_LENGTH.smallStrong ? 'captionStrong' : 'smallStrong';
  return wordLength > MAX_WORD_LENGTH.strong ? 'smallStrong' : 'strong';
}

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
  const titleVariant = getTitleVariant(title, useIsNarrow());
  return (
    <Tappable onPress={onPress} style={styles.card}>
      <View style={styles.paper}>{picture}</View>
      <View style={[styles.body, titleVariant !== 'strong' && styles.narrowBody]}>
        <Text variant={titleVariant} style={titleVariant === 'captionStrong' && styles.condensed}>
          {title}
        </Text>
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
  condensed: { letterSpacing: -0.5 },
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
