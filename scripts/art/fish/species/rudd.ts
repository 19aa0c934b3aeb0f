import { bonyFish } from '../plans/bonyFish';

/** Golden with blood-red fins, an upturned mouth and a dorsal fin well behind the pelvic fins. */
export const rudd = bonyFish({
  back: '0,-8 14,-24 64,-52 150,-94 280,-140 420,-156 550,-126 680,-68 770,-42 824,-43',
  belly: '8,14 46,54 150,108 280,146 410,156 560,128 690,66 770,42 824,43',
  wash: ['#56623A', '#A19C50', '#DCC46C', '#EEDFA2', '#F9F2D8'],
  shade: 0.1,
  scales: { count: 41 },
  lateralLine: { trace: '184,-30 270,22 420,54 620,36 818,0', style: 'pores' },
  head: { length: 192, cover: 'round' },
  eye: { at: [62, -10], radius: 18, iris: '#E8B93A' },
  mouth: { gape: '5,-13 17,2 31,24', chin: [1, -12], upper: [7, 7, 6], lower: 7 },
  finWash: ['#E58A4E', '#D8321F', '#C4201C'],
  dorsal: [
    {
      base: [484, 584],
      rays: 10,
      lengths: [136, 104, 68, 46],
      leanDeg: [22, 40],
      wash: ['#99905A', '#BE5238'],
    },
  ],
  anal: [{ base: [592, 700], rays: 12, lengths: [118, 86, 54, 42], leanDeg: [18, 38] }],
  pectoral: {
    at: [190, 72],
    lengths: [136, 122, 90, 50],
    fanDeg: [12, 46],
    wash: ['#E2C088', '#D9603A'],
  },
  pelvic: { at: [376, 147], lengths: [124, 110, 84, 56], fanDeg: [46, 10] },
  tail: { edge: '176,-130 148,-70 84,0', wash: ['#A28E56', '#C9492E', '#C42A20'] },
});
