import { mergeDatabase } from '@/db/mergeDatabase';
import { eraseDatabase, type Db } from '@/db/openDb';
import type { FileStore } from '@/types/files';

import { getMediaDirectory, getMediaPath } from '../mediaFiles';

/** Copies files, then rows, and leaves `source` unchanged. Safe to repeat after an interruption. */
export async function copyOwnerData(files: FileStore, source: Db, target: Db): Promise<void> {
  for (const mediaKey of await files.listFileNames(getMediaDirectory(source.name))) {
    const uri = await files.findUri(getMediaPath({ db: source }, mediaKey));
    if (!uri) continue;
    await files.writeBytes(getMediaPath({ db: target }, mediaKey), await files.readBytes(uri));
  }
  await mergeDatabase(source, target);
}

export async function eraseOwnerData(files: FileStore, db: Db): Promise<void> {
  await files.deleteDirectory(getMediaDirectory(db.name));
  await eraseDatabase(db);
  await files.deleteTemporaryFiles();
}
