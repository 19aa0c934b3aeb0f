import { coil, halfTurned, sideBySide, type Cord, type KnotArt } from './cord';

// prettier-ignore
export const PULL_APART: readonly Cord[] = [[[84, 88], [30, 88]], [[276, 88], [330, 88]]];

// prettier-ignore
const UNI_LOOP: Cord = [[290, 116], [316, 110], [328, 86], [304, 62], [236, 60], [208, 72, 2]];
// prettier-ignore
const OPEN_UNI: Cord = [[-10, 116], ...UNI_LOOP, ...coil({ fromX: 202, toX: 296, ys: [101, 139], turns: 5.5, layer: 2 }), [306, 176]];
// prettier-ignore
const closedUni = (leftX: number): Cord => [
  [leftX + 34, 116],
  ...coil({ fromX: leftX + 42, toX: leftX + 1.3, ys: [109, 131], turns: 5.5, layer: 3 }),
  [leftX + 4, 121, -2], [leftX + 40, 126], [leftX + 54, 136], [leftX + 66, 158],
];
const lineWithUni = (leftX: number): Cord => [[-10, 116], ...closedUni(leftX)];

// prettier-ignore
export const DOUBLE_UNI: KnotArt = {
  thumbStep: 2,
  legend: ['main', 'leader'],
  steps: [
    { cords: [[[-10, 116], ...UNI_LOOP, [200, 104], [206, 168]], [[370, 124], [40, 124]]], arrows: [[[300, 42], [234, 40], [196, 54], [182, 84]]] },
    { cords: [OPEN_UNI, [[370, 124], [40, 124]]], arrows: [[[206, 160], [280, 160]]] },
    { cords: [lineWithUni(226), halfTurned(OPEN_UNI)], arrows: [[[154, 80], [80, 80]]] },
    { cords: [lineWithUni(226), halfTurned(lineWithUni(226))], arrows: [[[298, 170], [312, 198]], [[62, 70], [48, 42]]], wet: [180, 80] },
    { cords: [lineWithUni(183), halfTurned(lineWithUni(183))], arrows: PULL_APART, cuts: [[268, 152], [136, 80]] },
  ],
};

// prettier-ignore
const MAIN_LINE: Cord = [[-10, 124], [370, 124]];
// prettier-ignore
const OFFCUT_LOOP: Cord = [[44, 92], [72, 110], [104, 116], [230, 116], [256, 110], [268, 86], [244, 62], [160, 60], [132, 72, 2]];

// prettier-ignore
export const STOP_KNOT: KnotArt = {
  thumbStep: 1,
  legend: ['main', 'offcut'],
  steps: [
    { cords: [MAIN_LINE, [...OFFCUT_LOOP, [124, 104], [130, 170]]], arrows: [[[240, 42], [158, 40], [120, 54], [106, 84]]] },
    { cords: [MAIN_LINE, [...OFFCUT_LOOP, ...coil({ fromX: 126, toX: 234, ys: [101, 139], turns: 5.5, layer: 2 }), [246, 176]]], arrows: [[[132, 160], [218, 160]]] },
    { cords: [MAIN_LINE, [[90, 70], [126, 104], [156, 116], ...closedUni(160), [242, 186]]], arrows: [[[80, 60], [56, 36]], [[250, 196], [266, 222]]], wet: [182, 76] },
    { cords: [MAIN_LINE, [[128, 88], [142, 108], [160, 116], ...closedUni(160)]], arrows: [[[166, 62], [120, 62]], [[196, 62], [242, 62]]], cuts: [[246, 166], [104, 88]] },
  ],
};

// prettier-ignore
const THICK_BIGHT: Cord = [[370, 128], [200, 128], [160, 130], [116, 144], [84, 142], [70, 120], [84, 98], [116, 96], [160, 110], [200, 112], [290, 112], [324, 104]];
// prettier-ignore
const INTO_BIGHT: Cord = [[-10, 114, 1], [70, 114], [110, 116], [160, 120], [262, 120, -1]];
const ALBRIGHT_WRAPS = coil({ fromX: 284, toX: 144, ys: [142, 98], turns: 10, layer: 2 });

// prettier-ignore
export const ALBRIGHT: KnotArt = {
  thumbStep: 2,
  legend: ['thin', 'thick'],
  steps: [
    { cords: [[...INTO_BIGHT, [286, 140], [292, 186]], THICK_BIGHT], arrows: [[[14, 94], [56, 94]], [[308, 150], [312, 184]]] },
    { cords: [[...INTO_BIGHT, ...ALBRIGHT_WRAPS.slice(0, -2), [150, 98], [142, 56]], THICK_BIGHT], arrows: [[[276, 76], [172, 76]]] },
    { cords: [[...INTO_BIGHT, ...ALBRIGHT_WRAPS.slice(0, -1), [138, 116], [116, 130, 2], [70, 129], [24, 142]], THICK_BIGHT], arrows: [[[70, 156], [26, 166]]] },
    {
      cords: [
        [[-10, 117, 1], [140, 117], [170, 120], [220, 120, -1], ...coil({ fromX: 230, toX: 156, ys: [132, 108], turns: 10, layer: 2 }).slice(0, -1), [154, 120], [146, 124, 2], [128, 127], [100, 148]],
        [[370, 124], [170, 124], [152, 130], [138, 131], [130, 120], [138, 109], [152, 110], [170, 116], [230, 116], [248, 110], [262, 98]],
      ],
      arrows: [[[84, 96], [30, 96]], [[276, 146], [330, 146]]], wet: [192, 76], cuts: [[126, 154], [282, 98]],
    },
  ],
};

/** The leader comes in from the left and the tippet runs on to `tippetEnd`. */
function leaderAndTippet(centre: Cord, tippetEnd: Cord): [Cord, Cord] {
  const [leader, tippet] = sideBySide(centre);
  return [
    [[-10, leader[0]?.[1] ?? 0], ...leader],
    [...tippet, ...tippetEnd],
  ];
}

// prettier-ignore
export const SURGEONS: KnotArt = {
  thumbStep: 3,
  thumbTop: 38,
  legend: ['leader', 'tippet'],
  steps: [
    { cords: leaderAndTippet([[60, 120], [300, 120]], [[370, 123]]), arrows: [[[220, 96], [290, 96]], [[140, 144], [70, 144]]] },
    {
      cords: leaderAndTippet([[40, 66], [110, 66, 2], [180, 84], [230, 126], [222, 174], [180, 190], [138, 174], [130, 126, -2], [180, 84], [250, 66], [300, 66]], [[344, 70]]),
      arrows: [[[252, 172], [226, 200], [180, 212], [134, 200], [108, 168]]],
    },
    {
      cords: leaderAndTippet([[40, 70], [86, 70], [114, 70, 2], [158, 96, -2], [202, 70, 2], [248, 102], [244, 156], [180, 186], [116, 156], [112, 102, -2], [158, 70, 2], [202, 96, -2], [246, 70], [274, 68], [300, 68]], [[344, 72]]),
      arrows: [[[166, 112], [198, 120], [226, 108]], [[256, 48], [316, 46]]],
    },
    {
      cords: leaderAndTippet([
        [24, 70], [54, 70], [80, 70, 2], [120, 96, -2], [160, 70, 2], [200, 96, -2], [240, 70, 2], [282, 102], [268, 160], [180, 186], [92, 160], [78, 102, -2],
        [120, 70, 2], [160, 96, -2], [200, 70, 2], [240, 96, -2], [280, 70], [300, 68], [316, 68],
      ], [[348, 72]]),
      arrows: [[[206, 113], [236, 120], [262, 108]], [[284, 48], [334, 46]]],
    },
    {
      cords: [
        [[-10, 117], [190, 117], ...coil({ fromX: 202, toX: 166, ys: [108, 132], turns: 2.5, layer: 3 }), [170, 120, -2], [208, 116], [226, 108], [242, 90]],
        [[118, 150], [134, 132], [152, 124], [184, 123], ...coil({ fromX: 195, toX: 159, ys: [108, 132], turns: 2.5, layer: 4 }), [164, 122, -1], [210, 123], [370, 123]],
      ],
      arrows: [[[84, 96], [30, 96]], [[276, 146], [330, 146]]], wet: [180, 76], cuts: [[262, 94], [144, 156]],
    },
  ],
};
