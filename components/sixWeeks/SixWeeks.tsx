import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInOffer } from '@/components/account/SignInOffer';
import { openDayChart } from '@/components/forecast/openDayChart';
import type { ScoredOutlook } from '@/components/forecast/OutlookScreen';
import { Panel } from '@/components/ui/Panel';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { scoreTimeline } from '@/domain/bite/timeline';
import { groupDays, PLANNER_DAYS } from '@/domain/planning/dayGroups';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { LocalDate } from '@/types/measures';

import { AlmanacTable } from './AlmanacTable';
import { BestDays } from './BestDays';
import { CalendarGrid } from './CalendarGrid';
import { CalendarLegend } from './CalendarLegend';

const VIEWS = ['calendar', 'almanac'] as const;
const BEST_DAY_COUNT = 3;

export function SixWeeks({ outlook }: { outlook: ScoredOutlook }) {
  const { t } = useTranslation();
  const { site, spot, target, forecast } = outlook;
  const isNarrow = useIsNarrow();
  const { model } = outlook.own;
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  const groups = useMemo(
    () => groupDays(site, scoreTimeline(site, model, PLANNER_DAYS).days, BEST_DAY_COUNT),
    [site, model],
  );
  const openDay = (date: LocalDate) =>
    openDayChart({ kind: 'spot', spotId: spot.id }, target.id, date);
  const means = forecast?.seasonal;

  return (
    <>
      <Segments
        label={t('forecast.sixWeeks.view')}
        options={VIEWS}
        labelOf={(option) => t(`forecast.sixWeeks.${option}`)}
        value={view}
        onChange={setView}
      />
      {view === 'calendar' && <CalendarLegend />}
      {groups.map((group) => (
        <Panel
          key={group.kind}
          style={isNarrow && styles.widePanel}
          label={t(`forecast.group.${group.kind}`)}
          action={t('forecast.dayCount', { count: group.days.length })}
        >
          {view === 'calendar' && <CalendarGrid site={site} group={group} onSelect={openDay} />}
          {view === 'calendar' && (
            <BestDays days={group.bestDays} today={site.today} onSelect={openDay} />
          )}
          {view === 'almanac' && <AlmanacTable site={site} group={group} seasonalMeans={means} />}
        </Panel>
      ))}
      <Text variant="small" tone="soft">
        {means
          ? t('forecast.sixWeeks.meansExplained', {
              firstYear: means.firstYear,
              lastYear: means.lastYear,
            })
          : t('forecast.sixWeeks.estimateExplained')}
      </Text>
      {groups.length > 1 && (
        <Text variant="small" tone="soft">
          {t('forecast.groupsExplained')}
        </Text>
      )}
      <SignInOffer />
    </>
  );
}

// Seven 44 px columns need most of the gutter on a 320 px screen.
const styles = StyleSheet.create({ widePanel: { marginHorizontal: -11 } });
