import { test as base, expect } from '@playwright/test';

import { anglerAt } from './anglerAt';
import { startAppServer } from './startAppServer';
import { startTestBackend } from './startTestBackend';

export { expect };

export const test = base.extend({
  appServer: [
    async ({}, provide) => {
      const appServer = await startAppServer();
      await provide(appServer);
      appServer.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appServer }, provide) => provide(appServer.url),

  /** Passed to `startBackend`: `test.use({ backendOptions: { weather: undefined } })`. */
  backendOptions: [{}, { option: true }],

  /** The real server on its own scratch database. It starts only for a test that names it. */
  backend: async ({ appServer, backendOptions }, provide) => {
    const backend = await startTestBackend(backendOptions);
    appServer.proxyTargets = { api: backend.apiUrl, mailbox: backend.mailboxUrl };
    await provide(backend);
    appServer.proxyTargets = {};
    await backend.stop();
  },

  /**
   * Drives the app. Fails the test if the page reports an error, or if it calls the API without a
   * token, which only the sign-in flow may do.
   */
  angler: async ({ page }, provide) => {
    const anonymousPaths = [];
    page.on('request', (request) => {
      const { pathname } = new URL(request.url());
      const isApiCall = /^\/api\/(?!auth\/)/.test(pathname);
      if (isApiCall && !request.headers().authorization) anonymousPaths.push(pathname);
    });
    const angler = anglerAt(page);
    await provide(angler);
    expect(angler.errors).toEqual([]);
    expect(anonymousPaths).toEqual([]);
  },

  /** Drives the app on a second device, which shares no storage with the first. */
  secondAngler: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const angler = anglerAt(await context.newPage());
    await provide(angler);
    await context.close();
    expect(angler.errors).toEqual([]);
  },
});
