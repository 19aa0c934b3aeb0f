import { strToU8, zipSync } from 'fflate';

/** `{ serial }` is a number with a date format, as Excel stores dates and times. */
export type WorkbookCell = string | number | { serial: number };

function encodeCell(cell: WorkbookCell, reference: string): string {
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') return `<c r="${reference}" s="1"><v>${cell.serial}</v></c>`;
  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${reference}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function encodeSheet(rows: WorkbookCell[][]): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) =>
      encodeCell(cell, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** A minimal XLSX file of up to 26 columns, for tests and benchmarks. */
export function encodeWorkbook(
  rowsBySheetName: Record<string, WorkbookCell[][]>,
): Uint8Array<ArrayBuffer> {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    name,
    rows,
    id: index + 1,
  }));
  const relationshipType = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheetElements = sheets.map(
    ({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relationships = sheets.map(
    ({ id }) =>
      `<Relationship Id="rId${id}" Type="${relationshipType}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  relationships.push(
    `<Relationship Id="rId0" Type="${relationshipType}/styles" Target="styles.xml"/>`,
  );
  const xmlByPath = {
    'xl/workbook.xml': `<workbook><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      sheets.map(({ rows, id }) => [`xl/worksheets/sheet${id}.xml`, encodeSheet(rows)]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(xmlByPath).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
