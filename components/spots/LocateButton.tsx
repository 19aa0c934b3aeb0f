import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import type { Position } from '@/types/measures';

export function LocateButton({ onFound }: { onFound: (position: Position) => void }) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<'denied' | 'unavailable'>();
  const locate = useAction(async ({ locator }) => {
    const fix = await locator.locate({ ask: true });
    setFailure('failure' in fix ? fix.failure : undefined);
    if ('position' in fix) onFound(fix.position);
  });
  return (
    <>
      <Button
        variant="outlined"
        icon="crosshairs-gps"
        label={t('spotForm.useMyPosition')}
        busy={locate.isBusy}
        onPress={locate.run}
      />
      {failure && <Notice>{t(`spotForm.location.${failure}`)}</Notice>}
    </>
  );
}
