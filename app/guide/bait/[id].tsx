import { useLocalSearchParams } from 'expo-router';

import { BaitScreen } from '@/components/guide/BaitScreen';
import { NotFound } from '@/components/shell/NotFound';
import { BAITS } from '@/data/guide/baits';
import { BAIT_IDS } from '@/types/guideIds';

export default function BaitRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  const id = BAIT_IDS.find((candidate) => candidate === params.id);
  if (!id) return <NotFound />;
  return <BaitScreen key={id} bait={BAITS[id]} />;
}
