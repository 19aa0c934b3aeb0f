import type { HookPart, LinePart, Rig, RigOffering, RigPart, WeightPart } from '@/types/rig';
import type { Leader, Offering, Setup } from '@/types/tackle';

import { joinFor, tieFor } from './knotChoice';
import { isLeader, isLine } from './rigParts';

/** Split shot up to this weight, and a drilled sinker above it. */
const HEAVIEST_SHOT_G = 5;

const isLoad = (part: RigPart) => 'weightG' in part && part.weightG !== undefined;
const hasOwnWeight = (offering: RigOffering) => offering.kind === 'lure' && !!offering.weightG;

/** A rig body takes the cast and every fish, so it is never the weakest length. */
function sizeBody(body: Leader, { shockLeader, leader }: Setup): Leader {
  const usual = shockLeader ?? body;
  const isOutmatched = !!leader.diameterMm && leader.strengthKg[1] > usual.strengthKg[1];
  const { diameterMm, strengthKg } = isOutmatched ? leader : usual;
  return { ...body, diameterMm, strengthKg };
}

function sizeLine(part: LinePart, setup: Setup): LinePart {
  if (part.role === 'main') return { ...part, line: setup.line };
  if (isLeader(part)) return { ...part, line: setup.leader };
  if (!('lengthCm' in part.line)) return part;
  if (part.role === 'body') return { ...part, line: sizeBody(part.line, setup) };
  const { diameterMm, strengthKg } = setup.leader;
  return part.role === 'tippet'
    ? { ...part, line: { ...part.line, diameterMm, strengthKg } }
    : part;
}

function sizeWeight(part: WeightPart, { sinkerG, from }: Setup): WeightPart {
  const type = part.type === 'boat-lead' && from === 'bank' ? 'pear' : part.type;
  return { ...part, type, weightG: sinkerG ?? part.weightG };
}

function sizeHook(part: HookPart, { hook }: Setup, offering: Offering | undefined): HookPart {
  const sized = { ...part, hook, offering: offering ?? part.offering };
  // A stinger belongs on a soft body, and a Pennell is a pair of singles.
  const isOnJigHead = sized.offering.kind === 'lure' && !!sized.offering.jigHeadG;
  const losesMount =
    (part.mount === 'stinger' && !isOnJigHead) ||
    (part.mount === 'pennell' && hook.type === 'treble');
  return losesMount ? { ...sized, mount: undefined } : sized;
}

/** A dropper above a pirk carries something light, on a single hook. */
function sizeDropper(part: HookPart, { hook, offerings }: Setup): HookPart {
  return {
    ...part,
    hook: hook.type === 'treble' ? part.hook : hook,
    offering: offerings.find((offering) => !hasOwnWeight(offering)) ?? part.offering,
  };
}

function sizeParts(parts: readonly RigPart[], setup: Setup): RigPart[] {
  const load = parts.find(isLoad);
  const hasDropper = ['branch', 'hook'].every((kind) => parts.some((part) => part.kind === kind));
  const size = (part: RigPart): RigPart => {
    switch (part.kind) {
      case 'line':
        return sizeLine(part, setup);
      case 'weight':
        return part === load ? sizeWeight(part, setup) : part;
      case 'float':
        return part === load ? { ...part, weightG: setup.sinkerG ?? part.weightG } : part;
      case 'branch':
        return { ...part, parts: part.parts.map(size) };
      case 'hook':
        if (!hasDropper) return sizeHook(part, setup, setup.offerings[0]);
        return parts.includes(part)
          ? sizeHook(part, setup, setup.offerings.find(hasOwnWeight))
          : sizeDropper(part, setup);
      default:
        return part;
    }
  };
  return parts.map(size);
}

/** Takes out a length of line and the knot that joins it on. */
function without(parts: readonly RigPart[], role: LinePart['role']): RigPart[] {
  const at = parts.findIndex((part) => isLine(part) && part.role === role);
  return parts.filter((_, index) => at < 0 || (index !== at && index !== at - 1));
}

function fitShockLeader(parts: readonly RigPart[], { shockLeader }: Setup): readonly RigPart[] {
  const plain = without(parts, 'shock-leader');
  if (!shockLeader) return plain;
  return [
    ...plain.slice(0, 1),
    { kind: 'knot', knot: 'albright' },
    { kind: 'line', role: 'shock-leader', line: shockLeader },
    ...plain.slice(1),
  ];
}

/** Only a tapered leader has a tippet. Wire takes the tippet's place, on a short stiff butt. */
function fitTippet(parts: readonly RigPart[], { leader }: Setup): readonly RigPart[] {
  const level = without(parts, 'tippet');
  if (leader.material === 'tapered' || level.length === parts.length) return parts;
  if (leader.material !== 'wire') return level;
  const line: Leader = {
    material: 'mono',
    lengthCm: [120, 180],
    diameterMm: [0.4, 0.5],
    strengthKg: [9, 14],
  };
  return parts.map((part): RigPart => {
    if (!isLine(part) || part.role === 'main') return part;
    return part.role === 'tippet'
      ? { ...part, role: 'bite-tippet' }
      : { ...part, role: 'butt', line };
  });
}

/** A diving lure is trolled without a lead. Any other rig gains a weight if the setup has one. */
function fitLoad(parts: readonly RigPart[], { sinkerG }: Setup): readonly RigPart[] {
  if (!sinkerG) {
    const isTrolled = parts.some((part) => part.kind === 'weight' && part.type === 'trolling-lead');
    return isTrolled ? parts.filter(({ kind }) => kind !== 'weight' && kind !== 'bead') : parts;
  }
  if (parts.some(isLoad)) return parts;
  const lastJoin = parts.findLastIndex(isLine) - 1;
  const added: RigPart[] =
    sinkerG[1] <= HEAVIEST_SHOT_G
      ? [
          { kind: 'weight', type: 'split-shot', weightG: sinkerG },
          ...parts.slice(lastJoin, lastJoin + 1),
        ]
      : [
          { kind: 'weight', type: 'egg', weightG: sinkerG },
          { kind: 'bead', type: 'buffer-bead' },
          { kind: 'link', type: 'swivel', tie: 'uni' },
        ];
  return [...parts.slice(0, lastJoin), ...added, ...parts.slice(lastJoin + 1)];
}

/** Replaces the swivel with a knot when the first offering is a mormyshka, which a swivel outweighs. */
function fitMormyshka(parts: readonly RigPart[], { offerings }: Setup): readonly RigPart[] {
  if (offerings[0].id !== 'mormyshka') return parts;
  return parts.map((part) =>
    part.kind === 'link' && part.type === 'swivel' ? { kind: 'knot', knot: 'surgeons' } : part,
  );
}

/** Chooses every knot afresh for the lines that now meet at it. A branch starts on `parent`. */
function retie(parts: readonly RigPart[], parent?: LinePart): RigPart[] {
  return parts.map((part, index): RigPart => {
    const above = parts.slice(0, index).findLast(isLine) ?? parent;
    const below = parts.slice(index + 1, index + 2).find(isLine);
    if (!above) return part;
    if (part.kind === 'knot') {
      const knot = below ? joinFor(part.knot, above, below) : part.knot;
      return knot === 'swivel' ? { kind: 'link', type: 'swivel', tie: 'uni' } : { ...part, knot };
    }
    const tied =
      'tie' in part && part.tie
        ? { ...part, tie: tieFor(part.tie, below ? [above, below] : [above]) }
        : part;
    if (tied.kind !== 'branch') return tied;
    const type =
      tied.type === 'dropper-loop' && tied.tie === 'crimp' ? 'trapped-swivel' : tied.type;
    return { ...tied, type, parts: retie(tied.parts, above) };
  });
}

/** Nobody crimps wire straight to a lure, which could then never be changed. */
function withSnap(part: RigPart): RigPart[] {
  if (part.kind !== 'hook' || part.tie !== 'crimp' || !hasOwnWeight(part.offering)) return [part];
  if (part.mount === 'standing' || part.hook.type === 'offset') return [part];
  return [
    { kind: 'link', type: 'snap', tie: 'crimp' },
    { ...part, tie: undefined },
  ];
}

/** The rig as it is tied for one species: its lines, weight, hook and offering, and knots to suit. */
export function sizeRig(rig: Rig, setup: Setup): Rig {
  const fitted = [fitShockLeader, fitTippet, fitLoad, fitMormyshka].reduce(
    (parts, fit) => fit(parts, setup),
    rig.parts,
  );
  return { ...rig, parts: retie(sizeParts(fitted, setup)).flatMap(withSnap) };
}
