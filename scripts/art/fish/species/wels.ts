import { marbling } from '../engine/markings';
import { catfish } from '../plans/catfish';

/** A flat head with two long and four short whiskers, a tiny dorsal and a very long anal fin. */
export const wels = catfish({
  back: '0,-4 14,-20 70,-40 160,-62 270,-78 400,-74 580,-58 760,-38 870,-25 926,-24',
  belly: '5,16 40,40 120,66 240,92 340,94 440,74 600,52 760,34 870,24 926,24',
  wash: ['#2E3A38', '#4C5644', '#80855F', '#B9B694', '#EEE9D2'],
  shade: 0.26,
  markings: [
    marbling({
      along: [0.1, 1],
      across: [0.14, 0.86],
      size: 26,
      stretch: 1.4,
      cover: 0.46,
      colour: '#1E2A2A',
      opacity: 0.58,
    }),
  ],
  lateralLine: { trace: '196,-26 340,-14 600,-4 920,0' },
  head: { length: 200, cover: 'fleshy' },
  eye: { at: [66, -20], radius: 7, iris: '#D9C67C' },
  mouth: { gape: '9,-7 40,4 78,16', chin: [1, -2], upper: [8, 8, 6], lower: 11 },
  whiskers: [
    {
      trace: '42,-8 76,24 120,110 200,160 296,166',
      farTrace: '30,-18 44,-70 110,-118 200,-128',
      width: 8,
      colour: '#626A52',
    },
    { trace: '34,35 30,62 38,90', farTrace: '22,26 12,52 14,78', width: 4.5, colour: '#DAD5B8' },
    { trace: '68,48 70,82 86,116', farTrace: '54,42 50,74 60,104', width: 4.5, colour: '#DAD5B8' },
  ],
  finWash: ['#6E7458', '#4C524C'],
  dorsal: [{ base: [282, 304], rays: 5, lengths: [60, 62, 36], leanDeg: [24, 56] }],
  anal: [
    { base: [396, 912], rays: 72, lengths: [32, 58, 60, 60, 58, 56, 52], leanDeg: [28, 36, 50] },
  ],
  pectoral: {
    at: [198, 44],
    root: 22,
    spines: 1,
    rays: 12,
    lengths: [92, 116, 104, 60],
    fanDeg: [0, 48],
  },
  pelvic: { at: [346, 86], lengths: [56, 72, 66, 44], fanDeg: [56, 16] },
  tail: { edge: '48,-44 72,-30 80,0', rays: 15 },
});
