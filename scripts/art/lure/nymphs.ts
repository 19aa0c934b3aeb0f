import { drawHair } from './parts/bunches';
import { drawDubbing } from './parts/dubbing';
import { bead, engraved, SOFT, type Finish } from './parts/engraving';
import { drawHackle } from './parts/feathers';
import { drawFlyHook, drawRibbing, drawTurnedEye, drawWhipping } from './parts/flyTying';
import { bentHook } from './parts/hooks';
import { gloss, ribs, stripe } from './parts/markings';
import {
  BLACK,
  BLACK_NICKEL,
  BRASS,
  BRONZE,
  COPPER_WIRE,
  ORANGE,
  STEEL,
  WHITE,
  type Wash,
} from './parts/palette';
import { tube, type Range } from './parts/surface';
import { plate } from './parts/svg';

const PHEASANT: Wash = ['#5E3520', '#A8642F', '#C98846', '#7A4524'];
const HARE: Wash = ['#7A6040', '#BFA070', '#E0CBA0'];
const GRUB_HOOK =
  'M0 40C90 -70 260 -120 410 -80C570 -36 630 130 540 220C490 268 420 270 370 258L270 232';

export function drawPheasantTailNymph() {
  const abdomen = tube('M200 0H520', [38, 33, 24, 14]);
  return plate(
    drawFlyHook(610, 210, { gauge: 11 }),
    drawHair(
      {
        upper: 'M500 -8Q640 -24 800 -76',
        lower: 'M500 2Q650 6 810 10',
        wash: PHEASANT,
        count: 7,
        shortest: 0.88,
      },
      11,
    ),
    drawDubbing(abdomen, PHEASANT, 9),
    drawRibbing(abdomen, [0.2, 0.88], 6, COPPER_WIRE, 6),
    drawDubbing(tube('M44 0H240', [40, 58, 44]), ['#1F5A48', '#3F8A5E', '#8A7A34'], 15),
    engraved(tube('M44 -18C90 -68 190 -72 246 -28', [9, 19, 19, 9]), {
      wash: PHEASANT,
      detail: [gloss()],
    }),
    drawHackle({
      root: 'M52 8H66',
      degrees: [24, 66],
      length: [200, 190],
      count: 7,
      wash: PHEASANT,
      curl: -10,
      thickness: 10,
    }),
    drawWhipping('M0 0H62', [13, 26], '#7A4524'),
  );
}

export function drawGoldHeadNymph() {
  const abdomen = tube('M220 0H520', [46, 40, 30, 18]);
  return plate(
    drawFlyHook(610, 215, { gauge: 11 }),
    drawHair({
      upper: 'M490 -12Q600 -30 730 -70',
      lower: 'M490 6Q620 16 740 20',
      wash: HARE,
      count: 36,
    }),
    drawDubbing(abdomen, HARE, 26),
    drawRibbing(abdomen, [0.22, 0.86], 5, BRASS, 8),
    drawDubbing(tube('M96 0H270', [52, 64, 50]), ['#4E3C28', '#8F7248', '#C9AE7E'], 52),
    bead([58, 0], 60, '#E9BC45'),
  );
}

export function drawCaddisGrub() {
  const spine = 'M130 -50C220 -98 320 -104 410 -80C500 -54 566 20 574 110';
  const body = tube(spine, [48, 58, 56, 46, 26]);
  const shellback = tube(
    'M120 -84C220 -138 330 -142 424 -114C524 -82 594 10 592 104',
    [16, 24, 24, 18, 8],
  );
  return plate(
    bentHook(GRUB_HOOK, { gauge: 12, metal: BRONZE }),
    drawTurnedEye([0, 40], -52, { gauge: 11 }),
    drawDubbing(body, ['#6FA03E', '#A9CF5E', '#DCE9A0'], 17),
    engraved(shellback, { wash: ['#5B6230', '#8F9A4A'], tone: SOFT, detail: [gloss()] }),
    drawRibbing(body, [0.16, 0.88], 8, COPPER_WIRE, 4),
    drawHackle({
      root: 'M100 0L160 -24',
      degrees: [50, 104],
      length: [150, 160],
      count: 9,
      wash: PHEASANT,
      curl: -22,
      barred: true,
      thickness: 9,
    }),
    drawDubbing(
      tube('M60 -10Q110 -50 180 -70', [44, 56, 52]),
      ['#3A2E24', '#6E5638', '#8F7248'],
      32,
    ),
    bead([42, 0], 47, '#6A7482'),
  );
}

export function drawBuzzer() {
  const black: Finish = { wash: ['#39404F', '#697181', BLACK], tone: SOFT };
  const abdomen = tube(
    'M150 -62C230 -98 320 -104 410 -80C510 -52 580 40 576 130',
    [25, 24, 21, 17, 11],
  );
  return plate(
    bentHook(GRUB_HOOK, { gauge: 11 }),
    drawTurnedEye([0, 40], -52, { metal: BLACK_NICKEL }),
    drawHair(
      {
        upper: 'M40 -4Q0 -40 -66 -60',
        lower: 'M54 -16Q36 -70 4 -126',
        wash: [WHITE],
        count: 34,
        shortest: 0.82,
        wave: 3,
      },
      7,
    ),
    engraved(abdomen, { ...black, detail: [gloss()] }),
    drawRibbing(abdomen, [0.12, 0.92], 10, STEEL),
    engraved(tube('M4 36C50 -16 110 -52 190 -76', [16, 36, 44, 30]), {
      ...black,
      paint: [stripe(ORANGE, [0.16, 0.9], 0.55, 0.42)],
      detail: [gloss()],
    }),
  );
}

export function drawSoftHackleSpider() {
  const drawPartridgeHackle = (degrees: Range, curl: number) =>
    drawHackle({
      root: 'M56 0H84',
      degrees,
      length: [310, 290],
      count: 15,
      wash: ['#A98552', '#EFE4C8'],
      curl,
      barred: true,
      thickness: 7.5,
    });
  const silk = tube('M70 0H400', [22, 22, 18, 12]);
  return plate(
    drawFlyHook(560, 210),
    engraved(silk, {
      wash: ['#D9632A', '#FBA850', ORANGE],
      tone: SOFT,
      detail: [ribs([0.04, 0.96], 36, 4, 0.8), gloss()],
    }),
    drawRibbing(silk, [0.34, 0.9], 5, BRASS, 3),
    drawDubbing(tube('M66 0H146', [28, 32, 24]), HARE, 18),
    drawPartridgeHackle([-84, -22], 26),
    drawPartridgeHackle([24, 86], -26),
    drawWhipping('M0 0H70', [13, 23], '#D9632A'),
  );
}
