// The importer's reading of anglers' files, against the results listed with them in SOURCES.md.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sum } from '@/utils/maths';

import type { Figure } from '../../figures';
import { previewFile } from '../../import/previewFile';
import type { Check } from '../main';

type Reading = Awaited<ReturnType<typeof previewFile>>['reading'];
type Summary = ReturnType<typeof summarizeReading>;

/** Totals of the whole file, and the fields of its first catch, or else of its first spot. */
function summarizeReading({ catches, trips, spots, questions, problems }: Reading) {
  return {
    ...spots[0],
    ...catches[0],
    catchCount: catches.length,
    fishCount: sum(catches.map(({ count }) => count)),
    speciesCount: new Set(catches.map((fish) => fish.scientificName ?? fish.speciesName)).size,
    keptCount: catches.filter(({ fate }) => fate === 'kept').length,
    unplacedCount: catches.filter(({ lat }) => lat === null).length,
    lastLocalTime: catches.at(-1)?.localTime,
    fishPerTrip: trips.map(({ fishCount }) => fishCount).join(),
    firstTripHours: trips[0]?.hours,
    spotCount: spots.length,
    questions: questions.map(({ kind, suggestion }) => `${kind}=${suggestion}`).join(),
    problems: problems.map(({ code }) => code).join(),
  };
}

// prettier-ignore
const EXPECTED: Record<string, Partial<Summary>> = {
  'logs/de-no-header.csv': { catchCount: 83, scientificName: 'Cyprinus carpio', localTime: '2016-05-07T19:30', lat: null },
  'logs/dk-seatrout-no-species.csv': { catchCount: 40, localTime: '2003-03-01T12:00', lengthCm: 78, weightKg: 3.7, fate: 'kept', questions: 'unit=cm,unit=kg,missingSpecies=null' },
  'logs/us-river-mdy.csv': { catchCount: 200, speciesCount: 15, speciesName: 'Pumpkinseed', localTime: '2023-08-20T15:18', lengthCm: 12.7, weightKg: 0.045, lat: 39.737585, lon: -80.03773, questions: 'unit=in,unit=lb' },
  'logs/us-walleye-app.csv': { catchCount: 17, keptCount: 4, scientificName: 'Micropterus dolomieu', localTime: '2026-06-18T13:26', timeZone: 'America/Denver', lengthCm: 41.91, depthM: 3.353, lat: 44.624161, lon: -100.84761 },
  'logs/us-bass-workbook.xlsx': { catchCount: 104, fishCount: 104, scientificName: 'Micropterus salmoides', localTime: '2023-05-14T18:40', weightKg: 1.503, lat: 42.7438, lon: -71.29395, lastLocalTime: '2023-08-23T18:48' },
  'logs/anglerslog-catches-imperial.csv': { catchCount: 169, fishCount: 288, unplacedCount: 6, scientificName: 'Cyprinus carpio', localTime: '2019-08-10T20:44', weightKg: 3.289, lure: 'Corn', lat: 36.069879, lon: -84.06117 },
  'logs/anglerslog-catches-metric.csv': { catchCount: 4, fishCount: 17, scientificName: 'Sander lucioperca', localTime: '2025-10-26T02:30', timeZone: 'Europe/Stockholm', lengthCm: 61.5, weightKg: 2.15, lat: 59.4, lon: 17.5, questions: '' },
  'logs/anglerslog-trips.csv': { fishPerTrip: '2,0,9', firstTripHours: 7 },
  'logs/made-sv-cp1252.csv': { catchCount: 0, problems: 'encoding' },
  'gpx/garmin-desktop.gpx': { spotCount: 120, name: '002', lat: -34.351895, lon: 19.330654 },
  'gpx/lowrance-converted.gpx': { spotCount: 69, name: 'Belle River Ridge', lat: 42.256765, lon: -82.545872, problems: 'route-ignored' },
  'gpx/humminbird-converted.gpx': { spotCount: 11, name: 'WP001', lat: 46.146118, lon: -93.56634, problems: 'route-ignored' },
  'gpx/navionics-route-only.gpx': { spotCount: 0, problems: 'route-only' },
  'gpx/made-navionics-markers.gpx': { spotCount: 3, name: 'Marker 001', lat: 57.612345, lon: 11.654321 },
  'gpx/opencpn-waypoints.gpx': { spotCount: 60, name: 'ABOURG', lat: 46.320281, lon: -1.842238 },
  'gpx/opencpn-unnamed.gpx': { spotCount: 1, name: '-20.49791, 150.6861', lat: -20.497905, lon: 150.686103 },
};
// prettier-ignore
const EXPECTED_RESAVED_SWEDISH: Partial<Summary> = {
  catchCount: 4, unplacedCount: 2, scientificName: 'Esox lucius', localTime: '2025-05-17T05:40', lengthCm: 92.5, weightKg: 5.4, lat: 59.4, lon: 17.5,
};

function isEqual(key: string, actual: unknown, expected: unknown): boolean {
  if (typeof actual !== 'number' || typeof expected !== 'number') return actual === expected;
  // Expected coordinates have six decimals, and other numbers three.
  return Math.abs(actual - expected) <= (key === 'lat' || key === 'lon' ? 1e-6 : 1e-3);
}

async function checkFile(
  name: string,
  filePath: string,
  expected: Partial<Summary>,
): Promise<Figure> {
  const actual: Record<string, unknown> = summarizeReading((await previewFile(filePath)).reading);
  const mismatches = Object.entries({ problems: '', ...expected })
    .filter(([key, value]) => !isEqual(key, actual[key], value))
    .map(([key, value]) => `${key} is ${actual[key]}, expected ${value}`);
  return {
    name: [name, ...mismatches].join('; '),
    value: mismatches.length,
    unit: 'mismatches',
    atMost: 0,
  };
}

/** Saves the refused Windows-1252 file as UTF-8, as the app's message advises, and reads that. */
async function checkResavedFile(filePath: string): Promise<Figure> {
  const directory = await mkdtemp(path.join(tmpdir(), 'evenrise-'));
  try {
    const resavedPath = path.join(directory, 'resaved.csv');
    await writeFile(resavedPath, new TextDecoder('windows-1252').decode(await readFile(filePath)));
    return await checkFile(
      `${path.basename(filePath)} saved as UTF-8`,
      resavedPath,
      EXPECTED_RESAVED_SWEDISH,
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}

export const check: Check = (dataDirectory) => {
  const resolvePath = (name: string) => path.join(dataDirectory, 'angler-files', name);
  return Promise.all([
    ...Object.entries(EXPECTED).map(([name, expected]) =>
      checkFile(name, resolvePath(name), expected),
    ),
    checkResavedFile(resolvePath('logs/made-sv-cp1252.csv')),
  ]);
};
