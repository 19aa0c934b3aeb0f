import type { RetrieveId } from '@/types/guideIds';
import type { Lure } from '@/types/lure';
import type { DiagramPoint, RetrieveDiagram, RetrieveLeg } from '@/types/retrieve';

export const FRAME = { width: 320, height: 168, surfaceY: 40 };

const TOP = FRAME.surfaceY;

/** The bed shelves away from the bank. */
export const bedY = (x: number) => 134 + x * 0.07;

const onBed = (x: number): DiagramPoint => [x, bedY(x) - 5];
const move = (
  step: number,
  seconds: number,
  to: DiagramPoint,
  via?: DiagramPoint,
): RetrieveLeg => ({ step, seconds, to, via });
const pause = (step: number, seconds: number): RetrieveLeg => ({ step, seconds });
const marks = (...points: DiagramPoint[]) => points;
const shake = (x: number, y: number) =>
  [-7, 6, -7, 6, -7, 6, -7, 0].map((rise, beat) => move(2, 0.17, [x - beat * 2.5, y + rise]));

const BANK = { from: 'bank', rodTip: [34, 14] } as const;

export const RETRIEVE_DIAGRAMS: Record<RetrieveId, RetrieveDiagram> = {
  steady: {
    ...BANK,
    start: [292, TOP],
    legs: [
      move(1, 1.4, [274, 92], [292, 92]),
      move(2, 3.4, [120, 92]),
      move(3, 1.4, [62, 62], [82, 92]),
    ],
    marks: marks([270, 62], [196, 74], [108, 66]),
  },
  'slow-roll': {
    ...BANK,
    weedX: 158,
    start: [292, TOP],
    legs: [
      move(1, 2, [272, 130], [292, 130]),
      move(2, 3.2, [196, 126]),
      move(3, 1.3, [158, 102], [182, 102]),
      move(3, 1.3, [124, 118], [136, 102]),
      move(2, 1.8, [76, 114]),
    ],
    marks: marks([272, 72], [232, 110], [158, 84]),
  },
  'fast-burn': {
    ...BANK,
    start: [236, 10],
    legs: [
      move(1, 0.4, [292, TOP], [278, 14]),
      move(2, 0.2, [266, 56], [288, 56]),
      move(2, 0.8, [150, 56]),
      move(3, 0.55, [66, 54]),
    ],
    marks: marks([298, 16], [214, 76], [120, 76]),
  },
  'stop-and-go': {
    ...BANK,
    start: [296, 72],
    legs: [
      move(1, 1.3, [236, 72]),
      move(2, 1.5, [224, 104], [226, 76]),
      move(3, 0.4, [192, 74], [212, 76]),
      move(1, 1, [146, 74]),
      move(2, 1.5, [134, 100], [136, 78]),
      move(3, 0.4, [104, 72], [124, 74]),
      move(1, 0.9, [64, 70]),
    ],
    marks: marks([268, 56], [246, 98], [196, 98]),
  },
  'twitch-and-pause': {
    ...BANK,
    start: [296, TOP],
    legs: [
      move(1, 1.2, [240, 84], [276, 84]),
      ...[240, 184, 128].flatMap((x) => [
        move(2, 0.14, [x - 14, 75]),
        move(2, 0.22, [x - 26, 89]),
        move(2, 0.14, [x - 40, 75]),
        move(2, 0.26, [x - 56, 84]),
        pause(3, 1.5),
      ]),
    ],
    marks: marks([290, 84], [214, 58], [184, 106]),
  },
  'jerk-and-glide': {
    ...BANK,
    start: [296, 70],
    legs: [
      ...[296, 238, 180, 122].flatMap((x) => [
        move(1, 0.18, [x - 22, 62]),
        move(2, 0.85, [x - 58, 72], [x - 46, 60]),
      ]),
      move(3, 2.2, [62, 92]),
    ],
    marks: marks([284, 84], [204, 82], [76, 112]),
    topView: { origin: [212, 102], path: 'M82 18 Q76 4 64 5 Q60 30 46 31 Q42 6 28 5 Q24 30 8 30' },
  },
  'lift-and-drop': {
    ...BANK,
    start: [298, TOP],
    legs: [
      move(1, 2, onBed(272)),
      ...[272, 204].flatMap((x) => [
        move(2, 0.5, [x - 32, 100], [x - 14, 100]),
        move(3, 1.5, onBed(x - 68), [x - 54, 100]),
      ]),
      move(2, 0.5, [104, 94], [122, 94]),
      move(3, 0.6, [76, 102], [88, 94]),
    ],
    marks: marks([272, 64], [246, 82], [204, 98]),
  },
  'bottom-drag': {
    ...BANK,
    start: [298, TOP],
    legs: [
      move(1, 2, onBed(280)),
      pause(1, 0.8),
      ...[212, 144, 76].flatMap((x) => [move(2, 1.8, onBed(x)), pause(3, 1.3)]),
    ],
    marks: marks([272, 76], [246, 126], [206, 120]),
  },
  'shake-in-place': {
    ...BANK,
    start: [262, TOP],
    legs: [
      move(1, 1.6, [246, 104]),
      ...shake(243, 104),
      pause(3, 1.8),
      move(3, 1.6, [126, 96], [180, 82]),
      ...shake(123, 96),
      move(3, 0.4, [82, 96]),
      pause(3, 1.6),
    ],
    marks: marks([276, 66], [242, 128], [208, 120]),
  },
  'vertical-jig': {
    from: 'boat',
    rodTip: [196, 12],
    start: [196, TOP],
    legs: [
      move(1, 1.6, [196, 136]),
      pause(1, 0.5),
      move(2, 0.55, [216, 88], [208, 116]),
      move(3, 1.1, [228, 134], [242, 104]),
      pause(3, 0.7),
    ],
    marks: marks([178, 66], [222, 72], [252, 104]),
  },
  'walk-the-dog': {
    ...BANK,
    start: [290, TOP],
    legs: [
      pause(1, 1.2),
      ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map((tap) =>
        move(tap < 3 ? 2 : 3, 0.45, [290 - tap * 24, TOP + (tap % 2 ? 4 : 0)]),
      ),
    ],
    marks: marks([290, 18], [254, 62], [170, 62]),
    topView: { origin: [212, 86], path: 'M82 18 L72 7 L60 29 L48 7 L36 29 L24 7 L12 29 L4 18' },
  },
  'pop-and-pause': {
    ...BANK,
    start: [286, TOP],
    legs: [
      pause(1, 1.5),
      ...[286, 214, 142].flatMap((x) => [
        move(2, 0.25, [x - 36, TOP], [x - 16, TOP + 16]),
        move(2, 0.3, [x - 72, TOP], [x - 52, TOP + 16]),
        pause(3, 1.6),
      ]),
    ],
    marks: marks([286, 18], [250, 66], [214, 18]),
  },
  troll: {
    from: 'boat',
    rodTip: [116, 12],
    direction: 'left',
    start: [128, 52],
    legs: [
      pause(1, 1.4),
      move(2, 2.6, [236, 112], [176, 108]),
      move(3, 1.2, [258, 104], [248, 112]),
      move(3, 1.2, [282, 112], [270, 98]),
      pause(3, 1),
    ],
    marks: marks([108, 68], [192, 80], [256, 84]),
  },
  'dead-drift': {
    ...BANK,
    direction: 'left',
    start: [244, 10],
    legs: [
      move(1, 0.6, [294, TOP], [284, 14]),
      move(2, 2, [222, 96], [268, 92]),
      move(3, 3.6, [84, 100], [150, 102]),
    ],
    marks: marks([302, 16], [252, 66], [160, 82]),
  },
  swing: {
    ...BANK,
    direction: 'right',
    start: [74, 10],
    legs: [
      move(1, 0.6, [116, TOP], [106, 14]),
      move(2, 1.8, [190, 88], [140, 88]),
      move(2, 2.2, [270, 60], [240, 88]),
      pause(3, 1.8),
    ],
    marks: marks([132, 22], [190, 68], [286, 80]),
    topView: { origin: [34, 100], path: 'M26 3 Q74 4 78 32' },
  },
  strip: {
    ...BANK,
    start: [294, TOP],
    legs: [
      move(1, 1.8, [286, 86]),
      ...[286, 242, 198, 154, 110].flatMap((x) => [
        move(2, 0.35, [x - 36, 74], [x - 16, 76]),
        move(3, 0.85, [x - 44, 86]),
      ]),
    ],
    marks: marks([306, 66], [224, 58], [198, 104]),
  },
};

const ICE_DIAGRAMS: Partial<Record<RetrieveId, RetrieveDiagram>> = {
  'vertical-jig': { ...RETRIEVE_DIAGRAMS['vertical-jig'], from: 'ice' },
  'shake-in-place': {
    from: 'ice',
    rodTip: [180, 12],
    start: [180, TOP],
    legs: [move(1, 1.6, [180, 120]), ...shake(180, 120), pause(3, 1.8)],
    marks: marks([198, 70], [208, 116], [142, 120]),
  },
};

function clampToSurface([x, y]: DiagramPoint, maxDepth = 0): DiagramPoint {
  return [x, Math.min(y, TOP + maxDepth)];
}

const SURFACE_MARK_DEPTH = 24;

/** Returns the diagram of `id` for `lure`: through ice for an ice lure, on top for a surface lure. */
export function getRetrieveDiagram(id: RetrieveId, lure: Lure): RetrieveDiagram {
  const diagram = RETRIEVE_DIAGRAMS[id];
  if (lure.family === 'ice') return ICE_DIAGRAMS[id] ?? diagram;
  if (lure.depthM[1] > 0) return diagram;
  return {
    ...diagram,
    start: clampToSurface(diagram.start),
    legs: diagram.legs.map(({ to, via, ...leg }) => ({
      ...leg,
      to: to && clampToSurface(to),
      via: via && clampToSurface(via),
    })),
    marks: diagram.marks.map((mark) => clampToSurface(mark, SURFACE_MARK_DEPTH)),
  };
}
