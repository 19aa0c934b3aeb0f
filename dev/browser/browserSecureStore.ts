import type { SecureStore } from '@/types/account';

/** Browsers have no keychain, so the token is kept unencrypted in `localStorage`. */
export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
