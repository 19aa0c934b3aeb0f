import { expect, it } from 'vitest';

import { findRecord } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { createSpotPlace } from '@/domain/log/catchPlace';
import { editCatch } from '@/services/log/catches';
import { addTrip, deleteTrip, editTrip } from '@/services/log/trips';
import { localDateOf } from '@/utils/localTime';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { createTestPhone } from '../../support/createTestPhone';
import { aCatch, aTrip } from '../../support/factories';
import { insertRecord, insertSpotWithWeather } from './support';

async function createTripWithCatch(catchFields = {}) {
  const phone = createTestPhone();
  const spot = await insertSpotWithWeather(phone);
  const trip = await insertRecord(phone, 'trips', aTrip({ spotId: spot.id, predictedScore: 61 }));
  const record = await insertRecord(
    phone,
    'catches',
    aCatch({ ...createSpotPlace(spot), tripId: trip.id, ...catchFields }),
  );
  return {
    phone,
    trip,
    record,
    readTrip: () => findRecord(phone.db, 'trips', trip.id),
    readCatch: () => findRecord(phone.db, 'catches', record.id),
  };
}

it('assigns earlier logged catches to a trip added afterwards', async () => {
  const phone = createTestPhone();
  const { id } = await insertRecord(phone, 'catches', aCatch());
  const tripId = await addTrip(phone, aTrip());
  expect((await findRecord(phone.db, 'catches', id)).tripId).toBe(tripId);
});

it('captures conditions again for an edited start', async () => {
  const { phone, trip, readTrip } = await createTripWithCatch();
  await editTrip(phone, trip, { start: Date.parse('2026-10-12T06:00+02:00') });
  expect(localDateOf((await readTrip()).conditions.sunrise, trip.timeZone)).toBe('2026-10-12');
});

it.each([
  ['notes', { notes: 'Edited' }, 61],
  ['start by ten minutes', { start: aTrip().start - 10 * MINUTE_MS }, 61],
  ['start by a day', { start: aTrip().start - DAY_MS }, null],
  ['target', { targetSpeciesId: 'perch' }, null],
])(
  'never recomputes the predicted score after an edit of the %s',
  async (_name, edit, expected) => {
    const { phone, trip, readTrip } = await createTripWithCatch();
    await editTrip(phone, trip, edit);
    expect((await readTrip()).predictedScore).toBe(expected);
  },
);

it("moves a catch and its conditions to the trip's corrected spot", async () => {
  const { phone, trip, readCatch } = await createTripWithCatch();
  const newSpot = await insertSpotWithWeather(phone, { windMs: 11 }, { lat: 53 });
  await editTrip(phone, trip, { spotId: newSpot.id });
  expect(await readCatch()).toMatchObject({
    ...createSpotPlace(newSpot),
    conditions: { windMs: 11 },
  });
});

it('leaves a catch with its own position where it is', async () => {
  const { phone, trip, record, readCatch } = await createTripWithCatch({
    position: { lat: 52.104, lon: 5.183 },
  });
  const newSpot = await insertSpotWithWeather(phone, {}, { lat: 53 });
  await editTrip(phone, trip, { spotId: newSpot.id });
  expect(await readCatch()).toEqual(record);
});

it('removes a catch from its trip when its time moves outside', async () => {
  const { phone, record, readCatch } = await createTripWithCatch();
  await editCatch(phone, record, { caughtAt: record.caughtAt - DAY_MS });
  expect((await readCatch()).tripId).toBeNull();
});

it('keeps the catches of a deleted trip', async () => {
  const { phone, trip, record, readCatch } = await createTripWithCatch();
  await deleteTrip(phone, trip.id);
  expect(await readCatch()).toMatchObject({ id: record.id, tripId: null });
});

it('restores a deleted trip with its catches', async () => {
  const { phone, trip, readTrip, readCatch } = await createTripWithCatch();
  await writeRecords(phone.db, await deleteTrip(phone, trip.id));
  expect([(await readTrip()).id, (await readCatch()).tripId]).toEqual([trip.id, trip.id]);
});
