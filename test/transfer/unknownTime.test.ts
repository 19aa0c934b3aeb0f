import { describe, expect, it } from 'vitest';

import { readDayWithoutWeather } from '@/db/readDayWithoutWeather';
import { listRecords } from '@/db/readRecords';
import { analyzeLog } from '@/services/insights/analyzeLog';
import { editCatch } from '@/services/log/catches';
import { editTrip } from '@/services/log/trips';
import { encodeCsv } from '@/services/transfer/exportCsv';
import { ignoreProgress } from '@/utils/progress';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { createTestPhone } from '../support/createTestPhone';
import { collectBytes, formatLocalTime, importContent, previewContent } from './support';

const UNTIMED_DIARY = [
  'Date,Species,Depth (m),Spot,Latitude,Longitude',
  '2025-05-17,Pike,3,Reed Bay,59.3,18.1',
  '2025-05-18,Blank,,Reed Bay,59.3,18.1',
];

async function importUntimedDiary() {
  const phone = createTestPhone();
  await importContent(phone, UNTIMED_DIARY);
  const readFirst = async (kind) => (await listRecords(phone.db, kind))[0];
  return { phone, readFirst, record: await readFirst('catches'), trip: await readFirst('trips') };
}

describe('an import', () => {
  it.each([
    ['Date,Species', '2025-05-17,Pike', true],
    ['Date,Start,End,Species', '2025-05-17,06:00,09:00,Pike', true],
    ['Date,Time,Species', '2025-05-17,06:00–09:00,Pike', true],
    ['Date,Time,Species', '2025-05-17,12:00,Pike', undefined],
    ['Date,Start,End,Time,Species', '2025-05-17,06:00,09:00,07:10,Pike', undefined],
  ])('of %s as %s sets isTimeUnknown of the catch to %s', async (header, row, expected) => {
    const { catches } = await previewContent([header, row]);
    expect(catches.map(({ isTimeUnknown }) => isTimeUnknown)).toEqual([expected]);
  });

  it("takes a trip's times only from the rows that have one", async () => {
    const rows = ['2025-05-17,,Perch', '2025-05-17,18:00,Pike', '2025-05-17,19:30,Pike'];
    const { trips } = await previewContent(['Date,Time,Species', ...rows, '2025-05-18,,Blank']);
    const [{ start, end, timeZone, isTimeUnknown }] = trips;
    expect(isTimeUnknown).toBeUndefined();
    expect([start, end].map((at) => formatLocalTime(at, timeZone))).toEqual([
      '2025-05-17T18:00',
      '2025-05-17T19:30',
    ]);
  });
});

describe('a record without a time', () => {
  it('is not queued for past weather', async () => {
    const { phone } = await importUntimedDiary();
    expect(await readDayWithoutWeather(phone.db, '2026-01-01')).toBeNull();
  });

  it('is not plotted in a depth profile', async () => {
    const { phone, record } = await importUntimedDiary();
    const catches = [{ ...record, localDate: '2025-05-17' }];
    const log = { catches, trips: [], boxLures: [], spots: await listRecords(phone.db, 'spots') };
    const defaults = { speciesId: 'pike', date: '2025-05-17' };
    const { depthProfiles } = await analyzeLog(log, defaults, ignoreProgress);
    expect(depthProfiles.map(({ points }) => points)).toEqual([[]]);
  });

  it('has no time after a CSV export is read back', async () => {
    const { phone } = await importUntimedDiary();
    const options = { language: 'en', units: 'metric', delimiter: ',', decimalMark: '.' };
    const csvBytes = await collectBytes(encodeCsv(phone.db, options, ignoreProgress));
    const { catches, trips } = await previewContent(csvBytes);
    expect([...catches, ...trips].map((record) => record.isTimeUnknown)).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('gets no conditions when the date of the catch is edited', async () => {
    const { phone, record, readFirst } = await importUntimedDiary();
    await editCatch(phone, record, { caughtAt: record.caughtAt - DAY_MS });
    expect(await readFirst('catches')).toMatchObject({ isTimeUnknown: true, conditions: null });
  });

  it('gets conditions when the time of the catch is entered', async () => {
    const { phone, record, readFirst } = await importUntimedDiary();
    await editCatch(phone, record, { caughtAt: record.caughtAt - HOUR_MS });
    expect(await readFirst('catches')).toMatchObject({
      isTimeUnknown: false,
      conditions: { sunAltitudeDeg: expect.any(Number) },
    });
  });

  it('stays in its untimed trip when the time of the catch is entered', async () => {
    const { phone, record, readFirst } = await importUntimedDiary();
    await editCatch(phone, record, { caughtAt: record.caughtAt - HOUR_MS });
    expect((await readFirst('catches')).tripId).toBe(record.tripId);
  });

  it('gets conditions when the start of the trip is entered', async () => {
    const { phone, trip, readFirst } = await importUntimedDiary();
    await editTrip(phone, trip, { start: trip.start - HOUR_MS });
    expect(await readFirst('trips')).toMatchObject({
      isTimeUnknown: false,
      conditions: { sunAltitudeDeg: expect.any(Number) },
    });
  });
});
