import { bars, blotch, streaks } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** A disc with a black ear flap, a blue jaw, an orange breast and a smudge on the soft dorsal. */
export const bluegill = bonyFish({
  back: '0,4 12,-22 60,-72 130,-136 230,-196 370,-224 520,-196 650,-124 750,-60 830,-56',
  belly: '8,28 50,76 130,140 240,190 380,210 520,184 650,116 750,58 830,56',
  wash: ['#3C5448', '#5F8068', '#93A278', '#CDBB68', '#E9C062'],
  shade: 0.19,
  flushes: [
    blotch({ at: [220, 160], radii: [170, 86], softness: 0.6, colour: '#E8762A', opacity: 0.95 }),
    streaks({ traces: ['16,34 80,72 160,82 226,40'], width: 44, colour: '#62A6D2', opacity: 0.85 }),
  ],
  markings: [
    bars({
      at: [310, 380, 450, 520, 590, 660, 730],
      widths: [38, 22],
      across: [0.04, 0.7],
      ragged: 6,
      opacity: 0.36,
    }),
  ],
  scales: { count: 43 },
  lateralLine: { trace: '236,-92 350,-132 510,-110 680,-26 824,0' },
  head: {
    length: 246,
    cover: 'pointed',
    earFlap: '222,-56 262,-62 292,-46 294,-16 264,0 226,-4 214,-30 222,-56',
  },
  eye: { at: [80, -26], radius: 21, iris: '#8C4E2E' },
  mouth: { gape: '3,4 20,15 40,34', upper: [7, 8, 12], lower: 8 },
  finWash: ['#6F8468', '#66766C'],
  dorsal: [
    {
      base: [290, 700],
      spines: 10,
      rays: 12,
      lengths: [40, 78, 88, 90, 116, 122, 58],
      leanDeg: [22, 30, 44],
      markings: [blotch({ at: [690, -136], radii: [36, 30], softness: 0.5, opacity: 0.9 })],
    },
  ],
  anal: [
    { base: [510, 700], spines: 3, rays: 12, lengths: [48, 100, 118, 106, 54], leanDeg: [22, 40] },
  ],
  pectoral: {
    at: [240, 52],
    root: 24,
    lengths: [216, 196, 130, 62],
    fanDeg: [-12, 28],
    wash: ['#B9B070', '#CBC088'],
  },
  pelvic: { at: [296, 190], spines: 1, rays: 6, lengths: [122, 132, 100, 66], fanDeg: [50, 16] },
  tail: { edge: '134,-128 166,-110 160,-54 134,0' },
});
