import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { PALETTES, type Palette } from '@/constants/theme';
import { systemStore } from '@/store/systemStore';
import { createContext, use } from 'react';

import { useSetting } from './useSettings';

export const PaletteContext = createContext<Palette>(PALETTES.night.normal);

/** The palette that settings and the system ask for. The app's root puts it in the context. */
export function useWantedPalette(): Palette {
  const theme = useSetting('theme');
  const contrast = useSetting('contrast');
  const systemTheme = useColorScheme() === 'light' ? 'daylight' : 'night';
  const systemContrast = useStore(systemStore, (needs) => (needs.highContrast ? 'high' : 'normal'));
  return PALETTES[theme === 'system' ? systemTheme : theme][
    contrast === 'system' ? systemContrast : contrast
  ];
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useReducedMotion(): boolean {
  const motion = useSetting('motion');
  const systemAsks = useStore(systemStore, (needs) => needs.reducedMotion);
  return motion === 'system' ? systemAsks : motion === 'reduced';
}

/** Makes a hook that gives a style sheet for the present palette, built once per palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  function sheetFor(palette: Palette): Styles {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  }
  return function useStyles(): Styles {
    return sheetFor(usePalette());
  };
}
