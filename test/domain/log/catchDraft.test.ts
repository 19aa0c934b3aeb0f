import { expect, it } from 'vitest';

import { applyLivePosition, resolveCatchContext } from '@/domain/log/catchDraft';
import { createSpotPlace, NO_PLACE } from '@/domain/log/catchPlace';

import { aSpot } from '../../support/factories';

const homeSpot = aSpot({ id: 'home' });
const denverSpot = aSpot({ id: 'denver', lat: 39.64, lon: -104.85, timeZone: 'America/Denver' });
const spots = [homeSpot, denverSpot];
const defaultContext = {
  ...createSpotPlace(homeSpot),
  caughtAt: Date.parse('2026-10-13T12:00:42Z'),
  timeZone: homeSpot.timeZone,
};
const wallTime = { date: '2026-05-16', time: '13:00', timeZone: homeSpot.timeZone };

it('keeps the exact default time and place if neither is overridden', () => {
  expect(resolveCatchContext({ place: null, wallTime: null }, defaultContext, spots)).toEqual(
    defaultContext,
  );
});

it("reads an entered time on the chosen place's clock", () => {
  const context = resolveCatchContext(
    { place: createSpotPlace(denverSpot), wallTime },
    defaultContext,
    spots,
  );
  expect(context).toMatchObject({
    caughtAt: Date.parse('2026-05-16T19:00Z'),
    timeZone: 'America/Denver',
  });
});

it("keeps a photo's zone for a catch without a place", () => {
  const values = { place: NO_PLACE, wallTime: { ...wallTime, timeZone: 'Etc/GMT+5' } };
  expect(resolveCatchContext(values, defaultContext, spots).caughtAt).toBe(
    Date.parse('2026-05-16T18:00Z'),
  );
});

it('assigns a live position to the spot within 1 km', () => {
  const context = applyLivePosition(
    { defaultContext, tripId: null },
    { lat: 39.645, lon: -104.85 },
    spots,
  );
  expect(context.spotId).toBe('denver');
});

it('assigns no spot to a live position far from all of them', () => {
  const position = { lat: 59.3, lon: 18.1 };
  expect(applyLivePosition({ defaultContext, tripId: null }, position, spots)).toMatchObject({
    spotId: null,
    position,
    timeZone: 'Europe/Stockholm',
  });
});

it("keeps the session's spot wherever the boat is", () => {
  const position = { lat: 52.2, lon: 5.3 };
  expect(applyLivePosition({ defaultContext, tripId: 'trip' }, position, spots)).toMatchObject({
    spotId: 'home',
    position,
  });
});
