import { readFileSync } from 'node:fs';

import { beforeAll, expect, it } from 'vitest';

import { latestCode, readMailbox } from '@/dev/readMailbox';

import { aRecord, callerOf, deleted, signIn } from '../support/api';
import { backendForFile } from '../support/backendForFile';
import { aSpot } from '../support/factories';
import { aPdf, upload } from './files';

const backend = backendForFile();
const OPEN = ['GET /health', 'GET /auth/channels', 'POST /auth/code', 'POST /auth/session'];
const spot = aRecord('spots', aSpot({ name: 'Secret bay' }));
const licence = aPdf();

let owner;
/** For each closed route, a request that names the owner's things, and what a stranger is told. */
let attempts;

beforeAll(async () => {
  owner = await signIn(backend);
  await owner.push(spot);
  const { key } = await upload(owner, licence);
  const { requestId } = (await owner.call('POST', '/account/deletion-code')).json;
  const code = await latestCode(backend.mailboxUrl, owner.account.address);
  attempts = {
    'GET /account': { status: 200 },
    'PATCH /account': { body: { id: owner.account.id, mode: 'marine' }, status: 200 },
    'GET /account/export': { status: 200 },
    'POST /account/deletion-code': { status: 200 },
    'POST /account/deletion': { body: { requestId, code }, status: 400 },
    'GET /sync': { status: 200 },
    'GET /forecast': { path: `/forecast?spotId=${spot.id}`, status: 404 },
    'POST /forecast/batch': { body: { spotIds: [spot.id] }, status: 200 },
    'GET /forecast/region': { path: '/forecast/region?regionId=vanern', status: 200 },
    'POST /sync': {
      body: { records: [{ ...deleted(spot), userId: owner.account.id }] },
      status: 200,
    },
    'GET /media': { status: 200 },
    'GET /media/{key}': { path: `/media/${key}`, status: 404 },
    'PUT /media/{key}': { path: `/media/${key}`, body: aPdf(), status: 200 },
    'POST /past-weather': { body: { ...aSpot(), date: '2026-05-16' }, status: 200 },
    'POST /tide-stations/near': { body: { lat: 0, lon: 0 }, status: 200 },
    'POST /tiles/area': { body: { west: 0, south: 0, east: 1, north: 1 }, status: 200 },
    'POST /tiles/batch': { body: { tileSet: 'base', tiles: [{ z: 9, x: 0, y: 0 }] }, status: 404 },
    'DELETE /auth/session': { status: 204 },
  };
});

async function tryEveryRoute(caller) {
  const replies = [];
  for (const [route, { path, body }] of Object.entries(attempts)) {
    const [method, pattern] = route.split(' ');
    replies.push({ route, ...(await caller.call(method, path ?? pattern, body)) });
  }
  return replies;
}

it('describes every route in OpenAPI, and these tests try all that need a token', async () => {
  const { json } = await callerOf(backend.apiUrl).call('GET', '/openapi.json');
  const described = Object.entries(json.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => [
      `${method.toUpperCase()} ${path}`,
      !!security,
    ]),
  );

  expect(described.sort()).toEqual(
    [
      ...OPEN.map((route) => [route, false]),
      ...Object.keys(attempts).map((route) => [route, true]),
    ].sort(),
  );
  expect(JSON.stringify(json.paths['/forecast'].get.responses)).toMatch(/seaTempC.*rate-limited/);
});

it.each([
  ['no token', undefined],
  ['a token that was never issued', 'A'.repeat(43)],
])('refuses every closed route to a caller with %s', async (_, token) => {
  for (const { route, code } of await tryEveryRoute(callerOf(backend.apiUrl, token))) {
    expect(code, route).toBe('signed-out');
  }
});

it("neither shows nor changes anything for another account's token", async () => {
  for (const { route, status, bytes } of await tryEveryRoute(await signIn(backend))) {
    expect(status, route).toBe(attempts[route].status);
    for (const secret of [owner.account.id, owner.account.address, 'Secret bay', '%PDF']) {
      expect(bytes.toString(), route).not.toContain(secret);
    }
  }

  expect((await owner.call('GET', '/account')).json).toEqual(owner.account);
  expect((await owner.pull()).records).toEqual([spot]);
  expect((await owner.call('GET', attempts['GET /media/{key}'].path)).bytes).toEqual(licence);
  expect(await readMailbox(backend.mailboxUrl, owner.account.address)).toHaveLength(2);
});

it("omits another account's spot from a forecast batch", async () => {
  const otherAccount = await signIn(backend);
  const { json } = await otherAccount.call('POST', '/forecast/batch', { spotIds: [spot.id] });
  expect(json).toEqual({ forecasts: {} });
});

it('lists every route in docs/server.md', () => {
  const manual = readFileSync(new URL('../../docs/server.md', import.meta.url), 'utf8');
  for (const route of [...OPEN, ...Object.keys(attempts)]) expect(manual).toContain(`\`${route}\``);
});
