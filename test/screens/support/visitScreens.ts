import { expect } from '@playwright/test';

import { listDefects } from './listDefects';
import { flattenScreens, matchRoute } from './routes';

/** Limits the screenshot of a long list. */
const MAX_EXTRA_HEIGHT = 2400;
const SCREEN_FILTER = new RegExp(process.env.SCREENS ?? '');

const isSelected = ({ name, route }) => SCREEN_FILTER.test(name) || SCREEN_FILTER.test(route ?? '');
const getPathname = (page) => new URL(page.url()).pathname;

/** Runs in the page. Returns how far the top layer scrolls, after scrolling it to its start. */
function resetScroll() {
  const layer = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const lists = [...layer.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  for (const list of lists) list.scrollTop = 0;
  return Math.max(0, ...lists.map((list) => list.scrollHeight - list.clientHeight));
}

/** Saves `NAME.png` at the phone's size and `full/NAME.png` at full height, and checks the latter. */
async function captureScreen(driver, name, outputDirectory) {
  const { page } = driver;
  const { width, height } = page.viewportSize();
  const extraHeight = Math.min(await page.evaluate(resetScroll), MAX_EXTRA_HEIGHT);
  await page.screenshot({ path: `${outputDirectory}/${name}.png` });
  if (extraHeight > 0) {
    await page.setViewportSize({ width, height: height + extraHeight });
    await driver.waitUntilIdle();
  }
  await page.screenshot({ path: `${outputDirectory}/full/${name}.png` });
  expect.soft(await listDefects(driver), `Defects on screen "${name}"`).toEqual([]);
  await page.setViewportSize({ width, height });
}

/** Opens `screen` from the current one, and captures it if the `SCREENS` pattern selects it. */
export async function visitScreen(driver, screen, { outputDirectory }) {
  await screen.open(driver);
  if (screen.route) {
    await expect
      .poll(() => matchRoute(getPathname(driver.page)), `Route of screen "${screen.name}"`)
      .toBe(screen.route);
  }
  await driver.waitUntilIdle();
  if (isSelected(screen)) await captureScreen(driver, screen.name, outputDirectory);
}

/** Visits `screens` depth first, and skips each branch that has no selected screen. */
export async function visitScreenTree(driver, screens, options) {
  const parentPathname = getPathname(driver.page);
  for (const screen of screens) {
    if (screen.dataSet && screen.dataSet !== options.dataSet) continue;
    if (!flattenScreens([screen]).some(isSelected)) continue;
    try {
      await visitScreen(driver, screen, options);
      await visitScreenTree(driver, screen.children ?? [], options);
      if (screen.close) {
        await screen.close(driver);
        await driver.waitUntilIdle();
      }
    } catch (error) {
      // A soft failure lets the same run check the remaining branches.
      expect.soft(error.message, `Failure to reach screen "${screen.name}"`).toBeUndefined();
    }
    await driver.returnTo(parentPathname);
  }
}
