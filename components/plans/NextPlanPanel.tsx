import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { getPlanStatus, sortPlans } from '@/domain/planning/planStatus';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { usePlans } from '@/hooks/usePlans';

import { PlanRow } from './PlanRow';

const openPlanner = () => router.push('/plans');

/** Home's entry to the trip planner, with the next trip if there is one. */
export function NextPlanPanel() {
  const { t } = useTranslation();
  const today = useDeviceDate();
  const nextPlan = sortPlans(usePlans() ?? [], today).find(
    (plan) => getPlanStatus(plan, today) !== 'past',
  );
  if (!nextPlan) {
    return (
      <Panel>
        <Row
          icon="bag-suitcase-outline"
          title={t('planning.title')}
          detail={t('planning.summary')}
          onPress={openPlanner}
        />
      </Panel>
    );
  }
  return (
    <Panel
      label={t('planning.nextTrip')}
      action={<TextLink label={t('planning.title')} onPress={openPlanner} />}
    >
      <PlanRow plan={nextPlan} today={today} />
    </Panel>
  );
}
