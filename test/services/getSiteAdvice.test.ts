import { expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { surveySite } from '@/domain/bite/site';
import { getSiteAdvice } from '@/services/getSiteAdvice';

import { aSpot } from '../support/factories';

const LAPLAND_LAKE = aSpot({ lat: 66.6, lon: 19.8, timeZone: 'Europe/Stockholm' });

function getNoonAdvice(spot, date, fishId, observation = {}) {
  return getSiteAdvice(
    surveySite(spot, null, date),
    Date.parse(`${date}T11:00Z`),
    SPECIES[fishId],
    {
      clarity: null,
      isIceFree: false,
      ...observation,
    },
  );
}

it('leaves wind, cloud and tide missing when there is no forecast', () => {
  expect(getNoonAdvice(aSpot(), '2026-10-13', 'pike').conditions).toMatchObject({
    windMs: null,
    cloudPct: null,
    tide: 'unknown',
  });
});

it('returns null outside the range of the species', () => {
  expect(getNoonAdvice(aSpot(), '2026-10-13', 'muskellunge')).toBeNull();
});

it('advises ice fishing on a Lapland lake in February', () => {
  expect(getNoonAdvice(LAPLAND_LAKE, '2027-02-10', 'perch').start.setup.from).toBe('ice');
});

it('advises open-water tackle once the user reports no ice', () => {
  const advice = getNoonAdvice(LAPLAND_LAKE, '2027-02-10', 'perch', { isIceFree: true });

  expect(advice.start.setup.from).not.toBe('ice');
});
