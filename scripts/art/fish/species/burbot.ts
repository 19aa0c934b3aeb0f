import { marbling } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

const finMottle = [marbling({ size: 22, cover: 0.42, colour: '#2E281C', opacity: 0.6 })];

/** A marbled freshwater cod: one chin barbel, a short and a long dorsal fin, and a round tail. */
export const burbot = bonyFish({
  back: '0,6 12,-9 70,-32 160,-54 280,-70 420,-68 580,-54 740,-36 850,-22 912,-19',
  belly: '6,21 44,40 130,62 250,84 370,88 500,68 640,48 760,33 850,22 912,19',
  wash: ['#5A4E2C', '#8E7A3C', '#BBA255', '#D9C88C', '#F3ECD2'],
  shade: 0.2,
  markings: [
    marbling({
      along: [0.06, 1],
      across: [0, 0.78],
      size: 32,
      stretch: 1.3,
      cover: 0.52,
      colour: '#2E281C',
      opacity: 0.7,
    }),
  ],
  lateralLine: { trace: '190,-30 340,-28 560,-6 900,0' },
  head: { length: 196, cover: 'fleshy' },
  eye: { at: [60, -11], radius: 10, iris: '#D6C070' },
  mouth: { gape: '2,13 38,20 78,30', chin: [6, 16], upper: [7, 9, 12], lower: 7 },
  barbels: [
    { trace: '26,31 24,56 36,82', width: 6, colour: '#D9C88C' },
    { trace: '28,-13 26,-24 30,-34', width: 4, colour: '#8E7A3C' },
  ],
  finWash: ['#A89250', '#B8A46C'],
  dorsal: [
    {
      base: [338, 416],
      rays: 11,
      lengths: [36, 56, 52, 26],
      leanDeg: [26, 54],
      markings: finMottle,
    },
    {
      base: [432, 880],
      rays: 62,
      lengths: [36, 52, 52, 52, 54, 54, 30],
      leanDeg: [30, 38, 58],
      markings: finMottle,
    },
  ],
  anal: [
    {
      base: [476, 876],
      rays: 56,
      lengths: [30, 44, 44, 46, 46, 28],
      leanDeg: [30, 38, 58],
      markings: finMottle,
    },
  ],
  pectoral: {
    at: [200, 26],
    root: 24,
    rays: 15,
    lengths: [72, 100, 104, 88, 54],
    fanDeg: [-14, 50],
    markings: finMottle,
  },
  pelvic: {
    at: [158, 62],
    root: 12,
    rays: 6,
    lengths: [92, 72, 48, 34],
    fanDeg: [44, 18],
    wash: ['#E2D6A8', '#D0C08C'],
  },
  tail: { edge: '44,-46 78,-34 94,0', markings: finMottle },
});
