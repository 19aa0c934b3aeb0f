import { blotch, stripes } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** A swollen upper lip, grey stripes, a high pectoral fin and a first dorsal of only four spines. */
export const thicklipMullet = bonyFish({
  back: '0,2 10,-15 60,-38 150,-64 280,-90 420,-98 570,-82 700,-56 790,-40 850,-42',
  belly: '7,22 46,46 130,76 270,102 420,110 570,92 700,58 790,40 850,42',
  wash: ['#3F525E', '#82949C', '#C6CED0', '#E8EAE6', '#F9F7F0'],
  shade: 0.1,
  flushes: [
    blotch({ at: [160, 4], radii: [22, 20], softness: 0.8, colour: '#DDC060', opacity: 0.5 }),
  ],
  markings: [
    stripes({
      along: [0.24, 0.98],
      at: [0.18, 0.28, 0.38, 0.48, 0.58, 0.68],
      width: 0.034,
      opacity: 0.4,
    }),
  ],
  scales: { count: 44 },
  head: { length: 198, cover: 'round' },
  eye: { at: [62, -7], radius: 16, iris: '#DCD8BA' },
  mouth: {
    gape: '1,13 18,17 38,26',
    chin: [6, 17],
    upper: [21, 16, 7],
    lower: 6,
    colour: '#C6C2B8',
  },
  finWash: ['#A4B0B2', '#76868E'],
  dorsal: [
    { base: [404, 470], spines: 4, lengths: [88, 84, 48], leanDeg: [16, 56] },
    { base: [622, 700], spines: 1, rays: 8, lengths: [86, 68, 40, 36], leanDeg: [28, 56] },
  ],
  anal: [
    {
      base: [604, 700],
      spines: 3,
      rays: 9,
      lengths: [52, 88, 50, 38],
      leanDeg: [28, 54],
      wash: ['#D8DCD8', '#AAB4B4'],
    },
  ],
  pectoral: { at: [198, -14], lengths: [142, 122, 84, 44], fanDeg: [-8, 30] },
  pelvic: {
    at: [312, 98],
    spines: 1,
    rays: 6,
    lengths: [90, 94, 70, 50],
    fanDeg: [40, 10],
    wash: ['#E5E6DE', '#C6CAC4'],
  },
  tail: { edge: '152,-118 130,-64 84,0', wash: ['#8C9CA2', '#5A6C78'] },
});
