import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  applyLivePosition,
  isNearInTime,
  MEASURE_QUANTITIES,
  resolveCatchContext,
  type CatchDraft,
  type CatchFormValues,
} from '@/domain/log/catchDraft';
import { LIMITS } from '@/domain/records/limits';
import { deleteCatchDraft, saveCatchDraft } from '@/services/log/catchDrafts';
import { editCatch, logCatch, type CatchEdit, type SavedCatch } from '@/services/log/catches';
import type { Catch } from '@/types/records';
import { keysOf } from '@/utils/keysOf';
import { pickChanged } from '@/utils/pickChanged';

import { useAction } from './useAction';
import { useFieldRules } from './useFieldRules';
import { useLivePosition } from './useLivePosition';
import { usePhone } from './usePhone';
import { useSpots } from './useSpots';
import { showToast } from './useToast';

export type { SavedCatch };

export interface CatchFormOptions {
  draft: CatchDraft;
  /** The record being edited. */
  saved?: Catch;
  /** Whether the catch is being logged as it happens, so that the phone's position applies. */
  isLive: boolean;
  /** Whether `draft` was read from storage. */
  isRestored?: boolean;
}

function createCatchSchema(t: TFunction, rules: ReturnType<typeof useFieldRules>) {
  const [minCount, maxCount] = LIMITS.fishCount;
  const countError = t('logbook.form.countError', { min: minCount, max: maxCount });
  return z.object({
    species: z.custom<CatchFormValues['species']>(),
    lengthCm: rules.measure(MEASURE_QUANTITIES.lengthCm, LIMITS.fishLengthCm),
    weightKg: rules.measure(MEASURE_QUANTITIES.weightKg, LIMITS.fishWeightKg),
    depthM: rules.measure(MEASURE_QUANTITIES.depthM, LIMITS.depthM),
    count: z
      .string()
      .trim()
      .regex(/^\d+$/, countError)
      .transform(Number)
      .pipe(z.number().min(minCount, countError).max(maxCount, countError)),
    lure: z.custom<CatchFormValues['lure']>(),
    retrieve: z.custom<CatchFormValues['retrieve']>(),
    fate: z.custom<CatchFormValues['fate']>(),
    photoKey: z.custom<CatchFormValues['photoKey']>(),
    notes: rules.text(LIMITS.notesChars),
    place: z.custom<CatchFormValues['place']>(),
    wallTime: z.custom<CatchFormValues['wallTime']>(),
  });
}

type ParsedValues = z.output<ReturnType<typeof createCatchSchema>>;

export function useCatchForm({ draft, saved, isLive, isRestored }: CatchFormOptions) {
  const { t } = useTranslation();
  const { db, crashes } = usePhone();
  const spots = useSpots();
  const [result, setResult] = useState<SavedCatch | null>(null);
  const rules = useFieldRules();
  const resolver = useMemo(() => zodResolver(createCatchSchema(t, rules)), [t, rules]);
  const form = useForm<CatchFormValues, unknown, ParsedValues>({
    resolver,
    defaultValues: draft.values,
  });
  const { control, subscribe } = form;

  const [place, wallTime] = useWatch({ control, name: ['place', 'wallTime'] });
  const livePosition = useLivePosition(isLive);
  const isPresent = !wallTime || isNearInTime(wallTime, draft.defaultContext);
  const defaults = useMemo(
    () =>
      livePosition && isPresent
        ? applyLivePosition(draft, livePosition, spots ?? [])
        : draft.defaultContext,
    [draft, livePosition, isPresent, spots],
  );
  const context = useMemo(
    () => resolveCatchContext({ place, wallTime }, defaults, spots ?? []),
    [place, wallTime, defaults, spots],
  );

  const isDraftPersisted = !saved && !result;
  useEffect(() => {
    if (!isDraftPersisted) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // An unchanged form closes without a question, so it must leave no draft behind.
        const hasInput = isRestored || keysOf(pickChanged(draft.values, values)).length > 0;
        const pendingWrite = hasInput
          ? saveCatchDraft(db, { ...draft, defaultContext: defaults, values })
          : deleteCatchDraft(db);
        pendingWrite.catch(crashes.record);
      },
    });
  }, [isDraftPersisted, isRestored, subscribe, db, crashes, draft, defaults]);

  /** An untouched measure is left out, because its text is a rounded form of the stored value. */
  function pickEditedFields(original: Catch, fields: CatchEdit): CatchEdit {
    const edit = pickChanged<CatchEdit>(original, fields);
    for (const field of keysOf(MEASURE_QUANTITIES)) {
      if (form.getValues(field) === draft.values[field]) delete edit[field];
    }
    return edit;
  }

  const save = useAction(async (phone, values: ParsedValues) => {
    if (values.wallTime && context.caughtAt > phone.clock.now()) {
      showToast({ message: t('logbook.form.futureTime'), isError: true });
      return;
    }
    const { species, place: _place, wallTime: _wallTime, ...details } = values;
    const fields = { ...details, ...species, ...context };
    const savedCatch = saved
      ? await editCatch(phone, saved, pickEditedFields(saved, fields))
      : await logCatch(phone, { ...fields, tripId: draft.tripId }, draft.catchId);
    if (!saved) await deleteCatchDraft(db);
    phone.haptics.play(savedCatch.award?.tier ? 'cup' : 'saved').catch(crashes.record);
    setResult(savedCatch);
  });

  const discard = useAction(async () => {
    if (!saved) await deleteCatchDraft(db);
  });

  return {
    form,
    context,
    /** Set once the catch is saved. */
    result,
    isSaving: save.isBusy,
    submitForm: form.handleSubmit((values) => save.run(values)),
    discardDraft: discard.run,
  };
}

export type CatchFormApi = ReturnType<typeof useCatchForm>['form'];
