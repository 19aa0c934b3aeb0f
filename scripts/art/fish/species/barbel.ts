import { bonyFish } from '../plans/bonyFish';

/** A flat belly, a long snout, four barbels at an underslung mouth and a tall, pointed dorsal fin. */
export const barbel = bonyFish({
  back: '0,26 10,6 56,-24 130,-56 260,-90 400,-104 560,-80 700,-48 790,-35 846,-37',
  belly: '6,40 40,53 130,70 270,88 430,92 580,74 710,46 790,35 846,37',
  wash: ['#4F5232', '#8A7C3E', '#C4A252', '#E3CC8C', '#F7F0D8'],
  shade: 0.17,
  scales: { count: 58 },
  lateralLine: { trace: '208,-16 320,-4 520,2 840,0', style: 'pores' },
  head: { length: 216, cover: 'round' },
  eye: { at: [100, -14], radius: 11, iris: '#DDBB58' },
  mouth: {
    gape: '14,46 34,45 58,53',
    chin: [24, 51],
    upper: [11, 11, 8],
    lower: 10,
    colour: '#E6C79A',
  },
  barbels: [
    { trace: '12,38 4,60 8,86', width: 7, colour: '#E6C79A' },
    { trace: '56,51 64,78 84,102', width: 8, colour: '#E6C79A' },
  ],
  finWash: ['#D6A468', '#CE6C42'],
  dorsal: [
    {
      base: [396, 496],
      spines: 1,
      rays: 9,
      lengths: [146, 104, 62, 46],
      leanDeg: [22, 50],
      wash: ['#8F8248', '#86704C'],
    },
  ],
  anal: [{ base: [636, 698], rays: 7, lengths: [112, 104, 72, 42], leanDeg: [32, 52] }],
  pectoral: { at: [214, 62], lengths: [138, 130, 98, 56], fanDeg: [16, 52] },
  pelvic: { at: [428, 85], lengths: [118, 108, 82, 54], fanDeg: [46, 10] },
  tail: {
    edge: '164,-122 132,-62 86,-14 80,2 92,22 136,68 150,100 138,110',
    wash: ['#94824A', '#A06E46', '#B8623E'],
  },
});
