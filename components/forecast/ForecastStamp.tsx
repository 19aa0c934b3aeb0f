import { Text } from '@/components/ui/Text';
import { useForecastStamp } from '@/hooks/useForecastStamp';
import type { SpotSite } from '@/hooks/useOutlook';

/** Shows the data source of the scores, and its age. */
export function ForecastStamp({ known }: { known: Omit<SpotSite, 'spot'> }) {
  const stamp = useForecastStamp(known);
  return (
    <Text variant="small" tone={known.isStale ? 'fair' : 'soft'}>
      {stamp}
    </Text>
  );
}
