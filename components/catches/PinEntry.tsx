import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinPicker } from '@/components/map/PinPicker';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { parseCoordinates, writeCoordinates } from '@/domain/spots/parseCoordinates';
import type { Position } from '@/types/measures';

interface PinEntryProps {
  initialPosition: Position | null;
  onConfirm: (position: Position) => void;
}

/** Takes a position from a map pin or from typed coordinates. */
export function PinEntry({ initialPosition, onConfirm }: PinEntryProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialPosition ? writeCoordinates(initialPosition) : '');
  const [isSubmitted, setSubmitted] = useState(false);
  const parsed = parseCoordinates(text);
  const position = 'position' in parsed ? parsed.position : null;
  const error =
    'problem' in parsed
      ? t(`spotForm.problem.${text.trim() === '' ? 'empty' : parsed.problem}`)
      : undefined;

  return (
    <>
      <PinPicker position={position} onChange={(pin) => setText(writeCoordinates(pin))} />
      <TextField
        label={t('spotForm.coordinates')}
        hint={t('spotForm.coordinatesHint')}
        value={text}
        onChangeText={setText}
        error={isSubmitted ? error : undefined}
        autoCorrect={false}
        maxLength={100}
      />
      <Button
        label={t('logbook.place.usePin')}
        onPress={() => (position ? onConfirm(position) : setSubmitted(true))}
      />
    </>
  );
}
