import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { reasonOf } from '@/server/reasonOf';

const DEVELOPMENT_DATABASE = 'evenrise_dev';
const LINUX_SOCKETS = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

export class PostgresUnavailable extends Error {
  constructor(cause: unknown) {
    super(
      `PostgreSQL cannot be used: ${reasonOf(cause)}\n` +
        'Start it, or give the address of a server on which you may create databases:\n' +
        '  export DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/evenrise_dev',
    );
  }
}

/** A database on the server that DATABASE_URL names, or else on the one that psql would find. */
function urlOf(name: string): string {
  const given = process.env.DATABASE_URL;
  if (given) return given.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const hasSocket = existsSync(`${LINUX_SOCKETS}/.s.PGSQL.${process.env.PGPORT || 5432}`);
  const host = process.env.PGHOST || (hasSocket ? LINUX_SOCKETS : 'localhost');
  const user = process.env.PGUSER || userInfo().username;
  return `postgresql:///${name}?${new URLSearchParams({ host, user })}`;
}

async function run(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function administer(statement: string): Promise<void> {
  return run(urlOf('postgres'), statement).catch((error: unknown) => {
    throw new PostgresUnavailable(error);
  });
}

/** The address of the database that development keeps between runs, which is made if need be. */
export async function developmentDatabase(): Promise<string> {
  const url = process.env.DATABASE_URL || urlOf(DEVELOPMENT_DATABASE);
  try {
    await run(url, 'select 1');
  } catch (error) {
    const isMissing = error instanceof DatabaseError && error.code === NO_SUCH_DATABASE;
    if (!isMissing) throw new PostgresUnavailable(error);
    const { database = DEVELOPMENT_DATABASE } = new Client(url);
    await administer(`create database ${escapeIdentifier(database)}`);
  }
  return url;
}

/** A new, empty database under a random name. */
export async function scratchDatabase() {
  const name = `evenrise_scratch_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  // Nothing in it has to survive a power cut, so commits need not wait for the disk.
  await administer(`alter database ${name} set synchronous_commit = off`);
  return { url: urlOf(name), drop: () => administer(`drop database ${name} with (force)`) };
}
