import { expect, it } from 'vitest';

import { PALETTES } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const PLAIN = ['page', 'panel', 'raised'];
const GROUNDS = {
  text: [...PLAIN, 'accentTint', 'fairTint', 'errorTint'],
  soft: [...PLAIN, 'accentTint'],
  accent: [...PLAIN, 'accentTint'],
  good: PLAIN,
  fair: [...PLAIN, 'fairTint'],
  error: [...PLAIN, 'errorTint'],
  onAccent: ['accent'],
  ink: ['paper'],
  softInk: ['paper'],
};

it.each(Object.values(PALETTES).flatMap(Object.values))(
  'keeps text at 7:1 in palette %#',
  (palette) => {
    for (const [tone, grounds] of Object.entries(GROUNDS)) {
      for (const ground of grounds) {
        const [dark, light] = [tone, ground].map((name) => luminance(palette[name]) + 0.05).sort();
        expect.soft(light / dark, `${tone} on ${ground}`).toBeGreaterThanOrEqual(7);
      }
    }
  },
);
