import { randomUUID } from 'node:crypto';

import { listRecords } from '@/db/readRecords';
import { NO_CHOICES, previewImport } from '@/domain/transfer/previewImport';
import { CATALOG } from '@/services/transfer/catalog';
import { commitImport } from '@/services/transfer/commitImport';
import { openImportFile } from '@/services/transfer/openImportFile';
import { parseImportFile } from '@/services/transfer/parseImportFile';
import { wallClock } from '@/utils/localTime';
import { ignoreProgress } from '@/utils/progress';

const DEFAULTS = {
  now: Date.parse('2026-10-13T12:00Z'),
  timeZone: 'Europe/Stockholm',
  units: 'metric',
  mode: 'freshwater',
};
const NO_RECORDS = { spots: [], trips: [], catches: [], lures: [] };

/** `content` is bytes, text, or an array of lines. */
function encodeContent(content) {
  return content instanceof Uint8Array
    ? content
    : new TextEncoder().encode([content].flat().join('\n'));
}

export const formatLocalTime = (at, timeZone) => wallClock(at, timeZone).toISOString().slice(0, 16);

/** Previews `content` against an empty log, without a database. */
export async function previewContent(content, choices = {}) {
  const bytes = encodeContent(content);
  const source = await parseImportFile(
    async (offset, length) => bytes.slice(offset, offset + length),
    ignoreProgress,
  );
  const context = { ...DEFAULTS, catalog: CATALOG, existing: NO_RECORDS };
  const preview = await previewImport(
    source,
    { ...NO_CHOICES, ...choices },
    context,
    ignoreProgress,
  );
  const { catches, trips, spots } = preview.plan;
  return {
    ...preview,
    spots,
    trips: trips.map(({ id, fields }) => ({ id, ...fields })),
    catches: catches.map(({ id, fields }) => ({
      id,
      ...fields,
      localTime: formatLocalTime(fields.caughtAt, fields.timeZone),
    })),
  };
}

export async function openContent(phone, content) {
  const path = `picked/${randomUUID()}`;
  await phone.files.writeBytes(path, encodeContent(content));
  return openImportFile(
    phone,
    { uri: await phone.files.findUri(path), name: 'log.csv' },
    DEFAULTS,
    ignoreProgress,
  );
}

export async function importContent(phone, content, reportProgress = ignoreProgress) {
  const { fileName, preview } = await openContent(phone, content);
  return commitImport(phone.db, fileName, preview.plan, reportProgress);
}

export async function collectBytes(chunks) {
  const parts = [];
  for await (const chunk of chunks) parts.push(chunk);
  return new Uint8Array(Buffer.concat(parts));
}

export async function listSorted({ db }, kind) {
  return (await listRecords(db, kind)).sort((a, b) => a.id.localeCompare(b.id));
}
