import { buildCloudTrips, buildLogChanges, buildLure, repeatItem } from '../insights/buildLog';
import { aCatch, aSpot, put } from '../support/factories';
import { expect, test } from './support/fixtures';
import { listAxeViolations } from './support/listAxeViolations';

const INSIGHTS_PATH = '/log?view=insights';
const NOW = '2026-10-13T12:00Z';
const LURES = ['Spinner', 'Spoon', 'Jig'].map(buildLure);

const buildLureCatches = (count) =>
  Array.from({ length: count }, (_, index) => put('catches', aCatch({ lure: LURES[index % 3] })));

test(
  'with 12 catches, the lucky lure card states how many more are needed',
  { tag: '@acceptance-7' },
  async ({ angler }) => {
    await angler.open('/log', { records: buildLureCatches(12) });
    await angler.tap('Insights', 'tab');

    await expect(
      angler.role('group', 'Lucky lure').getByText('8 more catches needed', { exact: true }),
    ).toBeVisible();
  },
);

test('a log without lures fished names the leader and says why it may be chance', async ({
  angler,
}) => {
  await angler.open(INSIGHTS_PATH, { records: buildLureCatches(22) });

  await expect(angler.role('group', 'Lucky lure')).toContainText(
    /Still chance.*Spinner.*Took 8 of your 22 fish.*Chance cannot be ruled out/,
  );
});

test('a pattern replaces "Log more trips" once the log supports it', async ({ angler, page }) => {
  await angler.open(INSIGHTS_PATH, { records: buildLogChanges(buildCloudTrips(6, 3)) });
  await expect(angler.role('group', 'Findings')).toContainText(/Log more trips.*4 more trips/);

  await angler.write([put('spots', aSpot()), ...buildLogChanges(buildCloudTrips(24, 3))]);

  await expect(angler.role('group', 'Findings')).toContainText(
    /2\.\d×as many fish an hour under cloud.*30 trips.*Looks like a pattern/,
  );
  expect(await listAxeViolations(page)).toEqual([]);
});

test('the species filter narrows the findings to trips for that species', async ({ angler }) => {
  const perchTrips = repeatItem(3, { targetSpeciesId: 'perch', catches: [{ speciesId: 'perch' }] });
  await angler.open(INSIGHTS_PATH, {
    records: buildLogChanges([...buildCloudTrips(12, 3), ...perchTrips]),
  });
  await angler.sees('15 trips');

  await angler.tap('Species');
  await angler.tap('Perch', 'radio');

  await angler.sees('3 of 10 trips');
});

test('verification opens the paywall, and gives its verdict after a purchase', async ({
  angler,
  page,
}) => {
  const trips = [
    ...repeatItem(5, { predictedScore: 80 }),
    ...repeatItem(5, { predictedScore: 30, fishCount: 1 }),
  ];
  await angler.open('/verification', { records: buildLogChanges(trips) });

  await angler.tap('Subscribe');

  await angler.sees('The forecast has not helped you here');
  expect(await listAxeViolations(page)).toEqual([]);
});

test('ecology leads from Home through the calendar to the lures that match a prey', async ({
  angler,
  page,
}) => {
  await angler.open('/', { pro: true, at: NOW });
  await angler.tap(/What they are eating now/);
  await expect(angler.role('group', 'Likely eating now')).toContainText('Roach');

  await angler.tap('Calendar', 'tab');
  expect(await listAxeViolations(page)).toEqual([]);
  await angler.tap(/^Smelt\. Now: In season/);

  await angler.sees('Deep-diving minnow');
});
