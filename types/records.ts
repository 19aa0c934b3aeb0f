import type { FishId, LureId, RetrieveId } from './guideIds';
import type { JurisdictionId } from './jurisdiction';
import type { Instant, LocalDate, Position } from './measures';
import type { RegionId } from './region';
import type { TideState, WaterKind, WaterTempOrigin } from './water';

/** What sync needs to know of any record. A delete is an edit that sets `deletedAt`. */
export interface Version {
  id: string;
  updatedAt: Instant;
  /** Random and renewed on each edit. It breaks ties between equal stamps. */
  editId: string;
  deletedAt: Instant | null;
}

/** Conditions at one time and place. `null` is a missing reading. */
export interface ConditionsSnapshot {
  airTempC: number | null;
  waterTempC: number | null;
  waterTempOrigin: WaterTempOrigin | null;
  pressureHpa: number | null;
  pressureChangeHpa: number | null;
  windMs: number | null;
  windDirDeg: number | null;
  cloudPct: number | null;
  rainMm: number | null;
  /** 0 is new and 0.5 is full. */
  moonPhase: number;
  sunAltitudeDeg: number;
  tideState: TideState;
  sunrise: Instant | null;
  sunset: Instant | null;
}

/** `nearest` lets the server pick a usable station within reach, if there is one. */
export type TideStationChoice =
  { use: 'nearest' } | { use: 'none' } | { use: 'station'; id: string };

export interface SpotFields extends Position {
  name: string;
  water: WaterKind;
  timeZone: string;
  tideStation: TideStationChoice;
  /** The angler's own thermometer reading. */
  measuredWater: { tempC: number; at: Instant } | null;
  createdAt: Instant;
}

/** A lure as it was named when used, so that editing the tackle box never changes old records. */
export interface LureUse {
  /** The stock type, if known. */
  stockId: LureId | null;
  /** The tackle box record, if it came from there. */
  boxId: string | null;
  /** The angler's own name for it. `null` shows the stock type's name in the present language. */
  name: string | null;
}

export interface TrackPoint extends Position {
  t: Instant;
}

export interface TripFields {
  state: 'planned' | 'active' | 'ended';
  spotId: string | null;
  targetSpeciesId: FishId | null;
  start: Instant;
  end: Instant | null;
  /** Set by an import that gave only dates. `start` and `end` then hold no real time of day. */
  isTimeUnknown?: boolean;
  timeZone: string;
  conditions: ConditionsSnapshot | null;
  /** The score shown when the trip began. It is never recomputed. */
  predictedScore: number | null;
  /** `null` means not recorded, which differs from none fished. */
  luresFished: LureUse[] | null;
  driftTrack: TrackPoint[] | null;
  notes: string;
}

export interface CatchFields {
  tripId: string | null;
  spotId: string | null;
  speciesId: FishId | null;
  /** The typed name of a species that the guide lacks. */
  speciesName: string | null;
  count: number;
  lengthCm: number | null;
  weightKg: number | null;
  lure: LureUse | null;
  depthM: number | null;
  retrieve: RetrieveId | null;
  fate: 'kept' | 'released' | null;
  photoKey: string | null;
  position: Position | null;
  caughtAt: Instant;
  /** Set by an import that gave only a date. `caughtAt` then holds no real time of day. */
  isTimeUnknown?: boolean;
  timeZone: string;
  conditions: ConditionsSnapshot | null;
  notes: string;
}

export interface BoxLureFields {
  stockId: LureId | null;
  name: string | null;
  colour: string;
  lengthCm: number | null;
  weightG: number | null;
  photoKey: string | null;
  notes: string;
  createdAt: Instant;
}

export interface LicenceFields {
  title: string;
  /** `null` is any other country. */
  jurisdictionId: JurisdictionId | null;
  /** The state, district or water that it applies to, as the angler typed it. May be empty. */
  region: string;
  validFrom: LocalDate;
  /** Inclusive. `null` for a licence that never expires. */
  validTo: LocalDate | null;
  /** The media key of the PDF. */
  fileKey: string;
  createdAt: Instant;
}

export type PlanDestination =
  { kind: 'region'; regionId: RegionId } | { kind: 'spot'; spotId: string };

export interface ChecklistEntry {
  id: string;
  item: string;
  done: boolean;
}

export interface PlanFields {
  destination: PlanDestination;
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
  /** The main target comes first. */
  speciesIds: [FishId, ...FishId[]];
  checklist: ChecklistEntry[];
  notes: string;
  createdAt: Instant;
}

/** Every kind of record that an angler owns and that sync carries. */
export interface RecordFields {
  spots: SpotFields;
  trips: TripFields;
  catches: CatchFields;
  lures: BoxLureFields;
  licences: LicenceFields;
  plans: PlanFields;
}
export type RecordKind = keyof RecordFields;

export type Saved<Kind extends RecordKind> = RecordFields[Kind] & Pick<Version, 'id' | 'updatedAt'>;
export type Spot = Saved<'spots'>;
export type Trip = Saved<'trips'>;
export type Catch = Saved<'catches'>;
export type BoxLure = Saved<'lures'>;
export type Licence = Saved<'licences'>;
export type Plan = Saved<'plans'>;
