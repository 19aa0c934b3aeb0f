import type { FishGuide } from '@/types/fishGuide';

export const herring: FishGuide = {
  id: 'herring',
  lookAlikes: ['horse-mackerel'],
  feeds: 'midwater',
  haunts: {
    coast: {
      spring: { depthM: [2, 10], structures: ['estuary', 'harbour', 'jetty'] },
      summer: { depthM: [8, 25], structures: ['tide-race', 'drop-off', 'open-water'] },
      autumn: { depthM: [3, 15], structures: ['harbour', 'jetty', 'tide-race'] },
      winter: { depthM: [6, 25], structures: ['harbour', 'drop-off'] },
    },
    'open-sea': {
      spring: { depthM: [10, 30], structures: ['gravel-bar', 'open-water'] },
      summer: { depthM: [20, 50], structures: ['open-water', 'deep-slope'] },
      autumn: { depthM: [12, 35], structures: ['gravel-bar', 'open-water'] },
      winter: { depthM: [20, 60], structures: ['open-water', 'deep-slope'] },
    },
  },
  bestMonths: [3, 4, 5, 9, 10, 11],
  spawningMonths: [3, 4, 5, 6, 9, 10],
  eats: [
    { kind: 'prey', id: 'krill' },
    { kind: 'prey', id: 'sand-eel' },
    { kind: 'prey', id: 'water-flea' },
  ],
  mildWaterC: [5, 13],
  setups: [
    {
      method: 'feathering',
      from: 'bank',
      waters: ['coast'],
      rod: { type: 'spinning', lengthM: [2.7, 3.3], loadG: [15, 50] },
      reel: { type: 'spinning', size: [3000, 4000] },
      line: { material: 'mono', diameterMm: [0.3, 0.33], strengthKg: [7, 8] },
      leader: {
        material: 'mono',
        lengthCm: [100, 140],
        strengthKg: [7, 9],
        diameterMm: [0.3, 0.35],
      },
      hook: { type: 'fine-wire', sizes: ['12', '8'] },
      sinkerG: [20, 40],
      rig: 'feather-string',
      offerings: [
        {
          kind: 'lure',
          id: 'sabiki',
          lengthCm: [1.5, 3],
          hookSizes: ['12', '8'],
          retrieves: ['lift-and-drop', 'shake-in-place'],
        },
      ],
    },
    {
      method: 'vertical',
      from: 'boat',
      waters: ['open-sea', 'coast'],
      rod: { type: 'spinning', lengthM: [2.1, 2.7], loadG: [40, 120] },
      reel: { type: 'spinning', size: [3000, 4000] },
      line: { material: 'braid', diameterMm: [0.13, 0.17], strengthKg: [8, 11] },
      leader: {
        material: 'mono',
        lengthCm: [120, 160],
        strengthKg: [8, 11],
        diameterMm: [0.35, 0.4],
      },
      hook: { type: 'fine-wire', sizes: ['10', '6'] },
      sinkerG: [60, 120],
      rig: 'feather-string',
      offerings: [
        {
          kind: 'lure',
          id: 'sabiki',
          lengthCm: [2, 3],
          hookSizes: ['10', '6'],
          retrieves: ['vertical-jig', 'shake-in-place'],
        },
      ],
    },
  ],
  otherLures: [
    {
      kind: 'lure',
      id: 'casting-jig',
      lengthCm: [2.5, 4],
      weightG: [3, 7],
      retrieves: ['lift-and-drop'],
    },
  ],
  hazards: [],
  status: 'common',
};
