import { Paywall } from '@/components/pro/Paywall';
import { goBack } from '@/components/ui/Screen';

export default function ProRoute() {
  return <Paywall onPro={goBack} />;
}
