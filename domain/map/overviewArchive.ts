/**
 * The layout of a bundled overview archive, an uncompressed ZIP file:
 *
 *   base/{z}-{x}-{y}    indexed PNG tiles
 *   base/grid           the tile that is repeated where no other tile is drawn
 *   depth/{z}-{x}-{y}   translucent PNG tiles
 *   palette/{tileSet}   the PLTE chunk of each base tile set
 *   labels.json         place labels, in the world archive only
 *
 * The two base tile sets differ only in their palette, so their pixels are stored once.
 */
export const GRID_FILE_NAME = 'grid';
export const LABELS_FILE_NAME = 'labels.json';

/** The PLTE chunk follows the PNG signature (8 bytes) and the IHDR chunk (25 bytes). */
export const PALETTE_CHUNK_OFFSET = 33;

/** Returns a copy of `png` with `paletteChunk`, which has the length of its own PLTE chunk. */
export function replacePalette(png: Uint8Array, paletteChunk: Uint8Array): Uint8Array<ArrayBuffer> {
  const copy = new Uint8Array(png);
  copy.set(paletteChunk, PALETTE_CHUNK_OFFSET);
  return copy;
}
