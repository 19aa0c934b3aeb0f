// Shorthand for writing a parts list.
import type { BaitId, KnotId, LureId } from '@/types/guideIds';
import type { Span } from '@/types/measures';
import type {
  BeadPart,
  FloatPart,
  HookPart,
  KnotPart,
  LinePart,
  LineRole,
  LinkPart,
  RigOffering,
  Tie,
  WeightPart,
} from '@/types/rig';
import type { BaitOffering, Hook, HookSizes, Leader } from '@/types/tackle';

export function mainLine(
  material: 'braid' | 'mono' | 'fluoro',
  size: { mm: Span; kg: Span },
): LinePart {
  return {
    kind: 'line',
    role: 'main',
    line: { material, diameterMm: size.mm, strengthKg: size.kg },
  };
}

export function flyLine(density: 'floating' | 'intermediate'): LinePart {
  return { kind: 'line', role: 'main', line: { material: 'fly', density } };
}

export function length(
  role: LineRole,
  material: Leader['material'],
  size: { cm: Span; mm?: Span; kg: Span },
): LinePart {
  const line = { material, lengthCm: size.cm, diameterMm: size.mm, strengthKg: size.kg };
  return { kind: 'line', role, line };
}

export function knot(id: KnotId): KnotPart {
  return { kind: 'knot', knot: id };
}

export function link(type: LinkPart['type'], tie: Tie): LinkPart {
  return { kind: 'link', type, tie };
}

export function bead(type: BeadPart['type']): BeadPart {
  return { kind: 'bead', type };
}

export function float(type: FloatPart['type'], weightG?: Span): FloatPart {
  return { kind: 'float', type, weightG };
}

export function weight(
  type: WeightPart['type'],
  weightG: Span,
  fixing?: Pick<WeightPart, 'hanger' | 'tie' | 'dropCm'>,
): WeightPart {
  return { kind: 'weight', type, weightG, ...fixing };
}

export function hook(
  type: Hook['type'],
  sizes: HookSizes,
  offering: RigOffering,
  fixing?: Pick<HookPart, 'tie' | 'mount'>,
): HookPart {
  return { kind: 'hook', hook: { type, sizes }, offering, ...fixing };
}

export function lure(
  id: LureId,
  lengthCm: Span,
  weights?: { weightG: Span; jigHeadG?: Span },
): RigOffering {
  return { kind: 'lure', id, lengthCm, ...weights };
}

export function bait(id: BaitId, amount: BaitOffering['amount']): RigOffering {
  return { kind: 'bait', id, amount };
}
