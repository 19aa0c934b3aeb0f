import type { Cell } from '@/types/transfer';

import { LIMITS } from '../../records/limits';

/** Placeholders for a missing value, and spreadsheet errors such as `#DIV/0!`. */
const MISSING_VALUE = /^(?:[-–—?]+|n\/?a|n\.a\.|nan|null|k\.a\.|#n\/a|#[a-z/0]+[!?])$/i;
/** Text that a spreadsheet would evaluate, after any number of escaping apostrophes. */
const FORMULA_START = /^'*[=+\-@\t\r\n]/;

/** The cell as one trimmed line. A placeholder for a missing value gives `''`. */
export function readCellText(cell: Cell | undefined): string {
  if (cell === undefined || cell === '') return '';
  if (typeof cell === 'number') return String(cell);
  const text = unescapeFormula(cell)
    .replace(/[\s\0]+/g, ' ')
    .trim();
  return MISSING_VALUE.test(text) ? '' : text;
}

export function isEmptyRow(cells: readonly Cell[]): boolean {
  return cells.every((cell) => typeof cell === 'string' && cell.trim() === '');
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

export const truncateName = (name: string) => truncateText(name, LIMITS.nameChars);
export const truncateNotes = (notes: string) => truncateText(notes, LIMITS.notesChars);
