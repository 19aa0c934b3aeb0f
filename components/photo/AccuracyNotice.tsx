import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';

/** What `npm run photo:eval` printed for the bundled models. docs/photo.md names the photos. */
const MEASURED_ACCURACY = { top1: 0.342, top3: 0.571 };

export function AccuracyNotice() {
  const { t } = useTranslation();
  const { percent } = useFormat();
  const { top1, top3 } = MEASURED_ACCURACY;
  return (
    <Notice>{t('photo.identify.accuracy', { top1: percent(top1), top3: percent(top3) })}</Notice>
  );
}
