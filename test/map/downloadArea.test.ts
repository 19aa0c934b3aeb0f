import { expect, it, vi } from 'vitest';

import { isAreaComplete } from '@/domain/map/offlineArea';
import { createApiClient } from '@/services/api/apiClient';
import { downloadArea } from '@/services/map/downloadArea';
import {
  deleteOfflineArea,
  getTileDirectory,
  listAreaSources,
  listOfflineAreas,
} from '@/services/map/offlineAreas';

import { signIn } from '../support/api';
import { backendForFile } from '../support/backendForFile';
import { createTestPhone } from '../support/createTestPhone';

const backend = backendForFile();
const REQUEST = {
  id: 'coast',
  name: 'IJmuiden',
  bounds: { west: 4.3, south: 52.3, east: 4.8, north: 52.6 },
};

async function createSignedInPhone() {
  const { token } = await signIn(backend);
  const transport = vi.fn((path, init) => fetch(backend.apiUrl + path, init));
  return { ...createTestPhone(), api: createApiClient(transport, { token }), transport };
}

async function cancelAfterFirstBatch(phone) {
  const controller = new AbortController();
  const onProgress = ({ savedBytes }) => savedBytes > 0 && controller.abort();
  await expect(
    downloadArea(phone, REQUEST, { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ code: 'cancelled' });
}

function listRequestedTiles({ transport }) {
  return transport.mock.calls
    .filter(([path]) => path === '/tiles/batch')
    .map(([, { body }]) => JSON.parse(body))
    .flatMap(({ tileSet, tiles }) => tiles.map(({ z, x, y }) => `${tileSet}/${z}/${x}/${y}`));
}

it('makes every tile set of a downloaded area available to the map', async () => {
  const phone = await createSignedInPhone();

  await downloadArea(phone, REQUEST);

  const [area] = await listOfflineAreas(phone);
  const sources = listAreaSources(phone, area);
  expect(sources.map(({ name }) => name)).toEqual(['base', 'base-night', 'depth']);
  expect(await phone.files.listFileNames(sources[2].directory)).toContain('10-524-336');
});

it('reports progress from zero to the announced size', async () => {
  const phone = await createSignedInPhone();
  const shares = [];

  await downloadArea(phone, REQUEST, {
    onProgress: (area) => shares.push(area.savedBytes / area.totalBytes),
  });

  expect([shares[0], shares.at(-1)]).toEqual([0, 1]);
  expect(shares).toEqual([...new Set(shares)].sort((a, b) => a - b));
});

it('does not draw a cancelled area', async () => {
  const phone = await createSignedInPhone();

  await cancelAfterFirstBatch(phone);

  const [area] = await listOfflineAreas(phone);
  expect(listAreaSources(phone, area)).toEqual([]);
});

it('resumes without fetching any tile twice', async () => {
  const phone = await createSignedInPhone();
  await cancelAfterFirstBatch(phone);

  await downloadArea(phone, REQUEST);

  const requestedTiles = listRequestedTiles(phone);
  expect(new Set(requestedTiles).size).toBe(requestedTiles.length);
  expect((await listOfflineAreas(phone)).map(isAreaComplete)).toEqual([true]);
});

it('deletes an area with its tiles', async () => {
  const phone = await createSignedInPhone();
  await downloadArea(phone, REQUEST);
  const tileDirectory = getTileDirectory(phone, REQUEST.id, 'base');
  expect(await phone.files.listFileNames(tileDirectory)).not.toEqual([]);

  await deleteOfflineArea(phone, REQUEST.id);

  expect(await listOfflineAreas(phone)).toEqual([]);
  expect(await phone.files.listFileNames(tileDirectory)).toEqual([]);
});

it('uses the daylight base at night if the area has no night base', () => {
  const area = { ...REQUEST, savedBytes: 1, totalBytes: 1, tileSets: [{ name: 'base' }] };

  const [daylight, night] = listAreaSources(createTestPhone(), area);

  expect(night).toEqual({ ...daylight, name: 'base-night' });
});
