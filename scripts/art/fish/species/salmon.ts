import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

/** A few crosses above the lateral line, a short jaw, a slim wrist and a hollow tail. */
export const salmon = bonyFish({
  back: '0,7 12,-8 70,-36 180,-72 370,-102 540,-90 700,-54 815,-29 872,-33',
  belly: '8,20 40,36 110,58 220,84 420,102 580,84 720,48 815,29 872,33',
  wash: ['#34566E', '#7496AA', '#CFDADE', '#EDF0EE', '#FAF8F2'],
  shade: 0.09,
  markings: [
    spots({
      along: [0.25, 0.86],
      across: [0.14, 0.4],
      spacing: 38,
      radius: [3.2, 4.8],
      shape: 'cross',
    }),
    spots({ along: [0.16, 0.19], across: [0.35, 0.55], spacing: 24, radius: [3, 4.2] }),
  ],
  scales: { count: 100 },
  lateralLine: { trace: '184,-20 340,-10 600,-3 866,0' },
  head: { length: 190, cover: 'round' },
  eye: { at: [66, -8], radius: 12, iris: '#D9D6BC' },
  mouth: { gape: '2,11 36,18 76,29', upper: [5, 9, 13, 10], lower: 7 },
  finWash: ['#8497A2', '#5F7382'],
  dorsal: [{ base: [378, 490], rays: 12, lengths: [100, 86, 60, 38], leanDeg: [34, 56] }],
  adipose: { base: [716, 746], height: 22 },
  anal: [
    {
      base: [648, 720],
      rays: 10,
      lengths: [84, 70, 46, 30],
      leanDeg: [30, 54],
      wash: ['#DDE1DC', '#B4BFC2'],
    },
  ],
  pectoral: {
    at: [188, 50],
    lengths: [124, 110, 82, 48],
    fanDeg: [14, 46],
    wash: ['#AEBBC0', '#667A88'],
  },
  pelvic: {
    at: [466, 94],
    lengths: [90, 80, 62, 44],
    fanDeg: [40, 8],
    wash: ['#DDE1DC', '#B4BFC2'],
  },
  tail: { edge: '132,-112 114,-66 92,-26 86,0' },
});
