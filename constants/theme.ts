const PLATE = { paper: '#F4EFE2', ink: '#16263A', softInk: '#3A4E60' };

const night = {
  ...PLATE,
  isDark: true,
  page: '#08131F',
  panel: '#0F1E30',
  raised: '#172B43',
  hairline: '#24405A',
  /** The unfilled part of a meter. High contrast keeps it faint, so that the fill stands out. */
  track: '#24405A',
  text: '#F0F6FC',
  soft: '#A9C0D4',
  accent: '#19D9B1',
  onAccent: '#04211B',
  accentTint: '#0F323C',
  good: '#7DBBFF',
  fair: '#F7B546',
  fairTint: '#2A2619',
  error: '#FFA49B',
  errorTint: '#2E1D26',
  scrim: 'rgba(2, 7, 13, 0.72)',
};

export type Palette = typeof night;

const daylight: Palette = {
  ...PLATE,
  isDark: false,
  page: '#F3F5F4',
  panel: '#FFFFFF',
  raised: '#E6ECEE',
  hairline: '#C3CFD6',
  track: '#C3CFD6',
  text: '#0B1B2B',
  soft: '#3A4E60',
  accent: '#005646',
  onAccent: '#FFFFFF',
  accentTint: '#DDF3EC',
  good: '#0F4C94',
  fair: '#6E4400',
  fairTint: '#FCF0D8',
  error: '#8F1D14',
  errorTint: '#FCEAE7',
  scrim: 'rgba(11, 27, 43, 0.5)',
};

export const PALETTES = {
  night: {
    normal: night,
    high: {
      ...night,
      page: '#000000',
      panel: '#050D17',
      hairline: '#8FAAC2',
      text: '#FFFFFF',
      soft: '#E2EDF6',
      accent: '#5CFFDB',
      good: '#ABD3FF',
      fair: '#FFD07A',
      error: '#FFC5BF',
    },
  },
  daylight: {
    normal: daylight,
    high: {
      ...daylight,
      page: '#FFFFFF',
      hairline: '#3A4E60',
      text: '#000000',
      soft: '#14232F',
      accent: '#00382D',
      good: '#082F5E',
      fair: '#482C00',
      error: '#660F08',
    },
  },
} satisfies Record<string, Record<string, Palette>>;

/** Colours that text and icons may take. */
export type Tone = keyof Pick<
  Palette,
  'text' | 'soft' | 'accent' | 'onAccent' | 'good' | 'fair' | 'error' | 'ink' | 'softInk' | 'paper'
>;

export const GUTTER = 16;
export const GAP = 10;
export const PANEL_PADDING = 14;
export const RADIUS = 10;
export const SMALL_RADIUS = 7;
export const TOUCH = 44;

/** Each is both a font's file name, which Android uses, and its PostScript name, which iOS uses. */
export const FONTS = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

/** On iOS, SVG text takes the regular face of a family unless it names the weight too. */
export const SVG_FONT_PROPS = {
  semibold: { fontFamily: FONTS.semibold, fontWeight: '600' },
  bold: { fontFamily: FONTS.bold, fontWeight: '700' },
};

/**
 * Large type grows less than body text does, as in the platforms' own type scales. Each limit keeps
 * its style larger than body text at 200%.
 */
export const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPE, number>> = {
  display: 1.25,
  headline: 1.4,
  figure: 1.7,
  title: 1.7,
  wordmark: 1.7,
};

/** The limit for labels at fixed positions: the tab bar, chart axes and calendar columns. */
export const MAX_FIXED_LABEL_SCALE = 1.25;

export const TYPE = {
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  headline: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  figure: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24 },
  title: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24 },
  wordmark: {
    fontFamily: FONTS.bold,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: 3,
    textTransform: 'uppercase',
  },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;
