// A streaming XLSX reader. Workbook libraries parse in one blocking call, or need Node streams.
import { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import { IMPORT_LIMITS } from '@/domain/transfer/limits';
import type { Sheet } from '@/types/transfer';
import type { ReportProgress } from '@/utils/progress';

import { parseDateStyles } from './dateCells';
import {
  openWorkbookArchive,
  WORKBOOK_ENTRY_NAME,
  type ParseXmlEntry,
} from './openWorkbookArchive';
import { parseSharedStrings, parseWorksheet, type WorkbookContext } from './parseWorksheet';

/** `type` is the last segment of the relationship's type URI, such as `worksheet` or `styles`. */
async function parseRelationships(parseEntry: ParseXmlEntry) {
  const relationships: { id?: string; type?: string; entryName: string }[] = [];
  await parseEntry('xl/_rels/workbook.xml.rels', {
    onOpenTag(name, getAttribute) {
      if (name !== 'Relationship') return;
      const target = getAttribute('Target') ?? '';
      relationships.push({
        id: getAttribute('Id'),
        type: getAttribute('Type')?.split('/').at(-1),
        entryName: target.startsWith('/') ? target.slice(1) : `xl/${target}`,
      });
    },
  });
  return relationships;
}

async function parseSheetList(parseEntry: ParseXmlEntry) {
  const sheetList: { name: string; relationshipId?: string }[] = [];
  let isEpoch1904 = false;
  await parseEntry(WORKBOOK_ENTRY_NAME, {
    onOpenTag(name, getAttribute) {
      if (name === 'workbookPr')
        isEpoch1904 ||= /^(?:1|true)$/.test(getAttribute('date1904') ?? '');
      if (name === 'sheet') {
        sheetList.push({ name: getAttribute('name') ?? '', relationshipId: getAttribute('r:id') });
      }
    },
  });
  return { sheetList, isEpoch1904 };
}

async function parseSheets(parseEntry: ParseXmlEntry): Promise<Sheet[]> {
  const relationships = await parseRelationships(parseEntry);
  const { sheetList, isEpoch1904 } = await parseSheetList(parseEntry);
  const strings = relationships.find(({ type }) => type === 'sharedStrings');
  const styles = relationships.find(({ type }) => type === 'styles');
  const sheets: Sheet[] = [];
  let filledRowCount = 0;
  const context: WorkbookContext = {
    parseEntry,
    isEpoch1904,
    sharedStrings: strings ? await parseSharedStrings(parseEntry, strings.entryName) : [],
    isDateStyle: styles ? await parseDateStyles(parseEntry, styles.entryName) : [],
    onFilledRow() {
      filledRowCount++;
      const headerRowCount = IMPORT_LIMITS.headerRowCount * (sheets.length + 1);
      if (filledRowCount > IMPORT_LIMITS.rowCount + headerRowCount) {
        throw new FileRefusedError('too-many-rows');
      }
    },
  };

  for (const { name, relationshipId } of sheetList) {
    const relationship = relationships.find(({ id }) => id === relationshipId);
    if (!relationship) throw new FileRefusedError('damaged');
    // A chart can be a sheet of its own.
    if (relationship.type !== 'worksheet') continue;
    sheets.push({ name, rows: await parseWorksheet(relationship.entryName, context) });
  }
  return sheets;
}

/** Rejects with `FileRefusedError`, or with the error of `reportProgress` after an abort. */
export async function parseWorkbook(bytes: Uint8Array, reportProgress: ReportProgress) {
  try {
    return await parseSheets(await openWorkbookArchive(bytes, reportProgress));
  } catch (error) {
    // Throws again if the task was aborted, which is no fault of the file.
    await reportProgress(1);
    throw error instanceof FileRefusedError ? error : new FileRefusedError('damaged');
  }
}
