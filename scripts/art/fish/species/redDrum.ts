import { blotch } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** Copper, with an underslung mouth, no barbel and a ringed black spot at the top of the wrist. */
export const redDrum = bonyFish({
  back: '0,20 8,-4 52,-46 140,-88 270,-118 400,-116 560,-92 700,-58 800,-39 872,-41',
  belly: '6,38 46,58 130,78 260,96 410,100 570,84 700,54 800,39 872,41',
  wash: ['#7C5434', '#B87842', '#DCA468', '#EED6B0', '#FAF4E6'],
  shade: 0.12,
  markings: [
    blotch({ at: [826, -15], radii: [27, 23], softness: 0.15, colour: '#F4E2BE', opacity: 0.85 }),
    blotch({ at: [826, -15], radii: [20, 17], softness: 0.08, colour: '#0B1420', opacity: 1 }),
  ],
  scales: { count: 47, edging: 1.1 },
  lateralLine: { trace: '226,-52 350,-62 520,-38 680,-4 866,2', style: 'pores' },
  head: { length: 248, cover: 'pointed' },
  eye: { at: [76, -18], radius: 15, iris: '#DDBB6A' },
  mouth: { gape: '5,35 42,39 84,49', chin: [13, 40], upper: [7, 10, 15], lower: 7 },
  finWash: ['#C48E58', '#AA7048'],
  dorsal: [
    {
      base: [284, 462],
      spines: 10,
      lengths: [40, 102, 92, 56, 22],
      leanDeg: [20, 48],
      notch: 0.15,
    },
    { base: [468, 772], spines: 1, rays: 24, lengths: [48, 66, 62, 58, 38], leanDeg: [30, 52] },
  ],
  anal: [
    {
      base: [622, 700],
      spines: 2,
      rays: 8,
      lengths: [56, 102, 80, 42],
      leanDeg: [28, 52],
      wash: ['#E8C898', '#D8A06A'],
    },
  ],
  pectoral: {
    at: [242, 36],
    lengths: [146, 136, 96, 50],
    fanDeg: [4, 36],
    wash: ['#DDAE74', '#CE8E54'],
  },
  pelvic: {
    at: [280, 89],
    spines: 1,
    rays: 6,
    lengths: [112, 116, 86, 56],
    fanDeg: [44, 14],
    wash: ['#EED8B2', '#E0B482'],
  },
  tail: { edge: '124,-94 128,-66 122,-26 120,0', rays: 18, wash: ['#BC8450', '#8C6650'] },
});
