import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { writePhotoEmbeddings } from '@/db/photoEmbeddings';
import { writeRecords } from '@/db/writeRecords';
import { createNodePhotoPorts } from '@/dev/node/createNodePhotoPorts';
import { getMediaPath, saveMedia } from '@/services/mediaFiles';
import { learnFromCatchPhotos, listPhotoExamples } from '@/services/photo/photoExamples';

import { createTestPhone } from '../../support/createTestPhone';
import { drawFishPhoto } from '../../support/drawFishPhoto';
import { aCatch, put } from '../../support/factories';

const RUDD_JPEG = await (await drawFishPhoto({ speciesId: 'rudd' })).resize(480).toBuffer();

async function createPhoneWithCatch(photoBytes = RUDD_JPEG) {
  const directory = mkdtempSync(path.join(tmpdir(), 'evenrise-photo-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const phone = createTestPhone(createNodePhotoPorts(directory));
  const photoKey = await saveMedia(phone, photoBytes);
  const change = put('catches', aCatch({ speciesId: 'rudd', photoKey }));
  await writeRecords(phone.db, [change]);
  return { phone, photoKey, catchId: change.id };
}

it('learns from the photo of a saved catch', async () => {
  const { phone } = await createPhoneWithCatch();

  await learnFromCatchPhotos(phone);

  expect(await listPhotoExamples(phone.db)).toMatchObject([{ speciesId: 'rudd' }]);
});

it('analyzes each photo only once', async () => {
  const { phone } = await createPhoneWithCatch();
  await learnFromCatchPhotos(phone);
  const runModel = vi.spyOn(phone, 'runModel');

  await learnFromCatchPhotos(phone);

  expect(runModel).not.toHaveBeenCalled();
});

it('follows a correction of the species', async () => {
  const { phone, photoKey, catchId } = await createPhoneWithCatch();
  await learnFromCatchPhotos(phone);

  await writeRecords(phone.db, [put('catches', aCatch({ speciesId: 'roach', photoKey }), catchId)]);

  expect(await listPhotoExamples(phone.db)).toMatchObject([{ speciesId: 'roach' }]);
});

it('leaves out the photo that is being identified', async () => {
  const { phone, photoKey } = await createPhoneWithCatch();
  await learnFromCatchPhotos(phone);

  expect(await listPhotoExamples(phone.db, photoKey)).toEqual([]);
});

it('ignores the embeddings of another model version', async () => {
  const { phone, photoKey } = await createPhoneWithCatch();

  await writePhotoEmbeddings(phone.db, 'older', { [photoKey]: [1, 0] });

  expect(await listPhotoExamples(phone.db)).toEqual([]);
});

it('learns nothing from a damaged photo', async () => {
  const { phone } = await createPhoneWithCatch(Buffer.from('damaged'));

  await learnFromCatchPhotos(phone);

  expect(await listPhotoExamples(phone.db)).toEqual([]);
});

it('learns from a photo that arrives after its catch', async () => {
  const { phone, photoKey } = await createPhoneWithCatch();
  await phone.files.deleteFile(getMediaPath(phone, photoKey));
  await learnFromCatchPhotos(phone);
  await phone.files.writeBytes(getMediaPath(phone, photoKey), RUDD_JPEG);

  await learnFromCatchPhotos(phone);

  expect(await listPhotoExamples(phone.db)).toHaveLength(1);
});

it('stops when its signal is aborted', async () => {
  const { phone } = await createPhoneWithCatch();

  await learnFromCatchPhotos(phone, AbortSignal.abort());

  expect(await listPhotoExamples(phone.db)).toEqual([]);
});
