import { expect, it } from 'vitest';

import { readRegionForecast, writeRegionForecast } from '@/db/regionForecasts';
import { refreshRegionForecast } from '@/services/refreshRegionForecast';

import { createTestPhone } from '../support/createTestPhone';
import { createSteadyWeather } from '../support/forecasts';

const CACHED_WEATHER = { ...createSteadyWeather(), fetchedAt: Date.parse('2026-10-13T08:00Z') };

async function refreshWithReply(reply) {
  const phone = createTestPhone({ api: { request: async () => reply } });
  await writeRegionForecast(phone.db, 'lofoten', { weather: CACHED_WEATHER });
  await refreshRegionForecast(phone, 'lofoten');
  return readRegionForecast(phone.db, 'lofoten');
}

it('keeps the cached weather during an outage of the weather server', async () => {
  const forecast = await refreshWithReply({ weatherGap: 'unavailable' });

  expect(forecast).toEqual({ weather: CACHED_WEATHER });
});

it('replaces the cached weather with the fetched weather', async () => {
  const reply = { weather: createSteadyWeather({ windMs: 9 }) };

  expect(await refreshWithReply(reply)).toEqual(reply);
});
