import { useLocalSearchParams } from 'expo-router';

import { LureKey } from '@/components/lures/LureKey';

export default function LureKeyRoute() {
  const { answers = '' } = useLocalSearchParams<{ answers?: string }>();
  return <LureKey answerIds={String(answers).split(',')} />;
}
