import { strFromU8, strToU8 } from 'fflate';

import { isAreaComplete, type OfflineArea } from '@/domain/map/offlineArea';
import type { TileSetName, TileSource } from '@/types/map';

import { getMediaDirectory } from '../mediaFiles';
import type { Phone } from '../phone';

type Storage = Pick<Phone, 'db' | 'files'>;

/** Areas reveal where someone fishes, so they lie in the directory that is erased with their data. */
function getAreasDirectory({ db }: Storage): string {
  return `${getMediaDirectory(db.name)}/map-areas`;
}

export function getTileDirectory(storage: Storage, areaId: string, name: TileSetName): string {
  return `${getAreasDirectory(storage)}/${areaId}/${name}`;
}

export async function listOfflineAreas(storage: Storage): Promise<OfflineArea[]> {
  const { files } = storage;
  const areas: OfflineArea[] = [];
  for (const fileName of await files.listFileNames(getAreasDirectory(storage))) {
    const uri = await files.findUri(`${getAreasDirectory(storage)}/${fileName}`);
    if (uri) areas.push(JSON.parse(strFromU8(await files.readBytes(uri))));
  }
  return areas.sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id));
}

export function saveOfflineArea(storage: Storage, area: OfflineArea): Promise<void> {
  const bytes = new Uint8Array(strToU8(JSON.stringify(area)));
  return storage.files.writeBytes(`${getAreasDirectory(storage)}/${area.id}.json`, bytes);
}

export async function deleteOfflineArea(storage: Storage, areaId: string): Promise<void> {
  await storage.files.deleteDirectory(`${getAreasDirectory(storage)}/${areaId}`);
  await storage.files.deleteFile(`${getAreasDirectory(storage)}/${areaId}.json`);
}

/** The tile sets of a complete area. Without a night base, the daylight one serves both themes. */
export function listAreaSources(storage: Storage, area: OfflineArea): TileSource[] {
  if (!isAreaComplete(area)) return [];
  const hasNightBase = area.tileSets.some(({ name }) => name === 'base-night');
  return area.tileSets.flatMap((tileSet) => {
    const directory = getTileDirectory(storage, area.id, tileSet.name);
    const source: TileSource = { ...tileSet, origin: 'download', directory };
    const servesNightToo = source.name === 'base' && !hasNightBase;
    return servesNightToo ? [source, { ...source, name: 'base-night' }] : [source];
  });
}
