import type { FishGuide } from '@/types/fishGuide';

export const eel: FishGuide = {
  id: 'eel',
  lookAlikes: ['conger'],
  feeds: 'bottom',
  haunts: {
    lake: {
      spring: { depthM: [0.5, 2.5], structures: ['shallow-bay', 'reed-edge'] },
      summer: { depthM: [1, 5], structures: ['margin', 'weed-edge', 'sunken-timber'] },
      autumn: { depthM: [2, 6], structures: ['silt-flat', 'drop-off'] },
      winter: { depthM: [4, 10], structures: ['silt-flat', 'deep-basin'] },
    },
    river: {
      spring: { depthM: [0.5, 2], structures: ['backwater', 'margin'] },
      summer: { depthM: [1, 4], structures: ['rocky-shore', 'undercut-bank', 'weir-pool'] },
      autumn: { depthM: [2, 5], structures: ['sunken-timber', 'eddy', 'pool'] },
      winter: { depthM: [3, 6], structures: ['backwater', 'pool'] },
    },
    coast: {
      spring: { depthM: [1, 3], structures: ['shallow-bay', 'estuary'] },
      summer: { depthM: [1, 5], structures: ['eelgrass', 'estuary', 'harbour'] },
      autumn: { depthM: [2, 8], structures: ['estuary', 'mixed-ground', 'harbour'] },
      winter: { depthM: [4, 12], structures: ['harbour', 'mud-bottom'] },
    },
  },
  bestMonths: [5, 6, 7, 8, 9],
  // It spawns only in the Sargasso Sea, never in the waters where it is met.
  spawningMonths: [],
  eats: [
    { kind: 'insect', id: 'midge' },
    { kind: 'prey', id: 'freshwater-shrimp' },
    { kind: 'prey', id: 'pond-snail' },
    { kind: 'fish', id: 'roach' },
    { kind: 'prey', id: 'crayfish' },
    { kind: 'prey', id: 'shore-crab' },
  ],
  mildWaterC: [11, 19],
  setups: [
    {
      method: 'ledger',
      from: 'bank',
      waters: ['lake', 'river', 'coast'],
      rod: { type: 'specimen', lengthM: [3, 3.6], loadG: [30, 90], testCurveLb: [2.25, 2.75] },
      reel: { type: 'freespool', size: [4000, 6000] },
      line: { material: 'mono', diameterMm: [0.35, 0.38], strengthKg: [8, 10] },
      leader: {
        material: 'mono',
        lengthCm: [20, 30],
        strengthKg: [7, 8],
        diameterMm: [0.32, 0.35],
      },
      hook: { type: 'circle', sizes: ['6', '2'] },
      sinkerG: [30, 70],
      rig: 'running-ledger',
      offerings: [
        { kind: 'bait', id: 'earthworm', amount: { pieces: [1, 2] } },
        { kind: 'bait', id: 'prawn', amount: { lengthCm: [2, 4] } },
      ],
    },
    {
      method: 'float',
      from: 'bank',
      waters: ['lake'],
      rod: { type: 'specimen', lengthM: [3.3, 3.6], loadG: [5, 60], testCurveLb: [1.75, 2.25] },
      reel: { type: 'spinning', size: [3000, 4000] },
      line: { material: 'mono', diameterMm: [0.33, 0.35], strengthKg: [7.5, 8.5] },
      leader: { material: 'mono', lengthCm: [20, 30], strengthKg: [6, 7], diameterMm: [0.3, 0.32] },
      hook: { type: 'circle', sizes: ['8', '4'] },
      sinkerG: [5, 8],
      rig: 'slip-float',
      offerings: [
        { kind: 'bait', id: 'earthworm', amount: { pieces: [1, 1] } },
        { kind: 'bait', id: 'maggot', amount: { pieces: [5, 8] } },
      ],
    },
  ],
  otherLures: [],
  hazards: ['toxic-blood'],
  status: 'protected',
};
