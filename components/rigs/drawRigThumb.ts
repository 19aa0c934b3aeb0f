import { transformed, type Shape } from '@/components/sketch/shapes';
import type { Rig, RigPart } from '@/types/rig';

import { hookGlyph } from './art/hookGlyph';
import { partGlyph } from './art/partGlyph';
import { bottomOf, drawStack, restsOn, type Placed } from './stackParts';

export const THUMB_CANVAS = { width: 120, height: 60 };

const LEAN_DEG = 76;

function stackTightly(parts: readonly RigPart[], gap: number, hookDeg?: number): Placed[] {
  const stack: Placed[] = [];
  for (const part of parts) {
    const above = stack.at(-1)?.part;
    const glyph = part.kind === 'hook' ? hookGlyph(part, hookDeg) : partGlyph(part);
    if (part.kind === 'line') {
      stack.push({ part, glyph: { ...glyph, height: above ? 28 : 10 }, y: bottomOf(stack) });
    } else {
      const isApart = above && above.kind !== 'line' && !restsOn(above, part);
      stack.push({ part, glyph, y: bottomOf(stack) + (isApart ? gap : 0) });
    }
  }
  return stack;
}

/** The rig with its lines cut short and no labels, laid across the paper unless it fishes upright. */
export function drawRigThumb({ parts, lies }: Rig): Shape[] {
  const hasStandingHook = parts.some((part) => part.kind === 'hook' && part.mount === 'standing');
  if (hasStandingHook || lies === 'under-ice') {
    const stack = stackTightly(parts, 22);
    const [x, scale] = hasStandingHook ? [36, 0.58] : [55, 0.8];
    return transformed(
      drawStack(stack),
      `translate(${x} 56) scale(${scale}) translate(0 ${-bottomOf(stack)})`,
    );
  }

  const hasArm = parts.some((part) => part.kind === 'branch' || 'hanger' in part);
  const stack = stackTightly(parts, 5, hasArm ? 90 : LEAN_DEG);
  const length = bottomOf(stack);
  const scale = Math.min(hasArm ? 0.56 : 0.8, 110 / length);
  // Swapping the axes lays the line level with its arms hanging below it.
  const lay = hasArm
    ? `matrix(0 1 1 0 60 ${30 - 34 * scale})`
    : `translate(60 31) rotate(${-LEAN_DEG})`;
  return transformed(drawStack(stack), `${lay} scale(${scale}) translate(0 ${-length / 2})`);
}
