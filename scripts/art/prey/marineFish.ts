import { band, blotch } from '../fish/engine/markings';
import { spots } from '../fish/engine/spots';
import type { BonyFish } from '../fish/plans/bonyFish';

export const SAND_EEL: BonyFish = {
  back: '0,4 24,-4 90,-22 180,-34 360,-40 580,-38 780,-26 880,-14 925,-13',
  belly: '4,9 50,22 130,34 300,41 560,41 780,27 880,14 925,13',
  wash: ['#3F6F5C', '#93AE80', '#D7E0D6', '#F0F1EA', '#FAF8F2'],
  shade: 0.07,
  flushes: [
    band({ along: [0.18, 1], across: [0.36, 0.5], feather: 0.06, colour: '#7FB0C8', opacity: 0.6 }),
  ],
  head: { length: 176, cover: 'pointed' },
  eye: { at: [72, -2], radius: 11, iris: '#E6E4D2' },
  mouth: { gape: '18,0 40,9 62,17', chin: [-4, 5], upper: [3, 5, 7], lower: 6 },
  finWash: ['#DDE2D2', '#C2CCC0'],
  dorsal: [{ base: [250, 870], rays: 54, lengths: [20, 28, 28, 28, 26, 18], leanDeg: [40, 54] }],
  anal: [{ base: [600, 870], rays: 27, lengths: [28, 28, 24, 16], leanDeg: [40, 54] }],
  pectoral: { at: [176, 18], root: 11, rays: 9, lengths: [78, 70, 48, 28], fanDeg: [-2, 26] },
  tail: { edge: '78,-50 64,-26 38,0', rays: 15, wash: ['#A4B8A4', '#7C968C'] },
};

export const SPRAT: BonyFish = {
  back: '0,-10 16,-20 70,-38 160,-58 300,-74 450,-78 600,-62 740,-40 850,-32',
  belly: '5,6 40,44 120,82 260,116 410,122 570,94 720,50 850,32',
  wash: ['#3C5C78', '#88A6B8', '#DAE2E4', '#F0F1EC', '#FAF8F2'],
  shade: 0.06,
  scales: { count: 44, edging: 0.6 },
  head: { length: 184, cover: 'round' },
  eye: { at: [68, -4], radius: 24, iris: '#E6E4D6' },
  mouth: { gape: '9,-13 24,12 48,38', chin: [0, -13], upper: [5, 11, 16, 12], lower: 8 },
  finWash: ['#E4E7E0', '#C6CECC'],
  dorsal: [{ base: [455, 565], rays: 16, lengths: [92, 72, 46, 26], leanDeg: [32, 58] }],
  anal: [
    // A row of very short spines forms the serrated keel.
    { base: [170, 630], spines: 28, notch: 0.9, lengths: [15, 20, 20, 16], leanDeg: [50] },
    { base: [650, 790], rays: 18, lengths: [44, 32, 24, 20], leanDeg: [34, 56] },
  ],
  pectoral: { at: [182, 68], lengths: [116, 98, 68, 38], fanDeg: [6, 32] },
  pelvic: { at: [440, 116], root: 13, lengths: [72, 62, 46, 32], fanDeg: [42, 12] },
  tail: { edge: '142,-102 112,-52 58,0', wash: ['#A4B6BE', '#70869A'] },
};

export const MENHADEN: BonyFish = {
  back: '0,0 16,-24 80,-72 180,-116 310,-142 440,-138 590,-98 730,-50 820,-38',
  belly: '5,18 44,66 130,122 270,164 420,166 580,120 720,58 820,38',
  wash: ['#2F5A64', '#7FA098', '#D9D6AE', '#EFE9CE', '#FAF6E8'],
  shade: 0.08,
  markings: [
    blotch({ at: [304, -58], radii: [23, 25], opacity: 0.95 }),
    spots({ along: [0.43, 0.74], across: [0.24, 0.48], spacing: 40, radius: [5, 9], opacity: 0.7 }),
  ],
  scales: { count: 48, edging: 0.7 },
  head: { length: 262, cover: 'round' },
  eye: { at: [76, -22], radius: 20, iris: '#E4DCB4' },
  mouth: { gape: '4,4 44,32 98,60', upper: [6, 13, 22, 16], lower: 8 },
  finWash: ['#E4D68E', '#D6BE5C'],
  dorsal: [{ base: [410, 545], rays: 19, lengths: [100, 64, 38, 30], leanDeg: [28, 54] }],
  anal: [{ base: [610, 760], rays: 20, lengths: [54, 34, 26, 22], leanDeg: [30, 54] }],
  pectoral: { at: [250, 104], lengths: [140, 116, 78, 42], fanDeg: [4, 32] },
  pelvic: { at: [424, 160], root: 13, lengths: [64, 56, 42, 30], fanDeg: [36, 6] },
  tail: { edge: '180,-146 136,-74 60,0' },
};
