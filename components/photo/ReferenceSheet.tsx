import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Chip, ChipChoice, ChipRow } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { REFERENCES, type Reference } from '@/domain/photo/measureFish';
import { LIMITS } from '@/domain/records/limits';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useFormat } from '@/hooks/useFormat';
import { useLureWords } from '@/hooks/useLureWords';
import { useTackleBox } from '@/hooks/useTackleBox';
import { dotted } from '@/utils/dotted';
import { keysOf } from '@/utils/keysOf';

const MAX_LURE_CHIPS = 8;

interface ReferenceSheetProps {
  reference: Reference | null;
  onChange: (reference: Reference) => void;
  onClose: () => void;
}

/** Asks which object of known length is in the photo, and its length unless that is standard. */
export function ReferenceSheet({ reference, onChange, onClose }: ReferenceSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const rules = useFieldRules();
  const [kind, setKind] = useState(reference?.kind ?? 'card');
  const standardLengthCm = REFERENCES[kind].lengthCm;
  const wasTyped = reference && REFERENCES[reference.kind].lengthCm === null;

  const lengthCm = rules
    .measure('lengthCm', LIMITS.fishLengthCm)
    .pipe(z.number(t('common.field.not-a-number')));
  const form = useForm({
    resolver: zodResolver(z.object({ lengthCm })),
    defaultValues: { lengthCm: format.entryText('lengthCm', wasTyped ? reference.lengthCm : null) },
  });

  function applyLength(values: { lengthCm: number }) {
    onChange({ kind, lengthCm: values.lengthCm });
    onClose();
  }
  const submitReference = () =>
    standardLengthCm === null
      ? form.handleSubmit(applyLength)()
      : applyLength({ lengthCm: standardLengthCm });

  return (
    <Sheet
      title={t('photo.reference.title')}
      footer={<Button label={t('common.done')} onPress={submitReference} />}
      onClose={onClose}
    >
      <ChipChoice
        label={t('photo.reference.title')}
        options={keysOf(REFERENCES)}
        labelOf={(option) => t(`photo.reference.kind.${option}`)}
        value={kind}
        onChange={setKind}
      />
      {standardLengthCm === null ? (
        <FormField
          control={form.control}
          name="lengthCm"
          quantity="lengthCm"
          label={t('photo.reference.length')}
          hint={t(`photo.reference.hint.${kind}`)}
          onSubmitEditing={() => void submitReference()}
        />
      ) : (
        <Text tone="soft">
          {t(`photo.reference.hint.${kind}`, {
            length: format.measure('lengthCm', standardLengthCm),
          })}
        </Text>
      )}
      {kind === 'lure' && <BoxLureChips onChoose={applyLength} />}
    </Sheet>
  );
}

/** The newest lures of the tackle box that have a length. */
function BoxLureChips({ onChoose }: { onChoose: (lure: { lengthCm: number }) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lureWords = useLureWords();
  const lures = (useTackleBox() ?? [])
    .flatMap((lure) => (lure.lengthCm === null ? [] : { ...lure, lengthCm: lure.lengthCm }))
    .slice(0, MAX_LURE_CHIPS);
  if (lures.length === 0) return null;
  return (
    <>
      <Text variant="label" tone="soft">
        {t('photo.reference.fromBox')}
      </Text>
      <ChipRow>
        {lures.map((lure) => (
          <Chip
            key={lure.id}
            label={dotted(lureWords.name(lure), format.measure('lengthCm', lure.lengthCm))}
            onPress={() => onChoose(lure)}
          />
        ))}
      </ChipRow>
    </>
  );
}
