import { bars, streaks } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** Bronze with upright bars, cheek streaks, a red eye, a shorter jaw and joined dorsal fins. */
export const smallmouthBass = bonyFish({
  back: '0,6 16,-12 76,-48 170,-90 290,-124 410,-131 560,-108 700,-62 790,-45 862,-48',
  belly: '5,24 44,50 130,84 260,116 410,127 570,103 700,59 790,45 862,48',
  wash: ['#54482A', '#8C7438', '#B99C50', '#D8C68A', '#F2ECD2'],
  shade: 0.19,
  markings: [
    bars({
      at: [300, 352, 404, 456, 508, 560, 612, 664, 716, 768, 816],
      widths: [26, 13],
      across: [0.14, 0.74],
      ragged: 8,
      colour: '#3A2C1A',
      opacity: 0.58,
    }),
    streaks({
      traces: ['104,-24 170,-36 236,-40', '104,-10 176,0 252,8', '100,6 160,32 224,54'],
      width: 11,
      colour: '#3A2C1A',
    }),
  ],
  scales: { count: 72 },
  lateralLine: { trace: '244,-58 360,-74 520,-54 690,-10 856,0' },
  head: { length: 268, cover: 'pointed' },
  eye: { at: [84, -18], radius: 16, iris: '#C4402A' },
  mouth: { gape: '7,7 42,22 86,40', chin: [1, 9], upper: [8, 11, 19], lower: 10 },
  finWash: ['#9C8648', '#AA9A66'],
  dorsal: [
    { base: [315, 520], spines: 10, lengths: [32, 58, 62, 54, 46], leanDeg: [24, 38], notch: 0.24 },
    { base: [520, 698], rays: 14, lengths: [50, 86, 92, 82, 46], leanDeg: [36, 56] },
  ],
  anal: [
    { base: [585, 694], spines: 3, rays: 11, lengths: [34, 82, 94, 80, 46], leanDeg: [24, 52] },
  ],
  pectoral: {
    at: [260, 44],
    lengths: [92, 118, 108, 64],
    fanDeg: [-2, 38],
    wash: ['#C2AC6C', '#CFBE88'],
  },
  pelvic: {
    at: [298, 113],
    spines: 1,
    rays: 6,
    lengths: [84, 104, 90, 62],
    fanDeg: [46, 12],
    wash: ['#C2AC6C', '#CFBE88'],
  },
  tail: { edge: '116,-110 138,-96 134,-46 116,0', wash: ['#947E42', '#9A8854', '#66593A'] },
});
