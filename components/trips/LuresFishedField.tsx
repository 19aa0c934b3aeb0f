import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LureSheet } from '@/components/lures/LureSheet';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { getLureKey } from '@/domain/log/countFishByLure';
import { distinctLures, findInBox } from '@/domain/lures/lureUse';
import { useLureWords } from '@/hooks/useLureWords';
import { useRecentLures, useTackleBox } from '@/hooks/useTackleBox';
import type { LureUse } from '@/types/records';
import { dotted } from '@/utils/dotted';

interface LuresFishedFieldProps {
  /** `null` means not recorded. */
  value: LureUse[] | null;
  onChange: (lures: LureUse[] | null) => void;
}

export function LuresFishedField({ value, onChange }: LuresFishedFieldProps) {
  const { t } = useTranslation();
  const lureWords = useLureWords();
  const box = useTackleBox() ?? [];
  const recentLures = useRecentLures();
  // Keeps a deselected lure on screen, at the same index.
  const [listedLures, setListedLures] = useState(value ?? []);
  const [isAdding, setAdding] = useState(false);

  const selectedLures = value ?? [];
  const getKey = (lure: LureUse) => getLureKey(lure, box);
  const isSelected = (lure: LureUse) =>
    selectedLures.some((other) => getKey(other) === getKey(lure));

  function toggleLure(lure: LureUse) {
    const lures = isSelected(lure)
      ? selectedLures.filter((other) => getKey(other) !== getKey(lure))
      : [...selectedLures, lure];
    onChange(lures.length > 0 ? lures : null);
  }

  function addLure(lure: LureUse) {
    setListedLures([...listedLures, lure]);
    if (!isSelected(lure)) toggleLure(lure);
  }

  return (
    <View role="group" aria-label={t('session.lures.label')} style={styles.field}>
      <Text variant="label" tone="soft" aria-hidden>
        {t('session.lures.label')}
      </Text>
      <ChipRow>
        {distinctLures([...listedLures, ...recentLures], box).map((lure) => (
          <Chip
            key={getKey(lure)}
            kind="toggle"
            label={dotted(lureWords.name(lure), findInBox(lure, box)?.colour)}
            chosen={isSelected(lure)}
            onPress={() => toggleLure(lure)}
          />
        ))}
        <Chip icon="plus" label={t('session.lures.add')} onPress={() => setAdding(true)} />
      </ChipRow>
      <Text variant="small" tone="soft">
        {t('session.lures.hint')}
      </Text>
      {isAdding && <LureSheet onPick={addLure} onClose={() => setAdding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
