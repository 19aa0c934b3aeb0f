import { loadAsync } from 'expo-font';

import { FONTS } from '@/constants/theme';

/** Loads the fonts that a phone build embeds through app.config.ts. */
export function loadBrowserFonts(): Promise<void> {
  return loadAsync({
    [FONTS.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
    [FONTS.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
    [FONTS.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
  });
}
