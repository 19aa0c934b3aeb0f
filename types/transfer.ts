import type { FishId } from './guideIds';
import type { Instant, Position } from './measures';
import type { WaterKind } from './water';

/** A date or time cell of a workbook is ISO text. An empty cell is `''`. */
export type Cell = string | number;

export interface Sheet {
  /** `null` for a CSV file. */
  name: string | null;
  rows: Cell[][];
}

export interface Waypoint {
  name: string;
  /** `null` if the coordinates are missing or invalid. */
  position: Position | null;
}

/** The content of an imported file, before it is interpreted. */
export type ImportSource =
  | { format: 'table'; sheets: Sheet[] }
  | { format: 'gpx'; waypoints: Waypoint[]; hasRouteOrTrack: boolean };

/** The meanings that the user can assign to a column. `detail` adds it to the notes. */
// prettier-ignore
export const SELECTABLE_FIELDS = [
  'date', 'time', 'species', 'length', 'weight', 'count', 'lure', 'retrieve', 'depth', 'spot',
  'latitude', 'longitude', 'position', 'kept', 'released', 'startTime', 'endDate', 'endTime',
  'tally', 'timeZone', 'notes', 'detail', 'ignore',
] as const;

// prettier-ignore
export type ColumnField =
  | (typeof SELECTABLE_FIELDS)[number]
  | 'scientificName' | 'speciesCount' | 'fate' | 'utcTime' | 'day' | 'month' | 'year' | 'water'
  | 'lureType' | 'recordType' | 'recordId' | 'tripId' | 'spotId';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';
export type MeasureUnit = 'mm' | 'cm' | 'm' | 'in' | 'ft' | 'g' | 'kg' | 'oz' | 'lb';

export interface AnswerTypes {
  unit: MeasureUnit;
  dateOrder: DateOrder;
  /** A name that could be one or more of the guide's species. */
  species: FishId | 'as-written';
  /** A name that resembles none of the guide's species. */
  unknownSpecies: FishId | 'as-written';
  missingSpecies: FishId | 'skip';
  missingDate: 'previous' | 'skip';
  noFish: 'blank' | 'skip';
  water: WaterKind;
}
export type QuestionKind = keyof AnswerTypes;

export interface QuestionOf<Kind extends QuestionKind> {
  kind: Kind;
  /** The heading, species name or sheet name that it concerns. `''` for the whole file. */
  subject: string;
  /** The text of a cell that raised it. */
  example: string;
  /** A species question also accepts any other `FishId`. */
  options: readonly AnswerTypes[Kind][];
  /** The user's answer, or else the suggestion. `null` blocks the import. */
  answer: AnswerTypes[Kind] | null;
}
export type Question = { [Kind in QuestionKind]: QuestionOf<Kind> }[QuestionKind];

/** The position that the user gave to a place that the file only names. */
export interface PlacePin {
  name: string;
  position: Position;
  water: WaterKind;
}

/** The user's corrections in the preview. */
export interface ImportChoices {
  /** Answered questions. The last one with a given kind and subject applies. */
  answers: Question[];
  /** The last one for a given column applies. */
  columns: { sheetIndex: number; columnIndex: number; field: ColumnField }[];
  excludedSheetIndexes: number[];
  pins: PlacePin[];
}

/** Problems that leave a row out of the import. */
// prettier-ignore
export type RowProblemCode =
  | 'no-date' | 'invalid-date' | 'future-date' | 'no-species' | 'no-fish' | 'no-position'
  | 'extra-cells';

export interface ImportProblem {
  code:
    | RowProblemCode
    | 'invalid-value'
    | 'invalid-waypoint'
    | 'long-notes'
    | 'no-table'
    | 'route-ignored';
  sheetName: string | null;
  /** 1-based, as a spreadsheet shows it. `null` for a whole sheet or file. */
  rowNumber: number | null;
  /** The text that could not be read, if any. */
  text: string;
}

export interface ImportCounts {
  catches: number;
  trips: number;
  spots: number;
}

export interface ImportHistoryEntry {
  id: string;
  fileName: string;
  importedAt: Instant;
  counts: ImportCounts;
  batchCount: number;
  /** `false` if the app stopped before the last batch was written. */
  isComplete: boolean;
}
