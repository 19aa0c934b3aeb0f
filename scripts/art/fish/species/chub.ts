import { band } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** A broad blunt head, a big pale-lipped mouth, dark-edged scales and a bulging anal fin. */
export const chub = bonyFish({
  back: '0,4 9,-18 56,-48 150,-78 280,-102 420,-108 570,-90 700,-60 790,-45 850,-47',
  belly: '8,26 50,52 150,80 280,102 430,108 580,90 710,56 790,45 850,47',
  wash: ['#3E4A3C', '#7C8260', '#C2B47C', '#E2D8AC', '#F7F2DE'],
  shade: 0.14,
  scales: { count: 42, edging: 1.65 },
  lateralLine: { trace: '206,-24 300,12 450,30 640,20 844,0', style: 'pores' },
  head: { length: 214, cover: 'round' },
  eye: { at: [70, -17], radius: 15, iris: '#DCC878' },
  mouth: { gape: '1,9 30,18 62,36', upper: [11, 11, 8], lower: 10, colour: '#E8DFC2' },
  finWash: ['#7C8270', '#4C565C'],
  dorsal: [{ base: [440, 532], rays: 10, lengths: [116, 116, 92, 52], leanDeg: [26, 52] }],
  anal: [
    {
      base: [618, 702],
      rays: 10,
      lengths: [86, 102, 88, 48],
      leanDeg: [24, 50],
      wash: ['#E7B27E', '#DB6438'],
    },
  ],
  pectoral: {
    at: [210, 56],
    lengths: [122, 124, 98, 54],
    fanDeg: [12, 46],
    wash: ['#C5BA8E', '#A59468'],
  },
  pelvic: {
    at: [418, 100],
    lengths: [102, 108, 88, 56],
    fanDeg: [44, 10],
    wash: ['#E7B27E', '#DB6438'],
  },
  tail: {
    edge: '146,-116 150,-100 128,-52 92,0',
    markings: [band({ along: [0.85, 1], feather: 0.1, opacity: 0.5 })],
  },
});
