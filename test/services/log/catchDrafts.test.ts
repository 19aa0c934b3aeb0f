import { expect, it } from 'vitest';

import { fromStock } from '@/domain/lures/lureUse';
import { createCatchDraft, restoreCatchDraft, saveCatchDraft } from '@/services/log/catchDrafts';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { createTestPhone } from '../../support/createTestPhone';
import { aCatch, aTrip } from '../../support/factories';
import { insertRecord } from './support';

const SETTINGS = { targetSpeciesId: 'perch', spotId: null, timeZone: 'UTC', units: 'metric' };

it("starts from the session's target and latest lure", async () => {
  const phone = createTestPhone();
  const start = phone.clock.now() - HOUR_MS;
  const trip = await insertRecord(phone, 'trips', aTrip({ state: 'active', start, end: null }));
  await insertRecord(
    phone,
    'catches',
    aCatch({ tripId: trip.id, caughtAt: start, lure: fromStock('popper') }),
  );
  const { values } = await createCatchDraft(phone, {}, SETTINGS);
  expect(values).toMatchObject({ species: { speciesId: 'pike' }, lure: { stockId: 'popper' } });
});

it('dates a catch added to a past trip within that trip', async () => {
  const phone = createTestPhone();
  const trip = await insertRecord(phone, 'trips', aTrip());
  const { defaultContext } = await createCatchDraft(phone, { tripId: trip.id }, SETTINGS);
  expect(defaultContext.caughtAt).toBe(trip.start);
});

it('restores a draft with its original time', async () => {
  const phone = createTestPhone();
  const draft = await createCatchDraft(phone, {}, SETTINGS);
  await saveCatchDraft(phone.db, draft);
  phone.clock.at += DAY_MS;
  expect(await restoreCatchDraft(phone.db, {}, 'metric')).toEqual(draft);
});

it('names the original unit of a measure restored after a change of units', async () => {
  const phone = createTestPhone();
  const draft = await createCatchDraft(phone, {}, SETTINGS);
  await saveCatchDraft(phone.db, { ...draft, values: { ...draft.values, lengthCm: '92' } });
  expect((await restoreCatchDraft(phone.db, {}, 'imperial')).values.lengthCm).toBe('92 cm');
});
