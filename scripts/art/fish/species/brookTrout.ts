import { CHALK } from '../engine/colour';
import { band, wormTracks } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

const lowerFin = {
  wash: ['#DB6B3A', '#C8482E'],
  markings: [
    band({ across: [0, 0.3], opacity: 0.95 }),
    band({ across: [0, 0.16], colour: CHALK, opacity: 1 }),
  ],
};

/** Worm tracks on the back, red spots in blue rings, and lower fins edged white and then black. */
export const brookTrout = bonyFish({
  back: '0,6 12,-14 70,-48 190,-90 380,-118 560,-100 720,-60 820,-42 880,-45',
  belly: '8,24 40,45 110,70 220,98 420,116 590,94 730,54 820,42 880,45',
  wash: ['#36492F', '#4F6238', '#7C8246', '#DD8438', '#D9532B'],
  shade: 0.24,
  flushes: [
    band({ along: [0, 0.2], across: [0.66, 1], feather: 0.08, colour: '#E6D6A8' }),
    band({ across: [0.95, 1], feather: 0.02, colour: CHALK }),
  ],
  markings: [
    wormTracks({
      along: [0.14, 0.96],
      across: [0, 0.27],
      size: 27,
      cover: 0.22,
      colour: '#CFCB82',
      opacity: 0.8,
    }),
    spots({
      along: [0.27, 0.96],
      across: [0.3, 0.66],
      spacing: 24,
      radius: [3, 5.2],
      colour: '#E8DA84',
    }),
    spots({
      along: [0.3, 0.86],
      across: [0.44, 0.68],
      spacing: 52,
      radius: [3.4, 4.2],
      colour: '#D22F28',
      halo: '#9CC6F0',
    }),
  ],
  scales: { count: 170 },
  lateralLine: { trace: '214,-26 340,-16 600,-4 872,0' },
  head: { length: 222, cover: 'round' },
  eye: { at: [68, -15], radius: 15, iris: '#C9A244' },
  mouth: { gape: '2,12 52,22 120,42', upper: [6, 9, 14, 11], lower: 8 },
  finWash: ['#7C8248', '#B0A862'],
  dorsal: [
    {
      base: [378, 498],
      rays: 11,
      lengths: [108, 104, 80, 48],
      leanDeg: [30, 54],
      markings: [wormTracks({ size: 28, cover: 0.32, opacity: 0.75 })],
    },
  ],
  adipose: { base: [716, 750], height: 26 },
  anal: [
    { base: [642, 722], rays: 10, lengths: [114, 100, 66, 38], leanDeg: [28, 52], ...lowerFin },
  ],
  pectoral: { at: [220, 64], lengths: [128, 122, 96, 58], fanDeg: [46, 12], ...lowerFin },
  pelvic: { at: [462, 108], lengths: [104, 98, 76, 52], fanDeg: [44, 8], ...lowerFin },
  tail: {
    edge: '114,-108 119,-80 114,-36 110,0',
    wash: ['#6F7442', '#96733F', '#B55F3A'],
    markings: [wormTracks({ along: [0.2, 1], size: 30, stretch: 0.6, cover: 0.22, opacity: 0.45 })],
  },
});
