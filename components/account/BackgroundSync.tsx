import { useAccountSettingsUpload } from '@/hooks/useAccountSettingsUpload';
import { useAutoSync } from '@/hooks/useAutoSync';
import { useForecastRefresh } from '@/hooks/useForecastRefresh';
import { usePlanForecastRefresh } from '@/hooks/usePlanForecastRefresh';
import { useChosenSpot } from '@/hooks/useSpots';

/** Renders nothing. Keeps records, media, account settings and forecasts current. */
export function BackgroundSync() {
  const spot = useChosenSpot();
  useAutoSync();
  useAccountSettingsUpload();
  useForecastRefresh(spot ? [spot] : []);
  usePlanForecastRefresh();
  return null;
}
