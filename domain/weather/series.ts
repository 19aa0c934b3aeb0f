import type { HourlyWeather, Series } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import { HOUR_MS } from '@/utils/time';

/** An instant's place in the hourly series, as an index with a fraction. */
export function hourIndexOf(hourly: HourlyWeather, at: Instant): number {
  return (at - hourly.start) / HOUR_MS;
}

/** Interpolates between neighbours. Beside a gap or beyond the ends there is no reading. */
export function readingAt(series: Readonly<Series> | undefined, index: number): number | null {
  if (!series || index < 0 || index > series.length - 1) return null;
  const whole = Math.floor(index);
  const before = series[whole] ?? null;
  if (before === null || whole === index) return before;
  const after = series[whole + 1] ?? null;
  return after === null ? null : before + (after - before) * (index - whole);
}

/** The readings stamped from one index up to, but not at, another. */
export function readingsBetween(series: Readonly<Series>, from: number, to: number): number[] {
  return series
    .slice(Math.max(0, Math.ceil(from)), Math.max(0, Math.ceil(to)))
    .filter((reading) => reading !== null);
}
