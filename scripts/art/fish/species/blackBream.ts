import { band, bars, stripes } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** A smoky oval with a small head, a small mouth, broken gold lines and a dark-edged tail. */
export const blackBream = bonyFish({
  back: '0,14 14,-8 60,-48 120,-96 210,-156 350,-186 510,-162 660,-94 772,-38 840,-37',
  belly: '6,32 46,66 130,116 250,158 390,172 540,146 670,86 772,38 840,37',
  wash: ['#38445A', '#68788C', '#9CA8B4', '#C6CCD0', '#ECECE8'],
  shade: 0.17,
  markings: [
    bars({
      at: [290, 380, 470, 560, 650, 735],
      widths: [44, 26],
      across: [0, 0.72],
      opacity: 0.24,
    }),
    stripes({
      along: [0.29, 0.94],
      at: [0.34, 0.41, 0.48, 0.55, 0.62, 0.69],
      width: 0.014,
      colour: '#DDC060',
      opacity: 0.7,
    }),
  ],
  scales: { count: 68 },
  lateralLine: { trace: '208,-76 350,-114 520,-90 680,-28 834,0', style: 'pores' },
  head: { length: 222, cover: 'round' },
  eye: { at: [90, -22], radius: 22, iris: '#CFCBB0' },
  mouth: { gape: '2,18 24,27 50,42', upper: [8, 9, 12], lower: 8 },
  finWash: ['#8492A2', '#56647A'],
  dorsal: [
    {
      base: [258, 744],
      spines: 11,
      rays: 13,
      lengths: [40, 82, 84, 74, 70, 72, 40],
      leanDeg: [22, 32, 48],
    },
  ],
  anal: [{ base: [548, 742], spines: 3, rays: 10, lengths: [44, 70, 64, 38], leanDeg: [24, 46] }],
  pectoral: {
    at: [222, 42],
    root: 22,
    lengths: [206, 170, 104, 50],
    fanDeg: [-6, 28],
    wash: ['#B8C0C6', '#9CA6B0'],
  },
  pelvic: { at: [284, 154], spines: 1, rays: 6, lengths: [112, 118, 86, 56], fanDeg: [44, 14] },
  tail: {
    edge: '160,-130 138,-72 86,0',
    markings: [band({ along: [0.78, 1], feather: 0.1, opacity: 0.6 })],
  },
});
