// Parses recorded Open-Meteo replies with the server's reader. The expected values are model-derived
// from the files, converted to metric units and UTC.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readReply } from '@/server/weather/readReply';
import { AIR_VARIABLES, SEA_VARIABLES } from '@/server/weather/variables';
import { WeatherFault } from '@/server/weather/WeatherFault';
import { keysOf } from '@/utils/keysOf';

import type { Figure } from '../../figures';
import type { Check } from '../main';

const VARIABLES = {
  ...AIR_VARIABLES,
  ...SEA_VARIABLES,
  highC: { ...AIR_VARIABLES.airTempC, names: ['temperature_2m_max'] satisfies [string] },
};

/** The series length and start time, then the first value of each series that has data. */
const EXPECTED_SUMMARIES: Record<string, string> = {
  'archive-brasilia-daily.json': '11 daily from 2022-12-29T03:00, highC 26.4',
  'error-400-bad-unit.json': 'refused: Cannot initialize TemperatureUnit',
  'error-400-bad-variable.json': 'refused: Cannot initialize SurfaceAndPressureVariable',
  'forecast-all-null.json': '11 daily from 2022-12-29T09:00',
  'forecast-berlin-7d-2021-old-names.json':
    '168 hourly from 2021-11-23T23:00, airTempC 6.9, pressureHpa 1025.2, windMs 2.9, gustMs 6.1, windDirDeg 261, cloudPct 100, rainMm 0, weatherCode 3',
  'forecast-germany-3d-2026.json':
    '72 hourly from 2026-03-01T23:00, airTempC 3.2, pressureHpa 1025.9, windMs 1.2, gustMs 2.3, windDirDeg 95, cloudPct 0, rainMm 0, weatherCode 0',
  'forecast-munich-7d-unixtime.json':
    '168 hourly from 2026-02-06T23:00, airTempC 6.4, windMs 2.6, windDirDeg 247',
  'forecast-toronto-8d-across-dst.json':
    '192 hourly from 2026-03-04T05:00, airTempC 0, windMs 1.8, gustMs 3.4, windDirDeg 251, rainMm 0, weatherCode 0',
  'marine-north-sea-3h-sst.json': '3 hourly from 2026-10-02T22:00, seaTempC 18.4, waveM 0.76',
  'marine-sydney-48h-waves.json': '48 hourly from 2022-12-31T13:00, waveM 1.12',
};

function summariseReply(text: string): string {
  const step = text.includes('"hourly"') ? 'hourly' : 'daily';
  try {
    const { start, ...series } = readReply(JSON.parse(text), step, VARIABLES);
    const presentFields = keysOf(series).filter((field) =>
      series[field].some((value) => value !== null),
    );
    return [
      `${series.highC.length} ${step} from ${new Date(start).toISOString().slice(0, 16)}`,
      ...presentFields.map(
        (field) =>
          `${field} ${series[field][0]}${series[field].includes(null) ? ' with gaps' : ''}`,
      ),
    ].join(', ');
  } catch (error) {
    if (error instanceof WeatherFault)
      return `${error.code}: ${error.message.match(/\w+/g)?.slice(0, 3).join(' ')}`;
    throw error;
  }
}

export const check: Check = (dataDirectory) => {
  const directory = path.join(dataDirectory, 'weather');
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  const mismatches = fileNames.flatMap((fileName): Figure[] => {
    const summary = summariseReply(readFileSync(path.join(directory, fileName), 'utf8'));
    if (summary === EXPECTED_SUMMARIES[fileName]) return [];
    return [{ name: `${fileName} was parsed as "${summary}"`, value: 1, atMost: 0 }];
  });
  const total = {
    name: 'recorded replies parsed correctly or refused with their reason',
    value: fileNames.length - mismatches.length,
    atLeast: keysOf(EXPECTED_SUMMARIES).length,
  };
  return [total, ...mismatches];
};
