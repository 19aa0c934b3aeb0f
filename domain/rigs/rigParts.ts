import type { KnotId } from '@/types/guideIds';
import type { LinePart, LineRole, RigPart } from '@/types/rig';

const LEADER_ROLES: readonly LineRole[] = ['leader', 'trace', 'hooklink', 'snood', 'bite-tippet'];

export const isLine = (part: RigPart): part is LinePart => part.kind === 'line';

/** Whether this is the length that a setup calls its leader. */
export const isLeader = ({ role }: LinePart) => LEADER_ROLES.includes(role);

/** The parts in order, with each branch followed by its own. */
export function everyPart(parts: readonly RigPart[]): RigPart[] {
  return parts.flatMap((part) => (part.kind === 'branch' ? [part, ...part.parts] : [part]));
}

export function knotOf(part: RigPart): KnotId | null {
  if (part.kind === 'knot') return part.knot;
  return 'tie' in part && part.tie && part.tie !== 'crimp' ? part.tie : null;
}

/** Each knot needed, once, from the rod down. */
export function knotsOf(parts: readonly RigPart[]): KnotId[] {
  const knots = everyPart(parts).flatMap((part): KnotId[] => {
    const knot = knotOf(part);
    if (knot === 'loop-to-loop') return ['figure-eight-loop', knot];
    return knot ? [knot] : [];
  });
  return [...new Set(knots)];
}

export function hasWire(parts: readonly RigPart[]): boolean {
  return everyPart(parts).some((part) => isLine(part) && part.line.material === 'wire');
}
