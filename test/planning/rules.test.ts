import { expect, it } from 'vitest';

import { JURISDICTIONS } from '@/data/jurisdictions';
import { findClosedSeason } from '@/domain/rules/closedSeasons';
import planning from '@/locales/en/planning.json';
import { findJurisdiction } from '@/services/findJurisdiction';

it.each([
  ['Strasbourg', 48.58, 7.77, 'fr'],
  ['Kehl, across the Rhine', 48.57, 7.82, 'de'],
  ['Helsingør', 56.04, 12.62, 'dk'],
  ['Helsingborg, across the sound', 56.04, 12.68, 'se'],
  ['Kelso', 55.6, -2.43, 'scotland'],
  ['Carlisle', 54.9, -2.93, 'england-wales'],
  ['Bala', 52.9, -3.6, 'england-wales'],
  ['Lough Erne', 54.4, -7.75, 'ie'],
  ['the Canadian side of Lake Erie', 42.3, -81.5, 'ca'],
  ['Alaska', 61, -150, 'us'],
  ['the Faroe Islands', 62, -6.8, null],
  ['Réunion', -21, 55.5, null],
  ['Poland', 53.8, 21.6, null],
  ['the middle of the Atlantic', 45, -35, null],
])('finds the jurisdiction of %s', async (_, lat, lon, expected) => {
  expect(await findJurisdiction({ lat, lon })).toBe(expected);
});

it.each([
  ['nl', 'zander', 'lake', '2027-03-31', false],
  ['nl', 'zander', 'lake', '2027-04-01', true],
  ['nl', 'zander', 'lake', '2027-05-31', true],
  ['nl', 'sea-trout', 'river', '2026-10-13', true],
  ['nl', 'roach', 'lake', '2027-04-15', false],
  ['england-wales', 'barbel', 'river', '2027-05-01', true],
  ['england-wales', 'tench', 'lake', '2027-05-01', false],
  ['dk', 'sea-trout', 'river', '2026-12-31', true],
  ['dk', 'sea-trout', 'river', '2027-01-15', true],
  ['dk', 'sea-trout', 'river', '2027-01-16', false],
  ['se', 'eel', 'lake', '2027-07-01', true],
])('%s %s in a %s on %s is usually closed: %s', (id, speciesId, water, date, expected) => {
  expect(findClosedSeason(JURISDICTIONS[id], speciesId, water, [date]) !== null).toBe(expected);
});

it('finds a closure that starts on the last day of a trip', () => {
  expect(
    findClosedSeason(JURISDICTIONS.nl, 'pike', 'lake', ['2027-02-28', '2027-03-01']),
  ).not.toBeNull();
});

it('words every closure as usual practice', () => {
  const { closed, closedAllYear } = planning.rules;

  for (const sentence of [...Object.values(closed), ...Object.values(closedAllYear)]) {
    expect(sentence).toMatch(/usually/i);
  }
});

it('states no size, age or date in a permit note', () => {
  expect(JSON.stringify(planning.jurisdiction)).not.toMatch(/\d/);
});
