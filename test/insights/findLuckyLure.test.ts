import { expect, it } from 'vitest';

import { findLuckyLure } from '@/domain/insights/findLuckyLure';
import { ignoreProgress } from '@/utils/progress';

import { buildLog, buildLure } from './buildLog';

const [SPINNER, SPOON, JIG] = ['Spinner', 'Spoon', 'Jig'].map(buildLure);

const analyzeTrips = (tripSpecs) => findLuckyLure(buildLog(tripSpecs), ignoreProgress);

/** Trips on which only `lure` was fished, of which `successCount` have one fish. */
const buildOutings = (lure, successCount, tripCount, fields = {}) =>
  Array.from({ length: tripCount }, (_, index) => ({
    luresFished: [lure],
    catches: index < successCount ? [{ lure }] : [],
    ...fields,
  }));

it('stays below the gate at 19 fish', async () => {
  const catches = [{ lure: SPINNER, count: 17 }, { lure: SPOON }, { lure: JIG }];
  expect(await analyzeTrips([{ catches }])).toMatchObject({ status: 'belowGate', fishCount: 19 });
});

it('treats names that differ in case and spacing as one lure', async () => {
  const catches = [{ lure: SPINNER, count: 20 }, { lure: buildLure(' SPIN ner') }, { lure: JIG }];
  expect(await analyzeTrips([{ catches }])).toMatchObject({ status: 'belowGate', lureCount: 2 });
});

it('reports fish without a lure separately', async () => {
  expect(await analyzeTrips([{ fishCount: 4 }])).toMatchObject({
    fishCount: 0,
    unnamedFishCount: 4,
  });
});

it('names the leader without a test if the lures fished were not recorded', async () => {
  const catches = [{ lure: SPOON, count: 5 }, { lure: SPINNER, count: 14 }, { lure: JIG }];
  expect(await analyzeTrips([{ catches }])).toEqual({
    status: 'untested',
    lure: SPINNER,
    fishCount: 20,
    leaderFishCount: 14,
    runnerUpFishCount: 5,
    recordedFishCount: 0,
  });
});

it('calls a wide gap a pattern', async () => {
  const trips = [
    ...buildOutings(SPINNER, 16, 20),
    ...buildOutings(SPOON, 4, 20),
    ...buildOutings(JIG, 5, 20),
  ];
  expect(await analyzeTrips(trips)).toMatchObject({
    status: 'pattern',
    lure: SPINNER,
    leader: { successCount: 16, trialCount: 20 },
    rest: { successCount: 9, trialCount: 40 },
  });
});

it('calls a gap chance if it is significant only before the correction for three lures', async () => {
  // The uncorrected p-value is 0.039.
  const trips = [
    ...buildOutings(SPINNER, 13, 20),
    ...buildOutings(SPOON, 8, 20),
    ...buildOutings(JIG, 8, 20),
  ];
  expect(await analyzeTrips(trips)).toMatchObject({ status: 'chance', lure: SPINNER });
});

it('does not favour the lure that is fished most', async () => {
  const trips = [
    ...buildOutings(SPINNER, 40, 100),
    ...buildOutings(SPOON, 7, 10),
    ...buildOutings(JIG, 4, 10),
  ];
  expect(await analyzeTrips(trips)).toMatchObject({ lure: SPOON });
});

it('counts a shoal as one success', async () => {
  const shoal = { luresFished: [SPINNER], catches: [{ lure: SPINNER, count: 50 }] };
  const trips = [shoal, ...buildOutings(SPOON, 3, 10), ...buildOutings(JIG, 3, 10)];
  expect(await analyzeTrips(trips)).toMatchObject({
    status: 'chance',
    leader: { successCount: 1 },
  });
});

it.each([
  ['an easier target', { targetSpeciesId: 'mackerel' }],
  ['longer trips', { hours: 9 }],
])('does not credit a lure for %s', async (_, fields) => {
  const trips = [
    ...buildOutings(SPINNER, 19, 20, fields),
    ...buildOutings(SPOON, 4, 20),
    ...buildOutings(JIG, 4, 20),
  ];
  expect(await analyzeTrips(trips)).toMatchObject({ status: 'chance' });
});

it('shows a renamed box lure under its current name', async () => {
  const catches = [
    { lure: { ...SPINNER, boxId: 'box-1' }, count: 18 },
    { lure: SPOON },
    { lure: JIG },
  ];
  const log = {
    ...buildLog([{ catches }]),
    boxLures: [{ id: 'box-1', stockId: null, name: 'Old faithful' }],
  };
  expect(await findLuckyLure(log, ignoreProgress)).toMatchObject({
    lure: { name: 'Old faithful' },
  });
});
