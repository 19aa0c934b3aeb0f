// npm run -s sync:soak -- [--seed N] [--runs M] [--server memory|postgres]
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { SERVER_TYPES, startSyncServer } from '../support/startSyncServer';
import { runSimulation } from './runSimulation';

const optionsSchema = z.object({
  seed: z.coerce.number().int().nonnegative().default(1),
  runs: z.coerce.number().int().positive().default(100),
  server: z.enum(SERVER_TYPES).default('memory'),
});

async function main() {
  const { values } = parseArgs({
    options: { seed: { type: 'string' }, runs: { type: 'string' }, server: { type: 'string' } },
  });
  const { seed: firstSeed, runs: runCount, server: serverType } = optionsSchema.parse(values);
  const server = await startSyncServer(serverType);
  let failureCount = 0;
  try {
    for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
      const violations = await runSimulation(server, seed).catch((error) => [error.stack]);
      for (const violation of violations) console.error(`Seed ${seed}: ${violation}`);
      if (violations.length > 0) failureCount += 1;
    }
  } finally {
    await server.stop();
  }
  console.log(
    `${failureCount} of ${runCount} runs failed (first seed ${firstSeed}, ${serverType} server).`,
  );
  if (failureCount > 0) process.exitCode = 1;
}

main().catch((error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 2;
});
