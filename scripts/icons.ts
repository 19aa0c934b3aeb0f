// npm run icons -- [NAME…] adds Material Design icons to the app, which ships only those in use.
import { writeFileSync } from 'node:fs';

import * as mdi from '@mdi/js';

import { ICON_PATHS } from '@/constants/iconPaths';

const paths = new Map<string, unknown>(Object.entries(mdi));
const names = [...new Set([...Object.keys(ICON_PATHS), ...process.argv.slice(2)])].sort();
const rows = names.map((name) => {
  const path = paths.get(`mdi-${name}`.replace(/-(.)/g, (_, first: string) => first.toUpperCase()));
  if (!path) throw new Error(`Material Design Icons has no "${name}".`);
  return `  '${name}': '${path}',\n`;
});

writeFileSync(
  'constants/iconPaths.ts',
  `// Written by \`npm run icons\`. Material Design Icons by Pictogrammers, Apache License 2.0.
// prettier-ignore
export const ICON_PATHS = {\n${rows.join('')}};

export type IconName = keyof typeof ICON_PATHS;
`,
);
