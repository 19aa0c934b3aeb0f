import { marbling } from '../engine/markings';
import { spots } from '../engine/spots';
import { thornRow } from '../engine/thorns';
import { flatfish } from '../plans/flatfish';

const finSpots = [
  spots({
    along: [0.35, 0.55],
    across: [0.1, 0.95],
    spacing: 62,
    radius: [6, 8],
    colour: '#E8661F',
  }),
];

/** Smooth and brown with bold orange spots, and a row of bony knobs behind the eyes. */
export const plaice = flatfish({
  eyedSide: 'right',
  back: '0,10 14,-14 60,-52 130,-98 240,-166 400,-204 560,-170 690,-92 780,-42 846,-42',
  belly: '8,30 50,62 130,116 240,174 400,204 560,170 690,92 780,42 846,42',
  wash: ['#6E6238', '#8A7A46', '#94824C', '#8A7A46', '#6E6238'],
  shade: 0.2,
  markings: [
    marbling({ size: 50, cover: 0.35, opacity: 0.14 }),
    spots({
      along: [0.2, 0.96],
      across: [0.08, 0.92],
      spacing: 62,
      radius: [8, 12],
      colour: '#EA661C',
      halo: '#D6B684',
      opacity: 1,
    }),
    thornRow({ trace: '106,-20 150,-24 200,-38', count: 6, radius: 5 }),
  ],
  lateralLine: { trace: '208,-38 270,-42 350,-16 440,-2 840,0' },
  head: { length: 208, cover: 'fleshy' },
  eye: { at: [62, -2], radius: 15, iris: '#D6B252' },
  upperEyeAt: [80, -38],
  mouth: { gape: '3,10 18,21 36,38', chin: [0, 14], upper: [8, 9, 10], lower: 9 },
  finWash: ['#867846', '#A29462'],
  dorsal: [
    {
      base: [76, 776],
      rays: 68,
      lengths: [20, 46, 68, 86, 78, 54, 22],
      leanDeg: [10, 26, 34],
      markings: finSpots,
    },
  ],
  anal: [
    {
      base: [262, 776],
      rays: 52,
      lengths: [32, 74, 86, 60, 22],
      leanDeg: [22, 26, 34],
      markings: finSpots,
    },
  ],
  pectoral: { at: [212, 14], lengths: [78, 98, 86, 48], fanDeg: [-14, 28] },
  pelvic: { at: [186, 140], root: 12, rays: 6, lengths: [50, 62, 38], fanDeg: [76, 42] },
  tail: {
    edge: '128,-88 152,-54 162,0',
    rays: 19,
    markings: [
      spots({
        along: [0.35, 0.7],
        across: [0.15, 0.85],
        spacing: 50,
        radius: [5, 7],
        colour: '#E8661F',
      }),
    ],
  },
});
