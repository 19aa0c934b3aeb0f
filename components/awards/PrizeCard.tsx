import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { openCatch } from '@/components/logbook/navigation';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP, PANEL_PADDING } from '@/constants/theme';
import { SPECIES } from '@/data/species';
import type { Award } from '@/hooks/useCatch';
import { useFormat } from '@/hooks/useFormat';

import { Cup } from './Cup';
import { CupProgress } from './CupProgress';

export function PrizeCard({ best, tier }: Award) {
  const format = useFormat();
  return (
    <Panel>
      <Tappable onPress={() => openCatch(best.id)} style={styles.card}>
        <View style={styles.summary}>
          <Plate picture={PICTURES[best.speciesId]} style={styles.plate} />
          <View style={styles.heading}>
            <Text variant="strong">{format.name(SPECIES[best.speciesId])}</Text>
            <Text variant="figure" tone="accent">
              {format.measure('lengthCm', best.lengthCm)}
            </Text>
            <Text variant="caption" tone="soft">
              {format.dateAt(best.caughtAt, best.timeZone, 'withYear')}
            </Text>
          </View>
          {tier && <Cup isStacked tier={tier} size={44} />}
        </View>
        <CupProgress best={best} />
      </Tappable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: PANEL_PADDING },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP },
  // The plate takes spare width first, and gives it up to a long name.
  plate: { flexGrow: 100, flexBasis: 56, maxWidth: '42%' },
  heading: { flexGrow: 1, maxWidth: '100%' },
});
