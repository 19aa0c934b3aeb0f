import type { FileStore } from '@/types/files';

/** One object URL per path, so that an image keeps its source between renders. */
const objectUrls = new Map<string, string>();

const openCache = () => caches.open('files');
const getCacheKey = (path: string) => `/${encodeURIComponent(path)}`;

/** Returns the path of every file under `directory`, relative to it. */
async function listDescendants(directory: string): Promise<string[]> {
  const prefix = `${directory}/`;
  const requests = await (await openCache()).keys();
  return requests
    .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length));
}

async function deleteFile(path: string): Promise<void> {
  await (await openCache()).delete(getCacheKey(path));
  objectUrls.delete(path);
}

/** Stores files with the browser's Cache API. */
export const browserFileStore: FileStore = {
  async findUri(path) {
    if (!objectUrls.has(path)) {
      const response = await (await openCache()).match(getCacheKey(path));
      if (response) objectUrls.set(path, URL.createObjectURL(await response.blob()));
    }
    return objectUrls.get(path) ?? null;
  },

  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

  async readRange(uri, offset, length) {
    const blob = await (await fetch(uri)).blob();
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },

  async writeBytes(path, bytes) {
    await (await openCache()).put(getCacheKey(path), new Response(bytes));
    objectUrls.delete(path);
  },

  listFileNames: async (directory) =>
    (await listDescendants(directory)).filter((path) => !path.includes('/')),

  deleteFile,

  async deleteDirectory(directory) {
    for (const path of await listDescendants(directory)) await deleteFile(`${directory}/${path}`);
  },

  // The browser keeps no copies of picked or downloaded files.
  deleteTemporaryFiles: async () => undefined,
};
