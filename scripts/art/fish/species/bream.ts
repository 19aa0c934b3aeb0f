import { bonyFish } from '../plans/bonyFish';

/** Deep, humped and bronze, with a small eye, dark fins and a very long anal fin. */
export const bream = bonyFish({
  back: '0,16 10,-6 54,-44 120,-84 200,-142 310,-184 420,-192 540,-140 660,-76 750,-40 802,-41',
  belly: '8,34 50,60 140,110 260,158 390,178 490,168 600,116 700,58 755,40 802,41',
  wash: ['#4C4A34', '#8A7846', '#BC9F58', '#D8C080', '#EFE2B8'],
  shade: 0.17,
  scales: { count: 55 },
  lateralLine: { trace: '182,-34 280,12 430,36 620,22 796,0', style: 'pores' },
  head: { length: 190, cover: 'round' },
  eye: { at: [60, -4], radius: 15, iris: '#DCCB8E' },
  mouth: { gape: '4,28 20,30 38,40', chin: [10, 32], upper: [9, 8, 6], lower: 7 },
  finWash: ['#88826A', '#535860'],
  dorsal: [{ base: [432, 530], rays: 11, lengths: [168, 124, 72, 44], leanDeg: [24, 38] }],
  anal: [{ base: [505, 730], rays: 26, lengths: [124, 86, 52, 42, 36, 30], leanDeg: [22, 30] }],
  pectoral: { at: [186, 82], lengths: [170, 148, 102, 52], fanDeg: [14, 46] },
  pelvic: { at: [358, 166], lengths: [122, 106, 80, 52], fanDeg: [44, 12] },
  tail: { edge: '182,-136 150,-72 96,-16 88,2 100,22 162,84 204,152' },
});
