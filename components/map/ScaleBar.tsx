import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getScaleBar } from '@/domain/map/getScaleBar';
import { useFormat } from '@/hooks/useFormat';
import { useSetting } from '@/hooks/useSettings';
import { themedStyles } from '@/hooks/useTheme';
import type { Viewport } from '@/types/map';

export function ScaleBar({ viewport }: { viewport: Viewport }) {
  const styles = useStyles();
  const format = useFormat();
  const { distanceKm, widthPx } = getScaleBar(viewport, useSetting('units'));
  return (
    <View style={styles.scale}>
      <Text variant="caption" tone="soft">
        {format.measure('distanceKm', distanceKm)}
      </Text>
      <View style={[styles.bar, { width: widthPx }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 5,
    backgroundColor: palette.panel,
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: palette.soft },
}));
