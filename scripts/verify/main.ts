// npm run verify -- DATA_FOLDER [CHECK…] measures the app against real data kept outside the project.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { modulesIn, report, type Figure } from '../figures';

/** Each module in checks/ exports one of these as `check`. */
export type Check = (dataFolder: string) => Figure[] | Promise<Figure[]>;

async function main([dataFolder, ...chosen]: string[]) {
  if (!dataFolder) throw new Error('Name the data folder: npm run verify -- FOLDER');
  if (!existsSync(dataFolder)) {
    console.log(`There is no folder ${dataFolder}, so the checks against real data were not run.`);
    return;
  }
  for (const name of await modulesIn(path.join(__dirname, 'checks'), chosen)) {
    const { check }: { check: Check } = await import(`./checks/${name}`);
    report(name, await check(path.resolve(dataFolder)));
  }
}

void main(process.argv.slice(2));
