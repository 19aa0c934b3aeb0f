import { blade, onClevis, onSwivel, stamped } from './parts/blades';
import { bead, engraved, POLISHED, SOFT } from './parts/engraving';
import { eye, gills } from './parts/face';
import { flash, hair, whipping } from './parts/fibres';
import { hung, treble } from './parts/hooks';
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
import { eyelet, shaft, swivel, wire } from './parts/wire';

const BRASS_BEAD = '#E2B548';

export function inlineSpinner() {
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
    placed(
      [706, 0],
      0,
      treble(250),
      engraved(tube('M26 0H130', [13, 15, 15], 'cut'), { wash: [RED], tone: SOFT }),
    ),
    shaft([0, 0], [686, 0]),
    bead([262, 0], 21, BRASS_BEAD),
    bead([310, 0], 27, RED),
    engraved(tube('M338 0H420', [16, 36, 38, 18], 'cut'), { wash: GOLD, tone: POLISHED }),
    engraved(tube('M420 0H656', [22, 46, 48, 42, 30, 14], 'cut'), {
      wash: GOLD,
      tone: POLISHED,
      detail: [ribs([0.2, 0.62], 5, 8, 3.4)],
    }),
    onClevis([218, 0], -37, blade('french', 400, { wash: SILVER, paint: [redDots] })),
  );
}

export function weightForwardSpinner() {
  const head = sideView(
    'M96 0C110 -34 190 -52 260 -42C300 -36 312 -16 312 4C312 50 280 96 230 92C170 86 110 40 96 0Z',
  );
  return plate(
    placed(
      [780, 0],
      0,
      treble(215),
      hair({ upper: 'M34 -8Q90 -34 170 -34', lower: 'M34 8Q90 34 170 34', wash: [RED], count: 34 }),
      whipping('M22 0H62', [11, 14], BLACK),
    ),
    shaft([0, 0], [760, 0]),
    engraved(head, { wash: [GREEN, CHARTREUSE, YELLOW, ORANGE], detail: [gills(0.7), gloss()] }),
    eye([184, 0], 20, RED),
    ...[436, 474, 512].map((x, index) => bead([x, 0], 19, index % 2 ? YELLOW : RED)),
    onClevis([394, 0], -27, blade('willow', 400, { wash: GOLD })),
  );
}

export function bucktailSpinner() {
  const spinning = blade('colorado', 235, {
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
    hair({
      upper: 'M0 -12C70 -80 200 -112 360 -104',
      lower: 'M0 12C70 80 200 112 360 104',
      wash: ['#39404F', '#697181', '#39404F', '#C9632B', ORANGE],
      count,
    }),
    flash({ upper: 'M0 -8Q120 -70 340 -70', lower: 'M0 8Q120 70 340 70', wash: GOLD, count: 6 }),
    whipping('M-26 0H18', [13, 20], RED),
  ];
  return plate(
    shaft([0, 0], [760, 0]),
    placed([790, 0], 0, treble(230)),
    placed([570, 0], 0, ...tail(120)),
    placed([400, 0], 0, ...tail(150)),
    ...[196, 230, 264].map((x) => bead([x, 0], 17, BRASS_BEAD)),
    engraved(tube('M282 0H376', [12, 24, 28, 24], 'cut'), { wash: GOLD, tone: POLISHED }),
    onClevis([140, 0], -46, spinning),
    onClevis([156, 0], 46, spinning),
  );
}

export function sleevedSpinner() {
  const rubber = { wash: ['#B92F26', '#EE5B43', RED], tone: SOFT } as const;
  const flap = engraved(
    sheet('M640 -33C720 -36 790 -60 880 -122', 'M640 4C730 0 810 -44 880 -122'),
    rubber,
  );
  return plate(
    shaft([0, 0], [740, 0]),
    placed([760, 0], 0, treble(235)),
    flap,
    upsideDown(flap),
    engraved(tube('M236 0H300', [12, 32, 39], 'cut'), { wash: SILVER, tone: POLISHED }),
    engraved(tube('M296 0H664', [41, 44, 43, 38, 34], 'cut'), {
      ...rubber,
      detail: [gloss([0.05, 0.92])],
    }),
    bead([216, 0], 19, BRASS_BEAD),
    onClevis([174, 0], -38, blade('french', 330, { wash: COPPER })),
  );
}

export function devonMinnow() {
  const vane = stamped(
    'M236 -40C250 -100 290 -158 340 -166C376 -168 372 -100 352 -50Z',
    { wash: GOLD },
    3,
  );
  return plate(
    placed([776, 0], 0, treble(215)),
    wire('M130 0H780', 6),
    swivel(118),
    bead([752, 0], 27, RED),
    upsideDown(vane),
    engraved(tube('M160 0H730', [20, 56, 68, 68, 62, 52, 39, 24], 'cut'), {
      wash: ['#5C3B22', '#9A6631', '#E9C25C', '#F8E7A8'],
      paint: [stripe(RED, [0.3, 1], 0.56, 0.05)],
      detail: [spots(BLACK, [0.36, 0.95], [0.2, 0.75], 7), gloss()],
    }),
    vane,
    eye([226, -2], 16),
  );
}

export function tailSpinner() {
  const body = sideView(
    'M0 10C10 -60 110 -122 220 -118C330 -114 420 -50 462 -16C472 -6 472 8 462 16C400 66 300 112 190 110C90 108 -6 66 0 10Z',
  );
  return plate(
    eyelet([170, -126], 18),
    hung([214, 108], 42, treble(175), 19),
    onSwivel([480, 0], 0, blade('french', 350, { wash: SILVER, detail: [hammered([0.16, 0.9])] })),
    engraved(body, {
      wash: ['#27558C', BLUE, '#CFE0E8', WHITE, '#F3E9D2'],
      paint: [spray(ORANGE, [0.05, 0.5], [0.84, 1.2])],
      detail: [scales([0.42, 0.96], 22), gills(0.33), dots(BLACK, [[0.54, 0.4]], 15), gloss()],
    }),
    eye([78, -14], 30, RED),
  );
}
