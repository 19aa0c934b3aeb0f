import type { Position } from '@/types/measures';

import { parseCoordinates } from '../../spots/parseCoordinates';
import { parseDecimal } from './parseQuantity';

/** Apps write 0, 0 when they have no fix. */
export function isMissingFix({ lat, lon }: Position): boolean {
  return lat === 0 && lon === 0;
}

/** Reads both coordinates from one cell. */
export function parseCombinedPosition(text: string): Position | null {
  const parsed = parseCoordinates(text);
  return 'position' in parsed ? parsed.position : null;
}

export function parsePosition(latitudeText: string, longitudeText: string): Position | null {
  const lat = parseDecimal(latitudeText);
  const lon = parseDecimal(longitudeText);
  if (lat !== null && lon !== null) {
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
  }
  if (latitudeText === '' || longitudeText === '') return null;
  // A spreadsheet's accounting format writes a negative number in parentheses.
  return parseCombinedPosition(`${latitudeText} ${longitudeText}`.replace(/\(([\d.,]+)\)/g, '-$1'));
}
