import { useLocalSearchParams } from 'expo-router';

import { RigScreen } from '@/components/rigs/RigScreen';
import { NotFound } from '@/components/shell/NotFound';
import { FISH_IDS, RIG_IDS } from '@/types/guideIds';

export default function RigRoute() {
  const params = useLocalSearchParams<{ id: string; fish?: string; method?: string }>();
  const id = RIG_IDS.find((known) => known === params.id);
  const fishId = FISH_IDS.find((known) => known === params.fish);
  return id ? <RigScreen key={id} id={id} fishId={fishId} method={params.method} /> : <NotFound />;
}
