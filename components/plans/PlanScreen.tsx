import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useDestination, useDestinationSite } from '@/hooks/useDestination';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { useFormat } from '@/hooks/useFormat';
import type { Plan } from '@/types/records';

import { Checklist } from './Checklist';
import { formatPlanDates } from './formatPlanDates';
import { PlanTackle } from './PlanTackle';
import { PreTripCheck } from './PreTripCheck';
import { StartPlanButton } from './StartPlanButton';

const VIEWS = ['overview', 'tackle', 'checklist'] as const;

export function PlanScreen({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useDeviceDate();
  const { name, isDeleted } = useDestination(plan.destination);
  const siteForecast = useDestinationSite(plan.destination);
  const deletion = useDeleteWithUndo(t('planning.deleted'), goBack);
  const [view, setView] = useState<(typeof VIEWS)[number]>('overview');
  const openEditor = () => router.push({ pathname: '/plans/edit', params: { id: plan.id } });

  function renderView() {
    if (view === 'checklist') return <Checklist plan={plan} />;
    if (isDeleted) {
      return (
        <Notice
          kind="caution"
          action={{ label: t('planning.form.editTitle'), onPress: openEditor }}
        >
          {t('planning.destination.deletedExplained')}
        </Notice>
      );
    }
    if (!siteForecast) return <Loading />;
    if (view === 'overview') return <PreTripCheck plan={plan} siteForecast={siteForecast} />;
    return plan.speciesIds.map((speciesId) => (
      <PlanTackle key={speciesId} plan={plan} speciesId={speciesId} site={siteForecast.site} />
    ));
  }

  return (
    <Screen
      title={name}
      subtitle={
        <Text variant="small" tone="soft">
          {formatPlanDates(format, plan, today)}
        </Text>
      }
      action={
        <>
          <IconButton
            icon="pencil-outline"
            size={24}
            label={t('planning.form.editTitle')}
            onPress={openEditor}
          />
          <IconButton
            icon="delete-outline"
            size={24}
            tone="soft"
            label={t('planning.delete')}
            onPress={() =>
              deletion.run(
                { kind: 'plans', id: plan.id, remove: true },
                { kind: 'plans', id: plan.id, put: plan },
              )
            }
          />
        </>
      }
      footer={<StartPlanButton plan={plan} />}
    >
      <Segments
        label={t('planning.view.label')}
        options={VIEWS}
        labelOf={(option) => t(`planning.view.${option}`)}
        value={view}
        onChange={setView}
      />
      {renderView()}
    </Screen>
  );
}
