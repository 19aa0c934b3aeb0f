import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LIMITS } from '@/domain/records/limits';
import { planDestination } from '@/domain/records/schemas';
import { createPlan, updatePlan, type PlanDetails } from '@/services/plans';
import { FISH_IDS, type FishId } from '@/types/guideIds';
import type { Plan, PlanDestination } from '@/types/records';
import { MODE_OF_WATER } from '@/types/water';
import { countDaysBetween } from '@/utils/dateRange';
import { addDays } from '@/utils/localTime';

import { useAction } from './useAction';
import { useDestination } from './useDestination';
import { useDeviceDate } from './useDeviceDate';
import { useFieldRules } from './useFieldRules';
import { useSetting } from './useSettings';
import { useTarget } from './useTarget';

const DEFAULT_CHECKLIST = ['permit', 'season', 'methods', 'conditions'] as const;

export interface PlanFormOptions {
  saved?: Plan;
  defaultDestination?: PlanDestination;
  defaultSpeciesId?: FishId;
  onSaved: (planId: string) => void;
}

export function usePlanForm({
  saved,
  defaultDestination,
  defaultSpeciesId,
  onSaved,
}: PlanFormOptions) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const target = useTarget();
  const tomorrow = addDays(useDeviceDate(), 1);

  const schema = z
    .object({
      destination: planDestination.nullable().transform((destination, context) => {
        if (!destination) context.addIssue(t('planning.form.needsDestination'));
        return destination ?? z.NEVER;
      }),
      startDate: z.string(),
      endDate: z.string(),
      speciesIds: z
        .array(z.enum(FISH_IDS))
        .max(
          LIMITS.speciesPerPlan,
          t('planning.form.tooManySpecies', { limit: LIMITS.speciesPerPlan }),
        )
        .transform(([first, ...rest], context): PlanDetails['speciesIds'] => {
          if (!first) context.addIssue(t('planning.form.needsSpecies'));
          return first ? [first, ...rest] : z.NEVER;
        }),
      notes: rules.text(LIMITS.notesChars),
    })
    .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < LIMITS.planDays, {
      path: ['endDate'],
      error: t('planning.form.tooLong', { limit: LIMITS.planDays }),
    });
  const form = useForm<z.input<typeof schema>, unknown, PlanDetails>({
    resolver: zodResolver(schema),
    defaultValues: {
      destination: saved?.destination ?? defaultDestination ?? null,
      startDate: saved?.startDate ?? tomorrow,
      endDate: saved?.endDate ?? tomorrow,
      speciesIds: saved?.speciesIds ?? [defaultSpeciesId ?? target.id],
      notes: saved?.notes ?? '',
    },
  });

  // Until the user edits the species, a new plan has the target of its destination's mode.
  const targets = useSetting('targets');
  const { region, spot } = useDestination(useWatch({ control: form.control, name: 'destination' }));
  const water = (region ?? spot)?.water;
  const suggestedId = water && !saved && !defaultSpeciesId ? targets[MODE_OF_WATER[water]] : null;
  useEffect(() => {
    if (suggestedId && !form.getFieldState('speciesIds').isDirty) {
      form.resetField('speciesIds', { defaultValue: [suggestedId] });
    }
  }, [form, suggestedId]);

  const save = useAction(async (phone, details: PlanDetails) => {
    if (saved) {
      await updatePlan(phone, saved.id, details);
      onSaved(saved.id);
    } else {
      const items = DEFAULT_CHECKLIST.map((topic) => t(`planning.checklist.default.${topic}`));
      onSaved(await createPlan(phone, details, items));
    }
  });
  return { form, submit: form.handleSubmit((details) => save.run(details)), isBusy: save.isBusy };
}
