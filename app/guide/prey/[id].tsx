import { useLocalSearchParams } from 'expo-router';

import { PICTURES } from '@/assets/guide/prey';
import { ForageScreen } from '@/components/guide/ForageScreen';
import { NotFound } from '@/components/shell/NotFound';
import { PREY } from '@/data/guide/prey';
import { PREY_IDS } from '@/types/guideIds';

export default function PreyRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  const id = PREY_IDS.find((candidate) => candidate === params.id);
  if (!id) return <NotFound />;
  return (
    <ForageScreen key={id} entry={{ kind: 'prey', id }} forage={PREY[id]} picture={PICTURES[id]} />
  );
}
