import type { ColumnType, Generated, Kysely } from 'kysely';

import type { Channel } from '@/domain/api/addresses';
import type { MediaType } from '@/domain/api/media';
import type { SyncRecord } from '@/domain/api/sync';
import type { Language } from '@/types/language';
import type { Instant } from '@/types/measures';
import type { WaterMode } from '@/types/water';

/** Written as JSON text and read back parsed. */
type Json<Value> = ColumnType<Value, string | null, string | null>;

export interface Tables {
  accounts: {
    id: Generated<string>;
    channel: Channel;
    address: string;
    language: Language;
    mode: WaterMode;
    created_at: Instant;
    last_changed_at: Generated<number>;
    record_bytes: Generated<number>;
  };
  sessions: { token_hash: string; account_id: string | null; used_at: Instant };
  codes: {
    id: string;
    purpose: 'sign-in' | 'deletion';
    channel: Channel;
    address: string;
    digits: number;
    code_hash: string;
    tries: Generated<number>;
    expires_at: Instant;
  };
  code_failures: { address_hash: string; in_a_row: Generated<number>; tried_at: Instant };
  rate_counts: { key: string; used: number; resets_at: Instant };
  records: {
    account_id: string;
    id: string;
    kind: string;
    updated_at: Instant;
    edit_id: string;
    deleted_at: Instant | null;
    fields: Json<SyncRecord['fields']>;
    bytes: number;
    changed_at: number;
  };
  media: {
    account_id: string;
    key: string;
    type: MediaType;
    bytes: number;
    sha256: string;
    stored_at: Instant;
  };
  media_holds: { account_id: string; record_id: string; key: string; released_at: Instant | null };
  media_purges: { account_id: string };
  sync_epoch: { is_singleton: Generated<boolean>; nonce: Generated<string> };
  upstream_cache: {
    key: string;
    value: Json<unknown>;
    fetched_at: Instant | null;
    refresh_at: Instant;
    discard_at: Instant;
    claimed_until: Date | null;
  };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
