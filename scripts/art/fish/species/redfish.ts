import { blotch } from '../engine/markings';
import { thornRow } from '../engine/thorns';
import { bonyFish } from '../plans/bonyFish';

/** Orange-red, with a huge eye, a knob on its jutting chin and fifteen dorsal spines. */
export const redfish = bonyFish({
  back: '0,6 20,-12 76,-56 160,-102 280,-138 400,-140 550,-110 690,-62 790,-36 866,-38',
  belly: '4,28 46,64 130,104 260,136 400,142 550,116 690,62 790,36 866,38',
  wash: ['#C23E24', '#E05A2E', '#EE8448', '#F4B486', '#FAE6D0'],
  shade: 0.11,
  markings: [
    blotch({ at: [252, -22], radii: [22, 26], softness: 0.8, opacity: 0.35 }),
    thornRow({ trace: '198,-8 198,34 184,66 160,84', count: 5, radius: 4 }),
  ],
  scales: { count: 68 },
  lateralLine: { trace: '256,-68 380,-72 540,-46 700,-10 860,0' },
  head: { length: 288, cover: 'pointed' },
  eye: { at: [104, -26], radius: 32, iris: '#EBC25A' },
  mouth: { gape: '15,-1 52,26 100,58', chin: [-3, 3], upper: [8, 13, 26], lower: 14 },
  finWash: ['#E8763E', '#DA4A2A'],
  dorsal: [
    { base: [262, 592], spines: 15, lengths: [38, 78, 80, 66, 48], leanDeg: [16, 34], notch: 0.3 },
    { base: [592, 756], rays: 14, lengths: [56, 88, 78, 40], leanDeg: [32, 52] },
  ],
  anal: [{ base: [598, 716], spines: 3, rays: 8, lengths: [44, 102, 92, 48], leanDeg: [22, 46] }],
  pectoral: { at: [276, 46], root: 32, rays: 17, lengths: [142, 182, 158, 82], fanDeg: [-8, 40] },
  pelvic: { at: [314, 129], spines: 1, rays: 6, lengths: [104, 126, 98, 64], fanDeg: [46, 14] },
  tail: { edge: '128,-102 134,-82 118,-36 108,0' },
});
