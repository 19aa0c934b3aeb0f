// All model-estimated. Catch records support light and water temperature, so those lead. The other
// weights must stay near 0.55 together, or a spell of good weather becomes one endless window.
import type { BiteModel } from '@/types/bite';

export const WEIGHTS = {
  predator: { light: 0.52, temperature: 0.28, tide: 0, wind: 0.1, pressure: 0.05, moon: 0.05 },
  /** The carp family and catfishes, which all but stop feeding in cold water. */
  forager: { light: 0.53, temperature: 0.32, tide: 0, wind: 0.05, pressure: 0.05, moon: 0.05 },
  /** Fish sought both in rivers and at sea. */
  seaRun: { light: 0.48, temperature: 0.22, tide: 0.12, wind: 0.08, pressure: 0.05, moon: 0.05 },
  inshore: { light: 0.45, temperature: 0.21, tide: 0.18, wind: 0.07, pressure: 0.04, moon: 0.05 },
  offshore: { light: 0.5, temperature: 0.22, tide: 0.1, wind: 0.08, pressure: 0.05, moon: 0.05 },
} satisfies Record<string, BiteModel['weights']>;
