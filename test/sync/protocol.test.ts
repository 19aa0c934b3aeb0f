import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { describe, expect, it } from 'vitest';

import { writeForecasts } from '@/db/forecasts';
import { findTrip } from '@/db/trips';
import { API_LIMITS } from '@/domain/api/limits';
import { LIMITS } from '@/domain/records/limits';
import { clearRefusals } from '@/services/sync/syncBacklog';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { aCatch, aSpot, aTrip, put } from '../support/factories';
import {
  dropRequest,
  dropResponse,
  interceptMethod,
  respondBadGateway,
  respondRateLimited,
  respondServerError,
} from './support/faults';
import { setUpSyncSuite, syncInOrder } from './support/setUpSyncSuite';
import { SERVER_TYPES } from './support/startSyncServer';

const createCatches = (length) => Array.from({ length }, () => put('catches', aCatch()));
const listRequests = (device, method) =>
  device.requests.filter((request) => request.method === method);
const listPushedRecords = (device) =>
  listRequests(device, 'POST').flatMap(({ body }) => JSON.parse(body).records);

/** Rewrites pushed fields in transit, to act as an app of another version. */
function rewritePushedFields(rewriteFields) {
  return interceptMethod('POST', ({ body }, forward) => {
    const records = JSON.parse(body).records.map((record) => ({
      ...record,
      fields: rewriteFields(record.fields),
    }));
    return forward({ body: JSON.stringify({ records }) });
  });
}

describe.each(SERVER_TYPES)('sync against the %s server', (serverType) => {
  const { server, createSyncedPair } = setUpSyncSuite(serverType);

  describe('concurrent edits', () => {
    it.each([
      ['older', ({ first, second }) => [first, second, first]],
      ['newer', ({ first, second }) => [second, first, second]],
    ])('resolve to the whole newer record when the %s one syncs first', async (_, getSyncOrder) => {
      const { first, second, record } = await createSyncedPair();
      await first.editRecord(record, { lengthCm: 80 });
      server.advanceTime(MINUTE_MS);
      await second.editRecord(record, { notes: 'newer' });

      await syncInOrder(...getSyncOrder({ first, second }));

      for (const device of [first, second]) {
        expect(await device.findRecord(record)).toMatchObject({ lengthCm: null, notes: 'newer' });
        expect(await device.readBacklog()).toMatchObject({ unsyncedCount: 0 });
      }
    });

    it('with equal stamps resolve identically on both devices', async () => {
      const { first, second, record } = await createSyncedPair();
      await first.editRecord(record, { notes: 'first' });
      await second.editRecord(record, { notes: 'second' });
      await syncInOrder(first, second, first);
      const resolvedRecord = await first.findRecord(record);
      expect(['first', 'second']).toContain(resolvedRecord.notes);
      expect(await second.findRecord(record)).toEqual(resolvedRecord);
    });

    it('leave the stamp of the winning local edit unchanged', async () => {
      const { first, second, record } = await createSyncedPair();
      await first.editRecord(record, { notes: 'older' });
      const editedAt = server.advanceTime(MINUTE_MS);
      await second.editRecord(record, { notes: 'newer' });
      server.advanceTime(DAY_MS);
      await syncInOrder(first, second, first);
      expect(await first.findRecord(record)).toMatchObject({ updatedAt: editedAt });
    });

    it('resolve to the newer record in the same run when a push is superseded', async () => {
      const { first, second, record } = await createSyncedPair();
      await first.editRecord(record, { notes: 'older' });
      server.advanceTime(MINUTE_MS);
      await second.editRecord(record, { notes: 'newer' });
      first.interceptor = interceptMethod('POST', (_, forward) => second.runSync().then(forward));
      await first.runSync();
      expect(await first.findRecord(record)).toMatchObject({ notes: 'newer' });
    });
  });

  describe('a delete', () => {
    it('wins over an older edit that syncs later', async () => {
      const { first, second, record } = await createSyncedPair();
      await second.editRecord(record, { notes: 'older' });
      server.advanceTime(MINUTE_MS);
      await first.deleteRecord(record);
      await syncInOrder(first, second, first);
      expect([await first.findRecord(record), await second.findRecord(record)]).toEqual([
        null,
        null,
      ]);
    });

    it('loses to a newer edit', async () => {
      const { first, second, record } = await createSyncedPair();
      await first.deleteRecord(record);
      server.advanceTime(MINUTE_MS);
      await second.editRecord(record, { notes: 'newer' });
      await syncInOrder(first, second, first);
      expect(await first.findRecord(record)).toMatchObject({ notes: 'newer' });
    });

    it("of a spot keeps the spot's catches", async () => {
      const { first, second, record } = await createSyncedPair();
      const spot = put('spots', aSpot());
      await first.writeRecords(spot);
      await first.editRecord(record, { spotId: spot.id });
      await syncInOrder(first, second);
      await first.deleteRecord(spot);
      await syncInOrder(first, second);
      expect(await second.listRecords('spots')).toEqual([]);
      expect(await second.findRecord(record)).toMatchObject({ spotId: spot.id });
    });
  });

  describe('a wrong clock', () => {
    it('that is slow does not lose its later edit', async () => {
      const { first, second, record } = await createSyncedPair();
      second.clockSkewMs = -DAY_MS;
      await second.runSync();
      await first.editRecord(record, { notes: 'earlier' });
      server.advanceTime(MINUTE_MS);
      await second.editRecord(record, { notes: 'later' });
      await syncInOrder(first, second, first);
      expect(await first.findRecord(record)).toMatchObject({ notes: 'later' });
    });

    it('that is years ahead has its edit restamped to server time', async () => {
      const { first, second, record } = await createSyncedPair();
      first.clockSkewMs = 3000 * DAY_MS;
      await first.editRecord(record, { notes: 'future' });
      await syncInOrder(first, second);
      const expected = { notes: 'future', updatedAt: server.clock.now() };
      expect(await second.findRecord(record)).toMatchObject(expected);
    });
  });

  it('delivers an offline edit that is older than the last pull of the other device', async () => {
    const { first, second, record } = await createSyncedPair();
    await first.editRecord(record, { notes: 'offline' });
    server.advanceTime(HOUR_MS);
    await second.writeRecords(put('spots', aSpot()));
    await syncInOrder(second, second, first, second);
    expect(await second.findRecord(record)).toMatchObject({ notes: 'offline' });
  });

  it.each(
    Object.entries({
      dropRequest,
      dropResponse,
      respondServerError,
      respondBadGateway,
      respondRateLimited,
    }),
  )('keeps a record pending through %s, then stores it once', async (_, fault) => {
    const { first, second } = await createSyncedPair();
    await first.writeRecords(put('spots', aSpot()));
    first.interceptor = interceptMethod('POST', fault);
    await expect(first.runSync()).rejects.toThrow('API request failed');
    expect(await first.readBacklog()).toMatchObject({ pendingRecordCount: 1 });

    first.interceptor = null;
    await syncInOrder(first, second);
    expect(await first.readBacklog()).toMatchObject({ pendingRecordCount: 0 });
    expect(await second.listRecords('spots')).toHaveLength(1);
  });

  describe('paging', () => {
    it('resumes an interrupted pull at the next page', async () => {
      const { first, second } = await createSyncedPair();
      await first.writeRecords(...createCatches(1100));
      await first.runSync();
      second.interceptor = (_, forward) =>
        second.requests.length === 2 ? dropRequest() : forward();
      await expect(second.runSync()).rejects.toThrow('unreachable');
      await second.runSync();

      expect(second.requests[2].path).toBe(second.requests[1].path);
      expect(await second.listRecords('catches')).toHaveLength(1101);
    });

    it.each([450, 1300])(
      'resumes an interrupted push of %i records without repeats',
      async (recordCount) => {
        const { first } = await createSyncedPair();
        await first.writeRecords(...createCatches(recordCount));
        first.interceptor = (request, forward) =>
          first.requests.length === 2 ? dropResponse(request, forward) : forward();
        await expect(first.runSync()).rejects.toThrow('unreachable');
        await first.runSync();

        expect(listPushedRecords(first)).toHaveLength(recordCount);
        expect(await first.readBacklog()).toMatchObject({ unsyncedCount: 0 });
      },
    );

    it('keeps each push under the size limit', async () => {
      const { first } = await createSyncedPair();
      const driftTrack = Array(LIMITS.trackPoints).fill({
        lat: 52 + 1 / 3,
        lon: 5 + 1 / 3,
        t: 1.79e12,
      });
      await first.writeRecords(
        ...Array.from({ length: 3 }, () => put('trips', aTrip({ driftTrack }))),
      );
      await first.runSync();

      const bodySizes = listRequests(first, 'POST').map(({ body }) => body.length);
      expect(bodySizes).toHaveLength(3);
      expect(Math.max(...bodySizes)).toBeLessThan(API_LIMITS.pushBytes);
    });
  });

  it('delivers an edit that was made during a push', async () => {
    const { first, second, record } = await createSyncedPair();
    await first.editRecord(record, { notes: 'before' });
    first.interceptor = interceptMethod('POST', (_, forward) =>
      first.editRecord(record, { notes: 'during' }).then(forward),
    );
    await syncInOrder(first, first, second);
    expect(await second.findRecord(record)).toMatchObject({ notes: 'during' });
  });

  it('pushes a record once when several runs start together', async () => {
    const { first, record } = await createSyncedPair();
    await first.editRecord(record, { notes: 'edited' });
    await Promise.all([first.runSync(), first.runSync(), first.runSync()]);
    expect(listPushedRecords(first)).toHaveLength(1);
  });

  describe('a refused record', () => {
    async function createRefusal() {
      const pair = await createSyncedPair();
      await pair.first.editRecord(pair.record, { notes: 'refused' });
      await pair.first.writeRecords(put('spots', aSpot()));
      pair.first.interceptor = rewritePushedFields((fields) => ({ ...fields, lengthCm: -1 }));
      await syncInOrder(pair.first, pair.second);
      pair.first.interceptor = null;
      pair.first.requests = [];
      return pair;
    }

    it('blocks no other record', async () => {
      const { second } = await createRefusal();
      expect(await second.listRecords('spots')).toHaveLength(1);
    });

    it('is stored with its reason and left out of later pushes', async () => {
      const { first, record } = await createRefusal();
      await first.writeRecords(put('trips', aTrip()));
      await first.runSync();
      expect(listPushedRecords(first)).toMatchObject([{ kind: 'trips' }]);
      const { refusedItems } = await first.readBacklog();
      expect(refusedItems).toMatchObject([{ recordId: record.id, reason: 'invalid' }]);
    });

    it.each([
      ['an edit', (device, record) => device.editRecord(record, { count: 2 })],
      ['a retry', (device) => clearRefusals(device.getPhone().db)],
    ])('is pushed again after %s', async (_, requeueRecord) => {
      const { first, second, record } = await createRefusal();
      await requeueRecord(first, record);
      await syncInOrder(first, second);
      expect(await second.findRecord(record)).toMatchObject({ notes: 'refused' });
    });

    it('is isolated when a proxy refuses the whole request as too large', async () => {
      const { first, record } = await createSyncedPair();
      await first.writeRecords(...createCatches(5));
      await first.editRecord(record, { notes: 'x'.repeat(4000) });
      first.interceptor = ({ body = '' }, forward) =>
        body.length > 4000 ? new Response('Too large', { status: 413 }) : forward();
      await first.runSync();
      expect(await first.readBacklog()).toMatchObject({
        pendingRecordCount: 0,
        refusedItems: [{ recordId: record.id, reason: 'too-large' }],
      });
    });
  });

  it('neither pushes nor counts local-only tables', async () => {
    const { first } = await createSyncedPair();
    const spot = put('spots', aSpot());
    await first.writeRecords(spot);
    const savedSpot = await first.findRecord(spot);
    await writeForecasts(first.getPhone().db, [savedSpot], {
      [savedSpot.id]: {
        weatherGap: 'no-server',
      },
    });
    await first.runSync();
    expect(listPushedRecords(first)).toMatchObject([{ kind: 'spots' }]);
    expect(await first.readBacklog()).toMatchObject({ unsyncedCount: 0 });
  });

  describe('schema differences', () => {
    it('leave absent values absent on the other device', async () => {
      const { second, record } = await createSyncedPair();
      expect(await second.findRecord(record)).toMatchObject({ position: null, lengthCm: null });
    });

    it('do not erase a field that an older app omits', async () => {
      const { first, second, record } = await createSyncedPair();
      await first.editRecord(record, { depthM: 4 });
      await syncInOrder(first, second);
      await second.editRecord(record, { notes: 'older app' });
      second.interceptor = rewritePushedFields((fields) => ({ ...fields, depthM: undefined }));
      await syncInOrder(second, first);
      expect(await first.findRecord(record)).toMatchObject({ depthM: 4, notes: 'older app' });
    });

    it('skip a record that this release cannot read, until a migration pulls it again', async () => {
      const { first, second, record } = await createSyncedPair();
      await first.editRecord(record, { speciesId: 'zander' });
      second.interceptor = async (_, forward) =>
        new Response((await (await forward()).text()).replace('zander', 'unknown-species'));
      await syncInOrder(first, second);
      expect(await second.findRecord(record)).toMatchObject({ speciesId: 'pike' });

      const { openDatabase } = second.getPhone();
      const migrations = schemaMigrations({ migrations: [{ toVersion: 2, steps: [] }] });
      await second.restartApp({
        openDatabase: (spec) =>
          openDatabase({ ...spec, schema: { ...spec.schema, version: 2 }, migrations }),
      });
      second.interceptor = null;
      await second.runSync();
      expect(await second.findRecord(record)).toMatchObject({ speciesId: 'zander' });
    });
  });

  describe('an active trip on each device', () => {
    async function startTrip(device) {
      const start = server.advanceTime(HOUR_MS);
      const trip = put('trips', aTrip({ state: 'active', start, end: null }));
      await device.writeRecords(trip);
      return trip;
    }

    it('reads as ended when the later one started', async () => {
      const { first, second } = await createSyncedPair();
      const earlierTrip = await startTrip(first);
      const laterTrip = await startTrip(second);
      await syncInOrder(first, second, first);
      const expected = { state: 'ended', end: laterTrip.put.start };
      expect(await findTrip(first.getPhone().db, earlierTrip.id)).toMatchObject(expected);
    });

    it('keeps a real end that syncs after the later one started', async () => {
      const { first, second } = await createSyncedPair();
      const earlierTrip = await startTrip(first);
      await first.runSync();
      const end = server.advanceTime(MINUTE_MS);
      await first.editRecord(earlierTrip, { state: 'ended', end });
      await startTrip(second);
      await syncInOrder(second, first, second);
      expect(await findTrip(second.getPhone().db, earlierTrip.id)).toMatchObject({ end });
    });
  });
});
