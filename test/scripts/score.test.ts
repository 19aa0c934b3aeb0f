import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { readWeatherFile } from '@/scripts/score/readWeatherFile';
import { HOUR_MS } from '@/utils/time';

const directory = mkdtempSync(path.join(tmpdir(), 'evenrise-score-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeCsv(...lines) {
  const file = path.join(directory, 'weather.csv');
  writeFileSync(file, lines.join('\n'));
  return file;
}

function runScoreCommand(species, lat, lon) {
  const rows = Array.from({ length: 72 }, (_, hour) => {
    const time = new Date(Date.parse('2017-06-01T05:00Z') + hour * HOUR_MS).toISOString();
    return `${time},16,1012,1`;
  });
  const file = writeCsv('time,temperature_2m,pressure_msl,wind_speed_10m', ...rows);
  const args = ['--species', species, '--lat', lat, '--lon', lon, '--weather', file];
  const command = ['--import', 'tsx', 'scripts/score/main.ts', ...args];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

describe('the output for a lake in the western hemisphere', () => {
  let output;
  beforeAll(() => {
    output = JSON.parse(runScoreCommand('Esox lucius', '44', '-88.4').stdout);
  });

  it('has a score for each hour of the file', () => {
    const { hours } = output;
    expect(hours).toHaveLength(72);
    expect(hours[0]).toEqual({ time: '2017-06-01T05:00:00.000Z', score: expect.any(Number) });
  });

  it('has a score for each local day', () => {
    const { days } = output;
    expect(days.map(({ date }) => date)).toEqual(['2017-06-01', '2017-06-02', '2017-06-03']);
    expect(days[0]).toEqual({ date: '2017-06-01', score: expect.any(Number), band: 'good' });
  });

  it('has windows that cover exactly the hours scoring 55 or more', () => {
    const { hours, windows } = output;
    const isInWindow = ({ time }) => windows.some(({ start, end }) => time >= start && time < end);
    expect(windows).toHaveLength(6);
    expect(hours.filter(isInWindow)).toEqual(hours.filter((hour) => hour.score >= 55));
  });
});

it('gives a pike no score in Sydney', () => {
  expect(runScoreCommand('Esox lucius', '-33.87', '151.2')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('No local forecast'),
  });
});

it('reads missing-value codes, marks, blanks and absent hours as missing', () => {
  const file = writeCsv(
    '\uFEFFTime;Temperature_2m',
    '2000-01-01 00:00;4,5',
    '2000-01-01T01:00Z;-999',
    '',
    '2000-01-01T02:00Z;MM',
    '2000-01-01T03:00Z;',
    '2000-01-01T06:00+01:00;0',
  );
  expect(readWeatherFile(file).airTempC).toEqual([4.5, null, null, null, null, 0]);
});

it.each([
  [['date,air', '2000-01-01,4'], /header with "time"/],
  [['time,temperature_2m'], /needs rows/],
  [['time,temperature_2m', '01/02/2000 10:00,4'], /Row 1 has the time "01\/02\/2000 10:00"/],
  [['time,temperature_2m', '2000-01-01T00:00Z,4', '2000-01-01T00:00Z,5'], /Row 2 repeats/],
  [['time,temperature_2m', '2000-01-01T00:00Z,4', '9000-01-01T00:00Z,5'], /over 20 years/],
])('refuses %j with the cause', (lines, cause) => {
  expect(() => readWeatherFile(writeCsv(...lines))).toThrow(cause);
});
