import { strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { encodeWorkbook } from '@/dev/sampleData/encodeWorkbook';
import { IMPORT_LIMITS } from '@/domain/transfer/limits';
import { parseWorkbook } from '@/services/transfer/xlsx/parseWorkbook';
import { ignoreProgress } from '@/utils/progress';

const createRows = (length) => Array.from({ length }, (_, index) => [index, `Gädda & ${index}`]);

/** A one-sheet workbook from XML fragments. Cell style 1 has the number format `formatCode`. */
function createWorkbook({ rowsXml, stringsXml = '', formatCode = '0', propertiesXml = '' }) {
  const relationships = ['worksheet', 'sharedStrings', 'styles'].map(
    (type) => `<Relationship Id="${type}" Type="relationships/${type}" Target="/xl/${type}.xml"/>`,
  );
  const xmlByName = {
    'xl/worksheet.xml': `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    'xl/sharedStrings.xml': `<sst>${stringsXml}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${formatCode}"/></numFmts><cellXfs><xf/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/workbook.xml': `<workbook>${propertiesXml}<sheet name="Log" r:id="worksheet"/></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
  };
  const entries = Object.entries(xmlByName).map(([name, xml]) => [name, strToU8(xml)]);
  return zipSync(Object.fromEntries(entries));
}

/** Rewrites an archive with each size after its entry's data, as LibreOffice does. */
function addDataDescriptors(bytes) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, content] of Object.entries(unzipSync(bytes))) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    entry.push(content, true);
  }
  zip.end();
  return new Uint8Array(Buffer.concat(chunks));
}

async function parseRows(bytes, reportProgress = ignoreProgress) {
  const [sheet] = await parseWorkbook(bytes, reportProgress);
  return sheet.rows;
}

async function parseCell(cellXml, parts = {}) {
  const [[cell]] = await parseRows(createWorkbook({ rowsXml: `<row>${cellXml}</row>`, ...parts }));
  return cell;
}

describe('cells', () => {
  it('joins the runs of a shared string and drops its phonetic text', async () => {
    const stringsXml = '<si><r><t>Green </t></r><r><t>shad</t></r><rPh><t>x</t></rPh></si>';
    expect(await parseCell('<c t="s"><v>0</v></c>', { stringsXml })).toBe('Green shad');
  });

  it("reads a formula's cached value", async () => {
    expect(await parseCell('<c><f>A2*2.54</f><v>91.44</v></c>')).toBe(91.44);
  });

  it('reads a formula error as an empty cell', async () => {
    expect(await parseCell('<c t="e"><v>#DIV/0!</v></c><c><v>1</v></c>')).toBe('');
  });

  it.each([
    ['dd/mm/yyyy\\ hh:mm', '2025-05-17 06:00:00'],
    ['[$-41D]d mmmm yyyy;@', '2025-05-17 06:00:00'],
    ['0.0 &quot;cm&quot;', 45794.25],
    ['[Red]#,##0.00', 45794.25],
    ['General', 45794.25],
  ])('reads a number with the format %s as %s', async (formatCode, expected) => {
    expect(await parseCell('<c s="1"><v>45794.25</v></c>', { formatCode })).toBe(expected);
  });

  it('reads dates from the 1904 epoch', async () => {
    const parts = { formatCode: 'yyyy-mm-dd', propertiesXml: '<workbookPr date1904="1"/>' };
    expect(await parseCell('<c s="1"><v>44332</v></c>', parts)).toBe('2025-05-17');
  });

  it('keeps the position of a cell after omitted rows and columns', async () => {
    const rowsXml = '<row r="3"><c r="C3"><v>7</v></c></row>';
    expect(await parseRows(createWorkbook({ rowsXml }))).toEqual([[], [], ['', '', 7]]);
  });
});

describe('a large workbook', () => {
  const rows = createRows(3000);

  it('is read whole across chunk boundaries', async () => {
    expect(await parseRows(encodeWorkbook({ Log: rows }))).toEqual(rows);
  });

  it('is read whole from an archive with data descriptors', async () => {
    expect(await parseRows(addDataDescriptors(encodeWorkbook({ Log: rows })))).toEqual(rows);
  });

  it('can be aborted within a sheet', async () => {
    let isAborted = false;
    async function abortHalfway(share) {
      isAborted ||= share > 0.4 && share < 0.6;
      if (isAborted) throw new Error('aborted');
    }
    await expect(parseRows(encodeWorkbook({ Log: rows }), abortHalfway)).rejects.toThrow('aborted');
  });

  it('is refused at the row limit, before the rest of the sheet is parsed', async () => {
    const rowsXml = `${'<row><c><v>1</v></c></row>'.repeat(IMPORT_LIMITS.rowCount + 100)}</malformed>`;
    await expect(parseRows(createWorkbook({ rowsXml }))).rejects.toMatchObject({
      reason: 'too-many-rows',
    });
  });

  it('is refused at a value past the column limit', async () => {
    await expect(parseCell('<c r="XFD1"><v>1</v></c>')).rejects.toMatchObject({
      reason: 'too-many-columns',
    });
  });
});
