import type { Span } from '@/types/measures';

export const TEMPERATURE_BANDS = ['cold', 'mild', 'warm'] as const;
export type TemperatureBand = (typeof TEMPERATURE_BANDS)[number];

/** Rounds `waterTempC` to whole degrees first, so that the band agrees with the displayed value. */
export function getTemperatureBand(waterTempC: number, mildWaterC: Span): TemperatureBand {
  const roundedC = Math.round(waterTempC);
  if (roundedC < mildWaterC[0]) return 'cold';
  return roundedC > mildWaterC[1] ? 'warm' : 'mild';
}
