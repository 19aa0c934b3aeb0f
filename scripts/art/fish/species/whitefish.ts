import { bonyFish } from '../plans/bonyFish';

/** Plain silver with an adipose fin, a small head and a snout that overhangs a tiny mouth. */
export const whitefish = bonyFish({
  back: '0,6 10,-9 56,-33 140,-66 260,-104 390,-118 550,-96 700,-56 800,-33 850,-35',
  belly: '6,18 44,36 110,60 220,92 400,112 570,92 710,50 800,33 850,35',
  wash: ['#56696A', '#9FB0AC', '#DADFD8', '#EFF0E8', '#FAF8F0'],
  shade: 0.08,
  scales: { count: 74 },
  lateralLine: { trace: '166,-18 320,-8 600,-2 844,0', style: 'pores' },
  head: { length: 172, cover: 'round' },
  eye: { at: [56, -5], radius: 16, iris: '#E2E0CC' },
  mouth: { gape: '10,20 26,24 46,31', chin: [16, 23], upper: [5, 8, 10], lower: 4 },
  finWash: ['#B9C0B8', '#939D9C', '#56636C'],
  dorsal: [{ base: [372, 482], rays: 12, lengths: [134, 104, 66, 38], leanDeg: [30, 54] }],
  adipose: { base: [698, 736], height: 24 },
  anal: [{ base: [632, 724], rays: 12, lengths: [90, 66, 42, 28], leanDeg: [30, 52] }],
  pectoral: { at: [170, 52], lengths: [122, 106, 76, 42], fanDeg: [14, 44] },
  pelvic: { at: [428, 104], lengths: [108, 94, 70, 48], fanDeg: [40, 8] },
  tail: { edge: '154,-118 126,-62 68,0' },
});
