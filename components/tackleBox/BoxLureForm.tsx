import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/guide/openEntry';
import { LureSheet } from '@/components/lures/LureSheet';
import { LureThumb } from '@/components/lures/LureThumb';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldButton';
import { FieldStack } from '@/components/ui/FieldStack';
import { FormField } from '@/components/ui/FormField';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { goBack, Screen } from '@/components/ui/Screen';
import { TextLink } from '@/components/ui/TextLink';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { LURES } from '@/data/guide/lures';
import { useBoxLureForm } from '@/hooks/useBoxLureForm';
import { useFormat } from '@/hooks/useFormat';
import type { BoxLure } from '@/types/records';

import { BoxLurePhoto } from './BoxLurePhoto';

/** Edits `savedLure`, or adds a lure if it is `null`. */
export function BoxLureForm({ savedLure }: { savedLure: BoxLure | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, isDirty, isDone, isBusy, attachPhoto, saveLure, removeLure } =
    useBoxLureForm(savedLure);
  const {
    field: { value: stockId, onChange: setStockId },
  } = useController({ control, name: 'stockId', rules: { deps: 'name' } });
  const {
    field: { value: photoKey, onChange: setPhotoKey },
  } = useController({ control, name: 'photoKey' });
  const [isTypeSheetOpen, setTypeSheetOpen] = useState(false);

  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  return (
    <Screen
      title={t(savedLure ? 'lures.box.edit' : 'lures.box.new')}
      footer={<Button label={t('common.save')} busy={isBusy} onPress={saveLure} />}
    >
      <UnsavedGuard when={isDirty && !isDone} />
      <FieldStack>
        <Panel
          label={t('lures.box.type')}
          action={
            stockId && (
              <TextLink
                label={t('lures.box.guide')}
                onPress={() => openEntry({ kind: 'lure', id: stockId })}
              />
            )
          }
        >
          <Row
            leading={<LureThumb stockId={stockId} />}
            title={stockId ? format.name(LURES[stockId]) : t('lures.box.noType')}
            onPress={() => setTypeSheetOpen(true)}
          />
        </Panel>
        <FormField
          control={control}
          name="name"
          label={t('lures.box.name')}
          hint={t('lures.box.nameHint')}
        />
        <FormField control={control} name="colour" label={t('lures.box.colour')} />
        <FieldRow>
          <FormField
            control={control}
            name="lengthCm"
            quantity="lengthCm"
            label={t('lures.box.length')}
          />

          <FormField
            control={control}
            name="weightG"
            quantity="tackleG"
            label={t('lures.box.weight')}
          />
        </FieldRow>
        <FormField control={control} name="notes" label={t('lures.box.notes')} multiline />
        <BoxLurePhoto photoKey={photoKey} onPick={attachPhoto} onRemove={() => setPhotoKey(null)} />
        {savedLure && (
          <Button
            variant="danger"
            icon="delete-outline"
            label={t('lures.box.remove')}
            onPress={() => removeLure(savedLure)}
          />
        )}
      </FieldStack>
      {isTypeSheetOpen && (
        <LureSheet
          stockOnly
          onPick={(lure) => setStockId(lure.stockId)}
          onClose={() => setTypeSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
