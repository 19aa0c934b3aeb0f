import type { FishGuide } from '@/types/fishGuide';

export const smoothHound: FishGuide = {
  id: 'smooth-hound',
  lookAlikes: [],
  feeds: 'bottom',
  haunts: {
    coast: {
      spring: { depthM: [3, 12], structures: ['estuary', 'gravel-bar', 'mixed-ground'] },
      summer: { depthM: [2, 10], structures: ['sand-flat', 'gully', 'mixed-ground'] },
      autumn: { depthM: [5, 18], structures: ['gully', 'sandbank', 'mixed-ground'] },
      winter: { depthM: [20, 40], structures: ['mixed-ground', 'drop-off'] },
    },
    'open-sea': {
      spring: { depthM: [10, 30], structures: ['sandbank', 'gravel-bar', 'mixed-ground'] },
      summer: { depthM: [6, 25], structures: ['sandbank', 'mussel-bed', 'mixed-ground'] },
      autumn: { depthM: [15, 40], structures: ['gravel-bar', 'mixed-ground'] },
      winter: { depthM: [40, 90], structures: ['gravel-bar', 'mud-bottom'] },
    },
  },
  bestMonths: [5, 6, 7, 8, 9],
  spawningMonths: [5, 6, 7],
  eats: [
    { kind: 'prey', id: 'shore-crab' },
    { kind: 'prey', id: 'brown-shrimp' },
    { kind: 'prey', id: 'squid' },
  ],
  mildWaterC: [12, 18],
  setups: [
    {
      method: 'surfcasting',
      from: 'bank',
      waters: ['coast'],
      rod: { type: 'beach', lengthM: [3.9, 4.3], loadG: [110, 190] },
      reel: { type: 'spinning', size: [7000, 8000] },
      line: { material: 'mono', diameterMm: [0.35, 0.38], strengthKg: [8, 10] },
      shockLeader: {
        material: 'mono',
        lengthCm: [800, 1000],
        strengthKg: [32, 36],
        diameterMm: [0.75, 0.8],
      },
      leader: {
        material: 'mono',
        lengthCm: [60, 90],
        strengthKg: [22, 27],
        diameterMm: [0.6, 0.7],
      },
      hook: { type: 'forged', sizes: ['2/0', '4/0'] },
      sinkerG: [140, 170],
      rig: 'pulley-pennell',
      offerings: [
        { kind: 'bait', id: 'peeler-crab', amount: { pieces: [1, 1] } },
        { kind: 'bait', id: 'squid', amount: { lengthCm: [8, 12] } },
        { kind: 'bait', id: 'ragworm', amount: { pieces: [2, 3] } },
      ],
    },
    {
      method: 'boat-bait',
      from: 'boat',
      waters: ['coast', 'open-sea'],
      rod: { type: 'boat', lengthM: [2.4, 2.9], loadG: [80, 250], lineClassLb: [10, 15] },
      reel: { type: 'freespool', size: [5000, 6000] },
      line: { material: 'braid', diameterMm: [0.19, 0.23], strengthKg: [13, 17] },
      leader: {
        material: 'mono',
        lengthCm: [150, 180],
        strengthKg: [18, 27],
        diameterMm: [0.55, 0.7],
      },
      hook: { type: 'circle', sizes: ['3/0', '5/0'] },
      sinkerG: [85, 225],
      rig: 'sliding-boom',
      offerings: [
        { kind: 'bait', id: 'peeler-crab', amount: { pieces: [1, 2] } },
        { kind: 'bait', id: 'squid', amount: { lengthCm: [10, 15] } },
        { kind: 'bait', id: 'prawn', amount: { pieces: [1, 2] } },
      ],
    },
  ],
  otherLures: [],
  hazards: ['rough-skin'],
  status: 'common',
};
