import type { SeasonalMeans } from '@/types/forecast';

import type { Site, SiteDay } from '../bite/site';
import type { BiteDay } from '../bite/timeline';
import { getMeanWeather } from '../weather/seasonalMeans';
import type { WeatherSummary } from '../weather/summariseWeather';

export const PLANNER_DAYS = 42;

/** `tide` is a day scored with tide but without weather. */
const DAY_GROUP_KINDS = ['weather', 'tide', 'seasonal'] as const;

/** Days that were scored on the same factors. Scores are comparable only within a group. */
export interface DayGroup {
  kind: (typeof DAY_GROUP_KINDS)[number];
  days: BiteDay[];
  /** The highest score first, and the earlier day on a tie. */
  bestDays: BiteDay[];
}

function getGroupKind(site: Site, day: SiteDay): DayGroup['kind'] {
  if (day.basis === 'weather') return 'weather';
  return site.stepAt(day.start).tideFit === null ? 'seasonal' : 'tide';
}

export function groupDays(site: Site, days: readonly BiteDay[], bestDayCount: number): DayGroup[] {
  return DAY_GROUP_KINDS.map((kind) => {
    const members = days.filter((day) => getGroupKind(site, day) === kind);
    const bestDays = [...members]
      .sort((a, b) => b.score - a.score || a.start - b.start)
      .slice(0, bestDayCount);
    return { kind, days: members, bestDays };
  }).filter((group) => group.days.length > 0);
}

/** Returns the day's forecast, else the means for its time of year, else `null`. */
export function getDayWeather(day: SiteDay, means?: SeasonalMeans): WeatherSummary | null {
  return day.weather ?? (means ? getMeanWeather(means, (day.start + day.end) / 2) : null);
}
