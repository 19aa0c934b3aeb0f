import { filled, stroked } from '../fish/engine/burin';
import { drawHole, attachSplitRings, drawStampedMetal } from './parts/blades';
import { bead, engraved, FLAT, SOFT } from './parts/engraving';
import { eye } from './parts/face';
import { bentHook, singleHook, treble } from './parts/hooks';
import { bars, dots, gloss, groove, hammered, scales, spaced, spray } from './parts/markings';
import {
  BLACK,
  BLUE,
  CHARTREUSE,
  COPPER,
  GOLD,
  GREEN,
  ORANGE,
  PINK,
  RED,
  SILVER,
  SOLDER,
  STEEL,
  WHITE,
  YELLOW,
} from './parts/palette';
import { sideView } from './parts/surface';
import { plate, upsideDown } from './parts/svg';
import { swivel, wire } from './parts/wire';

export function drawCastingSpoon() {
  const flash = 'M60 70C240 70 330 -20 400 -150H520C440 20 330 130 150 150Z';
  return plate(
    attachSplitRings(
      drawStampedMetal(
        'M0 0C0 -58 230 -142 440 -142C580 -142 660 -74 660 0C660 74 580 142 440 142C230 142 0 58 0 0Z',
        {
          wash: COPPER,
          paint: [() => filled(flash, RED, 0.9)],
          detail: [scales([0.1, 0.9], 30), gloss([0.25, 0.88], 0.24)],
        },
        9,
      ),
      29,
      { hole: [26, 0], degrees: 180 },
      { hole: [634, 0], degrees: 0, holds: treble(240) },
    ),
  );
}

export function drawSlenderSpoon() {
  const fin = drawStampedMetal(
    'M520 -40C550 -62 585 -84 622 -88C618 -66 612 -48 606 -26Z',
    { wash: [RED, ORANGE], tone: FLAT },
    0,
  );
  return plate(
    fin,
    upsideDown(fin),
    attachSplitRings(
      drawStampedMetal(
        'M0 0C0 -34 150 -72 320 -72C460 -72 570 -46 670 -36C712 -32 712 32 670 36C570 46 460 72 320 72C150 72 0 34 0 0Z',
        {
          wash: SILVER,
          paint: [spray(BLUE, [0, 1], [-0.3, 0.3]), bars(BLACK, [0.28, 0.78], 6, 0.5)],
          detail: [scales([0.22, 0.9], 18), () => groove('M130 -48Q166 0 130 48')],
        },
      ),
      24,
      { hole: [22, 0], degrees: 180 },
      { hole: [680, 0], degrees: 0, holds: treble(190) },
    ),
    eye([92, -6], 14, RED),
  );
}

export function drawWeedlessSpoon() {
  const bowl = sideView(
    'M70 38C200 30 400 -6 560 -2C660 0 730 20 756 40C700 96 560 122 430 112C290 102 160 66 70 38Z',
  );
  return plate(
    drawStampedMetal(
      'M0 20C10 -4 90 12 180 6C330 -4 440 -26 570 -22C690 -18 780 12 784 44C760 130 590 178 430 164C270 150 120 84 30 52C8 44 -4 34 0 20Z',
      { wash: GOLD },
      8,
    ),
    engraved(bowl, {
      wash: ['#A87822', '#DDB04A', '#FCEFB4'],
      tone: (_, across) => 0.55 * (1 - across) ** 2 + 0.04,
      edgeWidth: 1.6,
    }),
    drawHole([36, 28], 11),
    bentHook('M470 62C600 62 720 40 850 30C1000 18 1010 -190 850 -196L716 -190', {
      gauge: 13,
      metal: STEEL,
    }),
    bead([492, 62], 21, SOLDER),
    wire('M130 44C170 44 180 24 210 0C360 -118 560 -196 740 -216l30 6', 4),
    bead([130, 44], 12, SOLDER),
  );
}

export function drawTroutSpoon() {
  return plate(
    attachSplitRings(
      drawStampedMetal(
        'M0 0C0 -66 170 -150 320 -150C440 -150 500 -70 500 0C500 70 440 150 320 150C170 150 0 66 0 0Z',
        {
          wash: [PINK, '#F7A5BD', PINK],
          tone: SOFT,
          paint: [() => filled('M20 120C170 60 330 -10 470 -150L560 0V200H20Z', YELLOW)],
          detail: [
            dots(
              BLACK,
              [
                [0.32, 0.4],
                [0.5, 0.28],
                [0.52, 0.66],
                [0.7, 0.48],
                [0.76, 0.76],
              ],
              17,
            ),
            gloss([0.2, 0.85], 0.14),
          ],
        },
        10,
      ),
      40,
      { hole: [34, 0], degrees: 180 },
      { hole: [464, 0], degrees: 0, holds: singleHook(320, -170, { gauge: 9, barbless: true }) },
    ),
  );
}

export function drawTrollingSpoon() {
  const tape = 'M120 -8L600 -48Q622 -14 600 20L120 14Z';
  const rungs = spaced([160, 570], 12).map((x) => `M${x + 14} ${-x / 12 + 4}L${x} ${11 + x / 80}`);
  return plate(
    attachSplitRings(
      drawStampedMetal(
        'M0 0C0 -22 20 -28 60 -36L540 -98C620 -106 700 -70 748 -30C768 -14 768 14 748 30C700 70 620 106 540 98L60 36C20 28 0 22 0 0Z',
        {
          wash: SILVER,
          paint: [spray(GREEN, [0, 1], [-0.3, 0.24], 5), spray(ORANGE, [0, 1], [0.82, 1.3], 5)],
          detail: [
            () =>
              engraved(sideView(tape), {
                wash: ['#EAF07E', CHARTREUSE],
                tone: FLAT,
                edgeWidth: 1.6,
              }) + stroked(rungs.join(''), 7, BLACK),
            () => groove('M690 -74L672 80', 1.6),
          ],
        },
        2,
      ),
      22,
      { hole: [742, 0], degrees: 0, holds: treble(180) },
    ),
    eye([642, -16], 19, WHITE),
    drawHole([24, 0]),
  );
}

export function drawJiggingSpoon() {
  return plate(
    attachSplitRings(
      drawStampedMetal(
        'M110 0C110 -34 140 -46 200 -52L560 -74C650 -78 690 -44 690 0C690 44 650 78 560 74L200 52C140 46 110 34 110 0Z',
        {
          wash: SILVER,
          detail: [hammered([0.1, 0.9], 34)],
        },
        24,
      ),
      25,
      { hole: [134, 0], degrees: 180, holds: swivel(84) },
      { hole: [668, 0], degrees: 0, holds: treble(200) },
    ),
  );
}
