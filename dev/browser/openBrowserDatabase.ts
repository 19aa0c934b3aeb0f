import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import IncrementalIndexedDb from 'lokijs/src/incremental-indexeddb-adapter';

import type { DatabaseSpec } from '@/types/ports';

/** The stock adapter saves twice a second, so a reload right after a write would lose it. */
class SavingAdapter extends LokiJSAdapter {
  override batch(...[operations, done]: Parameters<LokiJSAdapter['batch']>) {
    super.batch(operations, (result) =>
      this._driver.loki.saveDatabase((error?: Error) => done(error ? { error } : result)),
    );
  }
}

/** A new database is reset while its first read is still open, which IndexedDB reports as blocked. */
class PatientStorage extends IncrementalIndexedDb {
  override deleteDatabase(name: string, done: () => void) {
    setTimeout(() => super.deleteDatabase(name, done), 100);
  }
}

export function openBrowserDatabase(spec: DatabaseSpec) {
  const extraLokiOptions = { autosave: true, adapter: new PatientStorage() };
  return new SavingAdapter({
    ...spec,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions,
  });
}
