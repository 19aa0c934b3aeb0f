import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PlanRow } from '@/components/plans/PlanRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PanelList } from '@/components/ui/PanelList';
import { Screen } from '@/components/ui/Screen';
import { sortPlans } from '@/domain/planning/planStatus';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { usePlans } from '@/hooks/usePlans';

export default function PlansRoute() {
  const { t } = useTranslation();
  const plans = usePlans();
  const today = useDeviceDate();
  return (
    <Screen
      title={t('planning.title')}
      scroll={false}
      footer={
        <Button icon="plus" label={t('planning.add')} onPress={() => router.push('/plans/new')} />
      }
    >
      <PanelList
        items={plans && sortPlans(plans, today)}
        renderItem={(plan) => <PlanRow plan={plan} today={today} />}
        emptyState={
          <EmptyState
            icon="bag-suitcase-outline"
            title={t('planning.empty.title')}
            message={t('planning.empty.message')}
          >
            <Button
              variant="outlined"
              icon="earth"
              label={t('planning.regions.title')}
              onPress={() => router.push('/regions')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
