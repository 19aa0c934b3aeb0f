import { bonyFish } from '../plans/bonyFish';

/** Thickset with small scales, a small mouth, a yellow eye and a hollow-edged red anal fin. */
export const ide = bonyFish({
  back: '0,4 9,-18 56,-52 140,-88 260,-120 400,-130 550,-106 690,-62 780,-43 836,-45',
  belly: '8,24 50,52 150,88 280,116 420,124 570,102 700,58 780,43 836,45',
  wash: ['#3E5054', '#7F8C80', '#C6C4A6', '#E6E2CA', '#F8F5E8'],
  shade: 0.14,
  scales: { count: 58 },
  lateralLine: { trace: '188,-32 280,10 430,32 630,22 830,0', style: 'pores' },
  head: { length: 196, cover: 'round' },
  eye: { at: [58, -13], radius: 17, iris: '#E2CB62' },
  mouth: { gape: '1,9 20,16 42,30', upper: [7, 8, 6], lower: 7 },
  finWash: ['#D3A48C', '#BC5548', '#A8443E'],
  dorsal: [
    {
      base: [430, 528],
      rays: 10,
      lengths: [132, 108, 76, 48],
      leanDeg: [28, 48],
      wash: ['#7E8680', '#5F686E'],
    },
  ],
  anal: [{ base: [604, 702], rays: 12, lengths: [110, 78, 52, 42], leanDeg: [24, 44] }],
  pectoral: {
    at: [194, 60],
    lengths: [132, 120, 90, 50],
    fanDeg: [12, 44],
    wash: ['#D2BFA2', '#BE8068'],
  },
  pelvic: { at: [402, 116], lengths: [116, 106, 82, 54], fanDeg: [44, 8] },
  tail: { edge: '166,-124 140,-68 82,0', wash: ['#7E8680', '#686468'] },
});
