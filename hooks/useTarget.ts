import { useStore } from 'zustand';

import { SPECIES } from '@/data/species';
import { settingsStore } from '@/store/settingsStore';
import type { FishId } from '@/types/guideIds';
import type { Species } from '@/types/species';
import { MODE_OF_WATER, type WaterMode } from '@/types/water';

/** The species that the angler is after in the present mode. */
export function useTarget(): Species {
  return SPECIES[useStore(settingsStore, ({ mode, targets }) => targets[mode])];
}

export function isSpeciesOfMode(id: FishId, mode: WaterMode): boolean {
  return SPECIES[id].waters.some((water) => MODE_OF_WATER[water] === mode);
}

/** Switches mode if the fish lives only in the other kind of water. */
export function chooseTarget(id: FishId): void {
  const { waters } = SPECIES[id];
  settingsStore.setState((settings) => {
    const mode = isSpeciesOfMode(id, settings.mode) ? settings.mode : MODE_OF_WATER[waters[0]];
    return { mode, targets: { ...settings.targets, [mode]: id } };
  });
}
