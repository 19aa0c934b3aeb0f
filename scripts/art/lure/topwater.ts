import { outlined } from '../fish/engine/burin';
import { INK } from '../ink/drawing';
import type { Point } from '../ink/geometry';
import { drawPropeller, drawStampedMetal } from './parts/blades';
import { drawHair, drawSkirt } from './parts/bunches';
import { bead, engraved, FLAT, graded, SOFT } from './parts/engraving';
import { eye } from './parts/face';
import { drawFeather } from './parts/feathers';
import { drawWhipping } from './parts/flyTying';
import { bentHook, drawHangingHook, drawBellyHook, treble } from './parts/hooks';
import {
  bars,
  dots,
  gloss,
  groove,
  ribs,
  scales,
  spaced,
  spots,
  spray,
  stripe,
} from './parts/markings';
import {
  BLACK,
  BLACK_NICKEL,
  CHARTREUSE,
  GREEN,
  ORANGE,
  PEARL,
  RED,
  SILVER,
  SOLDER,
  STEEL,
  WHITE,
  YELLOW,
} from './parts/palette';
import { drawPlug } from './parts/plug';
import { ball, sheet, sideView } from './parts/surface';
import { ellipse, placed, plate, squashed, upsideDown } from './parts/svg';
import { coil, eyelet, wire } from './parts/wire';

function drawFeatheredTreble(length: number): string {
  return [
    treble(length),
    drawFeather(`M40 0Q130 -10 ${length * 1.55} -34`, [4, 18, 20, 4], WHITE),
    drawFeather(`M40 0Q130 8 ${length * 1.5} 30`, [4, 18, 20, 4], WHITE),
    drawHair({
      upper: 'M40 -6Q80 -26 150 -26',
      lower: 'M40 6Q80 26 150 26',
      wash: [RED],
      count: 20,
    }),
    drawWhipping('M20 0H58', [10, 13], RED),
  ].join('');
}

export function drawPopper() {
  const body = sheet(
    'M0 -84C70 -78 120 -96 220 -92C360 -86 500 -44 590 -14',
    'M34 78C90 70 130 88 220 86C360 82 500 44 590 14',
  );
  const cup = engraved(ball([0, 0], 82), {
    wash: ['#7E211C', RED, '#F07A5C'],
    tone: graded(0.7, 0.45, 0.2, 0.06),
    edgeWidth: 5,
  });
  return plate(
    drawBellyHook(body.at(0.4, 1), treble(170), 19),
    drawHangingHook([594, 0], 6, drawFeatheredTreble(170), 19),
    outlined(ellipse([588, 0], 10, 14), '#D5E0DE', 3),
    engraved(body, {
      wash: [BLACK, '#7E9A94', '#DDE5E0', WHITE, WHITE],
      detail: [scales([0.3, 0.97], 18), ribs([0.2, 0.25], 2, 26, 2), gloss()],
    }),
    placed([17, -3], -12, squashed(0.46, 1, cup)),
    wire('M22 6H-16', 6),
    eyelet([-36, 6], 16),
    eye([98, -26], 23),
  );
}

export function drawWalkingBait() {
  return plate(
    eyelet([-9, 14], 14),
    drawPlug({
      outline:
        'M0 4C0 -36 110 -62 340 -64C560 -66 700 -44 760 -24C786 -14 786 14 760 24C700 44 560 66 340 64C110 62 0 42 0 4Z',
      finish: {
        wash: ['#CDBF98', '#F3EACB', WHITE, '#EFE4C4'],
        tone: SOFT,
        paint: [spray(RED, [0.02, 0.16], [0.8, 1.3], 6), bars('#B9A878', [0.26, 0.86], 12, 0.7)],
        detail: [gloss()],
      },
      bellyHooks: [0.27, 0.6],
      hook: treble(150),
    }),
    eye([70, -10], 19),
  );
}

export function drawPropBait() {
  const frogSpots = spaced([0.27, 0.85], 7).map((along, index): Point => [
    along,
    index % 2 ? 0.3 : 0.54,
  ]);
  const body = sideView(
    'M70 0C74 -40 200 -70 350 -70C500 -70 650 -36 660 0C650 36 500 70 350 70C200 70 74 40 70 0Z',
  );
  return plate(
    wire('M-2 0H734', 5),
    eyelet([-20, 0], 15),
    drawHangingHook([740, 0], 6, treble(160)),
    drawBellyHook(body.at(0.42, 1), treble(160)),
    engraved(body, {
      wash: ['#2F5D35', '#63A047', '#B7CB55', YELLOW, '#F8E7A8'],
      paint: [dots(YELLOW, frogSpots, 21, 14), dots(BLACK, frogSpots, 13, 8)],
      detail: [gloss()],
    }),
    ...[32, 698].map((x) => drawPropeller([x, 0])),
    ...[60, 670].map((x) => bead([x, 0], 12, SOLDER)),
    eye([136, -10], 17),
  );
}

/** Seen from above, where both points of the double hook lie against the body. */
export function drawHollowFrog() {
  const body = sideView(
    'M0 0C0 -34 60 -76 150 -100C250 -128 380 -138 460 -112C530 -90 566 -46 566 0C566 46 530 90 460 112C380 138 250 128 150 100C60 76 0 34 0 0Z',
  );
  const blotches: Point[] = [
    [0.4, 0.32],
    [0.43, 0.7],
    [0.54, 0.62],
    [0.56, 0.36],
    [0.68, 0.66],
    [0.71, 0.37],
    [0.84, 0.6],
    [0.86, 0.36],
  ];
  const leg = drawSkirt({
    upper: 'M520 -62C660 -100 780 -170 940 -200',
    lower: 'M530 -40C680 -56 800 -70 980 -70',
    wash: [GREEN, CHARTREUSE, WHITE],
    count: 16,
    wave: 12,
  });
  const side = [
    bentHook('M566 -8C630 -14 640 -84 560 -96L372 -112', { gauge: 11, metal: STEEL }),
    bead([138, -76], 40, '#6FAE4A'),
    eye([134, -82], 23, ORANGE),
  ].join('');
  return plate(
    eyelet([-12, 0], 17, BLACK_NICKEL),
    leg,
    upsideDown(leg),
    engraved(body, {
      wash: ['#E3E58C', '#7FB850', '#4E9444', '#7FB850', '#E3E58C'],
      tone: SOFT,
      paint: [
        stripe('#DCE58A', [0.2, 1], 0.5, 0.04),
        dots('#DCE58A', blotches, 30, 21),
        dots('#27402A', blotches, 24, 15),
      ],
      detail: [spots(INK, [0.06, 0.96], [0.05, 0.95], 4), gloss([0.34, 0.66], 0.18)],
    }),
    side,
    upsideDown(side),
    outlined(ellipse([562, 0], 9, 22), BLACK),
  );
}

/** Seen from above, with its wings spread as they are on the retrieve. */
export function drawSurfaceCrawler() {
  const wing = drawStampedMetal(
    'M0 -20L40 -26C80 -66 170 -76 214 -46C240 -24 232 24 200 36C140 54 70 40 0 20Z',
    {
      wash: SILVER,
      detail: [() => groove('M176 -58Q206 -10 172 42', 1.8)],
    },
    4,
  );
  const side = [
    placed([196, -86], -52, wing),
    placed(
      [150, -66],
      -4,
      drawStampedMetal('M0 -17H120Q134 0 120 17H0Q-14 0 0 -17Z', { wash: SILVER, tone: FLAT }, 3),
    ),
    coil('M180 -84L226 -87', 8, 6),
    ...[160, 258].map((x) => bead([x, -56 - x / 14], 8, SOLDER)),
    eye([72, -46], 21, WHITE),
  ].join('');
  return plate(
    eyelet([-10, 0], 17),
    drawHangingHook([380, 78], 34, treble(175), 19),
    drawPlug({
      outline:
        'M0 0C0 -66 90 -100 230 -100C390 -100 580 -60 620 -24C634 -10 634 10 620 24C580 60 390 100 230 100C90 100 0 66 0 0Z',
      finish: {
        wash: PEARL,
        tone: SOFT,
        paint: [spray(RED, [-0.1, 0.2], [-0.6, 1.6], 3)],
        detail: [gloss([0.08, 0.85], 0.36)],
      },
      bellyHooks: [],
      hook: treble(175),
      ringRadius: 19,
    }),
    side,
    upsideDown(side),
  );
}
