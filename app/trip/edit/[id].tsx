import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/logbook/LoadingScreen';
import { NotFound } from '@/components/shell/NotFound';
import { TripForm } from '@/components/trips/TripForm';
import { goBack } from '@/components/ui/Screen';
import { useTrip } from '@/hooks/useTrip';

export default function EditTripRoute() {
  const { t } = useTranslation();
  const stored = useTrip(useLocalSearchParams<{ id: string }>().id);
  const title = t('session.form.editTitle');
  if (stored === undefined) return <LoadingScreen title={title} />;
  if (stored === null) return <NotFound />;
  const { trip, catches } = stored;
  return <TripForm title={title} initial={trip} saved={trip} catches={catches} onSaved={goBack} />;
}
