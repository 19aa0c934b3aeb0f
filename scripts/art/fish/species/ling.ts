import { CHALK } from '../engine/colour';
import { band, marbling } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

const whiteEdge = band({ along: [0.84, 1], colour: CHALK, opacity: 1 });
const rearSpot = (from: number) => band({ along: [0.35, 0.86], across: [from, 1], opacity: 0.85 });

/** Very long, with a chin barbel and two white-edged dorsal fins, each with a dark spot at the rear. */
export const ling = bonyFish({
  back: '0,6 12,-7 70,-28 160,-46 280,-57 420,-57 580,-48 740,-34 860,-20 922,-19',
  belly: '7,19 44,34 130,52 250,64 380,66 520,56 660,42 780,29 860,20 922,19',
  wash: ['#56502F', '#857848', '#B0A470', '#DAD4B2', '#F5F2E4'],
  shade: 0.19,
  markings: [
    marbling({
      along: [0.12, 1],
      across: [0, 0.6],
      size: 26,
      stretch: 1.6,
      cover: 0.42,
      colour: '#3E3420',
      opacity: 0.42,
    }),
  ],
  lateralLine: { trace: '186,-26 320,-28 520,-6 910,0' },
  head: { length: 196, cover: 'round' },
  eye: { at: [66, -8], radius: 12, iris: '#D6CC9A' },
  mouth: {
    gape: '2,11 42,18 88,27',
    chin: [8, 19],
    upper: [6, 8, 12],
    lower: 7,
    teeth: { upper: [3, 3, 3], lower: [5, 6, 5, 5] },
  },
  barbels: [{ trace: '24,27 24,54 40,82', width: 6, colour: '#DAD4B2' }],
  finWash: ['#A0956A', '#867C58'],
  dorsal: [
    {
      base: [262, 366],
      rays: 14,
      lengths: [36, 54, 52, 32],
      leanDeg: [28, 54],
      markings: [rearSpot(0.66), whiteEdge],
    },
    {
      base: [384, 876],
      rays: 62,
      lengths: [38, 48, 48, 48, 50, 58, 36],
      leanDeg: [32, 38, 58],
      markings: [rearSpot(0.9), whiteEdge],
    },
  ],
  anal: [
    {
      base: [450, 872],
      rays: 56,
      lengths: [30, 42, 42, 44, 50, 32],
      leanDeg: [32, 38, 58],
      markings: [rearSpot(0.88), whiteEdge],
    },
  ],
  pectoral: { at: [200, 14], rays: 13, lengths: [66, 88, 80, 46], fanDeg: [-12, 36] },
  pelvic: {
    at: [166, 52],
    root: 10,
    rays: 6,
    lengths: [78, 68, 48, 32],
    fanDeg: [42, 18],
    wash: ['#E2DCC0', '#CCC4A0'],
  },
  tail: {
    edge: '54,-46 78,-32 86,0',
    markings: [
      band({ along: [0.62, 0.9], feather: 0.1, opacity: 0.55 }),
      band({ along: [0.9, 1], feather: 0.02, colour: CHALK, opacity: 1 }),
    ],
  },
});
