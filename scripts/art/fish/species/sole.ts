import { CHALK } from '../engine/colour';
import { band, marbling } from '../engine/markings';
import { spots } from '../engine/spots';
import { flatfish } from '../plans/flatfish';

const paleEdge = [band({ along: [0.86, 1], colour: CHALK, opacity: 0.85 })];

/** A long oval with a round snout, a small curved mouth and a black tip to the pectoral fin. */
export const sole = flatfish({
  eyedSide: 'right',
  back: '0,-4 10,-38 52,-80 130,-120 250,-152 400,-160 560,-136 720,-88 840,-42 892,-32',
  belly: '6,26 44,72 130,118 250,150 400,160 560,136 720,88 840,42 892,32',
  wash: ['#75603E', '#927A50', '#9E8658', '#927A50', '#75603E'],
  shade: 0.17,
  markings: [
    marbling({ size: 74, cover: 0.26, colour: '#33281A', opacity: 0.42 }),
    spots({ spacing: 18, radius: [1.2, 2.6], shape: 'ragged', colour: '#33281A', opacity: 0.55 }),
  ],
  scales: { count: 125 },
  lateralLine: { trace: '96,-62 140,-48 176,-12 240,-2 886,0' },
  head: { length: 172, cover: 'fleshy' },
  eye: { at: [70, 4], radius: 10, iris: '#D0B462' },
  upperEyeAt: [54, -28],
  mouth: { gape: '16,40 30,27 52,26 72,36', upper: [4, 5, 4], lower: 5 },
  finWash: ['#8E7850', '#A8946A'],
  dorsal: [
    {
      base: [14, 884],
      rays: 82,
      lengths: [18, 40, 50, 54, 54, 52, 46, 30],
      leanDeg: [4, 30, 36, 50],
      markings: paleEdge,
    },
  ],
  anal: [
    {
      base: [176, 884],
      rays: 68,
      lengths: [28, 50, 54, 52, 46, 30],
      leanDeg: [26, 34, 50],
      markings: paleEdge,
    },
  ],
  pectoral: {
    at: [176, 14],
    root: 13,
    rays: 8,
    lengths: [58, 74, 66, 40],
    fanDeg: [-14, 24],
    markings: [
      band({ along: [0.55, 1], across: [0, 0.8], feather: 0.08, colour: '#0B1420', opacity: 1 }),
    ],
  },
  pelvic: { at: [132, 113], root: 10, rays: 5, lengths: [32, 40, 26], fanDeg: [78, 46] },
  tail: {
    edge: '76,-56 104,-36 114,0',
    rays: 18,
    markings: [band({ along: [0.76, 1], feather: 0.1, opacity: 0.5 })],
  },
});
