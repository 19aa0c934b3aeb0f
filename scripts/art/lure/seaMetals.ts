import { INK } from '../ink/drawing';
import { polyline, shares } from '../ink/geometry';
import { blade, hole, onClevis, ringed, stamped } from './parts/blades';
import { bead, engraved, POLISHED, SOFT, type Tone } from './parts/engraving';
import { eye, gills } from './parts/face';
import { flash, whipping } from './parts/fibres';
import { hung, jigHook, singleHook, treble } from './parts/hooks';
import { threaded } from './parts/jigHeads';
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
import { plug } from './parts/plug';
import { tube } from './parts/surface';
import { dashed, placed, plate, stroke } from './parts/svg';
import { eyelet, knot, nylon, swivel, wire } from './parts/wire';

/** A single hook spliced to a short cord, which runs right from a ring at the origin. */
function assistHook(gape: number): string {
  const cord = 'M0 0H150';
  return [
    placed([110, 0], 0, jigHook(170, gape, { gauge: 9, metal: STEEL })),
    wire(cord, 8, [RED, '#F48A6C']),
    dashed(cord, 8, INK, [1, 6]),
    flash({ upper: 'M170 -4L330 -26', lower: 'M170 4L330 26', wash: ['#9CD7E0'], count: 6 }),
    whipping('M120 0H186', [11, 12], RED),
  ].join('');
}

export function pirk() {
  const faces: Tone = (along, across) =>
    across < 0.52
      ? 0.04 + 0.3 * Math.sin(along * 9 + across * 3) ** 8
      : 0.62 - 0.4 * Math.sin(along * 7 - across * 2) ** 2;
  const bar = stamped(
    'M0 0C0 -14 14 -22 36 -28C240 -84 460 -112 620 -76L730 6C750 24 736 52 712 52L590 62C420 22 240 8 36 24C14 24 0 16 0 0Z',
    {
      wash: SILVER,
      tone: faces,
      detail: [(surface) => groove(polyline(shares(40).map((along) => surface.at(along, 0.52))))],
    },
  );
  const sleeve = engraved(tube('M28 0H160', [13, 16, 17], 'cut'), {
    wash: [RED, '#F0705A', RED],
    tone: SOFT,
  });
  return plate(
    ringed(
      bar,
      25,
      { hole: [24, -2], degrees: 176, holds: swivel(84) },
      { hole: [714, 28], degrees: 14, holds: treble(250, STEEL) + sleeve },
    ),
  );
}

export function slowJig() {
  const glowBars = spaced([0.3, 0.82], 5).map((along) => band('#F1F7D8', [along, along + 0.05]));
  const leaf = stamped(
    'M0 0C0 -24 150 -96 400 -104C620 -110 860 -40 880 0C860 36 660 96 440 96C200 96 0 26 0 0Z',
    {
      wash: ['#D9457A', PINK, '#FBD5DE', '#F1CB62', ORANGE],
      paint: glowBars,
      detail: [scales([0.2, 0.94], 20), () => groove('M40 0C300 -44 600 -44 850 0', 1.8)],
    },
    12,
  );
  const assists = placed([4, 0], -128, assistHook(-92)) + placed([4, 0], 142, assistHook(92));
  return plate(
    ringed(leaf, 23, { hole: [24, 0], degrees: 180, holds: assists + eyelet([4, 0], 20) }),
    hole([850, 0]),
    eye([124, -8], 22, '#E4EBEE'),
  );
}

export function castingJig() {
  return plate(
    hung([0, 0], 180, '', 21),
    plug({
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

export function coastalSpoon() {
  const spoon = stamped(
    'M0 14C0 -8 80 -22 200 -38C340 -58 480 -62 600 -48C670 -40 720 -46 760 -44C790 -40 790 -6 764 4C680 40 560 54 440 48C300 40 160 30 40 36C14 36 0 30 0 14Z',
    {
      wash: COPPER,
      paint: [spray(BLACK, [0, 1], [-0.3, 0.16], 4), spray(RED, [0, 1], [0.74, 1.3], 5)],
      detail: [flake(WHITE, YELLOW), gloss([0.2, 0.85], 0.3)],
    },
    9,
  );
  return plate(
    ringed(
      spoon,
      23,
      { hole: [24, 14], degrees: 180 },
      { hole: [758, -22], degrees: 0, holds: treble(175) },
    ),
    eye([104, 4], 13),
  );
}

export function flatfishSpoon() {
  const worm = tube(
    'M668 0H800C880 0 890 70 930 100C960 124 1000 110 1030 140',
    [15, 18, 17, 14, 10, 4],
  );
  const bristles = spaced([0.04, 0.96], 44).map((along) =>
    polyline([worm.at(along, -0.3), worm.at(along, 1.3)]),
  );
  return plate(
    nylon('M70 0H630'),
    placed([-10, 0], 0, swivel(76)),
    knot('M84 0H106'),
    ...spaced([204, 580], 12).map((x, index) => bead([x, 0], 17, index % 4 < 2 ? RED : YELLOW)),
    knot('M604 0H622'),
    threaded(
      placed([636, 0], 0, singleHook(250, 92, { gauge: 6 })),
      stroke(bristles.join(''), 2.4, '#7A3524'),
      engraved(worm, {
        wash: ['#7F5A34', '#CC6B48', '#EBA070'],
        tone: SOFT,
        detail: [ribs([0.04, 0.96], 44, 3, 0.9)],
        edgeWidth: 2.2,
      }),
    ),
    onClevis(
      [164, 0],
      -36,
      blade('french', 370, { wash: PEARL, paint: [dots(RED, [[0.62, 0.45]], 30)] }),
    ),
  );
}
