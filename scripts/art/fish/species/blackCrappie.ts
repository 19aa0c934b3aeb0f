import { marbling } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

const finFlecks = [marbling({ size: 22, cover: 0.56, colour: '#1E2C2A', opacity: 0.72 })];

/** Scattered black flecks, a dished forehead, and matching dorsal and anal fins. */
export const blackCrappie = bonyFish({
  back: '0,-4 18,-18 70,-40 130,-76 220,-136 360,-178 500,-160 640,-98 750,-50 836,-48',
  belly: '6,18 46,62 130,112 250,156 390,174 520,152 650,92 750,49 836,48',
  wash: ['#3E5646', '#86A084', '#C8D0B0', '#E2E4C8', '#F5F2DE'],
  shade: 0.12,
  markings: [
    marbling({
      along: [0.16, 1],
      across: [0, 0.86],
      size: 25,
      cover: 0.34,
      colour: '#1A2826',
      opacity: 0.8,
    }),
  ],
  scales: { count: 44 },
  lateralLine: { trace: '240,-70 360,-98 510,-80 680,-18 830,0' },
  head: { length: 262, cover: 'pointed' },
  eye: { at: [82, -10], radius: 22, iris: '#C2A85A' },
  mouth: { gape: '11,-12 38,20 78,56', chin: [1, -10], upper: [7, 11, 22], lower: 10 },
  finWash: ['#B4BE98', '#CFD0AC'],
  dorsal: [
    {
      base: [385, 690],
      spines: 7,
      rays: 15,
      lengths: [30, 76, 112, 134, 124, 62],
      leanDeg: [18, 26, 46],
      notch: 0.16,
      markings: finFlecks,
    },
  ],
  anal: [
    {
      base: [425, 692],
      spines: 6,
      rays: 17,
      lengths: [28, 76, 114, 130, 116, 58],
      leanDeg: [20, 26, 46],
      notch: 0.16,
      markings: finFlecks,
    },
  ],
  pectoral: {
    at: [250, 52],
    lengths: [128, 146, 116, 62],
    fanDeg: [-10, 28],
    wash: ['#CBD0B0', '#DDDABC'],
  },
  pelvic: { at: [280, 154], spines: 1, rays: 6, lengths: [108, 126, 100, 66], fanDeg: [54, 22] },
  tail: { edge: '136,-122 164,-106 156,-52 130,0', markings: finFlecks },
});
