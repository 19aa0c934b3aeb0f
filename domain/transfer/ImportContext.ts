import type { FishId } from '@/types/guideIds';
import type { Lure } from '@/types/lure';
import type { Instant, UnitSystem } from '@/types/measures';
import type { BoxLure, Catch, Spot, Trip } from '@/types/records';
import type { Retrieve } from '@/types/retrieve';
import type { Species } from '@/types/species';
import type { PlacePin } from '@/types/transfer';
import type { WaterMode } from '@/types/water';

export interface ExistingRecords {
  spots: Spot[];
  trips: Trip[];
  catches: Catch[];
  lures: BoxLure[];
}

/** The user's settings, which decide suggestions and the values that a file omits. */
export interface ImportDefaults {
  now: Instant;
  timeZone: string;
  units: UnitSystem;
  mode: WaterMode;
}

export interface Catalog {
  species: Record<FishId, Species>;
  lures: readonly Lure[];
  retrieves: readonly Retrieve[];
}

export interface ImportContext extends ImportDefaults {
  catalog: Catalog;
  existing: ExistingRecords;
  /** The places that the user has pinned in the preview. */
  pins?: PlacePin[];
}
