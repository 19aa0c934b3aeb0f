import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LIMITS } from '@/domain/records/limits';
import { parseMeasure } from '@/domain/units/parseMeasure';
import { QUANTITIES, type Quantity } from '@/domain/units/quantities';
import type { Span } from '@/types/measures';

import { useFormat } from './useFormat';

/** Schemas that turn a form's text into stored values, with messages in the angler's language. */
export function useFieldRules() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    const text = (most: number) => z.string().trim().max(most, t('common.field.tooLong', { most }));
    return {
      text,
      name: text(LIMITS.nameChars).min(1, t('common.field.needsName')),
      /** An empty field gives `null`. */
      measure: (quantity: Quantity, bounds: Span) =>
        z.string().transform((typed, context) => {
          if (typed.trim() === '') return null;
          const unit = format.entryUnit(quantity);
          const parsed = parseMeasure(typed, {
            assumed: unit,
            stored: QUANTITIES[quantity].stored,
            bounds,
          });
          if ('value' in parsed) return parsed.value;
          const [low, high] = bounds.map((end) => format.measure(quantity, end));
          context.addIssue(t(`common.field.${parsed.problem}`, { unit, low, high }));
          return z.NEVER;
        }),
    };
  }, [t, format]);
}
