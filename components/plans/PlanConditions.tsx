import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayRow } from '@/components/forecast/DayRow';
import { ForecastStatus } from '@/components/forecast/ForecastStatus';
import { Greyed } from '@/components/forecast/Greyed';
import { NoModelState } from '@/components/forecast/NoLocalModel';
import { openDayChart } from '@/components/forecast/openDayChart';
import { Button } from '@/components/ui/Button';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Picker } from '@/components/ui/Picker';
import { Text } from '@/components/ui/Text';
import { SPECIES } from '@/data/species';
import { cautionsFor } from '@/domain/bite/cautions';
import { modelAt } from '@/domain/bite/modelAt';
import { groupDays } from '@/domain/planning/dayGroups';
import { useDateRangeOutlook } from '@/hooks/useDayScores';
import { useFormat } from '@/hooks/useFormat';
import type { SiteForecast } from '@/hooks/useRegionSite';
import type { FishId } from '@/types/guideIds';
import type { Plan } from '@/types/records';
import { countDaysBetween } from '@/utils/dateRange';

/** A longer trip at first shows this many days, plus its best ones. */
const COLLAPSED_DAY_COUNT = 4;

/** The scores and weather of the trip's remaining days. */
export function PlanConditions({ plan, siteForecast }: { plan: Plan; siteForecast: SiteForecast }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { site, forecast, isStale } = siteForecast;
  const { speciesIds } = plan;
  const [selectedId, setSelectedId] = useState<FishId>();
  const [isExpanded, setExpanded] = useState(false);
  const speciesId =
    speciesIds.find((id) => id === selectedId) ??
    speciesIds.find((id) => modelAt(SPECIES[id], site.place)) ??
    speciesIds[0];
  const species = SPECIES[speciesId];

  const firstDate = plan.startDate > site.today ? plan.startDate : site.today;
  const dayCount = Math.max(0, countDaysBetween(firstDate, plan.endDate) + 1);
  const { own, windowed } = useDateRangeOutlook(site, species, firstDate, dayCount);
  if (dayCount === 0) return null;

  const days = own?.timeline.days ?? [];
  const groups = groupDays(site, days, 1);
  const bestDays = groups.flatMap((group) => (group.days.length > 1 ? group.bestDays : []));
  const visibleDays = days.filter(
    (day, index) => isExpanded || index < COLLAPSED_DAY_COUNT || bestDays.includes(day),
  );
  const speciesPicker = (
    <Picker
      look="tag"
      label={t('planning.form.species')}
      options={speciesIds}
      labelOf={(id) => format.name(SPECIES[id])}
      value={speciesId}
      onChange={setSelectedId}
    />
  );

  return (
    <Panel
      label={t('planning.conditions.heading')}
      action={speciesIds.length > 1 ? speciesPicker : format.name(species)}
    >
      {!own && <NoModelState />}
      {visibleDays.map((day) => (
        <Greyed key={day.date} when={isStale && day.basis === 'weather'}>
          <DayRow
            site={site}
            day={day}
            seasonalMeans={forecast?.seasonal}
            windows={windowed.timeline.days[days.indexOf(day)]?.windows ?? []}
            cautions={cautionsFor(site, species, day.start, day.end)}
            isBest={bestDays.includes(day)}
            onPress={() => openDayChart(plan.destination, speciesId, day.date)}
          />
        </Greyed>
      ))}
      {visibleDays.length < days.length && (
        <Button
          variant="quiet"
          label={t('planning.conditions.showAll', { count: days.length })}
          onPress={() => setExpanded(true)}
        />
      )}
      {own && (
        <PanelBody>
          <ForecastStatus siteForecast={siteForecast} />
          {windowed.isGeneral && (
            <Text variant="small" tone="soft">
              {t('forecast.generalExplained')}
            </Text>
          )}
          {groups.length > 1 && (
            <Text variant="small" tone="soft">
              {t('forecast.groupsExplained')}
            </Text>
          )}
        </PanelBody>
      )}
    </Panel>
  );
}
