import { useLocalSearchParams } from 'expo-router';

import { PlanScreen } from '@/components/plans/PlanScreen';
import { NotFound } from '@/components/shell/NotFound';
import { Loading } from '@/components/ui/Loading';
import { usePlan } from '@/hooks/usePlans';

export default function PlanRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plan = usePlan(id);
  if (plan === undefined) return <Loading />;
  return plan ? <PlanScreen plan={plan} /> : <NotFound />;
}
