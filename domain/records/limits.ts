import type { Span } from '@/types/measures';

/** What a record may hold. Forms, the importer and the server all check against these. */
export const LIMITS = {
  nameChars: 60,
  notesChars: 4000,
  luresPerTrip: 100,
  speciesPerPlan: 12,
  planDays: 92,
  checklistEntries: 200,
  checklistItemChars: 200,
  trackPoints: 20_000,
  fishLengthCm: [1, 300],
  fishWeightKg: [0.001, 1000],
  fishCount: [1, 9999],
  depthM: [0, 3000],
  waterTempC: [-2, 40],
  lureLengthCm: [0.1, 100],
  lureWeightG: [0.01, 3000],
} as const satisfies Record<string, number | Span>;
