import { SpotEditor } from '@/components/spots/SpotEditor';

export default function NewSpotRoute() {
  return <SpotEditor />;
}
