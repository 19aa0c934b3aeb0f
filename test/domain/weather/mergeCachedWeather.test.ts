import { expect, it } from 'vitest';

import { mergeCachedWeather } from '@/domain/weather/mergeCachedWeather';

it('keeps the cached seasonal means when a reply has only weather', () => {
  const cached = { weather: { fetchedAt: 1 }, seasonal: { fetchedAt: 1 } };
  const fetched = { weather: { fetchedAt: 2 } };

  expect(mergeCachedWeather(fetched, cached)).toEqual({
    weather: fetched.weather,
    seasonal: cached.seasonal,
  });
});
