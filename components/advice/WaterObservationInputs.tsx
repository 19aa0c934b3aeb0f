import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipChoice, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import type { SpotSite } from '@/hooks/useOutlook';
import { useWaterObservation } from '@/hooks/useWaterObservation';
import type { AdviceConditions } from '@/types/advice';
import { CLARITIES } from '@/types/water';

/** Sets the spot's `clarity`. Tapping the selected option resets it to `null`. */
export function ClarityChoice({ spotSite }: { spotSite: SpotSite }) {
  const { t } = useTranslation();
  const [{ clarity }, updateObservation] = useWaterObservation(spotSite);
  return (
    <View style={styles.row}>
      <Text variant="small" tone="soft" aria-hidden>
        {t('lures.clarity.label')}
      </Text>
      <View style={styles.options}>
        <ChipChoice
          label={t('lures.clarity.label')}
          options={CLARITIES}
          labelOf={(option) => t(`lures.clarity.${option}`)}
          value={clarity}
          onChange={(option) => updateObservation({ clarity: option === clarity ? null : option })}
        />
      </View>
    </View>
  );
}

interface IceFreeToggleProps {
  spotSite: SpotSite;
  conditions: AdviceConditions;
}

/** Overrides the estimate of ice. Renders nothing unless ice is estimated or overridden. */
export function IceFreeToggle({ spotSite, conditions }: IceFreeToggleProps) {
  const { t } = useTranslation();
  const [{ isIceFree }, updateObservation] = useWaterObservation(spotSite);
  if (!conditions.isIceLikely && !isIceFree) return null;
  return (
    <ChipRow>
      <Chip
        kind="toggle"
        icon="waves"
        label={t('advice.noIce')}
        chosen={isIceFree}
        onPress={() => updateObservation({ isIceFree: !isIceFree })}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    rowGap: 6,
  },
  options: { maxWidth: '100%' },
});
