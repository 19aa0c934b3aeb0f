import { randomUUID } from 'node:crypto';

import { test as base } from '../e2e/support/fixtures';
import { put } from '../support/factories';
import { buildLicence, buildPlan } from '../support/planningFactories';
import { NOT_FOUND_SCREEN, ONBOARDING_SCREENS, SCREEN_TREE } from './screenTree';
import { createDriver } from './support/createDriver';
import { simulateFontScale } from './support/simulateFontScale';
import { visitScreen, visitScreenTree } from './support/visitScreens';

const AUTUMN_AFTERNOON = '2026-10-13T14:00+02:00';

const test = base.extend({
  dataSet: ['empty', { option: true }],
  fontScale: [1, { option: true }],
});

/** Runs in the page. React wraps an error that it recovered from, and Playwright omits `cause`. */
function logErrorCauses() {
  addEventListener('error', ({ error }) => {
    if (error?.cause) console.error(`Caused by: ${error.cause.stack}`);
  });
}

async function loadSeason(driver, backend) {
  const checklist = [
    { id: randomUUID(), item: 'Landing net', done: true },
    { id: randomUUID(), item: 'Long pliers', done: false },
  ];
  const records = [
    put('plans', buildPlan({ speciesIds: ['pike', 'zander'], checklist })),
    put('licences', buildLicence({ region: 'Vänern', validTo: '2026-10-17' })),
    put('licences', buildLicence({ title: 'VISpas', jurisdictionId: 'nl' })),
  ];
  await driver.open('/', { at: AUTUMN_AFTERNOON, pro: true, records });
  await driver.devControl('Sample season');
  await backend.signIn(driver);
  await driver.sees(driver.t('forecast.stamp.updated', { time: '14:' }));
}

test('every screen is reachable by taps and free of defects', async ({
  angler,
  backend,
  locale,
  dataSet,
  fontScale,
}, { project }) => {
  const driver = await createDriver(angler, new Intl.Locale(locale).language);
  const options = { dataSet, outputDirectory: `out/screens/${project.name}` };
  await driver.page.addInitScript(logErrorCauses);
  if (fontScale !== 1) await simulateFontScale(driver.page, fontScale);

  if (dataSet === 'season') {
    await loadSeason(driver, backend);
  } else {
    await driver.open('/', { at: AUTUMN_AFTERNOON, settings: { onboarded: false }, records: [] });
    await backend.matchClock(driver);
    for (const screen of ONBOARDING_SCREENS) await visitScreen(driver, screen, options);
  }

  await visitScreenTree(driver, [...SCREEN_TREE, NOT_FOUND_SCREEN], options);
});
