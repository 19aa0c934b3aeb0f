import { describe, expect, it } from 'vitest';

import { LURES } from '@/data/guide/lures';
import { getHeadlineKey } from '@/domain/advice/getHeadlineKey';
import { FISH_IDS } from '@/types/guideIds';
import { middleOf } from '@/utils/spans';

import { computeTestAdvice, findLureAdvice, listUsableLures } from './adviceFixtures';

const COLD_WATER = { season: 'winter', waterTempC: 3 };
const ICE = { season: 'winter', waterTempC: 1, isIceLikely: true };
const CALM_SUMMER_DUSK = { season: 'summer', waterTempC: 22, sunAltitudeDeg: 0, windMs: 1 };
const NIGHT = { sunAltitudeDeg: -25 };
const REEF_AT_40_M = { water: 'open-sea', habitat: { depthM: [38, 42], structures: ['reef'] } };

const getStartLure = (advice) => LURES[advice.start.offering.id];
const getMeanDepthM = (fishId, overrides) =>
  middleOf(computeTestAdvice(fishId, overrides).location.depthM);

describe('exclusions', () => {
  it.each(['pike', 'perch', 'largemouth-bass', 'asp'])(
    'offers %s no surface lure in 3 °C water, even in the shallows',
    (fishId) => {
      const habitat = { depthM: [0.5, 1.5], structures: ['shallow-bay'] };

      const lures = listUsableLures(computeTestAdvice(fishId, { ...COLD_WATER, habitat }));

      expect(lures).not.toEqual([]);
      expect(lures.filter(({ depthM }) => depthM[1] === 0)).toEqual([]);
    },
  );

  it('offers no fish a pirk in a pond', () => {
    const lureIds = FISH_IDS.map((fishId) => computeTestAdvice(fishId, { water: 'lake' }))
      .filter((advice) => advice !== null)
      .flatMap((advice) => listUsableLures(advice).map(({ id }) => id));

    expect(lureIds).toContain('casting-spoon');
    expect(lureIds).not.toContain('pirk');
  });

  it.each(['bream', 'tench', 'crucian-carp'])('offers %s bait and no lure', (fishId) => {
    const advice = computeTestAdvice(fishId);

    expect(advice.start.kind).toBe('bait');
    expect(listUsableLures(advice)).toEqual([]);
  });

  it('excludes an ice lure on open water', () => {
    expect(findLureAdvice(computeTestAdvice('perch'), 'balance-jig').exclusion).toBe('needsIce');
  });

  it('excludes a surface lure in a strong wind', () => {
    const advice = computeTestAdvice('pike', { ...CALM_SUMMER_DUSK, windMs: 12 });

    expect(findLureAdvice(advice, 'popper').exclusion).toBe('tooRough');
  });

  it('excludes a shallow plug when the fish are deep', () => {
    const habitat = { depthM: [8, 12], structures: ['deep-basin'] };

    const advice = computeTestAdvice('pike', { habitat });

    expect(findLureAdvice(advice, 'floating-minnow').exclusion).toBe('tooShallow');
  });

  it('excludes a deep diver in a shallow bay', () => {
    const advice = computeTestAdvice('pike', { season: 'spring' });

    expect(findLureAdvice(advice, 'deep-diving-minnow').exclusion).toBe('tooDeep');
  });

  it('returns null for cod in a lake', () => {
    expect(computeTestAdvice('cod', { water: 'lake' })).toBeNull();
  });
});

describe('weight', () => {
  it('starts with at least 100 g for cod at 40 m', () => {
    expect(computeTestAdvice('cod', REEF_AT_40_M).start.weight.weightG).toBeGreaterThanOrEqual(100);
  });

  it('is higher in a river than at the same depth in a lake', () => {
    const habitat = { depthM: [4, 6], structures: ['drop-off'] };
    const getWeightG = (water) =>
      computeTestAdvice('zander', { water, habitat }).start.weight.weightG;

    expect(getWeightG('river')).toBeGreaterThan(getWeightG('lake'));
  });

  it.each(['high', 'low'])('does not assume slack current at %s water', (tide) => {
    const getWeight = (state) =>
      computeTestAdvice('cod', { ...REEF_AT_40_M, tide: state }).start.weight;

    expect(getWeight(tide)).toEqual(getWeight('rising'));
  });
});

describe('starting lure or bait', () => {
  it('is a shad hopped on the bottom for zander', () => {
    expect(computeTestAdvice('zander').start).toMatchObject({
      offering: { id: 'paddle-tail-shad' },
      retrieve: { id: 'lift-and-drop' },
    });
  });

  it('is retrieved slowly in cold water', () => {
    expect(computeTestAdvice('pike', COLD_WATER).start.retrieve).toMatchObject({
      pace: 'slow',
      reason: 'cold',
    });
  });

  it('is a surface lure for largemouth bass at a calm summer dusk', () => {
    const advice = computeTestAdvice('largemouth-bass', CALM_SUMMER_DUSK);

    expect(getStartLure(advice).depthM).toEqual([0, 0]);
  });

  it('is a hollow frog among lily pads at a calm summer dusk', () => {
    const habitat = { depthM: [0.5, 1.5], structures: ['lily-pads'] };

    const advice = computeTestAdvice('pike', { ...CALM_SUMMER_DUSK, habitat });

    expect(advice.start.offering.id).toBe('hollow-frog');
  });

  it('is a dry fly for grayling at a calm summer dusk', () => {
    const overrides = { ...CALM_SUMMER_DUSK, water: 'river', waterTempC: 15 };

    expect(computeTestAdvice('grayling', overrides).start.setup.method).toBe('dry-fly');
  });

  it('resists snags for pike in reeds', () => {
    const habitat = { depthM: [0.5, 1.5], structures: ['reed-edge'] };

    expect(getStartLure(computeTestAdvice('pike', { habitat })).snagRisk).toBe('low');
  });

  it('vibrates strongly in murky water', () => {
    expect(getStartLure(computeTestAdvice('pike', { clarity: 'murky' })).presence).toBe('loud');
  });

  it('uses the ice setup when ice is likely', () => {
    expect(computeTestAdvice('perch', ICE).start.setup.from).toBe('ice');
  });

  it('needs no fly rod where a spinning rod works', () => {
    const advice = computeTestAdvice('brown-trout', { water: 'river', clarity: 'clear' });

    expect(advice.start.setup.rod.type).toBe('spinning');
  });
});

describe('colour', () => {
  it.each([
    { overrides: { clarity: null }, expected: null },
    { overrides: { clarity: 'clear' }, expected: 'natural' },
    { overrides: { clarity: 'murky' }, expected: 'chartreuse' },
    { overrides: { clarity: 'clear', cloudPct: 100 }, expected: 'white' },
    { overrides: NIGHT, expected: 'black' },
  ])('of a shad is $expected for $overrides', ({ overrides, expected }) => {
    const advice = computeTestAdvice('pike', overrides);

    expect(findLureAdvice(advice, 'paddle-tail-shad').colour).toBe(expected);
  });
});

describe('starting depth', () => {
  it('is greater for pike in winter than in spring', () => {
    expect(getMeanDepthM('pike', COLD_WATER)).toBeGreaterThan(
      getMeanDepthM('pike', { season: 'spring' }),
    );
  });

  it('is smaller for zander at night than by day', () => {
    expect(getMeanDepthM('zander', NIGHT)).toBeLessThan(getMeanDepthM('zander'));
  });

  it('is smaller for pike in a fresh wind than in a breeze', () => {
    expect(getMeanDepthM('pike', { windMs: 8 })).toBeLessThan(getMeanDepthM('pike'));
  });

  it('is greater for pike in hot water than in mild water', () => {
    expect(getMeanDepthM('pike', { ...CALM_SUMMER_DUSK, waterTempC: 25 })).toBeGreaterThan(
      getMeanDepthM('pike', { ...CALM_SUMMER_DUSK, waterTempC: 16 }),
    );
  });

  it('is smaller for sea bass on a rising tide than on a falling one', () => {
    expect(getMeanDepthM('sea-bass', { water: 'coast', tide: 'rising' })).toBeLessThan(
      getMeanDepthM('sea-bass', { water: 'coast', tide: 'falling' }),
    );
  });
});

describe('marine and freshwater advice', () => {
  it('gives sea trout another lure on the coast than in a river', () => {
    expect(getStartLure(computeTestAdvice('sea-trout', { water: 'coast' })).family).toBe('sea');
    expect(getStartLure(computeTestAdvice('sea-trout', { water: 'river' })).family).toBe('spinner');
  });

  it('ignores the tide in fresh water', () => {
    expect(computeTestAdvice('sea-trout', { water: 'river', tide: 'high' }).location).toEqual(
      computeTestAdvice('sea-trout', { water: 'river', tide: 'low' }).location,
    );
  });
});

describe('headline', () => {
  it.each([
    ['pike', COLD_WATER, 'offering.slowForCold'],
    ['perch', ICE, 'offering.throughIce'],
    ['carp', ICE, 'offering.needsOpenWater'],
    ['flounder', { water: 'coast', tide: 'rising' }, 'location.flood'],
  ])('for %s in %j is %s', (fishId, overrides, expectedKey) => {
    expect(getHeadlineKey(computeTestAdvice(fishId, overrides))).toBe(expectedKey);
  });
});
