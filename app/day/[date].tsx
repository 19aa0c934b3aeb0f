import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { DayScreen } from '@/components/dayChart/DayScreen';
import { NotFound } from '@/components/shell/NotFound';
import { SPECIES } from '@/data/species';
import { planDestination } from '@/domain/records/schemas';
import { FISH_IDS } from '@/types/guideIds';

const paramsSchema = z.object({ date: z.iso.date(), speciesId: z.enum(FISH_IDS) });

export default function DayRoute() {
  const searchParams = useLocalSearchParams();
  const { data: params } = paramsSchema.safeParse(searchParams);
  const { data: destination } = planDestination.safeParse(searchParams);
  if (!params || !destination) return <NotFound />;
  return (
    <DayScreen destination={destination} species={SPECIES[params.speciesId]} date={params.date} />
  );
}
