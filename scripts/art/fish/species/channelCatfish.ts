import { band } from '../engine/markings';
import { spots } from '../engine/spots';
import { catfish } from '../plans/catfish';

/** Eight whiskers, an adipose fin, scattered black spots and a deeply forked tail. */
export const channelCatfish = catfish({
  back: '0,6 12,-8 70,-34 170,-68 290,-100 420,-92 580,-70 720,-46 795,-36 846,-39',
  belly: '6,21 44,40 130,64 250,90 390,100 540,80 700,48 795,36 846,39',
  wash: ['#46565E', '#788A8C', '#B2BAB0', '#DEDFD0', '#F8F5EA'],
  shade: 0.15,
  markings: [spots({ along: [0.28, 0.95], across: [0.2, 0.7], spacing: 42, radius: [2.4, 4.6] })],
  lateralLine: { trace: '208,-28 340,-12 600,-2 840,0' },
  head: { length: 212, cover: 'fleshy' },
  eye: { at: [84, -10], radius: 12, iris: '#D8D2A8' },
  mouth: { gape: '3,16 26,20 54,28', chin: [10, 21], upper: [8, 8, 6], lower: 7 },
  whiskers: [
    {
      trace: '40,17 84,46 130,104 204,138',
      farTrace: '12,12 -20,40 -32,96',
      width: 8,
      colour: '#3C4850',
    },
    {
      trace: '36,-14 44,-40 62,-58',
      farTrace: '24,-10 26,-36 38,-56',
      width: 4,
      colour: '#3C4850',
    },
    { trace: '34,35 30,60 36,84', farTrace: '24,28 14,52 16,76', width: 4.5, colour: '#A6ACA6' },
    { trace: '64,45 68,80 86,114', farTrace: '52,40 50,74 60,104', width: 4.5, colour: '#A6ACA6' },
  ],
  finWash: ['#909C98', '#68767C'],
  dorsal: [
    { base: [292, 356], spines: 1, rays: 6, lengths: [122, 112, 78, 42], leanDeg: [24, 58] },
  ],
  adipose: { base: [668, 722], height: 30 },
  anal: [{ base: [552, 748], rays: 26, lengths: [52, 90, 86, 68, 34], leanDeg: [24, 52] }],
  pectoral: { at: [204, 52], spines: 1, rays: 8, lengths: [124, 114, 84, 48], fanDeg: [14, 50] },
  pelvic: {
    at: [430, 91],
    lengths: [84, 90, 74, 50],
    fanDeg: [46, 10],
    wash: ['#CFCFC0', '#A5AAA2'],
  },
  tail: { edge: '160,-116 126,-58 56,0', markings: [band({ along: [0.92, 1], opacity: 0.5 })] },
});
