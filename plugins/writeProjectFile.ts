import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Creates missing parent directories. */
export function writeProjectFile(root: string, relativePath: string, contents: string): void {
  const filePath = path.join(root, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
}
