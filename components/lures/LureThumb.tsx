import { View } from 'react-native';

import { PICTURES } from '@/assets/guide/lure';
import { Plate } from '@/components/guide/Plate';
import { StoredPhoto } from '@/components/media/StoredPhoto';
import { Icon } from '@/components/ui/Icon';
import { SMALL_RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { LureId } from '@/types/guideIds';

export const THUMB = { width: 76, maxWidth: '100%', height: 41 } as const;

interface LureThumbProps {
  stockId: LureId | null;
  photoKey?: string | null;
}

/** A row's thumbnail: the user's photo, else the stock type's drawing, else a hook icon. */
export function LureThumb({ stockId, photoKey }: LureThumbProps) {
  const styles = useStyles();
  if (photoKey) return <StoredPhoto mediaKey={photoKey} style={THUMB} />;
  if (stockId) return <Plate picture={PICTURES[stockId]} width={THUMB.width} />;
  return (
    <View style={styles.unknown}>
      <Icon name="hook" tone="soft" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  unknown: {
    ...THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SMALL_RADIUS,
    backgroundColor: palette.raised,
  },
}));
