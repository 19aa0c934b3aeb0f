import { router, useLocalSearchParams } from 'expo-router';

import { PlanForm } from '@/components/plans/PlanForm';
import { FISH_IDS } from '@/types/guideIds';
import { REGION_IDS } from '@/types/region';

export default function NewPlanRoute() {
  const params = useLocalSearchParams<{ regionId?: string; speciesId?: string }>();
  const regionId = REGION_IDS.find((id) => id === params.regionId);
  return (
    <PlanForm
      defaultDestination={regionId && { kind: 'region', regionId }}
      defaultSpeciesId={FISH_IDS.find((id) => id === params.speciesId)}
      onSaved={(id) => router.replace({ pathname: '/plans/[id]', params: { id } })}
    />
  );
}
