import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/logbook/LoadingScreen';
import { replaceWithTrip } from '@/components/logbook/navigation';
import { TripForm } from '@/components/trips/TripForm';
import { getDeviceTimeZone } from '@/hooks/deviceCalendar';
import { useNow } from '@/hooks/useNow';
import { useChosenSpot } from '@/hooks/useSpots';
import { useTarget } from '@/hooks/useTarget';
import type { TripFields } from '@/types/records';
import { addDays, instantAt, localDateOf } from '@/utils/localTime';

export default function NewTripRoute() {
  const { t } = useTranslation();
  const isPlanned = useLocalSearchParams<{ kind?: string }>().kind === 'planned';
  const spot = useChosenSpot();
  const target = useTarget();
  const now = useNow();
  const title = t(isPlanned ? 'session.form.planTitle' : 'session.form.pastTitle');
  if (spot === undefined) return <LoadingScreen title={title} />;

  const timeZone = spot?.timeZone ?? getDeviceTimeZone();
  const date = addDays(localDateOf(now, timeZone), isPlanned ? 1 : -1);
  const initial = {
    state: isPlanned ? 'planned' : 'ended',
    spotId: spot?.id ?? null,
    targetSpeciesId: target.id,
    start: instantAt(date, '08:00', timeZone),
    end: isPlanned ? null : instantAt(date, '12:00', timeZone),
    timeZone,
    luresFished: null,
    notes: '',
  } satisfies Partial<TripFields>;
  return <TripForm title={title} initial={initial} catches={[]} onSaved={replaceWithTrip} />;
}
