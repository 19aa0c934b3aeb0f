import { filled } from '../fish/engine/burin';
import { bead, type Marking } from '../lure/parts/engraving';
import { dots, gloss, spray, stripe } from '../lure/parts/markings';
import { BLACK, type Wash } from '../lure/parts/palette';
import { faded, placed, plate } from '../lure/parts/svg';
import {
  createSpeckles,
  drawBristles,
  drawFilament,
  drawLimb,
  drawSegments,
  drawTube,
} from '../prey/anatomy';
import { drawWing } from './wing';

interface Sedge {
  wingOutline: string;
  wingColour: string;
  wingMarkings: Marking[];
  bodyWash: Wash;
  legColour: string;
  antennaLength: number;
  eggSacColour?: string;
}

const LEGS = [
  '290,46 236,92 210,160 160,186',
  '330,56 346,116 318,176 280,200',
  '376,56 460,116 500,178 560,200',
];

/** Draws an adult caddis fly from the side, with its wings folded. */
export function drawSedge({
  wingOutline,
  wingColour,
  wingMarkings,
  bodyWash,
  legColour,
  antennaLength,
  eggSacColour,
}: Sedge): string {
  const legs = LEGS.map((joints) => drawLimb(joints, [10, 6, 3], legColour));
  const wing = drawWing({
    outline: wingOutline,
    colour: wingColour,
    opacity: 1,
    veinCount: 10,
    markings: [...wingMarkings, createSpeckles('#33281C', 900, 1.2)],
  });
  const antenna = drawFilament(
    `M0 0Q${-antennaLength / 2} -70 ${-antennaLength} -50`,
    5,
    legColour,
  );
  return plate(
    faded(0.55, placed([34, -8], 0, ...legs)),
    placed([226, -4], 16, antenna),
    eggSacColour ? bead([706, 82], 36, eggSacColour) : '',
    drawSegments('M360 40Q520 74 690 66', [34, 40, 34, 20], 9, bodyWash),
    drawBristles('M460 116L500 178', 3, 22, 40),
    drawBristles('M346 116L318 176', 3, 22, 40),
    ...legs,
    drawTube('M250 16L410 26', [32, 48, 42], bodyWash, gloss()),
    placed([0, 2], -1.6, wing),
    wing,
    drawLimb('226,36 204,62 180,66', [5, 3], legColour),
    drawTube('M206 20L272 10', [26, 32], bodyWash),
    placed([222, 2], 0, antenna),
    bead([236, 14], 16, BLACK),
  );
}

export const GRANNOM: Sedge = {
  wingOutline:
    'M290 -16C380 -70 600 -130 720 -116C790 -100 820 -30 790 24C680 70 420 70 312 34Q284 14 290 -16Z',
  wingColour: '#B4A88C',
  wingMarkings: [spray('#7C705A', [0, 1], [-0.1, 0.25], 14), createSpeckles('#E9DFC0', 36, 11)],
  bodyWash: ['#2E302A', '#5A5C48'],
  legColour: '#9C8C68',
  antennaLength: 290,
  eggSacColour: '#4FA84A',
};

export const CINNAMON_SEDGE: Sedge = {
  wingOutline:
    'M290 -16C400 -60 660 -100 830 -88Q850 -30 800 40C660 66 420 62 312 32Q284 14 290 -16Z',
  wingColour: '#CC9048',
  wingMarkings: [
    spray('#8A5226', [0.78, 1], [-0.1, 1.1], 12),
    stripe('#F1DCA8', [0.35, 0.62], 0.5, 0.16),
    () => filled('M836 -66C770 -60 756 0 806 26C790 -6 800 -44 836 -66Z', '#FAF0D2'),
  ],
  bodyWash: ['#6A6A34', '#A3A458'],
  legColour: '#D2A460',
  antennaLength: 400,
};

export const GREAT_RED_SEDGE: Sedge = {
  wingOutline:
    'M290 -20C380 -84 660 -156 820 -140C890 -120 920 -30 880 34C720 84 420 76 312 38Q282 14 290 -20Z',
  wingColour: '#A9633A',
  wingMarkings: [
    createSpeckles('#5A2E1C', 170, 8),
    createSpeckles('#E2BC8C', 90, 5),
    stripe('#221C1E', [0.12, 0.86], 0.52, 0.13),
    dots(
      '#FAF0D2',
      [
        [0.56, 0.44],
        [0.74, 0.4],
      ],
      8,
      6,
    ),
  ],
  bodyWash: ['#4A3220', '#8F6840'],
  legColour: '#B9824C',
  antennaLength: 340,
};
