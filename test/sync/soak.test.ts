import { describe, expect, it } from 'vitest';

import { runSimulation } from './soak/runSimulation';
import { setUpSyncSuite } from './support/setUpSyncSuite';
import { SERVER_TYPES, startSyncServer } from './support/startSyncServer';

describe.each(SERVER_TYPES)('three devices with random faults on the %s server', (serverType) => {
  const { server } = setUpSyncSuite(serverType);

  it.each([1, 2, 3])('converge without loss for seed %i', async (seed) => {
    expect(await runSimulation(server, seed)).toEqual([]);
  });
});

it('detects a server on which the last push wins instead of the newest edit', async () => {
  const server = await startSyncServer('memory');
  function transport(path, init) {
    if (path !== '/sync') return server.transport(path, init);
    const updatedAt = server.advanceTime(1);
    const records = JSON.parse(init.body).records.map((record) => ({ ...record, updatedAt }));
    return server.transport(path, { ...init, body: JSON.stringify({ records }) });
  }
  const violations = [];
  for (const seed of [1, 2, 3])
    violations.push(...(await runSimulation({ ...server, transport }, seed)));
  expect(violations).toContainEqual(expect.stringContaining('expected one of'));
});
