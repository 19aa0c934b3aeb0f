import { describe, expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { LANGUAGES } from '@/types/language';

import { previewContent } from './support';

/** Previews one pike, with `cells` added to or replacing its columns. */
function previewRow(cells, choices) {
  const row = { Date: '2025-05-17', Species: 'Pike', ...cells };
  return previewContent([Object.keys(row).join('\t'), Object.values(row).join('\t')], choices);
}
const readCatch = async (cells, choices) => (await previewRow(cells, choices)).catches[0];

describe('dates', () => {
  // prettier-ignore
  it.each([
    '2025-05-17', '2025/5/17', '20250517', '17/05/2025', '5/17/25', '17.5.2025', '17. 5. 2025',
    '17-05-2025', '17 May 2025', '17-May-25', 'May 17, 2025', 'Saturday, May 17th 2025',
    '17. Mai 2025', 'lördag 17 maj 2025', '17 mei 2025', 'sam. 17 mai 2025', 'Sat 17/05/2025', '45794',
  ])('reads %s', async (text) => {
    expect((await readCatch({ Date: text })).localTime).toBe('2025-05-17T12:00');
  });

  it.each([
    '2025-05-17 18:00',
    '2025-05-17T18:00:00.000',
    '17.05.2025, 18:00 Uhr',
    'May 17, 2025 at 6:00 PM',
    '45794,75',
  ])('reads the time in %s', async (text) => {
    expect((await readCatch({ Date: text })).localTime).toBe('2025-05-17T18:00');
  });

  it('joins day, month and year columns', async () => {
    const { catches } = await previewContent([
      'År;Månad;Dag;Art',
      '2025;maj;7;Gädda',
      '2025;6;8;Gös',
    ]);
    expect(catches.map(({ localTime }) => localTime)).toEqual([
      '2025-05-07T12:00',
      '2025-06-08T12:00',
    ]);
  });

  it('requires an answer when day and month could be swapped', async () => {
    const { questions } = await previewRow({ Date: '01/02/2024' });
    expect(questions).toMatchObject([{ kind: 'dateOrder', options: ['dmy', 'mdy'], answer: null }]);
  });

  it('requires an answer when a two-digit year could be first or last', async () => {
    const { questions } = await previewRow({ Date: '25-05-17' });
    expect(questions).toMatchObject([{ kind: 'dateOrder', options: ['dmy', 'ymd'] }]);
  });

  it('applies the chosen date order', async () => {
    const answers = [{ kind: 'dateOrder', subject: '', answer: 'mdy' }];
    expect((await readCatch({ Date: '01/02/2024' }, { answers })).localTime).toBe(
      '2024-01-02T12:00',
    );
  });

  it('takes the date order from another row', async () => {
    const preview = await previewContent(['Date,Species', '01/02/2024,Pike', '01/31/2024,Pike']);
    expect(preview).toMatchObject({
      questions: [],
      catches: [{ localTime: '2024-01-02T12:00' }, {}],
    });
  });

  it.each([
    ['2025-02-30', 'invalid-date'],
    ['last spring', 'invalid-date'],
    ['2052-05-17', 'future-date'],
    ['', 'no-date'],
  ])('names the row with the date "%s"', async (text, code) => {
    expect(await previewRow({ Date: text })).toMatchObject({
      catches: [],
      problems: [{ code, rowNumber: 2 }],
    });
  });
});

describe('times', () => {
  // prettier-ignore
  it.each([
    ['6:15', '06:15'], ['06.15', '06:15'], ['6,3', '06:30'], ['0615', '06:15'], ['19h30', '19:30'],
    ['19u', '19:00'], ['kl. 19', '19:00'], ['7pm', '19:00'], ['12:05 AM', '00:05'],
    ['12:05\u202fPM', '12:05'], ['0.777777778', '18:40'],
  ])('reads %s as %s', async (text, expected) => {
    expect((await readCatch({ Time: text })).localTime).toBe(`2025-05-17T${expected}`);
  });

  it('uses the time zone of the position', async () => {
    const { caughtAt } = await readCatch({ Time: '15:00', Lat: '39.7', Lon: '-80.0' });
    expect(caughtAt).toBe(Date.parse('2025-05-17T15:00-04:00'));
  });

  it('reads a zone name with spaces', async () => {
    expect((await readCatch({ 'Time Zone': 'America/New York' })).timeZone).toBe(
      'America/New_York',
    );
  });

  it('converts a UTC timestamp to local time', async () => {
    expect((await readCatch({ Date: '2025-05-17T04:00:00Z' })).localTime).toBe('2025-05-17T06:00');
  });

  it('keeps both the instant and the local time of a timestamp with an offset', async () => {
    expect(await readCatch({ Date: '2025-05-17T13:00-06:00' })).toMatchObject({
      localTime: '2025-05-17T13:00',
      caughtAt: Date.parse('2025-05-17T19:00Z'),
    });
  });
});

describe('measures', () => {
  // prettier-ignore
  it.each([
    ['Weight (kg)', '3,5', 3.5], ['Weight (kg)', '1,250', 1.25], ['Gewicht in g', '1.250', 1.25],
    ['Vikt [g]', '1\u00a0250', 1.25], ['Weight', '1’250 g', 1.25], ['Weight', '7 lbs 4 oz', 3.289],
    ['Weightlbs', '2', 0.907], ['Weight (lb)', '12-8', 5.67], ['Weight (lb.oz)', '12.08', 5.67],
    ['Weight (kg)', '7 oz', 0.198], ['kg', '5.4E+00', 5.4],
  ])('reads "%s" %s as %f kg', async (heading, text, expected) => {
    expect((await readCatch({ [heading]: text })).weightKg).toBeCloseTo(expected, 3);
  });

  it('adds separate pound and ounce columns', async () => {
    expect((await readCatch({ lb: '0', oz: '12' })).weightKg).toBeCloseTo(0.34, 3);
  });

  it.each([
    ['Length in cm', '92,5', 92.5],
    ['length_in', '21 ½', 54.61],
    ['Länge (mm)', '1.020', 102],
    ['Taille', '1,02 m', 102],
    ['Length (cm)', '0', null],
    ['Length (cm)', 'n/a', null],
  ])('reads "%s" %s as %s cm', async (heading, text, expected) => {
    expect(await previewRow({ [heading]: text })).toMatchObject({
      catches: [{ lengthCm: expected }],
      questions: [],
      problems: [],
    });
  });

  it.each([
    ['78', '3.7', ['cm', 'kg']],
    ['31', '8', ['in', 'lb']],
    ['780', '3700', ['mm', 'g']],
  ])('asks for the units of %s and %s, and suggests %s', async (Length, Weight, expected) => {
    const { questions } = await previewRow({ Length, Weight });
    expect(questions.map(({ answer }) => answer)).toEqual(expected);
  });

  it('applies the chosen unit', async () => {
    const answers = [{ kind: 'unit', subject: 'Length', answer: 'in' }];
    expect((await readCatch({ Length: '50' }, { answers })).lengthCm).toBe(127);
  });

  it('keeps an invalid value in the notes and names its row', async () => {
    expect(await previewRow({ 'Length (cm)': '920' })).toMatchObject({
      catches: [{ lengthCm: null, notes: 'Length (cm): 920' }],
      problems: [{ code: 'invalid-value', rowNumber: 2 }],
    });
  });
});

describe('positions', () => {
  it.each([
    [{ Lat: '59,4', Lon: '−1,5' }],
    [{ Latitude: "59°24'N", Longitude: "1°30'W" }],
    [{ Lat: '59.4', Lon: '(1.5)' }],
    [{ GPS: '59.4, -1.5' }],
  ])('reads %o', async (cells) => {
    expect((await readCatch(cells)).position).toEqual({ lat: 59.4, lon: -1.5 });
  });

  it('reads 0, 0 as no position', async () => {
    expect((await readCatch({ Lat: '0', Lon: '0' })).position).toBeNull();
  });
});

describe('species', () => {
  it.each(LANGUAGES)('matches every species by its name in %s', async (language) => {
    const rows = Object.values(SPECIES).map(({ names }) => `2025-05-17;${names[language]}`);
    const { catches } = await previewContent(['Date;Species', ...rows]);
    expect(catches.map(({ speciesId }) => speciesId)).toEqual(Object.keys(SPECIES));
  });

  it.each([
    'esox lucius',
    'GADDA',
    'Ga\u0308dda',
    'Pike - Northern',
    'Pike (Esox lucius)',
    ' pikes ',
  ])('reads "%s" as pike', async (Species) => {
    expect((await readCatch({ Species })).speciesId).toBe('pike');
  });

  it('keeps a species that the guide lacks as written', async () => {
    expect(await readCatch({ Species: 'Creek Chub' })).toMatchObject({
      speciesId: null,
      speciesName: 'Creek Chub',
    });
  });

  it.each([
    ['Forelle', 'brown-trout'],
    ['Zandr', 'zander'],
  ])('asks whether %s is %s', async (Species, candidate) => {
    const { questions } = await previewRow({ Species });
    expect(questions).toMatchObject([
      { kind: 'species', options: expect.arrayContaining([candidate]), answer: 'as-written' },
    ]);
  });

  it('suggests yellow perch for "perch" in North America', async () => {
    const { questions } = await previewRow({ Species: 'perch', Lat: '44.6', Lon: '-100.8' });
    expect(questions).toMatchObject([{ kind: 'species', answer: 'yellow-perch' }]);
  });
});

it.each([
  [{ Killed: 'TRUE' }, 'kept'],
  [{ Återutsatt: 'nej' }, 'kept'],
  [{ 'C&R': 'x' }, 'released'],
  [{ 'Catch and Release': '' }, null],
])('reads the fate in %o as %s', async (cells, expected) => {
  expect((await readCatch(cells)).fate).toBe(expected);
});

it('keeps the stock type that a lure name starts with', async () => {
  expect((await readCatch({ Bait: 'Popper - Red' })).lure).toEqual({
    stockId: 'popper',
    boxId: null,
    name: 'Popper - Red',
  });
});
