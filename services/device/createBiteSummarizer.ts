import { bandOf, scoreAt } from '@/domain/bite/score';
import { nextWindow, type NextWindow } from '@/domain/bite/timeline';
import { isStale } from '@/domain/weather/isStale';
import type { Band, BiteModel } from '@/types/bite';
import type { Instant, LocalDate } from '@/types/measures';
import type { BiteSummary } from '@/types/widget';
import { addDays, localDateOf } from '@/utils/localTime';
import { remembered } from '@/utils/remembered';

import { formatForecastStamp } from '../formatForecastStamp';
import type { Localization, ScoredSpot } from './readDeviceData';

/** A weekday name identifies a date only up to this many days ahead. */
const MAX_WEEKDAY_DISTANCE_DAYS = 6;

/** Returns a function that summarizes `scoredSpot` at an instant, with the same rules as Home. */
export function createBiteSummarizer(
  { t, format }: Localization,
  { spot: { timeZone }, site, forecast, windowed }: ScoredSpot,
  model: BiteModel,
): (at: Instant) => { summary: BiteSummary; spokenWindow: string } {
  const windowLabel = t(windowed.isGeneral ? 'home.generalWindow' : 'home.nextWindow');
  const staleText = t('device.widget.stale');
  const formatBand = remembered((band: Band) => t(`forecast.band.${band}`));
  const formatStamp = remembered((today: LocalDate) =>
    formatForecastStamp(t, format, { forecast, site: { ...site, today }, isStale: false }),
  );

  function formatWindow(next: NextWindow, today: LocalDate): { text: string; spoken: string } {
    if (next.state === 'none') {
      return { text: t('forecast.window.none'), spoken: t('device.voice.noWindow') };
    }
    const start = format.time(next.window.start, timeZone);
    const end = format.time(next.window.end, timeZone);
    if (next.state === 'on-now') {
      return {
        text: t('forecast.window.onNow', { time: end }),
        spoken: t('device.voice.windowNow', { label: windowLabel, end }),
      };
    }
    const date = localDateOf(next.window.start, timeZone);
    const times = format.timeSpan(next.window.start, next.window.end, timeZone);
    const dateStyle = date > addDays(today, MAX_WEEKDAY_DISTANCE_DAYS) ? 'short' : 'weekday';
    const spokenDay = format.day(date, today, 'long');
    return {
      text:
        date === today
          ? times
          : t('device.widget.windowOnDay', { day: format.date(date, dateStyle), times }),
      spoken: t('device.voice.window', { label: windowLabel, day: spokenDay, start, end }),
    };
  }

  // Consecutive instants share a window, and formatting it is the slowest step.
  const windowCache = new Map<string, ReturnType<typeof formatWindow>>();

  return (at) => {
    const today = localDateOf(at, timeZone);
    const next = nextWindow({ windows: windowed.timeline.windows, points: [] }, at);
    const hasWindow = next.state !== 'none';
    const cacheKey = [today, next.state, hasWindow && next.window.start].join();
    const window = windowCache.get(cacheKey) ?? formatWindow(next, today);
    windowCache.set(cacheKey, window);

    const score = scoreAt(site, model, at);
    const isWeatherStale = isStale(forecast?.weather, at);
    return {
      summary: {
        score,
        band: bandOf(score),
        bandLabel: formatBand(bandOf(score)),
        hasWindow,
        windowLabel,
        windowText: window.text,
        statusText: isWeatherStale ? staleText : formatStamp(today),
        isStale: isWeatherStale,
      },
      spokenWindow: window.spoken,
    };
  };
}
