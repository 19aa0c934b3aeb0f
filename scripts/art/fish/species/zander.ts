import { bars } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

/** Fangs, broken bars, and rows of dark spots on both dorsal fins and the tail. */
export const zander = bonyFish({
  back: '0,8 12,-8 70,-34 150,-58 250,-86 380,-98 560,-82 720,-48 810,-33 866,-35',
  belly: '6,25 40,40 120,62 250,86 420,98 580,80 720,46 810,33 866,35',
  wash: ['#4E5F52', '#7F8E72', '#BCC0A2', '#E2E2CF', '#F7F4E8'],
  shade: 0.17,
  markings: [
    bars({
      at: [268, 335, 402, 470, 538, 606, 674, 740, 804],
      widths: [38, 10],
      across: [0, 0.58],
      ragged: 7,
      opacity: 0.55,
    }),
  ],
  scales: { count: 88 },
  lateralLine: { trace: '228,-40 340,-44 520,-28 700,-6 860,0' },
  head: { length: 246, cover: 'pointed' },
  eye: { at: [76, -10], radius: 15, iris: '#C9C7A2', pupil: '#2C3B48' },
  mouth: {
    gape: '2,12 50,21 106,36',
    chin: [6, 24],
    upper: [6, 9, 15],
    lower: 7,
    teeth: { upper: [13, 4, 4, 4, 3], lower: [12, 4, 6, 4] },
  },
  finWash: ['#A9AE92', '#C8C5AA'],
  dorsal: [
    {
      base: [265, 500],
      spines: 14,
      lengths: [60, 96, 96, 76, 24],
      leanDeg: [16, 42],
      notch: 0.15,
      markings: [
        spots({
          along: [0.12, 0.78],
          spacing: 11,
          stretch: 1.8,
          radius: [2.6, 3.8],
          opacity: 0.75,
        }),
      ],
    },
    {
      base: [520, 735],
      spines: 2,
      rays: 20,
      lengths: [62, 86, 76, 62, 40],
      leanDeg: [26, 52],
      markings: [
        spots({ along: [0.12, 0.85], spacing: 13, stretch: 1.3, radius: [2.2, 3.4], opacity: 0.7 }),
      ],
    },
  ],
  anal: [
    {
      base: [595, 705],
      spines: 2,
      rays: 11,
      lengths: [56, 88, 70, 38],
      leanDeg: [28, 52],
      wash: ['#D5D2BB', '#D9CFB2'],
    },
  ],
  pectoral: {
    at: [240, 36],
    lengths: [104, 122, 104, 60],
    fanDeg: [-2, 34],
    wash: ['#C8C8AE', '#D9D2B4'],
  },
  pelvic: {
    at: [282, 82],
    spines: 1,
    rays: 6,
    lengths: [100, 120, 98, 68],
    fanDeg: [44, 12],
    wash: ['#D5D2BB', '#D9CFB2'],
  },
  tail: {
    edge: '120,-98 136,-86 120,-42 88,0',
    markings: [
      spots({ along: [0.25, 0.92], spacing: 13, stretch: 1.4, radius: [2, 3.2], opacity: 0.65 }),
    ],
  },
});
