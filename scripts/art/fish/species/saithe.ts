import { bonyFish } from '../plans/bonyFish';

/** Coal-green, with nearly even jaws, a straight pale lateral line and a forked tail. */
export const saithe = bonyFish({
  back: '0,6 14,-10 72,-40 160,-70 280,-95 410,-99 560,-79 720,-45 815,-25 868,-27',
  belly: '6,21 46,44 130,72 250,96 380,104 530,86 700,47 815,25 868,27',
  wash: ['#22343A', '#3E5654', '#7C908A', '#C2CAC4', '#EEEFE8'],
  shade: 0.26,
  lateralLine: { trace: '208,-36 400,-26 640,-10 860,0', style: 'pale' },
  head: { length: 220, cover: 'round' },
  eye: { at: [76, -10], radius: 16, iris: '#CFD2C0' },
  mouth: { gape: '4,9 32,18 64,31', chin: [1, 10], upper: [7, 8, 12], lower: 8, colour: '#6A7A78' },
  finWash: ['#5F7472', '#3E4E54'],
  dorsal: [
    { base: [286, 386], rays: 13, lengths: [68, 82, 54, 18], leanDeg: [28, 56] },
    { base: [408, 610], rays: 21, lengths: [54, 64, 50, 34, 14], leanDeg: [32, 56] },
    { base: [640, 782], rays: 19, lengths: [42, 50, 34, 14], leanDeg: [32, 58] },
  ],
  anal: [
    {
      base: [392, 618],
      rays: 25,
      lengths: [46, 66, 54, 38, 14],
      leanDeg: [30, 54],
      wash: ['#A0ADA8', '#66787A'],
    },
    {
      base: [646, 782],
      rays: 19,
      lengths: [40, 48, 32, 14],
      leanDeg: [30, 56],
      wash: ['#A0ADA8', '#66787A'],
    },
  ],
  pectoral: { at: [224, 16], rays: 13, lengths: [112, 108, 80, 44], fanDeg: [-2, 30] },
  pelvic: {
    at: [204, 83],
    root: 9,
    rays: 5,
    lengths: [54, 44, 28],
    fanDeg: [44, 20],
    wash: ['#D2D6D0', '#AAB4B0'],
  },
  tail: { edge: '134,-100 116,-56 74,0', rays: 24 },
});
