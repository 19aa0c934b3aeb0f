import type { Site } from '@/domain/bite/site';
import { NO_WEATHER } from '@/domain/weather/weatherAt';
import { predictTide } from '@/server/tide/predictTide';
import type { Tide } from '@/types/forecast';
import type { Instant, LocalDate } from '@/types/measures';
import type { WaterKind } from '@/types/water';
import { remembered } from '@/utils/remembered';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { numberIn, readTable, type Row } from '../readTable';
import { recordedSite } from '../score/replay';

export interface SurveyedTrip {
  site: Site;
  date: LocalDate;
  start: Instant;
  end: Instant;
  fish: number;
  /** Its angler-hours times the catch rate of the trips that it is compared with. */
  expected: number;
}

const LEAD_HOURS = 4;

/** A survey gives one set of readings a trip, so they hold for all of it. */
function tripOf(row: Row, water: WaterKind, waterC: number | null, tide?: Tide) {
  const start = Date.parse(row.start_utc ?? '');
  const hours = Array.from({ length: LEAD_HOURS + Number(row.hours) + 2 }, (_, hour) => hour);
  const changeHpa = numberIn(row.pressure_change_3h_hpa);
  const hourly = {
    ...NO_WEATHER,
    start: start - LEAD_HOURS * HOUR_MS,
    airTempC: hours.map(() => null),
    windMs: hours.map(() => numberIn(row.wind_ms)),
    pressureHpa: hours.map((hour) => (changeHpa === null ? null : 1013 + (changeHpa * hour) / 3)),
  };
  const measuredWater = waterC === null ? null : { tempC: waterC, at: start };
  const place = { lat: Number(row.lat), lon: Number(row.lon), water, measuredWater };
  return {
    site: recordedSite(place, hourly, tide),
    date: row.start_local?.slice(0, 10) ?? '',
    start,
    end: start + Number(row.hours) * HOUR_MS,
    fish: Number(row.catch),
  };
}

function withExpectedCatch(
  trips: (ReturnType<typeof tripOf> & { group: string; anglerHours: number })[],
): SurveyedTrip[] {
  const totalsOf = remembered((_group: string) => ({ fish: 0, anglerHours: 0 }));
  for (const { group, fish, anglerHours } of trips) {
    totalsOf(group).fish += fish;
    totalsOf(group).anglerHours += anglerHours;
  }
  return trips.map((trip) => {
    const { fish, anglerHours } = totalsOf(trip.group);
    return { ...trip, expected: (trip.anglerHours * fish) / anglerHours };
  });
}

/** Compared within a county, way of fishing and month. */
export function lakeMichiganTrips(dataFolder: string, target: string): SurveyedTrip[] {
  const rows = readTable(dataFolder, 'science/creel/lake-michigan-2017.csv');
  return withExpectedCatch(
    rows
      .filter((row) => row.target === target)
      .map((row) => ({
        ...tripOf(row, 'lake', numberIn(row.lake_surface_c)),
        group: [row.county, row.mode, row.start_local?.slice(0, 7)].join(),
        anglerHours: Number(row.hours) * Number(row.anglers),
      })),
  );
}

/** Compared within an area, protection status and year. */
export async function californiaDrifts(dataFolder: string): Promise<SurveyedTrip[]> {
  const tideOfMonth = remembered(async (stationAndMonth: string): Promise<Tide> => {
    const [name = '', month = ''] = stationAndMonth.split(' ');
    const station = { id: `noaa/${name}`, name, distanceKm: 0, datum: 'MLLW', credit: 'NOAA' };
    const first = Date.parse(month);
    return { station, ...(await predictTide(station.id, first, first + 32 * DAY_MS)) };
  });
  const rows = readTable(dataFolder, 'science/creel/california-ccfrp-2007-2021.csv');
  const drifts = rows.map(async (row) => {
    const tide = await tideOfMonth(`${row.tide_station} ${row.start_utc?.slice(0, 7)}`);
    return {
      ...tripOf(row, 'coast', numberIn(row.surface_c), tide),
      group: [row.area, row.protected, row.start_local?.slice(0, 4)].join(),
      anglerHours: Number(row.angler_hours),
    };
  });
  return withExpectedCatch(await Promise.all(drifts));
}
