import type { ReactNode } from 'react';

import type { Palette } from '@/constants/theme';
import { PaletteContext, usePalette } from '@/hooks/useTheme';
import { remembered } from '@/utils/remembered';

const greyOf = remembered((palette: Palette): Palette => {
  const { soft, raised } = palette;
  return { ...palette, text: soft, accent: soft, good: soft, fair: soft, accentTint: raised };
});

/** Takes the colour out of stale readings. Fading them instead would make them hard to read. */
export function Greyed({ when, children }: { when: boolean; children: ReactNode }) {
  const palette = usePalette();
  return <PaletteContext value={when ? greyOf(palette) : palette}>{children}</PaletteContext>;
}
