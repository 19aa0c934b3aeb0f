import { band } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

const finSpots = spots({ along: [0.12, 0.94], spacing: 13, radius: [2, 3.1] });

/** A pink band from cheek to tail, and fine black spots that run on over the whole tail. */
export const rainbowTrout = bonyFish({
  back: '0,6 10,-13 64,-45 180,-86 380,-116 560,-98 720,-60 820,-41 878,-44',
  belly: '8,23 40,43 110,68 220,98 420,118 590,96 730,54 820,41 878,44',
  wash: ['#4A664E', '#8AA07A', '#D2D3BE', '#E8E8DC', '#F9F6EC'],
  shade: 0.12,
  flushes: [
    band({
      along: [0.12, 1],
      across: [0.38, 0.59],
      feather: 0.08,
      colour: '#DE6F80',
      opacity: 0.8,
    }),
  ],
  markings: [
    spots({
      along: [0.1, 1],
      across: [0.03, 0.42],
      spacing: 15,
      radius: [1.8, 3.2],
      shape: 'ragged',
    }),
    spots({
      along: [0.3, 1],
      across: [0.45, 0.74],
      spacing: 25,
      radius: [1.6, 2.8],
      shape: 'ragged',
    }),
  ],
  scales: { count: 120 },
  lateralLine: { trace: '190,-24 340,-12 600,-3 870,0' },
  head: { length: 196, cover: 'round' },
  eye: { at: [60, -13], radius: 14, iris: '#D6C27C' },
  mouth: { gape: '2,12 40,20 86,35', upper: [6, 10, 14, 11], lower: 8 },
  finWash: ['#93A07E', '#A8AE94'],
  dorsal: [
    {
      base: [385, 505],
      rays: 12,
      lengths: [102, 96, 72, 44],
      leanDeg: [32, 54],
      markings: [finSpots],
    },
  ],
  adipose: { base: [716, 752], height: 27, markings: [finSpots] },
  anal: [
    {
      base: [642, 728],
      rays: 11,
      lengths: [100, 90, 62, 36],
      leanDeg: [28, 52],
      wash: ['#D6C4B6', '#C99C96', '#EFE4DA'],
    },
  ],
  pectoral: {
    at: [194, 58],
    lengths: [114, 110, 86, 52],
    fanDeg: [14, 46],
    wash: ['#D2BFAE', '#C79A8E'],
  },
  pelvic: {
    at: [466, 110],
    lengths: [92, 88, 70, 48],
    fanDeg: [42, 8],
    wash: ['#D6C4B6', '#C99C96', '#EFE4DA'],
  },
  tail: { edge: '116,-110 123,-88 111,-40 99,0', markings: [finSpots] },
});
