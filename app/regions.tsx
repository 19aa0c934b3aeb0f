import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RegionFields } from '@/components/regions/RegionFields';
import { RegionOutlook } from '@/components/regions/RegionOutlook';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { REGIONS } from '@/data/regions';
import { SPECIES } from '@/data/species';
import { useNearestRegion } from '@/hooks/useNearestRegion';
import { useRegionSite } from '@/hooks/useRegionSite';
import { useTarget } from '@/hooks/useTarget';

export default function RegionsRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ regionId?: string; speciesId?: string }>();
  const nearestRegion = useNearestRegion();
  const target = useTarget();
  const region = Object.values(REGIONS).find(({ id }) => id === params.regionId) ?? nearestRegion;
  const species = Object.values(SPECIES).find(({ id }) => id === params.speciesId) ?? target;
  const siteForecast = useRegionSite(region);

  const planButton = region && (
    <Button
      icon="bag-suitcase-outline"
      label={t('planning.regions.planTrip')}
      onPress={() =>
        router.push({
          pathname: '/plans/new',
          params: { regionId: region.id, speciesId: species.id },
        })
      }
    />
  );
  return (
    <Screen title={t('planning.regions.title')} footer={planButton}>
      {region && <RegionFields region={region} species={species} onChange={router.setParams} />}
      {region && siteForecast ? (
        <RegionOutlook region={region} species={species} siteForecast={siteForecast} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
