import { INK } from '../ink/drawing';
import { stamped } from './parts/blades';
import { engraved, SOFT } from './parts/engraving';
import { eye, fin, gills } from './parts/face';
import { hung, jigHook, treble } from './parts/hooks';
import { bars, flake, gloss, groove, spots, spray } from './parts/markings';
import { BLACK, CHARTREUSE, ORANGE, SILVER, WHITE, YELLOW, type Wash } from './parts/palette';
import { moulding, plug } from './parts/plug';
import { sheet, sideView, tube, type Range } from './parts/surface';
import { clipped, placed, plate, stroke } from './parts/svg';
import { eyelet, wire } from './parts/wire';

const PERCH: Wash = ['#3F5F33', '#86A24C', '#D9D672', '#F3EBB6', WHITE];

export function glideBait() {
  return plate(
    eyelet([-9, 0], 15),
    plug({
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

export function pullBait() {
  const tailPlate = stamped('M0 -10L130 -20Q146 0 130 20L0 10Z', { wash: SILVER }, 4);
  return plate(
    eyelet([-9, 28], 15),
    placed([836, 4], 24, tailPlate),
    plug({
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

export function tailBait() {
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
    plug({
      outline:
        'M0 0C6 -50 120 -100 250 -100C350 -100 440 -68 494 -42C504 -30 504 30 494 42C440 70 350 96 250 96C120 96 6 52 0 0Z',
      finish: {
        wash: ['#2F452B', '#5F7F3C', '#9DB257', '#E6E3A4', WHITE],
        detail: [spots('#F3EBB6', [0.42, 0.96], [0.16, 0.7], 7), ...moulding(0.32, 17)],
      },
      bellyHooks: [0.33, 0.82],
      hook: treble(160),
      tailHook: null,
    }),
    eye([72, -16], 22),
  );
}

export function hardSwimbait() {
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
    return clipped(cut, roach) + clipped(body.outline, stroke(cut, 3));
  });
  const hinges = joints.slice(1).map(([x]) => wire(`M${x - 30} -32h60M${x - 30} 32h60`, 6));
  const finColour = '#DD7350';
  return plate(
    eyelet([-8, 6], 14),
    ...[0.26, 0.66].map((along) => hung(body.at(along, 1), 66, treble(150))),
    fin('M820 -24Q900 -60 984 -112', 'M820 24Q900 60 984 112', finColour, 0.42),
    fin('M374 -104Q394 -150 430 -186', 'M478 -96L512 -126', '#B58F78', 0.1),
    fin('M664 60Q690 104 730 128', 'M760 38L790 64', finColour, 0.1),
    fin('M378 98Q396 140 436 164', 'M416 98L466 122', finColour),
    ...hinges,
    ...segments,
    fin('M204 42Q250 36 296 50', 'M200 58Q230 88 268 96', finColour),
    eye([74, -10], 21, '#E8683C'),
  );
}

export function softSwimbait() {
  const body = sideView(
    'M0 4C10 -44 150 -104 340 -106C540 -108 720 -48 870 -24C884 -16 884 20 870 26C720 50 560 108 340 106C160 104 10 56 0 4Z',
  );
  const finColour = '#A9B078';
  return plate(
    eyelet([-8, 0], 14),
    hung(body.at(0.33, 1), 56, treble(150)),
    placed([110, -50], 0, jigHook(330, 140, { gauge: 10 })),
    fin('M470 -92Q500 -140 540 -164', 'M590 -74L626 -104', finColour),
    fin('M730 -44Q750 -70 784 -72', 'M764 -38L788 -52', finColour),
    fin('M650 62Q676 112 716 132', 'M730 46L764 74', finColour),
    fin('M470 96Q492 136 534 150', 'M510 90L560 112', finColour),
    fin('M850 -22Q910 -50 968 -88', 'M850 24Q900 60 950 110', finColour, 0.06),
    engraved(tube('M970 -94Q976 10 950 118', [10, 21, 22, 12]), {
      wash: ['#76874C', finColour],
      tone: SOFT,
    }),
    engraved(body, {
      wash: ['#4A6238', '#93A566', '#E3E2C0', '#F1F1E6', WHITE],
      paint: [spray('#EC8E9A', [0.12, 1], [0.42, 0.6])],
      detail: [spots(INK, [0.24, 0.98], [0.08, 0.66], 4.6), gills(0.2), gloss()],
    }),
    fin('M214 46Q260 40 306 56', 'M210 62Q240 92 278 98', finColour),
    eye([74, -14], 20),
  );
}
