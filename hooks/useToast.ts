import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { toastStore, type Toast } from '@/store/toastStore';
import { SECOND_MS } from '@/utils/time';

export function useToast(): Toast | null {
  return useStore(toastStore, (state) => state.toast);
}

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows and announces `toast` for a fixed time, across navigation. `null` clears it. */
export function showToast(toast: Toast | null): void {
  clearTimeout(dismissTimer);
  toastStore.setState({ toast });
  if (!toast) return;
  AccessibilityInfo.announceForAccessibility(toast.message);
  const seconds = toast.action || toast.isError ? 10 : 4;
  dismissTimer = setTimeout(() => showToast(null), seconds * SECOND_MS);
}
