import { useStore } from 'zustand';

import { toastStore, type Toast } from '@/store/toastStore';

export function useToast(): Toast | null {
  return useStore(toastStore, (state) => state.toast);
}

/** `null` clears the present one. */
export function showToast(toast: Toast | null): void {
  toastStore.setState({ toast });
}
