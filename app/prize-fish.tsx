import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CupTotals } from '@/components/awards/CupTotals';
import { PrizeCard } from '@/components/awards/PrizeCard';
import { LoadingScreen } from '@/components/logbook/LoadingScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAwards } from '@/hooks/useLogbook';

export default function PrizeFishRoute() {
  const { t } = useTranslation();
  const awards = useAwards();
  if (!awards) return <LoadingScreen title={t('logbook.prize.title')} />;

  return (
    <Screen title={t('logbook.prize.title')}>
      <CupTotals />
      {awards.map((award) => (
        <PrizeCard key={award.best.id} {...award} />
      ))}
      {awards.length === 0 ? (
        <EmptyState
          icon="tape-measure"
          title={t('logbook.prize.empty')}
          message={t('logbook.prize.rules')}
        >
          <Button
            icon="plus"
            label={t('common.logCatch')}
            onPress={() => router.push('/catch/new')}
          />
        </EmptyState>
      ) : (
        <Text variant="small" tone="soft">
          {t('logbook.prize.rules')}
        </Text>
      )}
    </Screen>
  );
}
