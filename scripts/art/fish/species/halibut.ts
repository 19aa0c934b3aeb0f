import { marbling } from '../engine/markings';
import { flatfish } from '../plans/flatfish';

/** A long, thick diamond with a big toothed mouth, an arched lateral line and a hollow tail. */
export const halibut = flatfish({
  eyedSide: 'right',
  back: '0,4 18,-14 70,-44 150,-84 280,-136 420,-160 560,-128 700,-66 800,-30 866,-35',
  belly: '5,24 48,56 140,98 280,142 420,160 560,128 700,66 800,30 866,35',
  wash: ['#3F4636', '#585E44', '#666A4C', '#585E44', '#3F4636'],
  shade: 0.22,
  markings: [
    marbling({ size: 44, cover: 0.36, opacity: 0.28 }),
    marbling({ size: 27, cover: 0.14, colour: '#BDBA92', opacity: 0.36 }),
  ],
  lateralLine: { trace: '206,-28 246,-58 300,-62 360,-24 430,-2 860,0' },
  head: { length: 222, cover: 'round' },
  eye: { at: [80, -3], radius: 13, iris: '#C9B464' },
  upperEyeAt: [92, -37],
  mouth: {
    gape: '9,1 40,22 80,44',
    chin: [0, 11],
    upper: [7, 10, 17],
    lower: 10,
    teeth: { upper: [6, 6, 5, 4], lower: [6, 6, 5, 4] },
  },
  finWash: ['#5C6248', '#7A7C5C'],
  dorsal: [
    {
      base: [92, 792],
      rays: 90,
      lengths: [14, 24, 36, 62, 96, 62, 38, 26, 16],
      leanDeg: [18, 28, 38],
    },
  ],
  anal: [
    { base: [280, 792], rays: 68, lengths: [22, 62, 96, 56, 36, 24, 16], leanDeg: [24, 28, 38] },
  ],
  pectoral: { at: [226, 14], lengths: [106, 108, 82, 46], fanDeg: [-10, 28] },
  pelvic: { at: [204, 114], root: 11, rays: 6, lengths: [46, 54, 32], fanDeg: [66, 36] },
  tail: { edge: '136,-126 122,-72 102,-26 99,0', rays: 19 },
});
