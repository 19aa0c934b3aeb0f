import { describe, expect, it } from 'vitest';

import { listImports } from '@/db/importHistory';
import { listRecords } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { undoImport } from '@/services/transfer/undoImport';
import { ignoreProgress } from '@/utils/progress';

import { createTestPhone } from '../support/createTestPhone';
import { aCatch, aSpot, put } from '../support/factories';
import { importContent, listSorted, openContent } from './support';

const HEADER = 'Date,Time,Species,Length (cm),Place,Lat,Lon';
const ROW = '2025-05-17,05:40,Pike,92,Udden,59.4,17.5';
const LONG_FILE = [HEADER, ...Array(600).fill(ROW)];
const TRIPS_FILE = [
  'Start Date,Start Time,End Date,End Time,Catches,Catches Per Species',
  '"May 17, 2025",05:00,"May 17, 2025",09:00,"Pike (May 17, 2025 at 05:40), Perch (May 17, 2025 at 06:10)","Pike: 1, Perch: 7"',
];
const CATCHES_FILE = [
  'Date,Time,Species,Length,Quantity',
  '"May 17, 2025",05:40,Pike,92 cm,',
  '"May 17, 2025",06:10,Perch,30 cm,3',
];

const listCatches = ({ db }) => listRecords(db, 'catches');
const omitStamps = (records) => records.map(({ updatedAt, ...fields }) => fields);

async function undoLatestImport({ db }) {
  const [entry] = await listImports(db);
  await undoImport(db, entry, ignoreProgress);
}

async function interruptImport(phone) {
  const failAfterFirstBatch = async (share) => {
    if (share > 0) throw new Error('Interrupted');
  };
  await expect(importContent(phone, LONG_FILE, failAfterFirstBatch)).rejects.toThrow('Interrupted');
  expect(await listCatches(phone)).not.toEqual([]);
}

it('writes nothing during a preview', async () => {
  const phone = createTestPhone();
  await openContent(phone, [HEADER, ROW]);
  expect(await listCatches(phone)).toEqual([]);
});

it('saves a catch without conditions', async () => {
  const phone = createTestPhone();
  await importContent(phone, [HEADER, ROW]);
  expect(await listCatches(phone)).toMatchObject([
    { speciesId: 'pike', lengthCm: 92, conditions: null },
  ]);
});

it('links a catch to the saved spot of the same name', async () => {
  const phone = createTestPhone();
  const spot = put('spots', aSpot({ name: 'Udden', lat: 59.41, lon: 17.5 }));
  await writeRecords(phone.db, [spot]);
  await importContent(phone, [HEADER, ROW]);
  expect(await listCatches(phone)).toMatchObject([{ spotId: spot.id }]);
});

describe('duplicates', () => {
  it('imports two identical rows as two catches', async () => {
    const phone = createTestPhone();
    await importContent(phone, [HEADER, ROW, ROW]);
    expect(await listCatches(phone)).toHaveLength(2);
  });

  it.each([
    ['catches', [HEADER, ROW, ROW]],
    ['a diary', [HEADER, ROW, '2025-05-18,,Blank,,Udden,,']],
    ['trips', TRIPS_FILE],
    ['waypoints', '<gpx><wpt lat="57" lon="11"/><wpt lat="57" lon="11"/></gpx>'],
  ])('adds nothing when a file of %s is imported again', async (_name, content) => {
    const phone = createTestPhone();
    await importContent(phone, content);
    const { preview } = await openContent(phone, content);
    expect(preview.plan).toMatchObject({ catches: [], trips: [], spots: [], updates: [] });
  });

  it('adds only the rows that were appended to a file', async () => {
    const phone = createTestPhone();
    await importContent(phone, [HEADER, ROW, ROW]);
    await importContent(phone, [HEADER, ROW, ROW, ROW]);
    expect(await listCatches(phone)).toHaveLength(3);
  });

  it('recognises a catch that was edited after its import', async () => {
    const phone = createTestPhone();
    await importContent(phone, [HEADER, ROW]);
    const [{ id }] = await listCatches(phone);
    await writeRecords(phone.db, [{ kind: 'catches', id, edit: { lengthCm: 99 } }]);
    await importContent(phone, [HEADER, ROW]);
    expect(await listCatches(phone)).toMatchObject([{ lengthCm: 99 }]);
  });

  it('recognises the same catch in another language and unit', async () => {
    const phone = createTestPhone();
    await importContent(phone, [HEADER, ROW]);
    await importContent(phone, ['Datum;Zeit;Fisch;Länge', '17.05.2025;5.40;Hecht;36,2 in']);
    expect(await listCatches(phone)).toHaveLength(1);
  });

  it.each([
    ['trips first', TRIPS_FILE, CATCHES_FILE],
    ['catches first', CATCHES_FILE, TRIPS_FILE],
  ])("counts each fish once from Anglers' Log's two files, %s", async (_name, ...files) => {
    const phone = createTestPhone();
    for (const file of files) await importContent(phone, file);
    const [{ id: tripId }] = await listRecords(phone.db, 'trips');
    expect((await listCatches(phone)).sort((a, b) => a.caughtAt - b.caughtAt)).toMatchObject([
      { tripId, speciesId: 'perch', count: 4, lengthCm: null },
      { tripId, speciesId: 'pike', count: 1, lengthCm: 92 },
      { tripId, speciesId: 'perch', count: 3, lengthCm: 30 },
    ]);
  });

  it('adds no blank trip for a day whose catches are saved under another trip', async () => {
    const phone = createTestPhone();
    await importContent(phone, [
      'Date,Start,End,Time,Species',
      '2025-05-17,05:00,09:00,05:40,Pike',
    ]);
    const { preview } = await openContent(phone, [
      'Date,Time,Species',
      '2025-05-17,05:40,Pike',
      '2025-05-18,07:00,Blank',
    ]);
    expect(preview.plan.trips).toHaveLength(1);
  });

  it('finishes an interrupted import on the next one', async () => {
    const phone = createTestPhone();
    await interruptImport(phone);
    await importContent(phone, LONG_FILE);
    expect(await listCatches(phone)).toHaveLength(600);
  });
});

describe('undo', () => {
  it('removes only the imported catches', async () => {
    const phone = createTestPhone();
    await writeRecords(phone.db, [put('catches', aCatch({ speciesId: 'zander' }))]);
    await importContent(phone, LONG_FILE);
    await undoLatestImport(phone);
    expect(await listCatches(phone)).toMatchObject([{ speciesId: 'zander' }]);
  });

  it('removes an imported spot', async () => {
    const phone = createTestPhone();
    await importContent(phone, [HEADER, ROW]);
    expect(await listRecords(phone.db, 'spots')).toHaveLength(1);
    await undoLatestImport(phone);
    expect(await listRecords(phone.db, 'spots')).toEqual([]);
  });

  it('keeps an imported spot that a later catch uses', async () => {
    const phone = createTestPhone();
    await importContent(phone, [HEADER, ROW]);
    const [spot] = await listRecords(phone.db, 'spots');
    await writeRecords(phone.db, [put('catches', aCatch({ spotId: spot.id }))]);
    await undoLatestImport(phone);
    expect(await listRecords(phone.db, 'spots')).toEqual([spot]);
  });

  it.each([
    ['added details', TRIPS_FILE, CATCHES_FILE],
    ['links to trips', CATCHES_FILE, TRIPS_FILE],
  ])('reverts %s', async (_name, firstFile, secondFile) => {
    const phone = createTestPhone();
    await importContent(phone, firstFile);
    const expected = omitStamps(await listSorted(phone, 'catches'));
    await importContent(phone, secondFile);
    expect(omitStamps(await listSorted(phone, 'catches'))).not.toEqual(expected);
    await undoLatestImport(phone);
    expect(omitStamps(await listSorted(phone, 'catches'))).toEqual(expected);
  });

  it('reverts an interrupted import', async () => {
    const phone = createTestPhone();
    await interruptImport(phone);
    await undoLatestImport(phone);
    expect(await listCatches(phone)).toEqual([]);
  });

  it('lets the file be imported again', async () => {
    const phone = createTestPhone();
    await importContent(phone, [HEADER, ROW]);
    await undoLatestImport(phone);
    await importContent(phone, [HEADER, ROW]);
    expect(await listCatches(phone)).toHaveLength(1);
  });
});
