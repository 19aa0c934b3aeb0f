import { crc32, deflateSync } from 'node:zlib';

import { OVERVIEW_TILE_SIZE } from '@/constants/map';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Eight bits a pixel, indexed colour, deflate, no filter, no interlacing. */
const PIXEL_FORMAT = Buffer.from([8, 3, 0, 0, 0]);

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/**
 * Encodes a PNG with `palette` in the given order, which `replacePalette` relies on. sharp reorders
 * a palette, and fast-png's files are a third larger than zlib's.
 */
export function encodeIndexedTile(paletteIndexes: Uint8Array, palette: number[][]): Uint8Array {
  const size = OVERVIEW_TILE_SIZE;
  // Each row starts with a filter byte, which stays 0.
  const rows = Buffer.alloc(size * (size + 1));
  for (let row = 0; row < size; row++) {
    rows.set(paletteIndexes.subarray(row * size, (row + 1) * size), row * (size + 1) + 1);
  }
  const alphas = palette.flatMap((color) => color.slice(3));
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(size), encodeUint32(size), PIXEL_FORMAT])),
    encodeChunk('PLTE', Buffer.from(palette.flatMap((color) => color.slice(0, 3)))),
    ...(alphas.length > 0 ? [encodeChunk('tRNS', Buffer.from(alphas))] : []),
    encodeChunk('IDAT', deflateSync(rows, { level: 9 })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
