import { INK } from '../ink/drawing';
import { engraved, FLAT, SOFT, type Finish } from './parts/engraving';
import { dubbing, hackle, hair, skirt, whipping } from './parts/fibres';
import { flyHook, ribbing } from './parts/flyTying';
import { flake, gloss } from './parts/markings';
import { BLACK, BRASS, ORANGE, WHITE, type Wash } from './parts/palette';
import { sheet, sideView, tube, type Range } from './parts/surface';
import { dashed, placed, plate, squashed } from './parts/svg';
import { wire } from './parts/wire';

const GINGER: Wash = ['#8A4E24', '#C98846', '#E3B474'];

export function parachuteDun() {
  const grey: Wash = ['#7C8078', '#B4B6A6', '#8F9488'];
  const grizzle: Wash = ['#A9703A', '#EFE4C8', WHITE];
  const abdomen = tube('M150 0H440', [28, 24, 18, 11]);
  // Wound flat round the post, the hackle is a disc seen almost on edge.
  const halfDisc = (degrees: Range) =>
    placed(
      [130, -52],
      0,
      squashed(
        1,
        0.26,
        hackle({
          root: 'M-8 0H8',
          degrees,
          length: [270, 270],
          count: 60,
          wash: grizzle,
          barred: true,
          thickness: 9,
        }),
      ),
    );
  return plate(
    flyHook(530, 180, { gauge: 9 }),
    hair({
      upper: 'M420 -8L820 -84',
      lower: 'M420 -2L830 -6',
      wash: GINGER,
      count: 10,
      wave: 2,
      shortest: 0.85,
    }),
    halfDisc([180, 360]),
    dubbing(abdomen, grey, 11),
    dubbing(tube('M30 0H210', [22, 36, 28]), grey, 14),
    hair(
      {
        upper: 'M120 -30C120 -110 92 -170 76 -260',
        lower: 'M140 -30C140 -110 168 -170 186 -260',
        wash: [WHITE, '#E9E4D4', WHITE],
        count: 60,
        shortest: 0.88,
      },
      7,
    ),
    whipping('M130 -22V-78', [15, 14], '#8F9488'),
    halfDisc([0, 180]),
    whipping('M0 0H46', [11, 18], '#6A6F6A'),
  );
}

export function deerHairSedge() {
  const deer: Wash = ['#8A6638', '#D9BC86', '#F0DFB4', '#B08A52'];
  const body = tube('M70 0H470', [32, 38, 34, 22]);
  const palmer = (degrees: Range) =>
    hackle({ root: 'M100 0H450', degrees, length: [170, 105], count: 70, wash: GINGER });
  return plate(
    flyHook(560, 195, { gauge: 9 }),
    palmer([-100, -70]),
    dubbing(body, ['#7A7438', '#B4A85A'], 14),
    ribbing(body, [0.2, 0.9], 6, BRASS, 3),
    palmer([66, 104]),
    hair(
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
    skirt(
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
    whipping('M0 0H70', [11, 19], '#A9703A'),
    whipping('M52 -10H100', [32, 34], '#A9703A'),
  );
}

export function foamBeetle() {
  const foam: Finish = {
    wash: ['#39404F', '#778092', '#39404F', BLACK],
    tone: SOFT,
    detail: [flake('#98A1B0', INK), gloss()],
  };
  const leg = (path: string) =>
    wire(path, 9, [BLACK, '#778092']) + dashed(path, 8, '#E3B474', [7, 20]);
  return plate(
    flyHook(560, 200),
    ...['M130 -30L60 -150L-40 -176', 'M140 -30L290 -196L400 -210'].map(leg),
    dubbing(tube('M110 4H470', [30, 44, 42, 26]), ['#1F5A48', '#3F9A6A', '#8A7A34'], 15),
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
    whipping('M0 0H120', [11, 15, 18], BLACK),
    ...['M130 -10L40 86L-56 110', 'M134 -10L170 110L130 196', 'M138 -10L280 84L330 170'].map(leg),
    whipping('M112 -14H156', [36, 36], BLACK),
  );
}
