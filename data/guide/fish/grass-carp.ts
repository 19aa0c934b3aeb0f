import type { FishGuide } from '@/types/fishGuide';

export const grassCarp: FishGuide = {
  id: 'grass-carp',
  lookAlikes: ['chub', 'carp'],
  feeds: 'upper',
  haunts: {
    lake: {
      spring: { depthM: [0.5, 2], structures: ['shallow-bay', 'reed-edge'] },
      summer: { depthM: [0, 2], structures: ['reed-edge', 'overhang', 'weed-edge'] },
      autumn: { depthM: [1.5, 3.5], structures: ['weed-edge', 'silt-flat'] },
      winter: { depthM: [3, 6], structures: ['silt-flat', 'deep-basin'] },
    },
    river: {
      spring: { depthM: [0.5, 2], structures: ['backwater', 'reed-edge'] },
      summer: { depthM: [0, 2], structures: ['margin', 'overhang', 'backwater'] },
      autumn: { depthM: [1.5, 3], structures: ['weed-edge', 'eddy'] },
      winter: { depthM: [3, 6], structures: ['eddy', 'pool'] },
    },
  },
  bestMonths: [6, 7, 8, 9],
  spawningMonths: [5, 6, 7],
  // It lives on plants, which have no entries in the guide.
  eats: [],
  mildWaterC: [15, 22],
  setups: [
    {
      method: 'surface',
      from: 'bank',
      waters: ['lake', 'river'],
      rod: { type: 'specimen', lengthM: [3.6, 3.6], loadG: [10, 70], testCurveLb: [2, 2.5] },
      reel: { type: 'spinning', size: [4000, 5000] },
      line: { material: 'mono', diameterMm: [0.3, 0.35], strengthKg: [6.5, 8.5] },
      leader: {
        material: 'mono',
        lengthCm: [150, 200],
        strengthKg: [5.5, 6.5],
        diameterMm: [0.28, 0.3],
      },
      hook: { type: 'wide-gape', sizes: ['8', '4'] },
      sinkerG: [10, 20],
      rig: 'surface-controller',
      offerings: [
        { kind: 'bait', id: 'bread', amount: { diameterMm: [20, 35] } },
        { kind: 'bait', id: 'pellet', amount: { diameterMm: [10, 14] } },
      ],
    },
    {
      method: 'ledger',
      from: 'bank',
      waters: ['lake', 'river'],
      rod: { type: 'specimen', lengthM: [3.6, 3.6], loadG: [50, 100], testCurveLb: [2.5, 3] },
      reel: { type: 'freespool', size: [6000, 8000] },
      line: { material: 'mono', diameterMm: [0.33, 0.38], strengthKg: [7, 9] },
      leader: { material: 'braid', lengthCm: [15, 20], strengthKg: [9, 11] },
      hook: { type: 'wide-gape', sizes: ['6', '4'] },
      sinkerG: [55, 85],
      rig: 'hair-rig',
      offerings: [
        { kind: 'bait', id: 'sweetcorn', amount: { pieces: [3, 5] } },
        { kind: 'bait', id: 'boilie', amount: { diameterMm: [14, 20] } },
      ],
    },
  ],
  otherLures: [],
  hazards: ['size'],
  status: 'common',
};
