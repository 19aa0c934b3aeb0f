import { INK } from '../ink/drawing';
import { engraved, drawSeamlessBody, SOFT, type Finish } from './parts/engraving';
import { eye, gills } from './parts/face';
import { drawJigHook, drawOffsetHook, singleHook, drawThreadedBody } from './parts/hooks';
import { drawBallHead } from './parts/jigHeads';
import { flake, gloss, groove, ribs, scales, stripe } from './parts/markings';
import { drawPaddleTailBody } from './parts/paddleTail';
import { BLUE, WHITE, type Wash } from './parts/palette';
import { sideView, tube } from './parts/surface';
import { placed, plate } from './parts/svg';
import { knot, nylon } from './parts/wire';

export function drawPaddleTailShad() {
  const body = sideView(
    'M36 -34C100 -62 220 -70 340 -62C520 -50 700 -20 850 -12C870 -8 870 18 850 18C720 16 620 42 500 72C360 106 150 104 36 40Z',
  );
  const wash: Wash = ['#44602F', '#8FAE4E', '#DCE29A', WHITE];
  return plate(
    drawThreadedBody(
      drawJigHook(430, 160, { gauge: 10 }),
      drawPaddleTailBody(body, 160, {
        wash,
        detail: [
          scales([0.1, 0.62], 18),
          ribs([0.67, 0.9], 9, 4),
          flake(INK, '#8FAE4E'),
          gloss([0.06, 0.6]),
        ],
      }),
    ),
    drawBallHead(60),
    eye([-6, 7], 18),
  );
}

export function drawPinTail() {
  const body = sideView(
    'M0 0C6 -28 90 -50 220 -50C400 -50 560 -22 700 -14C800 -10 880 -22 950 -38C956 -38 957 -33 952 -31C880 -8 800 6 700 10C560 18 400 62 230 62C100 62 6 32 0 0Z',
  );
  return plate(
    nylon('M-110 -170L-118 18L-112 170'),
    drawThreadedBody(
      placed([-116, 18], -4, singleHook(176, -104)),
      engraved(body, {
        wash: ['#4C5578', '#93A0C4', '#DCDDEB', WHITE],
        paint: [stripe('#B58AC4', [0.14, 0.8], 0.48, 0.12)],
        detail: [flake(INK, BLUE, WHITE), gills(0.17), gloss([0.1, 0.55])],
      }),
    ),
    knot('M-118 2L-117 -16'),
    eye([92, -8], 16, '#E4EBEE'),
  );
}

export function drawSoftJerkbait() {
  const body = sideView(
    'M16 0C24 -26 120 -44 260 -44C460 -44 660 -22 840 -10V10C700 20 600 34 500 56C400 80 260 84 170 66C90 50 20 26 16 0Z',
  );
  const finish: Finish = { wash: ['#6F7F62', '#C2CBB4', WHITE, '#F8F3E6', '#F1EBDD'], tone: SOFT };
  const createLobe = (hand: number) =>
    tube(`M800 0C860 0 920 ${hand * 18} 990 ${hand * 48}`, [11, 13, 14, 2]);
  return plate(
    drawThreadedBody(
      drawOffsetHook(450, 150, -50),
      drawSeamlessBody(
        [createLobe(-1), finish],
        [createLobe(1), finish],
        [
          body,
          {
            ...finish,
            detail: [flake(INK, '#8FA0A8'), () => groove('M170 46Q330 74 500 38', 1.8), gloss()],
          },
        ],
      ),
    ),
  );
}
