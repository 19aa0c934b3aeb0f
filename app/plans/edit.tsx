import { useLocalSearchParams } from 'expo-router';

import { PlanForm } from '@/components/plans/PlanForm';
import { NotFound } from '@/components/shell/NotFound';
import { Loading } from '@/components/ui/Loading';
import { goBack } from '@/components/ui/Screen';
import { usePlan } from '@/hooks/usePlans';

export default function EditPlanRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plan = usePlan(id);
  if (plan === undefined) return <Loading />;
  return plan ? <PlanForm saved={plan} onSaved={goBack} /> : <NotFound />;
}
