import { View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { StoredPhoto } from '@/components/media/StoredPhoto';
import { Icon } from '@/components/ui/Icon';
import { SMALL_RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { FishId } from '@/types/guideIds';

const SIZE = { width: 76, height: 48 };

interface CatchThumbProps {
  speciesId: FishId | null;
  photoKey?: string | null;
}

/** Shows the photo, or else the species' plate, or else a generic fish. */
export function CatchThumb({ speciesId, photoKey }: CatchThumbProps) {
  const styles = useStyles();
  if (photoKey) return <StoredPhoto mediaKey={photoKey} style={SIZE} />;
  if (speciesId) return <Plate picture={PICTURES[speciesId]} style={SIZE} />;
  return (
    <View style={styles.generic}>
      <Icon name="fish" size={28} tone="soft" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  generic: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SMALL_RADIUS,
    backgroundColor: palette.raised,
  },
}));
