import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/logbook/LoadingScreen';
import { NotFound } from '@/components/shell/NotFound';
import { TripDetail } from '@/components/trips/TripDetail';
import { useTrip } from '@/hooks/useTrip';

export default function TripRoute() {
  const { t } = useTranslation();
  const stored = useTrip(useLocalSearchParams<{ id: string }>().id);
  if (stored === undefined) return <LoadingScreen title={t('session.trip.title')} />;
  return stored ? <TripDetail {...stored} /> : <NotFound />;
}
