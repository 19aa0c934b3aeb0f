import { bonyFish } from '../plans/bonyFish';

/** Slim and bright, with a small mouth, pale fins and hollow edges to dorsal and anal fin. */
export const dace = bonyFish({
  back: '0,6 10,-11 56,-38 150,-67 280,-90 410,-95 560,-76 690,-48 780,-34 836,-36',
  belly: '8,21 50,42 150,68 280,88 420,93 570,76 700,46 780,34 836,36',
  wash: ['#4C6464', '#98ACA8', '#DAE0DA', '#EFF1EA', '#FAF8F0'],
  shade: 0.07,
  scales: { count: 50 },
  lateralLine: { trace: '174,-22 270,10 430,26 630,16 830,0', style: 'pores' },
  head: { length: 180, cover: 'round' },
  eye: { at: [56, -7], radius: 17, iris: '#E5D789' },
  mouth: { gape: '4,16 18,18 35,26', chin: [9, 19], upper: [6, 6, 5], lower: 5 },
  finWash: ['#E6DFBE', '#DCC594'],
  dorsal: [
    {
      base: [408, 498],
      rays: 9,
      lengths: [134, 92, 58, 48],
      leanDeg: [28, 50],
      wash: ['#AAB2A4', '#8A9590'],
    },
  ],
  anal: [{ base: [592, 680], rays: 10, lengths: [104, 66, 42, 38], leanDeg: [28, 50] }],
  pectoral: { at: [178, 46], lengths: [122, 108, 78, 44], fanDeg: [12, 44] },
  pelvic: { at: [404, 86], lengths: [104, 90, 68, 46], fanDeg: [40, 8] },
  tail: { edge: '166,-110 136,-58 74,0', wash: ['#AAB2A4', '#8A9590'] },
});
