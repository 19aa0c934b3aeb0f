import type { Position } from '@/types/measures';
import type { RowProblemCode } from '@/types/transfer';
import { convertWallClock } from '@/utils/localTime';
import { DAY_MS } from '@/utils/time';

import { timeZoneAt } from '../../sky/timeZoneAt';
import { truncateName } from '../cells/cellText';
import type { SpeciesMatcher } from '../cells/createSpeciesMatcher';
import type { ParsedDate } from '../cells/parseDate';
import { parseFishCount } from '../cells/parseQuantity';
import type { ImportReport } from '../createImportReport';
import type { ImportContext } from '../ImportContext';
import { createTimeZoneLookup } from '../records/createTimeZoneLookup';
import type { Entry, FishEntry, LogEntry, SpotEntry } from '../records/entries';
import { findRecordType, findRowMarker, findWater } from '../vocabulary';
import { createTackleReader } from './createTackleReader';
import { askForSpecies, readSpecies, readTally, resolveSpecies } from './readFish';
import { getDateText, parseRowDate, readTimes, type RowTimes } from './readTimes';
import { readFate, readNotes, readPosition, readQuantity, readWeightKg } from './readValues';
import type { RowReader } from './RowReader';

const FINGERPRINT_FIELDS = [
  'time',
  'startTime',
  'species',
  'length',
  'weight',
  'count',
  'spot',
] as const;
const DITTO_MARK = /^-?(?:["”〃]|''|ditto|dito|idem)-?$/i;
const NO_MEASURES = { lengthCm: null, weightKg: null };

export function readSpotEntry(row: RowReader): SpotEntry | RowProblemCode {
  const position = readPosition(row);
  if (!position) return 'no-position';
  const water = findWater(row.getText('water'));
  return { type: 'spot', recordId: row.recordId, name: row.getText('spot'), position, water };
}

/** The first place named is the spot. Any other, such as a peg on it, is a detail. */
function readPlace(row: RowReader): LogEntry['place'] {
  const column = row.findColumn('spot');
  if (!column) return null;
  for (const other of row.listColumns('spot')) if (other !== column) row.addDetail(other);
  return { name: truncateName(row.getColumnText(column)), detail: row.formatDetail(column) };
}

/** A length or weight in a row of several species belongs to none of them, so it is a detail. */
function readMeasures(row: RowReader, fish: FishEntry[]): LogEntry['measures'] {
  if (fish.length === 1)
    return { lengthCm: readQuantity(row, 'length'), weightKg: readWeightKg(row) };
  for (const column of [...row.listColumns('length'), ...row.listColumns('weight')]) {
    row.addDetail(column);
  }
  return NO_MEASURES;
}

/** Returns a function that reads the rows of one sheet, in order. It returns a code for a bad row. */
export function createEntryReader(
  context: ImportContext,
  matcher: SpeciesMatcher,
  report: ImportReport,
) {
  const readTackle = createTackleReader(context);
  const getPlaceTimeZone = createTimeZoneLookup(context);
  let previousDate: { text: string; date: ParsedDate } | null = null;
  let previousPlace: LogEntry['place'] = null;

  function isDateRepeated(row: RowReader, dateText: string): boolean {
    if (dateText !== '') return DITTO_MARK.test(dateText);
    if (!row.getText('species') && !row.getText('length') && !row.getText('weight')) return false;
    const question = {
      subject: '',
      example: '',
      options: ['previous', 'skip'],
      answer: 'skip',
    } as const;
    return report.askQuestion({ kind: 'missingDate', ...question }) === 'previous';
  }

  function readDate(row: RowReader): NonNullable<typeof previousDate> | RowProblemCode {
    const text = getDateText(row);
    if (previousDate && isDateRepeated(row, text)) {
      return { ...previousDate, date: { ...previousDate.date, timeMs: null } };
    }
    if (text === '') return 'no-date';
    previousDate = null;
    const date = parseRowDate(row, text);
    if (!date) return 'invalid-date';
    if (date.dayMs > context.now + DAY_MS) return 'future-date';
    previousDate = { text, date };
    return previousDate;
  }

  /** A ditto mark repeats the place above, as does a row with neither a date nor a place. */
  function resolvePlace(row: RowReader): LogEntry['place'] {
    const place = readPlace(row);
    const isRepeated = place ? DITTO_MARK.test(place.name) : getDateText(row) === '';
    if (!isRepeated) previousPlace = place;
    return previousPlace;
  }

  /** A row that says nothing of fish is a blank if it describes a session. Otherwise the user decides. */
  function isBlankRow(row: RowReader, times: RowTimes): boolean {
    const hasTallyColumn =
      row.listColumns('tally').length + row.listColumns('speciesCount').length > 0;
    if (hasTallyColumn || times.end !== null) return true;
    // A dated list without a species column may not be about fishing at all.
    const answer = row.listColumns('species').length > 0 ? 'blank' : 'skip';
    const question = { subject: '', example: '', options: ['blank', 'skip'], answer } as const;
    return report.askQuestion({ kind: 'noFish', ...question }) === 'blank';
  }

  function readTallyEntries(row: RowReader, times: RowTimes, position: Position | null) {
    return readTally(row, matcher).map(({ name, count, caughtAt }): FishEntry => ({
      ...resolveSpecies(name, position, matcher, report),
      count,
      origin: caughtAt ? 'listed' : 'tally',
      caughtAt:
        caughtAt && caughtAt.timeMs !== null
          ? convertWallClock(caughtAt.dayMs + caughtAt.timeMs, times.timeZone)
          : times.caughtAt,
      hasCatchTime: (caughtAt !== null && caughtAt.timeMs !== null) || times.hasCatchTime,
    }));
  }

  /** Returns no entries for a blank trip. */
  function readFishEntries(
    row: RowReader,
    times: RowTimes,
    position: Position | null,
  ): FishEntry[] | RowProblemCode {
    const tallyEntries = readTallyEntries(row, times, position);
    if (tallyEntries.length > 0) return tallyEntries;
    const count = row.parseField('count', parseFishCount);
    if (count === 0 || (!row.recordId && findRowMarker(row.getText('species')) === 'blank'))
      return [];

    let species = readSpecies(row, position, matcher, report);
    if (
      !species &&
      count === null &&
      !/[1-9]/.test(row.getText('length') + row.getText('weight'))
    ) {
      return isBlankRow(row, times) ? [] : 'no-fish';
    }
    if (!species) {
      const speciesId = askForSpecies(row, matcher, report);
      if (speciesId === 'skip') return 'no-species';
      species = { speciesId, speciesName: null };
    }
    const { caughtAt, hasCatchTime } = times;
    return [{ ...species, count: count ?? 1, origin: 'row', caughtAt, hasCatchTime }];
  }

  return function readEntry(row: RowReader): Entry | RowProblemCode {
    const recordType = findRecordType(row.getText('recordType'));
    if (recordType === 'spot') return readSpotEntry(row);
    const dateCell = readDate(row);
    if (typeof dateCell === 'string') return dateCell;

    const position = readPosition(row);
    const place = resolvePlace(row);
    const timeZone = position ? timeZoneAt(position) : getPlaceTimeZone(place?.name ?? '');
    const times = readTimes(row, dateCell.date, timeZone);
    const fish = recordType === 'trip' ? [] : readFishEntries(row, times, position);
    if (typeof fish === 'string') return fish;

    const { recordId } = row;
    return {
      type: fish[0]?.origin === 'row' ? 'catch' : 'trip',
      exportedIds: recordId
        ? { recordId, tripId: row.getId('tripId'), spotId: row.getId('spotId') }
        : null,
      fingerprint: [
        new Date(times.dayMs).getUTCFullYear(),
        dateCell.text,
        ...FINGERPRINT_FIELDS.map((field) => row.getText(field)),
      ].join('|'),
      times,
      position,
      place,
      water: findWater(row.getText('water')),
      targetSpeciesId:
        recordType === 'trip'
          ? (readSpecies(row, position, matcher, report)?.speciesId ?? null)
          : null,
      fish,
      measures: readMeasures(row, fish),
      method: { ...readTackle(row), depthM: readQuantity(row, 'depth'), fate: readFate(row) },
      notes: readNotes(row),
    };
  };
}
