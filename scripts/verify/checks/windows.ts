// A score that is always in a window, or always Prime, follows the formula and helps nobody.
import path from 'node:path';

import { GENERAL_MODELS } from '@/data/bite/general';
import { SPECIES } from '@/data/species';
import { surveySite, type Site } from '@/domain/bite/site';
import type { Timeline } from '@/domain/bite/timeline';
import { STEPS_AN_HOUR } from '@/domain/bite/windows';
import { predictTide } from '@/server/tide/predictTide';
import { stationForSpot } from '@/server/tide/stations';
import type { HourlyWeather } from '@/types/forecast';
import type { Position } from '@/types/measures';
import { sum } from '@/utils/maths';
import { percentile } from '@/utils/percentile';
import { HOUR_MS } from '@/utils/time';

import type { Figure } from '../../figures';
import { readWeatherFile } from '../../score/readWeatherFile';
import { endOf, recordedSite, replay } from '../../score/replay';
import type { Check } from '../main';

/** Both stations are inland, so the sea is tried with their weather on the nearest open coast. */
const YEARS = [
  {
    name: 'De Bilt 2000',
    file: 'year-de-bilt-nl-2000.csv',
    lake: { lat: 52.1, lon: 5.18 },
    coast: { lat: 51.98, lon: 4.12 },
  },
  {
    name: 'Langtjern 2015',
    file: 'year-langtjern-no-2015.csv',
    lake: { lat: 60.37, lon: 9.73 },
    coast: { lat: 60.39, lon: 5.32 },
  },
];
const MAIN_TARGETS = ['pike', 'perch', 'zander', 'brown-trout'];

function sharesOf({ points, windows, days }: Timeline) {
  const hours = windows.map(({ start, end }) => (end - start) / HOUR_MS);
  return {
    inWindowPct: (100 * sum(hours) * STEPS_AN_HOUR) / points.length,
    medianHours: percentile(hours, 0.5),
    longHours: percentile(hours, 0.95),
    longestHours: percentile(hours, 1),
    primePct: (100 * days.filter(({ band }) => band === 'prime').length) / days.length,
    bands: new Set(days.map(({ band }) => band)).size,
  };
}

function scoreEveryModel(site: Site, year: HourlyWeather) {
  const species = Object.values(SPECIES).flatMap(({ id, model }) =>
    model?.range.some(({ mode }) => mode === site.mode) ? { id, model } : [],
  );
  return [{ id: 'general', model: GENERAL_MODELS[site.mode] }, ...species].map(({ id, model }) => ({
    id,
    ...sharesOf(replay(site, model, year.start, endOf(year))),
  }));
}
type Results = ReturnType<typeof scoreEveryModel>;

const LIMITS = [
  { key: 'inWindowPct', name: 'hours in a window', unit: '%', atMost: 35 },
  { key: 'longHours', name: '95th percentile window', unit: 'h', atMost: 10 },
  { key: 'longestHours', name: 'longest window', unit: 'h', atMost: 24 },
  { key: 'primePct', name: 'Prime days', unit: '%', atMost: 25 },
] as const;

function worstFigures(title: string, results: Results): Figure[] {
  return LIMITS.map(({ key, name, unit, atMost }) => {
    const worst = results.reduce((most, result) => (result[key] > most[key] ? result : most));
    const whose = `most of ${results.length} models: ${worst.id}`;
    return { name: `${title}, ${name} (${whose})`, value: worst[key], unit, atMost };
  });
}

function mainTargetFigures(title: string, results: Results): Figure[] {
  return results
    .filter(({ id }) => MAIN_TARGETS.includes(id))
    .flatMap(({ id, inWindowPct, medianHours, primePct, bands }) => [
      { name: `${title}, ${id}, hours in a window`, value: inWindowPct, unit: '%', atLeast: 8 },
      { name: `${title}, ${id}, bands among the days`, value: bands, atLeast: 3 },
      { name: `${title}, ${id}, median window`, value: medianHours, unit: 'h' },
      { name: `${title}, ${id}, Prime days`, value: primePct, unit: '%' },
    ]);
}

async function tideOff(coast: Position, year: HourlyWeather) {
  const station = await stationForSpot({ ...coast, tideStation: { use: 'nearest' } });
  if (typeof station === 'string') throw new Error(`The coast has no tide: ${station}.`);
  return { station, ...(await predictTide(station.id, year.start, endOf(year))) };
}

export const check: Check = async (dataFolder) => {
  const figures: Figure[] = [];
  for (const { name, file, ...where } of YEARS) {
    const year = readWeatherFile(path.join(dataFolder, 'weather', file));
    const tide = await tideOff(where.coast, year);
    const lake = recordedSite({ ...where.lake, water: 'lake' }, year);
    const coast = recordedSite({ ...where.coast, water: 'coast' }, year, tide);
    const others = {
      river: recordedSite({ ...where.lake, water: 'river' }, year),
      [`coast with the tide of ${tide.station.name}`]: coast,
      'lake without weather': surveySite(lake.place, null, lake.today),
      'coast without weather or tide': surveySite(coast.place, null, coast.today),
    };
    const onTheLake = scoreEveryModel(lake, year);
    figures.push(
      ...mainTargetFigures(name, onTheLake),
      ...worstFigures(`${name}, lake`, onTheLake),
      ...Object.entries(others).flatMap(([water, site]) =>
        worstFigures(`${name}, ${water}`, scoreEveryModel(site, year)),
      ),
    );
  }
  return figures;
};
