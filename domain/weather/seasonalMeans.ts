import type { SeasonalMeans, Series } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import type { WaterKind } from '@/types/water';
import { lerp, mean, roundTo } from '@/utils/maths';
import { DAY_MS, YEAR_MS } from '@/utils/time';

import { AIR_LAG } from '../water/airLag';
import type { WeatherSummary } from './summariseWeather';

/** Half a month each, which is about 150 days of readings in a ten-year archive. */
const PERIODS_PER_YEAR = 24;
/** A period with a smaller share of its readings present has no mean. */
const MIN_COVERAGE = 0.5;

/** Returns 0 on 1 January, rising to 1 at the end of December. */
function getYearFraction(at: Instant): number {
  const years = at / YEAR_MS;
  return years - Math.floor(years);
}

/** Averages whole years of `readings`, one every `stepMs` from `start`, by period of the year. */
export function averageByPeriod(readings: Series, start: Instant, stepMs: number): Series {
  const periods = Array.from({ length: PERIODS_PER_YEAR }, (): Series => []);
  readings.forEach((reading, index) => {
    const yearFraction = getYearFraction(start + (index + 0.5) * stepMs);
    periods[Math.floor(yearFraction * PERIODS_PER_YEAR)]?.push(reading);
  });
  return periods.map((period) => {
    const present = period.filter((reading) => reading !== null);
    return present.length > MIN_COVERAGE * period.length ? roundTo(mean(present), 1) : null;
  });
}

/** Interpolates between the centres of the two nearest periods, across New Year too. */
function interpolateMean(periodMeans: Series, at: Instant): number | null {
  const periodCount = periodMeans.length;
  const position = getYearFraction(at) * periodCount - 0.5 + periodCount;
  const index = Math.floor(position);
  const before = periodMeans[index % periodCount] ?? null;
  const after = periodMeans[(index + 1) % periodCount] ?? null;
  return before === null || after === null ? null : lerp(before, after, position - index);
}

/** Returns the mean daily weather for the time of year of `at`. */
export function getMeanWeather(means: SeasonalMeans, at: Instant): WeatherSummary {
  return {
    cloudPct: interpolateMean(means.cloudPct, at),
    highC: interpolateMean(means.highC, at),
    lowC: interpolateMean(means.lowC, at),
    rainMm: interpolateMean(means.rainMm, at),
    meanWindMs: interpolateMean(means.meanWindMs, at),
    maxWindMs: null,
  };
}

/** Returns the sea's own mean, or for fresh water an estimate from the lagged mean of the air. */
export function getMeanWaterTempC(
  means: SeasonalMeans,
  water: WaterKind,
  at: Instant,
): number | null {
  if (water === 'coast' || water === 'open-sea') {
    return means.seaTempC ? interpolateMean(means.seaTempC, at) : null;
  }
  const { lagDays, warmerByC } = AIR_LAG[water];
  const airTempC = interpolateMean(means.meanC, at - lagDays * DAY_MS);
  return airTempC === null ? null : Math.max(0, airTempC + warmerByC);
}
