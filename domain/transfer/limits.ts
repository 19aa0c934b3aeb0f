import { MB } from '../api/limits';

/** A backup is exempt from these. */
export const IMPORT_LIMITS = {
  fileBytes: 20 * MB,
  /** The decompressed XML of a workbook. */
  workbookXmlBytes: 80 * MB,
  /** Non-empty data rows in all sheets, or waypoints. */
  rowCount: 50_000,
  /** The header row is searched for in this many rows at the top of a sheet. */
  headerRowCount: 30,
  columnCount: 200,
} as const;
