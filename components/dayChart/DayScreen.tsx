import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInOffer } from '@/components/account/SignInOffer';
import { Cautions } from '@/components/forecast/Cautions';
import { ForecastCredits } from '@/components/forecast/ForecastCredits';
import { ForecastStatus } from '@/components/forecast/ForecastStatus';
import { Greyed } from '@/components/forecast/Greyed';
import { NoModelState } from '@/components/forecast/NoLocalModel';
import { Paywall } from '@/components/pro/Paywall';
import { ClosedSeasonNotice } from '@/components/rules/ClosedSeasonNotice';
import { NotFound } from '@/components/shell/NotFound';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { FactorPanel } from '@/components/why/FactorPanel';
import { cautionsFor } from '@/domain/bite/cautions';
import { explainScore } from '@/domain/bite/explainScore';
import { FORECAST_DAYS, type Site } from '@/domain/bite/site';
import { useDayScores } from '@/hooks/useDayScores';
import { useDestination, useDestinationSite } from '@/hooks/useDestination';
import { useFormat } from '@/hooks/useFormat';
import type { SiteForecast } from '@/hooks/useRegionSite';
import { useSetting } from '@/hooks/useSettings';
import type { Instant, LocalDate } from '@/types/measures';
import type { PlanDestination } from '@/types/records';
import type { Species } from '@/types/species';
import { addDays } from '@/utils/localTime';

import { DayChart } from './DayChart';
import { DaySummary } from './DaySummary';

const isBeyondForecast = (site: Site, date: LocalDate) =>
  date >= addDays(site.today, FORECAST_DAYS);

interface DayScreenProps {
  destination: PlanDestination;
  species: Species;
  date: LocalDate;
}

export function DayScreen({ destination, species, date }: DayScreenProps) {
  const format = useFormat();
  const isPro = useSetting('isPro');
  const { name, isDeleted } = useDestination(destination);
  const siteForecast = useDestinationSite(destination);
  if (isDeleted) return <NotFound />;
  if (siteForecast && !isPro && isBeyondForecast(siteForecast.site, date)) {
    return <Paywall feature="sixWeeks" />;
  }
  return (
    <Screen
      title={format.date(date, 'long')}
      subtitle={name}
      footer={siteForecast && <DayStepper site={siteForecast.site} date={date} isPro={isPro} />}
    >
      {siteForecast ? (
        <DayDetails key={date} siteForecast={siteForecast} species={species} date={date} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function DayStepper({ site, date, isPro }: { site: Site; date: LocalDate; isPro: boolean }) {
  const format = useFormat();
  const [previousDate, nextDate] = [addDays(date, -1), addDays(date, 1)];
  return (
    <ButtonRow>
      <Button
        variant="outlined"
        icon="arrow-left"
        label={format.date(previousDate, 'weekdayAndDay')}
        disabled={previousDate < site.today}
        onPress={() => router.setParams({ date: previousDate })}
      />
      <Button
        variant="outlined"
        icon="arrow-right"
        label={format.date(nextDate, 'weekdayAndDay')}
        disabled={!isPro && isBeyondForecast(site, nextDate)}
        onPress={() => router.setParams({ date: nextDate })}
      />
    </ButtonRow>
  );
}

interface DayDetailsProps extends Omit<DayScreenProps, 'destination'> {
  siteForecast: SiteForecast;
}

function DayDetails({ siteForecast, species, date }: DayDetailsProps) {
  const { t } = useTranslation();
  const { site, forecast, now, isStale } = siteForecast;
  const scores = useDayScores(site, species, date);
  const [scrubbedAt, setScrubbedAt] = useState<Instant>();
  if (!scores) return <NoModelState />;

  const { start, end } = scores.day;
  const isSeasonal = isBeyondForecast(site, date);
  const explanation = explainScore(site, scores.model, scrubbedAt ?? scores.peak.at);
  return (
    <>
      {isSeasonal ? (
        <Notice icon="calendar-range-outline">{t('forecast.day.seasonal')}</Notice>
      ) : (
        <ForecastStatus siteForecast={siteForecast} />
      )}
      <Cautions
        cautions={end > now ? cautionsFor(site, species, Math.max(start, now), end) : []}
        now={now}
        timeZone={site.place.timeZone}
      />
      <Greyed when={isStale && !isSeasonal}>
        <DayChart
          site={site}
          species={species}
          scores={scores}
          selection={explanation}
          onScrub={setScrubbedAt}
        />
        {/* A seasonal day omits weather and tide by rule, so they are not reported as missing. */}
        <FactorPanel explanation={isSeasonal ? { ...explanation, missing: [] } : explanation} />
      </Greyed>
      <ClosedSeasonNotice place={site.place} species={species} dates={[date]} />
      <Greyed when={isStale && !isSeasonal}>
        <DaySummary
          site={site}
          species={species}
          scores={scores}
          seasonalMeans={forecast?.seasonal}
        />
      </Greyed>
      <SignInOffer />
      <ForecastCredits forecast={forecast} />
    </>
  );
}
