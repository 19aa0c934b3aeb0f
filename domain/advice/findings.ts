import type { OfferingReason } from '@/types/advice';
import type { Span } from '@/types/measures';
import type { Setup } from '@/types/tackle';
import { clamp } from '@/utils/maths';

import type { Scene } from './readScene';

/** Points are model-estimated. One point outweighs two places in the guide's own order. */
export type Finding = readonly [reason: OfferingReason, points: number];

export const when = (holds: boolean, ...finding: Finding): Finding[] => (holds ? [finding] : []);

/** A fly rod or a boat is asked for only where it is the usual way, or nothing simpler will do. */
export function byTackle(setup: Setup | null, isUsual: boolean, scene: Scene): Finding[] {
  if (scene.iceLikely) return [setup?.from === 'ice' ? ['throughIce', 3] : ['needsOpenWater', -5]];
  if (!setup || isUsual) return [];
  const needsBoat =
    setup.method === 'trolling' || (setup.from === 'boat' && scene.water !== 'open-sea');
  return [
    ...when('flyWeight' in setup.rod, 'needsFlyRod', -4.5),
    ...when(needsBoat, 'needsBoat', -3),
  ];
}

/** Costs more, the more of the fish's depth range lies below `reachM`. */
export function byReach(reachM: number, [topM, bottomM]: Span): Finding {
  const missed = clamp((bottomM - reachM) / Math.max(1, bottomM - topM));
  return missed > 0 ? ['runsHigh', -3 * missed] : ['coversDepth', 0];
}
