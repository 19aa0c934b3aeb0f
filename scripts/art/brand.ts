// npm run art:brand draws the app icon and splash: a fish rising under a low sun.
import sharp from 'sharp';

import { LOGO } from '@/constants/logo';
import { PALETTES } from '@/constants/theme';

const { page, accent, fair } = PALETTES.night.normal;

function picture(share: number, { ground = 'none', sun = fair, water = accent } = {}) {
  const side = LOGO.size / share;
  const corner = (LOGO.size - side) / 2;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${corner} ${corner} ${side} ${side}">
    <rect x="${corner}" y="${corner}" width="${side}" height="${side}" fill="${ground}"/>
    <path d="${LOGO.sun}" fill="${sun}"/>
    <path d="${LOGO.fish}" fill="${water}" fill-rule="evenodd"/>
    <path d="${LOGO.surface}" fill="none" stroke="${water}" stroke-width="${LOGO.stroke}" stroke-linecap="round"/>
  </svg>`);
}

void Promise.all([
  sharp(picture(0.76, { ground: page }))
    .removeAlpha()
    .toFile('assets/icon.png'),
  sharp(picture(0.54)).toFile('assets/icon-foreground.png'),
  sharp(picture(0.54, { sun: '#FFFFFF', water: '#FFFFFF' })).toFile('assets/icon-monochrome.png'),
  sharp(picture(0.95, { sun: '#FFFFFF', water: '#FFFFFF' }))
    .resize(96)
    .toFile('assets/notification-icon.png'),
  sharp(picture(0.8)).toFile('assets/splash.png'),
]);
