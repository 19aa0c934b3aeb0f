import type { ImportChoices, ImportProblem, ImportSource, Question } from '@/types/transfer';
import { sum } from '@/utils/maths';
import { scaleProgress, type ReportProgress } from '@/utils/progress';

import { createSpeciesMatcher } from './cells/createSpeciesMatcher';
import { createImportReport, type ImportReport } from './createImportReport';
import { FileRefusedError } from './FileRefusedError';
import type { ImportContext } from './ImportContext';
import { IMPORT_LIMITS } from './limits';
import { buildRecords } from './records/buildRecords';
import type { Entry } from './records/entries';
import { listUnlocatedPlaces, type UnlocatedPlace } from './records/listUnlocatedPlaces';
import { planImport, type ImportPlan } from './records/planImport';
import type { Column } from './table/detectColumns';
import { mapSheet, readSheet } from './table/readSheet';

export const NO_CHOICES: ImportChoices = {
  answers: [],
  columns: [],
  excludedSheetIndexes: [],
  pins: [],
};

export interface SheetPreview {
  name: string | null;
  columns: Column[];
  isExcluded: boolean;
}

export interface ImportPreview {
  /** Empty for a GPX file. */
  sheets: SheetPreview[];
  questions: Question[];
  problems: ImportProblem[];
  /** Includes the places that the user has pinned since. */
  unlocatedPlaces: UnlocatedPlace[];
  plan: ImportPlan;
}

function readWaypoints(
  { waypoints, hasRouteOrTrack }: Extract<ImportSource, { format: 'gpx' }>,
  { problems }: ImportReport,
): Entry[] {
  if (hasRouteOrTrack)
    problems.push({ code: 'route-ignored', sheetName: null, rowNumber: null, text: '' });
  return waypoints.flatMap(({ name, position }, index): Entry[] => {
    if (position) return [{ type: 'spot', recordId: null, name, position, water: null }];
    problems.push({ code: 'invalid-waypoint', sheetName: null, rowNumber: index + 1, text: name });
    return [];
  });
}

/** Interprets a file with the user's `choices`, and plans the import without writing anything. */
export async function previewImport(
  source: ImportSource,
  choices: ImportChoices,
  context: ImportContext,
  reportProgress: ReportProgress,
): Promise<ImportPreview> {
  const report = createImportReport(choices.answers);
  const matcher = createSpeciesMatcher(context.catalog.species);
  const sheets = (source.format === 'table' ? source.sheets : []).map((sheet, index) => {
    const corrections = choices.columns.filter(({ sheetIndex }) => sheetIndex === index);
    return {
      ...mapSheet(sheet, corrections, matcher),
      isExcluded: choices.excludedSheetIndexes.includes(index),
    };
  });
  if (source.format === 'table') {
    const rowCount = sum(sheets.map(({ table }) => table.rows.length));
    if (rowCount === 0) throw new FileRefusedError('empty');
    if (rowCount > IMPORT_LIMITS.rowCount) throw new FileRefusedError('too-many-rows');
  }

  const entriesBySheet = source.format === 'gpx' ? [readWaypoints(source, report)] : [];
  const sheetContext = { ...context, pins: choices.pins };
  const reportReadProgress = scaleProgress(reportProgress, 0, 0.6);
  for (const [index, sheet] of sheets.entries()) {
    if (sheet.isExcluded) continue;
    const reportSheetProgress = scaleProgress(
      reportReadProgress,
      index / sheets.length,
      (index + 1) / sheets.length,
    );
    entriesBySheet.push(await readSheet(sheet, sheetContext, matcher, report, reportSheetProgress));
  }
  const unlocatedPlaces = listUnlocatedPlaces(entriesBySheet.flat(), context.existing.spots);
  const pinEntries = choices.pins
    .filter((pin) => unlocatedPlaces.some(({ name }) => name === pin.name))
    .map((pin): Entry => ({ type: 'spot', recordId: null, ...pin }));
  const records = await buildRecords(
    [...entriesBySheet, pinEntries],
    context,
    report,
    scaleProgress(reportProgress, 0.6, 0.9),
  );

  return {
    sheets: sheets.map(({ name, columns, isExcluded }) => ({ name, columns, isExcluded })),
    questions: report.listQuestions(),
    problems: report.problems,
    unlocatedPlaces,
    plan: await planImport(records, context.existing, scaleProgress(reportProgress, 0.9, 1)),
  };
}
