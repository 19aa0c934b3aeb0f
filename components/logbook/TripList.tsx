import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PICTURES } from '@/assets/guide/fish';
import { CatchThumb } from '@/components/catches/CatchThumb';
import { Plate } from '@/components/guide/Plate';
import { SupersededNotices } from '@/components/session/SupersededNotices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import {
  EMPTY_FILTER,
  isFilterActive,
  TRIP_CATEGORIES,
  type LogFilter,
  type TripCategory,
} from '@/domain/log/logFilter';
import { useFormat } from '@/hooks/useFormat';
import { useTripLog } from '@/hooks/useLogbook';
import { useLogFormat } from '@/hooks/useLogFormat';
import { usePlannedTrips } from '@/hooks/useTrip';

import { DayList } from './DayList';
import { LogFilters, NoMatches } from './LogFilters';
import { TransferButtons } from './LogMenu';
import { LogRow } from './LogRow';
import { openTrip } from './navigation';
import { TripRow } from './TripRow';

function PlannedTrips() {
  const { t } = useTranslation();
  const format = useFormat();
  const { getSpotName, formatTripTimes } = useLogFormat();
  const trips = usePlannedTrips();
  if (!trips?.length) return null;
  return (
    <Panel label={t('session.trip.planned')}>
      {trips.map((trip) => (
        <LogRow
          key={trip.id}
          thumbnail={<CatchThumb speciesId={trip.targetSpeciesId} />}
          title={getSpotName(trip.spotId) ?? t('logbook.place.none')}
          result={<Tag tone="soft" label={format.dateAt(trip.start, trip.timeZone, 'medium')} />}
          detail={formatTripTimes(trip)}
          onPress={() => openTrip(trip)}
        />
      ))}
    </Panel>
  );
}

export function TripList() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LogFilter<TripCategory>>(EMPTY_FILTER);
  const log = useTripLog(filter);
  const isFiltered = isFilterActive(filter);

  const header = (isFiltered || log.hasRecords) && (
    <>
      <LogFilters kind="trips" categories={TRIP_CATEGORIES} filter={filter} onChange={setFilter} />
      <SupersededNotices />
      {!isFiltered && <PlannedTrips />}
    </>
  );
  const emptyState = isFiltered ? (
    <NoMatches onClear={() => setFilter(EMPTY_FILTER)} />
  ) : (
    <EmptyState
      icon="timer-outline"
      illustration={<Plate large picture={PICTURES.pike} />}
      title={t('logbook.empty.trips')}
      message={t('logbook.empty.tripsHint')}
    >
      <Button
        icon="history"
        label={t('logbook.menu.pastTrip')}
        onPress={() => router.push('/trip/new')}
      />
      <TransferButtons />
    </EmptyState>
  );

  return (
    <DayList
      log={log}
      header={header}
      emptyState={emptyState}

      renderRow={(trip) => <TripRow trip={trip} />}
    />
  );
}
