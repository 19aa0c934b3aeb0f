import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { writeRecords } from '@/db/writeRecords';
import { createSampleSeason } from '@/dev/sampleData/createSampleData';
import { writeSampleData } from '@/dev/sampleData/writeSampleData';
import { encodeCsv, getCsvDialect } from '@/services/transfer/exportCsv';
import { FISH_IDS, LURE_IDS, RETRIEVE_IDS } from '@/types/guideIds';
import { LANGUAGES } from '@/types/language';
import { ignoreProgress } from '@/utils/progress';

import { createTestPhone } from '../support/createTestPhone';
import { aCatch, aSpot, put } from '../support/factories';
import { collectBytes, importContent, listSorted, openContent, previewContent } from './support';

const OPTIONS = { language: 'en', units: 'metric', delimiter: ',', decimalMark: '.' };
const DIALECTS = [getCsvDialect('.', 'GB'), getCsvDialect(',', 'SE'), getCsvDialect('.', 'CH')];
const season = createSampleSeason({ endsAt: Date.parse('2026-10-13T12:00Z') });

const exportCsv = ({ db }, options) =>
  collectBytes(encodeCsv(db, { ...OPTIONS, ...options }, ignoreProgress));

async function exportRecords(changes, options) {
  const phone = createTestPhone();
  await writeRecords(phone.db, changes);
  return exportCsv(phone, options);
}

const createDecimal = (min, max) =>
  fc
    .integer({ min: min * 1e6, max: max * 1e6 })
    .chain((micros) => fc.constantFrom(micros / 1e6, Math.ceil(micros / 1e3) / 1e3 + 0));
const anyText = fc.string({
  unit: fc.constantFrom(...`ab1åØ🎣 ,;"'=+-@\t\n`, 'NA', 'Total'),
  maxLength: 10,
});
const anyName = anyText.map((text) => text.trim()).filter(Boolean);
const anyCatch = fc
  .record({
    species: fc.oneof(
      fc.record({ speciesId: fc.constantFrom(...FISH_IDS), speciesName: fc.constant(null) }),
      fc.record({ speciesId: fc.constant(null), speciesName: anyName }),
    ),
    count: fc.integer({ min: 1, max: 9999 }),
    lengthCm: fc.option(createDecimal(1, 300)),
    weightKg: fc.option(createDecimal(0.001, 1000)),
    depthM: fc.option(createDecimal(0, 2000)),
    lure: fc.option(
      fc
        .record({
          stockId: fc.option(fc.constantFrom(...LURE_IDS)),
          boxId: fc.constant(null),
          name: fc.option(anyName),
        })
        .filter(({ stockId, name }) => stockId || name),
    ),
    retrieve: fc.option(fc.constantFrom(...RETRIEVE_IDS)),
    fate: fc.constantFrom('kept', 'released', null),
    position: fc.option(fc.record({ lat: createDecimal(1, 90), lon: createDecimal(-180, 180) })),
    caughtAt: fc.oneof(
      fc.integer({ min: 3e8, max: 1.7e9 }).map((seconds) => seconds * 1000),
      // 02:30 occurred twice in Stockholm on this night.
      fc.constantFrom(Date.parse('2025-10-26T00:30Z'), Date.parse('2025-10-26T01:30Z')),
    ),
    timeZone: fc.constantFrom(
      'Europe/Stockholm',
      'America/St_Johns',
      'Pacific/Auckland',
      'Etc/GMT+2',
    ),
    notes: anyText,
  })
  .map(({ species, ...fields }) => aCatch({ ...species, ...fields }));
const anyOptions = fc
  .tuple(
    fc.constantFrom(...LANGUAGES),
    fc.constantFrom('metric', 'imperial'),
    fc.constantFrom(...DIALECTS),
  )
  .map(([language, units, dialect]) => ({ language, units, ...dialect }));

it('reads any exported catches back exactly', async () => {
  const property = fc.asyncProperty(
    fc.array(anyCatch, { minLength: 1, maxLength: 8 }),
    anyOptions,
    async (catches, options) => {
      const changes = catches.map((fields) => put('catches', fields));
      const preview = await previewContent(await exportRecords(changes, options));
      const catchesById = Object.fromEntries(
        preview.catches.map(({ id, localTime, ...fields }) => [id, fields]),
      );
      expect(catchesById).toEqual(
        Object.fromEntries(changes.map((change) => [change.id, change.put])),
      );
    },
  );
  await fc.assert(property, { seed: 30, numRuns: 50 });
});

it.each(LANGUAGES)('brings a season back on a new phone from an export in %s', async (language) => {
  const [oldPhone, newPhone] = [createTestPhone(), createTestPhone()];
  await writeSampleData(oldPhone.db, season);
  await importContent(newPhone, await exportCsv(oldPhone, { language }));

  const omitUnexported = ({
    updatedAt,
    createdAt,
    conditions,
    predictedScore,
    luresFished,
    driftTrack,
    lure,
    ...fields
  }) => ({
    ...fields,
    lure: lure && { ...lure, boxId: null },
  });
  for (const kind of ['spots', 'trips', 'catches']) {
    expect((await listSorted(newPhone, kind)).map(omitUnexported)).toEqual(
      (await listSorted(oldPhone, kind)).map(omitUnexported),
    );
  }
});

it('adds nothing when an export is imported on the same phone', async () => {
  const phone = createTestPhone();
  await writeSampleData(phone.db, season);
  const { preview } = await openContent(phone, await exportCsv(phone));
  expect(preview).toMatchObject({
    questions: [],
    problems: [],
    plan: { catches: [], trips: [], spots: [], updates: [] },
  });
});

it('starts with a byte order mark, so that Excel reads it as UTF-8', async () => {
  const bytes = await exportRecords([put('catches', aCatch())], { language: 'sv' });
  expect(Buffer.from(bytes).toString()).toMatch(/^\ufeffPost,.*Gädda/s);
});

it('writes semicolons and decimal commas for a decimal-comma region', async () => {
  const bytes = await exportRecords(
    [put('catches', aCatch({ lengthCm: 92.5, weightKg: 5.4 }))],
    getCsvDialect(',', 'DE'),
  );
  expect(new TextDecoder().decode(bytes)).toContain(';92,5;5,4;');
});

it('writes an imperial value as it was typed', async () => {
  const bytes = await exportRecords(
    [put('catches', aCatch({ lengthCm: 54.61, weightKg: 3.288545 }))],
    { units: 'imperial' },
  );
  expect(new TextDecoder().decode(bytes)).toContain(',21.5,7.25,');
});

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])(
  'keeps %s as text in every text column',
  async (text) => {
    const lure = { stockId: null, boxId: null, name: text };
    const bytes = await exportRecords([
      put('catches', aCatch({ speciesId: null, speciesName: text, lure, notes: text })),
      put('spots', aSpot({ name: text })),
    ]);
    const cells = Papa.parse(new TextDecoder().decode(bytes)).data.flat();
    expect(cells.filter((cell) => cell.endsWith(text))).toEqual(Array(4).fill(`'${text}`));
  },
);
