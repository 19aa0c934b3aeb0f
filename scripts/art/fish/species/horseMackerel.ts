import { blotch } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** Bony scutes along a sharply dipping lateral line, a big eye and a black spot on the gill cover. */
export const horseMackerel = bonyFish({
  back: '0,6 16,-10 76,-44 170,-76 300,-97 430,-98 580,-76 720,-40 815,-16 862,-16',
  belly: '5,20 46,46 130,74 260,96 420,102 580,78 720,40 815,16 862,16',
  wash: ['#456468', '#86A29E', '#CFD8CE', '#ECEDE4', '#FAF8F0'],
  shade: 0.09,
  markings: [blotch({ at: [222, -22], radii: [11, 15], softness: 0.2, opacity: 0.95 })],
  lateralLine: { trace: '240,-50 340,-54 440,-48 500,-22 560,-1 700,0 850,0', style: 'scutes' },
  head: { length: 234, cover: 'round' },
  eye: { at: [88, -11], radius: 25, iris: '#DEDCC6' },
  mouth: { gape: '7,6 36,22 70,42', chin: [1, 8], upper: [6, 9, 17], lower: 8 },
  finWash: ['#BCC4B4', '#939F98'],
  dorsal: [
    { base: [292, 404], spines: 8, lengths: [58, 92, 66, 18], leanDeg: [20, 50], notch: 0.12 },
    { base: [420, 796], spines: 1, rays: 30, lengths: [82, 52, 34, 28, 24, 24], leanDeg: [32, 56] },
  ],
  anal: [
    { base: [452, 474], spines: 2, lengths: [28, 24], leanDeg: [34, 48], notch: 0.6 },
    {
      base: [500, 796],
      spines: 1,
      rays: 26,
      lengths: [70, 42, 28, 24, 24],
      leanDeg: [32, 56],
      wash: ['#E2E3D8', '#C2C8BE'],
    },
  ],
  pectoral: { at: [232, 22], lengths: [226, 150, 84, 40], fanDeg: [2, 34] },
  pelvic: {
    at: [272, 89],
    root: 12,
    rays: 6,
    lengths: [88, 78, 56, 40],
    fanDeg: [38, 12],
    wash: ['#E8E8DE', '#D0D4CA'],
  },
  tail: { edge: '140,-116 108,-58 50,0', wash: ['#98A69A', '#6A7A78'] },
});
