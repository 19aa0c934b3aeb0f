import { INK } from '../ink/drawing';
import type { Point } from '../ink/geometry';
import { bead } from './parts/engraving';
import { eye, gills } from './parts/face';
import { treble } from './parts/hooks';
import { lip } from './parts/lip';
import { bars, dots, gloss, scales, spaced, spots, spray, stripe } from './parts/markings';
import { BLACK, ORANGE, PINK, RED, STEEL, WHITE, type Wash } from './parts/palette';
import { moulding, drawPlug } from './parts/plug';
import { faded, placed, plate } from './parts/svg';
import { eyelet, wire } from './parts/wire';

export function drawFloatingMinnow() {
  return plate(
    lip([78, 40], 128, 88, 46),
    eyelet([-8, 4]),
    drawPlug({
      outline:
        'M0 0C4 -28 90 -52 230 -54C420 -56 620 -32 770 -13C782 -10 782 9 770 12C620 32 420 58 230 56C100 54 4 30 0 0Z',
      finish: {
        wash: [BLACK, '#7E8E9E', '#DDE5E9', '#EEF2F1', WHITE, WHITE],
        paint: [spray(RED, [0.05, 0.17], [0.84, 1.3], 5)],
        detail: moulding(0.18, 13),
      },
      bellyHooks: [0.38],
      hook: treble(145),
    }),
    eye([58, -8], 14),
  );
}

export function drawSuspendingMinnow() {
  const castingWeights = () =>
    faded(0.55, ...[330, 364, 398].map((x) => bead([x, 30], 15, '#8795A3')));
  return plate(
    lip([56, 28], 146, 92, 42),
    eyelet([-8, 6]),
    drawPlug({
      outline:
        'M0 6C30 -22 120 -58 250 -62C420 -66 620 -30 790 -8C800 -6 800 12 790 14C640 34 460 60 280 58C150 56 30 36 0 6Z',
      finish: {
        wash: ['#27558C', '#5E9BD0', '#CBE0EC', '#EEF2F1', WHITE],
        paint: [spray(ORANGE, [0.04, 0.6], [0.88, 1.3], 6), castingWeights],
        detail: [...moulding(0.21), stripe(INK, [0.25, 1], 0.46, 0.025)],
      },
      bellyHooks: [0.27, 0.61],
      hook: treble(140),
    }),
    eye([70, -4], 16, '#E4EBEE'),
  );
}

export function drawSinkingMinnow() {
  const parrMarks = spaced([0.36, 0.88], 7).map((along): Point => [along, 0.5]);
  return plate(
    lip([62, 46], 132, 84, 52),
    eyelet([-10, 12], 16),
    drawPlug({
      outline:
        'M0 12C24 -34 130 -92 270 -94C420 -96 580 -44 700 -16C714 -12 714 14 700 18C560 50 420 84 260 82C130 80 20 50 0 12Z',
      finish: {
        wash: ['#5B5A30', '#A99A4E', '#EBD189', '#F7EBC4', WHITE],
        paint: [spray('#E9907F', [0.26, 1], [0.46, 0.58], 6), dots('#68788F', parrMarks, 13, 24)],
        detail: [spots(INK, [0.28, 0.95], [0.08, 0.36], 4.5), ...moulding(0.24)],
      },
      bellyHooks: [0.42],
      hook: treble(170),
      ringRadius: 21,
    }),
    eye([76, -4], 21),
  );
}

export function drawDeepDivingMinnow() {
  return plate(
    lip([26, 24], 167, 200, 74),
    placed([-56, 44], -17, wire('M0 0V-10'), eyelet([0, -22])),
    drawPlug({
      outline:
        'M0 16C10 -20 100 -66 230 -70C380 -74 520 -24 630 20C642 26 636 42 624 40C500 28 380 42 240 44C120 46 10 48 0 16Z',
      finish: {
        wash: ['#4B2F72', '#9468B8', '#E2DAEC', WHITE, '#F5E58C'],
        paint: [bars('#3A2660', [0.32, 0.84], 6), spray(PINK, [0, 0.2], [0.75, 1.3])],
        detail: moulding(0.2, 14),
      },
      bellyHooks: [0.42],
      hook: treble(140),
    }),
    eye([58, -2], 15, RED),
  );
}

export function drawJointedMinnow() {
  const wash: Wash = ['#D9532A', ORANGE, '#F1CB62', '#F8E7A8', WHITE];
  const hook = treble(150);
  return plate(
    lip([76, 42], 130, 96, 52),
    eyelet([-8, 4]),
    eyelet([448, 0]),
    placed(
      [462, 0],
      -11,
      eyelet([4, 0]),
      drawPlug({
        outline:
          'M14 0C16 -24 26 -46 44 -48C130 -44 220 -28 300 -14C312 -10 312 10 300 14C220 28 130 44 44 48C26 46 16 24 14 0Z',
        finish: { wash, detail: [scales([0.08, 0.95]), gloss()] },
        bellyHooks: [],
        hook,
      }),
    ),
    drawPlug({
      outline:
        'M0 0C4 -32 100 -60 240 -62C310 -62 370 -58 412 -53C428 -48 436 -22 438 0C436 22 428 48 412 53C370 60 310 64 240 64C100 62 4 34 0 0Z',
      finish: { wash, detail: moulding(0.33) },
      bellyHooks: [0.62],
      hook,
      tailHook: null,
    }),
    eye([60, -8], 16),
  );
}

export function drawCoastalWobbler() {
  return plate(
    eyelet([-8, 0]),
    drawPlug({
      outline:
        'M0 0C20 -20 140 -34 300 -44C460 -54 620 -56 760 -14C774 -8 774 8 760 14C660 50 520 52 380 42C200 30 20 22 0 0Z',
      finish: {
        wash: ['#2F5D45', '#76A262', '#DCE6C8', WHITE, '#F5D9D4'],
        paint: [stripe('#9CC7D8', [0.18, 1], 0.5, 0.14), spray(ORANGE, [0.92, 1], [-0.3, 1.3])],
        detail: [spots(INK, [0.22, 0.92], [0.12, 0.45], 3.4), gills(0.17), gloss([0.25, 0.88])],
      },
      bellyHooks: [],
      hook: treble(165),
      ringRadius: 21,
    }),
    eye([66, -3], 11),
  );
}

export function drawSeaMinnow() {
  const sardineSpots = spaced([0.27, 0.66], 7).map((along): Point => [along, 0.38]);
  return plate(
    lip([34, 22], 116, 46, 30),
    eyelet([-8, -6], 11),
    drawPlug({
      outline:
        'M0 -6C20 -28 130 -44 300 -46C500 -48 700 -34 850 -14C862 -11 862 9 850 12C700 32 500 46 300 44C160 43 70 36 28 26C14 20 4 8 0 -6Z',
      finish: {
        wash: ['#1F6272', '#58AEB4', '#D8E9EA', WHITE, '#F3C6CF'],
        detail: [...moulding(0.16, 12), dots(INK, sardineSpots, 5.5)],
      },
      bellyHooks: [0.26, 0.6],
      hook: treble(128, STEEL),
      ringRadius: 15,
    }),
    eye([56, -6], 14, '#E4EBEE'),
  );
}
