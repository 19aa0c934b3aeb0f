import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import { convert } from '@/domain/units/quantities';
import { useFormat } from '@/hooks/useFormat';
import type { DepthBand } from '@/types/map';

import { DepthSwatch } from './DepthSwatch';

/** The depth colours in one strip, each with the depth at which it starts. */
export function DepthScale({ bands }: { bands: DepthBand[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = format.entryUnit('depthM');
  const depths = bands.map(({ fromM }) => format.measure('depthM', fromM)).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.legend.spokenDepth', { depths })}
      style={styles.scale}
    >
      <Text variant="captionStrong" tone="soft">
        {t('map.legend.depthFrom', { unit })}
      </Text>
      <View style={styles.bands}>
        {bands.map(({ fromM, color }) => (
          <View key={fromM} style={styles.band}>
            <DepthSwatch color={color} style={styles.swatch} />
            <Text variant="caption" tone="soft" style={styles.depth}>
              {format.number(convert(fromM, 'm', unit))}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  bands: {
    flexGrow: 1,
    flexBasis: '70%',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 1,
  },
  band: { flexGrow: 1, minWidth: 30 },
  swatch: { height: 10 },
  depth: { paddingRight: 4 },
});
