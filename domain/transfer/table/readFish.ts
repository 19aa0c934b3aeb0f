import type { FishId } from '@/types/guideIds';
import type { Position } from '@/types/measures';
import type { CatchFields } from '@/types/records';
import { sum } from '@/utils/maths';

import { truncateName } from '../cells/cellText';
import type { SpeciesMatcher } from '../cells/createSpeciesMatcher';
import { parseFishCount } from '../cells/parseQuantity';
import { parseTally, type TallyItem } from '../cells/parseTally';
import type { ImportReport } from '../createImportReport';
import { findRowMarker } from '../vocabulary';
import type { RowReader } from './RowReader';

export type SpeciesFields = Pick<CatchFields, 'speciesId' | 'speciesName'>;

/** Matches `name` to a species of the guide, asking if it is ambiguous. */
export function resolveSpecies(
  name: string,
  position: Position | null,
  matcher: SpeciesMatcher,
  report: ImportReport,
): SpeciesFields {
  const match = matcher.matchSpecies(name, position);
  if ('speciesId' in match) return { speciesId: match.speciesId, speciesName: null };
  const answer = report.askQuestion({
    kind: match.candidates.length > 0 ? 'species' : 'unknownSpecies',
    subject: name,
    example: name,
    options: [...match.candidates, 'as-written'],
    answer: match.suggestion ?? 'as-written',
  });
  return answer === null || answer === 'as-written'
    ? { speciesId: null, speciesName: truncateName(name) }
    : { speciesId: answer, speciesName: null };
}

/** Returns `null` if the row names no species. The scientific name takes precedence. */
export function readSpecies(
  row: RowReader,
  position: Position | null,
  matcher: SpeciesMatcher,
  report: ImportReport,
): SpeciesFields | null {
  const scientificName = row.getText('scientificName');
  const speciesId = scientificName === '' ? null : matcher.findSpeciesId(scientificName);
  if (speciesId) return { speciesId, speciesName: null };
  const name = row.getText('species') || scientificName;
  if (name === '') return null;
  if (row.recordId) return { speciesId: null, speciesName: truncateName(name) };
  return resolveSpecies(name, position, matcher, report);
}

/** Asks which species the rows that name none are. A sheet named after a species suggests it. */
export function askForSpecies(
  row: RowReader,
  matcher: SpeciesMatcher,
  report: ImportReport,
): FishId | 'skip' | null {
  const sheetName = row.layout.sheetName ?? '';
  const hasNamedSpecies = row.listColumns('species').some(({ samples }) => samples.length > 0);
  return report.askQuestion({
    kind: 'missingSpecies',
    subject: sheetName,
    example: '',
    options: ['skip'],
    answer: hasNamedSpecies ? 'skip' : matcher.findSpeciesId(sheetName),
  });
}

/** Whether a species cell holds a list, such as "2 pike" or "Pike, perch", and not one name. */
function isSpeciesList(row: RowReader, text: string, matcher: SpeciesMatcher): boolean {
  if (row.recordId || !/[\d,;+]/.test(text) || matcher.findSpeciesId(text)) return false;
  const items = parseTally(text, row.layout.dateOrder);
  if (!items) return false;
  return /\d/.test(text) || items.every(({ name }) => matcher.findSpeciesId(name));
}

/** The fish of a session row, from lists such as "3 perch, 1 pike" and from one column per species. */
export function readTally(row: RowReader, matcher: SpeciesMatcher): TallyItem[] {
  const items: TallyItem[] = [];
  const speciesListColumns = row
    .listColumns('species')
    .filter((column) => isSpeciesList(row, row.getColumnText(column), matcher));
  for (const column of [...speciesListColumns, ...row.listColumns('tally')]) {
    const text = row.getColumnText(column);
    if (text === '' || findRowMarker(text) === 'blank') continue;
    const columnItems = parseTally(text, row.layout.dateOrder);
    // Unreadable text still stands for a fish, so that the trip is not taken for a blank.
    items.push(...(columnItems ?? [{ name: text, count: 1, caughtAt: null }]));
  }
  for (const column of row.listColumns('speciesCount')) {
    const count = parseFishCount(row.getColumnText(column) || '0');
    if (count === null) row.markInvalid(column);
    if (count !== 0) items.push({ name: column.heading, count: count ?? 1, caughtAt: null });
  }

  // A total per species includes the catches that are also listed one by one.
  return items.flatMap((item) => {
    if (item.caughtAt) return item;
    const listedItems = items.filter(({ name, caughtAt }) => caughtAt && name === item.name);
    const count = item.count - sum(listedItems.map((listed) => listed.count));
    return count > 0 ? { ...item, count } : [];
  });
}
