import { describe, expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { getCachedOutlook, getCachedSite } from '@/services/outlookCache';
import { outlookFor } from '@/services/outlookFor';

import { aSpot } from '../support/factories';

const TODAY = '2026-10-13';

describe('getCachedSite', () => {
  it('returns the same site for the same arguments', () => {
    const spot = aSpot();
    expect(getCachedSite(spot, null, TODAY)).toBe(getCachedSite(spot, null, TODAY));
  });

  it('returns a new site on the next day', () => {
    const spot = aSpot();
    getCachedSite(spot, null, TODAY);
    expect(getCachedSite(spot, null, '2026-10-14').today).toBe('2026-10-14');
  });

  it('returns a new site for a new forecast', () => {
    const spot = aSpot();
    const firstSite = getCachedSite(spot, null, TODAY);
    expect(getCachedSite(spot, { weather: null }, TODAY)).not.toBe(firstSite);
  });
});

describe('getCachedOutlook', () => {
  const site = getCachedSite(aSpot(), null, TODAY);

  it('returns the same outlook for the same arguments', () => {
    const firstOutlook = getCachedOutlook(site, SPECIES.pike, true);
    expect(getCachedOutlook(site, SPECIES.pike, true)).toBe(firstOutlook);
  });

  it('scores again for another target', () => {
    getCachedOutlook(site, SPECIES.pike, true);
    const expected = outlookFor(site, SPECIES.burbot, true);
    expect(getCachedOutlook(site, SPECIES.burbot, true)).toEqual(expected);
  });

  it('returns general windows once Pro has ended', () => {
    getCachedOutlook(site, SPECIES.pike, true);
    expect(getCachedOutlook(site, SPECIES.pike, false).windowed.isGeneral).toBe(true);
  });
});
