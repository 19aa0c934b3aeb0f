import { marbling } from '../engine/markings';
import { spots } from '../engine/spots';
import { tubercles } from '../engine/thorns';
import { flatfish } from '../plans/flatfish';

const speckles = [
  spots({ spacing: 19, radius: [1.6, 4.4], shape: 'ragged', colour: '#3A2E1E', opacity: 0.65 }),
  spots({ spacing: 29, radius: [1.8, 4], shape: 'ragged', colour: '#EFE4C4', opacity: 0.7 }),
];

/** Left-eyed and almost round, with a big mouth, sandy speckles and bony studs in place of scales. */
export const turbot = flatfish({
  eyedSide: 'left',
  back: '0,4 14,-26 56,-80 130,-150 240,-222 400,-258 550,-218 680,-126 770,-52 826,-48',
  belly: '6,32 46,88 130,162 240,226 400,258 550,218 680,126 770,52 826,48',
  wash: ['#84744E', '#A08E62', '#AC9A6C', '#A08E62', '#84744E'],
  shade: 0.16,
  markings: [
    marbling({ size: 56, cover: 0.38, colour: '#4A3C26', opacity: 0.3 }),
    ...speckles,
    tubercles({ along: [0.2, 0.92], across: [0.06, 0.94], spacing: 58, radius: 5 }),
  ],
  lateralLine: { trace: '232,-38 270,-76 330,-78 390,-26 460,-2 820,0' },
  head: { length: 246, cover: 'fleshy' },
  eye: { at: [78, -14], radius: 14, iris: '#D6BC6A' },
  upperEyeAt: [92, -60],
  mouth: { gape: '6,-4 40,30 84,70', chin: [-1, 2], upper: [9, 13, 22], lower: 12 },
  finWash: ['#9A885C', '#B4A478'],
  dorsal: [
    {
      base: [40, 776],
      rays: 62,
      lengths: [24, 46, 66, 84, 82, 60, 26],
      leanDeg: [6, 24, 30],
      markings: speckles,
    },
  ],
  anal: [
    {
      base: [206, 776],
      rays: 46,
      lengths: [36, 70, 86, 66, 26],
      leanDeg: [18, 24, 30],
      markings: speckles,
    },
  ],
  pectoral: { at: [250, 26], lengths: [78, 102, 92, 52], fanDeg: [-18, 28] },
  pelvic: { at: [146, 168], root: 50, rays: 6, lengths: [42, 52, 42], fanDeg: [112, 76] },
  tail: { edge: '130,-104 164,-62 176,0', rays: 17, markings: speckles },
});
