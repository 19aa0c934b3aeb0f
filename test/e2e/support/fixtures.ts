import { once } from 'node:events';
import { createServer } from 'node:http';

import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';

import { anglerAt } from './anglerAt';

export { expect };

export const test = base.extend({
  appUrl: [
    async ({}, provide) => {
      const server = createServer(sirv('dev/dist', { single: true, dotfiles: true }));
      await once(server.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, provide) => provide(appUrl),

  /** Drives the app, and fails the test if the page reports an error. */
  angler: async ({ page }, provide) => {
    const angler = anglerAt(page);
    await provide(angler);
    expect(angler.errors).toEqual([]);
  },
});
