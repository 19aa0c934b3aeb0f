import { outlined, stroked } from '../fish/engine/burin';
import type { Point } from '../ink/geometry';
import { beside, curve, heading } from '../lure/parts/curve';
import { bead, engraved, graded } from '../lure/parts/engraving';
import { dots, gloss, groove, ribs, spaced, spray } from '../lure/parts/markings';
import { BLACK, ORANGE, type Wash } from '../lure/parts/palette';
import { sideView } from '../lure/parts/surface';
import { ellipse, faded, placed, plate, squashed } from '../lure/parts/svg';
import {
  createSpeckles,
  drawBristles,
  drawFilament,
  drawLimb,
  drawMirrored,
  drawSegments,
  drawShape,
  drawTube,
} from './anatomy';

/** Draws a tail fan that opens to the right of the origin. */
export function drawTailFan(length: number, spreadDeg: number, wash: Wash): string {
  const blade = drawTube(
    `M-8 0H${length}`,
    [0.1, 0.17, 0.2].map((ratio) => ratio * length),
    wash,
  );
  return [-1, 1, -0.5, 0.5, 0].map((ratio) => placed([0, 0], ratio * spreadDeg, blade)).join('');
}

/** Draws a claw 240 long that points right from its wrist at the origin. */
export function drawClaw(wash: Wash, hingeColour: string): string {
  return (
    drawTube('M104 22Q180 60 232 14', [19, 17, 11, 3], wash) +
    drawShape(
      'M-6 0C0 -40 70 -54 130 -44C180 -38 224 -26 242 0C200 -10 160 -10 134 4C130 30 110 42 76 42C30 42 -2 28 -6 0Z',
      wash,
      createSpeckles('#2E2418', 50, 2.6),
      dots(hingeColour, [[0.49, 0.74]], 15),
    )
  );
}

export function drawCrayfish(): string {
  const wash: Wash = ['#54401F', '#A27C44', '#8A6234', '#5E4424'];
  const legColour = '#A9783F';
  return plate(
    drawMirrored(
      drawLimb('420,50 396,122 350,168 312,182', [12, 9, 4], legColour),
      drawLimb('456,56 462,134 436,194 404,220', [12, 9, 4], legColour),
      drawLimb('496,58 534,128 548,190 532,228', [12, 9, 3], legColour),
      drawLimb('530,52 596,108 640,160 650,204', [12, 9, 3], legColour),
      drawLimb('390,44 322,104 252,122', [18, 24, 27], '#8A6234'),
      placed([256, 122], -4, squashed(-1.05, -1.1, drawClaw(wash, '#DCE8DC'))),
      drawFilament('M290 16C200 30 90 20 -30 56', 5, legColour),
      drawFilament('M280 6Q230 6 190 14', 3, legColour),
      bead([312, 32], 12, BLACK),
    ),
    placed([812, 0], 0, drawTailFan(128, 48, wash)),
    drawSegments('M520 0H850', [62, 66, 58, 42], 7, wash, gloss()),
    drawShape(
      'M254 0C300 -14 330 -46 390 -64C470 -84 570 -76 584 -40Q574 0 584 40C570 76 470 84 390 64C330 46 300 14 254 0Z',
      wash,
      createSpeckles('#2E2418', 110, 2.4),
      gloss(),
    ),
    groove('M404 -66Q468 0 404 66M438 -16Q510 -10 578 -22M438 16Q510 10 578 22'),
  );
}

export const CRAB_WASH: Wash = ['#3F5430', '#7C8F4A', '#66763A', '#4A5830'];

/** Draws the carapace from above, 400 wide and centred on the origin, with its front edge up. */
export function drawCrabShell(): string {
  const outline =
    'M-204 -20L-176 -30L-190 -58L-160 -58L-168 -88L-138 -82L-140 -112L-112 -100L-104 -128Q-78 -100 -54 -126Q-36 -146 -20 -128Q0 -154 20 -128Q36 -146 54 -126Q78 -100 104 -128L112 -100L140 -112L138 -82L168 -88L160 -58L190 -58L176 -30L204 -20C170 40 130 110 76 138Q0 152 -76 138C-130 110 -170 40 -204 -20Z';
  return (
    drawShape(
      outline,
      CRAB_WASH,
      createSpeckles('#26341E', 120, 6),
      createSpeckles('#DCD9A0', 70, 3.5),
    ) +
    groove(
      'M-58 -84Q-66 -20 -30 14Q0 26 30 14Q66 -20 58 -84M-30 14Q-58 56 -40 100M30 14Q58 56 40 100M-150 -16Q-100 -34 -56 -20M150 -16Q100 -34 56 -20',
      2,
    )
  );
}

export function drawShoreCrab(): string {
  const legColour = '#8F9650';
  const rightSide = [
    drawLimb('84,116 180,172 250,214 290,262', [21, 20, 15, 3], legColour),
    drawLimb('120,80 262,112 358,160 410,232', [22, 21, 14, 3], legColour),
    drawLimb('146,44 300,40 412,76 484,148', [22, 21, 14, 3], legColour),
    drawLimb('160,8 306,-34 416,-22 494,34', [21, 20, 13, 3], legColour),
    drawLimb('156,-20 252,-92 250,-156', [25, 30, 30], '#76853F'),
    placed([254, -152], 28, squashed(-0.86, 0.92, drawClaw(CRAB_WASH, '#C9B45C'))),
    bead([78, -124], 13, BLACK),
  ].join('');
  return plate(placed([500, 0], 0, rightSide, squashed(-1, 1, rightSide), drawCrabShell()));
}

export function drawFreshwaterShrimp(): string {
  const wash: Wash = ['#7C7648', '#B9AE78', '#D9CFA0', '#C2B684'];
  const legColour = '#D2C592';
  const path = 'M250 20C330 -170 690 -200 770 40Q786 100 750 150';
  const spine = curve(path);
  const legs = spaced([0.13, 0.56], 7).map((position, index) =>
    placed(
      beside(spine, position, 50),
      heading(spine, position) * 0.35,
      drawLimb(
        index < 4 ? '0,0 14,66 -8,118 -36,142' : '0,0 -14,76 14,140 48,176',
        [12, 8, 3],
        legColour,
      ),
    ),
  );
  const swimmerets = spaced([0.64, 0.8], 3).map((position) =>
    placed(
      beside(spine, position, 40),
      heading(spine, position) - 20,
      drawBristles('M0 30V84', 9, 14),
      drawLimb('0,0 0,40 0,84', [6, 2], legColour),
    ),
  );
  const sidePlates = spaced([0.56, 0.13], 7).map((position) =>
    placed(
      beside(spine, position, 30),
      heading(spine, position),
      drawTube('M0 0V64', [25, 25], ['#C9BE8A']),
    ),
  );
  return plate(
    ...legs,
    ...swimmerets,
    ...sidePlates,
    drawFilament('M170 -34C90 -50 20 -10 -10 60', 5, legColour),
    drawLimb('262,-8 214,-26 166,-35', [9, 6], legColour),
    drawFilament('M176 40Q110 60 90 130', 5, legColour),
    drawLimb('260,10 216,22 174,41', [9, 6], legColour),
    drawBristles('M750 146L690 214', 8, 20),
    drawLimb('756,136 722,180 688,216', [9, 3], legColour),
    drawLimb('756,126 706,150 668,160', [8, 3], legColour),
    drawSegments(
      path,
      [40, 62, 70, 68, 58, 40, 20],
      13,
      wash,
      dots(ORANGE, [[0.45, 0.5]], 16, 13),
      gloss(),
    ),
    bead([278, -24], 12, BLACK),
  );
}

export function drawWaterFlea(): string {
  const limbColour = '#D9D2A2';
  const antenna = [
    ...[
      'M-150 -96l-70 -6',
      'M-150 -96l-58 -44',
      'M-110 -70l-66 22',
      'M-64 -150l-42 -52',
      'M-64 -150l6 -62',
      'M-62 -100l40 -50',
    ].map((seta) => stroked(seta, 1.8) + drawBristles(seta, 9, 9)),
    drawLimb('-58,-46 -108,-70 -150,-96', [8, 4], limbColour),
    drawLimb('-58,-46 -62,-100 -64,-150', [8, 4], limbColour),
    drawLimb('30,20 -58,-46', [15, 11], limbColour),
  ];
  const shell = sideView(
    'M214 20C196 -50 262 -112 350 -112C430 -190 640 -180 730 -50L890 -52L744 -12C720 130 590 196 470 180C390 168 346 120 330 62C300 62 280 80 262 104C250 70 222 56 214 20Z',
  );
  const eggCentres: Point[] = [
    [520, -108],
    [572, -100],
    [620, -78],
    [560, -62],
    [662, -50],
  ];
  return plate(
    faded(0.6, placed([400, -90], 48, ...antenna)),
    engraved(shell, {
      wash: ['#CFCF9C', '#F1EDD0', '#EDE6C2', '#D6CE9C'],
      tone: graded(0.24, 0.04, 0.02, 0.04, 0.22),
    }),
    ...spaced([410, 570], 5).map((x) =>
      placed(
        [x, 36],
        0,
        drawBristles('M8 40L-8 96', 10, 20),
        drawLimb('0,0 10,46 -8,96', [9, 4], limbColour),
      ),
    ),
    drawTube(
      'M306 20C310 -60 400 -56 480 -24C570 6 670 10 650 104',
      [11, 16, 16, 13, 7],
      ['#6F8C3C', '#A5A64A'],
    ),
    ...eggCentres.map((centre) => bead(centre, 23, '#B9843C')),
    outlined(ellipse([420, -100], 20, 13), '#E2A484', 1.6),
    placed([330, -70], 0, ...antenna),
    bead([256, 4], 27, BLACK),
  );
}

function drawSwimmerets(roots: Point[], colour: string): string {
  const swimmeret =
    drawBristles('M-6 34L16 76', 8, 13) + drawLimb('0,0 -6,34 16,76', [7, 6, 2], colour);
  return roots.map((root) => placed(root, 0, swimmeret)).join('');
}

export function drawBrownShrimp(): string {
  const wash: Wash = ['#8A7654', '#C4B28A', '#DDD0AE', '#C2B088'];
  const legColour = '#D2C29A';
  const speckles = createSpeckles('#4A3A26', 260, 2.8);
  return plate(
    drawFilament('M200 6C20 0 -10 -150 200 -176S560 -170 720 -190', 4.5, legColour),
    drawFilament('M200 14C60 30 10 120 110 196', 4.5, legColour),
    drawFilament('M200 -16Q140 -50 96 -56', 3.5, legColour),
    ...[300, 340, 380, 420].map((x, index) =>
      placed([x, 36], 14 - index * 16, drawLimb('0,0 6,60 -30,112 -62,134', [7, 5, 2], legColour)),
    ),
    drawLimb('280,40 230,84 160,88 146,68', [9, 11, 12, 3], legColour),
    drawSwimmerets(
      [
        [490, 34],
        [548, 30],
        [606, 34],
        [662, 44],
        [714, 62],
      ],
      legColour,
    ),
    placed([836, 104], 48, drawTailFan(124, 26, ['#6A583C', '#B4A078'])),
    drawSegments(
      'M400 -10C560 -40 740 -30 850 120',
      [58, 62, 54, 36, 20],
      7,
      wash,
      speckles,
      gloss(),
    ),
    drawTube('M230 4L92 -4', [14, 20, 11], wash),
    drawShape(
      'M180 -26C260 -56 380 -76 462 -72Q490 -10 456 52C380 66 260 54 204 24Q210 -8 180 -26Z',
      wash,
      speckles,
      gloss(),
    ),
    bead([206, -34], 14, BLACK),
  );
}

export function drawKrill(): string {
  const wash: Wash = ['#E2A08C', '#F6DCCB', '#F8E9DA', '#EBC2AE'];
  const legColour = '#F0C8B4';
  const speckles = createSpeckles('#CC3A28', 60, 5);
  const swimmeretRoots: Point[] = [
    [510, 14],
    [574, 14],
    [636, 18],
    [696, 26],
    [752, 38],
  ];
  return plate(
    drawFilament('M190 -30Q80 -70 -20 -150', 4.5, legColour),
    drawFilament('M190 -24Q70 -40 -40 -80', 4.5, legColour),
    drawFilament('M190 -4Q60 10 -30 90', 4.5, legColour),
    ...spaced([250, 410], 6).map((x) =>
      placed(
        [x, 30],
        0,
        drawBristles('M10 62L-36 118L-76 132', 14, 16),
        drawLimb('0,0 10,62 -36,118 -76,132', [6, 4, 2], legColour),
      ),
    ),
    ...spaced([380, 456], 4).map((x) => drawBristles(`M${x} 36q16 16 8 44`, 10, 13, 70)),
    drawSwimmerets(swimmeretRoots, legColour),
    placed([864, 52], 24, drawTailFan(112, 20, wash)),
    drawSegments(
      'M420 -22C580 -44 740 -16 880 58',
      [50, 52, 44, 30, 16],
      7,
      wash,
      speckles,
      gloss(),
    ),
    drawShape(
      'M168 -44C260 -66 380 -84 470 -76Q496 -20 464 36C380 52 260 46 204 16Q206 -24 168 -44Z',
      wash,
      spray('#C9442E', [0.25, 0.6], [0.25, 0.65]),
      speckles,
      ribs([0.42, 0.46], 2),
      gloss(),
    ),
    ...swimmeretRoots.slice(0, 4).map(([x, y]) => bead([x + 24, y + 4], 7, '#58B4E4')),
    bead([186, -14], 27, BLACK),
  );
}
