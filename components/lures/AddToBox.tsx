import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { findInBox } from '@/domain/lures/lureUse';
import { useAddToBox, useTackleBox } from '@/hooks/useTackleBox';
import type { LureUse } from '@/types/records';

interface AddToBoxProps {
  lure: LureUse;
  onAdded?: (fromBox: LureUse) => unknown;
}

/** Free for everyone. It shows only while the box lacks the lure. */
export function AddToBox({ lure, onAdded }: AddToBoxProps) {
  const { t } = useTranslation();
  const box = useTackleBox();
  const addAction = useAddToBox();

  async function addLure() {
    const addedLure = await addAction.run(lure);
    if (addedLure) onAdded?.(addedLure);
  }

  if (!box || findInBox(lure, box)) return null;
  return <Chip icon="plus" label={t('lures.box.add')} onPress={addLure} />;
}
