import { SHORTCUT_PATHS } from '../../constants/links';
import { expect, test } from './support/fixtures';
import { listAxeViolations } from './support/listAxeViolations';

const AT = '2026-10-13T10:00Z';

const SHORTCUT_HEADINGS = {
  biteNow: 'Why',
  nextWindow: 'General bite window',
  logCatch: 'Log catch',
};

for (const [id, heading] of Object.entries(SHORTCUT_HEADINGS)) {
  test(`the ${id} link opens its screen from a cold start`, async ({ angler }) => {
    await angler.open(SHORTCUT_PATHS[id], { at: AT });

    await expect(angler.role('heading', heading)).toBeVisible();
  });
}

test('a quick action returns to Home from another screen', async ({ angler }) => {
  await angler.open('/settings', { at: AT });

  await angler.devControl('Shortcut: Next window');

  await expect(angler.role('heading', 'General bite window')).toBeVisible();
});

test("the widget timeline has Home's window and score", async ({ angler, page }) => {
  await angler.open('/', { at: AT });
  const score = await angler.role('heading', /^Score \d+/).textContent();
  const windowTimes = await angler.text(/^\d\d:\d\d–\d\d:\d\d$/).textContent();

  await angler.devControl('Toggle widget and lock screen');

  await expect(page.getByTestId('widget')).toContainText(windowTimes);
  await expect(page.getByTestId('widget')).toContainText(`the bite score is ${score} out of 100`);
});

test('a session is on the lock screen from Start to End', async ({ angler, page }) => {
  await angler.open('/', { at: AT });
  await angler.devControl('Toggle widget and lock screen');

  await angler.tap('Start session');
  await expect(page.getByTestId('lock-screen')).toContainText(/Reed Bay · Pike\s+Since 12:0\d/);

  await angler.tap('End session');
  await page.getByRole('dialog').getByRole('button', { name: 'Save blank trip' }).click();
  await expect(page.getByTestId('lock-screen')).toContainText('Empty');
});

test('window notifications follow their switch', async ({ angler, page }) => {
  await angler.open('/settings', { at: AT });
  await expect(angler.role('switch', 'Bite windows')).not.toBeChecked();

  await angler.tap('Bite windows', 'switch');
  await expect(page.getByTestId('notification').first()).toContainText('a bite window starts');

  await angler.tap('Bite windows', 'switch');
  await expect(page.getByTestId('notification')).toHaveCount(0);
});

test('a denied permission is explained accessibly', async ({ angler, page }) => {
  await angler.open('/settings');
  await angler.devControl('Deny notifications');

  await angler.tap('Bite windows', 'switch');

  await angler.sees('Notifications are turned off for Evenrise.');
  expect(await listAxeViolations(page)).toEqual([]);
});

test.describe('the error screen', () => {
  // The forecast formats a long weekday, and Home does not.
  test.beforeEach(async ({ angler, page }) => {
    await angler.open('/', { at: AT });
    await page.addInitScript(() => {
      Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
        construct(Formatter, [locale, options]) {
          if (options?.weekday === 'long' && !window.isFixed) throw new Error('Injected failure');
          return new Formatter(locale, options);
        },
      });
    });
    await page.goto('/forecast');
    await angler.sees('Something went wrong');
  });

  test.afterEach(({ angler }) => {
    expect(angler.errors.splice(0).join()).toContain('Injected failure');
  });

  test('recovers on "Try again" once the error has gone', async ({ angler, page }) => {
    await page.evaluate(() => (window.isFixed = true));

    await angler.tap('Try again');

    await angler.sees('Reed Bay');
  });

  test('leads to Home from a screen that keeps failing', async ({ angler }) => {
    await angler.tap('Go to Home');

    await expect(angler.role('heading', 'General bite window')).toBeVisible();
  });
});
