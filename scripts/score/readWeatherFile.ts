import { AIR_VARIABLES, type Variable } from '@/server/weather/variables';
import type { HourlyWeather, Series } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import { HOUR_MS } from '@/utils/time';

import { numberIn, readTable, type Row } from '../readTable';

const MOST_YEARS = 20;
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+-]\d\d:\d\d)?$/i;

function timeOf(row: Row, index: number): Instant {
  const [, date, time, zone = 'Z'] = ISO_TIME.exec(row.time ?? '') ?? [];
  const at = date ? Date.parse(`${date}T${time}${zone}`) : NaN;
  if (Number.isNaN(at)) {
    throw new Error(`Row ${index + 1} has the time "${row.time}". Write it as 2000-01-31T13:00Z.`);
  }
  return at;
}

/** Reads hourly rows under the weather protocol's names, in UTC and with wind in m/s. */
export function readWeatherFile(file: string): HourlyWeather {
  const rows = readTable(file);
  const columns = Object.keys(rows[0] ?? {});
  const known = Object.values(AIR_VARIABLES).flatMap(({ names }): string[] => names);
  if (!columns.includes('time') || !known.some((name) => columns.includes(name))) {
    throw new Error(
      `${file} needs rows under a header with "time" and any of: ${known.join(', ')}.`,
    );
  }

  const times = rows.map(timeOf);
  const start = times.reduce((earliest, at) => Math.min(earliest, at));
  const byHour: (Row | undefined)[] = [];
  times.forEach((at, index) => {
    const hour = (at - start) / HOUR_MS;
    if (hour > MOST_YEARS * 366 * 24) throw new Error(`The file spans over ${MOST_YEARS} years.`);
    if (!Number.isInteger(hour) || byHour[hour]) {
      throw new Error(`Row ${index + 1} repeats or splits an hour. Give one row an hour, in UTC.`);
    }
    byHour[hour] = rows[index];
  });

  const series = ({ names, possible: [low, high] }: Variable): Series =>
    Array.from(byHour, (row) => {
      const value = numberIn(names.map((name) => row?.[name]).find(Boolean));
      return value !== null && value >= low && value <= high ? value : null;
    });
  return {
    start,
    airTempC: series(AIR_VARIABLES.airTempC),
    pressureHpa: series(AIR_VARIABLES.pressureHpa),
    windMs: series(AIR_VARIABLES.windMs),
    gustMs: series(AIR_VARIABLES.gustMs),
    windDirDeg: series(AIR_VARIABLES.windDirDeg),
    cloudPct: series(AIR_VARIABLES.cloudPct),
    rainMm: series(AIR_VARIABLES.rainMm),
    weatherCode: series(AIR_VARIABLES.weatherCode),
  };
}
