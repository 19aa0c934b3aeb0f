import { bead } from '../lure/parts/engraving';
import { gloss, groove } from '../lure/parts/markings';
import { BLACK, type Wash } from '../lure/parts/palette';
import { placed, plate, squashed } from '../lure/parts/svg';
import { drawFilament, drawLimb, drawMirrored, drawSegments, drawShape } from '../prey/anatomy';
import { drawWing } from './wing';

interface Stonefly {
  bodyWash: Wash;
  legColour: string;
  wingColour: string;
  /** Scales the width of the body and the thickness of the legs. */
  widthScale: number;
}

const LEGS = [
  '270,24 250,112 176,150 140,186',
  '350,26 392,122 350,190 356,228',
  '430,26 530,116 590,186 640,208',
];

/** Draws an adult stonefly from above, with its wings folded flat. */
export function drawStonefly({ bodyWash, legColour, wingColour, widthScale }: Stonefly): string {
  const wing = drawWing({
    outline: 'M0 -34C100 -58 340 -72 440 -50C500 -30 500 30 440 48C340 66 100 54 0 34Q-10 0 0 -34Z',
    colour: wingColour,
    opacity: 0.88,
    veinCount: 8,
    crossVeinCount: 7,
    markings: [gloss()],
  });
  return plate(
    drawMirrored(
      ...LEGS.map((joints) => drawLimb(joints, [17 * widthScale, 11 * widthScale, 4], legColour)),
      drawFilament('M176 18C110 40 40 60 -30 130', 5.5 * widthScale, legColour),
      drawFilament('M730 10C830 24 920 56 1000 110', 8 * widthScale, legColour),
    ),
    squashed(
      1,
      widthScale,
      drawSegments('M300 0H760', [46, 48, 42, 26], 12, bodyWash),
      placed([322, 0], 2.5, wing),
      placed([322, 0], -2, wing),
      drawShape('M156 0C160 -34 190 -52 236 -46V46C190 52 160 34 156 0Z', bodyWash),
      drawShape(
        'M232 -44Q276 -60 322 -48Q332 0 322 48Q276 60 232 44Q224 0 232 -44Z',
        bodyWash,
        gloss(),
      ),
      groove('M232 0H324'),
    ),
    drawMirrored(bead([204, 44 * widthScale], 12, BLACK)),
  );
}

export const LARGE_STONEFLY: Stonefly = {
  bodyWash: ['#33281C', '#80623A', '#40301E'],
  legColour: '#7C6038',
  wingColour: '#9C8660',
  widthScale: 1.15,
};

export const YELLOW_SALLY: Stonefly = {
  bodyWash: ['#C49A2A', '#F3D658', '#CCA634'],
  legColour: '#E2C44E',
  wingColour: '#E6E27C',
  widthScale: 0.72,
};
