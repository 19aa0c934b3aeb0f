import { moved, solid, stroke, TINT, type Point, type Shape } from '@/components/sketch/shapes';
import type { BranchPart, RigPart } from '@/types/rig';

import { BEADS, knotGlyph, LINKS, SWIVEL, turns } from './fittings';
import { FLOATS } from './floats';
import { ball, type Callout, type Glyph, type LabelledGlyph } from './glyph';
import { hookGlyph } from './hookGlyph';
import { drawLine } from './lines';
import { weightGlyph } from './weights';

const LINE: Glyph = { shapes: [], height: 34, anchor: [2, 17] };

/** Where an arm leaves the line, and the point from which its parts hang. */
const ROOTS: Record<BranchPart['type'], { shapes: Shape[]; anchor: Point; end: Point }> = {
  'dropper-loop': {
    shapes: [stroke('M2 9C14 3 30 8 34 16C24 20 12 14 2 9', 1.3), ...turns(3, 1), ...turns(3, 11)],
    anchor: [5, 0],
    end: [33, 15],
  },
  'trapped-swivel': {
    shapes: [
      solid('M-2 0h4v7h-4ZM-2 27h4v7h-4Z', TINT.steel, 1),
      ...ball(0, 11, 3.2, TINT.red),
      ...ball(0, 23, 3.2, TINT.red),
      ...moved(SWIVEL, -3, 17, -90),
      stroke('M21 17Q42 17 42 38', 1.4),
    ],
    anchor: [5, 6],
    end: [42, 38],
  },
  pulley: {
    shapes: [
      ...SWIVEL,
      stroke('M0 44C0 22 42 22 42 58', 2.1),
      solid('M-4 23H5L15 28L12 35L5 39H-4Z', TINT.amber),
    ],
    anchor: [6, 12],
    end: [42, 58],
  },
};

function createArmGlyph(part: RigPart, { type }: BranchPart): LabelledGlyph {
  // A stiff loop holds a hook out from the line, where a snood lets it hang.
  if (part.kind === 'hook') return hookGlyph(part, type === 'dropper-loop' ? 48 : 90);
  if (part.kind !== 'line' || type !== 'pulley') return partGlyph(part);
  return { shapes: [], height: 100, callouts: [{ part, anchor: [2, 44] }] };
}

function branchGlyph(branch: BranchPart): LabelledGlyph {
  const { type, count, parts } = branch;
  const root = ROOTS[type];
  const [x] = root.end;
  let [, y] = root.end;
  const arm = [...root.shapes];
  const callouts: Callout[] = [{ part: branch, anchor: root.anchor }];
  for (const part of parts) {
    const glyph = createArmGlyph(part, branch);
    arm.push(...moved(part.kind === 'line' ? drawLine(part, 0, glyph.height) : glyph.shapes, x, y));
    for (const callout of glyph.callouts) {
      callouts.push({ ...callout, anchor: [x + callout.anchor[0], y + callout.anchor[1]] });
    }
    y += glyph.height;
  }
  const pitch = count > 1 ? Math.max(y + 14, 76) : y;
  const height = pitch * count;
  const shapes = Array.from({ length: count }, (_, index) => moved(arm, 0, index * pitch)).flat();
  // The line above ends at a pulley, and the leg that hangs beside the arm is the rig body.
  const leg = type === 'pulley' ? [stroke(`M0 44V${height}`, 2.1)] : [];
  return { shapes: [...leg, ...shapes], height, callouts, endsLine: type === 'pulley' };
}

export function partGlyph(part: RigPart): LabelledGlyph {
  const labelled = ({ anchor, ...glyph }: Glyph) => ({ ...glyph, callouts: [{ part, anchor }] });
  switch (part.kind) {
    case 'line':
      return labelled(LINE);
    case 'knot':
      return labelled(knotGlyph(part.knot));
    case 'link':
      return labelled(LINKS[part.type]);
    case 'bead':
      return labelled(BEADS[part.type]);
    case 'float':
      return labelled(FLOATS[part.type]);
    case 'weight':
      return labelled(weightGlyph(part));
    case 'hook':
      return hookGlyph(part);
    case 'branch':
      return branchGlyph(part);
  }
}
