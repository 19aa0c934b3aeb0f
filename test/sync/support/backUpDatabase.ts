import { sql } from 'kysely';

/** A table comes after those that it references. */
const TABLE_NAMES = ['sync_epoch', 'accounts', 'sessions', 'records', 'media', 'media_holds'];

/** Copies the rows, as `pg_dump` does. The returned function loads them into emptied tables. */
export async function backUpDatabase(db) {
  const jsonByTable = new Map();
  for (const name of TABLE_NAMES) {
    const rows = await db.selectFrom(name).selectAll().execute();
    jsonByTable.set(sql.table(name), JSON.stringify(rows));
  }
  return async function restoreRows() {
    await sql`truncate ${sql.join([...jsonByTable.keys()])}`.execute(db);
    for (const [table, json] of jsonByTable) {
      const rows = sql`json_populate_recordset(null::${table}, ${json})`;
      await sql`insert into ${table} select * from ${rows}`.execute(db);
    }
  };
}
