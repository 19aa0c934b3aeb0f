import { useStore } from 'zustand';

import { settingsStore, type Settings } from '@/store/settingsStore';

export type { Settings };

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(settingsStore, (settings) => settings[key]);
}

export function changeSettings(changes: Partial<Settings>): void {
  settingsStore.setState(changes);
}
