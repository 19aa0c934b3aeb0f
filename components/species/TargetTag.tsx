import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import type { Place } from '@/domain/water/waterTemperature';
import { useFormat } from '@/hooks/useFormat';
import { useTarget } from '@/hooks/useTarget';

import { TargetSheet } from './TargetSheet';

/** Names the target, and switches it. */
export function TargetTag({ place }: { place?: Place | null }) {
  const { t } = useTranslation();
  const name = useFormat().name(useTarget());
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Tag
        opens
        label={name}
        spoken={t('species.target', { name })}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <TargetSheet place={place} onClose={() => setChoosing(false)} />}
    </>
  );
}
