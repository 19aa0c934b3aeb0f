import { startBackend } from '@/dev/server/startBackend';

export const DEFAULT_ADDRESS = 'angler@example.test';

async function setOffline({ page }, isOffline) {
  const checkbox = page.locator('#dev-controls').getByLabel('Offline', { exact: true });
  if ((await checkbox.isChecked()) !== isOffline) await checkbox.dispatchEvent('click');
}

/** The result of `startBackend` on a scratch database, with helpers for browser tests. */
export async function startTestBackend(options) {
  let clockOffsetMs = 0;
  const clock = { now: () => Date.now() + clockOffsetMs };
  const backend = await startBackend({ clock, ...options });

  /** Sets the server's clock, and with it the sample weather's, to the time in the page. */
  async function matchClock({ page }) {
    clockOffsetMs = Math.round((await page.evaluate(() => Date.now())) - Date.now());
  }

  return {
    ...backend,
    matchClock,

    /** Call after `angler.open`. Adopts the local-only log, and survives reloads. */
    async signIn(angler, address = DEFAULT_ADDRESS) {
      await matchClock(angler);
      await angler.page.waitForFunction(() => window.signIn);
      await angler.page.evaluate((recipient) => window.signIn(recipient), address);
    },

    /** Blocks the API for that page, also across reloads. */
    goOffline: (angler) => setOffline(angler, true),
    goOnline: (angler) => setOffline(angler, false),

    /** The fields of the server's live records. Use with `expect.poll` to wait for a sync. */
    async listRecords(kind) {
      const rows = await backend.context.db
        .selectFrom('records')
        .select('fields')
        .where('kind', '=', kind)
        .where('deleted_at', 'is', null)
        .execute();
      return rows.map((row) => row.fields);
    },
  };
}
