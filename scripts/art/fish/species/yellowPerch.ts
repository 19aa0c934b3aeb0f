import { bars, blotch } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** Slimmer and yellower than the European perch, with an olive tail and orange lower fins. */
export const yellowPerch = bonyFish({
  back: '0,10 14,-12 70,-45 140,-72 220,-104 310,-120 410,-118 560,-92 700,-52 795,-34 858,-36',
  belly: '6,27 40,48 120,76 250,102 420,112 570,92 700,50 795,34 858,36',
  wash: ['#66702F', '#B0A836', '#E5C944', '#F1DE7E', '#FAF4DA'],
  shade: 0.13,
  markings: [
    bars({
      at: [268, 355, 442, 530, 618, 704, 788],
      widths: [52, 16],
      across: [0, 0.72],
      ragged: 2.5,
      colour: '#28341F',
      opacity: 0.74,
    }),
  ],
  scales: { count: 58 },
  lateralLine: { trace: '226,-52 340,-68 500,-54 680,-16 850,0' },
  head: { length: 248, cover: 'pointed' },
  eye: { at: [74, -12], radius: 18, iris: '#C8B545' },
  mouth: { gape: '2,15 36,25 74,42', upper: [7, 9, 17], lower: 8 },
  finWash: ['#9C9C58', '#B3AF7C'],
  dorsal: [
    {
      base: [262, 505],
      spines: 13,
      lengths: [62, 98, 96, 72, 24],
      leanDeg: [18, 44],
      markings: [blotch({ at: [490, -126], radii: [38, 24], softness: 0.6, opacity: 0.65 })],
    },
    { base: [538, 695], spines: 2, rays: 13, lengths: [56, 84, 72, 44], leanDeg: [24, 52] },
  ],
  anal: [
    {
      base: [595, 680],
      spines: 2,
      rays: 7,
      lengths: [62, 98, 84, 50],
      leanDeg: [26, 48],
      wash: ['#EFCB66', '#EC9334'],
    },
  ],
  pectoral: {
    at: [242, 42],
    lengths: [100, 122, 108, 62],
    fanDeg: [-4, 34],
    wash: ['#E3CE74', '#E9C878'],
  },
  pelvic: {
    at: [296, 98],
    spines: 1,
    rays: 6,
    lengths: [98, 122, 100, 70],
    fanDeg: [48, 14],
    wash: ['#EFCB66', '#EC8A2E'],
  },
  tail: { edge: '118,-98 140,-86 128,-42 100,0' },
});
