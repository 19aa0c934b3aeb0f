import { outlined } from '../fish/engine/burin';
import { drawHole, attachSplitRings, drawStampedMetal } from './parts/blades';
import { bead, engraved, FLAT, POLISHED, SOFT, type Tone } from './parts/engraving';
import { eye } from './parts/face';
import { bentHook, drawHangingHook, drawJigHook, singleHook, treble } from './parts/hooks';
import { band, bars, gloss, groove, hammered, ribs, stripe } from './parts/markings';
import {
  BLACK,
  BRASS,
  BRONZE,
  CHARTREUSE,
  GOLD,
  ORANGE,
  RED,
  SILVER,
  WHITE,
  YELLOW,
} from './parts/palette';
import { moulding } from './parts/plug';
import { sheet, sideView, tube } from './parts/surface';
import { ellipse, placed, plate } from './parts/svg';
import { coil, eyelet, knot, nylon, wire } from './parts/wire';

/** A treble with a drop of coloured resin between its bends, for the fish to aim at. */
function drawBeadedTreble(length: number): string {
  const drop = tube(`M${length * 0.3} 0H${length * 0.86}`, [length * 0.07, length * 0.15]);
  return (
    treble(length) +
    engraved(drop, { wash: [YELLOW], tone: SOFT, paint: [band(RED, [0.55, 1])], detail: [gloss()] })
  );
}

export function drawBalanceJig() {
  const body = sideView(
    'M130 0C136 -40 220 -62 330 -62C460 -62 600 -36 700 -18V18C600 38 460 62 330 62C220 62 136 40 130 0Z',
  );
  return plate(
    bentHook('M150 6H60C-30 6 -30 -112 56 -116L110 -120', { gauge: 9 }),
    bentHook('M690 0H880C970 0 970 -120 884 -124L826 -128', { gauge: 9 }),
    nylon('M330 -190Q372 -150 388 -92'),
    eyelet([392, -72], 16),
    knot('M380 -116L387 -94'),
    drawHangingHook(body.at(0.46, 1), 90, drawBeadedTreble(150)),
    engraved(body, {
      wash: ['#2F5D35', '#7FAE45', YELLOW, '#F8E7A8', ORANGE],
      paint: [bars(BLACK, [0.34, 0.86], 5)],
      detail: moulding(0.22),
    }),
    engraved(sheet('M650 -28L850 -66', 'M650 28L880 70'), {
      wash: [RED, '#F48A6C', RED],
      tone: FLAT,
      detail: [() => groove('M650 0H866')],
    }),
    eye([190, -8], 18, RED),
  );
}

export function drawIceSpoon() {
  const links = [0, 30, 60, 90].map((x, index) =>
    wire(ellipse([x + 6, 0], 20, index % 2 ? 2 : 10), 4, BRASS),
  );
  const chain = placed([124, 0], 0, drawBeadedTreble(170)) + links.join('');
  const getFacetTone: Tone = (along, across) =>
    across < 0.5 === along < 0.68 ? 0.05 + across * 0.08 : 0.5 - Math.abs(across - 0.5) * 0.6;
  const spoon = drawStampedMetal(
    'M0 0C0 -16 14 -22 40 -26L422 -76L600 -24C626 -14 626 14 600 24L422 76L40 26C14 22 0 16 0 0Z',
    {
      wash: ['#C3D0D9', WHITE, '#E4EBEE', '#E89C62', '#FAD5B0'],
      tone: getFacetTone,
      detail: [() => groove('M0 0H620M422 -76V76', 1.6)],
    },
    10,
  );
  return plate(
    attachSplitRings(spoon, 22, { hole: [598, 0], degrees: 0, holds: chain }),
    drawHole([26, 0]),
    eye([500, -2], 16, RED),
  );
}

export function drawMormyshka() {
  const drop = sideView(
    'M0 0C0 -70 56 -112 124 -112C210 -112 290 -50 350 -16C360 -8 360 8 350 16C290 50 210 112 124 112C56 112 0 70 0 0Z',
  );
  const drawBloodworm = (path: string) =>
    engraved(tube(path, [14, 15, 14, 13, 10]), {
      wash: ['#A82222', '#EE5B43', RED],
      tone: SOFT,
      detail: [ribs([0.06, 0.94], 12, 4), gloss()],
    });
  return plate(
    placed(
      [0, 60],
      0,
      placed([300, 0], 0, drawJigHook(370, 190, { gauge: 12, metal: BRONZE })),
      engraved(drop, { wash: GOLD, tone: POLISHED }),
      bead([392, 0], 35, CHARTREUSE),
      outlined(ellipse([170, -88], 17, 9), BLACK),
      nylon('M20 -300Q150 -220 170 -88'),
      coil('M438 0H486', 10, 4, ['#CFE2E6', WHITE]),
      drawBloodworm('M630 -128C700 -110 760 -60 800 -70C850 -80 880 -40 900 10'),
      drawBloodworm('M610 -62C670 -30 690 40 740 60C780 76 820 70 850 104'),
    ),
  );
}

export function drawIceFlasher() {
  const spoon = drawStampedMetal(
    'M0 0C0 -36 110 -62 250 -92C380 -118 540 -80 550 0C540 80 380 118 250 92C110 62 0 36 0 0Z',
    {
      wash: SILVER,
      paint: [stripe(ORANGE, [0.16, 0.9], 0.42, 0.26)],
      detail: [hammered([0.12, 0.9], 30)],
    },
  );
  const drawMaggot = (path: string) =>
    engraved(tube(path, [13, 16, 13, 5]), {
      wash: ['#F3E3B4', WHITE, '#E6CF94'],
      tone: SOFT,
      detail: [ribs([0.12, 0.88], 8, 3, 1.1)],
      edgeWidth: 2.2,
    });
  return plate(
    placed(
      [0, -70],
      8,
      attachSplitRings(spoon, 21, { hole: [22, 0], degrees: 180 }, { hole: [528, 0], degrees: 0 }),
    ),
    nylon('M566 10C660 24 740 40 806 76'),
    knot('M574 11L596 15'),
    placed([814, 82], 30, singleHook(130, -64, { gauge: 5.5, metal: [RED, '#FBC7B4'] })),
    bead([786, 66], 14, CHARTREUSE),
    drawMaggot('M924 104Q976 110 1004 168'),
    drawMaggot('M910 122Q944 160 934 222'),
  );
}
