import type { DateOrder } from '@/types/transfer';
import { forEachWithProgress, type ReportProgress } from '@/utils/progress';
import { DAY_MS } from '@/utils/time';

import { parseDate } from '../cells/parseDate';
import type { ImportReport } from '../createImportReport';
import type { ImportDefaults } from '../ImportContext';
import type { TableRow } from './findTable';

const ORDER_DEPENDENT_DATE = /^\D*(\d{1,2}[-/. ]+\d{1,2}[-/. ]+\d{2,4}|\d{6}\b)/;

/** The orders that people use with the separator in `dateText`. */
function listCustomaryOrders(dateText: string): DateOrder[] {
  if (dateText.includes('.')) return ['dmy'];
  return dateText.includes('/') ? ['dmy', 'mdy'] : ['dmy', 'mdy', 'ymd'];
}

/** Chooses the order that makes the most dates valid, and asks if that leaves a real choice. */
export async function chooseDateOrder(
  rows: TableRow[],
  getDateText: (row: TableRow) => string,
  { now, units }: ImportDefaults,
  report: ImportReport,
  reportProgress: ReportProgress,
): Promise<DateOrder> {
  const allOrders: DateOrder[] =
    units === 'imperial' ? ['mdy', 'dmy', 'ymd'] : ['dmy', 'mdy', 'ymd'];
  const validCounts = { dmy: 0, mdy: 0, ymd: 0 };
  const dateTexts = new Set<string>();
  await forEachWithProgress(rows, reportProgress, (row) => {
    const dateText = ORDER_DEPENDENT_DATE.exec(getDateText(row))?.[1];
    if (dateText === undefined || dateTexts.has(dateText)) return;
    dateTexts.add(dateText);
    for (const order of allOrders) {
      if ((parseDate(dateText, order)?.dayMs ?? Infinity) <= now + DAY_MS) validCounts[order]++;
    }
  });

  const bestCount = Math.max(...Object.values(validCounts));
  const bestOrders = allOrders.filter((order) => validCounts[order] === bestCount);
  const [firstDateText = ''] = dateTexts;
  const options = bestOrders.filter((order) => listCustomaryOrders(firstDateText).includes(order));
  const example = [...dateTexts].find(
    (text) => new Set(options.map((order) => parseDate(text, order)?.dayMs)).size > 1,
  );
  const answer =
    example &&
    report.askQuestion({ kind: 'dateOrder', subject: '', example, options, answer: null });
  return answer || (options[0] ?? bestOrders[0] ?? 'dmy');
}
