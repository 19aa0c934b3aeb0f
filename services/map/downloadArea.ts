import { unzipSync } from 'fflate';

import {
  areaManifestSchema,
  TILE_LIMITS,
  type AreaManifest,
  type TileBatchRequest,
} from '@/domain/api/tiles';
import { summarizeManifest, sumTileBytes, type OfflineArea } from '@/domain/map/offlineArea';
import { getTileFileName } from '@/domain/map/tiles';
import type { Bounds } from '@/types/map';
import { splitIntoChunks } from '@/utils/splitIntoChunks';
import { MINUTE_MS } from '@/utils/time';

import { BINARY_REPLY, type ApiClient } from '../api/apiClient';
import { ApiRequestError } from '../api/ApiRequestError';
import type { SignedInPhone } from '../phone';
import { getTileDirectory, saveOfflineArea } from './offlineAreas';

export type AreaRequest = Pick<OfflineArea, 'id' | 'name' | 'bounds'>;

interface DownloadOptions {
  signal?: AbortSignal;
  /** Called after each change to the saved area. */
  onProgress?: (area: OfflineArea) => void;
}

export function fetchAreaManifest(api: ApiClient, bounds: Bounds, signal?: AbortSignal) {
  return api.request({
    method: 'POST',
    path: '/tiles/area',
    body: bounds,
    reply: areaManifestSchema,
    signal,
  });
}

async function listMissingBatches(phone: SignedInPhone, areaId: string, manifest: AreaManifest) {
  const batches = [];
  for (const { name, tiles } of manifest.tileSets) {
    const savedNames = new Set(
      await phone.files.listFileNames(getTileDirectory(phone, areaId, name)),
    );
    const missingTiles = tiles.filter((tile) => !savedNames.has(getTileFileName(tile)));
    for (const chunk of splitIntoChunks(missingTiles, TILE_LIMITS.tilesPerBatch)) {
      batches.push({ tileSet: name, tiles: chunk });
    }
  }
  return batches;
}

async function downloadBatch(
  phone: SignedInPhone,
  areaId: string,
  batch: TileBatchRequest,
  signal?: AbortSignal,
): Promise<void> {
  const archive = await phone.api.request({
    method: 'POST',
    path: '/tiles/batch',
    body: batch,
    reply: BINARY_REPLY,
    timeoutMs: 2 * MINUTE_MS,
    signal,
  });
  const images = unzipSync(archive);
  const directory = getTileDirectory(phone, areaId, batch.tileSet);
  for (const fileName of batch.tiles.map(getTileFileName)) {
    const image = images[fileName];
    if (!image) throw new ApiRequestError('bad-reply');
    await phone.files.writeBytes(`${directory}/${fileName}`, new Uint8Array(image));
  }
}

/** Downloads the tiles that the phone lacks, so calling it again with the same `request` resumes. */
export async function downloadArea(
  phone: SignedInPhone,
  request: AreaRequest,
  { signal, onProgress }: DownloadOptions = {},
): Promise<void> {
  const manifest = await fetchAreaManifest(phone.api, request.bounds, signal);
  const batches = await listMissingBatches(phone, request.id, manifest);
  const summary = summarizeManifest(manifest);
  let savedBytes = summary.totalBytes - sumTileBytes(batches.flatMap(({ tiles }) => tiles));

  async function saveProgress() {
    const area = { ...request, ...summary, savedBytes };
    await saveOfflineArea(phone, area);
    onProgress?.(area);
  }

  await saveProgress();
  for (const batch of batches) {
    await downloadBatch(phone, request.id, batch, signal);
    savedBytes += sumTileBytes(batch.tiles);
    await saveProgress();
  }
}
