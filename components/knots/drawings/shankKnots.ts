import { oval, solid, TINT, tube } from '@/components/sketch/shapes';

import { coil, type Cord, type KnotArt } from './cord';
import { LONG_HOOK } from './hooks';

// prettier-ignore
const UP_THROUGH_EYE: Cord = [[-10, 168, -1], [30, 156], [56, 136], [70, 120, 1], [88, 108], [112, 112], [136, 113]];
// prettier-ignore
const SNELL_LOOP: Cord = [...UP_THROUGH_EYE, [226, 113], [254, 106], [266, 80], [240, 56], [160, 54], [128, 68, 2]];

// prettier-ignore
export const SNELL: KnotArt = {
  thumbStep: 2,
  steps: [
    { tackle: LONG_HOOK, cords: [[...UP_THROUGH_EYE, [240, 113], [284, 108], [334, 94]]], arrows: [[[22, 182], [48, 170], [66, 152]], [[150, 92], [240, 92]]] },
    { tackle: LONG_HOOK, cords: [[...SNELL_LOOP, [120, 100], [126, 166]]], arrows: [[[240, 36], [160, 34], [118, 48], [102, 78]]] },
    { tackle: LONG_HOOK, cords: [[...SNELL_LOOP, ...coil({ fromX: 120, toX: 232, ys: [98, 136], turns: 6.5, layer: 2 }), [244, 168]]], arrows: [[[128, 158], [214, 158]]] },
    {
      tackle: LONG_HOOK,
      cords: [[...UP_THROUGH_EYE, [194, 113], ...coil({ fromX: 202, toX: 154, ys: [105, 129], turns: 6.5, layer: 3 }), [158, 120, -2], [200, 126], [220, 134], [244, 152]]],
      arrows: [[[252, 158], [274, 176]]], wet: [178, 72],
    },
    {
      tackle: LONG_HOOK,
      cords: [[...UP_THROUGH_EYE, [146, 113], ...coil({ fromX: 154, toX: 106, ys: [105, 129], turns: 6.5, layer: 3 }), [110, 120, -2], [152, 126], [168, 133], [184, 148]]],
      arrows: [[[62, 158], [40, 174], [16, 182]]], cuts: [[202, 142]],
    },
  ],
};

const BAITED_HOOK = [
  ...LONG_HOOK,
  solid(oval(314, 92, 22), TINT.red),
  ...tube('M338 76L344 94', 3, TINT.white),
];
// prettier-ignore
const HAIR: Cord = [[340, 85, -1], [290, 100], [256, 111], [226, 113], [124, 113], [104, 109, 1], [88, 109], [78, 121, -1]];
// prettier-ignore
const WHIPPED: Cord = [...HAIR, [79, 140], [94, 149, 2], ...coil({ fromX: 110, toX: 224, ys: [136, 98], turns: 6.5, layer: 2 }).slice(0, -1)];
// prettier-ignore
const OUT_THROUGH_EYE: Cord = [[72, 102], [62, 120, -4], [48, 140], [24, 158], [-10, 168]];

// prettier-ignore
export const KNOTLESS: KnotArt = {
  thumbStep: 3,
  steps: [
    { tackle: BAITED_HOOK, cords: [[...HAIR, [68, 144], [56, 200]]], arrows: [[[170, 92], [104, 88], [78, 92]], [[84, 160], [76, 198]]] },
    { tackle: BAITED_HOOK, cords: [[...WHIPPED, [224, 98], [228, 44]]], arrows: [[[116, 162], [204, 162]]] },
    { tackle: BAITED_HOOK, cords: [[...WHIPPED, [226, 98], [216, 70], [170, 62], [110, 70, 4], ...OUT_THROUGH_EYE]], arrows: [[[200, 44], [120, 46], [76, 66], [58, 90]]] },
    {
      tackle: BAITED_HOOK,
      cords: [[
        ...HAIR, [82, 136], [93, 138, 2], ...coil({ fromX: 102, toX: 150, ys: [129, 105], turns: 6.5, layer: 2 }),
        [155, 129, 4], [156, 112], [136, 101], [96, 96], ...OUT_THROUGH_EYE,
      ]],
      arrows: [[[62, 158], [40, 174], [16, 182]]], wet: [130, 66],
    },
  ],
};
