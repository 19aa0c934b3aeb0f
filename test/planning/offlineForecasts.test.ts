import { describe, expect, it } from 'vitest';

import { writeForecasts } from '@/db/forecasts';
import { writeRegionForecast } from '@/db/regionForecasts';
import { listUpcomingDestinations } from '@/domain/planning/listUpcomingDestinations';
import { readSpotForecast } from '@/services/readSpotForecast';

import { createTestPhone } from '../support/createTestPhone';
import { aSpot } from '../support/factories';
import { createRegularTide, createSteadyWeather } from '../support/forecasts';
import { buildPlan } from '../support/planningFactories';

describe('listUpcomingDestinations', () => {
  it.each([
    ['2026-10-06', []],
    ['2026-10-07', ['vanern']],
    ['2026-10-18', ['vanern']],
    ['2026-10-19', []],
  ])('on %s returns %j for a plan from 16 to 18 October', (today, expected) => {
    expect(listUpcomingDestinations([buildPlan()], today).regionIds).toEqual(expected);
  });

  it('lists a spot once for two plans', () => {
    const plan = buildPlan({ destination: { kind: 'spot', spotId: 'pier' } });
    expect(listUpcomingDestinations([plan, plan], '2026-10-13').spotIds).toEqual(['pier']);
  });
});

describe('readSpotForecast', () => {
  /** 14 km from the point of the Lofoten region. */
  const NEARBY_SPOT = aSpot({ id: 'nearby', lat: 68.13, lon: 14.2, water: 'coast' });
  const weather = createSteadyWeather();

  async function createDbWithRegionForecast() {
    const { db } = createTestPhone();
    await writeRegionForecast(db, 'lofoten', { weather, tide: createRegularTide() });
    return db;
  }

  it('falls back to the weather of a nearby region, without its tide', async () => {
    const db = await createDbWithRegionForecast();
    expect(await readSpotForecast(db, NEARBY_SPOT)).toEqual({
      weather,
      fallbackRegionId: 'lofoten',
    });
  });

  it("prefers the spot's own forecast", async () => {
    const db = await createDbWithRegionForecast();
    const expected = { weather: createSteadyWeather({ windMs: 9 }) };
    await writeForecasts(db, [NEARBY_SPOT], { [NEARBY_SPOT.id]: expected });
    expect(await readSpotForecast(db, NEARBY_SPOT)).toEqual(expected);
  });

  it.each([
    ['a spot over 25 km from the region', { lon: 13.7 }],
    ['a lake beside a marine region', { water: 'lake' }],
  ])('returns null for %s', async (_, fields) => {
    const db = await createDbWithRegionForecast();
    expect(await readSpotForecast(db, { ...NEARBY_SPOT, ...fields })).toBeNull();
  });
});
