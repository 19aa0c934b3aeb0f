import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import { SECOND_MS } from '@/utils/time';

import type { Log } from '../log';
import { migrate } from '../migrations/migrate';
import type { Database, Tables } from './tables';

/** Connects to PostgreSQL and brings its schema up to date. `destroy()` disconnects. */
export async function openDatabase(url: string, log: Log): Promise<Database> {
  // Every bigint here is a time in milliseconds or a size, so far below 2^53.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 10 * SECOND_MS,
    // A process that hangs must not keep an account's lock from the others.
    idle_in_transaction_session_timeout: 60 * SECOND_MS,
    types: parsers,
  });
  // A broken connection ends the process unless both the pool and the client have a listener.
  const onLost = (err: Error) => log.warn({ err }, 'A database connection was lost');
  pool.on('error', onLost).on('connect', (client) => client.on('error', onLost));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
