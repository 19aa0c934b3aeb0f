import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Cup } from '@/components/awards/Cup';
import { PrizeCard } from '@/components/awards/PrizeCard';
import { LoadingScreen } from '@/components/logbook/LoadingScreen';
import { Button } from '@/components/ui/Button';
import { Cell, Cells } from '@/components/ui/Cells';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAwards } from '@/hooks/useLogbook';
import { CUP_TIERS } from '@/types/species';

export default function PrizeFishRoute() {
  const { t } = useTranslation();
  const awards = useAwards();
  if (!awards) return <LoadingScreen title={t('logbook.prize.title')} />;

  return (
    <Screen title={t('logbook.prize.title')}>
      <Panel label={t('logbook.prize.cups')}>
        <Cells>
          {CUP_TIERS.map((tier) => (
            <Cell key={tier} across={3}>
              <Cup isStacked tier={tier} size={52} />
              <Text variant="figure">{awards.filter((award) => award.tier === tier).length}</Text>
            </Cell>
          ))}
        </Cells>
      </Panel>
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
