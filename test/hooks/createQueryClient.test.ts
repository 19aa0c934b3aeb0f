import { QueryObserver } from '@tanstack/react-query';
import { expect, it, onTestFinished } from 'vitest';

import { countRecords } from '@/db/recordPages';
import { writeRecords } from '@/db/writeRecords';
import { createQueryClient, invalidateOnWrites } from '@/hooks/createQueryClient';
import { LOCAL_QUERY_OPTIONS } from '@/hooks/localQueryOptions';

import { createTestPhone } from '../support/createTestPhone';
import { aCatch, aSpot, put } from '../support/factories';

async function prefetchCatchCount() {
  const { db } = createTestPhone();
  const client = createQueryClient();
  onTestFinished(invalidateOnWrites(client, db));
  const query = {
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['catchCount'],
    queryFn: () => countRecords(db, 'catches'),
    meta: { tables: ['catches'] },
  };
  await client.prefetchQuery(query);
  return { db, client, query };
}

it('refetches an observed query after a write to its table', async () => {
  const { db, client, query } = await prefetchCatchCount();
  const observer = new QueryObserver(client, query);
  onTestFinished(observer.subscribe(() => undefined));

  await writeRecords(db, [put('catches', aCatch())]);

  await expect.poll(() => observer.getCurrentResult().data).toBe(1);
});

it('removes an unobserved query after a write to its table', async () => {
  const { db, client, query } = await prefetchCatchCount();

  await writeRecords(db, [put('catches', aCatch())]);

  expect(client.getQueryData(query.queryKey)).toBeUndefined();
});

it('keeps a query after a write to another table', async () => {
  const { db, client, query } = await prefetchCatchCount();

  await writeRecords(db, [put('spots', aSpot())]);

  expect(client.getQueryData(query.queryKey)).toBe(0);
});

it('removes a prefetch that failed', async () => {
  const client = createQueryClient();

  await client.prefetchQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['catchCount'],
    queryFn: () => Promise.reject(new Error('Read failed')),
    meta: { tables: ['catches'] },
  });

  expect(client.getQueryState(['catchCount'])).toBeUndefined();
});
