import { mediaKeysOf } from './mediaKeysOf';

/** Compares the files that two versions of a record name. A tombstone's fields are `null`. */
export function diffMediaKeys(previousFields: unknown, nextFields: unknown) {
  const previousKeys = mediaKeysOf(previousFields);
  const nextKeys = mediaKeysOf(nextFields);
  return {
    addedKeys: nextKeys.filter((key) => !previousKeys.includes(key)),
    removedKeys: previousKeys.filter((key) => !nextKeys.includes(key)),
  };
}
