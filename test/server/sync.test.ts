import { describe, expect, it, vi } from 'vitest';

import { API_LIMITS } from '@/domain/api/limits';
import { LIMITS } from '@/domain/records/limits';
import { ACCOUNT_RECORD_BYTES } from '@/server/sync/pushRecords';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { aRecord, deleted, edited, signIn, START } from '../support/api';
import { backendForFile } from '../support/backendForFile';
import { aCatch, aSpot, aTrip } from '../support/factories';

const backend = backendForFile();

const aPike = (fields?, version?) => aRecord('catches', aCatch(fields), version);
const outcomes = (answers) => answers.map(({ status, reason }) => reason ?? status);

async function pullAll(phone) {
  const pages = [await phone.pull()];
  while (pages.at(-1).hasMore) pages.push(await phone.pull(pages.at(-1).cursor));
  return pages.map(({ records }) => records);
}

describe('two phones', () => {
  it('share records, children before their parents too', async () => {
    const phone = await signIn(backend);
    const tablet = await signIn(backend, phone.account.address);
    const spot = aRecord('spots', aSpot());
    const trip = aRecord('trips', aTrip({ spotId: spot.id }));
    const pike = aPike({ tripId: trip.id });
    expect(await tablet.pull()).toEqual({
      records: [],
      cursor: 1,
      hasMore: false,
      epoch: expect.any(String),
      serverTime: START,
    });

    await phone.push(pike);
    await phone.push(trip, spot);

    const { records, cursor } = await tablet.pull();
    expect(records).toEqual([pike, trip, spot]);
    expect(await tablet.pull(cursor)).toMatchObject({ records: [], cursor, hasMore: false });
  });

  it('keep the newest edit, and the loser is offered the winner again', async () => {
    const phone = await signIn(backend);
    const older = aPike({ lengthCm: 70 });
    const newer = edited(older, { lengthCm: 92 });
    await phone.push(newer);
    const { cursor } = await phone.pull();

    expect(outcomes(await phone.push(older))).toEqual(['superseded']);

    expect((await phone.pull(cursor)).records).toEqual([newer]);
  });

  it('get an edit that was made offline long before their last pull', async () => {
    const phone = await signIn(backend);
    await phone.push(aPike());
    const { cursor } = await phone.pull();
    const offline = aPike({}, { updatedAt: START - 90 * DAY_MS });

    await phone.push(offline);

    expect((await phone.pull(cursor)).records).toEqual([offline]);
  });

  it('cannot bring a deleted record back with an older edit, and its content is gone', async () => {
    const phone = await signIn(backend);
    const pike = aPike({ notes: 'Under the bridge' });
    const tombstone = deleted(pike);
    await phone.push(pike);
    await phone.push({ ...tombstone, fields: pike.fields });

    expect(outcomes(await phone.push(pike))).toEqual(['superseded']);

    expect((await phone.pull()).records).toEqual([tombstone]);
  });

  it('may each have an active trip', async () => {
    const phone = await signIn(backend);
    const active = () => aRecord('trips', aTrip({ state: 'active', end: null }));

    expect(outcomes(await phone.push(active(), active()))).toEqual(['accepted', 'accepted']);
  });
});

describe('a push', () => {
  it('changes nothing when repeated after a lost reply and a restart', async () => {
    const phone = await signIn(backend);
    const pike = aPike();
    await phone.push(pike);
    const { cursor } = await phone.pull();
    await backend.restartServer();
    await vi.waitFor(() => phone.pull(), 30_000);

    expect(outcomes(await phone.push(pike))).toEqual(['accepted']);

    expect((await phone.pull(cursor)).records).toEqual([]);
  });

  it('may hold several versions of one record', async () => {
    const phone = await signIn(backend);
    const first = aPike();
    const second = edited(first, { count: 2 });

    expect(outcomes(await phone.push(first, second, first))).toEqual([
      'accepted',
      'accepted',
      'superseded',
    ]);

    expect((await phone.pull()).records).toEqual([second]);
  });

  it('is answered record by record, so a bad one blocks nothing', async () => {
    const phone = await signIn(backend);
    const good = aPike({}, { updatedAt: START + 5 * MINUTE_MS });

    const answers = await phone.push(
      aPike({ lengthCm: 9200 }),
      aPike({}, { updatedAt: START + 5 * MINUTE_MS + 1 }),
      aRecord('boats', {}),
      aPike({}, { id: 'not-a-uuid' }),
      { id: aPike().id, updatedAt: 'yesterday' },
      good,
    );

    expect(outcomes(answers)).toEqual([
      'invalid',
      'clock-ahead',
      'unknown-kind',
      'invalid',
      'invalid',
      'accepted',
    ]);
    expect(answers[0].detail).toContain('lengthCm');
    expect((await phone.pull()).records).toEqual([good]);
  });

  it('keeps the fields that an older app omits, and drops a claimed owner or plan', async () => {
    const phone = await signIn(backend);
    const pike = aPike({ notes: 'On the drop-off' });
    await phone.push(pike);

    await phone.push(
      edited(pike, { notes: undefined, lengthCm: 92, userId: 'someone', isPro: true }),
    );

    expect((await phone.pull()).records[0].fields).toEqual({ ...pike.fields, lengthCm: 92 });
  });

  it('carries any text unchanged', async () => {
    const phone = await signIn(backend);
    const pike = aPike({ notes: `Gädda "92" \\ '); -- $1 \u0000 \ud83d \u{1f3a3} <b>\n` });

    await phone.push(pike);

    expect((await phone.pull()).records).toEqual([pike]);
  });

  it('is refused whole past its limits or when it is not JSON', async () => {
    const { call, push, pull } = await signIn(backend);
    const tooMany = Array.from({ length: API_LIMITS.pushRecords + 1 }, () => aPike());
    const tooLarge = [aPike({ notes: 'x'.repeat(API_LIMITS.pushBytes) })];

    expect((await call('POST', '/sync', { records: tooMany })).code).toBe('bad-request');
    expect((await call('POST', '/sync', { records: tooLarge })).code).toBe('too-large');
    expect(
      (await call('POST', '/sync', '{"records":[', { 'content-type': 'application/json' })).code,
    ).toBe('bad-request');
    expect(await push()).toEqual([]);
    expect((await pull()).records).toEqual([]);
  });

  it('cannot overfill an account, which deleting frees again', async () => {
    const phone = await signIn(backend);
    const [long, short] = [aPike({ notes: 'x'.repeat(4000) }), aPike()];
    await phone.push(long);
    await backend.context.db
      .updateTable('accounts')
      .set({ record_bytes: ACCOUNT_RECORD_BYTES })
      .where('id', '=', phone.account.id)
      .execute();

    const answers = await phone.push(short, deleted(long), short);

    expect(outcomes(answers)).toEqual(['account-full', 'accepted', 'accepted']);
  });
});

describe('a pull', () => {
  it('comes in pages of 500 with nothing missed or doubled', async () => {
    const phone = await signIn(backend);
    const log = Array.from({ length: 1000 }, () => aPike());
    for (let from = 0; from < log.length; from += 200)
      await phone.push(...log.slice(from, from + 200));

    expect(await pullAll(phone)).toEqual([log.slice(0, 500), log.slice(500)]);
  });

  it('comes in smaller pages when records are as large as they may be', async () => {
    const phone = await signIn(backend);
    const point = { lat: -52.123456789012345, lon: -115.12345678901234, t: START };
    const drifts = Array.from({ length: 4 }, () =>
      aRecord('trips', aTrip({ driftTrack: Array(LIMITS.trackPoints).fill(point) })),
    );
    await phone.push(...drifts.slice(0, 2));
    await phone.push(...drifts.slice(2));

    expect((await pullAll(phone)).map((page) => page.length)).toEqual([2, 2]);

    const tombstones = drifts.map(deleted);
    await phone.push(...tombstones);
    expect(await pullAll(phone)).toEqual([tombstones]);
  });

  it.each(['-1', '1.5', 'yesterday', '1e30'])('refuses the cursor %s', async (since) => {
    const phone = await signIn(backend);

    expect((await phone.call('GET', `/sync?since=${since}`)).code).toBe('bad-request');
  });
});
