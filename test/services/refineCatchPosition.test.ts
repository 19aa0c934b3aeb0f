import { expect, it } from 'vitest';

import { findRecord } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { backfillConditions } from '@/services/log/backfillConditions';
import { logCatch } from '@/services/log/catches';
import { refineCatchPosition } from '@/services/log/refineCatchPosition';

import { createTestPhone } from '../support/createTestPhone';
import { createSteadyWeather } from '../support/forecasts';

const FIX_POSITION = { lat: 58.91, lon: 13.31 };

/** Returns the catch after a refinement during which `runBeforeFix` ran. */
async function refineWithSlowFix(runBeforeFix) {
  const phone = createTestPhone({
    api: { request: async () => ({ weather: createSteadyWeather() }) },
  });
  const { id } = await logCatch(phone, {
    speciesId: 'pike',
    position: { lat: 58.9, lon: 13.3 },
    caughtAt: phone.clock.now(),
    timeZone: 'Europe/Stockholm',
  });
  phone.locator.locate = async () => {
    await runBeforeFix(phone, id);
    return { position: FIX_POSITION };
  };
  await refineCatchPosition(phone, id);
  return findRecord(phone.db, 'catches', id);
}

it('applies a fix that arrives after the weather backfill', async () => {
  const record = await refineWithSlowFix((phone) =>
    backfillConditions(phone, { waitForNextRequest: async () => undefined, attempts: new Map() }),
  );

  expect(record).toMatchObject({ position: FIX_POSITION, conditions: { airTempC: 12 } });
});

it('keeps a position that the user set before the fix arrived', async () => {
  const position = { lat: 59, lon: 14 };

  const record = await refineWithSlowFix(({ db }, id) =>
    writeRecords(db, [{ kind: 'catches', id, edit: { position } }]),
  );

  expect(record.position).toEqual(position);
});
