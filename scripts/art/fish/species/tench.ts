import { bonyFish } from '../plans/bonyFish';

/** Olive with tiny scales, a small red eye, one small barbel and dark paddle-shaped fins. */
export const tench = bonyFish({
  back: '0,10 10,-12 60,-50 150,-92 280,-126 410,-134 560,-110 690,-72 780,-58 852,-60',
  belly: '8,30 50,58 150,94 280,120 420,126 570,106 690,70 780,58 852,60',
  wash: ['#33452A', '#55662C', '#83862F', '#B7A53E', '#E3C466'],
  shade: 0.26,
  scales: { count: 100 },
  lateralLine: { trace: '214,-36 320,-4 500,10 700,4 846,0' },
  head: { length: 222, cover: 'round' },
  eye: { at: [78, -14], radius: 12, iris: '#DE3F22' },
  mouth: { gape: '1,16 18,21 36,34', upper: [10, 9, 7], lower: 9, colour: '#C2AC58' },
  barbels: [{ trace: '35,33 38,46 45,58', width: 5, colour: '#C2AC58' }],
  finWash: ['#66703A', '#4A5238'],
  dorsal: [{ base: [440, 548], rays: 10, lengths: [98, 134, 132, 106, 58], leanDeg: [20, 56] }],
  anal: [{ base: [618, 696], rays: 9, lengths: [80, 114, 114, 92, 52], leanDeg: [16, 52] }],
  pectoral: { at: [218, 68], root: 24, lengths: [104, 132, 130, 106, 62], fanDeg: [6, 52] },
  pelvic: { at: [420, 116], root: 24, lengths: [100, 128, 126, 104, 66], fanDeg: [56, 10] },
  tail: { edge: '108,-116 140,-104 149,-58 138,0' },
});
