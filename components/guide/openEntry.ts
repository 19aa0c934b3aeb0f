import { router } from 'expo-router';

import type { GuideRef } from '@/types/guideIds';

export function openEntry({ kind, id }: GuideRef): void {
  router.push({ pathname: `/guide/${kind}/[id]`, params: { id } });
}
