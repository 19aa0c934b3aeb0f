// npm run -s insights:simulate -- [--seed N] [--fish-per-hour R]
import { parseArgs } from 'node:util';

import { z } from 'zod';

import {
  measureFalseLuckyLures,
  measureFalsePatterns,
  measureFoundLuckyLures,
  measureFoundPatterns,
} from './measureShares';
import { DEFAULT_FISH_PER_HOUR } from './simulateLog';

const LOGS_PER_SHARE = 2000;

const optionsSchema = z.object({
  seed: z.coerce.number().int().nonnegative().default(1),
  'fish-per-hour': z.coerce.number().min(0.1).max(5).default(DEFAULT_FISH_PER_HOUR),
});

async function main() {
  const { values } = parseArgs({
    options: { seed: { type: 'string' }, 'fish-per-hour': { type: 'string' } },
  });
  const { seed, 'fish-per-hour': fishPerHour } = optionsSchema.parse(values);
  const options = { seed, fishPerHour, logCount: LOGS_PER_SHARE };
  const shares = {
    falsePatterns: await measureFalsePatterns(options),
    falseLuckyLures: await measureFalseLuckyLures(options),
    foundPatterns: await measureFoundPatterns(options),
    foundLuckyLures: await measureFoundLuckyLures(options),
  };
  console.log(JSON.stringify(shares));
}

main().catch((error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 2;
});
