import { randomUUID } from 'node:crypto';

import { parseTar } from 'nanotar';
import { expect, it, vi } from 'vitest';

import { listActiveUploads } from '@/db/sync/mediaBookkeeping';
import { writeRecords } from '@/db/writeRecords';
import { createSampleSeason } from '@/dev/sampleData/createSampleData';
import { writeSampleData } from '@/dev/sampleData/writeSampleData';
import { RECORD_KINDS } from '@/domain/sync/recordKinds';
import { ApiRequestError } from '@/services/api/ApiRequestError';
import { loadMediaBytes, saveMedia } from '@/services/mediaFiles';
import { encodeBackup } from '@/services/transfer/exportBackup';
import { restoreBackup } from '@/services/transfer/restoreBackup';
import { ignoreProgress } from '@/utils/progress';
import { encodeTarEnd, encodeTarEntry } from '@/utils/tar';

import { createTestPhone } from '../support/createTestPhone';
import { aCatch, aTrip, put } from '../support/factories';
import { collectBytes, listSorted, openContent } from './support';

const PHOTO = Uint8Array.from({ length: 50_001 }, (_, index) => index % 251);
const MANIFEST = { format: 'evenrise-backup', version: 1, createdAt: 0 };

const createBackup = (phone, onMissingFile = vi.fn()) =>
  collectBytes(encodeBackup(phone, ignoreProgress, onMissingFile));

async function restoreBytes(phone, bytes, includeDeleted = false) {
  const { backup } = await openContent(phone, bytes);
  return restoreBackup(phone, backup, { includeDeleted }, ignoreProgress);
}

function encodeArchive(valuesByName) {
  const entries = Object.entries(valuesByName).map(([name, value]) =>
    encodeTarEntry(name, Buffer.from(JSON.stringify(value)), 0),
  );
  return collectBytes([...entries, encodeTarEnd()]);
}

async function createPhoneWithCatch(fields) {
  const phone = createTestPhone();
  const photoKey = await saveMedia(phone, PHOTO);
  const change = put('catches', aCatch({ lengthCm: 80, photoKey, ...fields }));
  await writeRecords(phone.db, [change]);
  return { phone, photoKey, target: { kind: 'catches', id: change.id } };
}

it('restores every kind of record with its version', async () => {
  const [oldPhone, newPhone] = [createTestPhone(), createTestPhone()];
  const season = createSampleSeason({ endsAt: oldPhone.clock.now() });
  const [date, createdAt] = ['2026-01-01', oldPhone.clock.now()];
  const destination = { kind: 'spot', spotId: season.spots[0].id };
  await writeSampleData(oldPhone.db, season);
  await writeRecords(oldPhone.db, [
    ...Array.from({ length: 300 }, () => put('catches', aCatch())),
    put('licences', {
      title: 'VISpas',
      jurisdictionId: null,
      region: '',
      validFrom: date,
      validTo: null,
      fileKey: randomUUID(),
      createdAt,
    }),
    put('plans', {
      destination,
      startDate: date,
      endDate: date,
      speciesIds: ['pike'],
      checklist: [],
      notes: '',
      createdAt,
    }),
  ]);
  newPhone.clock.at += 1000;

  await restoreBytes(newPhone, await createBackup(oldPhone));

  for (const kind of RECORD_KINDS) {
    const expected = await listSorted(oldPhone, kind);
    expect(expected).not.toEqual([]);
    expect(await listSorted(newPhone, kind)).toEqual(expected);
  }
});

it('restores a photo byte for byte', async () => {
  const { phone, photoKey } = await createPhoneWithCatch();
  const newPhone = createTestPhone();
  await restoreBytes(newPhone, await createBackup(phone));
  expect(Buffer.compare(await loadMediaBytes(newPhone, photoKey), PHOTO)).toBe(0);
});

it('queues a restored photo for upload', async () => {
  const { phone, photoKey } = await createPhoneWithCatch();
  const newPhone = createTestPhone();
  await restoreBytes(newPhone, await createBackup(phone));
  expect(await listActiveUploads(newPhone.db)).toMatchObject([{ job: { mediaKey: photoKey } }]);
});

it('keeps the records that the backup lacks', async () => {
  const [phone, tablet] = [createTestPhone(), createTestPhone()];
  await writeRecords(phone.db, [put('trips', aTrip({ notes: 'phone' }))]);
  await writeRecords(tablet.db, [put('trips', aTrip({ notes: 'tablet' }))]);
  await restoreBytes(tablet, await createBackup(phone));
  expect((await listSorted(tablet, 'trips')).map(({ notes }) => notes).sort()).toEqual([
    'phone',
    'tablet',
  ]);
});

it('keeps an edit that is newer than the backup', async () => {
  const { phone, target } = await createPhoneWithCatch();
  const backup = await createBackup(phone);
  await writeRecords(phone.db, [{ ...target, edit: { lengthCm: 85 } }]);
  await restoreBytes(phone, backup);
  expect(await listSorted(phone, 'catches')).toMatchObject([{ lengthCm: 85 }]);
});

it('replaces a record that is older than the backup', async () => {
  const { phone, target } = await createPhoneWithCatch();
  const tablet = createTestPhone();
  tablet.clock.at += 1000;
  await restoreBytes(tablet, await createBackup(phone));
  await writeRecords(phone.db, [{ ...target, edit: { lengthCm: 85 } }]);
  await restoreBytes(tablet, await createBackup(phone));
  expect(await listSorted(tablet, 'catches')).toMatchObject([{ lengthCm: 85 }]);
});

it.each([
  [false, 0],
  [true, 1],
])(
  'with includeDeleted=%s, restores %i records deleted since the backup',
  async (includeDeleted, expectedCount) => {
    const { phone, target } = await createPhoneWithCatch();
    const backup = await createBackup(phone);
    await writeRecords(phone.db, [{ ...target, remove: true }]);
    await restoreBytes(phone, backup, includeDeleted);
    expect(await listSorted(phone, 'catches')).toHaveLength(expectedCount);
  },
);

it('never reads more than one entry of the archive at a time', async () => {
  const { phone } = await createPhoneWithCatch();
  await writeRecords(phone.db, [
    put('catches', aCatch({ photoKey: await saveMedia(phone, PHOTO) })),
  ]);
  const newPhone = createTestPhone();
  const readRange = vi.spyOn(newPhone.files, 'readRange');
  await restoreBytes(newPhone, await createBackup(phone));
  expect(Math.max(...readRange.mock.calls.map(([, , length]) => length))).toBe(PHOTO.length);
});

it('downloads a photo that is only in the account', async () => {
  const photoKey = randomUUID();
  const { phone } = await createPhoneWithCatch({ photoKey });
  const backup = await createBackup({ ...phone, api: { request: async () => PHOTO } });
  expect(parseTar(backup).at(-1)).toMatchObject({
    name: `media/${photoKey}.jpg`,
    size: PHOTO.length,
  });
});

it('reports a photo that cannot be downloaded', async () => {
  const { phone } = await createPhoneWithCatch({ photoKey: randomUUID() });
  const onMissingFile = vi.fn();
  await createBackup(
    { ...phone, api: { request: () => Promise.reject(new ApiRequestError('unreachable')) } },
    onMissingFile,
  );
  expect(onMissingFile).toHaveBeenCalledOnce();
});

it.each([1024, 1500, 30_000])(
  'refuses a backup that lacks its last %i bytes',
  async (byteCount) => {
    const { phone } = await createPhoneWithCatch();
    const truncatedBackup = (await createBackup(phone)).slice(0, -byteCount);
    await expect(openContent(phone, truncatedBackup)).rejects.toMatchObject({ reason: 'damaged' });
  },
);

it('refuses a backup of a later format version', async () => {
  const archive = await encodeArchive({ 'evenrise-backup.json': { ...MANIFEST, version: 2 } });
  await expect(openContent(createTestPhone(), archive)).rejects.toMatchObject({
    reason: 'newer-backup',
  });
});

it('counts unreadable records and restores the others', async () => {
  const createRecord = (fields) => ({ id: randomUUID(), updatedAt: 1, editId: 'a', fields });
  const archive = await encodeArchive({
    'evenrise-backup.json': MANIFEST,
    'records/catches/1.json': [
      createRecord(aCatch()),
      createRecord(aCatch({ speciesId: 'marlin' })),
    ],
    'records/boats/1.json': [createRecord({})],
  });
  expect(await restoreBytes(createTestPhone(), archive)).toMatchObject({
    restoredCounts: { catches: 1 },
    unreadableCount: 2,
  });
});
