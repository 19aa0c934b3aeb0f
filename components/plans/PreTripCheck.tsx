import { useTranslation } from 'react-i18next';

import { SignInOffer } from '@/components/account/SignInOffer';
import { ForecastCredits } from '@/components/forecast/ForecastCredits';
import { JurisdictionPanel } from '@/components/rules/JurisdictionPanel';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { REGIONS } from '@/data/regions';
import { SPECIES } from '@/data/species';
import { useJurisdiction } from '@/hooks/useJurisdiction';
import type { SiteForecast } from '@/hooks/useRegionSite';
import type { Plan } from '@/types/records';
import { listDates } from '@/utils/dateRange';

import { LicenceCoverage } from './LicenceCoverage';
import { PlanConditions } from './PlanConditions';
import { SpeciesCheckRow } from './SpeciesCheckRow';

export function PreTripCheck({ plan, siteForecast }: { plan: Plan; siteForecast: SiteForecast }) {
  const { t } = useTranslation();
  const { destination, startDate, endDate, speciesIds, notes } = plan;
  const { place } = siteForecast.site;
  const spotJurisdictionId = useJurisdiction(destination.kind === 'spot' ? place : null);
  const jurisdictionId =
    destination.kind === 'region'
      ? REGIONS[destination.regionId].jurisdictionId
      : spotJurisdictionId;
  if (jurisdictionId === undefined) return <Loading />;

  const dates = listDates(startDate, endDate);
  const species = speciesIds.map((id) => SPECIES[id]);
  return (
    <>
      <Panel label={t('planning.check.species')} action={t(`common.water.${place.water}`)}>
        {species.map((fish) => (
          <SpeciesCheckRow
            key={fish.id}
            species={fish}
            place={place}
            jurisdictionId={jurisdictionId}
            dates={dates}
          />
        ))}
      </Panel>
      {jurisdictionId && (
        <LicenceCoverage
          jurisdictionId={jurisdictionId}
          mode={siteForecast.site.mode}
          dates={dates}
        />
      )}
      <PlanConditions plan={plan} siteForecast={siteForecast} />
      <SignInOffer />
      {jurisdictionId ? (
        <JurisdictionPanel
          jurisdictionId={jurisdictionId}
          species={species}
          waters={[place.water]}
        />
      ) : (
        <Notice icon="gavel">{t('planning.check.noJurisdiction')}</Notice>
      )}
      {notes !== '' && (
        <Panel label={t('planning.form.notes')}>
          <PanelBody>
            <Text selectable>{notes}</Text>
          </PanelBody>
        </Panel>
      )}
      <Text variant="caption" tone="soft">
        {t('planning.check.estimated')}
      </Text>
      <ForecastCredits forecast={siteForecast.forecast} />
    </>
  );
}
