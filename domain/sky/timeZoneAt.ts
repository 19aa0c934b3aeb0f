import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Position } from '@/types/measures';

/** Works offline. Close to a border it can give the neighbour's zone; far out at sea, `Etc/GMT±n`. */
export function timeZoneAt({ lat, lon }: Position): string {
  return lookUpTimeZone(lat, lon);
}
