import { dashed, stroke, transformed, type Shape } from '@/components/sketch/shapes';
import type { Span } from '@/types/measures';
import type { Rig, RigPart } from '@/types/rig';
import { clamp, mean, sum } from '@/utils/maths';

import type { Callout } from './art/glyph';
import { partGlyph } from './art/partGlyph';
import { drawScenery, FOOT } from './art/scenery';
import { bottomOf, drawStack, extentOf, restsOn, type Placed } from './stackParts';

// In the drawing's own units, which are pixels on a paper 356 wide.
export const FULL_WIDTH = 356;
const LINE_X = 56;
const DIMENSION_X = 25;
const LABELS_X = 164;
const BARE_LINE = 16;

// In pixels.
export const BADGE = 22;
const USUAL_LABEL_HEIGHT = 44;
const LABEL_GAP = 6;
const MARGIN = 28;
const DIMENSION_TEXT_LENGTH = 80;

export interface RigLayout {
  height: number;
  labelsX: number;
  shapes: Shape[];
  labels: { callout: Callout; top: number; height: number }[];
  dimensions: { x: number; fromY: number; toY: number; lengthCm: Span }[];
}

/** Runs of parts that rest on each other. Only the bare line between runs can stretch. */
function clustersOf(parts: readonly RigPart[]): RigPart[][] {
  const clusters: RigPart[][] = [];
  parts.forEach((part, index) => {
    const above = parts[index - 1];
    if (above && restsOn(above, part)) clusters.at(-1)?.push(part);
    else clusters.push([part]);
  });
  return clusters;
}

/** Lowers each cluster until its labels, centred on it, clear the labels above. */
function place(parts: readonly RigPart[], scale: number, labelHeights: Record<number, number>) {
  const stack: Placed[] = [];
  const labels: RigLayout['labels'] = [];
  let floor = MARGIN;
  for (const cluster of clustersOf(parts)) {
    const run: Placed[] = [];
    for (const part of cluster) run.push({ part, glyph: partGlyph(part), y: bottomOf(run) });
    const callouts = run.flatMap(({ glyph, y }) =>
      glyph.callouts.map((callout) => ({ callout, y: y + callout.anchor[1] })),
    );
    const heights = callouts.map(
      (_, index) => labelHeights[labels.length + index] ?? USUAL_LABEL_HEIGHT,
    );
    const offsets = heights.map((_, index) => sum(heights.slice(0, index)) + index * LABEL_GAP);
    const labelsBelowTop = scale * mean(callouts.map(({ y }) => y)) - mean(offsets) - BADGE / 2;

    const lineAt = stack.findLastIndex(({ part }) => part.kind === 'line');
    const tiedOff = run.find(({ glyph }) => glyph.endsLine);
    const roomForDimension =
      tiedOff && lineAt > 0
        ? extentOf(stack, lineAt)[0] + DIMENSION_TEXT_LENGTH / scale - tiedOff.y
        : 0;
    const gap = spacingAbove(stack.at(-1)?.part, cluster[0])
      ? DIMENSION_TEXT_LENGTH / scale
      : BARE_LINE;
    const top = Math.max(bottomOf(stack) + gap, (floor - labelsBelowTop) / scale, roomForDimension);

    stack.push(...run.map((placed) => ({ ...placed, y: top + placed.y })));
    floor = top * scale + labelsBelowTop;
    callouts.forEach(({ callout, y }, index) => {
      const height = heights[index] ?? USUAL_LABEL_HEIGHT;
      labels.push({
        callout: { ...callout, anchor: [callout.anchor[0], top + y] },
        top: floor,
        height,
      });
      floor += height + LABEL_GAP;
    });
  }
  return { stack, labels, floor };
}

/** The stated distance from a hook or a single dropper down to the part that follows it. */
function spacingAbove(above?: RigPart, part?: RigPart): Span | undefined {
  if (above?.kind === 'branch' && above.count === 1) return above.spacingCm;
  return part?.kind === 'weight' ? part.dropCm : undefined;
}

/** A stated spacing if there is one, or else each length of line below the reel's own. */
function measure(stack: readonly Placed[]): [fromY: number, toY: number, lengthCm: Span][] {
  const spacings = stack.flatMap(({ part, glyph, y }, index): ReturnType<typeof measure> => {
    const above = stack[index - 1];
    const spacingCm = spacingAbove(above?.part, part);
    if (above && spacingCm)
      return [[above.y + (above.part.kind === 'hook' ? 22 : 9), y, spacingCm]];
    if (part.kind !== 'branch' || part.count === 1 || !part.spacingCm) return [];
    return [[y + 9, y + 9 + glyph.height / part.count, part.spacingCm]];
  });
  if (spacings.length > 0) return spacings;

  const tippetAt = stack.findIndex(({ part }) => part.kind === 'line' && part.role === 'tippet');
  return stack.flatMap(({ part }, index): ReturnType<typeof measure> => {
    if (
      part.kind !== 'line' ||
      !('lengthCm' in part.line) ||
      index === tippetAt ||
      part.role === 'shock-leader'
    )
      return [];
    // A fly leader's length includes its tippet, and a pulley rig's body starts at the pulley.
    const above = stack[index - 1];
    const fromY = above?.part.kind === 'branch' ? above.y + 30 : extentOf(stack, index)[0];
    return [[fromY, extentOf(stack, Math.max(index, tippetAt))[1], part.line.lengthCm]];
  });
}

/** Lays a rig out beside labels of the given heights, stretching its lines to make room for them. */
export function layoutRig(
  rig: Rig,
  width: number,
  labelHeights: Record<number, number> = {},
): RigLayout {
  const scale = clamp(width / FULL_WIDTH, 0.7, 1.1);
  const { stack, labels, floor } = place(rig.parts, scale, labelHeights);
  const bedRoom = rig.lies === 'above-bed' ? 18 : 0;
  const height = Math.ceil(
    Math.max((bottomOf(stack) + FOOT[rig.lies]) * scale, floor + LABEL_GAP + bedRoom),
  );
  const labelsX = Math.round(LABELS_X * scale);

  const frame = { left: -LINE_X, width: width / scale, height: height / scale };
  const drawing = [...drawScenery(rig.lies, stack, frame), ...drawStack(stack)];
  const pointers = labels.map(({ callout: { anchor }, top }) => {
    const fromX = (LINE_X + anchor[0] + 4) * scale;
    return `M${fromX} ${anchor[1] * scale}H${Math.max(fromX, labelsX - 30 * scale)}L${labelsX} ${top + BADGE / 2}`;
  });
  const x = DIMENSION_X * scale;
  const dimensions = measure(stack).map(([fromY, toY, lengthCm]) => ({
    x,
    fromY: fromY * scale,
    toY: toY * scale,
    lengthCm,
  }));

  return {
    height,
    labelsX,
    labels,
    dimensions,
    shapes: [
      ...transformed(drawing, `scale(${scale}) translate(${LINE_X} 0)`),
      dashed(stroke(pointers.join(''), 0.8), '2 2.6'),
      ...dimensions.map(({ fromY, toY }) =>
        stroke(`M${x} ${fromY}V${toY}m-4 0h8M${x - 4} ${fromY}h8`, 0.9),
      ),
    ],
  };
}
