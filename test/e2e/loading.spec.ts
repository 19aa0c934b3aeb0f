import { aCatch, aSpot, put } from '../support/factories';
import { expect, test } from './support/fixtures';

const AFTERNOON = '2026-10-13T14:00+02:00';

/** Runs in the page, and records states that are too brief for a locator to see. */
function recordTransientStates() {
  window.transientStates = { hasShownSpinner: false, hasShownEmptyLog: false };
  new MutationObserver(() => {
    const states = window.transientStates;
    states.hasShownSpinner ||= document.querySelector('[aria-label=Loading]') !== null;
    states.hasShownEmptyLog ||= document.documentElement.textContent.includes('No catches');
  }).observe(document, { subtree: true, childList: true });
}

const readTransientStates = (page) => page.evaluate(() => window.transientStates);

/** Advances the page's clock past the idle timeouts and debounces. */
const finishIdleWork = (page) => page.clock.runFor(5000);

test('Home starts without a spinner', async ({ angler, page }) => {
  await angler.open('/', { at: AFTERNOON });
  await page.addInitScript(recordTransientStates);

  await page.reload();
  await angler.sees('General bite window');

  expect(await readTransientStates(page)).toMatchObject({ hasShownSpinner: false });
});

test('the log opens without a spinner ten minutes after the start', async ({ angler, page }) => {
  const records = [put('spots', aSpot()), put('catches', aCatch({ lengthCm: 61 }))];
  await angler.open('/', { at: AFTERNOON, records });
  await angler.sees('Start here');
  await finishIdleWork(page);
  await page.clock.fastForward('10:00');
  await page.evaluate(recordTransientStates);

  await angler.tap('Log', 'tab');
  await angler.sees('Personal bests');

  expect(await readTransientStates(page)).toMatchObject({ hasShownSpinner: false });
});

test('the log never shows as empty after the first catch', async ({ angler, page }) => {
  await angler.open('/', { at: AFTERNOON });
  await angler.sees('Start here');
  await finishIdleWork(page);
  await page.evaluate(recordTransientStates);

  await angler.write([put('catches', aCatch({ lengthCm: 61 }))]);
  await angler.tap('Log', 'tab');
  await angler.sees('Personal bests');

  expect(await readTransientStates(page)).toMatchObject({ hasShownEmptyLog: false });
});

test('a species page opens without a spinner', async ({ angler, page }) => {
  const proseResponse = page.waitForResponse(
    async (response) =>
      response.url().endsWith('.js') && (await response.text()).includes('fieldMarks:['),
  );
  await angler.open('/guide', { at: AFTERNOON });
  await proseResponse;
  await angler.sees('Perca fluviatilis');
  await finishIdleWork(page);
  await page.evaluate(recordTransientStates);

  await angler.tap(/Perca fluviatilis/);
  await angler.sees('Field marks');

  expect(await readTransientStates(page)).toMatchObject({ hasShownSpinner: false });
});

test('"Try again" repeats a database read that failed', async ({ angler, page }) => {
  await angler.open('/', { at: AFTERNOON });
  await page.addInitScript(() => {
    const { parse } = JSON;
    window.isReadFailing = true;
    JSON.parse = (text, reviver) => {
      const isSpotRecord = String(text).startsWith('{"name":"Reed Bay"');
      if (window.isReadFailing && isSpotRecord) throw new Error('Read failed');
      return parse(text, reviver);
    };
  });
  await page.reload();
  await angler.sees('Try again');

  await page.evaluate(() => (window.isReadFailing = false));
  await angler.tap('Try again');

  await angler.sees('General bite window');
  const reportedErrors = angler.errors.splice(0);
  expect(reportedErrors.filter((message) => !message.includes('Read failed'))).toEqual([]);
});
