import { bonyFish } from '../plans/bonyFish';

/** Red eye, a level mouth, and a dorsal fin that starts right above the pelvic fins. */
export const roach = bonyFish({
  back: '0,4 10,-16 60,-50 150,-90 280,-130 400,-142 540,-108 680,-60 770,-40 822,-42',
  belly: '8,20 50,48 150,90 280,124 410,134 560,110 690,58 770,40 822,42',
  wash: ['#47666A', '#8FA9AC', '#D3DCD8', '#EEF0E8', '#F9F6EC'],
  shade: 0.09,
  scales: { count: 43 },
  lateralLine: { trace: '182,-32 270,14 420,40 620,28 815,0', style: 'pores' },
  head: { length: 192, cover: 'round' },
  eye: { at: [60, -10], radius: 18, iris: '#D9432B' },
  mouth: { gape: '2,12 18,15 36,25', upper: [7, 7, 5], lower: 6, chin: [5, 14] },
  finWash: ['#E8B07A', '#E0683A', '#D5482C'],
  dorsal: [
    {
      base: [400, 520],
      rays: 11,
      lengths: [150, 112, 72, 50],
      leanDeg: [28, 48],
      wash: ['#8C8F82', '#A57763'],
    },
  ],
  anal: [{ base: [585, 690], rays: 12, lengths: [108, 76, 50, 40], leanDeg: [22, 42] }],
  pectoral: {
    at: [192, 62],
    lengths: [132, 120, 88, 50],
    fanDeg: [10, 48],
    wash: ['#E2CBA4', '#DD9A68'],
  },
  pelvic: { at: [400, 126], lengths: [122, 108, 82, 56], fanDeg: [44, 6] },
  tail: { edge: '178,-128 150,-70 84,0', wash: ['#8C958E', '#A98068', '#B8694C'] },
});
