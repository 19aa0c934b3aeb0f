import { useAccountSettingsUpload } from '@/hooks/useAccountSettingsUpload';
import { useAutoSync } from '@/hooks/useAutoSync';
import { useForecastRefresh } from '@/hooks/useForecastRefresh';
import { useChosenSpot } from '@/hooks/useSpots';

/** Renders nothing. Keeps records, media, account settings and the chosen spot's forecast current. */
export function BackgroundSync() {
  const spot = useChosenSpot();
  useAutoSync();
  useAccountSettingsUpload();
  useForecastRefresh(spot ? [spot] : []);
  return null;
}
