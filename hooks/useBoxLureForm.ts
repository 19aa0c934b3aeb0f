import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LIMITS } from '@/domain/records/limits';
import { savePhoto } from '@/services/mediaFiles';
import { createBoxLure, editBoxLure, removeBoxLure, restoreBoxLure } from '@/services/tackleBox';
import { LURE_IDS } from '@/types/guideIds';
import type { BoxLure } from '@/types/records';
import { keysOf } from '@/utils/keysOf';

import { useAction } from './useAction';
import { useFieldRules } from './useFieldRules';
import { useFormat } from './useFormat';
import { usePhone } from './usePhone';
import { useUndoToast } from './useUndoToast';

/** Form state for `savedLure`, or for a new lure if it is `null`. `isDone` follows a save or removal. */
export function useBoxLureForm(savedLure: BoxLure | null) {
  const { t } = useTranslation();
  const phone = usePhone();
  const format = useFormat();
  const rules = useFieldRules();
  const [isDone, setDone] = useState(false);

  const schema = z
    .object({
      stockId: z.enum(LURE_IDS).nullable(),
      name: rules.text(LIMITS.nameChars).transform((name) => name || null),
      colour: rules.text(LIMITS.nameChars),
      lengthCm: rules.measure('lengthCm', LIMITS.lureLengthCm),
      weightG: rules.measure('tackleG', LIMITS.lureWeightG),
      photoKey: z.string().nullable(),
      notes: rules.text(LIMITS.notesChars),
    })
    .refine(({ stockId, name }) => stockId !== null || name !== null, {
      path: ['name'],
      message: t('lures.box.needsName'),
    });

  const {
    control,
    handleSubmit,
    setValue,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      stockId: savedLure?.stockId ?? null,
      name: savedLure?.name ?? '',
      colour: savedLure?.colour ?? '',
      lengthCm: format.entryText('lengthCm', savedLure?.lengthCm ?? null),
      weightG: format.entryText('tackleG', savedLure?.weightG ?? null),
      photoKey: savedLure?.photoKey ?? null,
      notes: savedLure?.notes ?? '',
    },
  });

  const saveAction = useAction(async (_phone, details: z.output<typeof schema>) => {
    // A measure's text is rounded, so writing back an unchanged field would alter its value.
    const changedFields = Object.fromEntries(
      keysOf(details)
        .filter((key) => dirtyFields[key])
        .map((key) => [key, details[key]]),
    );
    await (savedLure
      ? editBoxLure(phone, savedLure.id, changedFields)
      : createBoxLure(phone, details));
    setDone(true);
  });

  const showUndoToast = useUndoToast();
  const removeAction = useAction(async (_phone, lure: BoxLure) => {
    await removeBoxLure(phone, lure.id);
    showUndoToast(t('lures.box.removed'), () => restoreBoxLure(phone, lure));
    setDone(true);
  });

  async function attachPhoto(uri: string) {
    setValue('photoKey', await savePhoto(phone, uri), { shouldDirty: true });
  }

  return {
    control,
    isDirty,
    isDone,
    isBusy: saveAction.isBusy || isDone,
    attachPhoto,
    saveLure: handleSubmit((details) => saveAction.run(details)),
    removeLure: removeAction.run,
  };
}
