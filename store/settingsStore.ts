import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_NOTIFICATION_SETTINGS } from '@/constants/notifications';
import type { StoredWaterObservation } from '@/types/advice';
import type { FishId } from '@/types/guideIds';
import { LANGUAGES, type Language } from '@/types/language';
import type { UnitSystem } from '@/types/measures';
import type { NotificationSettings } from '@/types/notifications';
import type { WaterMode } from '@/types/water';

export interface Settings {
  onboarded: boolean;
  language: Language;
  units: UnitSystem;
  theme: 'system' | 'daylight' | 'night';
  contrast: 'system' | 'normal' | 'high';
  motion: 'system' | 'full' | 'reduced';
  notifications: NotificationSettings;
  mode: WaterMode;
  /** Each mode keeps its own target and spot, so switching back loses neither. */
  targets: Record<WaterMode, FishId>;
  spotIds: Record<WaterMode, string | null>;
  /** The store's last answer, so that Pro works offline and from the first frame. */
  isPro: boolean;
  /** The clarity and ice that the user last reported, by spot id. */
  waterObservations: Record<string, StoredWaterObservation>;
  /** The ids of the checked items of every shopping list. */
  checkedShoppingItemIds: string[];
}

function deviceLanguage(): Language {
  const codes = getLocales().map(({ languageCode }) =>
    languageCode === 'no' || languageCode === 'nn' ? 'nb' : languageCode,
  );
  return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

export const settingsStore = create<Settings>()(
  persist(
    (): Settings => ({
      onboarded: false,
      language: deviceLanguage(),
      units: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
      theme: 'system',
      contrast: 'system',
      motion: 'system',
      notifications: DEFAULT_NOTIFICATION_SETTINGS,
      mode: 'freshwater',
      targets: { freshwater: 'pike', marine: 'cod' },
      spotIds: { freshwater: null, marine: null },
      isPro: false,
      waterObservations: {},
      checkedShoppingItemIds: [],
    }),
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
