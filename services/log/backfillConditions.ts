import { readDayWithoutWeather } from '@/db/readDayWithoutWeather';
import { listRecords } from '@/db/readRecords';
import { writeRecords, type Change } from '@/db/writeRecords';
import { forecastReplySchema } from '@/domain/api/forecast';
import { MIN_PAST_WEATHER_DATE, type PastWeatherRequest } from '@/domain/api/pastWeather';
import { snapshotAt } from '@/domain/bite/conditions';
import { mergeConditions } from '@/domain/log/mergeConditions';
import type { Place } from '@/domain/water/waterTemperature';
import type { Forecast } from '@/types/forecast';
import type { Instant, LocalDate } from '@/types/measures';
import type { Catch, Spot, Trip } from '@/types/records';
import { addDays, localDateOf } from '@/utils/localTime';
import { roundTo } from '@/utils/maths';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import type { SignedInPhone } from '../phone';
import { getConditionsPlace } from './captureConditions';

/** A pass ends after this many replies without weather. */
const MAX_FAILED_BATCHES = 3;
const RETRY_AFTER_FAILURE_MS = 30 * MINUTE_MS;
/** For a reply whose weather has a gap at the record's time. */
const RETRY_AFTER_GAP_MS = DAY_MS;

/** The records of one place and day. */
interface Batch {
  request: PastWeatherRequest;
  entries: { record: Catch | Trip; place: Place }[];
}

export interface BackfillOptions {
  /** Awaited before each request. */
  waitForNextRequest(): Promise<void>;
  /** Earlier attempts by record id. Reuse it between passes. */
  attempts: Map<string, { updatedAt: Instant; retryAt: Instant }>;
  signal?: AbortSignal;
}

/** The smallest newer stamp, so that any edit or delete by the user, on any phone, wins over a backfill. */
const getBackfillStamp = (record: Catch | Trip) => record.updatedAt + 1;

/** Records without a spot share a batch within a tenth of a degree, the weather model's grid. */
function groupByPlace(date: LocalDate, records: (Catch | Trip)[], spots: Spot[]): Batch[] {
  const batches = new Map<string, Batch>();
  for (const record of records) {
    const spot = spots.find(({ id }) => id === record.spotId) ?? null;
    const place = getConditionsPlace(record, spot);
    if (!place) continue;

    const { lat, lon, water } = place;
    const key = spot?.id ?? [roundTo(lat, 1), roundTo(lon, 1), water].join();
    const tideStation = spot?.tideStation ?? { use: 'nearest' };
    const batch = batches.get(key) ?? {
      request: { lat, lon, water, tideStation, date },
      entries: [],
    };
    batch.entries.push({ record, place });
    batches.set(key, batch);
  }
  return [...batches.values()];
}

function createChange(
  record: Catch | Trip,
  place: Place,
  forecast: Forecast,
  editId: string,
): Change | null {
  const isCatch = 'caughtAt' in record;
  const conditions = mergeConditions(
    record.conditions,
    snapshotAt(place, forecast, isCatch ? record.caughtAt : record.start),
  );
  if (JSON.stringify(conditions) === JSON.stringify(record.conditions)) return null;

  const version = { updatedAt: getBackfillStamp(record), editId };
  return isCatch
    ? { kind: 'catches', id: record.id, put: { ...record, conditions }, version }
    : { kind: 'trips', id: record.id, put: { ...record, conditions }, version };
}

/** Returns whether the server had weather for the batch. */
async function fillBatch(
  { api, db, newId }: SignedInPhone,
  batch: Batch,
  signal?: AbortSignal,
): Promise<boolean> {
  const forecast = await api.request({
    method: 'POST',
    path: '/past-weather',
    body: batch.request,
    reply: forecastReplySchema,
    signal,
  });
  await writeRecords(
    db,
    batch.entries.flatMap(
      ({ record, place }) => createChange(record, place, forecast, newId()) ?? [],
    ),
  );
  return forecast.weather !== undefined;
}

/** Fetches missing weather for catches and ended trips, newest day first, with one request per place and day. */
export async function backfillConditions(
  phone: SignedInPhone,
  { waitForNextRequest, attempts, signal }: BackfillOptions,
): Promise<void> {
  const { db, clock } = phone;
  function isDue(record: Catch | Trip): boolean {
    const attempt = attempts.get(record.id);
    return !attempt || record.updatedAt > attempt.updatedAt || clock.now() >= attempt.retryAt;
  }

  let failedBatchCount = 0;
  // A local date can be one day ahead of UTC.
  let day = await readDayWithoutWeather(db, addDays(localDateOf(clock.now(), 'UTC'), 2));

  while (day && day.date >= MIN_PAST_WEATHER_DATE && failedBatchCount < MAX_FAILED_BATCHES) {
    const dueRecords = [...day.catches, ...day.trips].filter(isDue);
    for (const batch of groupByPlace(day.date, dueRecords, await listRecords(db, 'spots'))) {
      await waitForNextRequest();
      const hasWeather = await fillBatch(phone, batch, signal);
      if (!hasWeather) failedBatchCount += 1;
      const retryAt = clock.now() + (hasWeather ? RETRY_AFTER_GAP_MS : RETRY_AFTER_FAILURE_MS);
      for (const { record } of batch.entries) {
        attempts.set(record.id, { updatedAt: getBackfillStamp(record), retryAt });
      }
    }
    day = await readDayWithoutWeather(db, day.date);
  }
}
