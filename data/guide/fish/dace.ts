import type { FishGuide } from '@/types/fishGuide';

export const dace: FishGuide = {
  id: 'dace',
  lookAlikes: ['chub', 'roach'],
  feeds: 'midwater',
  haunts: {
    river: {
      spring: { depthM: [0.4, 1.2], structures: ['gravel-bar', 'pool-tail', 'glide'] },
      summer: { depthM: [0.2, 1], structures: ['riffle', 'pool-tail', 'weir-pool'] },
      autumn: { depthM: [0.8, 1.8], structures: ['glide', 'current-seam'] },
      winter: { depthM: [1, 2.5], structures: ['inflow', 'glide', 'eddy'] },
    },
  },
  bestMonths: [1, 2, 7, 8, 9, 10, 11, 12],
  spawningMonths: [3, 4],
  eats: [
    { kind: 'insect', id: 'blackfly' },
    { kind: 'insect', id: 'midge' },
    { kind: 'insect', id: 'blue-winged-olive' },
    { kind: 'prey', id: 'freshwater-shrimp' },
    { kind: 'insect', id: 'grannom' },
  ],
  mildWaterC: [7, 16],
  setups: [
    {
      method: 'trotting',
      from: 'bank',
      waters: ['river'],
      rod: { type: 'float', lengthM: [3.6, 3.9], loadG: [0.4, 8] },
      reel: { type: 'spinning', size: [2000, 2500] },
      line: { material: 'mono', diameterMm: [0.12, 0.14], strengthKg: [1.4, 1.8] },
      leader: {
        material: 'mono',
        lengthCm: [15, 25],
        strengthKg: [0.9, 1.2],
        diameterMm: [0.09, 0.11],
      },
      hook: { type: 'fine-wire', sizes: ['20', '16'] },
      sinkerG: [0.4, 1.5],
      rig: 'stick-float',
      offerings: [
        { kind: 'bait', id: 'maggot', amount: { pieces: [1, 2] } },
        { kind: 'bait', id: 'caster', amount: { pieces: [1, 1] } },
        { kind: 'bait', id: 'bread', amount: { diameterMm: [4, 6] } },
      ],
    },
    {
      method: 'dry-fly',
      from: 'bank',
      waters: ['river'],
      rod: { type: 'fly', lengthM: [2.3, 2.7], flyWeight: [2, 4] },
      reel: { type: 'fly' },
      line: { material: 'fly', density: 'floating' },
      leader: {
        material: 'tapered',
        lengthCm: [270, 300],
        strengthKg: [1.1, 1.6],
        diameterMm: [0.1, 0.13],
      },
      hook: { type: 'fly', sizes: ['20', '16'] },
      rig: 'dry-fly-leader',
      offerings: [
        {
          kind: 'lure',
          id: 'parachute-dun',
          lengthCm: [0.5, 0.9],
          hookSizes: ['20', '16'],
          retrieves: ['dead-drift'],
        },
        {
          kind: 'lure',
          id: 'soft-hackle-spider',
          lengthCm: [0.6, 0.9],
          hookSizes: ['18', '16'],
          retrieves: ['swing', 'dead-drift'],
        },
        {
          kind: 'lure',
          id: 'pheasant-tail-nymph',
          lengthCm: [0.5, 0.8],
          hookSizes: ['20', '18'],
          retrieves: ['dead-drift'],
        },
      ],
    },
  ],
  otherLures: [
    {
      kind: 'lure',
      id: 'gold-head-nymph',
      lengthCm: [0.6, 0.9],
      hookSizes: ['18', '16'],
      retrieves: ['dead-drift'],
    },
  ],
  hazards: [],
  status: 'common',
};
