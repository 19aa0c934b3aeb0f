import { CHALK } from '../engine/colour';
import { band, bars, blotch, marbling } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

/** Brassy, with a glassy eye, a blotch at the rear of the spiny dorsal and a white tail tip. */
export const walleye = bonyFish({
  back: '0,8 12,-10 70,-38 150,-62 250,-86 380,-97 560,-82 720,-48 810,-33 866,-35',
  belly: '6,25 40,42 120,66 250,90 420,102 580,82 720,46 810,33 866,35',
  wash: ['#5A5A2E', '#948837', '#CDB44F', '#EADC9A', '#FAF6E8'],
  shade: 0.2,
  markings: [
    bars({
      at: [270, 385, 495, 605, 710, 805],
      widths: [66, 40],
      across: [0, 0.3],
      ragged: 10,
      opacity: 0.45,
    }),
    marbling({ along: [0.2, 1], across: [0.1, 0.66], size: 15, cover: 0.3, opacity: 0.36 }),
  ],
  scales: { count: 86 },
  lateralLine: { trace: '228,-40 340,-44 520,-28 700,-6 860,0' },
  head: { length: 246, cover: 'pointed' },
  eye: { at: [78, -11], radius: 19, iris: '#D8CC94', pupil: '#72858C' },
  mouth: {
    gape: '2,12 48,23 100,39',
    chin: [6, 23],
    upper: [6, 9, 15],
    lower: 7,
    teeth: { upper: [11, 4, 5, 4, 3], lower: [10, 5, 6, 4] },
  },
  finWash: ['#B0A258', '#CDC088'],
  dorsal: [
    {
      base: [268, 500],
      spines: 13,
      lengths: [62, 98, 96, 76, 28],
      leanDeg: [16, 42],
      notch: 0.15,
      wash: ['#A39A62', '#8D8A66'],
      markings: [blotch({ at: [490, -102], radii: [42, 26], opacity: 0.95 })],
    },
    {
      base: [526, 735],
      spines: 1,
      rays: 20,
      lengths: [66, 86, 76, 62, 40],
      leanDeg: [26, 52],
      markings: [spots({ along: [0.12, 0.85], spacing: 11, radius: [1.5, 2.4], opacity: 0.45 })],
    },
  ],
  anal: [
    {
      base: [598, 705],
      spines: 2,
      rays: 12,
      lengths: [56, 90, 70, 38],
      leanDeg: [28, 52],
      markings: [
        band({ along: [0.62, 1], across: [0, 0.6], feather: 0.1, colour: CHALK, opacity: 1 }),
      ],
    },
  ],
  pectoral: { at: [240, 38], lengths: [100, 118, 102, 60], fanDeg: [-2, 34] },
  pelvic: {
    at: [286, 86],
    spines: 1,
    rays: 6,
    lengths: [100, 120, 98, 68],
    fanDeg: [44, 12],
    wash: ['#D9C982', '#EBE2BC'],
  },
  tail: {
    edge: '120,-98 136,-86 120,-42 88,0',
    wash: ['#9C8E45', '#8F8650'],
    markings: [
      marbling({ size: 20, stretch: 0.6, cover: 0.3, opacity: 0.35 }),
      blotch({ at: [984, 92], radii: [52, 40], softness: 0.12, colour: CHALK, opacity: 1 }),
    ],
  },
});
