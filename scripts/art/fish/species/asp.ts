import { bonyFish } from '../plans/bonyFish';

/** A long upturned mouth with a jutting chin, a small eye, small scales and sharp grey fins. */
export const asp = bonyFish({
  back: '0,-4 16,-16 70,-36 160,-64 290,-96 420,-106 570,-86 700,-54 785,-38 836,-40',
  belly: '6,14 50,46 150,76 290,100 430,106 570,88 700,52 785,38 836,40',
  wash: ['#3E5A60', '#86A0A2', '#D0D9D6', '#ECEFE9', '#FAF8F0'],
  shade: 0.1,
  scales: { count: 70 },
  lateralLine: { trace: '208,-24 300,12 450,32 640,20 830,0', style: 'pores' },
  head: { length: 218, cover: 'round' },
  eye: { at: [70, -13], radius: 12, iris: '#E2D48C' },
  mouth: { gape: '9,-7 36,9 76,30', chin: [1, -7], upper: [6, 8, 9], lower: 10 },
  finWash: ['#98A5A6', '#647480'],
  dorsal: [{ base: [440, 532], rays: 10, lengths: [150, 100, 60, 44], leanDeg: [28, 48] }],
  anal: [
    {
      base: [596, 716],
      rays: 15,
      lengths: [122, 72, 44, 34],
      leanDeg: [28, 48],
      wash: ['#C4B6AC', '#9A7C78'],
    },
  ],
  pectoral: {
    at: [214, 56],
    lengths: [146, 122, 84, 46],
    fanDeg: [12, 44],
    wash: ['#C9C2B8', '#9A8884'],
  },
  pelvic: {
    at: [414, 98],
    lengths: [118, 98, 72, 48],
    fanDeg: [40, 8],
    wash: ['#C4B6AC', '#9A7C78'],
  },
  tail: { edge: '172,-132 138,-68 76,0' },
});
