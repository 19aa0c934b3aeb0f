import { PALETTES } from '@/constants/theme';
import { BANDS } from '@/types/bite';
import type { BiteSummary } from '@/types/widget';

type HexColor = `#${string}`;
type ColorRole =
  'background' | 'text' | 'soft' | 'track' | 'bar' | 'accent' | 'band' | 'window' | 'status';

/** 60%, which keeps a contrast of 3:1 for the bars outside a window. */
const BAR_ALPHA = '99';

export type WidgetColors = Record<ColorRole, HexColor>;
export type WidgetTheme = keyof typeof PALETTES;

/** A stale `summary` turns every color grey except that of its status text. */
export function getWidgetColors(theme: WidgetTheme, summary: BiteSummary | null): WidgetColors {
  const { panel, text, soft, hairline, accent, good, fair } = PALETTES[theme].normal;
  const bandColors = { poor: soft, fair, good, prime: accent };
  const stateColors = summary?.isStale
    ? { text: soft, accent: soft, band: soft, window: soft, status: fair }
    : {
        text,
        accent,
        band: bandColors[summary?.band ?? 'poor'],
        window: summary?.hasWindow ? accent : text,
        status: soft,
      };
  return {
    background: panel,
    soft,
    track: hairline,
    bar: soft + BAR_ALPHA,
    ...stateColors,
  } as WidgetColors;
}

export interface BandBar {
  height: number;
  isFilled: boolean;
}

/** One to four filled bars, so that a band never depends on color alone. */
export function listBandBars(summary: BiteSummary | null): BandBar[] {
  if (!summary) return [];
  return BANDS.map((_, index) => ({
    height: 5 + 3 * index,
    isFilled: index <= BANDS.indexOf(summary.band),
  }));
}
