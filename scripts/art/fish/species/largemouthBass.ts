import { band, marbling, streaks } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** A jaw that ends behind the eye, a ragged dark stripe and a dorsal fin almost cut in two. */
export const largemouthBass = bonyFish({
  back: '0,4 18,-14 80,-48 170,-88 290,-122 410,-128 560,-106 700,-62 790,-46 862,-49',
  belly: '4,24 44,56 130,92 260,122 410,130 570,104 700,60 790,46 862,49',
  wash: ['#3A5432', '#66864A', '#A6B676', '#DDE0B8', '#F7F5E4'],
  shade: 0.17,
  markings: [
    band({ along: [0.3, 1], across: [0.43, 0.56], ragged: 0.07, colour: '#1B2E24', opacity: 0.75 }),
    marbling({
      along: [0.3, 1],
      across: [0.08, 0.36],
      size: 34,
      cover: 0.3,
      colour: '#1B2E24',
      opacity: 0.36,
    }),
    streaks({
      traces: ['110,-18 190,-12 274,-10', '116,0 180,22 246,36'],
      width: 12,
      colour: '#1B2E24',
      opacity: 0.42,
    }),
  ],
  scales: { count: 64 },
  lateralLine: { trace: '258,-56 370,-70 520,-50 690,-10 856,0' },
  head: { length: 286, cover: 'pointed' },
  eye: { at: [88, -22], radius: 16, iris: '#B8923E' },
  mouth: { gape: '13,-2 62,22 136,54', chin: [1, 8], upper: [8, 12, 22, 26], lower: 12 },
  finWash: ['#8A9A62', '#A5AC80'],
  dorsal: [
    { base: [325, 510], spines: 9, lengths: [32, 66, 68, 44, 16], leanDeg: [24, 48], notch: 0.26 },
    { base: [518, 690], spines: 1, rays: 13, lengths: [44, 88, 94, 84, 48], leanDeg: [24, 56] },
  ],
  anal: [
    {
      base: [585, 692],
      spines: 3,
      rays: 11,
      lengths: [34, 84, 96, 82, 46],
      leanDeg: [24, 52],
      wash: ['#B9C094', '#C4C6A0'],
    },
  ],
  pectoral: {
    at: [276, 46],
    lengths: [92, 118, 108, 64],
    fanDeg: [-2, 38],
    wash: ['#B9C08C', '#CFCDA0'],
  },
  pelvic: {
    at: [306, 118],
    spines: 1,
    rays: 6,
    lengths: [84, 104, 90, 62],
    fanDeg: [46, 12],
    wash: ['#CED2AC', '#D8D6B4'],
  },
  tail: { edge: '114,-110 138,-94 136,-46 120,0', wash: ['#7F9058', '#8A9468', '#5F6C50'] },
});
