import { REFRESH_AFTER_MS } from '@/domain/weather/isStale';
import type { Forecast } from '@/types/forecast';
import type { Instant, Position } from '@/types/measures';
import type { WaterMode } from '@/types/water';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import type { Context } from '../context';
import { askWeatherServer, type WeatherSource } from '../weather/askWeatherServer';
import { getCellKey } from '../weather/getCellKey';
import type { Readings } from '../weather/readReply';
import { sharedCopy } from '../weather/sharedCopy';
import { AIR_VARIABLES, SEA_VARIABLES } from '../weather/variables';
import { WeatherFault } from '../weather/WeatherFault';

/** Water temperature is estimated from 30 past days. Ten whole local days take 11 in UTC. */
const SPAN = { past_days: '30', forecast_days: '11' };
const LIFE = { freshForMs: REFRESH_AFTER_MS, keptForMs: 10 * DAY_MS };
/** Readings share one age, so much older sea readings would make fresh weather look stale. */
const SEA_LAG_MS = 3 * HOUR_MS;

type Air = Readings<keyof typeof AIR_VARIABLES>;
type Sea = Readings<keyof typeof SEA_VARIABLES>;

async function fetchAir(source: WeatherSource, position: Position, mode: WaterMode): Promise<Air> {
  const air = await askWeatherServer(source, {
    api: 'forecast',
    position,
    step: 'hourly',
    variables: AIR_VARIABLES,
    // A land cell would understate the wind that a sea angler meets.
    parameters: {
      ...SPAN,
      wind_speed_unit: 'ms',
      cell_selection: mode === 'marine' ? 'sea' : 'land',
    },
  });
  if ([air.airTempC, air.pressureHpa, air.windMs].flat().every((reading) => reading === null)) {
    throw new WeatherFault('no-readings', 'Every reading of the forecast is missing.');
  }
  return air;
}

/** Near land all of it may be missing, which is an answer and no fault. */
function fetchSea(source: WeatherSource, position: Position): Promise<Sea> {
  return askWeatherServer(source, {
    api: 'marine',
    position,
    step: 'hourly',
    variables: SEA_VARIABLES,
    parameters: SPAN,
  });
}

/** The two copies may date from either side of midnight, and then start a day apart. */
function onHoursOf(air: Air, sea: Sea) {
  const shift = (air.start - sea.start) / HOUR_MS;
  const align = (field: 'seaTempC' | 'waveM') =>
    air.airTempC.map((_, hour) => sea[field][hour + shift] ?? null);
  return { seaTempC: align('seaTempC'), waveM: align('waveM') };
}

/** The weather half of a forecast for one grid cell, and when to look again. */
export async function lookUpWeather(
  context: Context,
  cell: Position,
  mode: WaterMode,
): Promise<{ part: Pick<Forecast, 'weather' | 'weatherGap'>; refreshAt: Instant }> {
  const source = context.weather;
  if (!source) return { part: { weatherGap: 'no-server' }, refreshAt: Infinity };

  const cellKey = getCellKey(source, cell);
  const [air, sea] = await Promise.all([
    sharedCopy(context, {
      ...LIFE,
      key: `air ${mode} ${cellKey}`,
      fetch: () => fetchAir(source, cell, mode),
    }),
    mode === 'marine'
      ? sharedCopy(context, { ...LIFE, key: `sea ${cellKey}`, fetch: () => fetchSea(source, cell) })
      : undefined,
  ]);
  const refreshAt = Math.min(air.refreshAt, sea?.refreshAt ?? Infinity);
  if (!air.copy) return { part: { weatherGap: 'unavailable' }, refreshAt };

  const { value: hourly, fetchedAt } = air.copy;
  const readings =
    sea?.copy && sea.copy.fetchedAt >= fetchedAt - SEA_LAG_MS
      ? {
          fetchedAt: Math.min(fetchedAt, sea.copy.fetchedAt),
          hourly: { ...hourly, ...onHoursOf(hourly, sea.copy.value) },
        }
      : { fetchedAt, hourly };
  return {
    part: { weather: { credit: source.credit, sample: source.sample, ...readings } },
    refreshAt,
  };
}
