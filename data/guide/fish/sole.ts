import type { FishGuide } from '@/types/fishGuide';

export const sole: FishGuide = {
  id: 'sole',
  lookAlikes: ['dab'],
  feeds: 'bottom',
  haunts: {
    coast: {
      spring: { depthM: [3, 12], structures: ['estuary', 'gully', 'mud-bottom'] },
      summer: { depthM: [1, 8], structures: ['sand-flat', 'gully', 'estuary'] },
      autumn: { depthM: [2, 12], structures: ['gully', 'jetty', 'mud-bottom'] },
      winter: { depthM: [15, 30], structures: ['drop-off', 'mud-bottom'] },
    },
    'open-sea': {
      spring: { depthM: [10, 30], structures: ['sandbank', 'mud-bottom'] },
      summer: { depthM: [6, 20], structures: ['sandbank', 'gully', 'mud-bottom'] },
      autumn: { depthM: [10, 30], structures: ['gully', 'mud-bottom'] },
      winter: { depthM: [35, 70], structures: ['mud-bottom', 'deep-basin'] },
    },
  },
  bestMonths: [5, 6, 7, 8, 9, 10],
  spawningMonths: [3, 4, 5, 6],
  eats: [
    { kind: 'prey', id: 'ragworm' },
    { kind: 'prey', id: 'brown-shrimp' },
  ],
  mildWaterC: [11, 18],
  setups: [
    {
      method: 'surfcasting',
      from: 'bank',
      waters: ['coast'],
      rod: { type: 'beach', lengthM: [3.6, 4.2], loadG: [60, 140] },
      reel: { type: 'spinning', size: [5000, 6000] },
      line: { material: 'mono', diameterMm: [0.28, 0.3], strengthKg: [6, 7] },
      shockLeader: {
        material: 'mono',
        lengthCm: [750, 900],
        strengthKg: [22, 25],
        diameterMm: [0.6, 0.65],
      },
      leader: { material: 'mono', lengthCm: [20, 35], strengthKg: [5, 7], diameterMm: [0.26, 0.3] },
      hook: { type: 'long-shank', sizes: ['8', '4'] },
      sinkerG: [80, 125],
      rig: 'two-hook-flapper',
      offerings: [
        { kind: 'bait', id: 'ragworm', amount: { lengthCm: [5, 8] } },
        { kind: 'bait', id: 'lugworm', amount: { lengthCm: [4, 7] } },
      ],
    },
    {
      method: 'boat-bait',
      from: 'boat',
      waters: ['coast', 'open-sea'],
      rod: { type: 'boat', lengthM: [2.7, 3], loadG: [80, 220], lineClassLb: [10, 15] },
      reel: { type: 'spinning', size: [4000, 6000] },
      line: { material: 'braid', diameterMm: [0.14, 0.17], strengthKg: [8, 11] },
      leader: { material: 'mono', lengthCm: [30, 50], strengthKg: [7, 8], diameterMm: [0.3, 0.35] },
      hook: { type: 'long-shank', sizes: ['6', '4'] },
      sinkerG: [120, 200],
      rig: 'sliding-boom',
      offerings: [
        { kind: 'bait', id: 'ragworm', amount: { lengthCm: [6, 9] } },
        { kind: 'bait', id: 'lugworm', amount: { pieces: [1, 1] } },
      ],
    },
  ],
  otherLures: [],
  hazards: [],
  status: 'common',
};
