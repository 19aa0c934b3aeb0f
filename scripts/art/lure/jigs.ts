import { stroked } from '../fish/engine/burin';
import { shares } from '../ink/geometry';
import {
  drawBlade,
  drawHole,
  mountOnSwivel,
  attachSplitRings,
  drawStampedMetal,
} from './parts/blades';
import { drawTinsel, drawHair, drawMarabou } from './parts/bunches';
import { drawChenille } from './parts/dubbing';
import { engraved, SOFT } from './parts/engraving';
import { eye, gills } from './parts/face';
import { drawWhipping } from './parts/flyTying';
import { hookEye, drawJigHook, drawThreadedBody, treble } from './parts/hooks';
import { drawBallHead, drawCollaredSkirt, drawJigEye } from './parts/jigHeads';
import { flake, gloss, ribs, scales } from './parts/markings';
import { drawPaddleTailBody } from './parts/paddleTail';
import {
  BLACK_NICKEL,
  BLUE,
  BRONZE,
  CHARTREUSE,
  GOLD,
  LEAD,
  PEARL,
  PINK,
  RED,
  SILVER,
  STEEL,
  WHITE,
  YELLOW,
  type Wash,
} from './parts/palette';
import { sideView, tube } from './parts/surface';
import { placed, plate } from './parts/svg';
import { coil, eyelet, wire } from './parts/wire';

export function drawSkirtedJig() {
  const head = sideView(
    'M-90 -10C-70 -50 -10 -66 36 -50C62 -40 70 -20 70 4C70 44 40 70 -4 68C-50 64 -90 30 -90 -10Z',
  );
  const weedGuard = shares(7).map((share) =>
    wire(`M${share * 20} -44L${280 + share * 44} ${-280 + share * 60}`, 2.6, BLACK_NICKEL),
  );
  return plate(
    drawJigHook(530, 200, { gauge: 13 }),
    ...weedGuard,
    placed(
      [84, 4],
      5,
      drawCollaredSkirt(
        780,
        120,
        ['#39404F', '#3F6FC4', '#4A5262', '#5B93DD', '#39404F'],
        '#9CC7F0',
      ),
    ),
    drawJigEye(-148, 104, 11),
    engraved(head, {
      wash: ['#4A5262', '#5F7FB4', '#39404F'],
      tone: SOFT,
      detail: [flake('#9CC7F0'), gloss()],
    }),
  );
}

export function drawBladedJig() {
  const hexagon = drawStampedMetal(
    'M0 -44L62 -76L196 -50Q208 0 196 50L62 76L0 44Z',
    { wash: SILVER },
    4,
  );
  const snap = wire('M84 -14L-40 -22C-84 -24 -84 24 -40 22L84 14') + coil('M-26 21H-12', 6);
  const head = sideView(
    'M-70 -8C-50 -40 10 -54 50 -42C70 -34 76 -16 76 4C76 36 50 54 14 52C-30 48 -66 22 -70 -8Z',
  );
  return plate(
    placed(
      [230, 40],
      0,
      drawJigHook(470, 165, { gauge: 11 }),
      drawPaddleTailBody(tube('M200 10Q480 14 680 22', [44, 44, 32, 12]), 110, {
        wash: PEARL,
        tone: SOFT,
        detail: [ribs([0.4, 0.86], 15)],
      }),
      placed([90, 4], 3, drawCollaredSkirt(440, 92, ['#7C9A4A', CHARTREUSE, WHITE, WHITE])),
      placed(
        [-252, -140],
        36,
        hexagon,
        drawHole([84, -14], 7),
        drawHole([84, 14], 7),
        drawHole([190, -2], 8),
        snap,
      ),
      hookEye([-84, -22], { gauge: 10 }),
      engraved(head, { wash: ['#7C9A4A', '#E6ECC0', WHITE], detail: [gloss()] }),
      eye([0, -6], 17, RED),
    ),
  );
}

export function drawBucktailJig() {
  const head = sideView(
    'M-110 10C-90 -40 -20 -72 40 -62C76 -54 90 -26 90 0C90 36 66 68 16 70C-40 70 -96 46 -110 10Z',
  );
  return plate(
    drawJigHook(520, 190, { gauge: 12, metal: STEEL }),
    drawHair(
      {
        upper: 'M130 -26C260 -100 540 -110 880 -50',
        lower: 'M130 26C260 110 540 140 880 80',
        wash: ['#E3B52F', YELLOW, WHITE, WHITE, '#D9D2BA'],
        count: 240,
        wave: 10,
        shortest: 0.55,
      },
      7,
    ),
    drawTinsel({
      upper: 'M150 -8Q400 -50 860 -20',
      lower: 'M150 8Q400 50 860 50',
      wash: SILVER,
      count: 5,
    }),
    drawWhipping('M66 0H176', [32, 32, 38], RED),
    drawJigEye(-100, 88, 10),
    engraved(head, {
      wash: PEARL,
      tone: SOFT,
      detail: [() => stroked('M-108 14Q-70 34 -36 30', 7, RED), gloss()],
    }),
    eye([-16, -12], 23, RED),
  );
}

export function drawMarabouJig() {
  return plate(
    drawJigHook(470, 185, { gauge: 9, metal: BRONZE }),
    drawMarabou({
      upper: 'M290 -18C420 -80 620 -110 850 -70',
      lower: 'M290 18C420 100 620 150 850 110',
      wash: [PINK, '#FBD5DE', '#F7B7CA', PINK],
      count: 46,
    }),
    drawChenille('M50 0H320', 44, ['#D9557F', PINK, '#F7B7CA']),
    drawBallHead(72, PINK),
    eye([-6, 8], 22, WHITE),
  );
}

export function drawBladeBait() {
  const steel = drawStampedMetal(
    'M0 30C30 -30 150 -110 270 -116C400 -120 560 -40 720 -16C748 -10 748 26 720 32C560 56 400 100 240 100C120 100 20 74 0 30Z',
    {
      wash: GOLD,
      detail: [scales([0.45, 0.92], 22)],
    },
    3,
  );
  const belly = sideView(
    'M-8 30C10 -10 80 -36 150 -26C240 -12 330 30 400 62C330 70 280 62 230 72C150 110 20 90 -8 30Z',
  );
  return plate(
    attachSplitRings(
      steel,
      23,
      { hole: [250, -94], degrees: -118 },
      { hole: [270, 82], degrees: 56, holds: treble(165) },
      { hole: [718, 8], degrees: 6, holds: treble(165) },
    ),
    drawHole([200, -84]),
    drawHole([300, -94]),
    engraved(belly, { wash: LEAD, detail: [gills(0.36), gloss()] }),
    eye([62, 20], 21, RED),
  );
}

export function drawUnderspin() {
  const head = sideView('M-90 0C-66 -38 0 -60 60 -54V56C40 80 10 92 -10 78C-40 56 -80 30 -90 0Z');
  const wash: Wash = ['#4F7392', '#A8C3D4', WHITE, '#F1EBDD'];
  return plate(
    drawThreadedBody(
      drawJigHook(430, 150, { gauge: 10 }),
      drawPaddleTailBody(tube('M20 0H816', [52, 62, 60, 48, 30, 16, 12]), 130, {
        wash,
        tone: SOFT,
        detail: [ribs([0.1, 0.88], 38, 8), flake(BLUE), gloss([0.1, 0.6])],
      }),
    ),
    wire('M6 70L36 128', 5),
    eyelet([42, 138], 11),
    mountOnSwivel([58, 144], 11, drawBlade('willow', 270, { wash: SILVER })),
    drawJigEye(-112, 72),
    engraved(head, { wash, detail: [gills(0.74), gloss()] }),
    eye([-20, -6], 19),
  );
}
