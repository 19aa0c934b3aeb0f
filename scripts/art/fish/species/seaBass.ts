import { blotch } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** Plain bright silver, with two separate dorsal fins and a dark smudge on the spiny gill cover. */
export const seaBass = bonyFish({
  back: '0,8 14,-9 72,-42 160,-76 280,-104 400,-110 560,-90 700,-56 795,-39 856,-41',
  belly: '5,24 44,48 130,78 250,102 400,110 560,92 700,56 795,39 856,41',
  wash: ['#435866', '#8A9EA8', '#CFD7D8', '#ECEEEA', '#FAF8F2'],
  shade: 0.1,
  markings: [blotch({ at: [226, -12], radii: [20, 26], softness: 0.6, opacity: 0.75 })],
  scales: { count: 66 },
  lateralLine: { trace: '222,-48 340,-52 520,-32 690,-4 850,0', style: 'pores' },
  head: { length: 250, cover: 'pointed' },
  eye: { at: [74, -13], radius: 17, iris: '#DAD8BE' },
  mouth: { gape: '4,11 40,23 80,40', chin: [1, 13], upper: [7, 10, 19], lower: 9 },
  finWash: ['#A6B2B4', '#7C8C96'],
  dorsal: [
    { base: [300, 478], spines: 9, lengths: [42, 92, 94, 66, 22], leanDeg: [20, 48] },
    { base: [502, 672], spines: 1, rays: 12, lengths: [66, 82, 58, 38], leanDeg: [28, 54] },
  ],
  anal: [
    {
      base: [570, 690],
      spines: 3,
      rays: 11,
      lengths: [38, 84, 62, 36],
      leanDeg: [28, 52],
      wash: ['#D5DAD6', '#A2AEB2'],
    },
  ],
  pectoral: {
    at: [244, 34],
    lengths: [122, 120, 88, 48],
    fanDeg: [0, 34],
    wash: ['#CDD2CA', '#B2B8B0'],
  },
  pelvic: {
    at: [296, 96],
    spines: 1,
    rays: 6,
    lengths: [98, 108, 82, 56],
    fanDeg: [42, 12],
    wash: ['#E5E6DE', '#C6CAC4'],
  },
  tail: { edge: '146,-112 128,-62 88,0', wash: ['#8C9CA2', '#5C6E7A'] },
});
