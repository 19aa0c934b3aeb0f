// Each directory under test/fixtures/storage holds what one schema version wrote to a phone.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';

import { schema } from '@/db/schema';
import { countPushableRecords } from '@/db/sync/pendingRecords';
import { sqliteIn } from '@/dev/node/sqliteIn';
import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import { restoreCatchDraft } from '@/services/log/catchDrafts';
import { loadMediaBytes } from '@/services/mediaFiles';
import { restoreBackup } from '@/services/transfer/restoreBackup';
import { FISH_IDS, LURE_IDS, RETRIEVE_IDS } from '@/types/guideIds';
import { JURISDICTION_IDS } from '@/types/jurisdiction';
import { REGION_IDS } from '@/types/region';
import { ignoreProgress } from '@/utils/progress';

import { createTestPhone } from '../support/createTestPhone';
import { listSorted, openContent } from '../transfer/support';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures/storage');
const VERSION_NAMES = readdirSync(FIXTURE_DIRECTORY);
const STORABLE_IDS = { FISH_IDS, LURE_IDS, RETRIEVE_IDS, JURISDICTION_IDS, REGION_IDS };
const STRUCTURE_QUERY = `
  select m.name, c.name from sqlite_master m, pragma_table_info(m.name) c where m.type = 'table'
  union select m.name, c.seqno || c.name from sqlite_master m, pragma_index_info(m.name) c
  order by 1, 2`;

/** Opens a phone on a database file that `dumpSql` has filled. */
async function openDump(dumpSql) {
  const directory = mkdtempSync(path.join(tmpdir(), 'evenrise-'));
  const filePath = path.join(directory, 'guest.db');
  onTestFinished(() => rmSync(directory, { recursive: true }));
  new Sqlite(filePath).exec(`begin; ${dumpSql} commit;`).close();
  const phone = createTestPhone({ openDatabase: sqliteIn(directory) });
  // The first query waits for the adapter to create or migrate the schema.
  await listSorted(phone, 'spots');
  const sqlite = new Sqlite(filePath);
  const structure = sqlite.prepare(STRUCTURE_QUERY).raw().all();
  sqlite.close();
  return { phone, structure };
}

it('has a fixture of the current schema version', () => {
  expect(VERSION_NAMES).toContain(`v${schema.version}`);
});

describe.each(VERSION_NAMES)('data stored by %s', (versionName) => {
  const readFixture = (name) => readFileSync(path.join(FIXTURE_DIRECTORY, versionName, name));
  const expected = JSON.parse(readFixture('expected.json'));
  const openDatabaseFixture = () => openDump(readFixture('database.sql').toString());

  async function readRecordsByKind(phone) {
    const recordsByKind = {};
    for (const kind of Object.keys(expected.records)) {
      recordsByKind[kind] = await listSorted(phone, kind);
    }
    return recordsByKind;
  }

  async function restoreBackupFixture() {
    const phone = createTestPhone();
    const { backup } = await openContent(phone, readFixture('backup.tar'));
    await restoreBackup(phone, backup, { includeDeleted: false }, ignoreProgress);
    return phone;
  }

  it('is migrated to the tables and indexes of a new database', async () => {
    const [migrated, created] = [await openDatabaseFixture(), await openDump('')];
    const message = 'A schema change needs a new version and a migration in db/schema.ts';
    expect(migrated.structure, message).toEqual(created.structure);
  });

  it('opens with every record', async () => {
    const { phone } = await openDatabaseFixture();
    expect(await readRecordsByKind(phone)).toMatchObject(expected.records);
  });

  it('keeps its unsynced edits and deletes pending', async () => {
    const { phone } = await openDatabaseFixture();
    expect(await countPushableRecords(phone.db)).toBe(expected.pendingRecordCount);
  });

  it('keeps its catch draft', async () => {
    const { phone } = await openDatabaseFixture();
    expect(await restoreCatchDraft(phone.db, {}, 'metric')).toMatchObject(expected.catchDraft);
  });

  it.each(Object.keys(expected.records))('has %s that validate without losing a field', (kind) => {
    expect(expected.records[kind]).not.toEqual([]);
    for (const { id: _id, updatedAt: _updatedAt, ...fields } of expected.records[kind]) {
      expect(RECORD_SCHEMAS[kind].parse(fields)).toMatchObject(fields);
    }
  });

  it.each(Object.entries(expected.storableIds))('can name only ids still in %s', (name, ids) => {
    expect(STORABLE_IDS[name]).toEqual(expect.arrayContaining(ids));
  });

  it('restores every record from its backup', async () => {
    expect(await readRecordsByKind(await restoreBackupFixture())).toMatchObject(expected.records);
  });

  it('restores every file from its backup', async () => {
    const phone = await restoreBackupFixture();
    expect(expected.base64ByMediaKey).not.toEqual({});
    for (const [mediaKey, base64] of Object.entries(expected.base64ByMediaKey)) {
      expect(Buffer.from(await loadMediaBytes(phone, mediaKey)).toString('base64')).toBe(base64);
    }
  });
});
