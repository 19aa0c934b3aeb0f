import { useTranslation } from 'react-i18next';

import { SignInOffer } from '@/components/account/SignInOffer';
import { Cautions } from '@/components/forecast/Cautions';
import { DayCells } from '@/components/forecast/DayCells';
import { ForecastCredits } from '@/components/forecast/ForecastCredits';
import { ForecastStatus } from '@/components/forecast/ForecastStatus';
import { Greyed } from '@/components/forecast/Greyed';
import { NoModelState } from '@/components/forecast/NoLocalModel';
import { openDayChart } from '@/components/forecast/openDayChart';
import { ClosedSeasonNotice } from '@/components/rules/ClosedSeasonNotice';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { FactorPanel } from '@/components/why/FactorPanel';
import { cautionsFor } from '@/domain/bite/cautions';
import { explainScore } from '@/domain/bite/explainScore';
import { FORECAST_DAYS } from '@/domain/bite/site';
import { useDateRangeOutlook, useDayScores } from '@/hooks/useDayScores';
import type { SiteForecast } from '@/hooks/useRegionSite';
import type { LocalDate } from '@/types/measures';
import type { Region } from '@/types/region';
import type { Species } from '@/types/species';

import { BestSpecies } from './BestSpecies';
import { RegionScore } from './RegionScore';

interface RegionOutlookProps {
  region: Region;
  species: Species;
  siteForecast: SiteForecast;
}

export function RegionOutlook({ region, species, siteForecast }: RegionOutlookProps) {
  const { t } = useTranslation();
  const { site, forecast, now, isStale } = siteForecast;
  const { timeZone } = region;
  const today = useDayScores(site, species, site.today);
  const { own } = useDateRangeOutlook(site, species, site.today, FORECAST_DAYS);
  const openDay = (date: LocalDate) =>
    openDayChart({ kind: 'region', regionId: region.id }, species.id, date);

  return (
    <>
      <ForecastStatus siteForecast={siteForecast} />
      {today && own ? (
        <>
          <Greyed when={isStale}>
            <RegionScore
              species={species}
              scores={today}
              timeZone={timeZone}
              onOpenChart={() => openDay(site.today)}
            />
          </Greyed>
          <ClosedSeasonNotice place={region} species={species} dates={[site.today]} />
          <Cautions
            cautions={cautionsFor(site, species, now, today.day.end)}
            now={now}
            timeZone={timeZone}
          />
          <Greyed when={isStale}>
            <FactorPanel explanation={explainScore(site, own.model, today.peak.at)} />
            <Panel label={t('forecast.tenDays')}>
              <DayCells days={own.timeline.days} onSelect={openDay} />
            </Panel>
          </Greyed>
        </>
      ) : (
        <Panel>
          <NoModelState />
        </Panel>
      )}
      <WhenIdle>
        <Greyed when={isStale}>
          <BestSpecies region={region} site={site} showScores={own !== null} />
        </Greyed>
        <Text variant="small" tone="soft">
          {t('planning.regions.explained')}
        </Text>
        <SignInOffer />
        <ForecastCredits forecast={forecast} />
      </WhenIdle>
    </>
  );
}
