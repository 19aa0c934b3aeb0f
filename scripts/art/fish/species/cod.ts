import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

/** A long chin barbel, an overhanging snout, a freckled back and a pale lateral line. */
export const cod = bonyFish({
  back: '0,8 12,-12 70,-46 160,-82 280,-108 400,-102 560,-76 720,-46 830,-27 892,-29',
  belly: '10,28 50,52 130,84 250,116 370,122 520,92 700,50 830,27 892,29',
  wash: ['#6A6238', '#9E8F50', '#C6B87C', '#E6DFBE', '#F8F5E8'],
  shade: 0.16,
  markings: [
    spots({
      along: [0.06, 1],
      across: [0.02, 0.66],
      spacing: 12,
      radius: [2, 4],
      shape: 'ragged',
      colour: '#5A3E1E',
      opacity: 0.72,
    }),
  ],
  lateralLine: { trace: '222,-50 330,-64 450,-48 580,-8 700,0 880,0', style: 'pale' },
  head: { length: 246, cover: 'round' },
  eye: { at: [86, -18], radius: 18, iris: '#D9C888' },
  mouth: { gape: '5,20 46,28 92,42', chin: [14, 28], upper: [9, 11, 15], lower: 9 },
  barbels: [{ trace: '34,43 32,68 44,96', width: 7, colour: '#E6DFBE' }],
  finWash: ['#AA9C62', '#9A9068'],
  dorsal: [
    { base: [280, 396], rays: 14, lengths: [70, 98, 74, 24], leanDeg: [24, 56] },
    { base: [416, 604], rays: 19, lengths: [54, 76, 60, 42, 18], leanDeg: [30, 56] },
    { base: [630, 790], rays: 18, lengths: [52, 72, 52, 18], leanDeg: [30, 58] },
  ],
  anal: [
    { base: [446, 612], rays: 19, lengths: [48, 74, 58, 18], leanDeg: [26, 54] },
    { base: [640, 786], rays: 17, lengths: [48, 64, 46, 18], leanDeg: [28, 56] },
  ],
  pectoral: { at: [250, 24], rays: 14, lengths: [104, 122, 100, 56], fanDeg: [-6, 34] },
  pelvic: {
    at: [208, 100],
    root: 12,
    rays: 6,
    lengths: [96, 74, 52, 38],
    fanDeg: [48, 22],
    wash: ['#DDD6B2', '#C5BC94'],
  },
  tail: { edge: '94,-78 108,-60 111,-28 111,0', rays: 24 },
});
