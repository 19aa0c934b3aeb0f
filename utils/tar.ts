// Writes and reads a tar archive one entry at a time, so that the archive is never in memory.
import { createTar, parseTar } from 'nanotar';

const BLOCK_BYTES = 512;

export type ReadRange = (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;

export interface TarEntry {
  name: string;
  /** Of the content, from the start of the archive. */
  offset: number;
  size: number;
}

const padToBlock = (size: number) => Math.ceil(size / BLOCK_BYTES) * BLOCK_BYTES;

export function encodeTarEntry(name: string, data: Uint8Array, modifiedAt: number) {
  const archive = createTar([{ name, data }], { attrs: { mtime: modifiedAt } });
  // Drops the padding after the entry, which would read as the end of the archive.
  return archive.slice(0, BLOCK_BYTES + padToBlock(data.length));
}

export function encodeTarEnd(): Uint8Array<ArrayBuffer> {
  return new Uint8Array(2 * BLOCK_BYTES);
}

/** Reads the entry that follows `previous`, or the first one. Returns `damaged` for a cut file. */
export async function readNextTarEntry(
  readRange: ReadRange,
  previous?: TarEntry,
): Promise<TarEntry | 'end' | 'damaged'> {
  const headerOffset = previous ? previous.offset + padToBlock(previous.size) : 0;
  const blocks = await readRange(headerOffset, 2 * BLOCK_BYTES);
  if (blocks.length < 2 * BLOCK_BYTES) return 'damaged';
  const [header] = parseTar(blocks, { metaOnly: true });
  if (!header) return blocks.every((byte) => byte === 0) ? 'end' : 'damaged';
  const { name, size } = header;
  return size >= 0 ? { name, size, offset: headerOffset + BLOCK_BYTES } : 'damaged';
}
