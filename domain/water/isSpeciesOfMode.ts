import type { Species } from '@/types/species';
import { MODE_OF_WATER, type WaterMode } from '@/types/water';

export function isSpeciesOfMode({ waters }: Pick<Species, 'waters'>, mode: WaterMode): boolean {
  return waters.some((water) => MODE_OF_WATER[water] === mode);
}
