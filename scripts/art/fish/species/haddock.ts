import { blotch } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** A black thumbprint under a black lateral line, and a tall, pointed first dorsal fin. */
export const haddock = bonyFish({
  back: '0,10 10,-8 62,-46 150,-86 270,-112 400,-104 560,-76 720,-44 822,-26 880,-28',
  belly: '8,26 50,50 130,80 250,106 370,112 520,88 700,48 822,26 880,28',
  wash: ['#514E62', '#8C889A', '#C6C4CA', '#E8E6E2', '#F9F7F0'],
  shade: 0.13,
  markings: [blotch({ at: [306, -22], radii: [28, 26], opacity: 0.92 })],
  lateralLine: { trace: '204,-52 320,-62 450,-44 590,-10 720,0 872,0', style: 'dark' },
  head: { length: 222, cover: 'round' },
  eye: { at: [84, -18], radius: 23, iris: '#DAD8C8' },
  mouth: { gape: '10,26 34,30 60,40', chin: [20, 31], upper: [7, 8, 11], lower: 7 },
  barbels: [{ trace: '38,44 38,54 43,64', width: 5, colour: '#E8E6E2' }],
  finWash: ['#9E9CA8', '#747486'],
  dorsal: [
    { base: [256, 368], rays: 15, lengths: [146, 116, 60, 20], leanDeg: [28, 54] },
    { base: [392, 604], rays: 21, lengths: [60, 68, 52, 34, 14], leanDeg: [32, 56] },
    { base: [632, 786], rays: 20, lengths: [50, 58, 38, 14], leanDeg: [32, 58] },
  ],
  anal: [
    {
      base: [424, 610],
      rays: 23,
      lengths: [50, 70, 48, 14],
      leanDeg: [28, 54],
      wash: ['#D5D4D2', '#A6A6AE'],
    },
    {
      base: [638, 786],
      rays: 20,
      lengths: [46, 54, 36, 14],
      leanDeg: [30, 56],
      wash: ['#D5D4D2', '#A6A6AE'],
    },
  ],
  pectoral: { at: [226, 26], rays: 13, lengths: [122, 116, 86, 46], fanDeg: [4, 36] },
  pelvic: {
    at: [200, 91],
    root: 11,
    rays: 6,
    lengths: [76, 60, 44, 32],
    fanDeg: [46, 20],
    wash: ['#E5E3DE', '#C6C6C6'],
  },
  tail: { edge: '120,-90 114,-58 92,0', rays: 24 },
});
