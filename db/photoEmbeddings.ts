import { Q } from '@nozbe/watermelondb';

import type { Db } from './openDb';
import { listRecords } from './readRecords';
import { shelf } from './shelf';

/** By photo key. `null` marks a photo that shows no fish or cannot be decoded. */
export type PhotoEmbeddings = Record<string, number[] | null>;

const ROW_KEY = 'catches';
const table = shelf<{ modelVersion: string; embeddings: PhotoEmbeddings }>('photo_embeddings');

/** Returns no embeddings if another version of the model computed them. */
export async function readPhotoEmbeddings(db: Db, modelVersion: string): Promise<PhotoEmbeddings> {
  const row = await table.read(db, ROW_KEY);
  return row?.modelVersion === modelVersion ? row.embeddings : {};
}

export function writePhotoEmbeddings(db: Db, modelVersion: string, embeddings: PhotoEmbeddings) {
  return table.write(db, ROW_KEY, { modelVersion, embeddings });
}

/** Returns the photo and species of the newest `limit` catches that have both. */
export async function listCatchPhotos(db: Db, limit: number) {
  const catches = await listRecords(
    db,
    'catches',
    Q.where('photo_key', Q.notEq(null)),
    Q.where('species_id', Q.notEq(null)),
    Q.sortBy('caught_at', Q.desc),
    Q.take(limit),
  );
  return catches.flatMap(({ photoKey, speciesId }) =>
    photoKey && speciesId ? { photoKey, speciesId } : [],
  );
}
