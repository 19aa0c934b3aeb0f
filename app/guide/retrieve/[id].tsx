import { useLocalSearchParams } from 'expo-router';

import { RetrieveEntry } from '@/components/retrieves/RetrieveEntry';
import { NotFound } from '@/components/shell/NotFound';
import { Screen } from '@/components/ui/Screen';
import { RETRIEVES } from '@/data/guide/retrieves';
import { useFormat } from '@/hooks/useFormat';

export default function RetrieveRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const retrieve = Object.values(RETRIEVES).find((entry) => entry.id === id);
  if (!retrieve) return <NotFound />;
  return (
    <Screen title={format.name(retrieve)}>
      <RetrieveEntry retrieve={retrieve} />
    </Screen>
  );
}
