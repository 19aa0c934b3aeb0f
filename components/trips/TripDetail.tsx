import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SavedConditions } from '@/components/catches/SavedConditions';
import { DriftRecap } from '@/components/drift/DriftRecap';
import { openTrip, openTripForm } from '@/components/logbook/navigation';
import { SupersededNotice } from '@/components/session/SupersededNotices';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { goBack, Screen } from '@/components/ui/Screen';
import { useStartSession } from '@/hooks/useSession';
import { useDeleteTrip, type StoredTrip } from '@/hooks/useTrip';

import { TripCatches } from './TripCatches';
import { TripLures } from './TripLures';
import { TripSummary } from './TripSummary';

function MainAction({ trip }: Pick<StoredTrip, 'trip'>) {
  const { t } = useTranslation();
  const startSession = useStartSession();
  switch (trip.state) {
    case 'planned':
      return (
        <Button
          icon="play-circle-outline"
          label={t('home.startSession')}
          busy={startSession.isBusy}
          onPress={() => startSession.run({ ...trip, plannedTripId: trip.id })}
        />
      );
    case 'active':
      return (
        <Button icon="timer-outline" label={t('session.open')} onPress={() => openTrip(trip)} />
      );
    case 'ended':
      return (
        <Button
          icon="plus"
          label={t('session.trip.addCatch')}
          onPress={() => router.push({ pathname: '/catch/new', params: { trip: trip.id } })}
        />
      );
  }
}

/** A trip's page, which is also the recap shown when a session ends. */
export function TripDetail({ trip, catches }: StoredTrip) {
  const { t } = useTranslation();
  const deleteTrip = useDeleteTrip(goBack);
  const deleteButton = (
    <IconButton
      icon="delete-outline"
      tone="soft"
      label={t('session.trip.delete')}
      onPress={() => deleteTrip.run(trip.id, catches.length)}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        variant="outlined"
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => openTripForm(trip.id)}
      />
      <MainAction trip={trip} />
    </ButtonRow>
  );

  return (
    <Screen title={t('session.trip.title')} action={deleteButton} footer={footer}>
      {trip.isSuperseded && <SupersededNotice trip={trip} />}
      <TripSummary trip={trip} catches={catches} />
      <TripCatches catches={catches} />
      {trip.driftTrack && <DriftRecap track={trip.driftTrack} catches={catches} />}
      <TripLures trip={trip} catches={catches} />
      {trip.state !== 'planned' && (
        <SavedConditions
          label={t('session.trip.conditions')}
          snapshot={trip.conditions}
          timeZone={trip.timeZone}
          hasPlace={trip.spotId !== null}
          isTimeUnknown={trip.isTimeUnknown}
        />
      )}
    </Screen>
  );
}
