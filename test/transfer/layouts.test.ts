import { describe, expect, it } from 'vitest';

import { encodeWorkbook } from '@/dev/sampleData/encodeWorkbook';
import { HOUR_MS } from '@/utils/time';

import { previewContent } from './support';

const PIKE = { speciesId: 'pike', localTime: '2025-05-17T05:40', lengthCm: 92.5 };
const HEADER = 'Date;Time;Species;Length (cm)';
const ROW = '2025-05-17;05:40;Pike;92,5';

describe('CSV', () => {
  it.each(
    Object.entries({
      'Swedish headings': ['Datum;Klockslag;Fiskart;Längd i cm', ROW],
      'Dutch headings': ['Vangstdatum;Tijdstip;Vissoort;Lengte cm', ROW],
      'German headings': ['Fangdatum;Uhrzeit;Fisch;Größe (cm)', ROW],
      'French headings': ['Date;Heure;Espèce;Taille en cm', ROW],
      'Danish headings': ['Dato;Tidspunkt;Fiskeart;Længde (cm)', ROW],
      'Norwegian headings': ['Dato;Klokkeslett;Art;Lengde (cm)', ROW],
      'a byte order mark and CRLF': `\ufeff${HEADER}\r\n${ROW}\r\n`,
      'CR line ends': `${HEADER}\r${ROW}`,
      'title rows': ['My log, 2025, Sweden', 'Exported;2026-01-01', '', HEADER, ROW],
      'a separator hint': ['sep=;', HEADER, ROW],
      'empty rows': [HEADER, ';;;', '  ', ROW, ';;;'],
      'a total row': [HEADER, ROW, 'Summa 2025;;;92,5'],
      'a dividing line': [HEADER, ROW, '=====;=====;;'],
      'run-together capitals': ['CATCHDATE;TIMECAUGHT;SPECIESNAME;LENGTHCM', ROW],
      'a repeated header': [HEADER, HEADER, ROW],
      'a row of units': ['Date;Time;Species;Length', ';;;cm', ROW],
      'a space after each comma': [
        'Date, Notes, Time, Species, cm',
        '2025-05-17, "a, b", 05:40, Pike, 92.5',
      ],
      'no header': ['Hecht;17.05.2025;05:40;92,5 cm'],
      'unknown date and species headings': ['Päivä;Time;Name;cm', ROW],
    }),
  )('reads a file with %s', async (_name, content) => {
    expect(await previewContent(content)).toMatchObject({
      catches: [PIKE],
      trips: [],
      problems: [],
      questions: [],
    });
  });

  it('adds unknown columns to the notes', async () => {
    const { catches } = await previewContent([
      'Date,Species,Lure weight,Notes',
      '2025-05-17,Pike,28 g,Calm',
    ]);
    expect(catches).toMatchObject([{ weightKg: null, notes: 'Calm\nLure weight: 28 g' }]);
  });

  it('applies a corrected column', async () => {
    const columns = [{ sheetIndex: 0, columnIndex: 2, field: 'length' }];
    const { catches } = await previewContent(['Date,Species,Pituus cm', '2025-05-17,Pike,80'], {
      columns,
    });
    expect(catches).toMatchObject([{ lengthCm: 80, notes: '' }]);
  });

  it('does not read row numbers as numbers of fish', async () => {
    const rows = [1, 2, 3, 4, 5].map((rowNumber) => `${rowNumber},2025-05-17,Pike`);
    const { catches } = await previewContent(['Count,Date,Species', ...rows]);
    expect(catches.map(({ count }) => count)).toEqual([1, 1, 1, 1, 1]);
  });

  it('leaves out a row that an unquoted separator has shifted', async () => {
    const preview = await previewContent(['Date,Species,cm,kg', '2025-05-17,Pike,92,5,5,4']);
    expect(preview).toMatchObject({
      catches: [],
      problems: [{ code: 'extra-cells', rowNumber: 2 }],
    });
  });

  it('requires a species for a file that names none', async () => {
    const { questions } = await previewContent(['Date,cm', '2025-05-17,78']);
    expect(questions).toMatchObject([{ kind: 'missingSpecies', answer: null }]);
  });

  it('repeats the date above if the user chooses so', async () => {
    const answers = [{ kind: 'missingDate', subject: '', answer: 'previous' }];
    const { catches } = await previewContent([HEADER, ROW, ';06:00;Perch;30'], { answers });
    expect(catches[1].localTime).toBe('2025-05-17T06:00');
  });

  it('reads quoted line breaks across chunk boundaries', async () => {
    const rows = Array.from(
      { length: 3000 },
      (_, index) => `2025-05-17,Gädda,"Rad ${index},\n""två"" ${'å'.repeat(index % 40)}."`,
    );
    const { catches } = await previewContent(['Datum,Art,Notes', ...rows]);
    expect(catches.map(({ notes }) => notes)).toEqual(
      rows.map((_, index) => `Rad ${index},\n"två" ${'å'.repeat(index % 40)}.`),
    );
  });
});

describe('trips', () => {
  it.each(['Blank,', 'Schneider,', 'Pike,0', ','])('reads "%s" as a blank trip', async (cells) => {
    const preview = await previewContent(['Date,Species,Count', `2025-05-17,${cells}`]);
    expect(preview).toMatchObject({ catches: [], trips: [{ state: 'ended' }] });
  });

  it('groups catches into trips by day and place if the log has blanks', async () => {
    const { trips, catches } = await previewContent([
      'Date,Time,Venue,Species',
      '2025-05-17,06:00,Mill Pool,Pike',
      '2025-05-17,09:00,Mill Pool,Perch',
      '2025-05-18,07:00,Mill Pool,Blank',
    ]);
    expect(trips.map(({ id }) => catches.filter(({ tripId }) => tripId === id).length)).toEqual([
      2, 0,
    ]);
  });

  it('reads a list in one cell of a species column', async () => {
    const { catches } = await previewContent([
      'Date;Species',
      '2025-05-16;Trout, Rainbow',
      '2025-05-17;Pike, perch',
    ]);
    expect(catches.map(({ speciesId }) => speciesId)).toEqual(['rainbow-trout', 'pike', 'perch']);
  });

  it('ends a session on the next day, across a clock change', async () => {
    const { trips } = await previewContent(['Date,Time,Species', '2025-10-25,22:00–04:00,']);
    expect(trips[0].end - trips[0].start).toBe(7 * HOUR_MS);
  });

  it.each([
    [['Date;Catch', '2025-05-17;3 perch, 1 pike']],
    [['Date;Catches Per Species', '2025-05-17;Abborre: 3, Gädda: 1']],
    [['Date;Perch;Pike;Zander', '2025-05-17;3;1;0']],
  ])('reads the totals in %j', async (content) => {
    const { catches } = await previewContent(content);
    expect(catches).toMatchObject([
      { speciesId: 'perch', count: 3 },
      { speciesId: 'pike', count: 1 },
    ]);
  });
});

describe('spots', () => {
  const header = 'Date,Species,Place,Lat,Lon';

  it('makes one spot of a named place, from any row that has its position', async () => {
    const { spots, catches } = await previewContent([
      header,
      '2025-05-17,Cod,Pier,,',
      '2025-05-18,Cod,pier,57.6,11.6',
    ]);
    expect(spots).toHaveLength(1);
    expect(catches.map(({ spotId }) => spotId)).toEqual([spots[0].id, spots[0].id]);
  });

  it('separates distant places of the same name', async () => {
    const { spots } = await previewContent([
      header,
      '2025-05-17,Cod,Pier,57.6,11.6',
      '2025-05-18,Cod,Pier,69.7,18.9',
    ]);
    expect(spots).toHaveLength(2);
  });

  it('keeps a place without a position in the notes', async () => {
    const { catches } = await previewContent([header, '2025-05-17,Cod,Pier,,']);
    expect(catches).toMatchObject([{ spotId: null, notes: 'Place: Pier' }]);
  });

  it('reads a table of waypoints', async () => {
    const { spots } = await previewContent(['Name,Lat,Lon', 'Reef,57.6,11.6']);
    expect(spots).toMatchObject([{ name: 'Reef', lat: 57.6, lon: 11.6 }]);
  });
});

describe('XLSX', () => {
  const header = ['Date', 'Time', 'Species', 'Length (cm)'];
  const row = [{ serial: 45794 }, { serial: 340 / 1440 }, 'Pike', 92.5];

  it('reads every sheet', async () => {
    const { catches } = await previewContent(
      encodeWorkbook({ May: [['My log'], header, row], June: [header, row] }),
    );
    expect(catches).toMatchObject([PIKE, PIKE]);
  });

  it('skips an excluded sheet', async () => {
    const workbook = encodeWorkbook({ Log: [header, row], Records: [header, row] });
    expect((await previewContent(workbook, { excludedSheetIndexes: [1] })).catches).toHaveLength(1);
  });

  it('names a sheet that is not a log', async () => {
    const { problems } = await previewContent(
      encodeWorkbook({
        Log: [header, row],
        Totals: [
          ['Species', 'Count'],
          ['Pike', 7],
        ],
      }),
    );
    expect(problems).toMatchObject([{ code: 'no-table', sheetName: 'Totals' }]);
  });

  it('makes no blank trips of a dated sheet that has no species column', async () => {
    const workbook = encodeWorkbook({
      Log: [header, row],
      Costs: [
        ['Date', 'Item'],
        [row[0], 'Reel'],
      ],
    });
    expect((await previewContent(workbook)).trips).toEqual([]);
  });

  it('uses only the fraction of a time cell that exceeds a day', async () => {
    const { catches } = await previewContent(
      encodeWorkbook({ Log: [header, row.with(1, { serial: 2 + 340 / 1440 })] }),
    );
    expect(catches).toMatchObject([PIKE]);
  });

  it('takes a missing year from the sheet name', async () => {
    const { catches } = await previewContent(
      encodeWorkbook({ 'Season 2025': [header, row.with(0, '17 May')] }),
    );
    expect(catches).toMatchObject([PIKE]);
  });

  it('suggests the species that a sheet is named after', async () => {
    const { catches } = await previewContent(
      encodeWorkbook({ Hecht: [header.toSpliced(2, 1), row.toSpliced(2, 1)] }),
    );
    expect(catches).toMatchObject([PIKE]);
  });
});

describe('GPX', () => {
  const previewGpx = (body) =>
    previewContent(`<?xml version="1.0"?><gpx version="1.1">${body}</gpx>`);

  it.each([
    ['<name>\n Ö &amp; reef\n</name>', 'Ö & reef'],
    ['<name><![CDATA[007]]></name>', '007'],
    ['<link><name>Not this</name></link>', '-57.6, 11.6'],
  ])('names the waypoint with %s "%s"', async (children, name) => {
    const { spots } = await previewGpx(`<wpt lon="11.6" lat="-57.6">${children}</wpt>`);
    expect(spots).toMatchObject([{ name, lat: -57.6, lon: 11.6 }]);
  });

  it('makes no spots of route points', async () => {
    const preview = await previewGpx(
      '<wpt lat="57" lon="11"/><rte><rtept lat="58" lon="11"/></rte>',
    );
    expect(preview).toMatchObject({ spots: [{ lat: 57 }], problems: [{ code: 'route-ignored' }] });
  });

  it('names a waypoint with invalid coordinates', async () => {
    const { problems } = await previewGpx('<wpt lat="57" lon="11"/><wpt lat="97" lon="11"/>');
    expect(problems).toMatchObject([{ code: 'invalid-waypoint', rowNumber: 2 }]);
  });
});

describe('refusals', () => {
  it.each([
    ['Windows-1252', 'encoding', () => Buffer.from('Datum;Art\n2025-05-17;Gädda', 'latin1')],
    ['UTF-16', 'encoding', () => Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le')],
    ['an empty file', 'empty', () => ''],
    ['a header without rows', 'empty', () => HEADER],
    ['a PDF', 'unsupported', () => '%PDF-1.7'],
    ['an unclosed quote', 'unclosed-quote', () => [HEADER, '2025-05-17;05:40;"Pike;92', ROW]],
    ['a truncated workbook', 'damaged', () => encodeWorkbook({ Log: [['Date']] }).slice(0, 300)],
    ['a truncated GPX file', 'damaged', () => '<gpx><wpt lat="57" lon="11"></wpt>'],
    ['a GPX file with only a track', 'route-only', () => '<gpx><trk></trk></gpx>'],
    ['more than 20 MB', 'too-large', () => new Uint8Array(20_000_001)],
    ['50,001 rows', 'too-many-rows', () => [HEADER, ...Array(50_001).fill(ROW)]],
  ])('refuses %s as %s', async (_name, reason, createContent) => {
    await expect(previewContent(createContent())).rejects.toMatchObject({ reason });
  });
});
