import { filled, outlined, stroked } from '../fish/engine/burin';
import { gloss, spots } from '../lure/parts/markings';
import { BLACK, WHITE, type Wash } from '../lure/parts/palette';
import { ellipse, placed, plate } from '../lure/parts/svg';
import { drawLimb, drawMirrored, drawShape, drawTube } from './anatomy';

const WASH: Wash = ['#55702F', '#93AC4E', '#86A044', '#566C30'];
const SKIN_COLOUR = '#93A650';
const SPOT_COLOUR = '#33401F';

/** A swimming frog from above, with its hind legs half extended. */
export function drawFrog(): string {
  const legSpots = spots(SPOT_COLOUR, [0.15, 0.9], [0.2, 0.8], 9);
  const webbedFoot = [
    outlined(
      'M0 0L112 -58Q104 -30 146 -22Q122 0 160 16Q116 24 120 52Q84 42 74 70Z',
      '#C4C486',
      1.8,
    ),
    ...['56,-32 112,-58', '74,-12 146,-22', '80,8 160,16', '62,26 120,52', '36,34 74,70'].map(
      (toe) => drawLimb(`0,0 ${toe}`, [8, 4], SKIN_COLOUR),
    ),
  ];
  const fingers = [-50, -15, 20, 60].map((angleDeg) =>
    placed([176, 170], angleDeg, drawLimb('0,0 -30,6 -56,6', [7, 4], SKIN_COLOUR)),
  );
  return plate(
    drawMirrored(
      ...fingers,
      drawLimb('270,70 262,150 180,170', [25, 20, 13], SKIN_COLOUR),
      placed([808, 138], 10, ...webbedFoot),
      drawTube('M706 84L826 144', [20, 17, 14], WASH),
      drawTube('M514 176Q630 160 730 82', [26, 40, 32, 17], WASH, legSpots),
      drawTube('M490 4Q500 100 548 196', [44, 56, 46, 27], WASH, legSpots),
    ),
    drawShape(
      'M60 0C64 -40 130 -86 210 -90C300 -120 420 -116 490 -64Q550 -30 556 0Q550 30 490 64C420 116 300 120 210 90C130 86 64 40 60 0Z',
      WASH,
      spots(SPOT_COLOUR, [0.32, 0.92], [0.08, 0.92], 11),
      gloss(),
    ),
    stroked('M84 0H540', 5, '#D6E08A', 0.85),
    drawMirrored(
      drawTube('M190 56C290 76 400 76 500 34', [3, 6, 6, 3], ['#C9B468']),
      outlined(ellipse([152, 60], 29, 25), '#D9B44A', 2.4),
      filled(ellipse([151, 67], 17, 10), BLACK),
      outlined('M121 56Q150 14 183 56Q152 46 121 56Z', SKIN_COLOUR, 2),
      filled(ellipse([144, 64], 3.5), WHITE),
      filled(ellipse([86, 17], 4, 3), BLACK),
    ),
  );
}
