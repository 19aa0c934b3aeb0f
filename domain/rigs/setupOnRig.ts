import type { RigId } from '@/types/guideIds';
import type { Setup } from '@/types/tackle';

/** A species' setup on this rig: the one with the named method, or else its first. */
export function setupOnRig(
  setups: readonly Setup[],
  rigId: RigId,
  method?: string,
): Setup | undefined {
  const onRig = setups.filter(({ rig }) => rig === rigId);
  return onRig.find((setup) => setup.method === method) ?? onRig[0];
}
