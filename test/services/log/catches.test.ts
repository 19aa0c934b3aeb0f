import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { findRecord, listRecords } from '@/db/readRecords';
import { createSpotPlace, NO_PLACE } from '@/domain/log/catchPlace';
import {
  deleteCatch,
  editCatch,
  logCatch,
  repeatCatch,
  restoreCatch,
} from '@/services/log/catches';

import { createTestPhone } from '../../support/createTestPhone';
import { aCatch } from '../../support/factories';
import { insertRecord, insertSpotWithWeather } from './support';

const readCatch = (phone, { id }) => findRecord(phone.db, 'catches', id);

async function logCatchWithWeather(phone, fields = {}) {
  const spot = await insertSpotWithWeather(phone, { windMs: 7 });
  return readCatch(phone, await logCatch(phone, aCatch({ ...createSpotPlace(spot), ...fields })));
}

it("captures conditions from the spot's cached forecast", async () => {
  expect((await logCatchWithWeather(createTestPhone())).conditions.windMs).toBe(7);
});

it('marks weather as missing for a time outside the cached forecast', async () => {
  const { conditions } = await logCatchWithWeather(createTestPhone(), {
    caughtAt: Date.parse('2020-06-11T12:00Z'),
  });
  expect(conditions).toMatchObject({ airTempC: null, windMs: null, pressureHpa: null });
});

it.each([
  ['polar day', { lat: 66.096, lon: 29.715 }, 'Europe/Helsinki'],
  ['polar night', { lat: -78.16, lon: 16.41 }, 'UTC'],
])('stores no sunrise or sunset during %s', async (_name, position, timeZone) => {
  const phone = createTestPhone();
  const saved = await logCatch(
    phone,
    aCatch({ position, timeZone, caughtAt: Date.parse('2020-06-20T12:00Z') }),
  );
  expect((await readCatch(phone, saved)).conditions).toMatchObject({ sunrise: null, sunset: null });
});

it('saves once when the same draft is submitted twice', async () => {
  const phone = createTestPhone();
  const id = randomUUID();
  await Promise.all([logCatch(phone, aCatch(), id), logCatch(phone, aCatch(), id)]);
  expect(await listRecords(phone.db, 'catches')).toHaveLength(1);
});

it.each([
  { notes: 'Edited' },
  { lengthCm: 61 },
  { speciesId: 'zander' },
  { fate: 'kept' },
  { position: { lat: 52.101, lon: 5.181 } },
])('keeps the photo, conditions and every other field on an edit of %j', async (edit) => {
  const phone = createTestPhone();
  const saved = await logCatchWithWeather(phone, { weightKg: 0.340194, photoKey: randomUUID() });
  await editCatch(phone, saved, edit);
  expect(await readCatch(phone, saved)).toEqual({
    ...saved,
    ...edit,
    updatedAt: expect.any(Number),
  });
});

it('drops the old weather when the time is edited', async () => {
  const phone = createTestPhone();
  const saved = await logCatchWithWeather(phone);
  await editCatch(phone, saved, { caughtAt: Date.parse('2025-01-05T12:00Z') });
  expect((await readCatch(phone, saved)).conditions.windMs).toBeNull();
});

it('drops all conditions when the place is removed', async () => {
  const phone = createTestPhone();
  const saved = await logCatchWithWeather(phone);
  await editCatch(phone, saved, NO_PLACE);
  expect(await readCatch(phone, saved)).toMatchObject({ position: null, conditions: null });
});

it('repeats the species and method of a catch, but not its size, count or photo', async () => {
  const phone = createTestPhone();
  const previous = await insertRecord(
    phone,
    'catches',
    aCatch({ speciesId: 'perch', depthM: 3, lengthCm: 40, count: 4, photoKey: randomUUID() }),
  );
  expect(await readCatch(phone, await repeatCatch(phone, previous))).toMatchObject({
    speciesId: 'perch',
    depthM: 3,
    lengthCm: null,
    count: 1,
    photoKey: null,
    caughtAt: phone.clock.now(),
  });
});

it('restores a deleted catch unchanged', async () => {
  const phone = createTestPhone();
  const saved = await logCatchWithWeather(phone, { photoKey: randomUUID() });
  await deleteCatch(phone, saved.id);
  await restoreCatch(phone, saved);
  expect(await readCatch(phone, saved)).toEqual({ ...saved, updatedAt: expect.any(Number) });
});
