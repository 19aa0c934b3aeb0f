import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create unlogged table sync_epoch (
      is_singleton boolean primary key default true check (is_singleton),
      nonce uuid not null default gen_random_uuid()
    );
  `.execute(db);
}
