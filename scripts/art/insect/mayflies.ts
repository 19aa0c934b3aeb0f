import { bead, type Marking } from '../lure/parts/engraving';
import { dots, gloss, spaced, spray } from '../lure/parts/markings';
import { BLACK, type Wash } from '../lure/parts/palette';
import { faded, placed, plate, squashed, upsideDown } from '../lure/parts/svg';
import {
  createSpeckles,
  drawFilament,
  drawLimb,
  drawMirrored,
  drawSegments,
  drawTube,
} from '../prey/anatomy';
import { drawWing } from './wing';

interface Mayfly {
  abdomenWash: Wash;
  abdomenMarkings?: Marking[];
  thoraxWash: Wash;
  legColour: string;
  eyeColour: string;
  wingColour: string;
  wingMarkings?: Marking[];
  crossVeinCount: number;
  /** `null` for species with a single pair of wings. */
  hindWing: { scale: number; colour: string } | null;
  /** One entry for each tail. */
  tailAnglesDeg: number[];
}

const FOREWING =
  'M0 -8C100 -40 240 -66 330 -44C372 -28 352 14 300 48C240 92 170 130 112 122C60 112 24 50 0 12Z';
const HIND_WING = 'M0 -4C40 -34 110 -44 132 -14C144 20 90 50 50 40Q16 28 0 6Z';
const LEGS = [
  '228,112 164,118 112,176 70,194',
  '268,128 232,160 240,204 212,218',
  '308,128 358,162 374,204 406,218',
];

/** Draws a dun from the side, with its wings upright. */
export function drawMayfly(mayfly: Mayfly): string {
  const { thoraxWash, legColour, hindWing, crossVeinCount, abdomenMarkings = [] } = mayfly;
  const forewing = drawWing({
    outline: FOREWING,
    colour: mayfly.wingColour,
    opacity: 0.92,
    veinCount: 12,
    crossVeinCount,
    markings: mayfly.wingMarkings,
  });
  const legs = LEGS.map((joints) => drawLimb(joints, [8, 5, 2.5], legColour));
  return plate(
    faded(0.55, placed([266, 66], -84, forewing), placed([26, -6], 0, ...legs)),
    ...mayfly.tailAnglesDeg.map((angleDeg) =>
      placed([632, 58], angleDeg, drawFilament('M-6 0Q170 -26 360 0', 4, legColour)),
    ),
    drawSegments(
      'M310 104C420 136 550 126 640 54',
      [30, 32, 28, 21, 11],
      10,
      mayfly.abdomenWash,
      ...abdomenMarkings,
    ),
    placed([274, 70], -70, forewing),
    hindWing
      ? placed(
          [314, 80],
          -36,
          squashed(
            hindWing.scale,
            hindWing.scale,
            drawWing({
              outline: HIND_WING,
              colour: hindWing.colour,
              opacity: 1,
              veinCount: 6,
              crossVeinCount: 3,
            }),
          ),
        )
      : '',
    drawTube('M200 92Q270 88 348 108', [24, 40, 43, 30], thoraxWash, gloss()),
    ...legs,
    drawFilament('M172 80Q150 62 132 60', 2.5, legColour),
    drawTube('M160 100L218 86', [22, 28], thoraxWash),
    bead([188, 80], 17, mayfly.eyeColour),
  );
}

export const GREEN_DRAKE: Mayfly = {
  abdomenWash: ['#D9CB94', '#F8F0CC', '#E9DDAC'],
  abdomenMarkings: [
    dots(
      '#5A3C20',
      spaced([0.55, 0.85], 4).map((position) => [position, 0.32]),
      11,
      6,
    ),
  ],
  thoraxWash: ['#54482C', '#A3935A', '#D2C48C'],
  legColour: '#A39A5C',
  eyeColour: BLACK,
  wingColour: '#D5D88A',
  wingMarkings: [
    dots(
      '#54482C',
      [
        [0.5, 0.14],
        [0.53, 0.3],
        [0.5, 0.46],
        [0.28, 0.36],
        [0.72, 0.2],
      ],
      10,
      13,
    ),
  ],
  crossVeinCount: 11,
  hindWing: { scale: 1, colour: '#D5D88A' },
  tailAnglesDeg: [-36, -24, -12],
};

export const BLUE_WINGED_OLIVE: Mayfly = {
  abdomenWash: ['#66702C', '#A9B446', '#8C9440'],
  thoraxWash: ['#54582A', '#8F9842'],
  legColour: '#A9AC68',
  eyeColour: '#9C3C24',
  wingColour: '#7F9BB8',
  crossVeinCount: 5,
  hindWing: { scale: 0.8, colour: '#8FA8C0' },
  tailAnglesDeg: [-28, -17, -6],
};

export const LARGE_DARK_OLIVE: Mayfly = {
  abdomenWash: ['#45422A', '#7C7644', '#99925C'],
  thoraxWash: ['#3A3826', '#6E6A40'],
  legColour: '#8F8C5C',
  eyeColour: '#6E3824',
  wingColour: '#A2A9AE',
  crossVeinCount: 3,
  hindWing: { scale: 0.36, colour: '#B4BABC' },
  tailAnglesDeg: [-30, -12],
};

export const MARCH_BROWN: Mayfly = {
  abdomenWash: ['#54381F', '#8F6840', '#B08C5C'],
  thoraxWash: ['#44301C', '#84623C'],
  legColour: '#A98450',
  eyeColour: BLACK,
  wingColour: '#C4A678',
  wingMarkings: [createSpeckles('#54381F', 130, 5), spray('#F1E8D0', [0.42, 0.58], [0.25, 0.7])],
  crossVeinCount: 13,
  hindWing: { scale: 0.95, colour: '#D2BA90' },
  tailAnglesDeg: [-26, -6],
};

export const POND_OLIVE: Mayfly = {
  abdomenWash: ['#857C3C', '#C2B868', '#D2C888'],
  abdomenMarkings: [
    dots(
      '#A4442A',
      spaced([0.15, 0.85], 8).map((position) => [position, 0.4]),
      10,
      4,
    ),
  ],
  thoraxWash: ['#6E6834', '#ABA258'],
  legColour: '#C2B878',
  eyeColour: '#B9782E',
  wingColour: '#C6CBC8',
  wingMarkings: [spray('#C9A658', [0, 1], [-0.1, 0.1], 4)],
  crossVeinCount: 2,
  hindWing: null,
  tailAnglesDeg: [-34, -18],
};

export const CLARET_DUN: Mayfly = {
  abdomenWash: ['#2A1E26', '#6A2C3A', '#4A2630'],
  thoraxWash: ['#221C24', '#4A3038'],
  legColour: '#5E4440',
  eyeColour: '#6A2428',
  wingColour: '#666C7A',
  crossVeinCount: 6,
  hindWing: { scale: 0.85, colour: '#EDE2C2' },
  tailAnglesDeg: [-46, -20, 6],
};

/** Draws a spent caenis from above. */
export function drawCaenis(): string {
  const paleColour = '#EFE8CC';
  const thoraxWash: Wash = ['#33281E', '#75593A', '#3E3024'];
  const wing = drawWing({
    outline: 'M0 -8C70 -44 190 -60 236 -24C266 20 200 110 110 124C50 124 14 60 0 12Z',
    colour: '#FFFDF6',
    opacity: 0.9,
    veinCount: 8,
    crossVeinCount: 0,
  });
  return plate(
    drawMirrored(
      ...['230,26 170,70 96,84 56,110', '280,40 270,96 300,140', '320,36 372,84 430,104'].map(
        (joints) => drawLimb(joints, [7, 3], paleColour),
      ),
      upsideDown(placed([272, -30], -90, wing)),
      drawFilament('M176 10Q150 18 128 36', 2.5, paleColour),
    ),
    ...[-15, 0, 15].map((angleDeg) =>
      placed([546, 0], angleDeg, drawFilament('M0 0H420', 4, paleColour)),
    ),
    drawSegments('M320 0H560', [36, 38, 30, 16], 9, ['#DDD0A0', '#FBF5D8', '#E2D6A8']),
    drawTube('M204 0H360', [34, 54, 40], thoraxWash, gloss()),
    drawTube('M194 -38V38', [24, 24], thoraxWash),
    drawMirrored(bead([190, 34], 12, BLACK)),
  );
}
