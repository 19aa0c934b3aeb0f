import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Tag } from '@/components/ui/Tag';
import { TextField } from '@/components/ui/TextField';
import { STOCK_LIST } from '@/data/guide/lures';
import {
  distinctLures,
  findInBox,
  fromBox,
  lureIdentity,
  readTypedLure,
} from '@/domain/lures/lureUse';
import { LIMITS } from '@/domain/records/limits';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLureWords } from '@/hooks/useLureWords';
import { useRecentLures, useTackleBox } from '@/hooks/useTackleBox';
import type { LureUse } from '@/types/records';

import { AddToBox } from './AddToBox';
import { LureSheet } from './LureSheet';

const MOST_SHORTCUTS = 3;

interface LurePickerProps {
  value: LureUse | null;
  onChange: (lure: LureUse | null) => void;
}

/** A form's lure field: type any name, tap a recent lure, or choose from the box and stock list. */
export function LurePicker({ value, onChange }: LurePickerProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const words = useLureWords();
  const box = useTackleBox() ?? [];
  const isLargeText = useIsLargeText();
  const recent = useRecentLures();
  const [isOpen, setOpen] = useState(false);
  // The value is trimmed and may be matched to a known lure, so the text as typed is kept beside it.
  const [typed, setTyped] = useState<{ text: string; identity: string | null } | null>(null);

  const identity = value && lureIdentity(value);
  const name = value ? words.name(value) : '';
  const owned = box.find(({ id }) => id === value?.boxId);
  const shortcuts = value
    ? []
    : distinctLures([...recent, ...box.slice(0, MOST_SHORTCUTS).map(fromBox)], box).slice(
        0,
        MOST_SHORTCUTS,
      );

  function type(text: string) {
    const lure = readTypedLure(text, box, STOCK_LIST, language);
    setTyped({ text, identity: lure && lureIdentity(lure) });
    onChange(lure);
  }

  function pick(lure: LureUse) {
    setTyped(null);
    onChange(lure);
  }

  const labelOf = (lure: LureUse) =>
    [words.name(lure), findInBox(lure, box)?.colour].filter(Boolean).join(' · ');

  return (
    <View style={styles.field}>
      <TextField
        label={t('lures.picker.label')}
        placeholder={isLargeText ? undefined : t('lures.picker.placeholder')}
        value={typed?.identity === identity ? typed.text : name}
        onChangeText={type}
        maxLength={LIMITS.nameChars}
        autoCorrect={false}
        hint={(owned && words.details(owned)) || undefined}
        suffix={
          <View style={styles.choose}>
            <Tag
              opens
              label={t('lures.picker.open')}
              spoken={t('lures.picker.choose')}
              onPress={() => setOpen(true)}
            />
          </View>
        }
      />
      {shortcuts.length > 0 && (
        <ChipRow>
          {shortcuts.map((lure) => (
            <Chip
              key={lure.boxId ?? lureIdentity(lure)}
              label={labelOf(lure)}
              onPress={() => pick(lure)}
            />
          ))}
        </ChipRow>
      )}
      {value && !findInBox(value, box) && (
        <ChipRow>
          <AddToBox lure={value} onAdded={pick} />
        </ChipRow>
      )}
      {isOpen && <LureSheet onPick={pick} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 }, choose: { paddingRight: 6 } });
