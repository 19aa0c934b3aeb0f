import type { Viewport } from '@/types/map';
import type { UnitSystem } from '@/types/measures';

import { convert, displayFor } from '../units/quantities';
import { getKmPerPixel } from './mercator';

const MAX_WIDTH_PX = 90;

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in `MAX_WIDTH_PX`. */
export function getScaleBar({ center, zoom }: Viewport, units: UnitSystem) {
  const kmPerPixel = getKmPerPixel(center.lat, zoom);
  const maxKm = MAX_WIDTH_PX * kmPerPixel;
  const { unit } = displayFor('distanceKm', units, maxKm);
  const maxLength = convert(maxKm, 'km', unit);
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const leadingDigit = [5, 2].find((digit) => digit * magnitude <= maxLength) ?? 1;
  const distanceKm = convert(leadingDigit * magnitude, unit, 'km');
  return { distanceKm, widthPx: distanceKm / kmPerPixel };
}
