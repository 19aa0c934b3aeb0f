// Runs the app's own scoring for a lake on a file of hourly weather, and prints JSON.
import { parseArgs } from 'node:util';

import { GENERAL_MODELS } from '@/data/bite/general';
import { SPECIES } from '@/data/species';
import { modelAt } from '@/domain/bite/modelAt';
import { scoreAt } from '@/domain/bite/score';
import type { BiteModel } from '@/types/bite';
import type { Instant, Position } from '@/types/measures';
import { HOUR_MS } from '@/utils/time';

import { numberIn } from '../readTable';
import { readWeatherFile } from './readWeatherFile';
import { endOf, recordedSite, replay } from './replay';

const USAGE =
  'npm run -s score -- --species "Esox lucius" --lat 52.1 --lon 5.18 --weather FILE.csv';

function readOptions(args: string[]) {
  const text = { type: 'string' } as const;
  const options = { species: text, lat: text, lon: text, weather: text };
  // The strict mode would refuse "--lon -87.8" as an option without a value.
  const { values, positionals } = parseArgs({ args, options, strict: false });
  const [stray] = [...Object.keys(values).filter((name) => !(name in options)), ...positionals];
  if (stray) throw new Error(`"${stray}" is not understood. Use: ${USAGE}`);

  function given(name: keyof typeof options): string {
    const value = values[name];
    if (typeof value !== 'string') throw new Error(`--${name} is missing. Use: ${USAGE}`);
    return value.trim();
  }
  function degrees(name: 'lat' | 'lon', limit: number): number {
    const value = numberIn(given(name));
    if (value !== null && Math.abs(value) <= limit) return value;
    throw new Error(`--${name} must be a number from -${limit} to ${limit}.`);
  }
  const lake = { lat: degrees('lat', 90), lon: degrees('lon', 180), water: 'lake' as const };
  return { name: given('species'), lake, file: given('weather') };
}

function modelNamed(name: string, lake: Position & { water: 'lake' }): BiteModel {
  const isNamed = (other: string) => other.toLowerCase() === name.toLowerCase();
  if (isNamed('general')) return GENERAL_MODELS.freshwater;
  const species = Object.values(SPECIES).find(({ id, names, scientificNames }) =>
    [id, names.en, ...scientificNames].some(isNamed),
  );
  if (!species) {
    throw new Error(`There is no fish "${name}". Give a scientific or English name, or "general".`);
  }
  const model = modelAt(species, lake);
  if (!model) throw new Error(`No local forecast: ${name} has no model for a lake at this place.`);
  return model;
}

function main(args: string[]) {
  const { name, lake, file } = readOptions(args);
  const model = modelNamed(name, lake);
  const hourly = readWeatherFile(file);
  const site = recordedSite(lake, hourly);
  const { windows, days } = replay(site, model, hourly.start, endOf(hourly));
  const iso = (at: Instant) => new Date(at).toISOString();
  return {
    hours: hourly.airTempC.map((_, hour) => {
      const at = hourly.start + hour * HOUR_MS;
      return { time: iso(at), score: scoreAt(site, model, at) };
    }),
    windows: windows.map(({ start, end }) => ({ start: iso(start), end: iso(end) })),
    days: days.map(({ date, score, band }) => ({ date, score, band })),
  };
}

try {
  console.log(JSON.stringify(main(process.argv.slice(2))));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
