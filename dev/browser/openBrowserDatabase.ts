import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import IncrementalIndexedDb from 'lokijs/src/incremental-indexeddb-adapter';

import type { DatabaseSpec } from '@/types/ports';

/** The stock adapter saves twice a second, so a reload right after a write would lose it. */
class SavingAdapter extends LokiJSAdapter {
  /**
   * The library caches a new record only once its batch is done, and throws if a query returns
   * the record earlier. So queries wait here while a save is running.
   */
  private deferredQueries: (() => void)[] | null = null;

  override batch(...[operations, done]: Parameters<LokiJSAdapter['batch']>) {
    const deferredQueries: (() => void)[] = (this.deferredQueries = []);
    super.batch(operations, (result) =>
      this._driver.loki.saveDatabase((error?: Error) => {
        this.deferredQueries = null;
        done(error ? { error } : result);
        // The library fills its cache in a microtask after `done`.
        for (const runQuery of deferredQueries) setTimeout(runQuery);
      }),
    );
  }

  override query(...args: Parameters<LokiJSAdapter['query']>) {
    if (this.deferredQueries) this.deferredQueries.push(() => this.query(...args));
    else super.query(...args);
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
