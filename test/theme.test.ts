import { describe, expect, it } from 'vitest';

import { MAX_FONT_SCALES, PALETTES, TYPE } from '@/constants/theme';

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_TONES = ['text', 'soft', 'accent', 'good', 'fair', 'error'];
const TONES_BY_BACKGROUND = {
  page: PAGE_TONES,
  panel: PAGE_TONES,
  raised: PAGE_TONES,
  accentTint: ['text', 'soft', 'accent'],
  fairTint: ['text', 'accent', 'fair'],
  errorTint: ['text', 'accent', 'error'],
  accent: ['onAccent'],
  paper: ['ink', 'softInk'],
};

describe.each([
  ['night', PALETTES.night.normal],
  ['high-contrast night', PALETTES.night.high],
  ['daylight', PALETTES.daylight.normal],
  ['high-contrast daylight', PALETTES.daylight.high],
])('the %s palette', (_name, palette) => {
  it.each(Object.entries(TONES_BY_BACKGROUND))('has text of 7:1 on %s', (background, tones) => {
    const failingTones = tones.filter(
      (tone) => computeContrast(palette[tone], palette[background]) < 7,
    );

    expect(failingTones).toEqual([]);
  });

  it('separates the fill of a meter from its track by 3:1', () => {
    const failingTones = PAGE_TONES.filter(
      (tone) => computeContrast(palette[tone], palette.track) < 3,
    );

    expect(failingTones).toEqual([]);
  });
});

it.each(Object.entries(MAX_FONT_SCALES))(
  'keeps %s type larger than body text at 200%%',
  (variant, maxScale) => {
    expect(TYPE[variant].fontSize * maxScale).toBeGreaterThan(TYPE.body.fontSize * 2);
  },
);
