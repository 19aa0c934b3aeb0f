import { band } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

/** A chequered sail with a red edge, a small underslung mouth and black specks at the front. */
export const grayling = bonyFish({
  back: '0,10 12,-6 60,-36 160,-74 300,-98 440,-96 600,-70 730,-42 810,-29 860,-32',
  belly: '8,22 44,37 110,58 220,80 400,92 580,74 720,42 810,29 860,32',
  wash: ['#4E5A68', '#8A93A2', '#C2C4C8', '#E2DECC', '#F8F4E8'],
  shade: 0.14,
  flushes: [
    band({
      along: [0.15, 0.7],
      across: [0.35, 0.6],
      feather: 0.14,
      colour: '#B49AC0',
      opacity: 0.35,
    }),
  ],
  markings: [spots({ along: [0.23, 0.52], across: [0.25, 0.62], spacing: 33, radius: [2.4, 3.6] })],
  scales: { count: 72, edging: 1.2 },
  lateralLine: { trace: '170,-20 340,-10 600,-2 852,0' },
  head: { length: 174, cover: 'round' },
  eye: { at: [60, -6], radius: 16, iris: '#CDBB72' },
  mouth: { gape: '5,19 26,23 52,31', chin: [10, 21], upper: [5, 8, 10], lower: 5 },
  finWash: ['#9A98A0', '#8B8090'],
  dorsal: [
    {
      base: [268, 505],
      rays: 21,
      lengths: [96, 138, 150, 156, 160, 112],
      leanDeg: [16, 34, 60],
      wash: ['#8C96A0', '#8E86A6', '#9A6E94'],
      markings: [
        band({ along: [0.86, 1], colour: '#CE4438' }),
        spots({
          along: [0.08, 0.8],
          spacing: 15,
          stretch: 1.3,
          radius: [3.2, 4.6],
          colour: '#3A2440',
          opacity: 0.75,
        }),
      ],
    },
  ],
  adipose: { base: [712, 744], height: 24 },
  anal: [{ base: [630, 716], rays: 11, lengths: [86, 76, 54, 38], leanDeg: [30, 54] }],
  pectoral: {
    at: [172, 48],
    lengths: [116, 106, 80, 46],
    fanDeg: [14, 44],
    wash: ['#CEC4A4', '#BCA67E'],
  },
  pelvic: {
    at: [410, 85],
    lengths: [108, 102, 78, 50],
    fanDeg: [42, 10],
    wash: ['#C5BAA4', '#A88E8C'],
  },
  tail: { edge: '140,-104 122,-58 70,0' },
});
