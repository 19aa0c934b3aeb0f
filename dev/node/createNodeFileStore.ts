import { existsSync, openAsBlob } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/types/files';

/** A file store under `rootDirectory`, for tests and scripts. Temporary files are in `picked`. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path);
  return {
    findUri: async (path) =>
      existsSync(resolvePath(path)) ? pathToFileURL(resolvePath(path)).href : null,

    readBytes: async (uri) => new Uint8Array(await readFile(fileURLToPath(uri))),

    async readRange(uri, offset, length) {
      const blob = await openAsBlob(fileURLToPath(uri));
      return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },

    async writeBytes(path, bytes) {
      await mkdir(dirname(resolvePath(path)), { recursive: true });
      await writeFile(resolvePath(path), bytes);
    },

    async listFileNames(directory) {
      if (!existsSync(resolvePath(directory))) return [];
      const entries = await readdir(resolvePath(directory), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },

    deleteFile: (path) => rm(resolvePath(path), { force: true }),
    deleteDirectory: (directory) => rm(resolvePath(directory), { recursive: true, force: true }),
    deleteTemporaryFiles: () => rm(resolvePath('picked'), { recursive: true, force: true }),
  };
}
