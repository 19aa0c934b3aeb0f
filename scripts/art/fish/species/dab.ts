import { marbling } from '../engine/markings';
import { spots } from '../engine/spots';
import { flatfish } from '../plans/flatfish';

/** Sandy and rough-scaled, with a lateral line that loops in a half circle round the pectoral fin. */
export const dab = flatfish({
  eyedSide: 'right',
  back: '0,8 14,-15 60,-52 130,-98 240,-154 390,-184 550,-156 690,-86 785,-37 848,-38',
  belly: '8,28 50,60 130,108 240,158 390,184 550,156 690,86 785,37 848,38',
  wash: ['#A08858', '#BBA06A', '#C6AC76', '#BBA06A', '#A08858'],
  shade: 0.13,
  markings: [
    marbling({ size: 54, cover: 0.3, colour: '#6A5230', opacity: 0.26 }),
    spots({
      along: [0.16, 0.98],
      spacing: 30,
      radius: [2, 4.2],
      shape: 'ragged',
      colour: '#9A5E24',
      opacity: 0.7,
    }),
  ],
  scales: { count: 76, edging: 1.1 },
  lateralLine: {
    trace: '186,-26 208,-34 232,-72 276,-86 320,-64 344,-16 384,-2 500,0 840,0',
    style: 'dark',
  },
  head: { length: 192, cover: 'fleshy' },
  eye: { at: [60, -1], radius: 17, iris: '#D9C070' },
  upperEyeAt: [78, -39],
  mouth: { gape: '3,9 17,21 34,38', chin: [0, 13], upper: [7, 8, 10], lower: 8 },
  finWash: ['#B49C68', '#CDBA8C'],
  dorsal: [
    { base: [76, 780], rays: 72, lengths: [20, 44, 62, 78, 72, 50, 20], leanDeg: [10, 26, 34] },
  ],
  anal: [{ base: [244, 780], rays: 56, lengths: [30, 64, 78, 56, 20], leanDeg: [22, 26, 34] }],
  pectoral: { at: [196, 12], lengths: [92, 108, 88, 48], fanDeg: [-14, 26] },
  pelvic: { at: [172, 121], root: 12, rays: 6, lengths: [48, 58, 36], fanDeg: [76, 42] },
  tail: { edge: '130,-80 150,-48 157,0', rays: 18 },
});
