import { bars } from '../engine/markings';
import { spots } from '../engine/spots';
import { bonyFish } from '../plans/bonyFish';

/** A blunt head with tusks, dark bars, one long dorsal fin, fan pectorals and no pelvic fins. */
export const wolffish = bonyFish({
  back: '0,0 8,-32 46,-72 120,-96 230,-100 380,-88 560,-68 740,-43 870,-22 930,-17',
  belly: '5,34 40,68 120,92 240,102 380,92 560,66 740,40 870,21 930,17',
  wash: ['#414C5A', '#66747F', '#8A969C', '#AEB6B6', '#D8D9D0'],
  shade: 0.22,
  markings: [
    bars({
      at: [250, 320, 390, 460, 530, 598, 664, 728, 790, 848],
      widths: [34, 18],
      across: [0, 0.78],
      ragged: 7,
      opacity: 0.62,
    }),
    spots({
      along: [0.04, 0.26],
      across: [0.05, 0.6],
      spacing: 17,
      radius: [1.4, 3],
      opacity: 0.4,
    }),
  ],
  head: { length: 196, cover: 'fleshy' },
  eye: { at: [64, -38], radius: 13, iris: '#BDB88E' },
  mouth: {
    gape: '1,6 46,18 102,42',
    chin: [6, 36],
    upper: [12, 13, 10],
    lower: 13,
    colour: '#98A0A2',
    teeth: { upper: [22, 18, 8, 6, 5], lower: [19, 14, 7, 5] },
  },
  finWash: ['#76828C', '#5A6674'],
  dorsal: [
    {
      base: [168, 912],
      rays: 72,
      lengths: [32, 56, 58, 58, 56, 54, 50, 24],
      leanDeg: [24, 32, 46],
      markings: [
        bars({
          at: [256, 326, 396, 466, 536, 604, 670, 734, 796, 854],
          widths: [26, 22],
          across: [0, 1],
          slant: -0.1,
          opacity: 0.45,
        }),
      ],
    },
  ],
  anal: [{ base: [480, 912], rays: 45, lengths: [24, 40, 40, 38, 22], leanDeg: [28, 34, 48] }],
  pectoral: {
    at: [204, 40],
    root: 48,
    rays: 18,
    lengths: [92, 126, 132, 112, 66],
    fanDeg: [-22, 58],
  },
  tail: { edge: '50,-42 70,-28 76,0', rays: 15 },
});
