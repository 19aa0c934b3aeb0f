import { describe, expect, it } from 'vitest';

import { FISH_GUIDES } from '@/data/guide/fish';
import { JURISDICTIONS } from '@/data/jurisdictions';
import { REGIONS } from '@/data/regions';
import { SPECIES } from '@/data/species';
import { surveySite } from '@/domain/bite/site';
import { rankSpecies } from '@/domain/planning/rankSpecies';
import { isInRegion, selectDefaultRegion } from '@/domain/planning/regions';
import { timeZoneAt } from '@/domain/sky/timeZoneAt';
import { findJurisdiction } from '@/services/findJurisdiction';
import { JURISDICTION_IDS } from '@/types/jurisdiction';
import { MODE_OF_WATER } from '@/types/water';
import { offsetMinutes } from '@/utils/localTime';

import { TODAY } from '../support/forecasts';

const regions = Object.values(REGIONS);
const getRanking = (region, today = TODAY) =>
  rankSpecies(
    surveySite(region, null, today),
    Object.values(SPECIES),
    FISH_GUIDES,
    JURISDICTIONS[region.jurisdictionId],
  );

it.each(JURISDICTION_IDS)('%s has an inland and a coastal region', (jurisdictionId) => {
  const modes = regions
    .filter((region) => region.jurisdictionId === jurisdictionId)
    .map(({ water }) => MODE_OF_WATER[water]);

  expect(new Set(modes)).toEqual(new Set(['freshwater', 'marine']));
});

describe.each(regions)('$id', (region) => {
  it('lies in its jurisdiction', async () => {
    expect(await findJurisdiction(region)).toBe(region.jurisdictionId);
  });

  it('has the clock of its position', () => {
    const at = Date.parse(TODAY);

    expect(offsetMinutes(at, region.timeZone)).toBe(offsetMinutes(at, timeZoneAt(region)));
  });

  it('has a forecast for more than one species', () => {
    expect(getRanking(region).length).toBeGreaterThan(1);
  });
});

describe('the species ranking', () => {
  it('orders the species in season by score', () => {
    const scores = getRanking(REGIONS['lake-erie'])
      .filter(({ isInSeason }) => isInSeason)
      .map(({ day }) => day.score);

    expect(new Set(scores).size).toBeGreaterThan(1);
    expect(scores).toEqual([...scores].sort((a, b) => b - a));
  });

  it('puts every species in season before those out of season', () => {
    const inSeasonFlags = getRanking(REGIONS['lake-erie'], '2027-01-20').map(
      ({ isInSeason }) => isInSeason,
    );

    expect(new Set(inSeasonFlags)).toEqual(new Set([true, false]));
    expect(inSeasonFlags.indexOf(false)).toBe(inSeasonFlags.lastIndexOf(true) + 1);
  });

  it('puts a species that is usually closed last', () => {
    expect(getRanking(REGIONS['silkeborg-lakes'], '2027-04-20').at(-1).species.id).toBe('pike');
  });

  it.each(['pike', 'red-drum', 'tusk'])('omits %s, which has no model in Lofoten', (speciesId) => {
    expect(getRanking(REGIONS.lofoten).map(({ species }) => species.id)).not.toContain(speciesId);
  });
});

describe('the default region', () => {
  it('is the one nearest to the spot', () => {
    expect(selectDefaultRegion(regions, { lat: 53.1, lon: 5.8 }, 'UTC').id).toBe('frisian-lakes');
  });

  it("is in the phone's time zone when there is no spot", () => {
    expect(selectDefaultRegion(regions, null, 'Europe/Dublin').jurisdictionId).toBe('ie');
  });
});

it('does not count a lake as part of the coastal region beside it', () => {
  expect(isInRegion({ ...REGIONS.funen, water: 'lake' }, REGIONS.funen)).toBe(false);
});
