import { bonyFish } from '../plans/bonyFish';

/** Unlike a young bream: a big eye, larger scales and paired fins that are red at the root. */
export const silverBream = bonyFish({
  back: '0,10 9,-14 54,-52 120,-88 210,-134 320,-164 420,-168 540,-126 660,-72 755,-41 812,-42',
  belly: '8,30 50,60 140,104 260,142 390,158 500,146 610,102 705,56 760,41 812,42',
  wash: ['#5E7276', '#AAB8B8', '#DFE3DE', '#F0F1EA', '#FAF8F0'],
  shade: 0.07,
  scales: { count: 44 },
  lateralLine: { trace: '180,-32 280,10 430,32 620,20 806,0', style: 'pores' },
  head: { length: 188, cover: 'round' },
  eye: { at: [60, -8], radius: 24, iris: '#E6E4D4' },
  mouth: { gape: '3,22 17,25 32,34', chin: [8, 25], upper: [7, 7, 5], lower: 6 },
  finWash: ['#B4BBB6', '#78848A'],
  dorsal: [{ base: [428, 528], rays: 10, lengths: [160, 120, 72, 44], leanDeg: [24, 40] }],
  anal: [{ base: [540, 726], rays: 21, lengths: [110, 80, 52, 40, 32], leanDeg: [22, 34] }],
  pectoral: {
    at: [186, 74],
    lengths: [136, 120, 86, 48],
    fanDeg: [14, 46],
    wash: ['#DF7A4E', '#DDA888', '#A5A8A4'],
  },
  pelvic: {
    at: [372, 148],
    lengths: [116, 102, 78, 50],
    fanDeg: [44, 10],
    wash: ['#DF7A4E', '#DDA888', '#A5A8A4'],
  },
  tail: { edge: '186,-136 152,-72 84,0' },
});
