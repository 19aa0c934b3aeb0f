import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SpeciesField } from '@/components/catches/SpeciesField';
import { Button } from '@/components/ui/Button';
import { FieldStack } from '@/components/ui/FieldStack';
import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { isTripTimeUnknown } from '@/domain/log/unknownTime';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useSpots } from '@/hooks/useSpots';
import { useTripForm, type TripFormOptions } from '@/hooks/useTripForm';

import { LuresFishedField } from './LuresFishedField';
import { ScheduleFields } from './ScheduleFields';

interface TripFormProps extends TripFormOptions {
  title: string;
  /** Must be referentially stable. */
  onSaved: (tripId: string) => void;
}

export function TripForm({ title, onSaved, ...options }: TripFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getSpotName } = useLogFormat();
  const spots = useSpots() ?? [];
  const { form, times, timeZone, timeError, savedTripId, isSaving, submitForm } =
    useTripForm(options);
  const { control } = form;
  const { field: spotId } = useController({ control, name: 'spotId' });
  const { field: target } = useController({ control, name: 'targetSpeciesId' });
  const { field: schedule } = useController({ control, name: 'schedule' });
  const { field: luresFished } = useController({ control, name: 'luresFished' });
  const { state } = options.initial;
  const { saved } = options;
  const isTimeUnknown = saved !== undefined && isTripTimeUnknown(saved, { ...times, timeZone });

  // Navigation waits for the render that disables the guard.
  useEffect(() => {
    if (savedTripId) onSaved(savedTripId);
  }, [savedTripId, onSaved]);

  const footer = (
    <Button
      label={t('common.save')}
      busy={isSaving}
      disabled={savedTripId !== null}
      onPress={submitForm}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <FieldStack>
        <SelectField
          label={t('session.spot')}
          icon="map-marker-outline"
          options={[null, ...spots.map(({ id }) => id)]}
          labelOf={(id) => getSpotName(id) ?? t('logbook.place.none')}
          value={spotId.value}
          onChange={spotId.onChange}
        />
        <SpeciesField
          label={t('session.target')}
          value={{ speciesId: target.value, speciesName: null }}
          spotId={spotId.value}
          onChange={({ speciesId }) => target.onChange(speciesId)}
        />
        <ScheduleFields
          value={schedule.value}
          timeZone={timeZone}
          isTimeUnknown={isTimeUnknown}
          allowsFuture={state === 'planned'}
          error={timeError}
          onChange={schedule.onChange}
        />
        {times.end !== null && !timeError && !isTimeUnknown && (
          <Text variant="small" tone="soft">
            {t('session.form.duration', { duration: format.duration(times.end - times.start) })}
          </Text>
        )}
        {state === 'ended' && (
          <LuresFishedField value={luresFished.value} onChange={luresFished.onChange} />
        )}
        <FormField control={control} name="notes" multiline label={t('logbook.field.notes')} />
      </FieldStack>
      <UnsavedGuard when={form.formState.isDirty && !savedTripId} />
    </Screen>
  );
}
