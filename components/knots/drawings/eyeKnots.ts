import { coil, type Cord, type KnotArt } from './cord';
import { SIDE_HOOK } from './hooks';

const tackle = SIDE_HOOK;

// prettier-ignore
const THROUGH_EYE: Cord = [[248, 101, 1], [261, 110, -1], [248, 119]];
// prettier-ignore
const PULL_LINE: Cord = [[90, 90], [36, 90]];

// prettier-ignore
const CLINCH_START: Cord = [[-10, 110], [170, 110], [190, 108], [220, 97], ...THROUGH_EYE, [218, 127]];
const CLINCH_WRAPPED: Cord = [
  ...CLINCH_START,
  ...coil({ fromX: 172, toX: 62, ys: [125, 95], turns: 5, layer: 2 }),
];
// prettier-ignore
const CLINCH_TUCKED: Cord = [...CLINCH_WRAPPED, [62, 156], [100, 178], [170, 178], [208, 166], [221, 142, 3], [222, 112, -3]];

// prettier-ignore
export const IMPROVED_CLINCH: KnotArt = {
  thumbStep: 3,
  steps: [
    { tackle, cords: [[...CLINCH_START, [170, 138], [90, 146]]], arrows: [[[170, 88], [205, 80], [236, 82]], [[190, 154], [120, 163]]] },
    { tackle, cords: [[...CLINCH_WRAPPED, [52, 166]]], arrows: [[[170, 74], [76, 74]]] },
    { tackle, cords: [[...CLINCH_TUCKED, [220, 56]]], arrows: [[[150, 198], [205, 189], [234, 166], [240, 144]]] },
    { tackle, cords: [[...CLINCH_TUCKED, [220, 78], [206, 64, 4], [192, 80], [186, 146, -4], [178, 216]]], arrows: [[[168, 142], [166, 160]], [[232, 62], [208, 46], [180, 60]]] },
    {
      tackle,
      cords: [[
        [-10, 110], [210, 110], [228, 107], [246, 103, 1], [256, 110, -1], [246, 117], [234, 119],
        ...coil({ fromX: 222, toX: 185, ys: [119, 101], turns: 5, layer: 5 }).slice(0, -1),
        [187, 113, -2], [206, 114], [224, 120, 2], [232, 112, -3], [231, 99, 3], [226, 106], [222, 126], [217, 152],
      ]],
      arrows: [PULL_LINE], wet: [204, 68], cuts: [[238, 146]],
    },
  ],
};

// prettier-ignore
const UNI_START: Cord = [[-10, 106], [205, 106], [226, 104], ...THROUGH_EYE, [226, 116], [205, 114], [100, 114]];
// prettier-ignore
const UNI_LOOP: Cord = [...UNI_START, [72, 118], [56, 144], [82, 172], [168, 174], [200, 160, 2]];
// prettier-ignore
const uniBarrel = (rightX: number): Cord => [
  [rightX, 113], [rightX - 34, 113],
  ...coil({ fromX: rightX - 42, toX: rightX - 1.3, ys: [120, 99], turns: 5.5, layer: 3 }),
  [rightX - 4, 108, -2], [rightX - 40, 104], [rightX - 54, 96], [rightX - 68, 76],
];

// prettier-ignore
export const UNI: KnotArt = {
  thumbStep: 2,
  steps: [
    { tackle, cords: [[...UNI_START, [60, 116], [36, 122]]], arrows: [[[176, 86], [232, 84]], [[200, 136], [110, 136]]] },
    { tackle, cords: [[...UNI_LOOP, [208, 126], [204, 68]]], arrows: [[[100, 194], [172, 194], [214, 178], [228, 146]]] },
    { tackle, cords: [[...UNI_LOOP, ...coil({ fromX: 206, toX: 96, ys: [129, 91], turns: 5.5, layer: 2 }), [84, 56]]], arrows: [[[200, 70], [114, 70]]] },
    {
      tackle, cords: [[[-10, 107], [170, 107], [205, 103], ...THROUGH_EYE, [205, 118], ...uniBarrel(176)]],
      arrows: [[[100, 64], [78, 36]]], wet: [160, 66],
    },
    {
      tackle, cords: [[[-10, 108], [215, 108], [232, 106], [246, 103, 1], [256, 110, -1], [246, 117], ...uniBarrel(234)]],
      arrows: [PULL_LINE], cuts: [[192, 76]],
    },
  ],
};

// The tag leaves the overhand knot at the back, so it goes in again from the back.
// prettier-ignore
const OPEN_OVERHAND: Cord = [
  [-10, 78], [112, 78], [134, 78, 2], [156, 91, -2], [178, 77, 2], [203, 96], [206, 136], [168, 162], [130, 136],
  [133, 96, -2], [156, 77, 2], [178, 91, -2], [204, 78], [228, 86],
];
// prettier-ignore
const BACK_THROUGH: Cord = [...OPEN_OVERHAND, [246, 100, 1], [260, 112, -1], [246, 120], [210, 116], [172, 111, 3], [132, 106]];
const LOOP_WRAPPED: Cord = [
  ...BACK_THROUGH,
  ...coil({ fromX: 110, toX: 30, ys: [93, 63], turns: 4, layer: 3 }),
];

// prettier-ignore
export const NON_SLIP_LOOP: KnotArt = {
  thumbStep: 3,
  steps: [
    { tackle, cords: [[...OPEN_OVERHAND, [246, 100, 1], [261, 112, -1], [258, 134], [244, 182]]], arrows: [[[216, 60], [240, 70], [254, 82]]] },
    { tackle, cords: [[...BACK_THROUGH, [100, 106], [64, 112]]], arrows: [[[112, 126], [66, 132]]] },
    { tackle, cords: [[...LOOP_WRAPPED, [24, 134]]], arrows: [[[112, 42], [40, 42]]] },
    { tackle, cords: [[...LOOP_WRAPPED, [34, 120], [70, 132, 4], [130, 128], [166, 134, -4], [192, 158], [210, 196]]], arrows: [[[46, 148], [76, 152], [110, 150]], [[218, 168], [232, 198]]] },
    {
      tackle,
      cords: [[
        [-10, 110], [146, 110], [160, 110, 1], [170, 117, -2], [176, 100, 4], [181, 110], [176, 121, -4], [168, 99, 4], [164, 110], [169, 121, -3], [178, 106, 0], [200, 94], [228, 92],
        ...THROUGH_EYE, [228, 128], [200, 126], [180, 114],
        ...coil({ fromX: 158, toX: 128.4, ys: [119, 101], turns: 4, layer: 5 }).slice(0, -1),
        [131, 113, -6], [158, 114], [174, 126], [184, 156],
      ]],
      arrows: [PULL_LINE], wet: [150, 68], cuts: [[202, 150]],
    },
  ],
};
