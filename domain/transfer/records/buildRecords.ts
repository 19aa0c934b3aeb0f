import type { Instant } from '@/types/measures';
import type { CatchFields, TripFields } from '@/types/records';
import { forEachWithProgress, scaleProgress, type ReportProgress } from '@/utils/progress';

import { truncateNotes } from '../cells/cellText';
import type { ImportReport } from '../createImportReport';
import type { ImportContext } from '../ImportContext';
import { createIdGenerator } from './createIdGenerator';
import { createSpotRegistry, type ImportedSpot } from './createSpotRegistry';
import type { CatchOrigin, Entry, LogEntry } from './entries';

export interface ImportedCatch {
  id: string;
  /** Both species fields are `null` while the question for a missing species is unanswered. */
  fields: CatchFields;
  origin: CatchOrigin;
  /** Whether the row states a time of the catch or a start of the session. */
  hasTime: boolean;
  isExported: boolean;
}

export interface ImportedTrip {
  id: string;
  fields: TripFields & { end: number };
  isExported: boolean;
}

/** Every record that a file describes, in file order, whether or not it is already saved. */
export interface ImportedRecords {
  spots: ImportedSpot[];
  trips: ImportedTrip[];
  catches: ImportedCatch[];
}

/**
 * Whether a sheet records sessions, so that its catches are grouped into trips. Trips made from a
 * plain catch list would have no blanks, and blanks alone no successes: both bias catch rates.
 */
function isDiary(entries: Entry[]): boolean {
  return entries.some(
    (entry) =>
      entry.type !== 'spot' &&
      !entry.exportedIds &&
      (entry.type === 'trip' || entry.times.start !== null),
  );
}

function listStatedTimes({ times, fish }: LogEntry): Instant[] {
  const catchTimes = fish
    .filter(({ hasCatchTime }) => hasCatchTime)
    .map(({ caughtAt }) => caughtAt);
  if (!times.hasTime) return catchTimes;
  const start = times.start ?? times.caughtAt;
  return [start, Math.max(start, times.end ?? times.caughtAt), ...catchTimes];
}

/** Widens `trip` to include `statedTimes`. The first stated times replace its placeholders. */
function extendTrip(trip: ImportedTrip['fields'], statedTimes: Instant[]): void {
  if (statedTimes.length === 0) return;
  const times = trip.isTimeUnknown ? statedTimes : [trip.start, trip.end, ...statedTimes];
  trip.start = Math.min(...times);
  trip.end = Math.max(...times);
  delete trip.isTimeUnknown;
}

export async function buildRecords(
  entriesBySheet: Entry[][],
  context: ImportContext,
  report: ImportReport,
  reportProgress: ReportProgress,
): Promise<ImportedRecords> {
  const generateId = createIdGenerator();
  const spotRegistry = createSpotRegistry(context, report);
  const usedRecordIds = new Set<string>();
  const tripsByKey = new Map<string, ImportedTrip>();
  const catches: ImportedCatch[] = [];

  /** A row that was copied in a spreadsheet repeats an exported id, and is a new record. */
  function chooseId({ exportedIds, fingerprint }: LogEntry, kind: 'trip' | 'catch'): string {
    if (!exportedIds || usedRecordIds.has(exportedIds.recordId))
      return generateId(`${kind}|${fingerprint}`);
    usedRecordIds.add(exportedIds.recordId);
    return exportedIds.recordId;
  }

  /** Rows with the same day, place and session start form one trip. Returns its id. */
  function addToTrip(entry: LogEntry, spotId: string | null, notes: string): string {
    const { times, exportedIds, method } = entry;
    const start = times.start ?? times.caughtAt;
    const end = Math.max(start, times.end ?? times.caughtAt);
    const key = [exportedIds?.recordId, times.dayMs, times.start, spotId ?? entry.place?.name].join(
      '|',
    );
    const trip: ImportedTrip = tripsByKey.get(key) ?? {
      id: chooseId(entry, 'trip'),
      isExported: exportedIds !== null,
      fields: {
        state: 'ended',
        spotId,
        targetSpeciesId: entry.targetSpeciesId,
        start,
        end,
        isTimeUnknown: true,
        timeZone: times.timeZone,
        conditions: null,
        predictedScore: null,
        luresFished: entry.type === 'trip' && method.lure ? [method.lure] : null,
        driftTrack: null,
        notes: '',
      },
    };
    tripsByKey.set(key, trip);
    extendTrip(trip.fields, listStatedTimes(entry));
    if (entry.type === 'trip') trip.fields.notes = joinNotes(trip.fields.notes, notes);
    return trip.id;
  }

  function addLogEntry(entry: LogEntry, isInDiary: boolean): void {
    const { exportedIds, times } = entry;
    const spotId = spotRegistry.findSpotId(entry);
    const notes = joinNotes(entry.notes, spotId ? '' : (entry.place?.detail ?? ''));
    const hasTrip = entry.type === 'trip' || (isInDiary && !exportedIds);
    const tripId = hasTrip ? addToTrip(entry, spotId, notes) : (exportedIds?.tripId ?? null);
    for (const { origin, hasCatchTime, ...fish } of entry.fish) {
      catches.push({
        id: chooseId(entry, 'catch'),
        origin,
        hasTime: times.hasTime,
        isExported: exportedIds !== null,
        fields: {
          tripId,
          spotId,
          ...fish,
          ...(!hasCatchTime && { isTimeUnknown: true }),
          ...entry.measures,
          ...entry.method,
          photoKey: null,
          position: entry.position,
          timeZone: times.timeZone,
          conditions: null,
          notes: origin === 'row' ? notes : '',
        },
      });
    }
  }

  // Spots first, because a place may get its position from a later row.
  const diaryEntries = new Set(entriesBySheet.filter(isDiary).flat());
  const entries = entriesBySheet.flat();
  await forEachWithProgress(entries, scaleProgress(reportProgress, 0, 0.1), (entry) => {
    if (entry.type === 'spot') spotRegistry.addWaypoint(entry);
  });
  await forEachWithProgress(entries, scaleProgress(reportProgress, 0.1, 0.2), (entry) => {
    if (entry.type !== 'spot') spotRegistry.addPlace(entry);
  });
  await forEachWithProgress(entries, scaleProgress(reportProgress, 0.2, 1), (entry) => {
    if (entry.type !== 'spot') addLogEntry(entry, diaryEntries.has(entry));
  });
  return { spots: spotRegistry.listSpots(), trips: [...tripsByKey.values()], catches };
}

function joinNotes(first: string, second: string): string {
  return truncateNotes(first && second ? `${first}\n${second}` : first + second);
}
