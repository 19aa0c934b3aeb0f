import type { TermId } from '@/types/guideIds';
import type { Term } from '@/types/term';

import { NATURE_TERMS } from './nature';
import { TACKLE_TERMS } from './tackle';
import { TECHNIQUE_TERMS } from './technique';
import { WATER_TERMS } from './water';

/** The names are model-translated. */
export const TERMS: Record<TermId, Term> = {
  ...NATURE_TERMS,
  ...WATER_TERMS,
  ...TACKLE_TERMS,
  ...TECHNIQUE_TERMS,
};
