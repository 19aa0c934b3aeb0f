// npm run verify -- DATA_DIRECTORY [CHECK…] [--except CHECK] measures the app against external data.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { modulesIn, report, type Figure } from '../figures';

/** Each module in checks/ exports one of these as `check`. */
export type Check = (dataDirectory: string) => Figure[] | Promise<Figure[]>;

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { except: { type: 'string', multiple: true, default: [] } },
  });
  const [dataDirectory, ...selectedChecks] = positionals;
  if (!dataDirectory) throw new Error('Missing argument: npm run verify -- DATA_DIRECTORY');
  if (!existsSync(dataDirectory)) {
    console.log(`Directory ${dataDirectory} does not exist, so the data checks were skipped.`);
    return;
  }
  for (const name of await modulesIn(path.join(__dirname, 'checks'), selectedChecks)) {
    if (values.except.includes(name)) continue;
    const { check }: { check: Check } = await import(`./checks/${name}`);
    report(name, await check(path.resolve(dataDirectory)));
  }
}

void main();
