import type { Continent } from './forage';
import type { FishId } from './guideIds';
import type { Area } from './species';

/** A group of the areas that species ranges are composed of. */
export interface RangeRegion {
  continent: Continent;
  areas: readonly Area[];
  /** Fish that occur here but have no model, and so no range. */
  unmodelledFishIds: readonly FishId[];
}
