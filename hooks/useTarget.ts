import { useStore } from 'zustand';

import { SPECIES } from '@/data/species';
import { isSpeciesOfMode } from '@/domain/water/isSpeciesOfMode';
import { settingsStore } from '@/store/settingsStore';
import type { FishId } from '@/types/guideIds';
import type { Species } from '@/types/species';
import { MODE_OF_WATER } from '@/types/water';

/** The species that the angler is after in the present mode. */
export function useTarget(): Species {
  return SPECIES[useStore(settingsStore, ({ mode, targets }) => targets[mode])];
}

/** Switches mode if the fish lives only in the other kind of water. */
export function chooseTarget(id: FishId): void {
  const species = SPECIES[id];
  settingsStore.setState((settings) => {
    const mode = isSpeciesOfMode(species, settings.mode)
      ? settings.mode
      : MODE_OF_WATER[species.waters[0]];
    return { mode, targets: { ...settings.targets, [mode]: id } };
  });
}
