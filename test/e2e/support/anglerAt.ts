import { expect } from '@playwright/test';

import { aSpot, put } from '../../support/factories';

export function anglerAt(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // The browser logs each refused or blocked request, which is how tests go offline.
    const isRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequest) errors.push(message.text());
  });

  const app = page.locator('body');
  const angler = {
    page,
    errors,
    /** Visible text in the app. Screens lower in the stack stay in the page, hidden. */
    text: (text, options) => app.getByText(text, options).filter({ visible: true }).first(),
    role: (role, name, options) => app.getByRole(role, { name, ...options }).first(),
    tap: (name, role = 'button') => angler.role(role, name).click(),
    type: (label, text) => angler.role('textbox', label).fill(text),
    sees: (text) => expect(angler.text(text)).toBeVisible(),

    /**
     * Types into the search field of a list. react-native-web delivers `onLayout` from a timer, and
     * FlashList throws if the row was filtered out meanwhile, so pending layout events run first.
     */
    async searchList(label, query) {
      await angler.role('textbox', label).click();
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
      );
      await angler.type(label, query);
    },

    async devControl(label) {
      const button = page.locator('#dev-controls').getByText(label, { exact: true });
      await button.dispatchEvent('click');
      await expect(button).toBeEnabled({ timeout: 90_000 });
    },

    /** Shares a file into the app. `file` is a path or `{ name, mimeType, buffer }`. */
    shareFile: (file) => page.getByLabel('File to share').setInputFiles(file),

    async write(records) {
      await page.waitForFunction(() => window.writeRecords);
      await page.evaluate((changes) => window.writeRecords(changes), records);
    },

    /** Opens the app as someone who has been through onboarding. The clock runs on from `at`. */
    async open(path = '/', { settings, pro = false, at, records = [put('spots', aSpot())] } = {}) {
      if (at) await page.clock.install({ time: new Date(at) });
      await page.addInitScript(
        ([state, subscription]) => {
          // The script also runs in the PDF viewer's frame, which has no storage.
          if (window !== window.top || localStorage.getItem('settings')) return;
          localStorage.setItem('settings', JSON.stringify({ version: 1, state }));
          localStorage.setItem('sandbox-subscription', subscription);
        },
        [{ onboarded: true, isPro: pro, ...settings }, pro ? 'active' : 'none'],
      );
      await page.goto(path);
      await angler.write(records);
    },
  };
  return angler;
}
