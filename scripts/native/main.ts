// npm run check:native generates and bundles both phone apps, without a native SDK or a network.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './checkBundles';
import { checkProjects } from './checkProjects';

const CHECKS = { projects: checkProjects, bundles: checkBundles };

const [selectedName] = process.argv.slice(2);
if (selectedName && !Object.hasOwn(CHECKS, selectedName)) {
  throw new Error(`Unknown check "${selectedName}". Expected one of: ${Object.keys(CHECKS)}.`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'evenrise-native-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

for (const [name, registerChecks] of Object.entries(CHECKS)) {
  if (!selectedName || name === selectedName) registerChecks(outputDirectory);
}
