import { describe, expect, it } from 'vitest';

import { FISH_GUIDES } from '@/data/guide/fish';
import { REGIONS } from '@/data/regions';
import { SPECIES } from '@/data/species';
import { findRecord } from '@/db/readRecords';
import { surveySite } from '@/domain/bite/site';
import { checkSpecies, listTripSetups } from '@/domain/planning/checkSpecies';
import { sortPlans } from '@/domain/planning/planStatus';
import { LIMITS } from '@/domain/records/limits';
import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import { createChecklistEntries, createPlan, updateChecklist, updatePlan } from '@/services/plans';

import { createTestPhone } from '../support/createTestPhone';
import { buildPlan } from '../support/planningFactories';

describe('the species check', () => {
  const runCheck = (speciesId, regionId, dates = ['2026-10-16']) =>
    checkSpecies(SPECIES[speciesId], FISH_GUIDES[speciesId], REGIONS[regionId], dates);

  it.each([
    ['pike', 'vanern', 'present'],
    ['walleye', 'vanern', 'out-of-range'],
    ['cod', 'vanern', 'other-water'],
    ['tusk', 'lofoten', 'unknown'],
    ['ling', 'hitra', 'present'],
  ])('reports %s in %s as %s', (speciesId, regionId, expected) => {
    expect(runCheck(speciesId, regionId).presence).toBe(expected);
  });

  it.each([
    ['2027-01-10', false],
    ['2027-05-20', true],
  ])('reports garfish in season on %s: %s', (date, expected) => {
    expect(runCheck('garfish', 'funen', [date]).isInSeason).toBe(expected);
  });

  it('reports that pike spawn in April', () => {
    expect(runCheck('pike', 'vanern', ['2027-04-10']).isSpawning).toBe(true);
  });
});

it.each([
  ['2027-02-10', true],
  ['2027-07-10', false],
])('offers ice fishing on Saimaa on %s: %s', (date, expected) => {
  const setups = listTripSetups(
    FISH_GUIDES.perch,
    surveySite(REGIONS.saimaa, null, '2026-10-13'),
    date,
  );

  expect(setups.some(({ from }) => from === 'ice')).toBe(expected);
});

it('sorts current and upcoming plans before past ones', () => {
  const [longAgo, lastWeek, current, upcoming] = [
    ['2026-05-01', '2026-05-02'],
    ['2026-10-05', '2026-10-12'],
    ['2026-10-10', '2026-10-13'],
    ['2026-11-01', '2026-11-01'],
  ].map(([startDate, endDate]) => ({ startDate, endDate }));

  expect(sortPlans([longAgo, upcoming, lastWeek, current], '2026-10-13')).toEqual([
    current,
    upcoming,
    lastWeek,
    longAgo,
  ]);
});

it.each([
  ['ends before it starts', { endDate: '2026-10-15' }],
  ['spans more than 92 days', { endDate: '2027-01-16' }],
  ['has no species', { speciesIds: [] }],
  ['has an unknown region', { destination: { kind: 'region', regionId: 'atlantis' } }],
])('rejects a plan that %s', (_, fields) => {
  expect(RECORD_SCHEMAS.plans.safeParse(buildPlan(fields)).success).toBe(false);
});

describe('the checklist', () => {
  async function createStoredPlan(items = ['Permit', 'Net']) {
    const phone = createTestPhone();
    const planId = await createPlan(phone, buildPlan(), items);
    const readChecklist = async () => (await findRecord(phone.db, 'plans', planId)).checklist;
    const applyChange = (change) => updateChecklist(phone, planId, change);
    const addItems = (newItems) =>
      applyChange({ type: 'add', entries: createChecklistEntries(phone, newItems) });
    const [{ id: firstId }] = await readChecklist();
    return { phone, planId, firstId, readChecklist, applyChange, addItems };
  }

  it('toggles one entry', async () => {
    const { firstId, applyChange, readChecklist } = await createStoredPlan();
    await applyChange({ type: 'toggle', id: firstId });

    expect(await readChecklist()).toMatchObject([{ done: true }, { done: false }]);
  });

  it('renames one entry', async () => {
    const { firstId, applyChange, readChecklist } = await createStoredPlan();
    await applyChange({ type: 'rename', id: firstId, item: 'Fiskekort' });

    expect(await readChecklist()).toMatchObject([{ item: 'Fiskekort' }, { item: 'Net' }]);
  });

  it('removes one entry', async () => {
    const { firstId, applyChange, readChecklist } = await createStoredPlan();
    await applyChange({ type: 'remove', id: firstId });

    expect(await readChecklist()).toMatchObject([{ item: 'Net' }]);
  });

  it('does not add an item twice', async () => {
    const { addItems, readChecklist } = await createStoredPlan();
    await addItems(['Net', 'Pliers']);

    expect((await readChecklist()).map(({ item }) => item)).toEqual(['Permit', 'Net', 'Pliers']);
  });

  it('refuses an item beyond its limit', async () => {
    const { addItems } = await createStoredPlan(
      Array.from({ length: LIMITS.checklistEntries }, (_, index) => `Item ${index}`),
    );

    expect(await addItems(['One more'])).toBe('full');
  });

  it('survives an edit of the dates', async () => {
    const { phone, planId, readChecklist } = await createStoredPlan();
    await updatePlan(phone, planId, { startDate: '2026-11-01', endDate: '2026-11-02' });

    expect(await readChecklist()).toHaveLength(2);
  });
});
