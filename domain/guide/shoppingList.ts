import type { HookPart, Rig, RigPart } from '@/types/rig';
import type { Setup } from '@/types/tackle';

import { everyPart } from '../rigs/rigParts';
import { sizeRig } from '../rigs/sizeRig';

/** Hard lures and flies are sold with their hooks. Baits and soft bodies are not. */
function isHookSoldSeparately({ hook, offering }: HookPart): boolean {
  if (offering.kind === 'bait' || offering.jigHeadG || hook.type === 'offset') return true;
  return !offering.weightG && !offering.hookSizes && hook.type !== 'treble';
}

function isPurchasable(part: RigPart): boolean {
  if (part.kind === 'knot') return false;
  if (part.kind === 'branch') return part.type !== 'dropper-loop';
  return part.kind !== 'hook' || isHookSoldSeparately(part);
}

/** Returns the lines and hardware to buy for `rig`, in the sizes of `setup`. */
export function listPartsToBuy(rig: Rig, setup: Setup): RigPart[] {
  return everyPart(sizeRig(rig, setup).parts).filter(isPurchasable);
}

/** A swivel or snap must be at least as strong as the leaders that it joins. */
export function getMinLinkStrengthKg({ leader, shockLeader }: Setup): number {
  return Math.ceil(Math.max(leader.strengthKg[1], shockLeader?.strengthKg[1] ?? 0));
}
