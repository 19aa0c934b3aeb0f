import { router } from 'expo-router';

import type { FishId, GuideRef } from '@/types/guideIds';
import type { Method } from '@/types/tackle';

export function openEntry({ kind, id }: GuideRef): void {
  router.push({ pathname: `/guide/${kind}/[id]`, params: { id } });
}

/** Opens an entry in place of the current route. */
export function replaceWithEntry({ kind, id }: GuideRef): void {
  router.replace({ pathname: `/guide/${kind}/[id]`, params: { id } });
}

export function openSetup(fishId: FishId, method: Method): void {
  router.push({ pathname: '/guide/fish/[id]', params: { id: fishId, view: 'catch', method } });
}
