import type { Series } from '@/types/forecast';
import { mean } from '@/utils/maths';

import { readingsBetween } from '../weather/series';

/** How slowly fresh water follows the air, and how much warmer the sun keeps it. */
export const AIR_LAG = {
  lake: { lagDays: 10, warmerByC: 1.5 },
  river: { lagDays: 3, warmerByC: 0 },
};

const SEED_HOURS = 7 * 24;
const LEAST_SEED_HOURS = 48;
/** Water changes little in a day, so the estimate outlasts a gap in the air readings that long. */
const LONGEST_GAP_HOURS = 24;

/** Estimates a lake's or river's surface temperature for each hour of a run of air temperatures. */
export function waterFromAir(airTempC: Readonly<Series>, water: keyof typeof AIR_LAG): Series {
  const { lagDays, warmerByC } = AIR_LAG[water];
  function seedAt(hour: number): number | null {
    const week = readingsBetween(airTempC, hour, hour + SEED_HOURS);
    return week.length < LEAST_SEED_HOURS ? null : mean(week) + warmerByC;
  }

  let waterC: number | null = null;
  let lastReadHour = 0;
  return airTempC.map((airC, hour) => {
    if (hour - lastReadHour > LONGEST_GAP_HOURS) waterC = null;
    if (airC === null) return waterC;
    lastReadHour = hour;
    waterC ??= seedAt(hour);
    if (waterC === null) return null;
    waterC = Math.max(0, waterC + (airC + warmerByC - waterC) / (24 * lagDays));
    return waterC;
  });
}
