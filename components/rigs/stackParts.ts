import { moved, type Shape } from '@/components/sketch/shapes';
import type { RigPart } from '@/types/rig';

import type { LabelledGlyph } from './art/glyph';
import { drawLine } from './art/lines';

/** A part with the height of its top. */
export interface Placed {
  part: RigPart;
  glyph: LabelledGlyph;
  y: number;
}

/** Whether a part rests against the one above, with no bare line between them. */
export function restsOn(above: RigPart, part: RigPart): boolean {
  if (above.kind === 'line' || part.kind === 'line') return false;
  if (part.kind === 'weight') return part.type === 'locking-shot' || above.kind === 'link';
  return above.kind !== 'branch' && part.kind !== 'knot';
}

/** Where the length of line that starts at `index` begins and ends. */
export function extentOf(stack: readonly Placed[], index: number): [fromY: number, toY: number] {
  const above = stack[index - 1];
  const end = stack.slice(index).find(({ glyph }) => glyph.endsLine);
  return [above ? above.y + above.glyph.height : 0, end?.y ?? 0];
}

export function bottomOf(stack: readonly Placed[]): number {
  const last = stack.at(-1);
  return last ? last.y + last.glyph.height : 0;
}

/** The lines, then the parts over them, along x = 0. */
export function drawStack(stack: readonly Placed[]): Shape[] {
  return [
    ...stack.flatMap(({ part }, index) =>
      part.kind === 'line' ? drawLine(part, ...extentOf(stack, index)) : [],
    ),
    ...stack.flatMap(({ glyph, y }) => moved(glyph.shapes, 0, y)),
  ];
}
