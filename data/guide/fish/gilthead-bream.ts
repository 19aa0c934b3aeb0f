import type { FishGuide } from '@/types/fishGuide';

export const giltheadBream: FishGuide = {
  id: 'gilthead-bream',
  lookAlikes: ['black-bream'],
  feeds: 'bottom',
  haunts: {
    coast: {
      spring: { depthM: [1, 6], structures: ['sand-flat', 'estuary', 'mussel-bed'] },
      summer: { depthM: [1, 5], structures: ['sand-flat', 'mussel-bed', 'gully'] },
      autumn: { depthM: [2, 12], structures: ['estuary', 'mussel-bed', 'mixed-ground'] },
      winter: { depthM: [15, 35], structures: ['mixed-ground', 'reef'] },
    },
  },
  bestMonths: [5, 6, 7, 8, 9, 10],
  spawningMonths: [1, 11, 12],
  eats: [
    { kind: 'prey', id: 'blue-mussel' },
    { kind: 'prey', id: 'shore-crab' },
    { kind: 'prey', id: 'ragworm' },
    { kind: 'prey', id: 'brown-shrimp' },
  ],
  mildWaterC: [14, 22],
  setups: [
    {
      method: 'ledger',
      from: 'bank-or-boat',
      waters: ['coast'],
      rod: { type: 'spinning', lengthM: [3, 3.6], loadG: [30, 100] },
      reel: { type: 'freespool', size: [4000, 6000] },
      line: { material: 'braid', diameterMm: [0.2, 0.23], strengthKg: [14, 17] },
      leader: {
        material: 'fluoro',
        lengthCm: [70, 120],
        strengthKg: [7, 10],
        diameterMm: [0.33, 0.4],
      },
      hook: { type: 'forged', sizes: ['2', '1/0'] },
      sinkerG: [40, 75],
      rig: 'running-ledger',
      offerings: [
        { kind: 'bait', id: 'peeler-crab', amount: { lengthCm: [3, 5] } },
        { kind: 'bait', id: 'lugworm', amount: { pieces: [2, 3] } },
        { kind: 'bait', id: 'mussel', amount: { pieces: [2, 3] } },
      ],
    },
    {
      method: 'surfcasting',
      from: 'bank',
      waters: ['coast'],
      rod: { type: 'beach', lengthM: [4.2, 4.5], loadG: [90, 180] },
      reel: { type: 'spinning', size: [6000, 8000] },
      line: { material: 'mono', diameterMm: [0.25, 0.3], strengthKg: [5, 7] },
      shockLeader: {
        material: 'mono',
        lengthCm: [1000, 1500],
        strengthKg: [20, 22],
        diameterMm: [0.57, 0.6],
      },
      leader: {
        material: 'fluoro',
        lengthCm: [150, 200],
        strengthKg: [6, 8],
        diameterMm: [0.3, 0.35],
      },
      hook: { type: 'forged', sizes: ['4', '1'] },
      sinkerG: [90, 120],
      rig: 'sliding-boom',
      offerings: [
        { kind: 'bait', id: 'lugworm', amount: { pieces: [1, 2] } },
        { kind: 'bait', id: 'ragworm', amount: { pieces: [1, 1] } },
        { kind: 'bait', id: 'peeler-crab', amount: { lengthCm: [3, 4] } },
        { kind: 'bait', id: 'prawn', amount: { pieces: [1, 1] } },
      ],
    },
  ],
  otherLures: [
    {
      kind: 'lure',
      id: 'soft-craw',
      lengthCm: [4, 7],
      weightG: [7, 16],
      jigHeadG: [5, 12],
      retrieves: ['bottom-drag', 'shake-in-place'],
    },
  ],
  hazards: ['spines', 'crushing-bite'],
  status: 'common',
};
