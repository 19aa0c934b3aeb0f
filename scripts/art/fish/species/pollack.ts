import { wormTracks } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** Bronze, with a jutting lower jaw, no barbel, and a dark lateral line arched over the pectoral. */
export const pollack = bonyFish({
  back: '0,0 18,-12 76,-38 160,-66 280,-94 410,-100 560,-80 720,-47 825,-27 882,-29',
  belly: '5,16 46,44 130,76 250,102 380,112 530,92 700,50 825,27 882,29',
  wash: ['#4C4A2A', '#8A733A', '#C4A560', '#E4D8B0', '#F7F3E4'],
  shade: 0.16,
  flushes: [
    wormTracks({
      along: [0.26, 1],
      across: [0.2, 0.68],
      size: 26,
      stretch: 1.5,
      cover: 0.26,
      colour: '#D18A2C',
      opacity: 0.55,
    }),
  ],
  lateralLine: { trace: '214,-42 290,-62 370,-54 450,-12 540,2 700,1 874,0', style: 'dark' },
  head: { length: 232, cover: 'round' },
  eye: { at: [88, -12], radius: 21, iris: '#DDBB58' },
  mouth: { gape: '17,-3 44,14 78,36', chin: [1, -1], upper: [7, 9, 13], lower: 11 },
  finWash: ['#9A8650', '#74683F'],
  dorsal: [
    { base: [290, 384], rays: 12, lengths: [72, 88, 58, 20], leanDeg: [26, 56] },
    { base: [408, 606], rays: 19, lengths: [58, 70, 54, 38, 16], leanDeg: [32, 56] },
    { base: [640, 786], rays: 17, lengths: [46, 58, 40, 16], leanDeg: [32, 58] },
  ],
  anal: [
    { base: [366, 618], rays: 27, lengths: [46, 72, 62, 44, 16], leanDeg: [30, 54] },
    { base: [646, 786], rays: 17, lengths: [42, 54, 38, 16], leanDeg: [30, 56] },
  ],
  pectoral: { at: [236, 20], rays: 13, lengths: [108, 112, 86, 48], fanDeg: [-4, 30] },
  pelvic: {
    at: [206, 88],
    root: 9,
    rays: 5,
    lengths: [50, 42, 28],
    fanDeg: [44, 20],
    wash: ['#DDC9A0', '#C9A878'],
  },
  tail: { edge: '114,-90 118,-70 104,-30 98,0', rays: 24 },
});
