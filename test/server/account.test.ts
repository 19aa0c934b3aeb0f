import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { latestCode, readMailbox } from '@/dev/readMailbox';
import { exportReplySchema } from '@/domain/api/account';
import { keepHouse } from '@/server/housekeeping';
import { DAY_MS } from '@/utils/time';

import { answerCode, aRecord, askForCode, deleted, signIn } from '../support/api';
import { backendForFile } from '../support/backendForFile';
import { aCatch } from '../support/factories';
import { upload } from './files';

const backend = backendForFile();

async function deletionCode(angler) {
  const { json } = await angler.call('POST', '/account/deletion-code');
  return { ...json, code: await latestCode(backend.mailboxUrl, angler.account.address) };
}
const confirmDeletion = (angler, { requestId, code }) =>
  angler.call('POST', '/account/deletion', { requestId, code });
const hasFiles = ({ account }) => existsSync(path.join(backend.context.mediaDir, account.id));

it('changes only the named settings, and writes to the angler in their language', async () => {
  const angler = await signIn(backend);

  await angler.call('PATCH', '/account', { language: 'de' });
  const { json } = await angler.call('PATCH', '/account', { address: 'other@example.test' });
  await deletionCode(angler);

  expect(json).toEqual({ ...angler.account, settings: { language: 'de', mode: 'freshwater' } });
  expect((await readMailbox(backend.mailboxUrl, json.address))[0].subject).toContain('Löschung');
});

it('exports every living record once, with the list of files', async () => {
  const angler = await signIn(backend);
  const { key } = await upload(angler);
  const [gone, ...kept] = Array.from({ length: 601 }, () => aRecord('catches', aCatch()));
  for (let from = 0; from < 600; from += 200) await angler.push(...kept.slice(from, from + 200));
  await angler.push(deleted(gone));

  const exported = exportReplySchema.parse((await angler.call('GET', '/account/export')).json);

  expect(exported.account).toEqual(angler.account);
  expect(exported.media).toEqual([{ key, type: 'application/pdf', bytes: 1000 }]);
  expect(exported.records).toEqual(kept.sort((a, b) => (a.id < b.id ? -1 : 1)));
});

describe('deleting an account', () => {
  it('leaves no row or file of it, tells its other phones, and spares other accounts', async () => {
    const [angler, neighbour] = [await signIn(backend), await signIn(backend)];
    const tablet = await signIn(backend, angler.account.address);
    for (const owner of [angler, neighbour]) {
      await owner.push(aRecord('catches', aCatch({ photoKey: (await upload(owner)).key })));
    }
    await askForCode(backend, angler.account.address);

    expect((await confirmDeletion(angler, await deletionCode(angler))).status).toBe(204);

    expect([hasFiles(angler), hasFiles(neighbour)]).toEqual([false, true]);
    expect((await tablet.call('POST', '/sync', { records: [] })).code).toBe('account-deleted');
    backend.advance(DAY_MS);
    await keepHouse(backend.context);
    const { db } = backend.context;
    const tables = await db.introspection.getTables();
    const rows = JSON.stringify(
      await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute())),
    );
    expect(rows).not.toContain(angler.account.id);
    expect(rows).not.toContain(angler.account.address);
    expect((await neighbour.pull()).records).toHaveLength(1);
  });

  it('makes the next sign-up a new, empty account', async () => {
    const angler = await signIn(backend);
    await angler.saveSpot();
    await confirmDeletion(angler, await deletionCode(angler));

    const again = await signIn(backend, angler.account.address);

    expect(again.account.id).not.toBe(angler.account.id);
    expect((await again.pull()).records).toEqual([]);
    expect((await angler.call('GET', '/sync')).code).toBe('account-deleted');
  });

  it('takes only a deletion code that was sent to that account', async () => {
    const [angler, neighbour] = [await signIn(backend), await signIn(backend)];
    const own = await deletionCode(angler);

    expect((await confirmDeletion(angler, { ...own, code: '' })).code).toBe('wrong-code');
    expect((await confirmDeletion(angler, await deletionCode(neighbour))).code).toBe('wrong-code');
    expect(
      (await confirmDeletion(angler, await askForCode(backend, angler.account.address))).code,
    ).toBe('code-expired');
    expect((await answerCode(backend, own)).code).toBe('code-expired');
    for (const spared of [angler, neighbour])
      expect((await spared.call('GET', '/account')).status).toBe(200);
  });

  it('removes the files later if the folder is out of reach at the time', async () => {
    const angler = await signIn(backend);
    await upload(angler);
    const { mediaDir } = backend.context;
    await rename(mediaDir, `${mediaDir}-away`);
    await writeFile(mediaDir, '');

    const { status } = await confirmDeletion(angler, await deletionCode(angler));

    await rm(mediaDir);
    await rename(`${mediaDir}-away`, mediaDir);
    expect([status, hasFiles(angler)]).toEqual([204, true]);
    await keepHouse(backend.context);
    expect(hasFiles(angler)).toBe(false);
  });
});
