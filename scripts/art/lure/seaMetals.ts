import { stroked } from '../fish/engine/burin';
import { INK } from '../ink/drawing';
import { polyline, shares } from '../ink/geometry';
import { drawHole, attachSplitRings, drawStampedMetal } from './parts/blades';
import { drawTinsel } from './parts/bunches';
import { bead, engraved, POLISHED, SOFT, type Tone } from './parts/engraving';
import { eye, gills } from './parts/face';
import { drawWhipping } from './parts/flyTying';
import { drawHangingHook, drawJigHook, singleHook, drawThreadedBody, treble } from './parts/hooks';
import {
  band,
  bars,
  dots,
  flake,
  gloss,
  groove,
  ribs,
  scales,
  spaced,
  spray,
} from './parts/markings';
import {
  BLACK,
  COPPER,
  ORANGE,
  PEARL,
  PINK,
  RED,
  SILVER,
  STEEL,
  WHITE,
  YELLOW,
} from './parts/palette';
import { drawPlug } from './parts/plug';
import { tube } from './parts/surface';
import { dashed, placed, plate, upsideDown } from './parts/svg';
import { eyelet, knot, nylon, swivel, wire } from './parts/wire';

/** A single hook spliced to a short cord, which runs right from a ring at the origin. */
function drawAssistHook(): string {
  const cord = 'M18 0H170';
  return [
    drawTinsel({ upper: 'M190 -4L360 -20', lower: 'M190 4L360 20', wash: ['#9CD7E0'], count: 6 }),
    placed([140, 0], 0, drawJigHook(180, 88, { gauge: 9, metal: STEEL })),
    wire(cord, 8, [RED, '#F48A6C']),
    dashed(cord, 8, INK, [1, 6]),
    drawWhipping('M140 0H206', [11, 12], RED),
  ].join('');
}

export function drawPirk() {
  const getFacetTone: Tone = (along, across) =>
    across < 0.52
      ? 0.04 + 0.3 * Math.sin(along * 9 + across * 3) ** 8
      : 0.62 - 0.4 * Math.sin(along * 7 - across * 2) ** 2;
  const bar = drawStampedMetal(
    'M0 0C0 -14 14 -22 36 -28C240 -84 460 -112 620 -76L730 6C750 24 736 52 712 52L590 62C420 22 240 8 36 24C14 24 0 16 0 0Z',
    {
      wash: SILVER,
      tone: getFacetTone,
      detail: [(surface) => groove(polyline(shares(40).map((along) => surface.at(along, 0.52))))],
    },
  );
  const sleeve = engraved(tube('M28 0H160', [13, 16, 17], 'cut'), {
    wash: [RED, '#F0705A', RED],
    tone: SOFT,
  });
  return plate(
    attachSplitRings(
      bar,
      25,
      { hole: [24, -2], degrees: 176, holds: swivel(84) },
      { hole: [714, 28], degrees: 14, holds: treble(250, STEEL) + sleeve },
    ),
  );
}

export function drawSlowJig() {
  const glowBars = spaced([0.3, 0.82], 5).map((along) => band('#F1F7D8', [along, along + 0.05]));
  const leaf = drawStampedMetal(
    'M0 0C0 -24 240 -112 500 -116C680 -116 880 -40 880 0C880 30 640 92 400 92C200 92 0 26 0 0Z',
    {
      wash: ['#D9457A', PINK, '#FBD5DE', '#F1CB62', ORANGE],
      paint: glowBars,
      detail: [scales([0.2, 0.94], 20), () => groove('M40 0C300 -44 600 -44 850 0', 1.8)],
    },
    12,
  );
  const assist = placed([-32, 0], -27, drawAssistHook());
  return plate(
    assist,
    placed([0, 0], 2, upsideDown(assist)),
    attachSplitRings(leaf, 23, { hole: [24, 0], degrees: 180, holds: eyelet([4, 0], 20) }),
    drawHole([850, 0]),
    eye([124, -8], 22, '#E4EBEE'),
  );
}

export function drawCastingJig() {
  return plate(
    drawHangingHook([0, 0], 180, '', 21),
    drawPlug({
      outline:
        'M0 0C14 -26 120 -50 260 -56L440 -62C540 -54 640 -30 690 -12C700 -8 700 8 690 12C620 44 520 74 430 78C280 70 20 40 0 0Z',
      finish: {
        wash: SILVER,
        tone: POLISHED,
        paint: [
          spray('#2E8FB4', [0, 1], [-0.3, 0.32], 6),
          spray(PINK, [0, 1], [0.86, 1.3], 6),
          bars(INK, [0.26, 0.92], 15, 0.36),
        ],
        detail: [scales([0.25, 0.95]), gills(0.19)],
      },
      bellyHooks: [],
      hook: treble(185, STEEL),
      ringRadius: 21,
    }),
    eye([66, -4], 16, RED),
  );
}

export function drawCoastalSpoon() {
  const spoon = drawStampedMetal(
    'M0 14C0 -8 80 -22 200 -38C340 -58 480 -62 600 -48C670 -40 720 -46 760 -44C790 -40 790 -6 764 4C680 40 560 54 440 48C300 40 160 30 40 36C14 36 0 30 0 14Z',
    {
      wash: COPPER,
      paint: [spray(BLACK, [0, 1], [-0.3, 0.16], 4), spray(RED, [0, 1], [0.74, 1.3], 5)],
      detail: [flake(WHITE, YELLOW), gloss([0.2, 0.85], 0.3)],
    },
    9,
  );
  return plate(
    attachSplitRings(
      spoon,
      23,
      { hole: [24, 14], degrees: 180 },
      { hole: [758, -22], degrees: 0, holds: treble(175) },
    ),
    eye([104, 4], 13),
  );
}

export function drawFlatfishSpoon() {
  const spoon = drawStampedMetal(
    'M0 0C0 -40 110 -92 220 -92C300 -92 350 -50 350 0C350 50 300 92 220 92C110 92 0 40 0 0Z',
    {
      wash: PEARL,
      detail: [
        dots(
          ORANGE,
          [
            [0.3, 0.44],
            [0.48, 0.7],
            [0.53, 0.27],
            [0.7, 0.52],
          ],
          17,
        ),
      ],
    },
    12,
  );
  const worm = tube(
    'M30 0H150C220 0 240 -50 280 -60C310 -66 330 -50 350 -70',
    [14, 17, 16, 13, 9, 4],
  );
  const bristles = spaced([0.04, 0.96], 40).map((along) =>
    polyline([worm.at(along, -0.3), worm.at(along, 1.3)]),
  );
  const snood = [
    nylon('M0 0H300'),
    knot('M8 0H26'),
    ...spaced([96, 246], 6).map((x, index) => bead([x, 0], 15, index % 2 ? RED : YELLOW)),
    knot('M270 0H286'),
    placed(
      [302, 0],
      0,
      drawThreadedBody(
        singleHook(230, 84, { gauge: 6 }),
        stroked(bristles.join(''), 2.4, '#7A3524'),
        engraved(worm, {
          wash: ['#7F5A34', '#CC6B48', '#EBA070'],
          tone: SOFT,
          detail: [ribs([0.04, 0.96], 40, 3, 0.9)],
          edgeWidth: 2.2,
        }),
      ),
    ),
  ];
  return plate(
    attachSplitRings(
      spoon,
      20,
      { hole: [22, 0], degrees: 180, holds: swivel(66) },
      { hole: [330, 0], degrees: 0 },
    ),
    placed([372, 4], 16, ...snood),
  );
}
