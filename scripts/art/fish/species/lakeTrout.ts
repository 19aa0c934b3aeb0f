import { CHALK } from '../engine/colour';
import { band } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

const finSpots = spots({
  along: [0.1, 0.85],
  spacing: 15,
  radius: [2.4, 4],
  shape: 'ragged',
  colour: '#E6E4C4',
  opacity: 0.8,
});
const lowerFin = {
  wash: ['#A9A182', '#C08E5C'],
  markings: [band({ across: [0, 0.13], colour: CHALK, opacity: 1 })],
};

/** Cream spots crowd a grey body, head and fins, and the tail is deeply forked. */
export const lakeTrout = bonyFish({
  back: '0,6 12,-11 72,-41 190,-75 380,-98 560,-84 710,-51 805,-32 856,-35',
  belly: '8,22 40,40 110,62 220,86 420,102 580,83 720,47 805,32 856,35',
  wash: ['#3F514C', '#5E7168', '#879686', '#C5CAB6', '#F5F2E2'],
  shade: 0.26,
  markings: [
    spots({
      along: [0.11, 1],
      across: [0.04, 0.78],
      spacing: 13,
      stretch: 1.25,
      radius: [2.2, 4.2],
      shape: 'ragged',
      colour: '#ECE9C8',
      opacity: 0.86,
    }),
  ],
  scales: { count: 160 },
  lateralLine: { trace: '210,-22 340,-12 600,-3 850,0' },
  head: { length: 218, cover: 'round' },
  eye: { at: [72, -13], radius: 13, iris: '#CDBB74' },
  mouth: { gape: '2,11 52,20 120,36', upper: [6, 9, 14, 11], lower: 8 },
  finWash: ['#66766A', '#75806F'],
  dorsal: [
    {
      base: [388, 496],
      rays: 11,
      lengths: [108, 96, 68, 40],
      leanDeg: [32, 54],
      markings: [finSpots],
    },
  ],
  adipose: { base: [706, 736], height: 24, markings: [finSpots] },
  anal: [
    { base: [636, 712], rays: 10, lengths: [104, 88, 56, 32], leanDeg: [30, 52], ...lowerFin },
  ],
  pectoral: { at: [216, 56], lengths: [130, 118, 88, 54], fanDeg: [44, 12], ...lowerFin },
  pelvic: { at: [466, 94], lengths: [98, 90, 68, 46], fanDeg: [42, 8], ...lowerFin },
  tail: { edge: '152,-114 122,-60 64,0', markings: [finSpots] },
});
