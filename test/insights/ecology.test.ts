import { describe, expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { seasonalWater } from '@/domain/water/seasonal';
import { getEcology } from '@/services/getEcology';

import { aSpot } from '../support/factories';

const LAPLAND = { lat: 67.8, lon: 20.2 };

function estimateEcology(speciesId, date, { anomalyC = 0, ...spotFields } = {}) {
  const spot = aSpot(spotFields);
  const now = Date.parse(`${date}T12:00Z`);
  return getEcology(speciesId, spot, now, seasonalWater(spot)(now) + anomalyC);
}

const listFoodIds = (ecology) => ecology.diet.map(({ food }) => food.id);

function getHatchStart(options) {
  const { calendarRows } = estimateEcology('perch', '2027-04-25', options);
  const { periods } = calendarRows.find(({ entry }) => entry.id === 'green-drake');
  return Date.parse(periods.findLast(({ availability }) => availability === 'peak').from);
}

describe('calendar', () => {
  it('advances a spring hatch in unusually warm water', () => {
    expect(getHatchStart({ anomalyC: 3 })).toBeLessThan(getHatchStart({}));
  });

  it('delays a spring hatch in a cold climate', () => {
    expect(getHatchStart(LAPLAND)).toBeGreaterThan(Date.parse('2027-05-25'));
  });

  it('puts a spring hatch late in the year in the southern hemisphere', () => {
    expect(getHatchStart({ lat: -45, lon: 169 })).toBeGreaterThan(Date.parse('2027-09-01'));
  });

  it.each([
    ['North America', true, { lat: 41.07, lon: -71.85 }],
    ['Europe', false, { lat: 52.1, lon: 4.2 }],
  ])('on a coast of %s, includes menhaden: %s', (_, isExpected, position) => {
    const { calendarRows } = estimateEcology('cod', '2027-06-01', { water: 'coast', ...position });
    expect(calendarRows.some(({ entry }) => entry.id === 'menhaden')).toBe(isExpected);
  });
});

describe('diet', () => {
  it.each([
    ['2027-07-15', true],
    ['2027-01-15', false],
  ])('on %s, includes crayfish for perch: %s', (date, isExpected) => {
    expect(listFoodIds(estimateEcology('perch', date)).includes('crayfish')).toBe(isExpected);
  });

  it.each([
    ['coast', true],
    ['lake', false],
  ])('at a %s near Stockholm, includes herring for pike: %s', (water, isExpected) => {
    const ecology = estimateEcology('pike', '2027-04-15', { water, lat: 59.3, lon: 18.9 });
    expect(listFoodIds(ecology).includes('herring')).toBe(isExpected);
  });

  it('is empty for salmon in a river', () => {
    expect(
      estimateEcology('salmon', '2027-07-01', { water: 'river', lat: 63, lon: 10.3 }).diet,
    ).toEqual([]);
  });

  it.each([
    ['2027-01-15', -3, true],
    ['2027-06-15', 0, false],
  ])('on %s with anomalyC=%i, suggests an ice lure: %s', (date, anomalyC, isExpected) => {
    const { diet } = estimateEcology('roach', date, { anomalyC });
    const imitations = diet.flatMap((item) => item.imitations);
    expect(imitations.some(({ id }) => id === 'mormyshka')).toBe(isExpected);
  });

  it('has an imitation for every food of every species', () => {
    const unmatchedFoods = Object.values(SPECIES).flatMap(({ id, waters }) =>
      waters.flatMap((water) =>
        estimateEcology(id, '2027-06-15', { water })
          .diet.filter(({ imitations }) => imitations.length === 0)
          .map(({ food }) => `${id} ${water} ${food.id}`),
      ),
    );
    expect(unmatchedFoods).toEqual([]);
  });

  it('describes a species that does not live at the spot for its usual water', () => {
    const ecology = estimateEcology('cod', '2027-06-15');
    expect(ecology.isLocal).toBe(false);
    expect(listFoodIds(ecology)).toContain('sand-eel');
  });
});

describe('spawning', () => {
  it.each([
    ['2027-02-12', 'before'],
    ['2027-04-10', 'during'],
    ['2027-06-15', 'after'],
    ['2027-09-15', 'outside'],
  ])('on %s, pike are in the phase %s', (date, phase) => {
    expect(estimateEcology('pike', date).spawning.phase).toBe(phase);
  });

  it('keeps a season that crosses the new year in one piece', () => {
    const { from, to } = estimateEcology('brown-trout', '2027-01-05', { water: 'river' }).spawning;
    expect([from.slice(0, 4), to.slice(0, 4)]).toEqual(['2026', '2027']);
  });

  it('is null for the eel', () => {
    expect(estimateEcology('eel', '2027-06-01').spawning).toBeNull();
  });
});

describe('food web', () => {
  it('links every animal below the top level to an eater', () => {
    const { foodWeb } = estimateEcology('perch', '2027-07-15');
    const linkedCounts = foodWeb
      .slice(0, -1)
      .map((nodes) => new Set(nodes.flatMap((node) => node.foodIndexes)).size);
    expect(linkedCounts).toEqual([1, 3, 3]);
  });
});
