import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

/** Unlike the salmon: spots below the lateral line, a long jaw, a thick wrist and a square tail. */
export const seaTrout = bonyFish({
  back: '0,6 12,-12 70,-43 190,-80 380,-104 560,-90 720,-58 820,-43 882,-47',
  belly: '8,22 40,41 110,64 220,88 420,104 590,86 730,54 820,43 882,47',
  wash: ['#4C5C58', '#8C9A96', '#D0D6D2', '#ECEEE8', '#FAF8F0'],
  shade: 0.1,
  markings: [
    spots({
      along: [0.24, 0.97],
      across: [0.07, 0.7],
      spacing: 22,
      radius: [3, 4.8],
      shape: 'cross',
    }),
    spots({ along: [0.13, 0.22], across: [0.25, 0.65], spacing: 22, radius: [2.8, 4.4] }),
  ],
  scales: { count: 105 },
  lateralLine: { trace: '198,-24 340,-14 600,-4 874,0' },
  head: { length: 206, cover: 'round' },
  eye: { at: [66, -12], radius: 13, iris: '#D6D0AE' },
  mouth: { gape: '2,11 46,20 106,35', upper: [6, 10, 15, 11], lower: 8 },
  finWash: ['#929B94', '#7F8A86'],
  dorsal: [
    {
      base: [378, 495],
      rays: 12,
      lengths: [102, 96, 70, 42],
      leanDeg: [32, 54],
      markings: [spots({ along: [0.1, 0.75], spacing: 18, radius: [2.2, 3.4] })],
    },
  ],
  adipose: { base: [716, 756], height: 28, wash: ['#6F7C76', '#7F8076', '#A8805F'] },
  anal: [
    {
      base: [648, 726],
      rays: 10,
      lengths: [102, 90, 60, 36],
      leanDeg: [28, 52],
      wash: ['#DADCD2', '#BCC1B8'],
    },
  ],
  pectoral: {
    at: [204, 54],
    lengths: [120, 114, 88, 52],
    fanDeg: [14, 46],
    wash: ['#C5CAC2', '#98A29C'],
  },
  pelvic: {
    at: [466, 96],
    lengths: [94, 88, 70, 48],
    fanDeg: [42, 8],
    wash: ['#DADCD2', '#BCC1B8'],
  },
  tail: { edge: '112,-106 117,-76 116,-36 116,0' },
});
