import { stripes } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** Seven dark stripes run unbroken from gill to tail on a deep silver flank. */
export const stripedBass = bonyFish({
  back: '0,7 16,-10 76,-44 165,-82 285,-114 400,-120 560,-98 700,-60 795,-41 860,-43',
  belly: '5,24 44,50 130,84 250,114 400,126 560,104 700,60 795,41 860,43',
  wash: ['#485C52', '#96A698', '#D6DAD0', '#EEEFE8', '#FAF8F2'],
  shade: 0.09,
  markings: [
    stripes({ along: [0.3, 0.99], at: [0.12, 0.215, 0.31, 0.405, 0.5, 0.595], width: 0.032 }),
    stripes({ along: [0.32, 0.8], at: [0.69], width: 0.026, opacity: 0.65 }),
  ],
  scales: { count: 60 },
  head: { length: 262, cover: 'pointed' },
  eye: { at: [76, -15], radius: 15, iris: '#DCCB86' },
  mouth: { gape: '7,8 44,22 88,41', chin: [1, 11], upper: [7, 11, 20], lower: 10 },
  finWash: ['#A2AEA4', '#788682'],
  dorsal: [
    { base: [312, 488], spines: 9, lengths: [36, 90, 92, 62, 20], leanDeg: [20, 48] },
    { base: [512, 672], spines: 1, rays: 12, lengths: [74, 88, 56, 38], leanDeg: [28, 54] },
  ],
  anal: [
    {
      base: [584, 698],
      spines: 3,
      rays: 11,
      lengths: [38, 90, 62, 36],
      leanDeg: [26, 52],
      wash: ['#D5DAD2', '#A2AEA8'],
    },
  ],
  pectoral: {
    at: [254, 52],
    lengths: [114, 114, 86, 48],
    fanDeg: [6, 38],
    wash: ['#CDD2C6', '#B2B8AA'],
  },
  pelvic: {
    at: [308, 111],
    spines: 1,
    rays: 6,
    lengths: [98, 108, 82, 56],
    fanDeg: [44, 12],
    wash: ['#E5E6DE', '#C6CAC4'],
  },
  tail: { edge: '142,-116 128,-66 94,0', wash: ['#8C9C94', '#5F706E'] },
});
