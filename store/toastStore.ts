import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const toastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));
