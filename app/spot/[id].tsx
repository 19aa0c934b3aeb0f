import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFound } from '@/components/shell/NotFound';
import { SpotEditor } from '@/components/spots/SpotEditor';
import { Loading } from '@/components/ui/Loading';
import { useSpots } from '@/hooks/useSpots';

export default function EditSpotRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const spots = useSpots();
  const storedSpot = spots?.find((spot) => spot.id === id);
  // Retained after a deletion, so that the closing screen does not flash "Not found".
  const [spot, setSpot] = useState(storedSpot);
  if (storedSpot && storedSpot !== spot) setSpot(storedSpot);

  if (spot?.id === id) return <SpotEditor key={id} saved={spot} />;
  return spots ? <NotFound /> : <Loading />;
}
