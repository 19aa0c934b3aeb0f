import { expect, it } from 'vitest';

import { listDriftTracks } from '@/db/listDriftTracks';
import { writeRecords } from '@/db/writeRecords';
import { createCatchPins } from '@/domain/map/catchPins';
import { createClusterIndex } from '@/domain/map/createClusterIndex';
import { createViewport } from '@/domain/map/viewport';
import { sum } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';

import { createTestPhone } from '../support/createTestPhone';
import { aTrip, put } from '../support/factories';

const POSITION = { lat: 52.1, lon: 5.18 };
const SIZE = { width: 358, height: 480 };
const NO_FILTER = { speciesId: null, dates: null };

const createSummary = (id, fields = {}) => ({
  id,
  spotId: null,
  speciesId: 'pike',
  localDate: '2026-10-13',
  position: POSITION,
  ...fields,
});

function createScatteredPins(pinCount) {
  const random = seededRandom(3);
  return Array.from({ length: pinCount }, (_, index) => ({
    id: String(index),
    lat: POSITION.lat + random() - 0.5,
    lon: POSITION.lon + random() - 0.5,
  }));
}

it('counts a catch without a place and gives it no pin', () => {
  const catches = [createSummary('a', { position: null })];

  expect(createCatchPins(catches, [], NO_FILTER)).toEqual({ pins: [], unplacedCount: 1 });
});

it('pins a catch without a position at its spot', () => {
  const catches = [createSummary('a', { position: null, spotId: 'bay' })];

  const { pins } = createCatchPins(catches, [{ id: 'bay', ...POSITION }], NO_FILTER);

  expect(pins).toEqual([{ id: 'a', ...POSITION }]);
});

it('filters pins by species', () => {
  const catches = [createSummary('a'), createSummary('b', { speciesId: 'perch' })];

  const { pins } = createCatchPins(catches, [], { ...NO_FILTER, speciesId: 'perch' });

  expect(pins).toMatchObject([{ id: 'b' }]);
});

it('filters pins by an inclusive date range', () => {
  const catches = [createSummary('a'), createSummary('b', { localDate: '2025-12-31' })];

  const { pins } = createCatchPins(catches, [], {
    ...NO_FILTER,
    dates: ['2025-01-01', '2025-12-31'],
  });

  expect(pins).toMatchObject([{ id: 'b' }]);
});

it('accounts for each of 5,000 pins in exactly one cluster', () => {
  const clusters = createClusterIndex(
    createScatteredPins(5000),
    17,
  )(createViewport(POSITION, 8, SIZE));

  expect(sum(clusters.map(({ catchCount }) => catchCount))).toBe(5000);
  expect(new Set(clusters.flatMap((cluster) => cluster.listCatchIds())).size).toBe(5000);
});

it('draws fewer than 100 markers for 5,000 pins at every zoom', () => {
  const listClusters = createClusterIndex(createScatteredPins(5000), 17);

  const markerCounts = Array.from(
    { length: 19 },
    (_, zoom) => listClusters(createViewport(POSITION, zoom, SIZE)).length,
  );

  expect(Math.max(...markerCounts)).toBeLessThan(100);
});

it('keeps catches at one position in a cluster that never splits', () => {
  const pins = ['a', 'b'].map((id) => ({ id, ...POSITION }));

  const [cluster] = createClusterIndex(pins, 17)(createViewport(POSITION, 19, SIZE));

  expect([cluster.catchCount, cluster.getExpansionZoom()]).toEqual([2, null]);
});

it('downsamples a long drift track and keeps its end', async () => {
  const { db } = createTestPhone();
  const { start } = aTrip();
  const driftTrack = Array.from({ length: 2000 }, (_, index) => ({
    lat: 52,
    lon: 5 + index / 1e5,
    t: start + index * 1000,
  }));
  await writeRecords(db, [put('trips', aTrip({ driftTrack }))]);

  const [{ positions }] = await listDriftTracks(db, null, 30);

  expect(positions.length).toBeLessThanOrEqual(301);
  expect(positions.at(-1)).toEqual(driftTrack.at(-1));
});

it('lists no track for a trip without one', async () => {
  const { db } = createTestPhone();
  await writeRecords(db, [put('trips', aTrip())]);

  expect(await listDriftTracks(db, null, 30)).toEqual([]);
});
