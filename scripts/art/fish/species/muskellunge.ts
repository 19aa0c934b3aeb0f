import { bars } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

/** The pike in negative: dark bars on a pale flank, and pointed fins and tail lobes. */
export const muskellunge = bonyFish({
  back: '0,4 16,-6 60,-17 100,-32 130,-42 220,-57 400,-71 600,-66 740,-44 820,-28 864,-30',
  belly: '8,19 50,33 120,50 220,66 420,82 600,72 740,44 820,28 864,30',
  wash: ['#66704A', '#A3A874', '#CBCB9E', '#E4E1C0', '#F8F4E4'],
  shade: 0.13,
  markings: [
    bars({
      at: [275, 318, 361, 404, 447, 490, 533, 576, 619, 662, 705, 748, 790],
      widths: [19, 13],
      across: [0.12, 0.7],
      slant: -0.22,
      ragged: 9,
      colour: '#3F4528',
      opacity: 0.66,
    }),
    spots({
      along: [0.17, 0.98],
      across: [0.55, 0.82],
      spacing: 24,
      radius: [2.4, 4.6],
      shape: 'ragged',
      colour: '#3F4528',
      opacity: 0.6,
    }),
  ],
  scales: { count: 130 },
  lateralLine: { trace: '240,-26 400,-16 650,-4 856,0' },
  head: { length: 240, cover: 'round' },
  eye: { at: [116, -21], radius: 11, iris: '#DDC45F' },
  mouth: {
    gape: '12,3 50,8 95,12 126,20',
    chin: [2, 9],
    upper: [6, 6, 10, 13],
    lower: 8,
    teeth: { upper: [3, 3, 3], lower: [4, 5, 6, 8, 7, 8, 6] },
  },
  finWash: ['#AFA36C', '#B8794E', '#AE6244'],
  dorsal: [
    {
      base: [672, 778],
      rays: 17,
      lengths: [62, 100, 84, 60, 36],
      leanDeg: [38, 58],
      markings: [spots({ along: [0.1, 0.85], spacing: 18, radius: [2.6, 4.2], opacity: 0.65 })],
    },
  ],
  anal: [
    {
      base: [694, 780],
      rays: 15,
      lengths: [58, 96, 80, 56, 34],
      leanDeg: [38, 58],
      markings: [spots({ along: [0.1, 0.85], spacing: 18, radius: [2.6, 4.2], opacity: 0.65 })],
    },
  ],
  pectoral: { at: [240, 50], lengths: [104, 100, 78, 48], fanDeg: [16, 46] },
  pelvic: { at: [486, 74], lengths: [100, 94, 72, 50], fanDeg: [42, 10] },
  tail: {
    edge: '140,-98 120,-50 72,0',
    markings: [spots({ along: [0.2, 0.88], spacing: 18, radius: [2.6, 4.2], opacity: 0.65 })],
  },
});
