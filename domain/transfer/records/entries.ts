// What the rows of a file say, before they are linked to each other and to the user's records.
import type { FishId } from '@/types/guideIds';
import type { Position } from '@/types/measures';
import type { CatchFields } from '@/types/records';
import type { WaterKind } from '@/types/water';

import type { RowTimes } from '../table/readTimes';

/** `row` has its own row, `listed` is named with a time in a trip's row, and `tally` is a total. */
export type CatchOrigin = 'row' | 'listed' | 'tally';

export interface FishEntry extends Pick<
  CatchFields,
  'speciesId' | 'speciesName' | 'count' | 'caughtAt'
> {
  origin: CatchOrigin;
  hasCatchTime: boolean;
}

export interface SpotEntry {
  type: 'spot';
  /** Set for a row that this app exported. */
  recordId: string | null;
  name: string;
  position: Position;
  water: WaterKind | null;
}

export interface LogEntry {
  /** A `trip` row describes a session, with or without fish. */
  type: 'catch' | 'trip';
  /** Set for a row that this app exported. */
  exportedIds: { recordId: string; tripId: string | null; spotId: string | null } | null;
  /** The text that identifies the row, whatever the user's answers are. */
  fingerprint: string;
  times: RowTimes;
  position: Position | null;
  /** `detail` goes into the notes if the name cannot be made a spot. */
  place: { name: string; detail: string } | null;
  water: WaterKind | null;
  targetSpeciesId: FishId | null;
  fish: FishEntry[];
  measures: Pick<CatchFields, 'lengthCm' | 'weightKg'>;
  method: Pick<CatchFields, 'lure' | 'retrieve' | 'depthM' | 'fate'>;
  notes: string;
}

export type Entry = SpotEntry | LogEntry;
