import { z } from 'zod';

import type { Version } from '@/types/records';

import { API_LIMITS } from './limits';

/** PostgreSQL hands UUIDs back in lower case, and a phone would take that for another id. */
export const lowerCaseUuid = z.uuid().lowercase();

const stamp = z.int().nonnegative();

/**
 * A record as it travels. Kind and fields stay open, so that an app can read a page that holds
 * records from a newer app; `domain/sync/judgePush` checks them before they are stored.
 */
export const syncRecordSchema = z
  .object({
    kind: z.string(),
    id: lowerCaseUuid,
    updatedAt: stamp,
    editId: z.string().regex(/^[\w-]{1,64}$/),
    deletedAt: stamp.nullable(),
    fields: z.record(z.string(), z.unknown()).nullable().describe('Null for a deleted record.'),
  })
  .refine((record) => record.fields !== null || record.deletedAt !== null, {
    path: ['fields'],
    error: 'Only a deleted record has no fields',
  }) satisfies z.ZodType<Version>;
export type SyncRecord = z.infer<typeof syncRecordSchema>;

const malformedRecord = z
  .looseObject({ id: z.string() })
  .describe('Anything else with an id is refused alone and blocks nothing.');

/** The body of `POST /sync`. */
export const pushRequestSchema = z.object({
  records: z.array(syncRecordSchema.or(malformedRecord)).max(API_LIMITS.pushRecords),
});

const pushAnswerSchema = z.discriminatedUnion('status', [
  z.object({
    id: z.string(),
    status: z
      .enum(['accepted', 'superseded'])
      .describe('A superseded record lost to a newer version, which the next pull brings.'),
  }),
  z.object({
    id: z.string(),
    status: z.literal('refused'),
    reason: z.enum(['invalid', 'unknown-kind', 'clock-ahead', 'account-full']),
    detail: z.string().optional().describe('What is invalid, in English.'),
  }),
]);
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

export const pushReplySchema = z.object({
  answers: z.array(pushAnswerSchema).describe('One for each record, in the order pushed.'),
  serverTime: stamp,
});

/** Where a first pull starts. WatermelonDB refuses a cursor of 0. */
export const FIRST_CURSOR = 1;

/** The query of `GET /sync`. */
export const pullQuerySchema = z.object({
  since: z.coerce.number().pipe(stamp).default(FIRST_CURSOR).describe('The last cursor pulled.'),
});

export const pullReplySchema = z.object({
  records: z.array(syncRecordSchema),
  cursor: z.int().min(FIRST_CURSOR),
  hasMore: z.boolean(),
  epoch: z.string().describe('Changes when the server may have lost data, as after a restore.'),
  serverTime: stamp,
});
export type PullReply = z.infer<typeof pullReplySchema>;
