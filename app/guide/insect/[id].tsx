import { useLocalSearchParams } from 'expo-router';

import { PICTURES } from '@/assets/guide/insect';
import { ForageScreen } from '@/components/guide/ForageScreen';
import { NotFound } from '@/components/shell/NotFound';
import { INSECTS } from '@/data/guide/insects';
import { INSECT_IDS } from '@/types/guideIds';

export default function InsectRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  const id = INSECT_IDS.find((candidate) => candidate === params.id);
  if (!id) return <NotFound />;
  return (
    <ForageScreen
      key={id}
      entry={{ kind: 'insect', id }}
      forage={INSECTS[id]}
      picture={PICTURES[id]}
    />
  );
}
