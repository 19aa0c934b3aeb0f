import { CHALK } from '../engine/colour';
import { band } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

const rim = [
  band({ along: [0.62, 1], opacity: 0.88 }),
  band({ along: [0.86, 1], feather: 0.02, colour: CHALK, opacity: 1 }),
];

/** One long dorsal fin that touches the round tail, all rimmed black and then white. */
export const tusk = bonyFish({
  back: '0,8 12,-10 70,-38 160,-64 280,-82 420,-82 580,-68 740,-45 860,-24 918,-19',
  belly: '7,24 44,44 130,68 250,90 380,94 520,78 660,57 780,37 860,24 918,19',
  wash: ['#6A5034', '#9C7C4A', '#C4A86C', '#DFD0A2', '#F3EDD8'],
  shade: 0.18,
  lateralLine: { trace: '200,-36 320,-42 440,-26 540,-2 700,0 908,0' },
  head: { length: 210, cover: 'round' },
  eye: { at: [68, -13], radius: 15, iris: '#D8CC98' },
  mouth: { gape: '2,14 42,22 88,35', chin: [6, 18], upper: [8, 10, 14], lower: 8 },
  barbels: [{ trace: '26,36 26,60 40,86', width: 6, colour: '#DFD0A2' }],
  finWash: ['#B89C64', '#A48A5A'],
  dorsal: [
    {
      base: [272, 906],
      rays: 80,
      lengths: [26, 52, 54, 54, 54, 58, 64, 34],
      leanDeg: [28, 34, 50],
      markings: rim,
    },
  ],
  anal: [
    {
      base: [478, 906],
      rays: 58,
      lengths: [26, 48, 50, 54, 58, 34],
      leanDeg: [28, 34, 50],
      markings: rim,
    },
  ],
  pectoral: { at: [214, 20], rays: 14, lengths: [62, 88, 90, 76, 46], fanDeg: [-16, 44] },
  pelvic: { at: [178, 72], root: 10, rays: 5, lengths: [76, 70, 52, 34], fanDeg: [44, 20] },
  tail: { edge: '46,-50 78,-36 90,0', markings: rim },
});
