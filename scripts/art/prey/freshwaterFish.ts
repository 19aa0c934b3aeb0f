import { band, bars, blotch, marbling } from '../fish/engine/markings';
import type { BonyFish } from '../fish/plans/bonyFish';

export const MINNOW: BonyFish = {
  back: '0,8 10,-16 56,-48 150,-72 290,-90 440,-88 600,-60 740,-38 850,-36',
  belly: '5,22 40,48 120,72 260,96 420,94 580,62 730,38 850,36',
  wash: ['#4F5A34', '#8C8A48', '#D2BC6C', '#EFE6C4', '#FAF6E8'],
  shade: 0.16,
  markings: [
    bars({
      at: [230, 290, 350, 410, 470, 530, 590, 650, 710, 770, 830],
      widths: [40, 28],
      across: [0.33, 0.62],
      colour: '#26291F',
      opacity: 0.8,
    }),
    marbling({ along: [0.15, 1], across: [0, 0.22], size: 26, cover: 0.4, opacity: 0.45 }),
  ],
  head: { length: 190, cover: 'round' },
  eye: { at: [64, -10], radius: 22, iris: '#DCC67A' },
  mouth: { gape: '3,19 22,25 42,34', upper: [6, 7, 9], lower: 6 },
  finWash: ['#DCC898', '#C4BA96'],
  dorsal: [{ base: [460, 550], rays: 9, lengths: [118, 122, 92, 52], leanDeg: [26, 54] }],
  anal: [{ base: [545, 625], rays: 9, lengths: [100, 104, 76, 44], leanDeg: [28, 52] }],
  pectoral: { at: [190, 54], lengths: [104, 122, 100, 56], fanDeg: [10, 50] },
  pelvic: { at: [400, 90], lengths: [84, 94, 76, 48], fanDeg: [48, 10] },
  tail: { edge: '128,-102 148,-86 126,-40 90,0' },
};

export const BLEAK: BonyFish = {
  back: '0,-14 16,-22 70,-38 160,-56 300,-72 460,-74 600,-56 740,-34 850,-29',
  belly: '5,2 40,36 120,66 270,92 430,96 570,76 730,38 850,29',
  wash: ['#3F7468', '#8FB7A8', '#DCE5E2', '#F1F2EC', '#FAF8F2'],
  shade: 0.06,
  scales: { count: 48, edging: 0.7 },
  lateralLine: { trace: '176,-10 290,34 470,44 680,18 845,2', style: 'pores' },
  head: { length: 176, cover: 'round' },
  eye: { at: [64, -4], radius: 24, iris: '#E8E8DA' },
  mouth: { gape: '8,-17 22,2 36,22', chin: [0, -16], upper: [5, 7, 9], lower: 7 },
  finWash: ['#E6E8E0', '#C2CBC8'],
  dorsal: [{ base: [490, 574], rays: 10, lengths: [116, 90, 58, 34], leanDeg: [32, 56] }],
  anal: [{ base: [550, 730], rays: 20, lengths: [96, 58, 38, 26], leanDeg: [30, 52] }],
  pectoral: { at: [176, 52], lengths: [140, 116, 78, 42], fanDeg: [10, 40] },
  pelvic: { at: [390, 92], lengths: [96, 82, 60, 40], fanDeg: [36, 8] },
  tail: { edge: '160,-108 126,-56 62,0', wash: ['#B4C4C0', '#869C9C'] },
};

export const STICKLEBACK: BonyFish = {
  back: '0,-6 20,-22 100,-62 220,-100 380,-116 530,-98 680,-44 780,-17 870,-15',
  belly: '5,10 50,48 140,88 280,118 430,120 570,88 690,38 780,17 870,15',
  wash: ['#41604C', '#7E9C70', '#C4D0B0', '#E9E8D4', '#F8F3E4'],
  shade: 0.14,
  flushes: [
    band({ along: [0, 0.5], across: [0.58, 1], feather: 0.14, colour: '#D9482C', opacity: 0.9 }),
  ],
  markings: [
    bars({
      at: [300, 340, 380, 420, 460, 500, 540, 580, 620, 660],
      widths: [5, 3],
      across: [0.16, 0.74],
      slant: -0.1,
      ragged: 1,
      opacity: 0.6,
    }),
  ],
  head: { length: 250, cover: 'round' },
  eye: { at: [108, -16], radius: 30, iris: '#6FB4D6' },
  mouth: { gape: '6,-8 24,6 44,22', chin: [0, -5], upper: [7, 9, 11], lower: 9 },
  finWash: ['#DCDDC2', '#C4CAB4'],
  dorsal: [
    { base: [290, 320], spines: 2, lengths: [112, 24, 12, 6], leanDeg: [18, 30] },
    { base: [405, 435], spines: 2, lengths: [120, 24, 12, 6], leanDeg: [16, 30] },
    { base: [520, 546], spines: 2, lengths: [60, 16, 9, 5], leanDeg: [14, 30] },
    { base: [562, 745], rays: 12, lengths: [88, 66, 42, 20], leanDeg: [20, 50] },
  ],
  anal: [{ base: [615, 750], rays: 9, lengths: [76, 58, 38, 18], leanDeg: [20, 50] }],
  pectoral: { at: [300, 22], root: 44, rays: 10, lengths: [116, 124, 112, 90], fanDeg: [-20, 26] },
  pelvic: { at: [372, 112], root: 16, spines: 2, rays: 0, lengths: [124, 30], fanDeg: [42, 22] },
  tail: { edge: '108,-70 118,-38 114,0', rays: 12 },
};

export const SMELT: BonyFish = {
  back: '0,-2 18,-12 80,-34 170,-52 310,-66 450,-66 600,-50 750,-29 860,-24',
  belly: '5,12 50,36 140,56 280,70 440,72 600,54 750,30 860,24',
  wash: ['#6C7F5C', '#B4BE9C', '#DFE0D6', '#F0EFE6', '#FAF8F0'],
  shade: 0.06,
  flushes: [
    band({ along: [0.2, 1], across: [0.38, 0.54], feather: 0.05, colour: '#A49CCB', opacity: 0.7 }),
  ],
  scales: { count: 62, edging: 0.6 },
  head: { length: 196, cover: 'round' },
  eye: { at: [74, -10], radius: 17, iris: '#E6E4D4' },
  mouth: {
    gape: '8,0 46,12 92,26',
    chin: [-4, 8],
    upper: [5, 9, 13],
    lower: 7,
    teeth: { upper: [6, 8, 5, 4], lower: [7, 8, 6, 5] },
  },
  finWash: ['#E6E4D4', '#CDD0C2'],
  dorsal: [{ base: [430, 510], rays: 10, lengths: [116, 98, 64, 34], leanDeg: [26, 54] }],
  adipose: { base: [700, 734], height: 22 },
  anal: [{ base: [630, 750], rays: 14, lengths: [70, 52, 36, 24], leanDeg: [30, 54] }],
  pectoral: { at: [196, 42], lengths: [112, 98, 70, 40], fanDeg: [12, 42] },
  pelvic: { at: [428, 68], lengths: [94, 84, 62, 40], fanDeg: [40, 10] },
  tail: { edge: '140,-96 112,-50 58,0', wash: ['#B8BEA8', '#8C9888'] },
};

const FIN_MOTTLING = [marbling({ size: 18, cover: 0.36, colour: '#3A2E20', opacity: 0.55 })];

export const BULLHEAD: BonyFish = {
  back: '0,14 12,-12 70,-54 160,-82 270,-90 420,-74 600,-50 760,-29 850,-27',
  belly: '6,34 50,62 150,84 290,86 450,66 620,44 760,28 850,27',
  wash: ['#54432C', '#8C7348', '#B99F6C', '#DCCBA0', '#F2EAD2'],
  shade: 0.2,
  markings: [
    bars({
      at: [330, 500, 660, 810],
      widths: [74, 34],
      across: [0, 0.72],
      ragged: 12,
      colour: '#33281C',
      opacity: 0.6,
    }),
    marbling({ across: [0, 0.8], size: 22, cover: 0.38, colour: '#33281C', opacity: 0.5 }),
  ],
  lateralLine: { trace: '262,-40 420,-26 620,-8 845,0' },
  head: { length: 262, cover: 'fleshy' },
  eye: { at: [92, -42], radius: 18, iris: '#C9A050' },
  mouth: { gape: '2,26 44,32 92,44', upper: [12, 13, 16], lower: 12 },
  finWash: ['#C4AC78', '#D2C298'],
  dorsal: [
    {
      base: [280, 410],
      spines: 7,
      notch: 0.08,
      lengths: [48, 66, 60, 28],
      leanDeg: [20, 50],
      markings: FIN_MOTTLING,
    },
    {
      base: [424, 770],
      rays: 17,
      lengths: [62, 88, 90, 80, 46],
      leanDeg: [24, 52],
      markings: FIN_MOTTLING,
    },
  ],
  anal: [
    {
      base: [480, 740],
      rays: 13,
      lengths: [48, 72, 70, 42],
      leanDeg: [28, 52],
      markings: FIN_MOTTLING,
    },
  ],
  pectoral: {
    at: [256, 34],
    root: 62,
    rays: 14,
    lengths: [150, 200, 196, 156, 96],
    fanDeg: [-22, 70],
    markings: FIN_MOTTLING,
  },
  tail: { edge: '100,-74 138,-48 150,0', rays: 13, markings: FIN_MOTTLING },
};

export const GOBY: BonyFish = {
  back: '0,22 10,-8 52,-60 120,-88 250,-100 420,-90 600,-64 760,-41 850,-38',
  belly: '6,40 50,68 150,92 300,96 460,80 620,58 760,40 850,38',
  wash: ['#5C5C4A', '#918E72', '#BDB89A', '#DEDAC2', '#F4F0E0'],
  shade: 0.16,
  markings: [
    marbling({ across: [0.05, 0.72], size: 40, cover: 0.36, colour: '#4A3A28', opacity: 0.55 }),
  ],
  scales: { count: 50 },
  head: { length: 236, cover: 'fleshy' },
  eye: { at: [84, -58], radius: 23, iris: '#B9B078' },
  mouth: { gape: '2,30 32,34 66,46', upper: [14, 14, 14], lower: 12 },
  finWash: ['#BDB798', '#D3CEB4'],
  dorsal: [
    {
      base: [270, 400],
      spines: 6,
      notch: 0.06,
      lengths: [84, 106, 96, 48],
      leanDeg: [18, 52],
      markings: [blotch({ at: [402, -128], radii: [28, 24], opacity: 0.95 })],
    },
    { base: [436, 770], rays: 16, lengths: [86, 92, 84, 76, 56], leanDeg: [26, 54] },
  ],
  anal: [{ base: [500, 750], rays: 13, lengths: [52, 68, 68, 52], leanDeg: [30, 56] }],
  pectoral: { at: [238, 22], root: 56, rays: 17, lengths: [100, 160, 164, 104], fanDeg: [-26, 36] },
  pelvic: { at: [226, 92], root: 30, rays: 10, lengths: [70, 124, 142, 120], fanDeg: [62, 8] },
  tail: { edge: '92,-76 136,-50 152,0', rays: 15 },
};
