import { onTestFinished } from 'vitest';

import { createServer } from '@/server/createServer';
import { openDatabase } from '@/server/db/openDatabase';
import { sharedRateLimiter } from '@/server/rateLimiter';

/** A second server on a backend's database and folder, with its own connections and every limit. */
export async function anotherServer(backend, changes = {}) {
  const { log, clock, secret } = backend.context;
  const db = await openDatabase(backend.databaseUrl, log);
  const context = {
    ...backend.context,
    db,
    rates: sharedRateLimiter(db, clock, secret),
    ...changes,
  };
  const server = await createServer(context);
  onTestFinished(async () => {
    await server.close();
    await db.destroy();
  });
  return {
    ...backend,
    context,
    server,
    apiUrl: await server.listen({ host: '127.0.0.1', port: 0 }),
  };
}
