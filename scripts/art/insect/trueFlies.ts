import { bead } from '../lure/parts/engraving';
import { gloss, spray } from '../lure/parts/markings';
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

const CLEAR_WING_COLOUR = '#E4ECEC';
const BLACK_WASH: Wash = ['#1E222C', '#565E6C', '#2A2E38'];
const NARROW_WING = 'M0 -4C90 -24 250 -44 320 -24C356 -4 320 34 240 42C150 48 60 30 0 6Z';

export function drawMidge(): string {
  const wash: Wash = ['#3E4A2C', '#8C9A58', '#66723E'];
  const legs = [
    '290,20 200,50 90,40 -10,-30',
    '330,36 300,120 250,196 180,226',
    '372,36 470,110 540,196 630,226',
  ].map((joints) => drawLimb(joints, [6, 4, 2], '#9C9A64'));
  const wing = drawWing({
    outline: NARROW_WING,
    colour: CLEAR_WING_COLOUR,
    veinCount: 5,
    crossVeinCount: 0,
  });
  const plumes = ['M232 -26Q190 -90 130 -130', 'M240 -30Q226 -110 196 -170'];
  return plate(
    faded(0.55, placed([30, -8], 0, ...legs), placed([356, -44], -26, wing)),
    ...plumes.map((path) => drawBristles(path, 26, 40, 42) + drawFilament(path, 3, BLACK)),
    drawSegments('M390 0C520 10 700 30 840 -10', [26, 25, 22, 18, 13], 8, wash, gloss()),
    ...legs,
    drawShape(
      'M254 -20C250 -80 320 -98 370 -70C410 -50 426 -10 412 20C380 60 290 56 254 -20Z',
      wash,
      gloss(),
    ),
    placed([360, -34], -10, wing),
    drawTube('M214 4L270 -10', [22, 26], wash),
    bead([238, -6], 18, BLACK),
  );
}

export function drawBlackfly(): string {
  const legs = [
    '330,70 270,124 250,190 206,214',
    '390,84 392,146 366,204 332,226',
    '440,80 510,136 530,200 580,224',
  ].map((joints) => drawLimb(joints, [14, 11, 4], '#6A6C70'));
  const wing = drawWing({
    outline: 'M0 -6C100 -44 320 -76 410 -40C460 0 390 90 260 106C140 116 40 70 0 10Z',
    colour: CLEAR_WING_COLOUR,
    veinCount: 6,
    crossVeinCount: 0,
  });
  return plate(
    faded(0.55, placed([34, -8], 0, ...legs), placed([430, -70], -30, wing)),
    drawSegments('M450 20Q600 30 730 80', [56, 76, 66, 34], 7, BLACK_WASH, gloss()),
    ...legs,
    drawShape(
      'M270 0C256 -110 340 -170 420 -140C490 -110 516 -30 496 40C460 116 300 116 270 0Z',
      BLACK_WASH,
      gloss(),
    ),
    placed([440, -50], -14, wing),
    drawSegments('M210 22Q176 4 146 6', [9, 9, 4], 7, ['#6A6C70']),
    drawLimb('232,80 220,122', [11, 4], '#565E6C'),
    bead([244, 40], 52, '#3A404C'),
    bead([234, 30], 33, '#8A3428'),
  );
}

/** Drawn in flight, when its hind legs hang down. */
export function drawHawthornFly(): string {
  const legs = [
    '300,10 250,60 262,116 232,150',
    '350,24 350,92 384,146 376,190',
    '400,20 470,110 486,220 520,300',
  ].map((joints) => drawLimb(joints, [12, 11, 4], '#3A404C'));
  const wing = drawWing({
    outline: 'M0 -5C100 -34 310 -60 400 -34C444 -6 390 52 280 64C160 72 50 44 0 8Z',
    colour: CLEAR_WING_COLOUR,
    veinCount: 6,
    markings: [spray('#4A4038', [0, 0.8], [-0.1, 0.12], 3)],
  });
  return plate(
    faded(0.6, placed([44, -8], 0, ...legs), placed([366, -70], -30, wing)),
    drawBristles('M440 -48Q620 -56 760 36', 22, 15),
    drawBristles('M440 20Q600 34 740 76', 22, 15),
    drawBristles('M190 -40Q226 -84 270 -48Q310 -110 400 -80', 24, 17),
    drawSegments('M410 -16Q600 -14 770 66', [34, 42, 38, 22], 8, BLACK_WASH, gloss()),
    ...legs,
    drawShape(
      'M266 -24C270 -90 340 -104 396 -82C440 -60 450 -10 430 20C390 56 280 50 266 -24Z',
      BLACK_WASH,
      gloss(),
    ),
    placed([376, -58], -12, wing),
    drawSegments('M196 0Q170 6 144 0', [7, 7, 5], 6, BLACK_WASH),
    bead([230, -20], 46, '#3A3438'),
  );
}

export function drawCraneFly(): string {
  const wash: Wash = ['#6A5A44', '#B4A080', '#7C6A50'];
  const legColour = '#9C8460';
  const wing = drawWing({
    outline: NARROW_WING,
    colour: '#DDD2B4',
    veinCount: 6,
    markings: [spray('#8A6A3C', [0, 1], [-0.1, 0.16], 3)],
  });
  return plate(
    drawMirrored(
      ...[
        '350,14 270,120 110,170 -50,130',
        '380,20 350,160 230,250 80,276',
        '410,16 590,96 790,170 990,150',
      ].map((joints) => drawLimb(joints, [5.5, 4, 1.6], legColour)),
      placed([390, -18], -44, wing),
      drawLimb('424,16 456,44', [2.5, 2.5], legColour),
      bead([458, 46], 6, legColour),
      drawFilament('M290 6Q256 20 232 46', 3, legColour),
    ),
    drawSegments('M420 0H740', [15, 21, 24, 19, 5], 9, wash),
    drawTube('M326 0H444', [22, 35, 22], wash, gloss()),
    drawTube('M256 0H334', [5, 11, 19], wash),
    drawMirrored(bead([310, 13], 10, BLACK)),
  );
}
