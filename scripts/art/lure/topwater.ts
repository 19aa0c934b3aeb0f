import { INK } from '../ink/drawing';
import { propeller, stamped } from './parts/blades';
import { bead, engraved, FLAT, graded, SOFT } from './parts/engraving';
import { eye } from './parts/face';
import { feather, hair, skirt, whipping } from './parts/fibres';
import { bentHook, hung, treble } from './parts/hooks';
import { band, bars, gloss, groove, ribs, scales, spots, spray } from './parts/markings';
import {
  BLACK,
  BLACK_NICKEL,
  CHARTREUSE,
  GREEN,
  ORANGE,
  PEARL,
  RED,
  SILVER,
  WHITE,
  YELLOW,
  type Wash,
} from './parts/palette';
import { plug } from './parts/plug';
import { ball, sheet, sideView } from './parts/surface';
import { clipped, ellipse, outlined, placed, plate, squashed, upsideDown } from './parts/svg';
import { coil, eyelet, wire } from './parts/wire';

function featheredTreble(length: number): string {
  return [
    treble(length),
    feather(`M40 0Q130 -10 ${length * 1.55} -34`, [4, 18, 20, 4], WHITE),
    feather(`M40 0Q130 8 ${length * 1.5} 30`, [4, 18, 20, 4], WHITE),
    hair({ upper: 'M40 -6Q80 -26 150 -26', lower: 'M40 6Q80 26 150 26', wash: [RED], count: 20 }),
    whipping('M20 0H58', [10, 13], RED),
  ].join('');
}

export function popper() {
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
    hung(body.at(0.4, 1), 58, treble(170), 19),
    hung([594, 0], 6, featheredTreble(170), 19),
    outlined(ellipse([588, 0], 10, 14), '#D5E0DE', 3),
    engraved(body, {
      wash: [BLACK, '#7E9A94', '#DDE5E0', WHITE, WHITE],
      detail: [scales([0.3, 0.97], 18), ribs([0.2, 0.25], 2, 26, 2), gloss()],
    }),
    placed([17, -3], -12, squashed(0.46, 1, cup)),
    wire('M22 6H-22', 6),
    eyelet([-36, 6], 16),
    eye([98, -26], 23),
  );
}

export function walkingBait() {
  return plate(
    eyelet([-6, 14], 14),
    plug({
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

export function propBait() {
  const body = sideView(
    'M70 0C74 -40 200 -70 350 -70C500 -70 650 -36 660 0C650 36 500 70 350 70C200 70 74 40 70 0Z',
  );
  return plate(
    wire('M-6 0H740', 5),
    eyelet([-20, 0], 15),
    hung([740, 0], 6, treble(160)),
    hung(body.at(0.42, 1), 58, treble(160)),
    engraved(body, {
      wash: ['#2F5D35', '#63A047', '#B7CB55', YELLOW, '#F8E7A8'],
      paint: [spots(YELLOW, [0.22, 0.92], [0.14, 0.55], 11)],
      detail: [spots(INK, [0.22, 0.92], [0.14, 0.55], 7), gloss()],
    }),
    ...[32, 698].map((x) => propeller([x, 0], 130) + bead([x, 0], 11, '#B9C3CA')),
    ...[60, 670].map((x) => bead([x, 0], 12, '#B9C3CA')),
    eye([136, -10], 17),
  );
}

export function hollowFrog() {
  const body = sideView(
    'M0 10C20 -30 110 -70 200 -84C300 -100 420 -86 500 -56C570 -30 590 20 560 56C500 120 380 136 270 124C150 110 20 60 0 10Z',
  );
  const hook = bentHook('M330 100H540C680 100 680 -80 550 -80L420 -96', { gauge: 11 });
  const wash: Wash = [GREEN, CHARTREUSE, WHITE];
  const leg = (upper: string, lower: string) => skirt({ upper, lower, wash, count: 15, wave: 9 });
  return plate(
    eyelet([-10, 12], 17, BLACK_NICKEL),
    leg('M520 -30C660 -80 780 -170 950 -180', 'M520 -10C680 -30 800 -70 980 -60'),
    placed([-26, -14], 0, hook),
    bead([176, -84], 27, GREEN),
    engraved(body, {
      wash: ['#3C7438', '#6FAE4A', '#B7CF5E', '#F6EFB4', WHITE],
      tone: SOFT,
      paint: [
        spots('#27402A', [0.34, 0.94], [0.08, 0.52], 14),
        spots('#27402A', [0.1, 0.94], [0.1, 0.6], 5),
      ],
      detail: [
        () => groove('M4 14C60 30 130 36 196 22'),
        () => groove('M500 30C440 -20 340 -10 330 30C330 60 400 64 440 70L370 92', 2),
        gloss([0.3, 0.85], 0.14),
      ],
    }),
    clipped('M400 -140H700V140H530V-30H400Z', hook),
    outlined(ellipse([528, 40], 13, 19), BLACK),
    leg('M528 30C680 30 800 30 980 60', 'M528 50C660 90 780 170 940 190'),
    bead([140, -58], 38, '#6FAE4A'),
    eye([136, -58], 24, ORANGE),
  );
}

export function surfaceCrawler() {
  const wing = stamped(
    'M0 -22L50 -30C110 -70 230 -74 280 -40C304 -20 296 20 264 30C190 48 90 38 0 22Z',
    {
      wash: SILVER,
      detail: [() => groove('M30 4Q160 14 286 -12', 1.6)],
    },
    4,
  );
  const hinge = stamped('M0 -20H84V20H0Z', { wash: SILVER, tone: FLAT }, 3);
  return plate(
    eyelet([-10, 4], 17),
    placed([190, -60], -56, upsideDown(wing)),
    plug({
      outline:
        'M0 0C0 -66 90 -100 230 -100C390 -100 540 -60 580 -24C594 -10 594 10 580 24C540 60 390 100 230 100C90 100 0 66 0 0Z',
      finish: { wash: PEARL, tone: SOFT, paint: [band(RED, [0, 0.26])], detail: [gloss()] },
      bellyHooks: [0.72],
      hook: treble(165),
      ringRadius: 19,
    }),
    placed([170, 6], 0, hinge),
    placed([186, 16], 76, wing),
    coil('M164 16L210 8', 9, 6),
    bead([234, 6], 9, '#B9C3CA'),
    eye([70, -24], 26, WHITE),
  );
}
