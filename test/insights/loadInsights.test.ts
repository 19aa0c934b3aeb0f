import { describe, expect, it } from 'vitest';

import { writeRecords } from '@/db/writeRecords';
import { loadInsights } from '@/services/insights/loadInsights';
import { loadVerification } from '@/services/insights/loadVerification';
import { createProgressReporter, ignoreProgress } from '@/utils/progress';

import { createTestPhone } from '../support/createTestPhone';
import { aCatch, aSpot, put } from '../support/factories';
import { buildLogChanges, repeatItem } from './buildLog';

const NO_FILTER = { speciesId: null, spotId: null, dateRange: null };
const DEFAULTS = { speciesId: 'pike', date: '2026-10-13' };

async function createDatabase(changes) {
  const { db } = createTestPhone();
  await writeRecords(db, changes);
  return db;
}

async function analyzeChanges(changes, filter = {}) {
  return loadInsights(
    await createDatabase(changes),
    { ...NO_FILTER, ...filter },
    DEFAULTS,
    ignoreProgress,
  );
}

describe('record selection', () => {
  it('counts a superseded session but not the running one', async () => {
    const { patterns } = await analyzeChanges(
      buildLogChanges(repeatItem(2, { state: 'active', end: null })),
    );
    expect(patterns).toMatchObject({ tripCount: 1, excludedTripCount: 0 });
  });

  it('selects the trips of a species by target and not by result', async () => {
    const changes = buildLogChanges([
      { targetSpeciesId: 'perch' },
      { targetSpeciesId: null },
      { targetSpeciesId: 'pike', catches: [{ speciesId: 'perch' }] },
    ]);
    const { patterns } = await analyzeChanges(changes, { speciesId: 'perch' });
    expect(patterns).toMatchObject({ tripCount: 2, fishCount: 0 });
  });

  it('does not count a sea trip without a target as a blank for a freshwater species', async () => {
    const sea = put('spots', aSpot({ water: 'open-sea' }));
    const changes = [sea, ...buildLogChanges([{ targetSpeciesId: null, spotId: sea.id }])];
    expect((await analyzeChanges(changes, { speciesId: 'tench' })).patterns.tripCount).toBe(0);
  });

  it('keeps a catch made after the end of the period with its trip', async () => {
    const overnightTrip = {
      startHour: 20,
      hours: 5,
      catches: [{ caughtAt: Date.parse('2026-08-02T00:30Z') }],
    };
    const { patterns } = await analyzeChanges(buildLogChanges([overnightTrip, { fishCount: 5 }]), {
      dateRange: ['2026-08-01', '2026-08-01'],
    });
    expect(patterns).toMatchObject({ tripCount: 1, fishCount: 1 });
  });

  it('reads every catch when more than a page of them share one time', async () => {
    expect((await analyzeChanges(buildLogChanges([{ fishCount: 600 }]))).patterns.fishCount).toBe(
      600,
    );
  });

  it('keeps a catch without a place with its trip under a spot filter', async () => {
    const spot = put('spots', aSpot());
    const trips = [{ spotId: spot.id, catches: [{}, { spotId: null }] }, { fishCount: 5 }];
    const { patterns } = await analyzeChanges([spot, ...buildLogChanges(trips)], {
      spotId: spot.id,
    });
    expect(patterns).toMatchObject({ tripCount: 1, fishCount: 2 });
  });

  it('omits a placeless catch of another species under a spot and species filter', async () => {
    const spot = put('spots', aSpot());
    const catches = [
      { speciesId: 'pike', spotId: null },
      { speciesId: 'perch', spotId: null },
    ];
    const changes = [spot, ...buildLogChanges([{ spotId: spot.id, catches }])];
    const { patterns } = await analyzeChanges(changes, { spotId: spot.id, speciesId: 'pike' });
    expect(patterns).toMatchObject({ tripCount: 1, fishCount: 1 });
  });

  it('rejects once its signal is aborted', async () => {
    const db = await createDatabase(buildLogChanges([{ fishCount: 1 }]));
    const reportProgress = createProgressReporter(() => undefined, AbortSignal.abort());
    await expect(loadInsights(db, NO_FILTER, DEFAULTS, reportProgress)).rejects.toThrow('aborted');
  });
});

describe('readings', () => {
  const summarizeWind = async (speeds) => {
    const changes = buildLogChanges(
      speeds.map((windMs) => ({ fishCount: 1, readings: { windMs } })),
    );
    return (await analyzeChanges(changes)).readings.find(({ reading }) => reading === 'wind');
  };

  it('summarizes only the catches that have the reading', async () => {
    expect(await summarizeWind([12, 3, null, 1, 4, 2])).toMatchObject({
      catchCount: 5,
      median: 3,
      interquartileRange: [2, 4],
    });
  });

  it('omits a reading that no catch has', async () => {
    expect(await summarizeWind([null])).toBeUndefined();
  });
});

describe('depth profiles', () => {
  async function buildProfiles(times, spotFields = {}) {
    const spot = put('spots', aSpot(spotFields));
    const catches = times.map((time) =>
      put('catches', aCatch({ spotId: spot.id, depthM: 3, caughtAt: Date.parse(time) })),
    );
    return (await analyzeChanges([spot, ...catches])).depthProfiles;
  }

  it('places a catch at solar noon in the middle of the day', async () => {
    const [profile] = await buildProfiles(['2026-10-01T11:30Z']);
    expect(profile.points).toEqual([{ dayFraction: expect.closeTo(0.5, 2), depthM: 3 }]);
  });

  it('counts a catch after dark without plotting it', async () => {
    expect(await buildProfiles(['2026-10-01T21:00Z'])).toMatchObject([
      { points: [], afterDarkCount: 1 },
    ]);
  });

  it('spans the whole day under the midnight sun', async () => {
    const [profile] = await buildProfiles(['2026-06-21T21:00Z'], { lat: 69.6, lon: 19 });
    expect(profile.points[0].dayFraction).toBeCloseTo(23 / 24);
  });

  it('builds one profile per season', async () => {
    const profiles = await buildProfiles(['2026-04-01T11:00Z', '2026-10-01T11:00Z']);
    expect(profiles.map(({ season }) => season)).toEqual(['spring', 'autumn']);
  });
});

describe('loadVerification', () => {
  const buildScoredTrips = (predictedScore, [successCount, tripCount]) =>
    Array.from({ length: tripCount }, (_, index) => ({
      predictedScore,
      fishCount: index < successCount ? 2 : 0,
    }));
  const verifyTrips = async (tripSpecs) =>
    loadVerification(await createDatabase(buildLogChanges(tripSpecs)), NO_FILTER, ignoreProgress);

  it.each([
    ['tooFewTrips', [4, 4], [0, 20]],
    ['helped', [9, 10], [2, 10]],
    ['unclear', [7, 10], [5, 10]],
    ['notHelped', [5, 10], [5, 10]],
    ['notHelped', [2, 10], [9, 10]],
  ])('gives the verdict %s for %j at high scores and %j at low', async (verdict, high, low) => {
    const trips = [...buildScoredTrips(55, high), ...buildScoredTrips(54, low)];
    expect(await verifyTrips(trips)).toMatchObject({ verdict });
  });

  it('assigns trips with identical conditions to bands by their stored scores', async () => {
    const { byBand } = await verifyTrips([
      ...buildScoredTrips(90, [1, 2]),
      ...buildScoredTrips(10, [0, 1]),
    ]);
    expect(byBand).toMatchObject({
      prime: { successCount: 1, trialCount: 2 },
      poor: { successCount: 0, trialCount: 1 },
    });
  });

  it('excludes a trip without a stored score', async () => {
    expect(await verifyTrips([{ fishCount: 1 }])).toMatchObject({
      unscoredTripCount: 1,
      latestTrips: [],
    });
  });
});
