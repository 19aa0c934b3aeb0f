import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { createInstance } from 'i18next';

import { GUIDE_ENTRIES } from '@/data/guide/entries';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Reads the locale files directly, because Playwright cannot run the app's dynamic imports. */
function readTranslations(language) {
  if (language !== 'en') return readJson(`locales/${language}/screens.json`);
  const files = readdirSync('locales/en').filter((file) => file.endsWith('.json'));
  return Object.fromEntries(
    files.map((file) => [basename(file, '.json'), readJson(`locales/en/${file}`)]),
  );
}

/** Runs in the page. Whether nothing is loading and no element was added since the last call. */
function isPageIdle() {
  const images = [...document.images];
  for (const image of images) image.loading = 'eager';
  const spinners = [...document.querySelectorAll('[role="progressbar"]:has(svg)')];
  const elementCount = document.body.querySelectorAll('*').length;
  const isIdle =
    elementCount === window.previousElementCount &&
    images.every((image) => image.complete) &&
    !spinners.some((spinner) => spinner.checkVisibility());
  window.previousElementCount = isIdle ? undefined : elementCount;
  return isIdle;
}

/** Extends `angler` with taps that find their target by translation key, in `language`. */
export async function createDriver(angler, language) {
  const { page } = angler;
  const resources = { [language]: { translation: readTranslations(language) } };
  const t = await createInstance().init({ lng: language, resources });
  const dialog = page.getByRole('dialog').last();
  const getEntryName = (kind, id) => GUIDE_ENTRIES[kind][id].names[language];

  /** Taps the first control whose name starts with `prefix`, in the open sheet if there is one. */
  async function tapName(prefix, role = 'button') {
    const scope = (await dialog.isVisible()) ? dialog : page;
    const name = new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`);
    await scope.getByRole(role, { name }).first().click();
  }

  const tapKey = (key, role) => tapName(t(key), role);

  async function waitUntilIdle() {
    // Screens mount their lower panels in idle time.
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 600 })),
    );
    await page.waitForFunction(isPageIdle, undefined, { polling: 150 });
    const mapNotice = angler.text(t('map.preparing'));
    if (!(await mapNotice.isVisible())) return;
    await mapNotice.waitFor({ state: 'hidden', timeout: 60_000 });
    await waitUntilIdle();
  }

  /** Closes any sheet, then taps Back until `pathname` or a tab is shown. */
  async function returnTo(pathname) {
    const backButton = page.getByRole('button', { name: t('common.back'), exact: true }).first();
    while (await dialog.isVisible()) await tapKey('common.close');
    while (new URL(page.url()).pathname !== pathname && (await backButton.isVisible())) {
      await backButton.click();
      await waitUntilIdle();
    }
  }

  return {
    ...angler,
    t,
    getEntryName,
    tapName,
    tapKey,
    returnTo,
    waitUntilIdle,
    tapTab: (key) => page.getByRole('tab', { name: t(key), exact: true }).click(),
    tapEntry: (kind, id) => tapName(getEntryName(kind, id)),
    /** Taps the last button in the panel whose label is `t(key)`. */
    tapLastInPanel: (key) => angler.role('group', t(key)).getByRole('button').last().click(),
  };
}
