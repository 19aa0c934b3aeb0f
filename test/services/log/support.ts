import { writeForecasts } from '@/db/forecasts';
import { findRecord } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';

import { aSpot, put } from '../../support/factories';
import { createSteadyWeather } from '../../support/forecasts';

/** Writes a record, and returns it as it is read back. */
export async function insertRecord({ db }, kind, fields) {
  const change = put(kind, fields);
  await writeRecords(db, [change]);
  return findRecord(db, kind, change.id);
}

/** The spot's cached forecast covers the 30 days before the test clock's date. */
export async function insertSpotWithWeather(phone, readings = {}, spotFields = {}) {
  const spot = await insertRecord(phone, 'spots', aSpot(spotFields));
  await writeForecasts(phone.db, [spot], { [spot.id]: { weather: createSteadyWeather(readings) } });
  return spot;
}
