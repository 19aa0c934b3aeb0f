import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { SPECIES } from '@/data/species';
import { getNextCup } from '@/domain/awards/cups';
import type { Award } from '@/hooks/useCatch';
import { useFormat } from '@/hooks/useFormat';

/** The smallest remainder that does not display as zero in either system of units. */
const MIN_REMAINING_CM = 0.13;

/** Shows the distance from a personal best to its next cup. */
export function CupProgress({ best }: Pick<Award, 'best'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cupsCm } = SPECIES[best.speciesId];
  const nextCup = getNextCup(best.lengthCm, cupsCm);
  const caption = nextCup
    ? t(`logbook.prize.next.${nextCup.tier}`, {
        remaining: format.measure('lengthCm', Math.max(nextCup.remainingCm, MIN_REMAINING_CM)),
        length: format.measure('lengthCm', nextCup.lengthCm),
      })
    : t(cupsCm ? 'logbook.prize.topCup' : 'logbook.prize.noCups');

  return (
    <View style={styles.progress}>
      {nextCup && <Meter share={best.lengthCm / nextCup.lengthCm} />}
      <Text variant="small" tone="soft">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6 } });
