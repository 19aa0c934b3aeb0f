import { band } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** Two pairs of barbels, big bronze scales and a long dorsal fin with a hollow edge. */
export const carp = bonyFish({
  back: '0,22 10,0 56,-42 130,-88 230,-138 370,-162 520,-138 660,-88 770,-54 836,-56',
  belly: '6,42 50,68 140,104 270,138 420,146 570,120 690,74 770,54 836,56',
  wash: ['#4F5030', '#8E7A38', '#C9A247', '#E5C674', '#F4E6B4'],
  shade: 0.16,
  scales: { count: 33, edging: 1.35 },
  lateralLine: { trace: '222,-30 330,-8 520,4 830,0', style: 'pores' },
  head: { length: 230, cover: 'round' },
  eye: { at: [82, -10], radius: 14, iris: '#DDB650' },
  mouth: {
    gape: '1,32 20,35 42,48',
    chin: [5, 36],
    upper: [11, 10, 7],
    lower: 10,
    colour: '#DDB274',
  },
  barbels: [
    { trace: '40,46 46,68 60,88', width: 7, colour: '#DDB274' },
    { trace: '20,27 18,44 22,60', width: 5, colour: '#C69C5C' },
  ],
  finWash: ['#B08E4C', '#B5683C'],
  dorsal: [
    {
      base: [372, 695],
      spines: 1,
      rays: 20,
      lengths: [116, 84, 58, 52, 48, 44, 36],
      leanDeg: [28, 42],
      wash: ['#86763F', '#77694A'],
    },
  ],
  anal: [{ base: [625, 698], spines: 1, rays: 7, lengths: [108, 102, 70, 44], leanDeg: [18, 40] }],
  pectoral: { at: [222, 86], root: 24, lengths: [132, 136, 108, 60], fanDeg: [12, 50] },
  pelvic: { at: [392, 138], lengths: [114, 114, 90, 58], fanDeg: [48, 10] },
  tail: {
    edge: '142,-138 164,-120 142,-60 96,0',
    wash: ['#8A7840', '#8C6E45'],
    markings: [
      band({ across: [0.6, 1], along: [0.3, 1], feather: 0.2, colour: '#C8622F', opacity: 0.6 }),
    ],
  },
});
