import { describe, expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { classifyTrip } from '@/domain/insights/conditions';
import { findPatterns, selectNotableFindings } from '@/domain/insights/findPatterns';
import { ignoreProgress } from '@/utils/progress';

import { buildCloudTrips, buildLog, repeatItem } from './buildLog';

const analyzeTrips = (tripSpecs) =>
  findPatterns(buildLog(tripSpecs), SPECIES.pike.model, ignoreProgress);

async function findTwilightFinding(tripsPerBand, duskFishCount, dayFishCount) {
  const { findings } = await analyzeTrips([
    ...repeatItem(tripsPerBand, { startHour: 16, fishCount: duskFishCount }),
    ...repeatItem(tripsPerBand, { startHour: 10, fishCount: dayFishCount }),
  ]);
  return findings.find(({ condition }) => condition === 'twilight');
}

describe('classifyTrip', () => {
  const classifySpec = (spec) => classifyTrip(buildLog([spec]).trips[0], [10, 20]);

  it('counts a trip that starts in daylight and runs through sunset as twilight', () => {
    expect(classifySpec({ startHour: 15, hours: 4 })).toMatchObject({
      twilight: true,
      darkness: null,
    });
  });

  it('counts a trip across midnight as night', () => {
    expect(classifySpec({ startHour: 22, hours: 4 })).toMatchObject({
      twilight: false,
      darkness: true,
    });
  });

  it('puts a trip in neither band of a condition whose reading is missing', () => {
    const readings = { windMs: null, sunrise: null, sunset: null };
    expect(classifySpec({ readings })).toMatchObject({ wind: null, tide: null, twilight: null });
  });

  it.each([0.02, 0.48, 0.97])('counts moon phase %f as new or full', (moonPhase) => {
    expect(classifySpec({ readings: { moonPhase } }).moon).toBe(true);
  });
});

describe('findPatterns', () => {
  it('reports no findings for nine trips', async () => {
    expect(await analyzeTrips(buildCloudTrips(9, 5))).toMatchObject({ tripCount: 9, findings: [] });
  });

  it('reports plain counts, blanks included, for ten trips', async () => {
    const { findings } = await analyzeTrips([
      ...[3, 0, 2, 0, 2].map((fishCount) => ({ fishCount, readings: { cloudPct: 90 } })),
      ...[1, 0, 0, 1, 0].map((fishCount) => ({ fishCount })),
    ]);
    expect(findings).toMatchObject([
      {
        isPattern: false,
        better: { band: 'cloudy', fishCount: 7, blankCount: 2, hours: 15 },
        worse: { band: 'clear', fishCount: 2, blankCount: 3, hours: 15 },
      },
    ]);
  });

  it('calls a consistent difference a pattern', async () => {
    const { findings } = await analyzeTrips(buildCloudTrips(30, 3));
    expect(findings).toMatchObject([{ condition: 'cloud', isPattern: true, biology: 'neutral' }]);
  });

  it('does not call a single shoal a pattern', async () => {
    const shoal = { readings: { cloudPct: 90 }, catches: [{ count: 200 }] };
    const { findings } = await analyzeTrips([...buildCloudTrips(30, 1), shoal]);
    expect(findings).toMatchObject([{ isPattern: false }]);
  });

  it('compares fish per hour and not per trip', async () => {
    const { findings } = await analyzeTrips([
      ...repeatItem(15, { hours: 6, fishCount: 6, readings: { cloudPct: 90 } }),
      ...repeatItem(15, { hours: 2, fishCount: 2 }),
    ]);
    expect(findings).toMatchObject([{ condition: 'cloud' }]);
    expect(selectNotableFindings(findings)).toEqual([]);
  });

  it.each([
    ['without conditions', { conditions: null }],
    ['without a duration', { hours: 0 }],
    ['of a week', { hours: 168 }],
  ])('excludes a trip %s', async (_, spec) => {
    expect(await analyzeTrips([spec])).toMatchObject({ tripCount: 0, excludedTripCount: 1 });
  });

  it('estimates a ratio between the biological one and that of a short log', async () => {
    const { priorRatio, fittedRatio } = await findTwilightFinding(5, 4, 1);
    expect(fittedRatio).toBeGreaterThan(priorRatio);
    expect(fittedRatio).toBeLessThan(3);
  });

  it('converges on the ratio of a long log', async () => {
    expect((await findTwilightFinding(1000, 4, 1)).fittedRatio).toBeCloseTo(4, 1);
  });

  it.each([
    ['agrees', 3, 1],
    ['differs', 1, 3],
  ])('reports that a finding %s with the biology', async (biology, duskFishCount, dayFishCount) => {
    expect(await findTwilightFinding(15, duskFishCount, dayFishCount)).toMatchObject({ biology });
  });
});
