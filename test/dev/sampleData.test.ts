import { expect, it } from 'vitest';

import { listRecords } from '@/db/readRecords';
import { createSampleHistory, createSampleSeason } from '@/dev/sampleData/createSampleData';
import { writeSampleData } from '@/dev/sampleData/writeSampleData';

import { createTestPhone } from '../support/createTestPhone';

const endsAt = Date.parse('2026-10-13T12:00Z');
const season = createSampleSeason({ endsAt });

it('returns the same season for the same seed', () => {
  expect(createSampleSeason({ endsAt })).toEqual(season);
});

it('creates records that pass validation', async () => {
  const { db } = createTestPhone();
  await writeSampleData(db, season);
  expect(await listRecords(db, 'catches')).toHaveLength(110);
});

it('places every catch within its trip', () => {
  for (const { tripId, caughtAt } of season.catches) {
    const { start, end } = season.trips.find(({ id }) => id === tripId);
    expect(caughtAt).toBeGreaterThanOrEqual(start);
    expect(caughtAt).toBeLessThanOrEqual(end);
  }
});

it('includes blank trips', () => {
  const tripIdsWithCatches = new Set(season.catches.map(({ tripId }) => tripId));
  expect(season.trips.length - tripIdsWithCatches.size).toBeGreaterThan(5);
});

it('derives every water temperature from weather', () => {
  const origins = new Set(season.trips.map(({ conditions }) => conditions.waterTempOrigin));
  expect(origins).toEqual(new Set(['air-lag', 'sea-surface']));
});

it.each([1, 12, 137])('creates a history of exactly %i catches', (catchCount) => {
  expect(createSampleHistory({ endsAt, catchCount }).catches).toHaveLength(catchCount);
});
