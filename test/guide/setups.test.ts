import { describe, expect, it } from 'vitest';

import { FISH_GUIDES } from '@/data/guide/fish';
import { FISH_IDS, type FishId } from '@/types/guideIds';
import type { HookSize, Setup } from '@/types/tackle';

// prettier-ignore
const MOST_FISHED_IDS: FishId[] = [
  'pike', 'perch', 'zander', 'brown-trout', 'sea-trout', 'rainbow-trout', 'salmon', 'carp', 'cod',
  'sea-bass', 'mackerel', 'largemouth-bass',
];
const SHOCK_LEADER_KG_PER_SINKER_G = 4.5 / 28;

/** Returns a "fish/method" label for each setup that satisfies `predicate`. */
function findSetups(predicate: (setup: Setup, fishId: FishId) => boolean) {
  return FISH_IDS.flatMap((fishId) =>
    FISH_GUIDES[fishId].setups
      .filter((setup) => predicate(setup, fishId))
      .map(({ method }) => `${fishId}/${method}`),
  );
}

/** Maps packet sizes to ascending numbers: '14' < '2' < '1/0'. */
function getHookRank(size: HookSize) {
  return size.endsWith('/0') ? parseInt(size) : -parseInt(size);
}

describe('setup counts', () => {
  it('gives every fish at least two setups', () => {
    expect(FISH_IDS.filter((id) => FISH_GUIDES[id].setups.length < 2)).toEqual([]);
  });

  it.each(MOST_FISHED_IDS)('gives %s at least four setups', (id) => {
    expect(FISH_GUIDES[id].setups.length).toBeGreaterThanOrEqual(4);
  });

  it('uses each method once per fish', () => {
    const duplicates = findSetups((setup, fishId) =>
      FISH_GUIDES[fishId].setups.some((other) => other !== setup && other.method === setup.method),
    );
    expect(duplicates).toEqual([]);
  });
});

describe('leaders', () => {
  it.each<FishId>(['pike', 'muskellunge', 'bluefish'])('are always wire for %s', (id) => {
    const materials = new Set(FISH_GUIDES[id].setups.map(({ leader }) => leader.material));
    expect([...materials]).toEqual(['wire']);
  });

  it('are longer than the lure when made of wire', () => {
    const tooShort = findSetups(
      ({ leader, offerings }) =>
        leader.material === 'wire' &&
        offerings.some((lure) => lure.kind === 'lure' && lure.lengthCm[1] >= leader.lengthCm[0]),
    );
    expect(tooShort).toEqual([]);
  });

  it('include a shock leader rated for the heaviest sinker in surfcasting', () => {
    const unsafe = findSetups(
      ({ method, shockLeader, sinkerG }) =>
        method === 'surfcasting' &&
        (shockLeader?.strengthKg[0] ?? 0) < sinkerG![1] * SHOCK_LEADER_KG_PER_SINKER_G,
    );
    expect(unsafe).toEqual([]);
  });
});

describe('rods', () => {
  it('are rated for the weight of every lure', () => {
    const mismatched = findSetups(({ rod, offerings }) =>
      offerings.some(
        (lure) =>
          'loadG' in rod &&
          lure.kind === 'lure' &&
          lure.weightG !== undefined &&
          (lure.weightG[0] < rod.loadG[0] || lure.weightG[1] > rod.loadG[1]),
      ),
    );
    expect(mismatched).toEqual([]);
  });

  it('are rated for the heaviest sinker', () => {
    const overloaded = findSetups(
      ({ rod, sinkerG }) => 'loadG' in rod && sinkerG !== undefined && sinkerG[1] > rod.loadG[1],
    );
    expect(overloaded).toEqual([]);
  });

  it('have a fly line exactly when they are fly rods', () => {
    const mismatched = findSetups(
      ({ rod, line }) => 'flyWeight' in rod !== (line.material === 'fly'),
    );
    expect(mismatched).toEqual([]);
  });
});

it('orders hook sizes from smallest to largest', () => {
  expect(findSetups(({ hook }) => getHookRank(hook.sizes[0]) > getHookRank(hook.sizes[1]))).toEqual(
    [],
  );
});

it('uses a setup only in waters where the fish has haunts', () => {
  const misplaced = findSetups(({ waters }, fishId) =>
    waters.some((water) => !FISH_GUIDES[fishId].haunts[water]),
  );
  expect(misplaced).toEqual([]);
});
