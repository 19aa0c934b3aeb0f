import MODEL from '@/assets/models/classifier.json';
import type { Db } from '@/db/openDb';
import {
  listCatchPhotos,
  readPhotoEmbeddings,
  writePhotoEmbeddings,
  type PhotoEmbeddings,
} from '@/db/photoEmbeddings';
import type { PhotoExample } from '@/domain/photo/rankSpecies';
import { roundTo } from '@/utils/maths';

import { getMediaPath } from '../mediaFiles';
import type { Phone } from '../phone';
import { analyzePhoto } from './analyzePhoto';
import { preparePhoto } from './preparePhoto';

const MAX_EXAMPLES = 200;

/** Bounds the battery use of one visit to photo ID, such as the first after an import. */
const MAX_PHOTOS_PER_RUN = 20;

/** The species comes from the catch as it is now, so an edit or a delete takes effect at once. */
export async function listPhotoExamples(
  db: Db,
  excludedPhotoKey: string | null = null,
): Promise<PhotoExample[]> {
  const embeddings = await readPhotoEmbeddings(db, MODEL.version);
  return (await listCatchPhotos(db, MAX_EXAMPLES)).flatMap(({ photoKey, speciesId }) => {
    const embedding = embeddings[photoKey];
    return embedding && photoKey !== excludedPhotoKey ? { speciesId, embedding } : [];
  });
}

async function computeEmbedding(phone: Phone, uri: string): Promise<number[] | null> {
  const photo = await preparePhoto(phone, uri).catch(() => null);
  if (!photo) return null;
  const { hasFish, embedding } = await analyzePhoto(phone, photo);
  return hasFish ? embedding.map((value) => roundTo(value, 2)) : null;
}

/** Stores embeddings of the catch photos that have none, newest first, until `signal` aborts. */
export async function learnFromCatchPhotos(phone: Phone, signal?: AbortSignal): Promise<void> {
  const stored = await readPhotoEmbeddings(phone.db, MODEL.version);
  const embeddings: PhotoEmbeddings = {};
  const pendingKeys = new Set<string>();
  for (const { photoKey } of await listCatchPhotos(phone.db, MAX_EXAMPLES)) {
    const embedding = stored[photoKey];
    if (embedding === undefined) pendingKeys.add(photoKey);
    else embeddings[photoKey] = embedding;
  }

  let processedCount = 0;
  for (const photoKey of pendingKeys) {
    if (signal?.aborted || processedCount >= MAX_PHOTOS_PER_RUN) return;
    // A synced catch may arrive before its photo does.
    const uri = await phone.files.findUri(getMediaPath(phone, photoKey));
    if (!uri) continue;
    embeddings[photoKey] = await computeEmbedding(phone, uri);
    await writePhotoEmbeddings(phone.db, MODEL.version, embeddings);
    processedCount++;
  }
}
