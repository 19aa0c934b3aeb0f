import { hourIndexOf } from '@/domain/weather/series';
import type { Forecast, HourlyWeather } from '@/types/forecast';
import type { LocalDate, Position } from '@/types/measures';
import type { WaterMode } from '@/types/water';
import { getMonthStart } from '@/utils/calendarMonth';
import { addDays, localDateOf } from '@/utils/localTime';
import { DAY_MS } from '@/utils/time';

import type { Context } from '../context';
import { lookUpWeather } from '../forecast/lookUpWeather';
import { askWeatherServer } from '../weather/askWeatherServer';
import { getCellKey } from '../weather/getCellKey';
import { sharedCopy } from '../weather/sharedCopy';
import { AIR_VARIABLES, SEA_VARIABLES, type Variable } from '../weather/variables';

/** The archive trails the present by five days. Later dates come from the forecast's past days. */
const ARCHIVE_DELAY_DAYS = 6;
/** The water temperature estimate needs this many earlier days of air temperature. */
const LEAD_IN_DAYS = 30;
const CACHE_LIFETIME = { freshForMs: 7 * DAY_MS, keptForMs: 7 * DAY_MS };

type WeatherPart = Pick<Forecast, 'weather' | 'weatherGap'>;

/** Fetches the whole month of `date`, so that an imported season costs few upstream requests. */
async function lookUpArchiveMonth(
  context: Context,
  cell: Position,
  mode: WaterMode,
  date: LocalDate,
  lastArchiveDate: LocalDate,
): Promise<WeatherPart> {
  const source = context.weather;
  if (!source) return { weatherGap: 'no-server' };

  const startDate = addDays(getMonthStart(date), -LEAD_IN_DAYS);
  const nextMonthStart = getMonthStart(date, 1);
  const endDate = nextMonthStart < lastArchiveDate ? nextMonthStart : lastArchiveDate;
  const parameters = {
    start_date: startDate,
    end_date: endDate,
    cell_selection: mode === 'marine' ? 'sea' : 'land',
  };
  const lookUpSeries = <Field extends string>(
    api: 'archive' | 'marine',
    variables: Record<Field, Variable>,
  ) =>
    sharedCopy(context, {
      ...CACHE_LIFETIME,
      key: `past ${api} ${mode} ${startDate} ${endDate} ${getCellKey(source, cell)}`,
      fetch: () =>
        askWeatherServer(source, { api, position: cell, step: 'hourly', variables, parameters }),
    });

  const [air, sea] = await Promise.all([
    lookUpSeries('archive', AIR_VARIABLES),
    mode === 'marine' ? lookUpSeries('marine', SEA_VARIABLES) : undefined,
  ]);
  if (!air.copy) return { weatherGap: 'unavailable' };

  const { value: airSeries, fetchedAt } = air.copy;
  const seaSeries = sea?.copy?.value.start === airSeries.start && sea.copy.value;
  return {
    weather: {
      credit: source.credit,
      sample: source.sample,
      fetchedAt,
      hourly: { ...airSeries, ...seaSeries },
    },
  };
}

function sliceAroundDate(hourly: HourlyWeather, date: LocalDate): HourlyWeather {
  const start = Math.max(hourly.start, Date.parse(addDays(date, -LEAD_IN_DAYS)));
  // A local day ends at most 36 hours after that date's midnight in UTC.
  const end = Date.parse(addDays(date, 2));
  const { start: _start, ...series } = hourly;
  const slices = Object.entries(series).map(([name, values]) => [
    name,
    values?.slice(hourIndexOf(hourly, start), hourIndexOf(hourly, end)),
  ]);
  return { ...Object.fromEntries(slices), start };
}

/** Returns hourly weather in a grid cell for `date` and the days before it. */
export async function lookUpPastWeather(
  context: Context,
  cell: Position,
  mode: WaterMode,
  date: LocalDate,
): Promise<WeatherPart> {
  const lastArchiveDate = addDays(localDateOf(context.clock.now(), 'UTC'), -ARCHIVE_DELAY_DAYS);
  const { weather, weatherGap } =
    date < lastArchiveDate
      ? await lookUpArchiveMonth(context, cell, mode, date, lastArchiveDate)
      : (await lookUpWeather(context, cell, mode)).part;
  return weather
    ? { weather: { ...weather, hourly: sliceAroundDate(weather.hourly, date) } }
    : { weatherGap };
}
