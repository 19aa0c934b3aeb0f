import { ProOnly } from '@/components/pro/ProOnly';
import { VerificationScreen } from '@/components/verification/VerificationScreen';

export default function VerificationRoute() {
  return (
    <ProOnly feature="verification">
      <VerificationScreen />
    </ProOnly>
  );
}
