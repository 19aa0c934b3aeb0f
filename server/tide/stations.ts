import type { Station } from '@neaps/tide-database';
import { distance } from 'geokdbush';

import type { NearbyStation } from '@/domain/api/forecast';
import { STATION_REACH_KM } from '@/domain/tide/stationReach';
import type { Forecast, TideStation } from '@/types/forecast';
import type { Position } from '@/types/measures';
import type { SpotFields } from '@/types/records';
import { roundTo, sum } from '@/utils/maths';

import { tideLibraries } from './tideLibraries';

const PICKER = { maxDistance: 150, maxResults: 15 };
/** Below this, wind and air pressure move the water more than the tide does. */
const SMALLEST_RANGE_M = 0.3;
const MAIN_CONSTITUENTS = ['M2', 'S2', 'K1', 'O1'];

/** The database also holds current meters, non-commercial records and some without constants. */
function isUsable(station: Station): boolean {
  return (
    station.kind === 'tide' &&
    station.license.commercial_use &&
    station.harmonic_constituents.length > 0
  );
}

function rangeMOf({ harmonic_constituents: constituents, offsets }: Station): number {
  const main = constituents.filter(({ name }) => MAIN_CONSTITUENTS.includes(name));
  const rangeM = 2 * sum(main.map(({ amplitude }) => amplitude));
  if (!offsets) return rangeM;
  // A subordinate station borrows the constants of another and corrects the heights.
  const { type, high, low } = offsets.height;
  return type === 'ratio' ? rangeM * high : rangeM + high - low;
}

function describe(station: Station, { lat, lon }: Position): TideStation {
  const { id, chart_datum: chartDatum, datums, attribution: credit } = station;
  // The station database splits the Dutch digraph IJ, as in "I Jmuiden".
  const name = station.name.replace(/^I J/, 'IJ');
  const distanceKm = roundTo(distance(lon, lat, station.longitude, station.latitude), 1);
  // Without a known chart datum, the predictor gives heights above mean sea level.
  const datum = chartDatum && chartDatum in datums ? chartDatum : 'MSL';
  return { id, name, distanceKm, datum, credit };
}

/** The station that gives a marine spot its tide, or why there is none. */
export async function stationForSpot({
  lat,
  lon,
  tideStation: choice,
}: Pick<SpotFields, 'lat' | 'lon' | 'tideStation'>): Promise<
  TideStation | NonNullable<Forecast['tideGap']>
> {
  if (choice.use === 'none') return 'removed';
  const { near, stationsById } = await tideLibraries();
  const station =
    choice.use === 'station'
      ? stationsById.get(choice.id)
      : near({ lat, lon, maxDistance: STATION_REACH_KM, maxResults: 1, filter: isUsable })[0]?.[0];
  if (!station || !isUsable(station)) return 'no-station';
  // Testing the range before the search would hand a Baltic spot the North Sea's tide.
  return rangeMOf(station) < SMALLEST_RANGE_M ? 'too-small' : describe(station, { lat, lon });
}

export async function stationsNear(position: Position): Promise<NearbyStation[]> {
  const { near } = await tideLibraries();
  return near({ ...position, ...PICKER, filter: isUsable }).map(([station]) => ({
    ...describe(station, position),
    lat: station.latitude,
    lon: station.longitude,
    rangeM: roundTo(rangeMOf(station), 2),
    tooSmall: rangeMOf(station) < SMALLEST_RANGE_M,
  }));
}
