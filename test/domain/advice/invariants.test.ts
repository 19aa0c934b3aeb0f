import { expect, it } from 'vitest';

import { FISH_GUIDES } from '@/data/guide/fish';
import { LURES } from '@/data/guide/lures';
import { RETRIEVES } from '@/data/guide/retrieves';

import { computeTestAdvice } from './adviceFixtures';

const SEASONAL_CONDITIONS = [
  { season: 'spring', waterTempC: 8 },
  { season: 'summer', waterTempC: 17 },
  { season: 'summer', waterTempC: 25 },
  { season: 'autumn', waterTempC: 12 },
  { season: 'winter', waterTempC: 3 },
  { season: 'winter', waterTempC: 0, isIceLikely: true },
];
const DAILY_CONDITIONS = [
  { sunAltitudeDeg: 20, cloudPct: null, windMs: null, tide: 'unknown', clarity: null },
  { sunAltitudeDeg: 40, cloudPct: 0, windMs: 1, tide: 'low', clarity: 'clear' },
  { sunAltitudeDeg: 15, cloudPct: 100, windMs: 12, tide: 'falling', clarity: 'murky' },
  { sunAltitudeDeg: 0, cloudPct: 30, windMs: 1, tide: 'rising', clarity: 'stained' },
  { sunAltitudeDeg: -25, cloudPct: 50, windMs: 5, tide: 'high', clarity: null },
];

const CASES = Object.values(FISH_GUIDES).flatMap((guide) =>
  Object.keys(guide.haunts).flatMap((water) =>
    SEASONAL_CONDITIONS.flatMap((seasonal) =>
      DAILY_CONDITIONS.map((daily) => {
        const overrides = { water, ...seasonal, ...daily };
        return { guide, overrides, ...computeTestAdvice(guide.id, overrides) };
      }),
    ),
  ),
);
const LURE_CASES = CASES.filter(({ start }) => start?.kind === 'lure');

const isWithin = (value, [min, max]) => value >= min && value <= max;

/** Describes each case for which `isValid` is false. */
function listViolations(cases, isValid) {
  if (cases.length === 0) throw new Error('`cases` is empty, so `isValid` would never run.');
  return cases
    .filter((testCase) => !isValid(testCase))
    .map(
      ({ guide, overrides, start, location }) =>
        `${guide.id} (${Object.values(overrides)}): ${start?.offering.id} at ${location?.depthM} m, ${start?.reasons}`,
    );
}

it('gives a start for every fish in each of its waters and seasons', () => {
  expect(listViolations(CASES, ({ start }) => start !== undefined)).toEqual([]);
});

it('never starts with an excluded lure or bait', () => {
  expect(listViolations(CASES, ({ start }) => start.exclusion === null)).toEqual([]);
});

it('keeps the starting depth inside the habitat', () => {
  const isValid = ({ guide, conditions, location }) => {
    const habitat = guide.haunts[conditions.water][conditions.season];
    return location.depthM.every((depthM) => isWithin(depthM, habitat.depthM));
  };

  expect(listViolations(CASES, isValid)).toEqual([]);
});

it('gives the starting depth as a non-empty range', () => {
  const isValid = ({ location }) => location.depthM[0] < location.depthM[1];

  expect(listViolations(CASES, isValid)).toEqual([]);
});

it('starts with a setup for the kind of water', () => {
  const isValid = ({ start, conditions }) => start.setup.waters.includes(conditions.water);

  expect(listViolations(CASES, isValid)).toEqual([]);
});

it('starts with the ice setup whenever ice is likely and the fish has one', () => {
  const isValid = ({ guide, start, conditions }) => {
    const hasIceSetup = guide.setups.some(
      ({ from, waters }) => from === 'ice' && waters.includes(conditions.water),
    );
    return (start.setup.from === 'ice') === (conditions.isIceLikely && hasIceSetup);
  };

  expect(listViolations(CASES, isValid)).toEqual([]);
});

it('gives pike, muskellunge and bluefish a wire leader', () => {
  const cases = CASES.filter(({ guide }) => ['pike', 'muskellunge', 'bluefish'].includes(guide.id));

  expect(listViolations(cases, ({ start }) => start.setup.leader.material === 'wire')).toEqual([]);
});

it('never advises more weight than the rod is rated for', () => {
  const cases = CASES.filter(({ start }) => start.weight && start.setup.rod.loadG);
  const isValid = ({ start }) => start.weight.weightG <= start.setup.rod.loadG[1];

  expect(listViolations(cases, isValid)).toEqual([]);
});

it('sizes the lure within the range for the fish', () => {
  const isValid = ({ start }) => isWithin(start.lengthCm, start.offering.lengthCm);

  expect(listViolations(LURE_CASES, isValid)).toEqual([]);
});

it('never starts with a surface lure in winter', () => {
  const cases = LURE_CASES.filter(({ conditions }) => conditions.season === 'winter');

  expect(listViolations(cases, ({ start }) => LURES[start.offering.id].depthM[1] > 0)).toEqual([]);
});

it('never starts with a retrieve that needs current in a lake', () => {
  const cases = LURE_CASES.filter(({ conditions }) => conditions.water === 'lake');
  const isValid = ({ start }) => RETRIEVES[start.retrieve.id].needs !== 'current';

  expect(listViolations(cases, isValid)).toEqual([]);
});

it('ranks the starting lure first', () => {
  expect(listViolations(LURE_CASES, ({ start, lures }) => lures[0] === start)).toEqual([]);
});

it('ranks every usable lure above every excluded one', () => {
  const isValid = ({ lures }) =>
    lures.slice(1).every((lure, index) => lure.exclusion || !lures[index].exclusion);

  expect(listViolations(CASES, isValid)).toEqual([]);
});

it('cites no wind, cloud or tide when those readings are missing', () => {
  const cases = CASES.filter(({ conditions }) => conditions.windMs === null);
  const weatherReason = /wind|tooRough|overcast|sun|flood|ebb|highWater|lowWater/i;
  const isValid = ({ location, start }) =>
    ![...location.reasons, ...start.reasons].some((reason) => weatherReason.test(reason));

  expect(listViolations(cases, isValid)).toEqual([]);
});
