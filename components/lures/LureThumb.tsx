import { View } from 'react-native';

import { PICTURES } from '@/assets/guide/lure';
import { Plate } from '@/components/guide/Plate';
import { Icon } from '@/components/ui/Icon';
import { SMALL_RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { LureId } from '@/types/guideIds';

export const THUMB = { width: 76, height: 41 };

/** The drawing of a stock type for a row, or a plain hook for a lure of no known type. */
export function LureThumb({ stockId }: { stockId: LureId | null }) {
  const styles = useStyles();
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
