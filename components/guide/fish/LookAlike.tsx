import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { CardGrid } from '@/components/lures/CardGrid';
import { PanelBody } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SPECIES } from '@/data/species';
import { useFormat } from '@/hooks/useFormat';
import type { FishId } from '@/types/guideIds';

import { openEntry } from '../openEntry';
import { Plate } from '../Plate';
import { Prose } from '../Prose';

interface LookAlikeProps {
  fishId: FishId;
  lookAlikeId: FishId;
  difference: string;
}

/** A panel section with two plates side by side, and how to tell the species apart. */
export function LookAlike({ fishId, lookAlikeId, difference }: LookAlikeProps) {
  const format = useFormat();
  return (
    <PanelBody>
      <CardGrid>
        <View style={styles.figure}>
          <Plate picture={PICTURES[fishId]} />
          <Text variant="smallStrong" align="center">
            {format.name(SPECIES[fishId])}
          </Text>
        </View>
        <Tappable
          style={styles.figure}
          onPress={() => openEntry({ kind: 'fish', id: lookAlikeId })}
        >
          <Plate picture={PICTURES[lookAlikeId]} />
          <Text variant="smallStrong" tone="accent" align="center" style={styles.link}>
            {format.name(SPECIES[lookAlikeId])}
          </Text>
        </Tappable>
      </CardGrid>
      <Prose>{difference}</Prose>
    </PanelBody>
  );
}

const styles = StyleSheet.create({ figure: { gap: 4 }, link: { textDecorationLine: 'underline' } });
