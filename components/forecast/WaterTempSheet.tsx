import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ButtonRow } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { LIMITS } from '@/domain/records/limits';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useMeasuredWater } from '@/hooks/useMeasuredWater';
import type { Spot } from '@/types/records';

export function WaterTempSheet({ spot, onClose }: { spot: Spot; onClose: () => void }) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const save = useMeasuredWater(spot.id, onClose);
  const tempC = rules
    .measure('tempC', LIMITS.waterTempC)
    .pipe(z.number(t('common.field.not-a-number')));
  const form = useForm({
    resolver: zodResolver(z.object({ tempC })),
    defaultValues: { tempC: '' },
  });
  const submit = form.handleSubmit((values) => save.run(values.tempC));

  const buttons = (
    <ButtonRow>
      {spot.measuredWater && (
        <Button
          variant="outlined"
          label={t('forecast.measure.forget')}
          onPress={() => save.run(null)}
        />
      )}
      <Button label={t('common.save')} busy={save.isBusy} onPress={submit} />
    </ButtonRow>
  );
  return (
    <Sheet title={t('forecast.measure.title')} footer={buttons} onClose={onClose}>
      <FormField
        control={form.control}
        name="tempC"
        quantity="tempC"
        label={t('forecast.measure.label')}
        hint={t('forecast.measure.hint', { spot: spot.name })}
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
