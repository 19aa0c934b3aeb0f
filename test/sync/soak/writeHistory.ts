/**
 * Records every write in true order, and derives the valid outcomes without reading any stamp.
 * A write's `value` is unique, or `null` for a delete.
 */
export function createWriteHistory() {
  const writesById = new Map();

  return {
    /** `isCalibrated`: the device has pulled since its clock last changed, so it knows its offset. */
    addWrite({ kind, id }, { value, overwrittenValue, isCalibrated }) {
      const writes = writesById.get(id) ?? [];
      writesById.set(id, [...writes, { kind, value, overwrittenValue, isCalibrated }]);
    },

    listRecordKeys: () => [...writesById].map(([id, [{ kind }]]) => ({ kind, id })),

    /**
     * The newest calibrated write must win. A write with an unknown clock offset cannot be ordered
     * against concurrent ones, so it may win too, but never over a write that replaced it.
     */
    listValidValues(id) {
      const writes = writesById.get(id);
      const newestCalibrated = writes.findLast((write) => write.isCalibrated);
      const overwrittenValues = writes.map((write) => write.overwrittenValue);
      return writes
        .filter((write) => write === newestCalibrated || !write.isCalibrated)
        .map((write) => write.value)
        .filter((value) => value === null || !overwrittenValues.includes(value));
    },
  };
}
