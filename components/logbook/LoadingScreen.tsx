import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';

export function LoadingScreen({ title }: { title: string }) {
  return (
    <Screen title={title}>
      <Loading />
    </Screen>
  );
}
