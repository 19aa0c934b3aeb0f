import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { INITIAL_ACCOUNT_STATE, type AccountRepository, type AccountState } from '@/types/account';

export const accountStore = create<AccountState>()(
  persist(() => INITIAL_ACCOUNT_STATE, {
    name: 'account',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (state) => ({ ...state, token: null }),
    skipHydration: true,
  }),
);

export const accountRepository: AccountRepository = {
  getState: accountStore.getState,
  async saveState(changes) {
    // The persist middleware makes setState return the promise of the storage write.
    await accountStore.setState(changes);
  },
};
