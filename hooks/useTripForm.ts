import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { findTripTimeError, type ResolvedTrip } from '@/domain/log/tripRules';
import { createSchedule, resolveSchedule, type TripSchedule } from '@/domain/log/tripSchedule';
import { LIMITS } from '@/domain/records/limits';
import { addTrip, editTrip, type TripInput } from '@/services/log/trips';
import type { Catch } from '@/types/records';
import { pickChanged } from '@/utils/pickChanged';
import { MINUTE_MS } from '@/utils/time';

import { useAction } from './useAction';
import { useFieldRules } from './useFieldRules';
import { useNow } from './useNow';
import { useSpots } from './useSpots';
import { showToast } from './useToast';

export interface TripFormOptions {
  initial: TripInput;
  /** The record being edited. */
  saved?: ResolvedTrip;
  catches: readonly Catch[];
}

export function useTripForm({ catches, ...options }: TripFormOptions) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const spots = useSpots();
  const endOfMinute = useNow() + MINUTE_MS - 1;
  // Edits are compared with the record as it was opened, even if sync changes it meanwhile.
  const [{ initial, saved }] = useState(options);
  const [savedTripId, setSavedTripId] = useState<string | null>(null);

  const schema = z.object({
    spotId: z.custom<TripInput['spotId']>(),
    targetSpeciesId: z.custom<TripInput['targetSpeciesId']>(),
    schedule: z.custom<TripSchedule>(),
    luresFished: z.custom<TripInput['luresFished']>(),
    notes: rules.text(LIMITS.notesChars),
  });
  const form = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      spotId: initial.spotId,
      targetSpeciesId: initial.targetSpeciesId,
      schedule: createSchedule(initial, initial.timeZone),
      luresFished: initial.luresFished,
      notes: initial.notes,
    },
  });

  const [spotId, schedule] = useWatch({ control: form.control, name: ['spotId', 'schedule'] });
  const newSpot = spotId === initial.spotId ? undefined : spots?.find(({ id }) => id === spotId);
  const timeZone = (newSpot ?? initial).timeZone;
  const times = resolveSchedule(schedule, timeZone, initial);
  const hasNewTimes = times.start !== saved?.start || times.end !== saved.end;
  const errorCode =
    hasNewTimes && initial.state !== 'planned' && findTripTimeError(times, catches, endOfMinute);
  const timeError = errorCode ? t(`session.timeError.${errorCode}`) : undefined;

  const save = useAction(
    async (phone, { schedule: _schedule, ...details }: z.infer<typeof schema>) => {
      if (timeError) {
        showToast({ message: timeError, isError: true });
        return;
      }
      const input = { ...details, ...times, timeZone, state: initial.state };
      if (!saved) {
        setSavedTripId(await addTrip(phone, input));
        return;
      }
      // Saving a superseded session confirms its derived end.
      const confirmedEnd = saved.isSuperseded && { state: input.state, end: input.end };
      await editTrip(phone, saved, { ...pickChanged<TripInput>(saved, input), ...confirmedEnd });
      setSavedTripId(saved.id);
    },
  );

  return {
    form,
    times,
    timeZone,
    timeError,
    savedTripId,
    isSaving: save.isBusy,
    submitForm: form.handleSubmit((values) => save.run(values)),
  };
}
