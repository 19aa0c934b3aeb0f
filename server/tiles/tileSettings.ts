import { isAbsolute } from 'node:path';

import { z } from 'zod';

import { TILE_SET_NAMES, type TileSetName } from '@/types/map';

/** The MBTiles file of each tile set that the server offers. */
export type TilePaths = Partial<Record<TileSetName, string>>;

export const TILE_VARIABLE_NAMES = {
  base: 'TILES_BASE',
  'base-night': 'TILES_BASE_NIGHT',
  depth: 'TILES_DEPTH',
} as const;

const mbtilesPath = z
  .string()
  .refine(isAbsolute, 'must be the absolute path of an MBTiles file')
  .optional();

export const tileVariables = z.object({
  TILES_BASE: mbtilesPath,
  TILES_BASE_NIGHT: mbtilesPath,
  TILES_DEPTH: mbtilesPath,
});

export function readTilePaths(values: z.infer<typeof tileVariables>): TilePaths {
  return Object.fromEntries(
    TILE_SET_NAMES.map((name) => [name, values[TILE_VARIABLE_NAMES[name]]]),
  );
}
