import { band } from '../engine/markings';
import { eelLike } from '../plans/eelLike';

/** The upper jaw is longer, the eye large, and the black-edged dorsal starts over the pectoral tip. */
export const conger = eelLike({
  back: '0,2 12,-10 56,-25 120,-38 220,-46 450,-48 750,-40 980,-27 1130,-13 1200,-2',
  belly: '8,14 46,28 120,42 220,48 450,50 750,40 980,27 1130,13 1200,2',
  swayDeg: [0, 0, 0, 12, 34, 26, -18, -54, -46, 0, 34, 26],
  wash: ['#3C4652', '#626E7A', '#959EA4', '#D2D4D0', '#F4F2E8'],
  shade: 0.24,
  lateralLine: { trace: '176,-16 400,-6 800,0 1180,0', style: 'pores' },
  head: { length: 172, cover: 'slit' },
  eye: { at: [56, -8], radius: 12, iris: '#DCDCC8' },
  mouth: { gape: '3,8 36,12 78,16', chin: [11, 13], upper: [6, 7, 5], lower: 7 },
  finWash: ['#929CA2', '#BCC2C2'],
  fringe: {
    from: { back: 250, belly: 480 },
    height: 34,
    rays: 200,
    markings: [band({ along: [0.76, 1], opacity: 0.95 })],
  },
  pectoral: { at: [178, 6], root: 16, rays: 10, lengths: [72, 78, 60, 36], fanDeg: [-18, 30] },
});
