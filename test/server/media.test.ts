import { randomUUID } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { API_LIMITS } from '@/domain/api/limits';
import { keepHouse } from '@/server/housekeeping';
import { incomingDir } from '@/server/media/folder';
import { DAY_MS } from '@/utils/time';

import { aRecord, callerOf, deleted, edited, signIn } from '../support/api';
import { backendForFile } from '../support/backendForFile';
import { aCatch } from '../support/factories';
import { anotherServer } from './anotherServer';
import { aPdf, upload } from './files';

const backend = backendForFile();

const unfinished = () => readdir(incomingDir(backend.context.mediaDir));
const has = async (angler, key) => (await angler.call('GET', `/media/${key}`)).status === 200;

describe('an upload', () => {
  it.each(['jpeg', 'png', 'webp'])(
    'of a %s photo comes back the same, under its true type',
    async (format) => {
      const angler = await signIn(backend);
      const key = randomUUID();
      const photo = await sharp({
        create: { width: 64, height: 48, channels: 3, background: 'teal' },
      })
        .toFormat(format)
        .toBuffer();

      const stored = await angler.call('PUT', `/media/${key}`, photo, {
        'content-type': 'application/json',
      });
      const fetched = await angler.call('GET', `/media/${key}`);

      expect(stored.json).toEqual({ key, type: `image/${format}`, bytes: photo.length });
      expect(fetched.bytes).toEqual(photo);
      expect(Object.fromEntries(fetched.headers)).toMatchObject({
        'content-type': `image/${format}`,
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-store',
      });
    },
  );

  it.each(['', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'GIF89a', '\x89PNG\r\n\x1a\n'])(
    'of %j is refused, whatever it claims to be',
    async (content) => {
      const angler = await signIn(backend);
      const file = Buffer.from(content, 'latin1');

      const { code } = await angler.call('PUT', `/media/${randomUUID()}`, file, {
        'content-type': 'image/jpeg',
      });

      expect(code).toBe('unsupported-type');
      expect(await unfinished()).toEqual([]);
    },
  );

  it('may be 25 MB and no more, whether or not its length is declared', async () => {
    const angler = await signIn(backend);
    const tooLarge = aPdf(API_LIMITS.mediaBytes + 1);

    expect((await upload(angler, aPdf(API_LIMITS.mediaBytes))).status).toBe(200);
    expect((await upload(angler, tooLarge)).code).toBe('too-large');
    expect((await upload(angler, new Blob([tooLarge, aPdf(2_000_000)]).stream())).code).toBe(
      'too-large',
    );
    expect(await unfinished()).toEqual([]);
  });

  it('can be repeated, but its key never takes other bytes', async () => {
    const angler = await signIn(backend);
    const licence = aPdf();
    const { key } = await upload(angler, licence);

    expect((await upload(angler, licence, key)).status).toBe(200);
    expect((await upload(angler, aPdf(), key)).code).toBe('media-key-taken');
    expect((await angler.call('GET', `/media/${key}`)).bytes).toEqual(licence);
  });

  it.each(['pike.jpg', '..%2Fincoming', '%E0%A4%A'])('is refused under the key %s', async (key) => {
    expect((await upload(await signIn(backend), aPdf(), key)).code).toBe('bad-request');
  });

  it('cannot pass the quota, even when several come at once', async () => {
    const small = await anotherServer(backend, { mediaQuotaBytes: 3000 });
    const angler = callerOf(small.apiUrl, (await signIn(backend)).token);

    const replies = await Promise.all(Array.from({ length: 5 }, () => upload(angler, aPdf(1000))));

    expect(replies.map(({ code }) => code).filter(Boolean)).toEqual([
      'media-quota-full',
      'media-quota-full',
    ]);
    expect((await upload(await signIn(small))).status).toBe(200);
  });

  it('leaves nothing when the connection drops, and can then be sent again', async () => {
    const angler = await signIn(backend);
    const [key, licence] = [randomUUID(), aPdf(100_000)];
    const headers = { authorization: `Bearer ${angler.token}`, 'content-length': licence.length };
    const cutOff = request(`${backend.apiUrl}/media/${key}`, { method: 'PUT', headers });
    const hungUp = new Promise((resolve) => cutOff.on('error', resolve));

    cutOff.write(licence.subarray(0, 50_000));
    await expect.poll(unfinished, { timeout: 30_000 }).toHaveLength(1);
    cutOff.destroy();
    await hungUp;

    await expect.poll(unfinished, { timeout: 30_000 }).toEqual([]);
    expect(await has(angler, key)).toBe(false);
    expect((await upload(angler, licence, key)).status).toBe(200);
  });

  it('that a killed process left behind is removed after a day', async () => {
    const [old, recent] = ['old', 'recent'].map((name) =>
      path.join(incomingDir(backend.context.mediaDir), name),
    );
    await Promise.all([writeFile(old, ''), writeFile(recent, '')]);
    await utimes(old, 0, 0);

    await keepHouse(backend.context);
    expect(await unfinished()).toEqual(['recent']);

    await utimes(recent, 0, 0);
    await keepHouse(backend.context);
    expect(await unfinished()).toEqual([]);
  });
});

describe('a file', () => {
  async function photographed() {
    const angler = await signIn(backend);
    const { key } = await upload(angler);
    const pike = aRecord('catches', aCatch({ photoKey: key }));
    async function isKeptAfter(days) {
      backend.advance(days * DAY_MS);
      await keepHouse(backend.context);
      const isOnDisk = (
        await readdir(path.join(backend.context.mediaDir, angler.account.id))
      ).includes(key);
      expect(await has(angler, key)).toBe(isOnDisk);
      return isOnDisk;
    }
    return { angler, pike, isKeptAfter };
  }

  it.each([
    ['is deleted', deleted],
    ['gets another photo', (pike) => edited(pike, { photoKey: randomUUID() })],
  ])('goes 30 days after its record %s', async (_, letGo) => {
    const { angler, pike, isKeptAfter } = await photographed();
    await angler.push(pike);
    expect(await isKeptAfter(100)).toBe(true);

    await angler.push(letGo(pike));

    expect(await isKeptAfter(29)).toBe(true);
    expect(await isKeptAfter(1)).toBe(false);
  });

  it('goes 30 days after the edit that named it lost', async () => {
    const { angler, pike, isKeptAfter } = await photographed();

    await angler.push(deleted(pike));
    await angler.push(pike);

    expect(await isKeptAfter(30)).toBe(false);
  });

  it('stays when a losing edit names the same file as the winner', async () => {
    const { angler, pike, isKeptAfter } = await photographed();

    await angler.push(edited(pike, { count: 2 }));
    await angler.push(pike);

    expect(await isKeptAfter(100)).toBe(true);
  });

  it('stays while no record has named it yet', async () => {
    expect(await (await photographed()).isKeptAfter(300)).toBe(true);
  });

  it('stays until the last record that names it has let go', async () => {
    const { angler, pike, isKeptAfter } = await photographed();
    const twin = aRecord('catches', pike.fields);
    await angler.push(pike, twin);

    await angler.push(deleted(pike));
    expect(await isKeptAfter(100)).toBe(true);
    await angler.push(deleted(twin));
    expect(await isKeptAfter(30)).toBe(false);
  });

  it('stays when the delete is undone', async () => {
    const { angler, pike, isKeptAfter } = await photographed();
    const tombstone = deleted(pike);
    await angler.push(pike);
    await angler.push(tombstone);

    await angler.push(edited(tombstone, pike.fields));

    expect(await isKeptAfter(100)).toBe(true);
  });
});
