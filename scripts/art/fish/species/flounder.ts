import { marbling } from '../engine/markings';
import { spots } from '../engine/spots';
import { thornRow, tubercles } from '../engine/thorns';
import { flatfish } from '../plans/flatfish';

/** Dull and blotched, with rough prickles along the fin bases and the front of the lateral line. */
export const flounder = flatfish({
  eyedSide: 'right',
  back: '0,10 14,-14 60,-48 130,-90 250,-154 400,-190 540,-152 670,-82 765,-40 846,-41',
  belly: '8,30 50,60 130,108 250,162 400,190 540,152 670,82 765,40 846,41',
  wash: ['#54553A', '#6F6E48', '#7C7850', '#6F6E48', '#54553A'],
  shade: 0.2,
  markings: [
    marbling({ size: 58, cover: 0.4, colour: '#22281E', opacity: 0.42 }),
    marbling({ size: 17, cover: 0.2, colour: '#C9C298', opacity: 0.3 }),
    spots({
      along: [0.28, 0.92],
      across: [0.14, 0.86],
      spacing: 84,
      radius: [6, 9],
      shape: 'ragged',
      colour: '#A8682F',
      opacity: 0.65,
    }),
    thornRow({
      trace: '150,-92 250,-145 400,-181 540,-143 670,-73 740,-39',
      count: 46,
      radius: 3.4,
    }),
    thornRow({ trace: '270,160 400,181 540,143 670,73 740,39', count: 36, radius: 3.4 }),
    tubercles({ along: [0.13, 0.46], across: [0.35, 0.47], spacing: 13, radius: 2.6 }),
  ],
  lateralLine: { trace: '212,-34 272,-38 350,-14 440,-2 840,0' },
  head: { length: 216, cover: 'fleshy' },
  eye: { at: [62, -1], radius: 14, iris: '#CDB662' },
  upperEyeAt: [76, -34],
  mouth: { gape: '3,10 20,22 40,40', chin: [0, 14], upper: [8, 9, 11], lower: 9 },
  finWash: ['#73704A', '#969066'],
  dorsal: [
    {
      base: [74, 756],
      rays: 58,
      lengths: [18, 38, 62, 96, 80, 46, 20],
      leanDeg: [10, 26, 34],
      markings: [marbling({ size: 40, cover: 0.3, opacity: 0.3 })],
    },
  ],
  anal: [
    {
      base: [276, 756],
      rays: 40,
      lengths: [32, 88, 90, 50, 20],
      leanDeg: [22, 26, 34],
      markings: [marbling({ size: 40, cover: 0.3, opacity: 0.3 })],
    },
  ],
  pectoral: { at: [220, 20], lengths: [78, 98, 86, 48], fanDeg: [-10, 30] },
  pelvic: { at: [194, 131], root: 12, rays: 6, lengths: [50, 62, 38], fanDeg: [76, 42] },
  tail: {
    edge: '144,-84 154,-50 157,0',
    rays: 18,
    markings: [marbling({ size: 40, cover: 0.3, opacity: 0.3 })],
  },
});
