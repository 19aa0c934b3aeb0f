import { readFileSync } from 'node:fs';
import { copyFile, mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './runExpo';

/** Copied, because prebuild rewrites package.json and resolves paths from the config file. */
const COPIED_FILES = ['app.config.ts', 'package.json', 'react-native.config.js'];
const LINKED_DIRECTORIES = ['assets', 'constants', 'node_modules', 'plugins', 'types', 'utils'];
const FIREBASE_FILES = {
  GOOGLE_SERVICES_JSON: 'google-services.json',
  GOOGLE_SERVICES_PLIST: 'GoogleService-Info.plist',
};

/** Returns the text of a generated file. `relativePath` starts with `ios/` or `android/`. */
export type ReadProjectFile = (relativePath: string) => string;

/** Generates both native projects in `directory`, leaving the repository's own untouched. */
export async function prebuildProject(
  directory: string,
  { hasFirebase }: { hasFirebase: boolean },
): Promise<ReadProjectFile> {
  const resolvePath = (relativePath: string) => path.join(directory, relativePath);
  await mkdir(directory);
  for (const name of COPIED_FILES) await copyFile(path.join(PROJECT_ROOT, name), resolvePath(name));
  for (const name of LINKED_DIRECTORIES) {
    await symlink(path.join(PROJECT_ROOT, name), resolvePath(name), 'junction');
  }
  await writeFile(resolvePath(FIREBASE_FILES.GOOGLE_SERVICES_JSON), '{}');
  await writeFile(resolvePath(FIREBASE_FILES.GOOGLE_SERVICES_PLIST), '<plist><dict/></plist>');

  const env = hasFirebase ? FIREBASE_FILES : undefined;
  await runExpo(['prebuild', '--no-install'], { cwd: directory, env });
  return (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');
}
