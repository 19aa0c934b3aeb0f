import { zipSync } from 'fflate';
import { z } from 'zod';

import { areaManifestSchema, boundsSchema, tileBatchRequestSchema } from '@/domain/api/tiles';
import { getTileFileName } from '@/domain/map/tiles';
import { TILE_SET_NAMES } from '@/types/map';

import type { Routes } from '../context';
import { ApiError } from '../http/ApiError';
import { reasonOf } from '../reasonOf';
import { createAreaManifest } from './createAreaManifest';
import { openTileSet, type TileSet } from './openTileSet';
import { TILE_VARIABLE_NAMES, type TilePaths } from './tileSettings';

const ZIP_REPLY = {
  description: 'An uncompressed ZIP file with one entry for each tile, named z-x-y.',
  content: { 'application/zip': { schema: z.unknown() } },
};

function openTileSets(paths: TilePaths): TileSet[] {
  return TILE_SET_NAMES.flatMap((name) => {
    const path = paths[name];
    try {
      return path ? [openTileSet(name, path)] : [];
    } catch (error) {
      throw new Error(`${TILE_VARIABLE_NAMES[name]} cannot be used: ${reasonOf(error)}`);
    }
  });
}

export const tileRoutes: Routes = async (app, { context: { tilePaths, rates } }) => {
  const tileSets = openTileSets(tilePaths);
  app.addHook('onClose', async () => tileSets.forEach((tileSet) => tileSet.close()));

  app.post(
    '/tiles/area',
    {
      schema: {
        summary: 'The detailed map tiles of an area, with their sizes',
        body: boundsSchema,
        response: { 200: areaManifestSchema },
      },
    },
    async ({ session, body: bounds }) => {
      await rates.spend('tileAreasPerAccount', session.accountId);
      return createAreaManifest(tileSets, bounds);
    },
  );

  app.post(
    '/tiles/batch',
    {
      schema: {
        summary: 'Fetch map tiles',
        body: tileBatchRequestSchema,
        response: { 200: ZIP_REPLY },
      },
    },
    async ({ session, body }, reply) => {
      await rates.spend('tileBatchesPerAccount', session.accountId);
      const tileSet = tileSets.find(({ name }) => name === body.tileSet);
      const entries = body.tiles.map((tile) => {
        const image = tileSet?.readTile(tile);
        if (!image)
          throw new ApiError('not-found', `Tile set "${body.tileSet}" lacks a requested tile.`);
        return [getTileFileName(tile), image] as const;
      });
      const archive = zipSync(Object.fromEntries(entries), { level: 0 });
      return reply.type('application/zip').send(Buffer.from(archive));
    },
  );
};
