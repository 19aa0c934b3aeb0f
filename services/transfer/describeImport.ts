// The wording of an import's questions and problems, for the screens and the command line.
import type { TFunction } from 'i18next';

import { MB } from '@/domain/api/limits';
import type { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import { IMPORT_LIMITS } from '@/domain/transfer/limits';
import type { ImportProblem, Question } from '@/types/transfer';

const MAX_QUOTED_CHARS = 60;

export function describeRefusal(t: TFunction, { reason, rowNumber }: FileRefusedError): string {
  return t(`transfer.refusal.${reason}`, {
    row: rowNumber,
    megabytes: IMPORT_LIMITS.fileBytes / MB,
    rows: IMPORT_LIMITS.rowCount,
    columns: IMPORT_LIMITS.columnCount,
  });
}

export function describeProblem(
  t: TFunction,
  { code, sheetName, rowNumber, text }: ImportProblem,
): string {
  const quotedText = text.length > MAX_QUOTED_CHARS ? `${text.slice(0, MAX_QUOTED_CHARS)}…` : text;
  const message = t(`transfer.problem.${code}`, { row: rowNumber, text: quotedText });
  return sheetName === null ? message : t('transfer.inSheet', { sheet: sheetName, message });
}

export function describeQuestion(t: TFunction, { kind, subject, example }: Question): string {
  if (kind === 'missingSpecies' && subject !== '') {
    return t('transfer.inSheet', {
      sheet: subject,
      message: t('transfer.question.missingSpecies'),
    });
  }
  return t(`transfer.question.${kind === 'unknownSpecies' ? 'species' : kind}`, {
    subject,
    example,
  });
}
