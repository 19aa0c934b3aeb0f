declare module 'lokijs/src/incremental-indexeddb-adapter' {
  export default class IncrementalIndexedDb {
    deleteDatabase(name: string, done: () => void): void;
  }
}
