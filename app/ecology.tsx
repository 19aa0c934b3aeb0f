import { useLocalSearchParams } from 'expo-router';

import { EcologyScreen } from '@/components/ecology/EcologyScreen';
import { ProOnly } from '@/components/pro/ProOnly';
import { FISH_IDS } from '@/types/guideIds';

export default function EcologyRoute() {
  const { species } = useLocalSearchParams<{ species?: string }>();
  return (
    <ProOnly feature="ecology">
      <EcologyScreen speciesId={FISH_IDS.find((id) => id === species)} />
    </ProOnly>
  );
}
