import { API_LIMITS, MB } from '@/domain/api/limits';

/** Small enough to finish on a weak connection, and far below the server's `pushBytes`. */
const TARGET_PUSH_BYTES = 0.5 * MB;

/** Splits `records` by count and size. A record above the target size is pushed alone. */
export function* splitIntoPushes<Item>(records: Item[]): Generator<Item[]> {
  const encoder = new TextEncoder();
  let chunk: Item[] = [];
  let chunkBytes = 0;
  for (const record of records) {
    const recordBytes = encoder.encode(JSON.stringify(record)).length;
    const isFull =
      chunk.length === API_LIMITS.pushRecords || chunkBytes + recordBytes > TARGET_PUSH_BYTES;
    if (isFull && chunk.length > 0) {
      yield chunk;
      chunk = [];
      chunkBytes = 0;
    }
    chunk.push(record);
    chunkBytes += recordBytes;
  }
  if (chunk.length > 0) yield chunk;
}
