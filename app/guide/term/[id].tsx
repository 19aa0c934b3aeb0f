import { useLocalSearchParams } from 'expo-router';

import { TermSheet } from '@/components/guide/TermSheet';
import { NotFound } from '@/components/shell/NotFound';
import { TERM_IDS } from '@/types/guideIds';

export default function TermRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  const id = TERM_IDS.find((candidate) => candidate === params.id);
  if (!id) return <NotFound />;
  return <TermSheet id={id} />;
}
