import { create } from 'zustand';

export type DownloadFailure = 'connection' | 'rate-limited' | 'storage';

export type AreaDownload =
  | { status: 'running'; /** Resolves once the download has stopped. */ cancel(): Promise<void> }
  | { status: 'failed'; failure: DownloadFailure };

/** Running and failed downloads by area id. A download continues when its screen closes. */
export const areaDownloadStore = create<Record<string, AreaDownload | undefined>>(() => ({}));
