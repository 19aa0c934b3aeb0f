import { polyline, type Point } from '../ink/geometry';
import { drawTinsel, drawHair, drawMarabou } from './parts/bunches';
import { drawChenille, drawDubbing } from './parts/dubbing';
import { bead, engraved, FLAT, POLISHED, SOFT, type Finish } from './parts/engraving';
import { eye } from './parts/face';
import { drawFeather, drawHackle, drawPalmerHackle } from './parts/feathers';
import { drawFlyHook, drawRibbing, drawWhipping } from './parts/flyTying';
import { drawJigHook, treble } from './parts/hooks';
import { band, gloss, ribs, spaced, stripe } from './parts/markings';
import {
  BLACK,
  BLACK_NICKEL,
  BLUE,
  CHARTREUSE,
  GOLD,
  ORANGE,
  RED,
  SILVER,
  SOLDER,
  STEEL,
  WHITE,
  YELLOW,
  type Wash,
} from './parts/palette';
import { sideView, tube } from './parts/surface';
import { faded, placed, plate } from './parts/svg';
import { coil, nylon, wire } from './parts/wire';

const BLACK_HAIR: Wash = ['#39404F', '#697181', '#39404F'];

/** The enamelled eye feather on the cheek of a salmon fly. */
function drawCheekFeather(quill: string): string {
  return drawFeather(
    quill,
    [5, 15, 18, 9],
    BLACK,
    stripe(WHITE, [0.25, 0.52], 0.5, 0.5),
    stripe('#FBC060', [0.56, 0.97], 0.5, 0.7),
  );
}

export function drawWoollyBugger() {
  const olive: Wash = ['#4E5A28', '#84923E', '#AEB662'];

  return plate(
    drawFlyHook(540, 170),
    drawMarabou({
      upper: 'M430 -14C540 -70 720 -110 940 -80',
      lower: 'M430 10C560 40 720 90 940 70',
      wash: olive,
      count: 42,
    }),
    drawTinsel({
      upper: 'M440 -6Q660 -50 900 -44',
      lower: 'M440 4Q660 20 900 36',
      wash: ['#9CD7E0'],
      count: 4,
    }),
    drawChenille('M76 0H460', 38, olive),
    drawPalmerHackle([96, 430], 6, [150, 95], ['#4E3C28', '#A98552'], 12),
    bead([42, 0], 43, '#E9BC45'),
  );
}

export function drawPikeStreamer() {
  const grizzly = spaced([0.1, 0.96], 26).map((along) => band(BLACK, [along, along + 0.013]));
  return plate(
    drawFlyHook(330, 160, { metal: BLACK_NICKEL }, 0),
    drawHair(
      {
        upper: 'M60 -16C220 -140 600 -140 1000 -30',
        lower: 'M60 16C220 100 600 110 980 30',
        wash: ['#3F7A3A', CHARTREUSE, YELLOW, WHITE],
        count: 260,
        wave: 16,
        shortest: 0.5,
      },
      6.5,
    ),
    drawFeather('M110 -14C380 -70 680 -20 980 -70', [8, 19, 18, 13, 3], '#F3EBB6', ...grizzly),
    drawTinsel({
      upper: 'M80 -14C300 -130 640 -110 1020 -50',
      lower: 'M80 10C300 70 640 80 1020 40',
      wash: GOLD,
      count: 14,
      wave: 18,
    }),
    drawHair({
      upper: 'M40 -16C90 -70 190 -104 310 -112',
      lower: 'M40 16C90 64 190 88 300 90',
      wash: [RED, ORANGE, RED],
      count: 110,
    }),
    engraved(sideView('M0 0C4 -20 60 -46 110 -44C146 -40 146 40 110 44C60 46 4 20 0 0Z'), {
      wash: [RED, '#F0705A', RED],
      tone: SOFT,
      detail: [gloss()],
    }),
    eye([86, -2], 26),
  );
}

/** The dumbbell under the shank turns the hook over, so the point rides up inside the wing. */
export function drawBaitfishStreamer() {
  return plate(
    drawHair(
      {
        upper: 'M130 8C340 4 620 -4 940 -10',
        lower: 'M130 26C340 70 620 76 920 50',
        wash: [WHITE, WHITE, '#CFD3CB'],
        count: 90,
      },
      6.5,
    ),
    drawHair(
      {
        upper: 'M50 -14C220 -130 560 -150 940 -84',
        lower: 'M50 -2C260 -40 600 -30 950 -20',
        wash: ['#3F5A2C', '#7FA03E', CHARTREUSE],
        count: 120,
      },
      6.5,
    ),
    drawTinsel({
      upper: 'M70 -6Q400 -50 960 -40',
      lower: 'M70 0Q400 -6 960 6',
      wash: SILVER,
      count: 8,
    }),
    bead([168, -2], 35, '#8795A3'),
    drawFlyHook(450, -176, { metal: STEEL }, 0),
    drawWhipping('M0 0H110', [11, 22, 22], CHARTREUSE),
    drawWhipping('M96 4H230', [17, 16, 17], CHARTREUSE),
    wire('M160 6L124 46', 20),
    bead([118, 52], 40, SOLDER),
    eye([115, 55], 26, RED),
  );
}

export function drawHairwingSalmonFly() {
  const floss = tube('M60 0H440', [22, 26, 23, 16]);
  const japanned = { gauge: 11, metal: BLACK_NICKEL };
  return plate(
    drawJigHook(596, -164, japanned),
    drawFlyHook(640, 200, japanned, 28),
    drawHair({
      upper: 'M490 -8C590 -14 670 -60 710 -140',
      lower: 'M490 -2C620 4 720 -40 770 -110',
      wash: [YELLOW, '#F1B23A'],
      count: 20,
      wave: 2,
      shortest: 0.8,
    }),
    coil('M486 0H526', 9),
    drawWhipping('M424 0H490', [16, 14], YELLOW),
    engraved(floss, { wash: BLACK_HAIR, tone: SOFT, detail: [gloss()] }),
    drawRibbing(floss, [0.2, 0.9], 5, STEEL, 8),
    drawHair({
      upper: 'M66 10Q180 40 300 66',
      lower: 'M56 14Q110 90 210 150',
      wash: [BLUE, '#6FB4EA'],
      count: 40,
    }),
    drawHair({
      upper: 'M56 -18C180 -130 420 -190 700 -176',
      lower: 'M66 -8C220 -46 440 -56 700 -70',
      wash: ['#4E3C28', '#8F7248', '#C9AE7E', '#6E5638'],
      count: 130,
    }),
    drawCheekFeather('M70 -14L236 -66'),
    drawWhipping('M0 0H90', [12, 26, 26], BLACK),
  );
}

export function drawTubeFly() {
  const body = tube('M90 0H440', [21, 21], 'cut');
  const clearTubing: Finish = { wash: ['#BCD6DC', WHITE, '#A9C7D0'], tone: FLAT, edgeWidth: 2.2 };
  return plate(
    nylon('M-100 0H20'),
    placed([490, 0], 0, treble(195)),
    faded(0.8, engraved(tube('M420 0H550', [25, 25, 18], 'cut'), clearTubing)),
    engraved(tube('M-6 0H60', [11, 10], 'cut'), clearTubing),
    engraved(body, { wash: GOLD, tone: POLISHED }),
    drawRibbing(body, [0.3, 0.92], 5, STEEL),
    drawHair({
      upper: 'M80 -22C200 -110 420 -130 680 -110',
      lower: 'M80 -14C220 -50 400 -50 600 -56',
      wash: [ORANGE, YELLOW],
      count: 80,
    }),
    drawHair({
      upper: 'M70 -26C180 -200 540 -230 930 -110',
      lower: 'M80 -20C220 -110 540 -130 920 -90',
      wash: BLACK_HAIR,
      count: 130,
      wave: 10,
      shortest: 0.5,
    }),
    drawTinsel({
      upper: 'M80 -26C200 -170 540 -200 900 -120',
      lower: 'M80 -20C220 -90 540 -110 880 -80',
      wash: GOLD,
      count: 5,
    }),
    drawHackle({
      root: 'M84 6H110',
      degrees: [24, 78],
      length: [210, 230],
      count: 40,
      wash: [ORANGE, '#D9532A'],
      curl: -20,
    }),
    drawCheekFeather('M96 -22L260 -80'),
    engraved(sideView('M20 -12C44 -32 76 -44 106 -46V46C76 44 44 32 20 12Z'), {
      wash: GOLD,
      tone: POLISHED,
    }),
  );
}

/** A shrimp flees backwards, so its eyes and feelers are tied at the bend. */
export function drawShrimpFly() {
  const pink: Wash = ['#EE9A94', '#F9C9BC', '#FDE6DA'];
  const body = tube('M30 0H480', [20, 34, 46, 52, 42]);
  const drawStalkedEye = (tip: Point) =>
    wire(polyline([[450, -14], tip]), 5, ['#D9776E', WHITE]) + bead(tip, 17, BLACK);
  return plate(
    drawFlyHook(530, 185, { metal: STEEL }, 0),
    drawStalkedEye([560, -92]),
    drawHair({
      upper: 'M450 -30Q620 -60 830 -50',
      lower: 'M450 20Q620 60 800 60',
      wash: pink,
      count: 70,
      wave: 10,
      shortest: 0.5,
    }),
    drawHair({
      upper: 'M460 -20C640 -40 800 -80 960 -150',
      lower: 'M460 0C640 10 820 0 980 40',
      wash: ['#C9574E'],
      count: 2,
      shortest: 0.95,
    }),
    drawHackle({
      root: 'M110 16H460',
      degrees: [48, 88],
      length: [120, 230],
      count: 44,
      wash: pink,
      curl: -24,
      thickness: 6,
    }),
    drawDubbing(body, pink, 26),
    engraved(tube('M20 -14C160 -50 380 -70 570 -34', [7, 20, 26, 24, 4]), {
      wash: pink,
      tone: SOFT,
      detail: [ribs([0.12, 0.6], 6, 6, 2), gloss()],
    }),
    drawStalkedEye([590, -62]),
    drawWhipping('M0 0H48', [11, 19], ORANGE),
  );
}
