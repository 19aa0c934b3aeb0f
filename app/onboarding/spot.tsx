import { SpotStep } from '@/components/onboarding/SpotStep';
import { Loading } from '@/components/ui/Loading';
import { useChosenSpot } from '@/hooks/useSpots';

export default function SpotStepRoute() {
  const savedSpot = useChosenSpot();
  return savedSpot === undefined ? <Loading /> : <SpotStep savedSpot={savedSpot ?? undefined} />;
}
