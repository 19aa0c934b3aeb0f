import { wormTracks } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

const finDots = [
  spots({ along: [0.1, 0.9], spacing: 16, radius: [2.4, 3.8], colour: '#D9EBD2', opacity: 0.8 }),
];

/** Thick lips, big pale-centred scales, one long dorsal fin and a rounded tail. */
export const ballanWrasse = bonyFish({
  back: '0,12 16,-8 70,-52 150,-102 270,-140 410,-146 560,-124 700,-82 800,-59 872,-60',
  belly: '6,32 48,58 130,98 260,134 410,144 560,122 700,78 800,59 872,60',
  wash: ['#55522A', '#86602C', '#AC7034', '#CC8C44', '#E6BE7C'],
  shade: 0.2,
  markings: [
    spots({
      along: [0.29, 1],
      across: [0.06, 0.96],
      spacing: 17,
      radius: [3.2, 5],
      colour: '#DFE8C4',
      opacity: 0.72,
    }),
    wormTracks({
      along: [0.04, 0.27],
      across: [0.42, 1],
      size: 30,
      cover: 0.26,
      colour: '#CFE2C0',
      opacity: 0.65,
    }),
  ],
  scales: { count: 43, edging: 1.2 },
  lateralLine: { trace: '236,-70 360,-92 540,-76 660,-44 730,-6 866,0' },
  head: { length: 256, cover: 'round' },
  eye: { at: [108, -34], radius: 15, iris: '#CE7038' },
  mouth: {
    gape: '0,17 24,23 52,34',
    chin: [3, 27],
    upper: [16, 16, 9],
    lower: 15,
    colour: '#CDAE72',
    teeth: { upper: [7, 6, 5], lower: [6, 5] },
  },
  finWash: ['#86682F', '#9A6236'],
  dorsal: [
    {
      base: [262, 764],
      spines: 19,
      rays: 11,
      lengths: [38, 56, 60, 62, 66, 92, 104, 52],
      leanDeg: [26, 30, 48],
      notch: 0.16,
      markings: finDots,
    },
  ],
  anal: [
    {
      base: [590, 752],
      spines: 3,
      rays: 9,
      lengths: [40, 86, 100, 52],
      leanDeg: [24, 48],
      markings: finDots,
    },
  ],
  pectoral: {
    at: [256, 36],
    root: 30,
    rays: 14,
    lengths: [96, 126, 126, 104, 64],
    fanDeg: [-14, 50],
    wash: ['#C08E44', '#D49A4E'],
  },
  pelvic: {
    at: [304, 128],
    spines: 1,
    rays: 6,
    lengths: [84, 104, 88, 60],
    fanDeg: [48, 14],
    markings: finDots,
  },
  tail: { edge: '92,-98 122,-66 134,0', rays: 15, markings: finDots },
});
