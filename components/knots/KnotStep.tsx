import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Paper } from '@/components/guide/Plate';
import { INK } from '@/components/sketch/shapes';
import { Sketch } from '@/components/sketch/Sketch';
import { Text } from '@/components/ui/Text';
import { KNOTS } from '@/data/guide/knots';
import { useFormat } from '@/hooks/useFormat';
import type { KnotId } from '@/types/guideIds';

import { KNOT_ART } from './drawings';
import { KNOT_CANVAS } from './drawings/cord';
import { CORD_COLOURS, drawKnot } from './drawKnot';

/** The drawing of one step, with a key to its colours where two lines meet. */
export function KnotStep({ id, step }: { id: KnotId; step: number }) {
  const { t } = useTranslation();
  const knot = useFormat().name(KNOTS[id]);
  const { steps, legend } = KNOT_ART[id];
  const drawing = steps[step];
  return (
    <Paper large style={styles.paper}>
      <View
        accessible
        role="img"
        aria-label={t('knots.drawing', { knot, step: step + 1 })}
        style={styles.drawing}
      >
        {drawing && <Sketch shapes={drawKnot(drawing)} canvas={KNOT_CANVAS} />}
      </View>
      {legend && (
        <View style={styles.legend}>
          {legend.map((cord, index) => (
            <View key={cord} style={styles.entry}>
              <View style={[styles.swatch, { backgroundColor: CORD_COLOURS[index] }]} />
              <Text variant="captionStrong" tone="ink">
                {t(`knots.cord.${cord}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Paper>
  );
}

const styles = StyleSheet.create({
  paper: { padding: 0 },
  drawing: { aspectRatio: KNOT_CANVAS.width / KNOT_CANVAS.height },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 18,
    paddingHorizontal: 10,
    paddingBottom: 10,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 26, height: 8, borderRadius: 4, borderWidth: 1, borderColor: INK },
});
