import { band, blotch, streaks, stripes } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** A steep forehead with a gold bar, and a black blotch where the lateral line begins. */
export const giltheadBream = bonyFish({
  back: '0,34 10,6 46,-52 110,-118 210,-168 340,-184 500,-156 650,-92 770,-36 838,-35',
  belly: '6,54 46,82 130,120 250,152 390,162 540,136 670,80 770,36 838,35',
  wash: ['#566A78', '#9CACB2', '#D2D8D6', '#EAECE6', '#F9F7F0'],
  shade: 0.1,
  markings: [
    stripes({
      along: [0.3, 0.96],
      at: [0.2, 0.27, 0.34, 0.41, 0.48, 0.55, 0.62],
      width: 0.016,
      opacity: 0.24,
    }),
    blotch({ at: [230, -62], radii: [28, 42], opacity: 0.92 }),
    blotch({ at: [226, 8], radii: [13, 26], softness: 0.6, colour: '#D8683C', opacity: 0.75 }),
    streaks({ traces: ['52,-70 68,-50 76,-22'], width: 34, opacity: 0.75 }),
    streaks({ traces: ['52,-70 68,-50 76,-24'], width: 20, colour: '#F4C430', opacity: 1 }),
  ],
  scales: { count: 74 },
  lateralLine: { trace: '236,-92 360,-112 520,-86 680,-26 832,0' },
  head: { length: 242, cover: 'round' },
  eye: { at: [110, -44], radius: 20, iris: '#DCD2A2' },
  mouth: {
    gape: '1,42 30,47 64,58',
    chin: [5, 49],
    upper: [12, 13, 13],
    lower: 11,
    colour: '#D2D0C4',
    teeth: { upper: [6, 5], lower: [5, 4] },
  },
  finWash: ['#B2BCBE', '#8C9AA2'],
  dorsal: [
    {
      base: [252, 738],
      spines: 11,
      rays: 13,
      lengths: [40, 86, 80, 66, 58, 60, 36],
      leanDeg: [22, 32, 48],
      markings: [band({ along: [0.45, 0.6], feather: 0.08, opacity: 0.35 })],
    },
  ],
  anal: [{ base: [540, 738], spines: 3, rays: 11, lengths: [42, 62, 52, 34], leanDeg: [26, 46] }],
  pectoral: {
    at: [240, 44],
    root: 22,
    lengths: [256, 196, 112, 50],
    fanDeg: [-8, 26],
    wash: ['#CDD2CC', '#B4BCB8'],
  },
  pelvic: { at: [290, 147], spines: 1, rays: 6, lengths: [112, 116, 84, 56], fanDeg: [42, 12] },
  tail: {
    edge: '164,-132 136,-70 78,0',
    markings: [band({ along: [0.86, 1], feather: 0.06, opacity: 0.8 })],
  },
});
