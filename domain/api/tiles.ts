import { z } from 'zod';

import { TILE_SET_NAMES, type Bounds } from '@/types/map';

export const TILE_LIMITS = {
  minZoom: 7,
  /** A tile set counts as detail only where it reaches this level. */
  minDetailZoom: 8,
  maxZoom: 16,
  /** Over all tile sets of one area. */
  tilesPerArea: 10_000,
  tilesPerBatch: 25,
} as const;

export const boundsSchema = z
  .object({
    west: z.number().min(-180).lt(180),
    south: z.number().min(-90),
    east: z.number().describe('Greater than 180 across the antimeridian.'),
    north: z.number().max(90),
  })
  .refine(({ west, east }) => east > west && east - west <= 360, {
    path: ['east'],
    error: 'must exceed west by more than 0 and at most 360',
  })
  .refine(({ south, north }) => north > south, {
    path: ['north'],
    error: 'must exceed south',
  }) satisfies z.ZodType<Bounds>;

const tileIndex = z
  .int()
  .min(0)
  .lt(2 ** TILE_LIMITS.maxZoom);
const tileCoordinate = z.object({
  z: z.int().min(0).max(TILE_LIMITS.maxZoom),
  x: tileIndex,
  y: tileIndex,
});

export const depthBandsSchema = z
  .array(z.object({ fromM: z.number(), color: z.string().regex(/^#([\da-f]{2}){3,4}$/i) }))
  .max(20);

const areaTileSet = z.object({
  name: z.enum(TILE_SET_NAMES),
  tileSize: z.int().positive(),
  credit: z.string(),
  depthBands: depthBandsSchema.describe('Empty if the tile set has no legend.'),
  tiles: z.array(tileCoordinate.extend({ sizeBytes: z.int() })),
});
export type AreaTileSet = z.infer<typeof areaTileSet>;

/** The reply of `POST /tiles/area`. It omits each tile set that has no detail in the area. */
export const areaManifestSchema = z.object({ tileSets: z.array(areaTileSet) });
export type AreaManifest = z.infer<typeof areaManifestSchema>;

/** The body of `POST /tiles/batch`. Tile numbers reveal a position, so they stay out of the URL. */
export const tileBatchRequestSchema = z.object({
  tileSet: z.enum(TILE_SET_NAMES),
  tiles: z.array(tileCoordinate).min(1).max(TILE_LIMITS.tilesPerBatch),
});
export type TileBatchRequest = z.infer<typeof tileBatchRequestSchema>;
