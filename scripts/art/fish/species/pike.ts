import { marbling, wormTracks } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

/** Duck-billed snout, dorsal fin set far back, and pale bean-shaped spots on green. */
export const pike = bonyFish({
  back: '0,4 16,-6 60,-17 100,-33 130,-44 220,-60 400,-75 600,-69 740,-46 820,-29 868,-31',
  belly: '8,19 50,33 120,50 220,68 420,84 600,74 740,46 820,29 868,31',
  wash: ['#4F6A3A', '#66823F', '#8FA354', '#D9D9A0', '#F6F1DC'],
  shade: 0.3,
  markings: [
    spots({
      along: [0.28, 0.98],
      across: [0.16, 0.8],
      spacing: 15,
      stretch: 2.1,
      radius: [3.4, 5.6],
      colour: '#EDE8A6',
      opacity: 0.88,
    }),
    wormTracks({
      along: [0.14, 0.25],
      across: [0.35, 0.8],
      size: 30,
      stretch: 1.8,
      cover: 0.25,
      colour: '#EDE8A6',
      opacity: 0.55,
    }),
  ],
  scales: { count: 105 },
  lateralLine: { trace: '240,-26 400,-16 650,-4 860,0' },
  head: { length: 245, cover: 'round' },
  eye: { at: [118, -22], radius: 12, iris: '#DDB93F' },
  mouth: {
    gape: '12,3 50,8 95,12 126,20',
    chin: [2, 9],
    upper: [6, 6, 10, 13],
    lower: 8,
    teeth: { upper: [3, 3, 3], lower: [4, 5, 6, 8, 7, 8, 6] },
  },
  finWash: ['#A9A55C', '#C98F4E', '#C4753F'],
  dorsal: [
    {
      base: [668, 780],
      rays: 17,
      lengths: [48, 92, 94, 76, 44],
      leanDeg: [36, 58],
      markings: [marbling({ size: 24, cover: 0.34, opacity: 0.7 })],
    },
  ],
  anal: [
    {
      base: [692, 782],
      rays: 14,
      lengths: [44, 88, 88, 70, 40],
      leanDeg: [36, 58],
      markings: [marbling({ size: 24, cover: 0.34, opacity: 0.7 })],
    },
  ],
  pectoral: { at: [244, 50], lengths: [84, 100, 90, 58], fanDeg: [16, 48] },
  pelvic: { at: [470, 76], lengths: [82, 96, 84, 56], fanDeg: [46, 14] },
  tail: {
    edge: '112,-94 131,-84 116,-44 80,0',
    markings: [marbling({ size: 24, cover: 0.34, opacity: 0.7 })],
  },
});
