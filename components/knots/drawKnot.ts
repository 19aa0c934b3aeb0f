import {
  INK,
  moved,
  oval,
  PAPER,
  solid,
  stroke,
  TINT,
  wash,
  type Point,
  type Shape,
} from '@/components/sketch/shapes';
import { roundTo } from '@/utils/maths';

import {
  CORD_WIDTH,
  stretchesOf,
  survey,
  type Cord,
  type KnotDrawing,
  type Stretch,
} from './drawings/cord';

/** They differ in lightness as well as hue, so that they can be told apart without colour. */
export const CORD_COLOURS = [TINT.amber, TINT.blue] as const;

const SHADOW = `${INK}50`;

const SCISSORS = [
  stroke(`M-9 -5L8 4M-9 5L8 -4${oval(11.5, 5.6, 3.6)}${oval(11.5, -5.6, 3.6)}`, 1.7, TINT.red),
];
const DROP = [
  solid('M0 -11C3 -5 7 -1 7 4A7 7 0 0 1 -7 4C-7 -1 -3 -5 0 -11Z', TINT.ripple),
  stroke('M-3.6 4A4 4 0 0 0 -1 7.6', 1.2, TINT.white),
];

const at = ([x, y]: Point) => `${roundTo(x, 1)} ${roundTo(y, 1)}`;

function pathOf(stretches: readonly Stretch[]): string {
  let pen = '';
  return stretches
    .map(({ curve: [from, leaving, arriving, to] }) => {
      const move = at(from) === pen ? '' : `M${at(from)}`;
      pen = at(to);
      return `${move}C${at(leaving)} ${at(arriving)} ${pen}`;
    })
    .join('');
}

function isFarSideOfCoil(
  { curve: [from, , , to], layer }: Stretch,
  index: number,
  all: readonly Stretch[],
) {
  const isSteep = Math.abs(to[1] - from[1]) > 2 * Math.abs(to[0] - from[0]);
  return (
    layer < 0 && isSteep && [index - 1, index + 1].every((near) => all[near]?.layer === -layer)
  );
}

/** The ink edge is cut square and the colour overshoots it, which hides where layers meet. */
function drawLayer(stretches: readonly Stretch[], layer: number, colour: string): Shape[] {
  const isInLayer = (stretch: Stretch) => stretch.layer === layer;
  const d = pathOf(stretches.filter(isInLayer));
  if (!d) return [];
  const farSides = pathOf(stretches.filter(isFarSideOfCoil).filter(isInLayer));
  const [first, last] = [stretches[0], stretches.at(-1)];
  const ends = [
    ...(first?.layer === layer ? [first.curve[0]] : []),
    ...(last?.layer === layer ? [last.curve[3]] : []),
  ];
  return [
    ...ends.map(([x, y]) => wash(oval(x, y, CORD_WIDTH / 2), INK)),
    { ...stroke(d, CORD_WIDTH), strokeLinecap: 'butt' },
    stroke(d, CORD_WIDTH - 2.6, colour),
    ...(farSides ? [stroke(farSides, CORD_WIDTH - 2.6, SHADOW)] : []),
  ];
}

function drawArrow(arrow: Cord): Shape[] {
  const tip = survey(arrow).at(-1);
  if (!tip) return [];
  const d = pathOf(stretchesOf(arrow));
  const turnDeg = (Math.atan2(tip.heading[1], tip.heading[0]) * 180) / Math.PI;
  return [
    stroke(d, 4.6, PAPER),
    stroke(d, 2.2, TINT.red),
    ...moved([wash('M7 0L-5 5.5L-3 0L-5 -5.5Z', TINT.red)], tip.x, tip.y, Math.round(turnDeg)),
  ];
}

export function drawKnot({
  cords,
  tackle = [],
  arrows = [],
  cuts = [],
  wet,
}: KnotDrawing): Shape[] {
  const [first, second] = [stretchesOf(cords[0]), stretchesOf(cords[1] ?? [])];
  const layers = new Set([0, ...[...first, ...second].map(({ layer }) => layer)]);
  return [
    ...[...layers]
      .sort((a, b) => a - b)
      .flatMap((layer) => [
        ...(layer === 0 ? tackle : []),
        ...drawLayer(first, layer, CORD_COLOURS[0]),
        ...drawLayer(second, layer, CORD_COLOURS[1]),
      ]),
    ...arrows.flatMap(drawArrow),
    ...cuts.flatMap(([x, y]) => moved(SCISSORS, x, y)),
    ...(wet ? moved(DROP, ...wet) : []),
  ];
}
