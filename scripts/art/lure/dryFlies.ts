import { clipped } from '../fish/engine/burin';
import { INK } from '../ink/drawing';
import { drawHair, drawSkirt } from './parts/bunches';
import { drawDubbing } from './parts/dubbing';
import { engraved, FLAT, SOFT, type Finish } from './parts/engraving';
import { drawHackle, drawPalmerHackle } from './parts/feathers';
import { drawFlyHook, drawRibbing, drawWhipping } from './parts/flyTying';
import { flake } from './parts/markings';
import { BLACK, BRASS, BRONZE, ORANGE, WHITE, type Wash } from './parts/palette';
import { sheet, sideView, tube, type Range } from './parts/surface';
import { dashed, plate } from './parts/svg';
import { coil, wire } from './parts/wire';

const GINGER: Wash = ['#8A4E24', '#C98846', '#E3B474'];

export function drawParachuteDun() {
  const olive: Wash = ['#7A7A44', '#BDB974', '#8F8E50'];
  const grizzle: Wash = ['#6E4424', '#C98846', '#EFE4C8'];
  const abdomen = tube('M150 0H440', [28, 24, 18, 11]);
  // Wound flat round the post, the hackle is a disc seen almost on edge.
  const drawHalfDisc = (degrees: Range) =>
    drawHackle({
      root: 'M128 -62L132 -46',
      degrees,
      length: [270, 270],
      count: 46,
      wash: grizzle,
      thickness: 3.4,
      heightShare: 0.24,
    });
  return plate(
    drawFlyHook(530, 180, { gauge: 9 }),
    drawHair({
      upper: 'M420 -8L820 -84',
      lower: 'M420 -2L830 -6',
      wash: GINGER,
      count: 10,
      wave: 2,
      shortest: 0.85,
    }),
    drawHalfDisc([180, 360]),
    drawDubbing(abdomen, olive, 11),
    drawRibbing(abdomen, [0.28, 0.92], 6, BRONZE, 2),
    drawDubbing(tube('M30 0H210', [22, 36, 28]), olive, 14),
    drawHair(
      {
        upper: 'M120 -30C120 -110 92 -170 76 -260',
        lower: 'M140 -30C140 -110 168 -170 186 -260',
        wash: ['#C9CFCB', WHITE, WHITE, '#B4BCBA'],
        count: 60,
        shortest: 0.88,
      },
      7,
    ),
    drawWhipping('M130 -22V-78', [15, 14], '#8F9488'),
    drawHalfDisc([0, 180]),
    drawWhipping('M0 0H46', [11, 18], '#6A6F6A'),
  );
}

export function drawDeerHairSedge() {
  const deer: Wash = ['#8A6638', '#D9BC86', '#F0DFB4', '#B08A52'];
  const body = tube('M70 0H470', [32, 38, 34, 22]);

  return plate(
    drawFlyHook(560, 195, { gauge: 9 }),

    drawDubbing(body, ['#7A7438', '#B4A85A'], 14),
    drawRibbing(body, [0.2, 0.9], 6, BRASS, 3),
    clipped('M0 -40H600V200H0Z', drawPalmerHackle([124, 440], 7, [170, 100], GINGER)),
    drawHair(
      {
        upper: 'M70 -32C200 -130 400 -210 640 -236',
        lower: 'M70 -14C240 -40 460 -50 720 -50',
        wash: deer,
        count: 130,
        wave: 3,
        shortest: 0.78,
      },
      9,
    ),
    drawSkirt(
      {
        upper: 'M76 -34Q40 -60 10 -112',
        lower: 'M70 -12Q20 -20 -36 -36',
        wash: deer,
        count: 26,
        wave: 2,
        shortest: 0.88,
      },
      '#B08A52',
      8,
    ),
    drawWhipping('M0 0H70', [11, 19], '#A9703A'),
    coil('M62 -10H92', 28, 4, ['#A9703A', '#E3B474']),
  );
}

export function drawFoamBeetle() {
  const foam: Finish = {
    wash: ['#39404F', '#778092', '#39404F', BLACK],
    tone: SOFT,
    detail: [flake('#778092', INK)],
  };
  const drawLeg = (path: string) =>
    wire(path, 9, [BLACK, '#778092']) + dashed(path, 8, '#E3B474', [7, 20]);
  return plate(
    drawFlyHook(560, 200),
    ...[
      'M130 -30L60 -150L-40 -176',
      'M136 -30L236 -190L300 -232',
      'M140 -30L400 -186L500 -196',
    ].map(drawLeg),
    drawDubbing(tube('M110 4H470', [30, 44, 42, 26]), ['#1F5A48', '#3F9A6A', '#8A7A34'], 15),
    engraved(
      sideView(
        'M124 -30C160 -110 260 -156 360 -150C470 -144 540 -80 530 -30C524 0 490 4 460 -4C360 -24 220 -14 124 -10Z',
      ),
      foam,
    ),
    engraved(
      sideView('M4 -60C10 -100 60 -108 90 -84L136 -40V-8C90 -10 50 -14 24 -22C8 -30 2 -44 4 -60Z'),
      foam,
    ),
    engraved(sheet('M122 -40Q110 -110 122 -176', 'M146 -40Q176 -100 200 -160'), {
      wash: [ORANGE, '#FBB060', ORANGE],
      tone: FLAT,
    }),
    drawWhipping('M0 0H120', [11, 15, 18], BLACK),
    ...['M130 -10L40 86L-56 110', 'M134 -10L170 110L130 196', 'M138 -10L280 84L330 170'].map(
      drawLeg,
    ),
    coil('M120 -12H148', 30, 4, [BLACK, '#778092']),
  );
}
