import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FieldRow } from '@/components/ui/FieldButton';
import { FieldStack } from '@/components/ui/FieldStack';
import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { useDestination } from '@/hooks/useDestination';
import { usePlanForm, type PlanFormOptions } from '@/hooks/usePlanForm';
import type { LocalDate } from '@/types/measures';
import { countDaysBetween } from '@/utils/dateRange';
import { addDays } from '@/utils/localTime';

import { DestinationField } from './DestinationField';
import { PlanSpeciesField } from './PlanSpeciesField';

export function PlanForm(options: PlanFormOptions) {
  const { t } = useTranslation();
  const { form, submit, isBusy } = usePlanForm(options);
  const { control } = form;
  const { errors, isDirty } = form.formState;
  const { field: destination } = useController({ control, name: 'destination' });
  const { field: startDate } = useController({ control, name: 'startDate' });
  const { field: endDate } = useController({ control, name: 'endDate' });
  const { field: speciesIds } = useController({ control, name: 'speciesIds' });
  const { region, spot } = useDestination(destination.value);

  /** A start after the end moves the whole trip, and keeps its length. */
  function changeStartDate(date: LocalDate) {
    const dayCount = countDaysBetween(startDate.value, endDate.value);
    startDate.onChange(date);
    if (date > endDate.value) endDate.onChange(addDays(date, dayCount));
  }

  return (
    <Screen
      title={t(options.saved ? 'planning.form.editTitle' : 'planning.form.newTitle')}
      footer={<Button label={t('planning.form.save')} busy={isBusy} onPress={submit} />}
    >
      <FieldStack>
        <DestinationField
          value={destination.value}
          error={errors.destination?.message}
          onChange={destination.onChange}
        />
        <FieldRow>
          <DateField
            label={t('planning.form.startDate')}
            value={startDate.value}
            onChange={changeStartDate}
          />
          <DateField
            label={t('planning.form.endDate')}
            value={endDate.value}
            minDate={startDate.value}
            error={errors.endDate?.message}
            onChange={endDate.onChange}
          />
        </FieldRow>
        <PlanSpeciesField
          place={region ?? spot}
          value={speciesIds.value}
          error={errors.speciesIds?.message}
          onChange={speciesIds.onChange}
        />
        <FormField control={control} name="notes" label={t('planning.form.notes')} multiline />
      </FieldStack>
      <UnsavedGuard when={isDirty && !isBusy} />
    </Screen>
  );
}
