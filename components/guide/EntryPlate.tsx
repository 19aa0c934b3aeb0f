import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import type { NamedEntry } from '@/data/guide/entries';
import { useFormat } from '@/hooks/useFormat';

import { Plate } from './Plate';

interface EntryPlateProps extends Pick<ComponentProps<typeof Plate>, 'picture'> {
  entry: NamedEntry;
  /** The formatted usual size. Without it the plate has no caption. */
  size?: string;
}

/** The large plate at the top of an entry, captioned with its scientific names and size. */
export function EntryPlate({ picture, entry, size }: EntryPlateProps) {
  const { t } = useTranslation();
  return (
    <Plate large picture={picture} alt={t('guide.plate', { name: useFormat().name(entry) })}>
      {size !== undefined && (
        <View style={styles.caption}>
          <Text tone="ink" style={styles.scientificName}>
            {entry.scientificNames?.join(', ')}
          </Text>
          <Text variant="small" tone="ink">
            {t('guide.usualSize', { size })}
          </Text>
        </View>
      )}
    </Plate>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingHorizontal: 6,
  },
  // The bundled Inter has no italic face, and iOS does not synthesise one.
  scientificName: {
    fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }),
    fontStyle: 'italic',
  },
});
