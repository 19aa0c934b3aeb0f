// Sun and moon against the US Naval Observatory's tables, which are rounded to the minute.
import { moonDay, nearestNewOrFull } from '@/domain/sky/moon';
import { sunDay } from '@/domain/sky/sun';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { readTable, type Row } from '../../readTable';
import type { Check } from '../main';

function ours(row: Row) {
  const place = { lat: Number(row.lat), lon: Number(row.lon), timeZone: 'UTC' };
  if (row.body === 'moon') {
    const { moonrise, moonset, always } = moonDay(place, row.utc_date ?? '');
    return { at: row.event === 'rise' ? moonrise : moonset, always };
  }
  const day = sunDay(place, row.utc_date ?? '');
  const times = new Map([
    ['civil_dawn', day.firstLight],
    ['rise', day.sunrise],
    ['set', day.sunset],
    ['civil_dusk', day.lastLight],
  ]);
  return { at: times.get(row.event ?? ''), always: day.always };
}

function minutesOff(row: Row): number {
  return Math.abs((ours(row).at ?? Infinity) - Date.parse(row.utc_time ?? '')) / MINUTE_MS;
}

export const check: Check = (dataFolder) => {
  const rows = readTable(dataFolder, 'sky/riseset.csv');
  const worst = (name: string, errors: number[]) => ({
    name: `${name}, worst of ${errors.length}`,
    value: Math.max(...errors),
    unit: 'min',
    atMost: 2,
  });
  const events = (body: string, isPolar: boolean) =>
    rows
      .filter((row) => row.utc_time && row.body === body)
      .filter((row) => Math.abs(Number(row.lat)) > 70 === isPolar)
      .map(minutesOff);
  const newAndFull = readTable(dataFolder, 'sky/moonphases.csv')
    .filter(({ name }) => name === 'new' || name === 'full')
    .map((row) => {
      const { moon, daysAway } = nearestNewOrFull(Date.parse(row.utc_time ?? ''));
      return moon === row.name ? (daysAway * DAY_MS) / MINUTE_MS : Infinity;
    });
  const polarEvents = [...events('sun', true), ...events('moon', true)];
  const polarDays = rows.filter((row) => !row.utc_time);

  return [
    worst('Sunrise, sunset and twilight up to 70°', events('sun', false)),
    worst('Moonrise and moonset up to 70°', events('moon', false)),
    {
      // Only one rise and one set are given for a day, and near the poles there can be two.
      name: `Times beyond 70° that are over 3 minutes off, of ${polarEvents.length}`,
      value: polarEvents.filter((minutes) => minutes > 3).length,
    },
    worst('New and full moons', newAndFull),
    {
      name: `Days without a rise or set, wrong of ${polarDays.length}`,
      value: polarDays.filter((row) => row.event !== `always_${ours(row).always}`).length,
      atMost: 0,
    },
  ];
};
