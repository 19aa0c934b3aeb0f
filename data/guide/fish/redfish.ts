import type { FishGuide } from '@/types/fishGuide';

export const redfish: FishGuide = {
  id: 'redfish',
  lookAlikes: ['ballan-wrasse'],
  feeds: 'near-bottom',
  haunts: {
    'open-sea': {
      spring: { depthM: [120, 250], structures: ['reef', 'deep-slope'] },
      summer: { depthM: [80, 200], structures: ['pinnacle', 'reef', 'deep-slope'] },
      autumn: { depthM: [90, 200], structures: ['pinnacle', 'deep-slope'] },
      winter: { depthM: [120, 250], structures: ['deep-slope', 'deep-basin'] },
    },
  },
  bestMonths: [6, 7, 8],
  spawningMonths: [4, 5],
  eats: [
    { kind: 'prey', id: 'krill' },
    { kind: 'fish', id: 'herring' },
  ],
  mildWaterC: [4, 10],
  setups: [
    {
      method: 'boat-bait',
      from: 'boat',
      waters: ['open-sea'],
      rod: { type: 'boat', lengthM: [2, 2.3], loadG: [250, 600], lineClassLb: [20, 30] },
      reel: { type: 'multiplier' },
      line: { material: 'braid', diameterMm: [0.2, 0.25], strengthKg: [14, 20] },
      leader: {
        material: 'mono',
        lengthCm: [160, 220],
        strengthKg: [22, 36],
        diameterMm: [0.6, 0.8],
      },
      hook: { type: 'circle', sizes: ['3/0', '6/0'] },
      sinkerG: [300, 500],
      rig: 'boat-paternoster',
      offerings: [
        { kind: 'bait', id: 'mackerel-strip', amount: { lengthCm: [5, 8] } },
        { kind: 'bait', id: 'prawn', amount: { pieces: [1, 1] } },
        { kind: 'bait', id: 'squid', amount: { lengthCm: [5, 8] } },
      ],
    },
    {
      method: 'pirking',
      from: 'boat',
      waters: ['open-sea'],
      rod: { type: 'boat', lengthM: [1.9, 2.1], loadG: [150, 400], lineClassLb: [15, 25] },
      reel: { type: 'multiplier' },
      line: { material: 'braid', diameterMm: [0.17, 0.22], strengthKg: [11, 16] },
      leader: {
        material: 'mono',
        lengthCm: [130, 170],
        strengthKg: [22, 27],
        diameterMm: [0.6, 0.7],
      },
      hook: { type: 'single', sizes: ['3/0', '5/0'] },
      rig: 'pirk-and-dropper',
      offerings: [
        {
          kind: 'lure',
          id: 'pirk',
          lengthCm: [13, 18],
          weightG: [250, 400],
          retrieves: ['vertical-jig'],
        },
        { kind: 'lure', id: 'octopus-skirt', lengthCm: [6, 9], retrieves: ['vertical-jig'] },
        { kind: 'lure', id: 'rubber-eel', lengthCm: [7, 10], retrieves: ['vertical-jig'] },
      ],
    },
  ],
  otherLures: [
    {
      kind: 'lure',
      id: 'slow-jig',
      lengthCm: [11, 16],
      weightG: [180, 300],
      retrieves: ['vertical-jig'],
    },
  ],
  hazards: ['spines', 'sharp-gill-cover'],
  status: 'restricted',
};
