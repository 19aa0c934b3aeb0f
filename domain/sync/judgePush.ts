import type { z } from 'zod';

import { API_LIMITS } from '@/domain/api/limits';
import { syncRecordSchema, type PushAnswer, type SyncRecord } from '@/domain/api/sync';
import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import type { Instant } from '@/types/measures';

import { isNewer } from './isNewer';

interface Verdict {
  answer: PushAnswer;
  /** What to store under a new cursor: the pushed record, or the winner that its phone lacks. */
  publish?: SyncRecord;
}

type Refusal = Extract<PushAnswer, { status: 'refused' }>;

const SCHEMA_OF_KIND = new Map<string, z.ZodType<object>>(Object.entries(RECORD_SCHEMAS));

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** An older app omits the fields that it does not know. Clearing a field takes a `null`. */
function keepOmitted(pushed: unknown, stored: unknown): unknown {
  if (pushed === undefined) return stored;
  if (!isObject(pushed) || !isObject(stored)) return pushed;
  const known = Object.keys(stored).map((name) => [name, keepOmitted(pushed[name], stored[name])]);
  return { ...pushed, ...Object.fromEntries(known) };
}

function firstFault({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** What a server does with one pushed record, given the version that it holds under that id. */
export function judgePush(
  pushed: { id: string },
  stored: SyncRecord | undefined,
  now: Instant,
): Verdict {
  const { id } = pushed;
  const refuse = (reason: Refusal['reason'], detail?: string): Verdict => ({
    answer: { id, status: 'refused', reason, detail },
  });
  const accept = (publish?: SyncRecord): Verdict => ({
    answer: { id, status: 'accepted' },
    publish,
  });

  const { data: record, error } = syncRecordSchema.safeParse(pushed);
  if (error) return refuse('invalid', firstFault(error));
  const schema = SCHEMA_OF_KIND.get(record.kind);
  if (!schema) return refuse('unknown-kind');

  if (stored) {
    if (stored.kind !== record.kind) return refuse('invalid', 'kind: A record keeps its kind');
    if (isNewer(stored, record)) return { answer: { id, status: 'superseded' }, publish: stored };
    if (!isNewer(record, stored)) return accept();
  }
  // Clamping the stamp instead would make every retry look newer.
  if (record.updatedAt > now + API_LIMITS.clockAheadMs) return refuse('clock-ahead');
  if (record.deletedAt !== null) return accept({ ...record, fields: null });

  const fields = schema.safeParse(keepOmitted(record.fields, stored?.fields));
  return fields.success
    ? accept({ ...record, fields: { ...fields.data } })
    : refuse('invalid', firstFault(fields.error));
}
