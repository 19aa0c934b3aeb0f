import { finlets } from '../engine/finShapes';
import { band, bars } from '../engine/markings';
import { bonyFish } from '../plans/bonyFish';

/** A spindle with wavy black bars on a blue-green back, and five finlets above and below the wrist. */
export const mackerel = bonyFish({
  back: '0,6 16,-6 76,-33 170,-60 300,-80 440,-84 590,-68 730,-39 830,-14 880,-14',
  belly: '6,16 48,36 130,60 260,80 430,88 590,70 730,39 830,14 880,14',
  wash: ['#1F6672', '#3FA096', '#C2D8CC', '#F0ECE0', '#FAF6EE'],
  shade: 0.08,
  flushes: [
    band({
      along: [0.2, 0.95],
      across: [0.54, 0.68],
      feather: 0.08,
      colour: '#E6BFA8',
      opacity: 0.45,
    }),
  ],
  markings: [
    bars({
      at: Array.from({ length: 25 }, (_, bar) => 212 + bar * 26),
      widths: [14, 9],
      across: [0, 0.44],
      slant: -0.2,
      wave: 7,
      ragged: 5,
      opacity: 0.95,
    }),
  ],
  lateralLine: { trace: '204,-30 340,-24 480,-12 640,-8 870,0' },
  head: { length: 212, cover: 'round' },
  eye: { at: [76, -5], radius: 17, iris: '#DEE0D2' },
  mouth: { gape: '2,9 40,19 82,31', upper: [5, 7, 9], lower: 7 },
  finWash: ['#9CB0AE', '#6E8488'],
  dorsal: [
    { base: [290, 400], spines: 11, lengths: [78, 76, 44, 14], leanDeg: [22, 52], notch: 0.1 },
    { base: [572, 650], rays: 11, lengths: [46, 36, 22, 18], leanDeg: [32, 60] },
    ...finlets([676, 808], 5),
  ],
  anal: [
    {
      base: [586, 660],
      rays: 11,
      lengths: [44, 34, 22, 18],
      leanDeg: [32, 60],
      wash: ['#DEE0D8', '#B6C0BC'],
    },
    ...finlets([682, 810], 5),
  ],
  pectoral: { at: [214, 2], lengths: [94, 80, 56, 32], fanDeg: [0, 36] },
  tail: { edge: '124,-108 96,-54 46,0', wash: ['#62868A', '#465C68'] },
});
