import { seededRandom } from '@/utils/seededRandom';

import { outlined, stroked } from '../fish/engine/burin';
import { travel } from '../fish/engine/trace';
import { shares, spline, type Point } from '../ink/geometry';
import { curve } from '../lure/parts/curve';
import { engraved, graded } from '../lure/parts/engraving';
import { band, dots, gloss, ribs } from '../lure/parts/markings';
import { SILVER, YELLOW, type Wash } from '../lure/parts/palette';
import { ball, sideView } from '../lure/parts/surface';
import { ellipse, placed, plate, squashed } from '../lure/parts/svg';
import { wire } from '../lure/parts/wire';
import { createSpeckles, drawShape, drawTube } from '../prey/anatomy';
import { drawHairRig, drawTiedHook } from './tackle';

/** Displaces points along the closed path `outline` by up to `amplitude`. */
function roughenOutline(outline: string, amplitude: number): string {
  const edge = curve(outline);
  const random = seededRandom(amplitude);
  const points = shares(Math.round(edge.length / 18))
    .slice(1)
    .map((position) => travel(edge.at(position), random() * 360, random() * amplitude));
  return spline(points, { closed: true });
}

export function drawSweetcorn(): string {
  const grain =
    drawShape(
      'M-78 -40C-74 -84 74 -84 78 -40C82 10 56 70 26 88Q0 98 -26 88C-56 70 -82 10 -78 -40Z',
      ['#E9A81E', '#FBD840', '#F8DC5C', '#F1D67C'],
      gloss([0.2, 0.7], 0.16),
    ) + outlined('M-24 84C-34 40 -18 4 0 2C18 4 34 40 24 84Q0 96 -24 84Z', '#FCF2C4', 1.4);
  return plate(
    drawTiedHook(440, 230, 12),
    placed([230, -6], 8, grain),
    placed([420, 76], 68, grain),
    placed([670, 150], -30, grain),
    placed([790, 0], 150, grain),
  );
}

export function drawBread(): string {
  const drawCrumb = (outline: string) =>
    engraved(sideView(outline), {
      wash: ['#F6EED6', '#FFFDF4', '#F1E6C8'],
      tone: graded(0.08, 0, 0, 0.03, 0.2),
      detail: [createSpeckles('#CDB98A', 130, 6), createSpeckles('#8F7C54', 90, 1.8)],
      edgeWidth: 2,
    });
  const slice = 'M-130 170V-50C-190 -90 -150 -180 0 -180S190 -90 130 -50V170Q0 180 -130 170Z';
  const crustWash: Wash = ['#8F5424', '#C98C44', '#D9A660'];
  return plate(
    drawTiedHook(370, 190, 11),
    drawCrumb(
      roughenOutline(
        'M36 -14C120 -24 170 -110 290 -112C420 -110 470 -10 440 80C410 160 300 150 230 110C160 70 120 26 36 16Z',
        11,
      ),
    ),
    stroked('M50 -6Q110 -8 160 -40M50 6Q110 10 160 44M70 0H170', 1.5),
    placed([716, 26], 8, drawShape(slice, crustWash)),
    placed([696, 34], 8, drawShape(slice, crustWash), squashed(0.91, 0.92, drawCrumb(slice))),
  );
}

export function drawBoilies(): string {
  const drawBoilie = (centre: Point, radius: number, wash: Wash) =>
    engraved(ball(centre, radius), {
      wash,
      tone: graded(0, 0.02, 0.08, 0.18, 0.36),
      detail: [createSpeckles('#4A2418', 120, 3), createSpeckles('#F6E2B0', 70, 3)],
    });
  return plate(
    drawHairRig(630),
    drawBoilie([490, 0], 124, ['#E9967C', '#C4503A', '#9C3828']),
    drawTube('M622 -34V34', [11, 6, 11], [YELLOW]),
    drawBoilie([790, 150], 84, ['#FBEFA4', '#EDC844', '#D2A42E']),
    drawBoilie([640, 210], 66, ['#C9A070', '#96683C', '#74502C']),
  );
}

export function drawPellets(): string {
  const speckles = createSpeckles('#D9B97C', 150, 3);
  const pellet =
    drawShape(
      'M-84 -110H84V110C84 152 -84 152 -84 110Z',
      ['#6A4626', '#8F6436', '#54361E'],
      speckles,
    ) +
    drawShape(ellipse([0, -110], 84, 32), ['#B08850', '#96703E'], createSpeckles('#54361E', 50, 3));
  return plate(
    drawHairRig(380),
    placed([456, 0], 0, pellet, outlined('M-88 -22Q0 18 88 -22V8Q0 48 -88 8Z', '#F1DFA8', 2.4)),
    placed([720, 130], 68, squashed(0.62, 0.62, pellet)),
    placed([760, -50], -36, squashed(0.5, 0.5, pellet)),
  );
}

export function drawLuncheonMeat(): string {
  const fat = createSpeckles('#FBE9DC', 70, 5);
  const tin = [
    drawShape('M-140 -60H140V100C140 150 -140 150 -140 100Z', SILVER),
    drawShape('M-140 -30C-140 14 140 14 140 -30V80C140 126 -140 126 -140 80Z', [
      '#2C4C84',
      '#4A74B4',
      '#2C4C84',
    ]),
    outlined(ellipse([0, 58], 66, 34), '#E9A090', 2.4),
    drawShape(ellipse([0, -60], 140, 44), ['#EDB0A0', '#E29484'], fat),
    wire(ellipse([0, -60], 140, 44), 7),
  ];
  return plate(
    drawTiedHook(400, 200, 12),
    drawShape('M150 -70L220 -136H440L370 -70Z', ['#F6C4B4'], fat),
    drawShape('M370 -70L440 -136V74L370 140Z', ['#C9786C'], fat),
    drawShape('M150 -70H370V140H150Z', ['#EDA898', '#E29484'], fat),
    drawTube('M340 176L436 104', [7, 7], ['#7CA040']),
    placed([720, 30], 0, ...tin),
  );
}

export function drawCheesePaste(): string {
  const veins = createSpeckles('#5C7C74', 60, 6);
  return plate(
    drawTiedHook(400, 200, 12),
    drawShape(
      roughenOutline(
        'M80 0C110 -70 220 -126 330 -116C440 -100 480 0 450 84C420 160 300 160 220 124C150 96 90 56 80 0Z',
        4,
      ),
      ['#E2BC5C', '#FAE8A4', '#F1D47C', '#D2A848'],
      veins,
      ribs([0.42, 0.6], 6, 22, 0.9),
    ),
    placed(
      [580, 40],
      0,
      drawShape('M0 0L230 -120Q300 -90 320 -30Z', ['#FBEBAC'], veins),
      drawShape(
        'M0 0L320 -30V120L0 140Z',
        ['#F6DC84', '#EDCB68'],
        veins,
        dots(
          '#C9A040',
          [
            [0.2, 0.4],
            [0.5, 0.7],
            [0.72, 0.3],
          ],
          17,
          14,
        ),
        band('#C98C3C', [0.95, 1]),
      ),
    ),
  );
}
