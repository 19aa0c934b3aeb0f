import { useLocalSearchParams } from 'expo-router';

import { LureActions } from '@/components/lures/LureActions';
import { LureEntry } from '@/components/lures/LureEntry';
import { NotFound } from '@/components/shell/NotFound';
import { Screen } from '@/components/ui/Screen';
import { STOCK_LIST } from '@/data/guide/lures';
import { useFormat } from '@/hooks/useFormat';

export default function LureRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const lure = STOCK_LIST.find((stockLure) => stockLure.id === id);
  if (!lure) return <NotFound />;
  return (
    <Screen key={lure.id} title={format.name(lure)} footer={<LureActions id={lure.id} />}>
      <LureEntry lure={lure} />
    </Screen>
  );
}
