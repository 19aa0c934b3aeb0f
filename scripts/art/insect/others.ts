import { bead } from '../lure/parts/engraving';
import { band, gloss, groove, ribs, spaced, stripe, dots } from '../lure/parts/markings';
import { BLACK, type Wash } from '../lure/parts/palette';
import { faded, placed, plate } from '../lure/parts/svg';
import {
  drawBristles,
  drawFilament,
  drawLimb,
  drawMirrored,
  drawSegments,
  drawShape,
  drawTube,
} from '../prey/anatomy';
import { drawWing } from './wing';

export function drawDamselfly(): string {
  const wash: Wash = ['#2C78B8', '#7CC4EE', '#4A9CD6'];
  const wing = drawWing({
    outline: 'M0 -3C140 -10 330 -62 480 -52C560 -40 560 14 480 30C340 50 150 12 0 4Z',
    colour: '#E8F0F0',
    opacity: 0.6,
    veinCount: 7,
    crossVeinCount: 22,
    markings: [dots(BLACK, [[0.9, 0.14]], 15, 7)],
  });
  const legs = [
    '120,44 84,90 92,140 70,156',
    '150,56 146,104 166,150 150,170',
    '186,60 220,102 240,150 266,166',
  ].map((joints) => drawLimb(joints, [6, 4, 2], '#3A404C'));
  const blackRings = spaced([0.14, 0.74], 6).map((start) =>
    band('#1E222C', [start, start + 0.045]),
  );
  return plate(
    faded(0.55, placed([20, -6], 0, ...legs)),
    placed([196, -18], -17, wing),
    drawTube(
      'M220 34C450 50 760 60 1000 84',
      [20, 14, 13, 13, 17],
      wash,
      ...blackRings,
      ribs([0.14, 0.98], 8, 3),
    ),
    ...legs,
    drawTube(
      'M92 6L250 36',
      [24, 46, 44, 26],
      wash,
      stripe('#1E222C', [0.1, 0.95], 0.12, 0.24),
      stripe('#1E222C', [0.15, 0.9], 0.45, 0.1),
    ),
    placed([214, -8], -6, wing),
    drawFilament('M56 -16L26 -42', 2.5, BLACK),
    drawTube('M36 16L104 0', [18, 28], wash),
    bead([70, -2], 28, '#3A84C4'),
  );
}

export function drawWaterBoatman(): string {
  const wash: Wash = ['#54421F', '#B49A58', '#9C8246', '#54421F'];
  const legColour = '#C2A864';
  return plate(
    drawMirrored(
      drawLimb('290,60 256,104 220,108', [9, 8], legColour),
      drawLimb('380,80 360,160 290,204 236,216', [9, 6, 2], legColour),
      drawBristles('M560 196L730 232', 34, 34, 50),
      drawLimb('450,80 480,160 570,198 730,232', [15, 12, 12, 5], legColour),
    ),
    drawShape(
      'M300 -76C400 -112 620 -112 740 -56Q800 -24 806 0Q800 24 740 56C620 112 400 112 300 76Z',
      wash,
      ribs([0.06, 0.96], 40, 9, 2.6),
      gloss(),
    ),
    groove('M350 -84L520 0L350 84M520 0H804', 3),
    drawShape('M284 -78Q370 -80 410 0Q370 80 284 78Z', wash, ribs([0.2, 0.8], 6, 8, 3)),
    drawShape('M226 0C228 -50 260 -84 304 -84Q290 0 304 84C260 84 228 50 226 0Z', [
      '#C9B470',
      '#F1E4B0',
      '#C9B470',
    ]),
    drawMirrored(
      drawShape('M244 44Q270 30 296 38L304 86Q262 82 244 44Z', ['#8A3428', '#4A1E1C'], gloss()),
    ),
  );
}

export function drawFlyingAnt(): string {
  const wash: Wash = ['#241E20', '#6A5044', '#33282A'];
  const legColour = '#7C5638';
  const legs = [
    '320,60 270,110 240,180 190,206',
    '370,70 384,130 360,196 326,220',
    '420,66 510,130 560,200 630,222',
  ].map((joints) => drawLimb(joints, [11, 7, 3], legColour));
  const wing = drawWing({
    outline: 'M0 -4C120 -34 380 -72 490 -44C540 -14 480 44 360 56C220 64 70 34 0 6Z',
    colour: '#EFE8D2',
    veinCount: 5,
    markings: [dots('#6A4A2C', [[0.58, 0.07]], 26, 8)],
  });
  const antenna = drawLimb('0,0 -30,-92 -90,-78 -140,-40', [5, 4, 6], legColour);
  return plate(
    faded(
      0.55,
      placed([30, -8], 0, ...legs),
      placed([360, -36], -27, wing),
      placed([196, 0], 26, antenna),
    ),
    drawLimb('250,24 300,20', [14, 14], legColour),
    drawLimb('440,40 530,50', [11, 11], legColour),
    drawTube('M486 66L492 -4', [16, 14, 7], wash),
    drawSegments('M514 44Q660 30 800 104', [56, 88, 80, 30], 5, wash, gloss()),
    ...legs,
    drawShape(
      'M280 20C286 -40 350 -60 404 -40C446 -20 468 20 462 52C410 90 300 84 280 20Z',
      wash,
      gloss(),
    ),
    placed([372, -26], -12, wing),
    drawLimb('170,66 140,90 148,106', [10, 3], legColour),
    drawTube('M156 72L262 -4', [30, 50, 46], wash, gloss()),
    placed([184, 24], 0, antenna),
    bead([214, 20], 13, BLACK),
  );
}

export function drawGrasshopper(): string {
  const wash: Wash = ['#55702F', '#9CB450', '#C4C872'];
  const legColour = '#A9A858';
  const frontLegs = ['240,60 196,110 190,176 146,190', '330,70 366,122 340,180 384,192'].map(
    (joints) => drawLimb(joints, [13, 9, 5], legColour),
  );
  const hindLeg = [
    drawBristles('M756 -90L810 166', 12, 19, 50),
    drawLimb('748,-132 812,176 880,192', [10, 7, 5], '#C49A50'),
    drawTube(
      'M400 66L762 -140',
      [34, 52, 38, 19, 17],
      wash,
      ribs([0.12, 0.7], 13, 16),
      band('#54421F', [0.93, 1]),
    ),
  ];
  return plate(
    faded(0.55, placed([34, -8], 0, ...frontLegs), placed([-50, -4], -2, ...hindLeg)),
    drawFilament('M140 -66Q110 -150 50 -196', 5.5, legColour),
    drawSegments('M330 30Q580 70 790 30', [50, 54, 44, 20], 10, ['#7C7A38', '#C2BC62', '#DDD28A']),
    drawTube('M200 24H440', [50, 60, 52], wash),
    placed(
      [310, -34],
      3,
      drawWing({
        outline: 'M0 -26C140 -40 400 -36 510 -18C540 0 510 24 440 30C300 44 100 50 0 26Z',
        colour: '#A99C5C',
        opacity: 1,
        veinCount: 7,
        crossVeinCount: 14,
      }),
    ),
    drawShape(
      'M196 -66Q280 -80 356 -66C350 -20 330 30 300 48Q240 56 204 36Z',
      wash,
      ribs([0.3, 0.55], 2),
      gloss(),
    ),
    ...frontLegs,
    ...hindLeg,
    drawLimb('150,76 136,104 120,110', [5, 3], legColour),
    drawShape(
      'M108 -50C130 -84 190 -84 214 -60C230 -10 214 60 170 90C140 92 128 70 124 40Q110 0 108 -50Z',
      wash,
    ),
    drawFilament('M124 -54Q70 -130 0 -156', 5.5, legColour),
    bead([154, -36], 23, '#7C5A2C'),
  );
}
