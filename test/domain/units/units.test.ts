import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LIMITS } from '@/domain/records/limits';
import { measureFormat } from '@/domain/units/measureFormat';
import { parseMeasure } from '@/domain/units/parseMeasure';
import { timeFormat } from '@/domain/units/timeFormat';
import { LANGUAGES } from '@/types/language';

const weight = (text, assumed = 'kg') =>
  parseMeasure(text, { assumed, stored: 'kg', bounds: LIMITS.fishWeightKg });
const length = (text) => parseMeasure(text, { assumed: 'cm', stored: 'cm', bounds: [1, 1000] });
const plain = (text) => text.replace(/\s/g, ' ');

describe('parseMeasure', () => {
  it.each([
    ['3,5', 3.5],
    ['0.8', 0.8],
    [',8', 0.8],
    [' 2 KG ', 2],
    ['3.', 3],
    ['1,250', 1.25],
    ['1’250 g', 1.25],
    ['1\u00a0250 g', 1.25],
    ['1\u202f250g', 1.25],
    ['0 lb 12 oz', 0.34],
    ['7lb4', 3.289],
    ['5.5 lbs 4 oz', 2.608],
    ['22 lb', 9.979],
  ])('reads the weight %s', (text, kg) => expect(weight(text).value).toBeCloseTo(kg, 3));

  it.each([
    ['21 ½ in', 54.61],
    ['21½"', 54.61],
    ['21 1/2 inches', 54.61],
    [`2' 6"`, 76.2],
    ['1m05', 105],
    ['1,05 m', 105],
  ])('reads the length %s', (text, cm) => expect(length(text).value).toBeCloseTo(cm, 2));

  it('reads temperatures below zero and in Fahrenheit', () => {
    const water = (text) =>
      parseMeasure(text, { assumed: '°C', stored: '°C', bounds: LIMITS.waterTempC });
    expect([water('−1,5°'), water('59 °F')]).toEqual([{ value: -1.5 }, { value: 15 }]);
  });

  it.each([
    ['heavy', 'not-a-number'],
    ['1,2,3', 'not-a-number'],
    ['2-3', 'not-a-number'],
    ['1e3', 'not-a-number'],
    ['3 4', 'not-a-number'],
    ['5 cm', 'wrong-unit'],
    ['-2', 'out-of-range'],
    ['5000', 'out-of-range'],
    ['1,250 g', 'ambiguous'],
  ])('refuses %s as %s', (text, problem) => expect(weight(text)).toEqual({ problem }));

  it('reads back what a form field starts with, in every language', () => {
    const property = fc.property(
      fc.constantFrom(...LANGUAGES),
      fc.integer({ min: 1, max: 300_000 }),
      (language, grams) => {
        const text = measureFormat(language, 'metric').entryText('fishKg', grams / 1000);
        expect(weight(text)).toEqual({ value: grams / 1000 });
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('measureFormat', () => {
  it.each([
    ['en', 'imperial', 'fishKg', 1.81, '4 lb 0 oz'],
    ['en', 'imperial', 'fishKg', 0.34, '12 oz'],
    ['en', 'imperial', 'tackleG', [7, 21], '1/4–3/4 oz'],
    ['en', 'imperial', 'depthM', [2, 4], '7–13 ft'],
    ['en', 'imperial', 'tempC', 15, '59 °F'],
    ['en', 'metric', 'tempC', -0.2, '0 °C'],
    ['en', 'metric', 'pressureHpa', 1009.2, '1009 hPa'],
    ['en', 'metric', 'tackleCm', [80, 120], '0.8–1.2 m'],
    ['de', 'metric', 'lineMm', [0.2, 0.2], '0,20 mm'],
  ])('writes %s %s %s %j as %s', (locale, system, quantity, value, text) => {
    expect(plain(measureFormat(locale, system).measure(quantity, value))).toBe(text);
  });
});

describe('timeFormat', () => {
  it('shows the clock and date of the place, wherever the phone is', () => {
    const at = Date.parse('2026-05-17T00:55Z');
    expect(timeFormat('en-GB', false).time(at, 'America/Denver')).toBe('18:55');
    expect(plain(timeFormat('en-US', true).time(at, 'America/Denver'))).toBe('6:55 PM');
    expect(timeFormat('en-GB', false).dateAt(at, 'America/Denver', 'short')).toBe('16 May');
  });
});
