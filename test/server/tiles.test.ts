import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { encode } from 'fast-png';
import { unzipSync } from 'fflate';
import { expect, it, onTestFinished } from 'vitest';

import { SAMPLE_TILE_PATHS } from '@/dev/server/sampleTilePaths';
import { TILE_LIMITS } from '@/domain/api/tiles';
import { writeMbtiles } from '@/scripts/tiles/writeMbtiles';
import { createServer } from '@/server/createServer';
import { RATES } from '@/server/rateLimiter';
import { createAreaManifest } from '@/server/tiles/createAreaManifest';
import { openTileSet } from '@/server/tiles/openTileSet';

import { signIn } from '../support/api';
import { backendForFile } from '../support/backendForFile';

const backend = backendForFile();
const IJMUIDEN = { west: 4.5, south: 52.45, east: 4.55, north: 52.47 };
const IJMUIDEN_TILE = { z: 10, x: 524, y: 336 };
const WORLD = { west: -180, south: -90, east: 180, north: 90 };
const PIXEL_PNG = encode({ width: 1, height: 1, data: new Uint8Array(4) });

async function post(path, body) {
  return (await signIn(backend)).call('POST', path, body);
}

function createMbtiles(metadata, tiles = [IJMUIDEN_TILE]) {
  const directory = mkdtempSync(join(tmpdir(), 'evenrise-tiles-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'test.mbtiles');
  writeMbtiles(
    path,
    { format: 'png', ...metadata },
    tiles.map((tile) => ({ ...tile, image: PIXEL_PNG })),
  );
  return path;
}

it('lists the tiles that cover an area at each zoom', async () => {
  const { json } = await post('/tiles/area', IJMUIDEN);

  expect(json.tileSets[0]).toMatchObject({
    name: 'base',
    tileSize: 512,
    tiles: [
      { z: 7, x: 65, y: 42 },
      { z: 8, x: 131, y: 84 },
      { z: 9, x: 262, y: 168 },
      IJMUIDEN_TILE,
    ],
  });
});

it('lists no tile set for an area without detail', async () => {
  const { json } = await post('/tiles/area', { west: 18, south: 59, east: 19, north: 60 });

  expect(json).toEqual({ tileSets: [] });
});

it('serves the MBTiles row that corresponds to an XYZ tile', async () => {
  const storedImage = new Database(SAMPLE_TILE_PATHS.depth, { readonly: true })
    .prepare(
      'select tile_data from tiles where zoom_level = 10 and tile_column = 524 and tile_row = 687',
    )
    .pluck()
    .get();

  const { bytes } = await post('/tiles/batch', { tileSet: 'depth', tiles: [IJMUIDEN_TILE] });

  expect(Buffer.from(unzipSync(bytes)['10-524-336'])).toEqual(storedImage);
});

it('answers not-found for a tile that the tile set lacks', async () => {
  const { code } = await post('/tiles/batch', { tileSet: 'base', tiles: [{ z: 10, x: 0, y: 0 }] });

  expect(code).toBe('not-found');
});

it.each([
  ['inverted bounds', '/tiles/area', { ...IJMUIDEN, north: 50 }],
  ['an unknown tile set', '/tiles/batch', { tileSet: 'satellite', tiles: [IJMUIDEN_TILE] }],
  [
    'an oversized batch',
    '/tiles/batch',
    { tileSet: 'base', tiles: Array(TILE_LIMITS.tilesPerBatch + 1).fill(IJMUIDEN_TILE) },
  ],
])('rejects %s', async (_name, path, body) => {
  expect((await post(path, body)).code).toBe('bad-request');
});

it.each([
  ['tileAreasPerAccount', '/tiles/area', IJMUIDEN],
  ['tileBatchesPerAccount', '/tiles/batch', { tileSet: 'base', tiles: [IJMUIDEN_TILE] }],
])('enforces the rate limit %s', async (rate, path, body) => {
  const caller = await signIn(backend);
  await backend.context.db.deleteFrom('rate_counts').execute();
  onTestFinished(() => backend.context.db.deleteFrom('rate_counts').execute());
  await caller.call('POST', path, body);
  await backend.context.db.updateTable('rate_counts').set({ used: RATES[rate].uses }).execute();

  expect((await caller.call('POST', path, body)).code).toBe('rate-limited');
});

it('refuses an area with more tiles than the limit', () => {
  const tiles = Array.from({ length: TILE_LIMITS.tilesPerArea + 1 }, (_, x) => ({
    z: 14,
    x,
    y: 5000,
  }));
  const tileSet = openTileSet('base', createMbtiles({}, tiles));

  expect(() => createAreaManifest([tileSet], WORLD)).toThrow('more than 10000 tiles');
});

it('turns an HTML attribution into plain text', () => {
  const path = createMbtiles({ attribution: '&copy; <a href="https://example.test">Survey</a>' });

  expect(openTileSet('depth', path).credit).toBe('© Survey');
});

it.each([
  ['vector tiles', { format: 'pbf' }, 'metadata "format" is "pbf"'],
  ['a malformed legend', { depth_bands: '[{"fromM":0}]' }, 'metadata "depth_bands"'],
])('does not start with %s, and names the setting', async (_name, metadata, expectedReason) => {
  const tilePaths = { depth: createMbtiles(metadata) };

  await expect(createServer({ ...backend.context, tilePaths })).rejects.toThrow(
    `TILES_DEPTH cannot be used: ${expectedReason}`,
  );
});
