import { useStore } from 'zustand';

import { accountStore } from '@/store/accountStore';
import type { AccountState } from '@/types/account';

import { usePhone } from './usePhone';

/** `expired` and `deleted` follow a 401: the account's data is still open, but `phone.api` is null. */
export type AccountStatus = 'local-only' | 'signed-in' | 'expired' | 'deleted';

function getAccountStatus({ account, token, isAccountDeleted }: AccountState): AccountStatus {
  if (!account) return 'local-only';
  if (token) return 'signed-in';
  return isAccountDeleted ? 'deleted' : 'expired';
}

export function useAccount() {
  return {
    account: useStore(accountStore, (state) => state.account),
    status: useStore(accountStore, getAccountStatus),
    /** `false` in a build without an API address. */
    canSignIn: usePhone().apiTransport !== null,
  };
}
