import { bonyFish } from '../plans/bonyFish';

/** A long cylinder with netted scales, a low-set eye, a short dorsal fin and no barbels. */
export const grassCarp = bonyFish({
  back: '0,6 10,-14 60,-42 160,-74 300,-97 440,-102 600,-84 730,-57 800,-47 852,-49',
  belly: '8,24 50,48 150,78 290,102 450,108 600,90 730,57 800,47 852,49',
  wash: ['#4F5838', '#8A8C56', '#BDB77E', '#DEDAB2', '#F5F1DC'],
  shade: 0.14,
  scales: { count: 40, edging: 1.55 },
  lateralLine: { trace: '190,-20 300,12 480,20 680,8 846,0', style: 'pores' },
  head: { length: 198, cover: 'round' },
  eye: { at: [62, 4], radius: 12, iris: '#D9C47A' },
  mouth: { gape: '1,12 18,16 38,27', chin: [4, 15], upper: [7, 7, 5], lower: 6 },
  finWash: ['#8F9068', '#6E7460'],
  dorsal: [{ base: [420, 510], rays: 9, lengths: [116, 116, 88, 50], leanDeg: [26, 54] }],
  anal: [
    {
      base: [664, 736],
      rays: 9,
      lengths: [92, 92, 70, 42],
      leanDeg: [28, 52],
      wash: ['#BDB88C', '#96977A'],
    },
  ],
  pectoral: {
    at: [196, 56],
    lengths: [126, 124, 96, 54],
    fanDeg: [12, 46],
    wash: ['#BDB88C', '#96977A'],
  },
  pelvic: {
    at: [452, 100],
    lengths: [102, 98, 78, 52],
    fanDeg: [42, 8],
    wash: ['#CBC69E', '#A9A886'],
  },
  tail: { edge: '138,-118 152,-104 130,-54 88,0' },
});
