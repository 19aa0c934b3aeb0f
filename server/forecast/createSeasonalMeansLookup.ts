import { averageByPeriod } from '@/domain/weather/seasonalMeans';
import type { SeasonalMeans, Series } from '@/types/forecast';
import type { Position } from '@/types/measures';
import type { WaterMode } from '@/types/water';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import type { Context } from '../context';
import { askWeatherServer, type WeatherSource } from '../weather/askWeatherServer';
import { getCellKey } from '../weather/getCellKey';
import { sharedCopy } from '../weather/sharedCopy';
import { ARCHIVE_VARIABLES, SEA_VARIABLES } from '../weather/variables';
import { WeatherFault } from '../weather/WeatherFault';

const AIR_YEAR_COUNT = 10;
/** Sea temperatures go back only to 2022, and come by the hour. */
const SEA_YEAR_COUNT = 3;
/** The archive trails the present by about five days. */
const ARCHIVE_DELAY_MS = 10 * DAY_MS;
/** An archive request costs about 70 forecasts of quota, and many servers have no archive. */
const CACHE_POLICY = { freshForMs: 365 * DAY_MS, keptForMs: 730 * DAY_MS, retryAfterMs: HOUR_MS };
/** Keeps a burst of new cells from using up the quota that forecasts need. */
const MAX_CONCURRENT_FETCHES = 4;

function buildDateParameters(firstYear: number, lastYear: number) {
  return { start_date: `${firstYear}-01-01`, end_date: `${lastYear}-12-31` };
}

async function fetchAirMeans(
  source: WeatherSource,
  position: Position,
  mode: WaterMode,
  lastYear: number,
) {
  const firstYear = lastYear - AIR_YEAR_COUNT + 1;
  const daily = await askWeatherServer(source, {
    api: 'archive',
    position,
    step: 'daily',
    variables: ARCHIVE_VARIABLES,
    parameters: {
      ...buildDateParameters(firstYear, lastYear),
      wind_speed_unit: 'ms',
      cell_selection: mode === 'marine' ? 'sea' : 'land',
    },
  });
  const averageSeries = (series: Series) => averageByPeriod(series, daily.start, DAY_MS);
  const meanC = averageSeries(daily.meanC);
  if (meanC.includes(null)) {
    const message = `The archive lacks temperature_2m_mean for much of ${firstYear}-${lastYear}.`;
    throw new WeatherFault('no-readings', message);
  }
  return {
    firstYear,
    lastYear,
    meanC,
    highC: averageSeries(daily.highC),
    lowC: averageSeries(daily.lowC),
    rainMm: averageSeries(daily.rainMm),
    cloudPct: averageSeries(daily.cloudPct),
    meanWindMs: averageSeries(daily.meanWindMs),
  };
}

/** Near land every value may be `null`, which is a valid result. */
async function fetchSeaMeans(source: WeatherSource, position: Position, lastYear: number) {
  const hourly = await askWeatherServer(source, {
    api: 'marine',
    position,
    step: 'hourly',
    variables: { seaTempC: SEA_VARIABLES.seaTempC },
    parameters: buildDateParameters(lastYear - SEA_YEAR_COUNT + 1, lastYear),
  });
  return averageByPeriod(hourly.seaTempC, hourly.start, HOUR_MS);
}

/** The lookup resolves to `undefined` without a weather server, or while its archive is unavailable. */
export function createSeasonalMeansLookup(context: Context) {
  let activeFetchCount = 0;

  function getCachedMeans<Value>(key: string, fetchMeans: () => Promise<Value>) {
    async function fetchWithinLimit() {
      if (activeFetchCount >= MAX_CONCURRENT_FETCHES) {
        throw new WeatherFault('deferred', `${activeFetchCount} archive requests are running.`);
      }
      activeFetchCount++;
      return fetchMeans().finally(() => activeFetchCount--);
    }
    return sharedCopy(context, { ...CACHE_POLICY, key, fetch: fetchWithinLimit });
  }

  return async (cell: Position, mode: WaterMode): Promise<SeasonalMeans | undefined> => {
    const source = context.weather;
    if (!source) return undefined;

    const cellKey = getCellKey(source, cell);
    const lastYear = new Date(context.clock.now() - ARCHIVE_DELAY_MS).getUTCFullYear() - 1;
    const [air, sea] = await Promise.all([
      getCachedMeans(`air-means ${mode} ${cellKey}`, () =>
        fetchAirMeans(source, cell, mode, lastYear),
      ),
      mode === 'marine'
        ? getCachedMeans(`sea-means ${cellKey}`, () => fetchSeaMeans(source, cell, lastYear))
        : undefined,
    ]);
    if (!air.copy) return undefined;
    const { credit, sample } = source;
    return { credit, sample, ...air.copy.value, seaTempC: sea?.copy?.value };
  };
}
