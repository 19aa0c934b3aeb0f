import { LruMap } from 'toad-cache';

import type { Forecast } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import type { SpotFields } from '@/types/records';
import { MODE_OF_WATER } from '@/types/water';
import { DAY_MS } from '@/utils/time';

import type { Context } from '../context';
import { jsonMembers } from '../http/json';
import { predictTide } from '../tide/predictTide';
import { stationForSpot } from '../tide/stations';
import { gridCellOf } from '../weather/gridCellOf';
import { createSeasonalMeansLookup } from './createSeasonalMeansLookup';
import { lookUpWeather } from './lookUpWeather';

/** About 40 MB of weather, 20 MB of tide and 60 MB of joined replies. */
const ENTRIES_IN_MEMORY = 1000;
const TIDE_DAYS_BACK = 1;
const TIDE_DAYS_AHEAD = 43;

/** A saved spot, or a region with the nearest tide station. */
type ForecastPlace = Pick<SpotFields, 'lat' | 'lon' | 'water' | 'tideStation'>;

const bytesOf = (part: object) => Buffer.from(jsonMembers(part));
const gapOf = (gap: Forecast['tideGap']) => [Buffer.from(`,"tideGap":"${gap}"`)];

/**
 * Writes the JSON of a place's `Forecast`. Places share weather by cell and tide by station, so those
 * long series are kept in memory as bytes and joined again only when one of them changes.
 */
export function forecastWriter(context: Context) {
  const { clock, rates } = context;
  const lookUpSeasonalMeans = createSeasonalMeansLookup(context);
  const weatherByCell = new LruMap<{ bytes: Buffer; refreshAt: Instant }>(ENTRIES_IN_MEMORY);
  const lookupsUnderWay = new Map<string, Promise<Buffer>>();
  const tideByStation = new LruMap<Promise<Buffer>>(ENTRIES_IN_MEMORY);
  const repliesByPlace = new LruMap<{ weather: Buffer; bytes: Buffer }>(ENTRIES_IN_MEMORY);
  const getUtcDay = () => Math.floor(clock.now() / DAY_MS);

  async function weatherOf(place: ForecastPlace, accountId: string): Promise<Buffer> {
    const cell = gridCellOf(place);
    const mode = MODE_OF_WATER[place.water];
    const key = `${cell.lat},${cell.lon} ${mode}`;
    const known = weatherByCell.get(key);
    if (known && known.refreshAt > clock.now()) return known.bytes;

    await rates.spend('weatherLookupsPerAccount', accountId);
    const lookup =
      lookupsUnderWay.get(key) ??
      Promise.all([lookUpWeather(context, cell, mode), lookUpSeasonalMeans(cell, mode)])
        .then(([{ part, refreshAt }, seasonal]) => {
          const bytes = bytesOf({ ...part, seasonal });
          weatherByCell.set(key, { bytes, refreshAt });
          return bytes;
        })
        .finally(() => lookupsUnderWay.delete(key));
    lookupsUnderWay.set(key, lookup);
    return lookup;
  }

  async function tideOf(place: ForecastPlace): Promise<Buffer[]> {
    if (MODE_OF_WATER[place.water] !== 'marine') return [];
    const station = await stationForSpot(place);
    if (typeof station === 'string') return gapOf(station);

    const today = getUtcDay();
    const key = `${station.id} ${today}`;
    const start = (today - TIDE_DAYS_BACK) * DAY_MS;
    const end = (today + 1 + TIDE_DAYS_AHEAD) * DAY_MS;
    const curve = tideByStation.get(key) ?? predictTide(station.id, start, end).then(bytesOf);
    tideByStation.set(key, curve);
    return [Buffer.from(`,"tide":{${jsonMembers({ station })},`), await curve, Buffer.from('}')];
  }

  return async (place: ForecastPlace, accountId: string): Promise<Buffer> => {
    const weather = await weatherOf(place, accountId);
    const key = JSON.stringify([place.lat, place.lon, place.water, place.tideStation, getUtcDay()]);
    const cachedReply = repliesByPlace.get(key);
    if (cachedReply?.weather === weather) return cachedReply.bytes;

    const tide = await tideOf(place);
    const bytes = Buffer.concat([Buffer.from('{'), weather, ...tide, Buffer.from('}')]);
    repliesByPlace.set(key, { weather, bytes });
    return bytes;
  };
}
