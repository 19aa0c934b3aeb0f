import { aSpot, put } from '../support/factories';
import { buildLicence, buildPlan } from '../support/planningFactories';
import { expect, test } from './support/fixtures';

const AFTERNOON = '2026-10-13T14:00+02:00';

async function openPlan(angler, records, name = /Lake Vänern/) {
  await angler.open('/plans', { at: AFTERNOON, records });
  await angler.tap(name);
}

test('a plan made and edited offline survives a restart and then syncs @acceptance-5', async ({
  angler,
  backend,
}) => {
  await angler.open('/', { at: AFTERNOON });
  await backend.signIn(angler);
  await angler.sees(/^Updated 14:/);
  await backend.goOffline(angler);

  await angler.tap('Trip planner');
  await angler.tap('Plan a trip');
  await angler.tap(/^Destination/);
  await angler.searchList('Search regions or countries', 'vanern');
  await angler.tap('Lake Vänern', 'radio');
  await angler.tap('Save plan');
  await angler.tap('Edit plan');
  await angler.type('Notes', 'Boat from Sunnanå');
  await angler.tap('Save plan');
  await angler.tap('Checklist', 'tab');
  await angler.type('New item', 'Landing net');
  await angler.tap('Add item');
  await angler.tap('Landing net', 'checkbox');
  await angler.sees('1 of 5 done');

  await angler.page.goto('/');
  await angler.sees(/^Updated 14:/);
  await angler.tap(/Lake Vänern.*1 of 5 done/);
  await angler.sees('Boat from Sunnanå');
  expect(await backend.listRecords('plans')).toEqual([]);

  await backend.goOnline(angler);
  await expect
    .poll(() => backend.listRecords('plans'))
    .toMatchObject([
      {
        notes: 'Boat from Sunnanå',
        checklist: expect.arrayContaining([
          expect.objectContaining({ item: 'Landing net', done: true }),
        ]),
      },
    ]);
});

test('the pre-trip check covers fish, licence, conditions and permit', async ({ angler }) => {
  await openPlan(angler, [
    put('plans', buildPlan({ speciesIds: ['pike', 'walleye'] })),
    put('licences', buildLicence({ validTo: '2026-10-17' })),
  ]);

  await expect(angler.role('group', 'Fish and season')).toContainText(
    /Pike\s*Lives here.*Walleye\s*Not known here/,
  );
  await expect(angler.role('group', 'Licence')).toContainText('1 day is not covered');
  await expect(angler.role('group', 'Conditions')).toContainText('Best day');
  await expect(angler.role('group', 'Permits and seasons')).toContainText('svenskafiskeregler.se');
});

test("the guide's tackle goes onto the checklist", async ({ angler }) => {
  await openPlan(angler, [put('plans', buildPlan())]);
  await angler.tap('Tackle', 'tab');

  await angler.tap('Add tackle to checklist');
  await angler.tap('Checklist', 'tab');

  await expect(angler.role('checkbox', /^Spinning rod/)).toBeVisible();
});

test('Start turns a plan into a session at its spot', async ({ angler }) => {
  const spot = put('spots', aSpot());
  const plan = buildPlan({
    destination: { kind: 'spot', spotId: spot.id },
    speciesIds: ['zander'],
  });
  await openPlan(angler, [spot, put('plans', plan)], /Reed Bay/);

  await angler.tap('Start session');

  await expect(angler.page).toHaveURL('/session');
  await angler.sees('Reed Bay');
  await angler.sees('Zander');
});

test('a sea trip planned in freshwater mode moves Home to a coast spot and cod', async ({
  angler,
}) => {
  await angler.open('/plans/new', { at: AFTERNOON });
  await angler.tap(/^Destination/);
  await angler.searchList('Search regions or countries', 'lofoten');
  await angler.tap('Lofoten', 'radio');
  await angler.tap('Save plan');
  await angler.tap('Start session');
  await angler.tap('Pin a new spot');
  await angler.type('Coordinates', '68.13, 14.2');
  await angler.tap('Use this spot');
  await angler.sees('Time fishing');

  await angler.page.goto('/');

  await expect(angler.role('button', 'Spot: Lofoten')).toBeVisible();
  await expect(angler.role('group', 'General bite window')).toContainText('Cod');
});

test('Home gives a warning instead of advice for a target that is usually closed', async ({
  angler,
}) => {
  await angler.open('/', { at: '2027-04-13T14:00+02:00' });

  await angler.sees('Pike · Netherlands');
  await angler.sees('Usually closed from about 1 Mar to 31 May.');
  await expect(angler.role('group', 'Start here')).toContainText('there is no advice');
});
