import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { MapTiles } from '@/hooks/useMapTiles';
import { dotted } from '@/utils/dotted';

import { DepthScale } from './DepthScale';

/** The depth scale, the navigation warning and the credits of the tiles in view. */
export function MapCaption({ tiles: { sources, depthBands } }: { tiles: MapTiles }) {
  const { t } = useTranslation();
  const credits = new Set(sources.map(({ credit }) => credit));
  return (
    <View style={styles.caption}>
      {depthBands.length > 0 && <DepthScale bands={depthBands} />}
      <Text variant="caption" tone="soft">
        {dotted(t('map.legend.notForNavigation'), ...credits)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ caption: { gap: 2 } });
