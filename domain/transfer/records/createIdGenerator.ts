import { parse, v5 } from 'uuid';

/** Changing it would make every file that was imported before count as new. */
const ID_NAMESPACE = parse('6f1d3c52-8a47-4b0e-9c35-d27e41a9b8f0');

/**
 * Returns a function that derives a record id from the text of a row, so that a second import finds
 * the record even after it was edited. Repeats of a `fingerprint` get different ids.
 */
export function createIdGenerator(): (fingerprint: string) => string {
  const encoder = new TextEncoder();
  const occurrenceCounts = new Map<string, number>();
  return (fingerprint) => {
    const occurrence = occurrenceCounts.get(fingerprint) ?? 0;
    occurrenceCounts.set(fingerprint, occurrence + 1);
    return v5(encoder.encode(`${occurrence}|${fingerprint}`), ID_NAMESPACE);
  };
}
