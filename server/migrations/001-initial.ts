import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      channel text not null,
      address text not null unique,
      language text not null,
      mode text not null,
      created_at bigint not null,
      last_changed_at bigint not null default 1,
      record_bytes bigint not null default 0
    );

    -- A session outlives its account, so that other phones can be told why they are signed out.
    create table sessions (
      token_hash text primary key,
      account_id uuid references accounts on delete set null,
      used_at bigint not null
    );
    create index on sessions (account_id);

    create table codes (
      id uuid primary key,
      purpose text not null,
      channel text not null,
      address text not null,
      digits integer not null,
      code_hash text not null,
      tries integer not null default 0,
      expires_at bigint not null
    );

    create table code_failures (
      address_hash text primary key,
      in_a_row integer not null default 0,
      tried_at bigint not null
    );

    create table rate_counts (
      key text primary key,
      used integer not null,
      resets_at bigint not null
    );

    -- Fields are json, since jsonb refuses text that holds U+0000 or half an emoji.
    create table records (
      account_id uuid not null references accounts on delete cascade,
      id uuid not null,
      kind text not null,
      updated_at bigint not null,
      edit_id text not null,
      deleted_at bigint,
      fields json,
      bytes integer not null,
      changed_at bigint not null,
      primary key (account_id, id),
      unique (account_id, changed_at)
    );

    create table media (
      account_id uuid not null references accounts on delete cascade,
      key uuid not null,
      type text not null,
      bytes integer not null,
      sha256 text not null,
      stored_at bigint not null,
      primary key (account_id, key)
    );

    -- Which record names, or once named, which file. Either of the two may arrive first.
    create table media_holds (
      account_id uuid not null references accounts on delete cascade,
      record_id uuid not null,
      key uuid not null,
      released_at bigint,
      primary key (account_id, record_id, key)
    );
    create index on media_holds (account_id, key);
    create index on media_holds (released_at) where released_at is not null;

    create table media_purges (account_id uuid primary key);

    create table upstream_cache (
      key text primary key,
      value json,
      fetched_at bigint,
      refresh_at bigint not null,
      discard_at bigint not null,
      claimed_until timestamptz
    );
  `.execute(db);
}
