import { CHALK } from '../engine/colour';
import { band, blotch, wormTracks } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

const analFin = {
  wash: ['#DAD6C4', '#C2BCA6'],
  markings: [band({ along: [0.8, 1], colour: CHALK, opacity: 1 })],
};

/** Slim and sandy, with a longer upper jaw and a dark spot at the root of the pectoral fin. */
export const whiting = bonyFish({
  back: '0,8 14,-6 72,-34 160,-60 280,-80 410,-80 560,-64 720,-39 830,-22 890,-24',
  belly: '8,21 48,40 130,64 250,84 370,88 520,72 700,42 830,22 890,24',
  wash: ['#84805E', '#BCB088', '#DEDAC4', '#EFEEE4', '#FAF8F2'],
  shade: 0.08,
  flushes: [
    wormTracks({
      along: [0.26, 1],
      across: [0.2, 0.56],
      size: 24,
      stretch: 2.4,
      cover: 0.24,
      colour: '#D2A63E',
      opacity: 0.5,
    }),
  ],
  markings: [blotch({ at: [236, 2], radii: [14, 13], opacity: 0.92 })],
  lateralLine: { trace: '208,-38 320,-46 450,-32 580,-6 720,0 882,0' },
  head: { length: 224, cover: 'round' },
  eye: { at: [82, -9], radius: 18, iris: '#E0DCC4' },
  mouth: {
    gape: '3,14 40,22 84,34',
    chin: [12, 23],
    upper: [6, 8, 12],
    lower: 7,
    teeth: { upper: [5, 4, 4, 4, 3], lower: [4, 4, 3, 3] },
  },
  finWash: ['#C2BA98', '#A8A488'],
  dorsal: [
    { base: [276, 382], rays: 13, lengths: [70, 82, 54, 18], leanDeg: [28, 56] },
    { base: [398, 616], rays: 22, lengths: [50, 60, 48, 34, 14], leanDeg: [32, 56] },
    { base: [632, 798], rays: 20, lengths: [42, 52, 36, 14], leanDeg: [32, 58] },
  ],
  anal: [
    { base: [326, 624], rays: 32, lengths: [34, 56, 54, 42, 16], leanDeg: [30, 54], ...analFin },
    { base: [634, 798], rays: 21, lengths: [38, 46, 32, 14], leanDeg: [30, 56], ...analFin },
  ],
  pectoral: { at: [230, 18], rays: 13, lengths: [112, 110, 82, 44], fanDeg: [0, 30] },
  pelvic: {
    at: [194, 71],
    root: 9,
    rays: 5,
    lengths: [76, 52, 30],
    fanDeg: [44, 20],
    wash: ['#ECE9DC', '#D6D2C0'],
  },
  tail: { edge: '106,-72 110,-50 106,0', rays: 22, wash: ['#BAB290', '#86846E'] },
});
