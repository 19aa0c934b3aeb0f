import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetSheet } from '@/components/species/TargetSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Place } from '@/domain/water/waterTemperature';

export function NoModelState({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="fish"
      title={t('forecast.noModel.title')}
      message={t('forecast.noModel.message')}
    >
      {children}
    </EmptyState>
  );
}

/** For the angler's target, with a button that changes it. */
export function NoLocalModel({ place }: { place: Place }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <NoModelState>
      <Button
        variant="outlined"
        label={t('forecast.noModel.choose')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <TargetSheet place={place} onClose={() => setChoosing(false)} />}
    </NoModelState>
  );
}
