import { useLocalSearchParams } from 'expo-router';

import { KnotScreen } from '@/components/knots/KnotScreen';
import { NotFound } from '@/components/shell/NotFound';
import { KNOT_IDS } from '@/types/guideIds';

export default function KnotRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  const id = KNOT_IDS.find((known) => known === params.id);
  return id ? <KnotScreen key={id} id={id} /> : <NotFound />;
}
