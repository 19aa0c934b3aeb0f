import { execFileSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { convertWallClock, instantAt, isTimeZone, offsetMinutes } from '@/utils/localTime';

/** Runs in another process, because the full library would register every zone in this one. */
function evaluateWithFullLibrary(expression) {
  const script = `const moment = require('moment-timezone'); JSON.stringify(${expression})`;
  return JSON.parse(execFileSync(process.execPath, ['--print', script]));
}

describe('offsetMinutes', () => {
  it('matches the full library for every zone name and alias', () => {
    const at = Date.parse('2026-07-01T12:00Z');
    const expected = evaluateWithFullLibrary(
      `moment.tz.names().map((name) => [name, moment.tz(${at}, name).utcOffset()])`,
    );

    expect(expected.length).toBeGreaterThan(500);
    expect(expected.map(([name]) => [name, offsetMinutes(at, name)])).toEqual(expected);
  });

  it('throws for an unknown zone', () => {
    expect(() => offsetMinutes(0, 'Europe/Atlantis')).toThrow(RangeError);
  });
});

describe('isTimeZone', () => {
  it.each(['UTC', 'europe/oslo', 'America_New_York'])('accepts %s', (name) => {
    expect(isTimeZone(name)).toBe(true);
  });

  it.each(['', 'Oslo', 'Europe/', 'constructor', '__proto__'])('rejects "%s"', (name) => {
    expect(isTimeZone(name)).toBe(false);
  });
});

describe('instantAt', () => {
  it('moves a time that a clock change skips forward', () => {
    const actual = instantAt('2026-03-29', '02:30', 'Europe/Amsterdam');
    expect(actual).toBe(Date.parse('2026-03-29T03:30+02:00'));
  });

  it('gives the first of a time that occurs twice', () => {
    const actual = instantAt('2026-10-25', '02:30', 'Europe/Amsterdam');
    expect(actual).toBe(Date.parse('2026-10-25T02:30+02:00'));
  });
});

describe('convertWallClock', () => {
  // Santiago changes its clocks at midnight, Lord Howe by 30 minutes, and Apia skipped a day in 2011.
  it.each(['Europe/Amsterdam', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Apia'])(
    'matches the full library for every hour of 2011 in %s',
    (timeZone) => {
      const expected = evaluateWithFullLibrary(
        `Array.from({ length: 365 * 24 }, (_, hour) => {
          const wallText = new Date(Date.UTC(2011, 0, 1, hour)).toISOString().slice(0, 16);
          return moment.tz(wallText, '${timeZone}').valueOf();
        })`,
      );

      const actual = expected.map((_, hour) =>
        convertWallClock(Date.UTC(2011, 0, 1, hour), timeZone),
      );

      expect(actual).toEqual(expected);
    },
  );
});
