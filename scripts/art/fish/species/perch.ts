import { bars, blotch } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** Humped back, dark bars, red lower fins and a black spot at the rear of the spiny dorsal. */
export const perch = bonyFish({
  back: '0,10 14,-12 70,-50 140,-84 210,-124 300,-146 400,-144 560,-106 700,-54 790,-35 850,-38',
  belly: '6,28 40,52 120,84 250,116 420,128 570,104 700,52 790,35 850,38',
  wash: ['#55703F', '#86A052', '#C5C56C', '#E9E2AC', '#F8F3E0'],
  shade: 0.2,
  markings: [
    bars({
      at: [280, 385, 490, 595, 695, 785],
      widths: [62, 16],
      across: [0, 0.7],
      colour: '#1B2E2C',
      opacity: 0.72,
    }),
  ],
  scales: { count: 62 },
  lateralLine: { trace: '232,-62 340,-84 500,-66 680,-18 845,0' },
  head: { length: 258, cover: 'pointed' },
  eye: { at: [78, -16], radius: 19, iris: '#E0A93A' },
  mouth: { gape: '2,15 36,26 76,46', upper: [8, 10, 19], lower: 9 },
  finWash: ['#E5A55C', '#E2622F', '#D6452A'],
  dorsal: [
    {
      base: [255, 525],
      spines: 14,
      lengths: [74, 112, 108, 82, 26],
      leanDeg: [16, 44],
      wash: ['#9BA67A', '#B9BC9A'],
      markings: [blotch({ at: [512, -146], radii: [36, 28], opacity: 0.95 })],
    },
    {
      base: [545, 695],
      spines: 1,
      rays: 14,
      lengths: [66, 92, 80, 50],
      leanDeg: [24, 52],
      wash: ['#A5AC6C', '#C5C08A'],
    },
  ],
  anal: [{ base: [590, 680], spines: 2, rays: 8, lengths: [66, 106, 92, 54], leanDeg: [24, 48] }],
  pectoral: {
    at: [252, 46],
    lengths: [104, 130, 116, 66],
    fanDeg: [-4, 36],
    wash: ['#CFC57E', '#E0BE78'],
  },
  pelvic: { at: [296, 112], spines: 1, rays: 6, lengths: [104, 130, 108, 76], fanDeg: [52, 14] },
  tail: { edge: '124,-108 148,-94 136,-46 106,0', wash: ['#9AA060', '#C98A4C', '#D6552F'] },
});
