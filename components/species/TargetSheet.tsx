import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { Place } from '@/domain/water/waterTemperature';
import { chooseTarget, useTarget } from '@/hooks/useTarget';

import { SpeciesList } from './SpeciesList';

export function TargetSheet({ place, onClose }: { place?: Place | null; onClose: () => void }) {
  const { t } = useTranslation();
  const target = useTarget();
  return (
    <Sheet tall title={t('species.chooseTarget')} onClose={onClose}>
      <SpeciesList
        place={place}
        chosen={[target.id]}
        onChoose={(id) => {
          onClose();
          chooseTarget(id);
        }}
      />
    </Sheet>
  );
}
