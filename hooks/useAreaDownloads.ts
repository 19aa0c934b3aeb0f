import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { summarizeManifest } from '@/domain/map/offlineArea';
import { ApiRequestError, hasErrorCode } from '@/services/api/ApiRequestError';
import { downloadArea, fetchAreaManifest, type AreaRequest } from '@/services/map/downloadArea';
import { deleteOfflineArea } from '@/services/map/offlineAreas';
import { isSignedIn } from '@/services/phone';
import { areaDownloadStore, type AreaDownload } from '@/store/areaDownloadStore';
import type { Bounds } from '@/types/map';

import { useAction } from './useAction';
import { OFFLINE_AREAS_QUERY_KEY } from './useOfflineAreas';
import { usePhone } from './usePhone';

/** What the server has for `bounds`. Makes no request for a user who is not signed in. */
export function useAreaOffer(bounds: Bounds) {
  const { api } = usePhone();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['area-offer', bounds],
    queryFn: api
      ? ({ signal }) => fetchAreaManifest(api, bounds, signal).then(summarizeManifest)
      : skipToken,
    networkMode: 'always',
    retry: false,
  });
  if (!api) return { status: 'needs-sign-in' } as const;
  if (data?.tileSets.length === 0) return { status: 'no-detail' } as const;
  if (data) return { status: 'available', ...data } as const;
  if (isFetching || !error) return { status: 'loading' } as const;
  if (hasErrorCode(error, 'too-large')) return { status: 'too-large' } as const;
  return { status: 'failed', retry: refetch } as const;
}

/** The download state of one area, and its actions. */
export function useAreaDownload(request: AreaRequest) {
  const phone = usePhone();
  const queryClient = useQueryClient();
  const download = useStore(areaDownloadStore, (downloads) => downloads[request.id]);
  const getDownload = () => areaDownloadStore.getState()[request.id];
  const setDownload = (next?: AreaDownload) => areaDownloadStore.setState({ [request.id]: next });
  const reloadAreas = () => queryClient.invalidateQueries({ queryKey: OFFLINE_AREAS_QUERY_KEY });

  function handleError(error: unknown): void {
    if (hasErrorCode(error, 'cancelled')) return setDownload(undefined);
    if (error instanceof ApiRequestError) {
      const failure = error.code === 'rate-limited' ? error.code : 'connection';
      return setDownload({ status: 'failed', failure });
    }
    phone.crashes.record(error);
    setDownload({ status: 'failed', failure: 'storage' });
  }

  function startDownload(): void {
    if (!isSignedIn(phone) || getDownload()?.status === 'running') return;
    const controller = new AbortController();
    const completion = downloadArea(phone, request, {
      signal: controller.signal,
      onProgress: () => void reloadAreas(),
    })
      .then(reloadAreas)
      .then(() => setDownload(undefined), handleError);
    setDownload({
      status: 'running',
      cancel() {
        controller.abort();
        return completion;
      },
    });
  }

  async function cancelDownload(): Promise<void> {
    const current = getDownload();
    if (current?.status === 'running') await current.cancel();
  }

  const deletion = useAction(async () => {
    await cancelDownload();
    await deleteOfflineArea(phone, request.id);
    setDownload(undefined);
    await reloadAreas();
  });

  return {
    canStart: isSignedIn(phone),
    isRunning: download?.status === 'running',
    failure: download?.status === 'failed' ? download.failure : null,
    startDownload,
    cancelDownload,
    deletion,
  };
}
