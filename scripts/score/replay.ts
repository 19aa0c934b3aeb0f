import { surveySite, type Site } from '@/domain/bite/site';
import { scoreTimeline, type Timeline } from '@/domain/bite/timeline';
import { timeZoneAt } from '@/domain/sky/timeZoneAt';
import type { BiteModel } from '@/types/bite';
import type { HourlyWeather, Tide } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import type { Place } from '@/domain/water/waterTemperature';
import { localDateOf } from '@/utils/localTime';
import { DAY_MS, HOUR_MS } from '@/utils/time';

export function endOf(hourly: HourlyWeather): Instant {
  return hourly.start + hourly.airTempC.length * HOUR_MS;
}

/** A site as seen from the last day of a recording, so that all of its readings count. */
export function recordedSite(
  where: Omit<Place, 'timeZone'>,
  hourly: HourlyWeather,
  tide?: Tide,
): Site {
  const place = { ...where, timeZone: timeZoneAt(where) };
  const fetchedAt = endOf(hourly);
  const weather = { fetchedAt, credit: { name: 'Recording', url: null }, sample: false, hourly };
  return surveySite(place, { weather, tide }, localDateOf(fetchedAt, place.timeZone));
}

/** Scores a stretch of time. Days count if most of them lies within it. */
export function replay(site: Site, model: BiteModel, from: Instant, to: Instant): Timeline {
  const firstDate = localDateOf(from, site.place.timeZone);
  const dayCount = Math.ceil((to - from) / DAY_MS) + 2;
  const { points, windows, days } = scoreTimeline(site, model, dayCount, firstDate);
  const isWithin = (at: Instant) => at >= from && at < to;
  return {
    points: points.filter(({ at }) => isWithin(at)),
    windows: windows.filter(({ start, end }) => start < to && end > from),
    days: days.filter(({ start, end }) => isWithin((start + end) / 2)),
  };
}
