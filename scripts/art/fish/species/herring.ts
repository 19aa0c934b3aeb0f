import { band } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** One short dorsal fin with the pelvic fins under it, a jutting jaw and no lateral line. */
export const herring = bonyFish({
  back: '0,-4 16,-14 70,-36 160,-60 290,-82 430,-88 580,-72 720,-46 810,-31 860,-32',
  belly: '5,12 44,42 130,72 270,96 430,102 580,82 720,48 810,31 860,32',
  wash: ['#24506E', '#5E94A8', '#CFDDDE', '#EEEFEA', '#FAF8F2'],
  shade: 0.07,
  flushes: [
    band({
      along: [0.1, 0.9],
      across: [0.42, 0.56],
      feather: 0.1,
      colour: '#DDBFC8',
      opacity: 0.4,
    }),
  ],
  scales: { count: 54, edging: 0.75 },
  head: { length: 192, cover: 'round' },
  eye: { at: [68, -7], radius: 20, iris: '#E4E2D2' },
  mouth: { gape: '9,-7 28,14 60,38', chin: [1, -7], upper: [5, 12, 18, 13], lower: 8 },
  finWash: ['#E2E5DE', '#C4CCCA'],
  dorsal: [
    {
      base: [420, 534],
      rays: 17,
      lengths: [92, 72, 46, 28],
      leanDeg: [32, 58],
      wash: ['#A2B4BA', '#7C929E'],
    },
  ],
  anal: [{ base: [668, 782], rays: 16, lengths: [44, 32, 24, 20], leanDeg: [34, 56] }],
  pectoral: { at: [190, 58], lengths: [112, 96, 68, 38], fanDeg: [10, 38] },
  pelvic: { at: [468, 95], root: 13, lengths: [70, 60, 46, 32], fanDeg: [36, 6] },
  tail: { edge: '142,-106 112,-54 56,0', wash: ['#8AA2AE', '#566E80'] },
});
