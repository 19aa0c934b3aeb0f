import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listRecentLures } from '@/db/listRecentLures';
import { listRecords } from '@/db/readRecords';
import { distinctLures } from '@/domain/lures/lureUse';
import { addToBox } from '@/services/tackleBox';
import type { BoxLure, LureUse } from '@/types/records';

import { useAction } from './useAction';
import { useStored } from './useStored';
import { showToast } from './useToast';

const MOST_RECENT = 5;

/** Newest first; `undefined` while they are being read. */
export function useTackleBox(): BoxLure[] | undefined {
  return useStored(['box'], ['lures'], async (db) =>
    (await listRecords(db, 'lures')).sort((a, b) => b.createdAt - a.createdAt),
  );
}

/** The last few lures fished, newest first. */
export function useRecentLures(): LureUse[] {
  const box = useTackleBox();
  const used = useStored(['recentLures'], ['catches', 'trips'], listRecentLures);
  return useMemo(
    () => (used && box ? distinctLures(used, box).slice(0, MOST_RECENT) : []),
    [used, box],
  );
}

export function useAddToBox() {
  const { t } = useTranslation();
  return useAction(async (phone, lure: LureUse) => {
    const addedLure = await addToBox(phone, lure);
    showToast({ message: t('lures.box.added') });
    return addedLure;
  });
}
