import { openDb, type Db } from '@/db/openDb';
import type { AccountRepository, AccountState, StoredAccount } from '@/types/account';
import type { Ports } from '@/types/ports';

import { createApiClient, type ApiClient } from '../api/apiClient';
import { ApiRequestError } from '../api/ApiRequestError';
import type { Phone } from '../phone';
import { revokeSession } from './accountRequests';
import { copyOwnerData, eraseOwnerData } from './ownerData';

const SIGNED_OUT = { account: null, token: null, isAccountDeleted: false };

/** One key per account, so that no interrupted switch can pair a token with another's database. */
const getTokenKey = (account: StoredAccount) => `session-token.${account.id}`;

function listOwnedDatabaseNames(state: AccountState): string[] {
  return [state.guestDatabaseName, ...Object.values(state.databaseNamesByAccountId)];
}

export function getCurrentDatabaseName(state: AccountState): string {
  const accountDatabaseName = state.account && state.databaseNamesByAccountId[state.account.id];
  return accountDatabaseName ?? state.guestDatabaseName;
}

/**
 * A server restore can drop an account, whose address then gets a new id at the next sign-in.
 * Returns the database names with the current database moved to that id.
 */
function reassignDatabase(state: AccountState, account: StoredAccount): Record<string, string> {
  const { account: previous, token, isAccountDeleted, databaseNamesByAccountId } = state;
  const isSessionLost = token === null && !isAccountDeleted;
  if (!isSessionLost || previous?.address !== account.address) return databaseNamesByAccountId;
  const { [previous.id]: _previousName, ...otherNames } = databaseNamesByAccountId;
  return { ...otherNames, [account.id]: getCurrentDatabaseName(state) };
}

export type OwnerManager = ReturnType<typeof createOwnerManager>;

/** Keeps one database and media directory per owner, and pairs the current one with its token. */
export function createOwnerManager(ports: Ports, { getState, saveState }: AccountRepository) {
  const { apiTransport, crashes, files, secureStore } = ports;
  const openDatabases = new Map<string, Db>();
  let current: { phone: Phone; token: string | null; controller: AbortController } | undefined;

  /** Two instances on one file would each cache rows and miss the other's writes. */
  function getDb(name: string): Db {
    const db = openDatabases.get(name) ?? openDb(ports, name);
    openDatabases.set(name, db);
    return db;
  }

  function createSessionClient(token: string | null, signal: AbortSignal): ApiClient | null {
    if (!apiTransport || !token) return null;
    return createApiClient(apiTransport, {
      token,
      signal,
      onUnauthorized(code) {
        const isAccountDeleted = code === 'account-deleted';
        applyChanges({ token: null, isAccountDeleted }).catch(crashes.record);
      },
    });
  }

  /** Returns the same object until the database or token changes, which cancels its requests. */
  function getPhone(): Phone {
    const { token } = getState();
    const db = getDb(getCurrentDatabaseName(getState()));
    if (current?.phone.db !== db || current.token !== token) {
      current?.controller.abort();
      const controller = new AbortController();
      const api = createSessionClient(token, controller.signal);
      current = { phone: { ...ports, db, api }, token, controller };
    }
    return current.phone;
  }

  async function eraseDiscardedData(): Promise<void> {
    for (const name of getState().discardedDatabaseNames) {
      await eraseOwnerData(files, getDb(name));
      const remainingNames = getState().discardedDatabaseNames.filter((other) => other !== name);
      await saveState({ discardedDatabaseNames: remainingNames });
    }
  }

  /** Persists `changes` first, then erases the token and the databases that they left unused. */
  async function applyChanges(changes: Partial<AccountState>): Promise<void> {
    const previous = getState();
    const next = { ...previous, ...changes };
    const ownedNames = listOwnedDatabaseNames(next);
    const discardedDatabaseNames = [
      ...previous.discardedDatabaseNames,
      ...listOwnedDatabaseNames(previous).filter((name) => !ownedNames.includes(name)),
    ];
    current?.controller.abort();
    await saveState({ ...changes, discardedDatabaseNames });

    const isTokenKeyReused = next.token !== null && next.account?.id === previous.account?.id;
    if (previous.account && !isTokenKeyReused) {
      await secureStore.deleteItem(getTokenKey(previous.account));
    }
    await eraseDiscardedData();
  }

  return {
    getPhone,

    /** Call once at start, after the repository has loaded. */
    async restoreSession(): Promise<void> {
      const { account } = getState();
      if (account) await saveState({ token: await secureStore.getItem(getTokenKey(account)) });
      await eraseDiscardedData();
    },

    /** Without `adoptGuestData`, the local-only log stays on the phone and returns at sign-out. */
    async signIn(
      { account, token }: { account: StoredAccount; token: string },
      { adoptGuestData }: { adoptGuestData: boolean },
    ): Promise<void> {
      const { guestDatabaseName } = getState();
      const databaseNamesByAccountId = reassignDatabase(getState(), account);
      const existingName = databaseNamesByAccountId[account.id];
      if (adoptGuestData && existingName) {
        await copyOwnerData(files, getDb(guestDatabaseName), getDb(existingName));
      }
      const databaseName = existingName ?? (adoptGuestData ? guestDatabaseName : ports.newId());
      await secureStore.setItem(getTokenKey(account), token);
      await applyChanges({
        account,
        token,
        isAccountDeleted: false,
        guestDatabaseName: adoptGuestData ? ports.newId() : guestDatabaseName,
        databaseNamesByAccountId: { ...databaseNamesByAccountId, [account.id]: databaseName },
      });
    },

    /** With `keepData`, the account's database stays on the phone until it signs in again. */
    async signOut({ keepData }: { keepData: boolean }): Promise<void> {
      const { account, token, databaseNamesByAccountId } = getState();
      if (!account) return;
      const remainingNames = { ...databaseNamesByAccountId };
      if (!keepData) delete remainingNames[account.id];
      await applyChanges({ ...SIGNED_OUT, databaseNamesByAccountId: remainingNames });
      if (!apiTransport || !token) return;
      await revokeSession(createApiClient(apiTransport, { token })).catch((error: unknown) => {
        // Sign-out works offline: the only copy of the token is gone, and the session will expire.
        if (!(error instanceof ApiRequestError)) throw error;
      });
    },

    /** Erases the data of every owner, including what signed-out accounts kept on the phone. */
    wipeDevice(): Promise<void> {
      const guestDatabaseName = ports.newId();
      return applyChanges({ ...SIGNED_OUT, guestDatabaseName, databaseNamesByAccountId: {} });
    },
  };
}
