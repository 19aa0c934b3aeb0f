import { eelLike } from '../plans/eelLike';

/** The lower jaw juts, the eye is small and the dorsal fin starts far behind the pectoral fin. */
export const eel = eelLike({
  back: '0,3 12,-6 50,-18 110,-30 200,-35 450,-38 750,-35 980,-26 1130,-14 1210,-2',
  belly: '5,12 40,22 110,32 200,36 450,40 750,35 980,26 1130,14 1210,2',
  swayDeg: [0, 0, 0, -26, -30, 10, 54, 58, 14, -34, -40, -12],
  wash: ['#39442C', '#5C6634', '#94903F', '#D2BE5E', '#EDE0A0'],
  shade: 0.28,
  lateralLine: { trace: '150,-10 400,-3 800,0 1190,0' },
  head: { length: 146, cover: 'slit' },
  eye: { at: [42, -5], radius: 6.5, iris: '#DDC468' },
  mouth: { gape: '8,2 28,7 54,11', chin: [1, 3], upper: [4, 5, 4], lower: 6 },
  finWash: ['#7C8042', '#A5A060'],
  fringe: { from: { back: 390, belly: 550 }, height: 30, rays: 190 },
  pectoral: { at: [152, 4], root: 14, rays: 10, lengths: [36, 50, 50, 34], fanDeg: [-30, 34] },
});
