import { clipped, filled } from '../fish/engine/burin';
import { INK } from '../ink/drawing';
import {
  engraved,
  POLISHED,
  drawSeamlessBody,
  SOFT,
  type Finish,
  type Tone,
} from './parts/engraving';
import { drawJigHook, drawOffsetHook, singleHook, drawThreadedBody } from './parts/hooks';
import { drawBallHead, drawJigEye } from './parts/jigHeads';
import { flake, gloss, ribs } from './parts/markings';
import { CHARTREUSE, LEAD, ORANGE, RED, WHITE, type Wash } from './parts/palette';
import { addRidges, sheet, sideView, tube } from './parts/surface';
import { ellipse, placed, plate } from './parts/svg';
import { knot, nylon } from './parts/wire';

const GREEN_PUMPKIN: Wash = ['#5B5A2C', '#96924A', '#7F7A3A'];

export function drawCurlyTailGrub() {
  const tail = sheet(
    'M490 -30C600 -34 720 -72 810 -30C960 40 930 250 760 256C660 258 600 200 596 130',
    'M490 30C580 20 680 10 744 44C810 84 796 164 730 176C680 184 630 164 596 130',
  );
  const finish: Finish = { wash: ['#B7CB35', '#EAF07E', CHARTREUSE], tone: SOFT };
  return plate(
    drawThreadedBody(
      drawJigHook(400, 160, { gauge: 10 }),
      drawSeamlessBody(
        [
          addRidges(tube('M20 0H500', [50, 60, 61, 56, 46, 29], 'cut'), 20),
          { ...finish, detail: [ribs([0.1, 0.9], 17, 10, 2), flake(INK, WHITE), gloss()] },
        ],
        [tail, { ...finish, detail: [flake(INK, WHITE), gloss([0.15, 0.8], 0.3)] }],
      ),
    ),
    drawBallHead(62),
  );
}

export function drawStickWorm() {
  const body = tube(
    'M0 150C140 30 300 -20 470 -20C640 -20 810 30 960 160',
    [30, 38, 40, 40, 37, 30, 17],
  );
  const hook = placed([328, -160], 52, singleHook(228, -124, { gauge: 8 }));
  return plate(
    nylon('M40 -190Q200 -196 316 -166'),
    drawThreadedBody(
      hook,
      engraved(body, {
        wash: ['#4E6B33', '#8CA653', '#6D8A3E'],
        tone: SOFT,
        detail: [
          ribs([0.03, 0.3], 22, 6, 1.1),
          ribs([0.42, 0.97], 44, 6, 1.1),
          flake(INK, RED),
          gloss(),
        ],
      }),
    ),
    filled(ellipse([474, -4], 6, 10), INK),
    clipped('M300 -100H474V40H300Z', hook),
    knot('M288 -172L308 -168'),
  );
}

export function drawRibbonWorm() {
  const finish: Finish = { wash: ['#5A3580', '#A578C6', '#74479C'], tone: SOFT };
  const tail = tube(
    'M490 20C600 16 600 -96 676 -96C760 -96 716 96 820 96C930 96 950 -40 890 -100C860 -128 820 -120 806 -90',
    [17, 22, 34, 38, 38, 34, 24, 3],
  );
  const getRippleTone: Tone = (along, across) =>
    0.07 + 0.4 * Math.sin(along * 24) ** 4 * Math.abs(2 * across - 1);
  const bulletWeight = sideView('M-140 -4C-110 -22 -70 -30 -34 -30V30C-70 30 -110 22 -140 4Z');
  return plate(
    nylon('M-200 0H-10'),
    engraved(bulletWeight, { wash: LEAD, tone: POLISHED }),
    drawThreadedBody(
      drawOffsetHook(270, 112, -24),
      drawSeamlessBody(
        [
          tail,
          {
            wash: ['#8F62B4', '#C9A8E0', '#A578C6'],
            tone: getRippleTone,
            detail: [flake('#7FD0E0')],
          },
        ],
        [
          tube('M16 0H260C360 0 420 34 540 14', [25, 28, 30, 28, 24, 17]),
          {
            ...finish,
            detail: [
              ribs([0.04, 0.3], 13, 5, 1.2),
              ribs([0.42, 0.95], 26, 5, 1.2),
              flake('#7FD0E0'),
              gloss(),
            ],
          },
        ],
      ),
    ),
  );
}

/** Drawn as it rests on the bottom, standing on its head. */
export function drawFinesseStick() {
  const mushroomHead = sideView('M-52 0C-52 -44 -16 -66 22 -66V66C-16 66 -52 44 -52 0Z');
  return plate(
    placed(
      [0, 140],
      -20,
      drawThreadedBody(
        drawJigHook(330, 150, { gauge: 9 }),
        engraved(tube('M-20 0H720', [54, 56, 56, 54, 46]), {
          wash: GREEN_PUMPKIN,
          tone: SOFT,
          detail: [
            ribs([0.08, 0.4], 14, 9, 1.3),
            ribs([0.56, 0.94], 17, 9, 1.3),
            flake(INK, ORANGE),
            gloss(),
          ],
        }),
      ),
      placed([-8, 0], 0, drawJigEye(-96, 84)),
      engraved(mushroomHead, {
        wash: ['#EAF07E', CHARTREUSE, '#A9BE35'],
        tone: SOFT,
        detail: [gloss()],
      }),
    ),
  );
}
