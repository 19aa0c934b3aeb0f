import { useLocalSearchParams } from 'expo-router';

import { FISH_VIEWS, FishScreen } from '@/components/guide/fish/FishScreen';
import { NotFound } from '@/components/shell/NotFound';
import { FISH_IDS } from '@/types/guideIds';
import { METHODS } from '@/types/tackle';

export default function FishRoute() {
  const params = useLocalSearchParams<{ id: string; view?: string; method?: string }>();
  const id = FISH_IDS.find((candidate) => candidate === params.id);
  const view = FISH_VIEWS.find((candidate) => candidate === params.view);
  const method = METHODS.find((candidate) => candidate === params.method);
  if (!id) return <NotFound />;
  return (
    <FishScreen key={`${id}/${view}/${method}`} id={id} initialView={view} initialMethod={method} />
  );
}
