import { coil, doubled, reversed, type Cord, type KnotArt } from './cord';
import { PULL_APART } from './joiningKnots';

// prettier-ignore
const FIRST_LOOP: Cord = [[36, 120], [84, 120], [124, 122], [164, 144], [208, 160], [244, 134], [238, 90], [200, 76], [166, 100, 2], [144, 138]];
// prettier-ignore
const ROUND_BEHIND: Cord = [...FIRST_LOOP, [116, 166], [84, 156, -2], [74, 120], [86, 84]];

// prettier-ignore
export const FIGURE_EIGHT_LOOP: KnotArt = {
  thumbStep: 3,
  steps: [
    { cords: doubled([[60, 120], [240, 120]], [[276, 108], [308, 104], [324, 120], [308, 136], [276, 132]]), arrows: [[[330, 150], [290, 156], [230, 144], [150, 142]]] },
    { cords: doubled([...FIRST_LOOP, [132, 162]], [[130, 190], [120, 214], [100, 216], [96, 196], [112, 178]]), arrows: [[[256, 76], [222, 54], [180, 60], [152, 84]]] },
    { cords: doubled(ROUND_BEHIND, [[88, 56], [100, 32], [120, 30], [123, 50], [106, 68]]), arrows: [[[116, 188], [76, 178], [56, 146]]] },
    {
      cords: doubled([...ROUND_BEHIND, [120, 68, 4], [156, 78], [186, 104], [212, 118, -4], [246, 118], [272, 118]], [[298, 106], [328, 102], [344, 118], [328, 134], [298, 130]]),
      arrows: [[[94, 54], [126, 46], [162, 56]], [[276, 154], [326, 156]]],
    },
    {
      cords: doubled(
        [[84, 120], [120, 120], [142, 121], [160, 131], [180, 137], [195, 124], [190, 106], [172, 103, 2], [157, 117], [146, 134], [129, 137, -2], [119, 120], [128, 103, 4], [148, 102], [166, 113], [180, 120, -4], [196, 120], [212, 120]],
        [[246, 104], [290, 98], [312, 120], [290, 142], [246, 136]],
      ),
      arrows: [[[84, 92], [30, 92]], [[276, 76], [330, 76]]], wet: [158, 66], cuts: [[92, 144]],
    },
  ],
};

/** A loop at the end of a line from the left, closed by a knot at x = 40. */
// prettier-ignore
const tiedLoop = (loop: Cord): Cord => [
  [30, 120], [52, 118], ...loop, [52, 122, -1], [36, 122], ...coil({ fromX: 30, toX: 48.5, ys: [129, 111], turns: 2.5, layer: 6 }), [48, 120],
];
const mirror = (cord: Cord): Cord => cord.map(([x, y, layer]) => [360 - x, y, layer]);
const mainLoop = (loop: Cord): Cord => [[-10, 120], ...tiedLoop(loop)];
const leaderLoop = (tail: Cord, loop: Cord, shiftX = 0): Cord => [
  ...tail,
  ...mirror(tiedLoop(loop)).map(([x, y, layer]) => [x + shiftX, y, layer] as const),
];

// prettier-ignore
const PLAIN_LOOP: Cord = [[84, 100], [130, 92], [156, 120], [130, 148], [84, 140]];
// prettier-ignore
const THREADED_LOOP = mainLoop([[80, 113, 2], [112, 112], [138, 108, -2], [166, 80], [220, 64], [280, 74], [304, 120], [280, 166], [220, 176], [166, 160], [138, 132, 2], [112, 128], [80, 127]]);

// prettier-ignore
export const LOOP_TO_LOOP: KnotArt = {
  thumbStep: 3,
  legend: ['main', 'leader'],
  steps: [
    { cords: [mainLoop(PLAIN_LOOP), leaderLoop([[370, 120]], PLAIN_LOOP)], arrows: [[[146, 76], [190, 72], [226, 88], [240, 114]]] },
    { cords: [THREADED_LOOP, leaderLoop([[346, 120]], PLAIN_LOOP, -96)], arrows: [[[150, 66], [186, 48], [236, 42]]] },
    {
      cords: [THREADED_LOOP, leaderLoop([[318, 30, -4], [284, 70], [270, 96], [254, 116, 0]], PLAIN_LOOP, -96)],
      arrows: [[[314, 66], [340, 36]]],
    },
    {
      cords: [
        mainLoop([[90, 114, 2], [134, 114], [158, 112, -2], [186, 96], [214, 98], [226, 120], [214, 142], [186, 144], [158, 128, 2], [134, 126], [90, 126]]),
        leaderLoop([[370, 120]], [[90, 114, -4], [134, 114], [158, 112, 0], [186, 96], [214, 98], [226, 120], [214, 142], [186, 144], [158, 128, -4], [134, 126], [90, 126]]),
      ],
      arrows: PULL_APART,
    },
  ],
};

// Turning the middle of the overlap twists its two halves opposite ways, as the layers do here.
// prettier-ignore
const twisted = (belly: Cord): [Cord] => [[
  [-10, 92], [30, 92],
  ...coil({ fromX: 52, toX: 132, ys: [92, 110], turns: 2.5, layer: 2 }), [156, 84, -2], [180, 78], [204, 84, -2],
  ...coil({ fromX: 228, toX: 292, ys: [110, 92], turns: 2, layer: 2 }).slice(0, -1), [298, 114],
  ...belly,
  [48, 116, -2], ...coil({ fromX: 68, toX: 132, ys: [92, 110], turns: 2, layer: 2 }), [156, 118, 2], [180, 124], [204, 118, 2],
  ...coil({ fromX: 228, toX: 292, ys: [92, 110], turns: 2, layer: -2 }), [320, 91], [370, 92],
]];
// prettier-ignore
const DROPPER_HALF: Cord = [
  [-10, 160], [164, 160], ...coil({ fromX: 170, toX: 133, ys: [169, 151], turns: 5, layer: 3 }).slice(0, -1), [136, 163, -2], [166, 163], [176, 152], [174, 128], [160, 84], [162, 46],
];

// prettier-ignore
export const DROPPER_LOOP: KnotArt = {
  thumbStep: 2,
  thumbTop: 10,
  steps: [
    {
      cords: [[[-10, 92], [90, 92, 2], [220, 94], [264, 104], [292, 140], [264, 192], [180, 208], [90, 192], [58, 146], [84, 112, -2], [140, 108], [220, 108], [270, 94], [310, 92], [370, 92]]],
      arrows: [[[110, 70], [166, 70]], [[250, 130], [194, 130]]],
    },
    { cords: twisted([[298, 160], [256, 198], [180, 208], [96, 198], [50, 162]]), arrows: [[[168, 146], [158, 104], [170, 60], [190, 54], [200, 68]]] },
    {
      cords: twisted([[296, 156], [256, 182], [210, 172], [191, 140, 4], [189, 102, -4], [194, 56], [194, 30], [180, 18], [166, 30], [166, 56], [171, 102, 4], [169, 140], [148, 172], [96, 182], [52, 158]]),
      arrows: [[[218, 62], [218, 22]], [[180, 208], [180, 172]]],
    },
    {
      cords: [[...DROPPER_HALF, [180, 32], ...reversed(mirror(DROPPER_HALF))]],
      arrows: [[[84, 138], [30, 138]], [[276, 138], [330, 138]]], wet: [228, 116],
    },
  ],
};
