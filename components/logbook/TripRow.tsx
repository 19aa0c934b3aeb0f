import { useTranslation } from 'react-i18next';

import { CatchThumb } from '@/components/catches/CatchThumb';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { TripWithSummary } from '@/hooks/useLogbook';
import { useLogFormat } from '@/hooks/useLogFormat';

import { LogRow } from './LogRow';
import { openTrip } from './navigation';

function TripResult({ trip }: { trip: TripWithSummary }) {
  const { t } = useTranslation();
  if (trip.state === 'active')
    return <Tag tone="fair" icon="timer-outline" label={t('session.running')} />;
  if (trip.fishCount === 0) return <Tag tone="soft" label={t('session.trip.blank')} />;
  return <Tag label={t('logbook.fishCount', { count: trip.fishCount })} />;
}

export function TripRow({ trip }: { trip: TripWithSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getSpotName, formatTripTimes } = useLogFormat();
  const longest =
    trip.maxLengthCm !== null &&
    t('session.trip.longestFish', { length: format.measure('lengthCm', trip.maxLengthCm) });
  return (
    <LogRow
      thumbnail={<CatchThumb speciesId={trip.targetSpeciesId} />}
      title={getSpotName(trip.spotId) ?? t('logbook.place.none')}
      result={<TripResult trip={trip} />}
      detail={formatTripTimes(trip)}
      badge={longest && <Text variant="small">{longest}</Text>}
      onPress={() => openTrip(trip)}
    />
  );
}
