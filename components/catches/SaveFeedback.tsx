import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CupMoment } from '@/components/awards/CupMoment';
import { goBack } from '@/components/ui/Screen';
import type { SavedCatch } from '@/hooks/useCatchForm';
import { useAddToBox } from '@/hooks/useTackleBox';
import { showToast } from '@/hooks/useToast';
import type { LureUse } from '@/types/records';

interface SaveFeedbackProps {
  result: SavedCatch;
  lure: LureUse | null;
}

/** Closes the form with a toast, after the cup moment if the catch earned a cup. */
export function SaveFeedback({ result: { award }, lure }: SaveFeedbackProps) {
  const { t } = useTranslation();
  const addToBox = useAddToBox();
  const tier = award?.tier;
  const [isDismissed, setDismissed] = useState(false);
  const isCupShown = tier && !isDismissed;

  const closeForm = useEffectEvent(() => {
    const isTypedLure = lure !== null && lure.name !== null && lure.boxId === null;
    showToast({
      message: t(award ? 'logbook.savedPersonalBest' : 'logbook.saved'),
      action: isTypedLure
        ? { label: t('lures.box.add'), onPress: () => void addToBox.run(lure) }
        : undefined,
    });
    goBack();
  });

  useEffect(() => {
    if (!isCupShown) closeForm();
  }, [isCupShown]);

  return isCupShown ? (
    <CupMoment best={award.best} tier={tier} onClose={() => setDismissed(true)} />
  ) : null;
}
