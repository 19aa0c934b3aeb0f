import type { FishGuide } from '@/types/fishGuide';

export const tusk: FishGuide = {
  id: 'tusk',
  lookAlikes: ['ling', 'wolffish'],
  feeds: 'bottom',
  haunts: {
    'open-sea': {
      spring: { depthM: [80, 250], structures: ['reef', 'deep-slope'] },
      summer: { depthM: [50, 200], structures: ['pinnacle', 'reef', 'deep-slope'] },
      autumn: { depthM: [60, 220], structures: ['mixed-ground', 'reef', 'deep-slope'] },
      winter: { depthM: [80, 250], structures: ['reef', 'deep-slope'] },
    },
  },
  bestMonths: [5, 6, 7, 8, 9],
  spawningMonths: [4, 5, 6, 7],
  eats: [
    { kind: 'prey', id: 'krill' },
    { kind: 'fish', id: 'redfish' },
    { kind: 'fish', id: 'herring' },
    { kind: 'prey', id: 'squid' },
  ],
  mildWaterC: [4, 10],
  setups: [
    {
      method: 'boat-bait',
      from: 'boat',
      waters: ['open-sea'],
      rod: { type: 'boat', lengthM: [1.9, 2.2], loadG: [250, 700], lineClassLb: [30, 30] },
      reel: { type: 'multiplier' },
      line: { material: 'braid', diameterMm: [0.23, 0.28], strengthKg: [17, 23] },
      leader: {
        material: 'mono',
        lengthCm: [140, 180],
        strengthKg: [36, 55],
        diameterMm: [0.8, 1],
      },
      hook: { type: 'circle', sizes: ['6/0', '9/0'] },
      sinkerG: [300, 700],
      rig: 'boat-paternoster',
      offerings: [
        { kind: 'bait', id: 'mackerel-strip', amount: { lengthCm: [10, 15] } },
        { kind: 'bait', id: 'squid', amount: { lengthCm: [10, 15] } },
        { kind: 'bait', id: 'prawn', amount: { pieces: [2, 3] } },
      ],
    },
    {
      method: 'pirking',
      from: 'boat',
      waters: ['open-sea'],
      rod: { type: 'boat', lengthM: [2, 2.3], loadG: [150, 450], lineClassLb: [20, 30] },
      reel: { type: 'multiplier' },
      line: { material: 'braid', diameterMm: [0.23, 0.25], strengthKg: [17, 20] },
      leader: {
        material: 'mono',
        lengthCm: [100, 130],
        strengthKg: [36, 45],
        diameterMm: [0.8, 0.9],
      },
      hook: { type: 'single', sizes: ['6/0', '8/0'] },
      rig: 'pirk-and-dropper',
      offerings: [
        {
          kind: 'lure',
          id: 'pirk',
          lengthCm: [14, 20],
          weightG: [200, 400],
          retrieves: ['vertical-jig'],
        },
        { kind: 'lure', id: 'octopus-skirt', lengthCm: [10, 14], retrieves: ['vertical-jig'] },
        { kind: 'bait', id: 'mackerel-strip', amount: { lengthCm: [7, 10] } },
      ],
    },
  ],
  otherLures: [
    {
      kind: 'lure',
      id: 'slow-jig',
      lengthCm: [12, 18],
      weightG: [150, 350],
      retrieves: ['vertical-jig'],
    },
  ],
  hazards: ['teeth'],
  status: 'common',
};
