import { isDeepStrictEqual } from 'node:util';

import { loadMediaUri } from '@/services/mediaFiles';

/** Describes each difference between `devices`, lost write, lost file and unsynced item. */
export async function findViolations(devices, history) {
  const violations = [];
  for (const recordKey of history.listRecordKeys()) {
    const [record, ...otherCopies] = await Promise.all(
      devices.map((device) => device.findRecord(recordKey)),
    );
    const label = `${recordKey.kind}/${recordKey.id}`;
    if (!otherCopies.every((copy) => isDeepStrictEqual(copy, record))) {
      violations.push(`${label} differs between devices`);
    }
    const actual = record?.notes ?? null;
    const expected = history.listValidValues(recordKey.id);
    if (!expected.includes(actual)) {
      violations.push(`${label} has notes=${actual}, expected one of ${JSON.stringify(expected)}`);
    }
    if (record?.photoKey && !(await loadMediaUri(devices.at(-1).getPhone(), record.photoKey))) {
      violations.push(`${label} names photoKey=${record.photoKey}, which the server does not have`);
    }
  }
  for (const [index, device] of devices.entries()) {
    const { unsyncedCount } = await device.readBacklog();
    if (unsyncedCount > 0) violations.push(`Device ${index} has unsyncedCount=${unsyncedCount}`);
  }
  return violations;
}
