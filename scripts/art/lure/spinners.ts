import { drawBlade, mountOnClevis, mountOnSwivel, drawStampedMetal } from './parts/blades';
import { drawTinsel, drawHair } from './parts/bunches';
import { bead, engraved, POLISHED, drawSeamlessBody, SOFT, type Finish } from './parts/engraving';
import { eye, gills } from './parts/face';
import { drawWhipping } from './parts/flyTying';
import { drawHangingHook, treble } from './parts/hooks';
import { dots, gloss, hammered, ribs, scales, spots, spray, stripe } from './parts/markings';
import {
  BLACK,
  BLUE,
  CHARTREUSE,
  COPPER,
  GOLD,
  GREEN,
  ORANGE,
  RED,
  SILVER,
  WHITE,
  YELLOW,
} from './parts/palette';
import { sheet, sideView, tube } from './parts/surface';
import { placed, plate, upsideDown } from './parts/svg';
import { eyelet, drawShaft, swivel, wire } from './parts/wire';

const BRASS_BEAD = '#E2B548';

export function drawInlineSpinner() {
  const redDots = dots(
    RED,
    [
      [0.3, 0.5],
      [0.5, 0.3],
      [0.5, 0.7],
      [0.68, 0.5],
      [0.82, 0.28],
      [0.82, 0.72],
    ],
    17,
  );
  return plate(
    drawShaft(
      686,
      treble(250),
      engraved(tube('M26 0H130', [13, 15, 15], 'cut'), { wash: [RED], tone: SOFT }),
    ),
    bead([262, 0], 21, BRASS_BEAD),
    bead([310, 0], 27, RED),
    engraved(tube('M338 0H420', [16, 36, 38, 18], 'cut'), { wash: GOLD, tone: POLISHED }),
    engraved(tube('M420 0H656', [22, 46, 48, 42, 30, 14], 'cut'), {
      wash: GOLD,
      tone: POLISHED,
      detail: [ribs([0.2, 0.62], 5, 8, 3.4)],
    }),
    mountOnClevis([218, 0], -37, drawBlade('french', 400, { wash: SILVER, paint: [redDots] })),
  );
}

export function drawWeightForwardSpinner() {
  const head = sideView(
    'M96 0C110 -34 190 -52 260 -42C300 -36 312 -16 312 4C312 50 280 96 230 92C170 86 110 40 96 0Z',
  );
  return plate(
    drawShaft(
      760,
      treble(215),
      drawHair({
        upper: 'M34 -8Q90 -34 170 -34',
        lower: 'M34 8Q90 34 170 34',
        wash: [RED],
        count: 34,
      }),
      drawWhipping('M22 0H62', [11, 14], BLACK),
    ),
    engraved(head, { wash: [GREEN, CHARTREUSE, YELLOW, ORANGE], detail: [gills(0.7), gloss()] }),
    eye([184, 0], 20, RED),
    ...[436, 474, 512].map((x, index) => bead([x, 0], 19, index % 2 ? YELLOW : RED)),
    mountOnClevis([394, 0], -27, drawBlade('willow', 400, { wash: GOLD })),
  );
}

export function drawBucktailSpinner() {
  const spinning = drawBlade('colorado', 235, {
    wash: [ORANGE, '#FBC77E', ORANGE, '#DD6A25'],
    detail: [
      dots(
        BLACK,
        [
          [0.45, 0.5],
          [0.72, 0.3],
          [0.72, 0.7],
        ],
        13,
      ),
    ],
  });
  const tail = (count: number) => [
    drawHair({
      upper: 'M0 -12C70 -80 200 -112 360 -104',
      lower: 'M0 12C70 80 200 112 360 104',
      wash: ['#39404F', '#697181', '#39404F', '#C9632B', ORANGE],
      count,
    }),
    drawTinsel({
      upper: 'M0 -8Q120 -70 340 -70',
      lower: 'M0 8Q120 70 340 70',
      wash: GOLD,
      count: 6,
    }),
    drawWhipping('M-26 0H18', [13, 20], RED),
  ];
  return plate(
    drawShaft(760, treble(230)),
    placed([570, 0], 0, ...tail(120)),
    placed([400, 0], 0, ...tail(150)),
    ...[196, 230, 264].map((x) => bead([x, 0], 17, BRASS_BEAD)),
    engraved(tube('M282 0H376', [12, 24, 28, 24], 'cut'), { wash: GOLD, tone: POLISHED }),
    mountOnClevis([140, 0], -46, spinning),
    mountOnClevis([156, 0], 46, spinning),
  );
}

export function drawSleevedSpinner() {
  const rubber: Finish = { wash: ['#B92F26', '#EE5B43', RED], tone: SOFT };
  const drawFlap = (hand: number) =>
    sheet(
      `M650 ${hand * 34}C740 ${hand * 34} 800 ${hand * 40} 900 ${hand * 66}`,
      `M650 ${-hand * 6}C740 0 820 ${hand * 30} 900 ${hand * 62}`,
    );
  const sleeve = tube('M296 0H664', [41, 44, 43, 38, 34], 'cut');
  return plate(
    drawShaft(740, treble(245)),
    engraved(tube('M236 0H300', [12, 32, 39], 'cut'), { wash: SILVER, tone: POLISHED }),
    drawSeamlessBody(
      [drawFlap(-1), rubber],
      [drawFlap(1), rubber],
      [sleeve, { ...rubber, detail: [gloss([0.05, 0.92])] }],
    ),
    bead([216, 0], 19, BRASS_BEAD),
    mountOnClevis([174, 0], -38, drawBlade('french', 330, { wash: COPPER })),
  );
}

export function drawDevonMinnow() {
  const vane = drawStampedMetal(
    'M0 -52C40 -46 100 -10 118 26C122 44 110 50 90 50H0Z',
    { wash: GOLD },
    3,
  );
  return plate(
    placed([756, 0], 0, treble(215)),
    wire('M142 0H760', 6),
    swivel(118),
    bead([752, 0], 27, RED),
    placed([286, -44], -90, vane),
    upsideDown(placed([286, -44], -90, vane)),
    engraved(tube('M160 0H730', [20, 56, 68, 68, 62, 52, 39, 24], 'cut'), {
      wash: ['#5C3B22', '#9A6631', '#E9C25C', '#F8E7A8'],
      paint: [stripe(RED, [0.3, 1], 0.56, 0.05)],
      detail: [spots(BLACK, [0.36, 0.95], [0.2, 0.75], 7), gloss()],
    }),
    eye([226, -2], 16),
  );
}

export function drawTailSpinner() {
  const body = sideView(
    'M0 10C10 -60 110 -122 220 -118C330 -114 420 -50 462 -16C472 -6 472 8 462 16C400 66 300 112 190 110C90 108 -6 66 0 10Z',
  );
  return plate(
    eyelet([170, -126], 18),
    drawHangingHook([214, 108], 42, treble(175), 19),
    mountOnSwivel(
      [480, 0],
      0,
      drawBlade('french', 350, { wash: SILVER, detail: [hammered([0.16, 0.9])] }),
    ),
    engraved(body, {
      wash: ['#27558C', BLUE, '#CFE0E8', WHITE, '#F3E9D2'],
      paint: [spray(ORANGE, [0.05, 0.5], [0.84, 1.2])],
      detail: [scales([0.42, 0.96], 22), gills(0.33), dots(BLACK, [[0.54, 0.4]], 15), gloss()],
    }),
    eye([78, -14], 30, RED),
  );
}
