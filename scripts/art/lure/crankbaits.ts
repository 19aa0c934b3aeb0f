import { INK } from '../ink/drawing';
import { bead, POLISHED } from './parts/engraving';
import { eye, fin, gills } from './parts/face';
import { drawHangingHook, treble } from './parts/hooks';
import { lip } from './parts/lip';
import { dots, gloss, ribs, scales, spots, spray } from './parts/markings';
import { BLACK, BLUE, ORANGE, RED, SILVER, WHITE, YELLOW } from './parts/palette';
import { moulding, drawPlug } from './parts/plug';
import { faded, plate } from './parts/svg';
import { eyelet } from './parts/wire';

export function drawSquarebillCrankbait() {
  return plate(
    lip([42, 52], 136, 118, 104, 'square'),
    drawHangingHook([0, 8], 190, '', 20),
    drawPlug({
      outline:
        'M0 10C0 -60 90 -130 220 -130C360 -130 480 -50 560 -14C578 -4 576 22 558 28C460 66 350 116 220 114C100 112 0 76 0 10Z',
      finish: {
        wash: [BLACK, '#9DB23E', '#DEE654', '#EEEE86', '#F6F0B4'],
        paint: [spray(ORANGE, [0.08, 0.55], [0.88, 1.3]), dots(BLACK, [[0.47, 0.4]], 19)],
        detail: moulding(0.29, 22),
      },
      bellyHooks: [0.42],
      hook: treble(175),
      ringRadius: 20,
    }),
    eye([76, -22], 26, RED),
  );
}

export function drawDeepCrankbait() {
  return plate(
    lip([24, 30], 164, 290, 124),
    drawHangingHook([-92, 62], -125, '', 19),
    drawPlug({
      outline:
        'M0 14C0 -56 80 -124 190 -124C320 -124 420 -40 500 8C516 20 510 42 492 44C400 60 310 98 190 96C90 94 0 70 0 14Z',
      finish: {
        wash: ['#5C211C', '#B93526', '#E2542F', ORANGE, YELLOW],
        detail: [ribs([0.34, 0.84], 6, 34, 3.6), spots(INK, [0.2, 0.9], [0.1, 0.6], 3.6), gloss()],
      },
      bellyHooks: [0.42],
      hook: treble(165),
      ringRadius: 19,
    }),
    eye([68, -20], 24),
  );
}

export function drawMicroCrankbait() {
  return plate(
    lip([48, 74], 134, 135, 100),
    eyelet([-16, 10], 24),
    drawPlug({
      outline:
        'M0 8C0 -76 80 -132 180 -132C290 -132 380 -70 420 -20C432 -4 432 18 418 32C360 90 280 124 180 124C80 124 0 84 0 8Z',
      finish: {
        wash: ['#5B4226', '#B08240', '#EBC664', '#F8E7A8', WHITE],
        paint: [
          dots(
            RED,
            [
              [0.56, 0.58],
              [0.69, 0.52],
              [0.82, 0.6],
            ],
            11,
          ),
        ],
        detail: [spots(INK, [0.5, 0.94], [0.1, 0.46], 8), gills(0.38), gloss()],
      },
      bellyHooks: [0.5],
      hook: treble(185),
      ringRadius: 27,
    }),
    eye([80, -22], 35, ORANGE),
  );
}

export function drawLiplessCrankbait() {
  const rattles = () => faded(0.5, ...[250, 288, 326].map((x) => bead([x, 58], 16, '#8795A3')));
  return plate(
    drawHangingHook([214, -112], -112, '', 20),
    fin('M300 -100L372 -152', 'M500 -46L524 -70', '#8FB6D6', 0.1),
    drawPlug({
      outline:
        'M0 22C20 -16 130 -84 210 -112C250 -124 300 -116 350 -100L650 -6C666 0 666 20 650 26C520 66 380 108 250 108C140 108 20 66 0 22Z',
      finish: {
        wash: SILVER,
        tone: POLISHED,
        paint: [spray(BLUE, [0, 1], [-0.3, 0.2]), spray(RED, [0.04, 0.28], [0.88, 1.3]), rattles],
        detail: [scales([0.33, 0.96], 20), gills(0.26), dots(INK, [[0.42, 0.36]], 15)],
      },
      bellyHooks: [0.34],
      hook: treble(160),
      ringRadius: 19,
    }),
    eye([84, 8], 23, RED),
  );
}
