import { bonyFish } from '../plans/bonyFish';

/** Deep and golden with no barbels, a bulging dorsal fin and a barely notched tail. */
export const crucianCarp = bonyFish({
  back: '0,8 10,-16 56,-60 130,-116 240,-178 380,-204 520,-178 660,-112 770,-62 842,-62',
  belly: '8,32 50,72 140,124 270,168 420,180 570,150 690,92 775,62 842,62',
  wash: ['#5A5628', '#9A7E2E', '#CFA23A', '#E6BE58', '#F0D78C'],
  shade: 0.15,
  scales: { count: 33, edging: 1.1 },
  lateralLine: { trace: '212,-36 330,-14 520,-2 836,0', style: 'pores' },
  head: { length: 220, cover: 'round' },
  eye: { at: [68, -14], radius: 17, iris: '#DDB248' },
  mouth: { gape: '2,8 16,17 32,34', upper: [8, 8, 6], lower: 8 },
  finWash: ['#C39544', '#C2622F'],
  dorsal: [
    {
      base: [400, 700],
      spines: 1,
      rays: 18,
      lengths: [78, 108, 108, 96, 76, 42],
      leanDeg: [24, 42],
      wash: ['#92783A', '#86643C'],
    },
  ],
  anal: [{ base: [622, 704], spines: 1, rays: 7, lengths: [84, 106, 90, 50], leanDeg: [12, 38] }],
  pectoral: { at: [210, 92], root: 22, lengths: [112, 128, 108, 62], fanDeg: [8, 46] },
  pelvic: { at: [392, 170], lengths: [110, 124, 102, 62], fanDeg: [50, 12] },
  tail: { edge: '128,-128 156,-110 154,-56 134,0', wash: ['#9C7E38', '#93643A'] },
});
