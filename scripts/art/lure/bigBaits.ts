import { clipped, stroked } from '../fish/engine/burin';
import { INK } from '../ink/drawing';
import type { Point } from '../ink/geometry';
import { drawStampedMetal } from './parts/blades';
import { engraved, SOFT } from './parts/engraving';
import { eye, fin, gills } from './parts/face';
import { drawBellyHook, treble } from './parts/hooks';
import { bars, dots, flake, gloss, groove, spaced, spots, spray } from './parts/markings';
import { drawPaddleTailBody } from './parts/paddleTail';
import { BLACK, CHARTREUSE, ORANGE, SILVER, WHITE, YELLOW, type Wash } from './parts/palette';
import { moulding, drawPlug } from './parts/plug';
import { sheet, sideView, type Range } from './parts/surface';
import { placed, plate } from './parts/svg';
import { coil, eyelet, wire } from './parts/wire';

const PERCH: Wash = ['#3F5F33', '#86A24C', '#D9D672', '#F3EBB6', WHITE];

export function drawGlideBait() {
  return plate(
    eyelet([-9, 0], 15),
    drawPlug({
      outline:
        'M0 0C8 -50 150 -112 320 -112C490 -112 650 -58 740 -20C758 -10 758 10 740 20C650 60 490 104 320 104C150 104 8 52 0 0Z',
      finish: {
        wash: PERCH,
        paint: [bars('#22382A', [0.33, 0.84], 6), spray(ORANGE, [0.06, 0.7], [0.9, 1.3])],
        detail: moulding(0.22, 18),
      },
      bellyHooks: [0.38],
      hook: treble(180),
      ringRadius: 19,
    }),
    fin('M212 34Q260 18 306 26', 'M208 52Q240 76 280 82', '#EBA552'),
    eye([76, -16], 22, ORANGE),
  );
}

export function drawPullBait() {
  const tailPlate = drawStampedMetal('M0 -10L130 -20Q146 0 130 20L0 10Z', { wash: SILVER }, 4);
  return plate(
    eyelet([-9, 28], 15),
    placed([836, 4], 24, tailPlate),
    drawPlug({
      outline:
        'M0 28L120 -42C132 -49 150 -52 170 -52C400 -54 660 -44 860 -20C874 -16 874 14 860 18C660 42 400 52 160 50L20 46C8 45 0 38 0 28Z',
      finish: {
        wash: ['#25603A', '#5FB043', CHARTREUSE, YELLOW, ORANGE],
        paint: [bars(BLACK, [0.27, 0.9], 9, 0.8)],
        detail: [() => groove('M14 34Q110 14 166 -50', 1.8), gloss([0.22, 0.9])],
      },
      bellyHooks: [0.2, 0.53, 0.86],
      hook: treble(165),
      tailHook: null,
    }),
    eye([150, 8], 17),
  );
}

export function drawTailBait() {
  const pikeSpots = spaced([0.44, 0.94], 22).map((along, index): Point => [
    along,
    0.2 + ((index * 0.19) % 0.48),
  ]);
  const tail = sheet(
    'M470 -30C600 -30 700 30 800 20C880 10 890 -80 820 -96C780 -104 740 -90 706 -62',
    'M470 30C580 50 680 140 820 126C1010 100 1030 -150 860 -178C780 -190 720 -130 706 -62',
  );
  return plate(
    eyelet([-9, 0], 15),
    engraved(tail, {
      wash: ['#D9532A', ORANGE, '#FBC77E'],
      tone: SOFT,
      detail: [flake(INK, YELLOW), gloss([0.1, 0.8], 0.3)],
    }),
    drawPlug({
      outline:
        'M0 0C6 -50 120 -100 250 -100C350 -100 440 -68 494 -42C504 -30 504 30 494 42C440 70 350 96 250 96C120 96 6 52 0 0Z',
      finish: {
        wash: ['#2F452B', '#5F7F3C', '#9DB257', '#E6E3A4', WHITE],
        paint: [dots('#F6F0B4', pikeSpots, 13, 6)],
        detail: moulding(0.32, 17),
      },
      bellyHooks: [0.33, 0.82],
      hook: treble(160),
      tailHook: null,
    }),
    eye([72, -16], 22),
  );
}

export function drawHardSwimbait() {
  const body = sideView(
    'M0 6C20 -40 160 -112 340 -114C520 -116 700 -52 830 -28C842 -20 842 20 830 28C700 56 540 108 340 106C170 104 20 56 0 6Z',
  );
  const roach = engraved(body, {
    wash: ['#35535C', '#7FA0A6', '#D5E0DE', '#F1F1E6', WHITE],
    detail: moulding(0.2, 20),
  });
  const joints: Range[] = [
    [-80, 330],
    [344, 480],
    [494, 620],
    [634, 900],
  ];
  const segments = joints.map(([from, to]) => {
    const cut = `M${from + 30} -130Q${from - 34} 0 ${from + 30} 130H${to + 12}Q${to - 16} 0 ${to + 12} -130Z`;
    return clipped(cut, roach) + clipped(body.outline, stroked(cut, 3));
  });
  const hinges = joints.slice(1).map(([x]) => wire(`M${x - 30} -32h60M${x - 30} 32h60`, 6));
  const finColour = '#DD7350';
  return plate(
    eyelet([-8, 6], 14),
    ...[0.23, 0.63].map((along) => drawBellyHook(body.at(along, 1), treble(150))),
    fin('M820 -24Q900 -60 984 -112', 'M820 24Q900 60 984 112', finColour, 0.42),
    fin('M374 -104Q394 -150 430 -186', 'M460 -98L492 -130', '#B58F78', 0.1),
    fin('M664 60Q690 104 730 128', 'M760 38L790 64', finColour, 0.1),
    fin('M378 98Q396 140 436 164', 'M416 98L466 122', finColour),
    ...hinges,
    ...segments,
    fin('M204 42Q250 36 296 50', 'M200 58Q230 88 268 96', finColour),
    eye([74, -10], 21, '#E8683C'),
  );
}

/** On a screw-in harness, with both trebles pinned under the belly. */
export function drawSoftSwimbait() {
  const body = sideView(
    'M0 4C10 -44 150 -104 340 -106C540 -108 720 -40 880 -20V22C720 42 560 108 340 106C160 104 10 56 0 4Z',
  );
  const finColour = '#B4BA84';
  return plate(
    eyelet([-22, 4], 15),
    coil('M-6 4H10', 11),
    wire('M-16 18C10 100 90 134 220 140L470 152', 3),
    coil('M-11 32L0 56', 5),
    fin('M370 -98Q400 -150 440 -176', 'M500 -88L536 -118', finColour),
    fin('M700 -44Q720 -74 756 -76', 'M738 -38L762 -54', finColour),
    fin('M660 56Q690 96 730 112', 'M740 40L774 62', finColour),
    placed([230, 140], 6, treble(160)),
    placed([480, 152], -7, treble(160)),
    drawPaddleTailBody(body, 180, {
      wash: ['#4A6238', '#93A566', '#E3E2C0', '#F1F1E6', WHITE],
      paint: [spray('#EC8E9A', [0.12, 0.88], [0.42, 0.6])],
      detail: [spots(INK, [0.24, 0.9], [0.08, 0.66], 4.6), gills(0.2), gloss()],
    }),
    fin('M214 40Q260 32 306 44', 'M210 56Q240 82 278 88', finColour),
    eye([74, -14], 20),
  );
}
