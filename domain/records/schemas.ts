import { z } from 'zod';

import { FISH_IDS, LURE_IDS, RETRIEVE_IDS } from '@/types/guideIds';
import { JURISDICTION_IDS } from '@/types/jurisdiction';
import type { Span } from '@/types/measures';
import type { RecordFields, RecordKind } from '@/types/records';
import { REGION_IDS } from '@/types/region';
import { TIDE_STATES, WATER_KINDS, WATER_TEMP_ORIGINS } from '@/types/water';
import { countDaysBetween } from '@/utils/dateRange';
import { isTimeZone } from '@/utils/localTime';

import { LIMITS } from './limits';

const within = ([low, high]: Span) => z.number().min(low).max(high);
const instant = z.int().min(Date.UTC(1900, 0)).max(Date.UTC(2200, 0));
const localDate = z.iso.date();
const reading = z.number().nullable();
const name = z.string().trim().min(1).max(LIMITS.nameChars);
const notes = z.string().max(LIMITS.notesChars);
const timeZone = z.string().refine(isTimeZone, 'Unknown time zone');
export const position = z.object({ lat: within([-90, 90]), lon: within([-180, 180]) });

export const tideStationChoice = z.discriminatedUnion('use', [
  z.object({ use: z.literal('nearest') }),
  z.object({ use: z.literal('none') }),
  z.object({ use: z.literal('station'), id: z.string().min(1).max(200) }),
]);

const conditions = z.object({
  airTempC: reading,
  waterTempC: reading,
  waterTempOrigin: z.enum(WATER_TEMP_ORIGINS).nullable(),
  pressureHpa: reading,
  pressureChangeHpa: reading,
  windMs: reading,
  windDirDeg: reading,
  cloudPct: reading,
  rainMm: reading,
  moonPhase: within([0, 1]),
  sunAltitudeDeg: within([-90, 90]),
  tideState: z.enum(TIDE_STATES),
  sunrise: instant.nullable(),
  sunset: instant.nullable(),
});

const stockId = z.enum(LURE_IDS).nullable();
const isNamed = (lure: { stockId: string | null; name: string | null }) =>
  lure.stockId !== null || lure.name !== null;
const lureUse = z
  .object({ stockId, boxId: z.uuid().nullable(), name: name.nullable() })
  .refine(isNamed, 'A lure needs a name or a stock type');

export const planDestination = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('region'), regionId: z.enum(REGION_IDS) }),
  z.object({ kind: z.literal('spot'), spotId: z.uuid() }),
]);

export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordFields[Kind]> } = {
  spots: position.extend({
    name,
    water: z.enum(WATER_KINDS),
    timeZone,
    tideStation: tideStationChoice,
    measuredWater: z.object({ tempC: within(LIMITS.waterTempC), at: instant }).nullable(),
    createdAt: instant,
  }),
  trips: z
    .object({
      state: z.enum(['planned', 'active', 'ended']),
      spotId: z.uuid().nullable(),
      targetSpeciesId: z.enum(FISH_IDS).nullable(),
      start: instant,
      end: instant.nullable(),
      isTimeUnknown: z.boolean().optional(),
      timeZone,
      conditions: conditions.nullable(),
      predictedScore: z.int().min(0).max(100).nullable(),
      luresFished: z.array(lureUse).max(LIMITS.luresPerTrip).nullable(),
      driftTrack: z
        .array(position.extend({ t: instant }))
        .max(LIMITS.trackPoints)
        .nullable(),
      notes,
    })
    .refine((trip) => trip.end === null || trip.end >= trip.start, 'A trip ends after it starts'),
  catches: z
    .object({
      tripId: z.uuid().nullable(),
      spotId: z.uuid().nullable(),
      speciesId: z.enum(FISH_IDS).nullable(),
      speciesName: name.nullable(),
      count: within(LIMITS.fishCount).int(),
      lengthCm: within(LIMITS.fishLengthCm).nullable(),
      weightKg: within(LIMITS.fishWeightKg).nullable(),
      lure: lureUse.nullable(),
      depthM: within(LIMITS.depthM).nullable(),
      retrieve: z.enum(RETRIEVE_IDS).nullable(),
      fate: z.enum(['kept', 'released']).nullable(),
      photoKey: z.uuid().nullable(),
      position: position.nullable(),
      caughtAt: instant,
      isTimeUnknown: z.boolean().optional(),
      timeZone,
      conditions: conditions.nullable(),
      notes,
    })
    .refine(
      (fish) => fish.speciesId !== null || fish.speciesName !== null,
      'A catch needs a species',
    ),
  lures: z
    .object({
      stockId,
      name: name.nullable(),
      colour: z.string().max(LIMITS.nameChars),
      lengthCm: within(LIMITS.lureLengthCm).nullable(),
      weightG: within(LIMITS.lureWeightG).nullable(),
      photoKey: z.uuid().nullable(),
      notes,
      createdAt: instant,
    })
    .refine(isNamed, 'A lure needs a name or a stock type'),
  licences: z
    .object({
      title: name,
      jurisdictionId: z.enum(JURISDICTION_IDS).nullable(),
      region: z.string().max(LIMITS.nameChars),
      validFrom: localDate,
      validTo: localDate.nullable(),
      fileKey: z.uuid(),
      createdAt: instant,
    })
    .refine(
      ({ validFrom, validTo }) => validTo === null || validTo >= validFrom,
      'validTo must not be before validFrom',
    ),
  plans: z
    .object({
      destination: planDestination,
      startDate: localDate,
      endDate: localDate,
      speciesIds: z
        .tuple([z.enum(FISH_IDS)], z.enum(FISH_IDS))
        .refine(
          (speciesIds) => speciesIds.length <= LIMITS.speciesPerPlan,
          `speciesIds must have at most ${LIMITS.speciesPerPlan} entries`,
        ),
      checklist: z
        .array(
          z.object({
            id: z.uuid(),
            item: z.string().trim().min(1).max(LIMITS.checklistItemChars),
            done: z.boolean(),
          }),
        )
        .max(LIMITS.checklistEntries),
      notes,
      createdAt: instant,
    })
    .refine(
      ({ startDate, endDate }) =>
        endDate >= startDate && countDaysBetween(startDate, endDate) < LIMITS.planDays,
      `startDate to endDate must span 1 to ${LIMITS.planDays} days`,
    ),
};
