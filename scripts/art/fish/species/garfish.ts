import { band } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** A green needle with a toothed beak, and dorsal and anal fins opposite each other by the tail. */
export const garfish = bonyFish({
  back: '0,5 20,2 90,-3 150,-13 210,-23 340,-29 560,-31 740,-26 860,-13 930,-11',
  belly: '4,8 90,13 150,18 210,24 340,31 560,33 740,27 860,13 930,11',
  wash: ['#1C6A6C', '#46A496', '#C4DCD2', '#EEF0E8', '#FAF8F2'],
  shade: 0.09,
  markings: [band({ along: [0.25, 1], across: [0.36, 0.43], colour: '#22587C', opacity: 0.55 })],
  lateralLine: { trace: '236,20 400,24 700,21 900,6' },
  head: { length: 232, cover: 'round' },
  eye: { at: [176, -2], radius: 11, iris: '#E2E2D0' },
  mouth: {
    gape: '18,-6 90,1 156,8',
    chin: [0, 6],
    upper: [2.5, 6, 10],
    lower: 4,
    teeth: { upper: [3, 4, 3, 4, 3, 4, 3, 4, 3, 3], lower: [3, 4, 3, 4, 3, 4, 3, 3, 3] },
  },
  finWash: ['#A8C2B8', '#7A9C9C'],
  dorsal: [{ base: [730, 860], rays: 17, lengths: [58, 32, 18, 17, 20], leanDeg: [36, 60] }],
  anal: [
    {
      base: [714, 860],
      rays: 20,
      lengths: [60, 34, 18, 16, 18],
      leanDeg: [36, 60],
      wash: ['#E0E6DC', '#BCCAC2'],
    },
  ],
  pectoral: { at: [236, 0], root: 11, rays: 8, lengths: [62, 54, 38, 24], fanDeg: [-12, 24] },
  pelvic: {
    at: [566, 29],
    root: 9,
    rays: 6,
    lengths: [46, 38, 24],
    fanDeg: [36, 10],
    wash: ['#E0E6DC', '#BCCAC2'],
  },
  tail: { edge: '72,-50 58,-24 38,-2 42,8 62,30 80,56', rays: 15 },
});
