import type { Language } from './language';
import type { WaterMode } from './water';

/** Encrypted storage for the session token. A `key` matches `/^[\w.-]+$/`. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface StoredAccount {
  id: string;
  /** An e-mail address or an E.164 phone number. */
  address: string;
  /** The values that this phone last exchanged with the server. */
  settings: { language: Language; mode: WaterMode };
}

/** The current owner, and the database of every owner that has data on this phone. */
export interface AccountState {
  /** `null` for a local-only user. */
  account: StoredAccount | null;
  /** Persisted only in the secure store. `null` with an `account` means that a 401 ended the session. */
  token: string | null;
  isAccountDeleted: boolean;
  guestDatabaseName: string;
  databaseNamesByAccountId: Record<string, string>;
  /** Databases that have no owner any more. An interrupted erase resumes at the next start. */
  discardedDatabaseNames: string[];
}

export interface AccountRepository {
  getState(): AccountState;
  /** Applies `changes` synchronously, and resolves once they are persisted. */
  saveState(changes: Partial<AccountState>): Promise<void>;
}

export const INITIAL_ACCOUNT_STATE: AccountState = {
  account: null,
  token: null,
  isAccountDeleted: false,
  guestDatabaseName: 'guest',
  databaseNamesByAccountId: {},
  discardedDatabaseNames: [],
};
