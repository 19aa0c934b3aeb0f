import { CHALK } from '../engine/colour';
import { band } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

const lowerFin = {
  wash: ['#DE6A3C', '#C9452F'],
  markings: [band({ across: [0, 0.17], colour: CHALK, opacity: 1 })],
};

/** Pale spots on a plain dark back, a red belly, white-edged lower fins and a forked tail. */
export const arcticChar = bonyFish({
  back: '0,6 11,-11 66,-40 180,-74 380,-99 560,-84 720,-50 815,-31 868,-34',
  belly: '8,21 40,38 110,60 220,84 420,102 590,82 730,46 815,31 868,34',
  wash: ['#34505A', '#55757A', '#93998A', '#E5793F', '#E2552F'],
  shade: 0.2,
  flushes: [
    band({ along: [0, 0.2], across: [0.62, 1], feather: 0.08, colour: '#E9E0C6', opacity: 0.85 }),
  ],
  markings: [
    spots({
      along: [0.25, 0.95],
      across: [0.22, 0.62],
      spacing: 29,
      radius: [3.6, 6.4],
      colour: '#F6C9AC',
    }),
  ],
  scales: { count: 150 },
  lateralLine: { trace: '186,-22 340,-12 600,-3 860,0' },
  head: { length: 192, cover: 'round' },
  eye: { at: [60, -11], radius: 14, iris: '#D6B866' },
  mouth: { gape: '2,11 40,19 84,31', upper: [5, 8, 12, 10], lower: 7 },
  finWash: ['#62797A', '#6F7C7A'],
  dorsal: [{ base: [380, 488], rays: 11, lengths: [104, 94, 68, 40], leanDeg: [32, 54] }],
  adipose: { base: [716, 744], height: 22 },
  anal: [
    { base: [640, 716], rays: 10, lengths: [102, 88, 58, 34], leanDeg: [30, 52], ...lowerFin },
  ],
  pectoral: { at: [192, 54], lengths: [126, 116, 88, 54], fanDeg: [44, 12], ...lowerFin },
  pelvic: { at: [456, 95], lengths: [100, 92, 70, 48], fanDeg: [42, 8], ...lowerFin },
  tail: { edge: '134,-106 116,-60 80,0', wash: ['#62797A', '#77736C', '#B0644A'] },
});
