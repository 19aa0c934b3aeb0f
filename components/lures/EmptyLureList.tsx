import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { listLureOfferings } from '@/domain/lures/lureOfferings';
import type { FishGuide } from '@/types/fishGuide';

interface EmptyLureListProps {
  fish: FishGuide | null;
  onClear: () => void;
}

export function EmptyLureList({ fish, onClear }: EmptyLureListProps) {
  const { t } = useTranslation();
  const clearButton = (
    <Button variant="outlined" label={t('lures.browse.showAll')} onPress={onClear} />
  );
  if (fish && listLureOfferings(fish).length === 0) {
    const openSetups = () =>
      router.push({ pathname: '/guide/fish/[id]', params: { id: fish.id, view: 'catch' } });
    return (
      <EmptyState
        icon="hook"
        title={t('lures.browse.noLures.title')}
        message={t('lures.browse.noLures.message')}
      >
        <Button label={t('lures.browse.noLures.open')} onPress={openSetups} />
        {clearButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title={t('lures.browse.noMatch.title')}
      message={t('lures.browse.noMatch.message')}
    >
      {clearButton}
    </EmptyState>
  );
}
