import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

/** Buttery flanks, black and red spots in pale rings, and a square tail with no spots. */
export const brownTrout = bonyFish({
  back: '0,6 12,-12 70,-44 190,-84 380,-110 560,-94 720,-58 820,-40 878,-44',
  belly: '8,22 40,42 110,66 220,92 420,110 590,90 730,52 820,40 878,44',
  wash: ['#6B6238', '#A38C48', '#DBB759', '#EDD07A', '#F7EDC8'],
  shade: 0.16,
  markings: [
    spots({
      along: [0.15, 0.95],
      across: [0.08, 0.5],
      spacing: 27,
      radius: [3.6, 6.6],
      halo: '#F3E7BC',
      colour: '#221E22',
    }),
    spots({
      along: [0.28, 0.94],
      across: [0.5, 0.7],
      spacing: 40,
      radius: [4, 5.8],
      colour: '#CB3524',
      halo: '#F3F0DE',
    }),
  ],
  scales: { count: 115 },
  lateralLine: { trace: '200,-26 340,-16 600,-4 870,0' },
  head: { length: 212, cover: 'round' },
  eye: { at: [68, -13], radius: 14, iris: '#D2A847' },
  mouth: { gape: '2,11 46,20 104,36', upper: [6, 10, 15, 11], lower: 8 },
  finWash: ['#B79B52', '#C8AC66'],
  dorsal: [
    {
      base: [375, 495],
      rays: 12,
      lengths: [108, 104, 76, 46],
      leanDeg: [32, 54],
      markings: [spots({ along: [0.1, 0.8], spacing: 18, radius: [2.4, 3.8] })],
    },
  ],
  adipose: { base: [712, 750], height: 28, wash: ['#8A7A42', '#A8803F', '#D8552F'] },
  anal: [{ base: [645, 725], rays: 10, lengths: [108, 98, 66, 38], leanDeg: [28, 52] }],
  pectoral: { at: [210, 56], lengths: [126, 124, 96, 56], fanDeg: [14, 48] },
  pelvic: { at: [462, 102], lengths: [100, 96, 76, 52], fanDeg: [44, 6] },
  tail: { edge: '114,-106 122,-80 114,-36 108,0', wash: ['#94833F', '#AD9859'] },
});
