import { blotch } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** Sea-green, with a heavy toothed jaw, a low spiny dorsal and a dark blotch at the pectoral root. */
export const bluefish = bonyFish({
  back: '0,8 14,-14 66,-54 150,-88 280,-110 420,-112 570,-90 710,-52 800,-30 850,-31',
  belly: '4,30 44,60 130,90 260,112 420,116 570,94 710,52 800,30 850,31',
  wash: ['#2A5C6C', '#5C9A9E', '#B4D0CA', '#E4EAE2', '#F9F8F0'],
  shade: 0.11,
  markings: [blotch({ at: [244, 34], radii: [17, 20], opacity: 0.88 })],
  scales: { count: 92 },
  lateralLine: { trace: '222,-44 330,-42 500,-20 680,-3 844,0' },
  head: { length: 238, cover: 'round' },
  eye: { at: [74, -18], radius: 15, iris: '#E0CE6E' },
  mouth: {
    gape: '8,6 48,22 96,42',
    chin: [-1, 19],
    upper: [7, 11, 18],
    lower: 12,
    teeth: { upper: [7, 7, 7, 6, 6, 5, 4], lower: [7, 7, 7, 6, 5, 4] },
  },
  finWash: ['#8CACA4', '#74908A'],
  dorsal: [
    { base: [300, 432], spines: 8, lengths: [26, 44, 40, 18], leanDeg: [28, 52], notch: 0.26 },
    { base: [448, 756], spines: 1, rays: 24, lengths: [90, 72, 46, 36, 38], leanDeg: [32, 56] },
  ],
  anal: [
    {
      base: [484, 760],
      spines: 2,
      rays: 25,
      lengths: [76, 64, 42, 34, 36],
      leanDeg: [32, 56],
      wash: ['#D0DAD0', '#A6B8AE'],
    },
  ],
  pectoral: {
    at: [246, 38],
    lengths: [134, 118, 82, 44],
    fanDeg: [-2, 32],
    wash: ['#8CA49C', '#B8C2A6'],
  },
  pelvic: {
    at: [276, 105],
    root: 13,
    rays: 6,
    lengths: [80, 74, 56, 40],
    fanDeg: [40, 12],
    wash: ['#E5E8DE', '#C6CEC4'],
  },
  tail: { edge: '154,-130 126,-68 70,0', wash: ['#6C9696', '#4A6A72'] },
});
