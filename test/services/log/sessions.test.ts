import { describe, expect, it } from 'vitest';

import { findRecord, listRecords } from '@/db/readRecords';
import { findActiveTrip, findTrip, listSupersededTrips } from '@/db/trips';
import { logCatch } from '@/services/log/catches';
import { confirmSession, endSession, getIdleDeadline, startSession } from '@/services/log/sessions';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { createTestPhone } from '../../support/createTestPhone';
import { aCatch, aTrip } from '../../support/factories';
import { insertRecord, insertSpotWithWeather } from './support';

const OPTIONS = { spotId: null, targetSpeciesId: 'pike', timeZone: 'Europe/Amsterdam' };

async function startTrip(phone, options = {}) {
  const { tripId } = await startSession(phone, { ...OPTIONS, ...options });
  return findTrip(phone.db, tripId);
}

async function logCatchNow(phone) {
  const { id } = await logCatch(phone, aCatch({ caughtAt: phone.clock.now() }));
  return findRecord(phone.db, 'catches', id);
}

const insertActiveTrip = (phone, start) =>
  insertRecord(phone, 'trips', aTrip({ state: 'active', start, end: null }));

it('saves a blank trip with the conditions and score of its start', async () => {
  const phone = createTestPhone();
  const spot = await insertSpotWithWeather(phone, { windMs: 7 });
  const trip = await startTrip(phone, { spotId: spot.id });
  phone.clock.at += 3 * HOUR_MS;
  await endSession(phone, trip);
  expect(await findTrip(phone.db, trip.id)).toMatchObject({
    state: 'ended',
    end: trip.start + 3 * HOUR_MS,
    conditions: { windMs: 7 },
    predictedScore: expect.any(Number),
  });
});

it('predicts no score for a species without a local model', async () => {
  const phone = createTestPhone();
  const spot = await insertSpotWithWeather(phone);
  expect(
    (await startTrip(phone, { spotId: spot.id, targetSpeciesId: 'cod' })).predictedScore,
  ).toBeNull();
});

it('returns the running session instead of starting a second', async () => {
  const phone = createTestPhone();
  const trip = await startTrip(phone);
  expect(await startSession(phone, OPTIONS)).toEqual({ tripId: trip.id, wasRunning: true });
});

it('starts one session for concurrent calls', async () => {
  const phone = createTestPhone();
  await Promise.all([startSession(phone, OPTIONS), startSession(phone, OPTIONS)]);
  expect(await listRecords(phone.db, 'trips')).toHaveLength(1);
});

it('turns a planned trip into the session, starting now', async () => {
  const phone = createTestPhone();
  const planned = await insertRecord(phone, 'trips', aTrip({ state: 'planned', end: null }));
  await startSession(phone, { ...planned, plannedTripId: planned.id });
  expect(await listRecords(phone.db, 'trips')).toMatchObject([
    { id: planned.id, state: 'active', start: phone.clock.now() },
  ]);
});

it('assigns a catch after midnight to the session of the evening before', async () => {
  const phone = createTestPhone();
  phone.clock.at = Date.parse('2026-07-01T21:21+02:00');
  const trip = await startTrip(phone);
  phone.clock.at = Date.parse('2026-07-02T00:20+02:00');
  expect((await logCatchNow(phone)).tripId).toBe(trip.id);
});

it('never ends before the start if the clock was set back', async () => {
  const phone = createTestPhone();
  const trip = await startTrip(phone);
  phone.clock.at -= HOUR_MS;
  await endSession(phone, trip);
  expect((await findTrip(phone.db, trip.id)).end).toBe(trip.start);
});

describe('a forgotten session', () => {
  it('is postponed by each catch', async () => {
    const phone = createTestPhone();
    const trip = await startTrip(phone);
    phone.clock.at += 9 * HOUR_MS;
    await logCatchNow(phone);
    expect(await getIdleDeadline(phone.db, trip)).toBe(trip.start + 19 * HOUR_MS);
  });

  it('takes no new catches', async () => {
    const phone = createTestPhone();
    await startTrip(phone);
    phone.clock.at += DAY_MS;
    expect((await logCatchNow(phone)).tripId).toBeNull();
  });

  it('takes the catches logged meanwhile once it is confirmed', async () => {
    const phone = createTestPhone();
    const trip = await startTrip(phone);
    phone.clock.at += DAY_MS;
    const { id } = await logCatchNow(phone);
    await confirmSession(phone, trip);
    expect((await findRecord(phone.db, 'catches', id)).tripId).toBe(trip.id);
  });
});

describe('sessions started on two phones', () => {
  async function createTwoSessions() {
    const phone = createTestPhone();
    const earlier = await insertActiveTrip(phone, phone.clock.now() - 2 * HOUR_MS);
    const later = await insertActiveTrip(phone, phone.clock.now() - HOUR_MS);
    return { phone, earlier, later };
  }

  it('leave the later one running', async () => {
    const { phone, later } = await createTwoSessions();
    expect((await findActiveTrip(phone.db)).id).toBe(later.id);
  });

  it("end the earlier one at the later one's start, without a write", async () => {
    const { phone, earlier, later } = await createTwoSessions();
    expect(await listSupersededTrips(phone.db)).toMatchObject([
      { id: earlier.id, state: 'ended', end: later.start },
    ]);
    expect(await findRecord(phone.db, 'trips', earlier.id)).toEqual(earlier);
  });

  it('do not revive the earlier one when the later one ends', async () => {
    const { phone, later } = await createTwoSessions();
    await endSession(phone, later);
    expect(await findActiveTrip(phone.db)).toBeNull();
  });

  it('supersede exactly one if both started at the same instant', async () => {
    const phone = createTestPhone();
    await insertActiveTrip(phone, phone.clock.now());
    await insertActiveTrip(phone, phone.clock.now());
    expect(await listSupersededTrips(phone.db)).toHaveLength(1);
  });
});
