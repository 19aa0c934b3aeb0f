import { useMemo } from 'react';

import { listDriftTracks } from '@/db/listDriftTracks';
import { getDateRange, type LogFilter } from '@/domain/log/logFilter';
import { createCatchPins } from '@/domain/map/catchPins';

import { useDeviceDate } from './useDeviceDate';
import { useCatchSummaries } from './useSpotRecords';
import { useSpots } from './useSpots';
import { useStored } from './useStored';

export const MAX_TRACK_COUNT = 30;

export type MapFilter = Pick<LogFilter<never>, 'period' | 'speciesId'>;

/** What the catch map draws; `undefined` while loading. */
export function useCatchMap({ period, speciesId }: MapFilter) {
  const today = useDeviceDate();
  const spots = useSpots();
  const catches = useCatchSummaries();
  const dates = useMemo(
    () => (period === null ? null : getDateRange(period, today)),
    [period, today],
  );
  const tracks = useStored(
    ['drift-tracks', dates],
    ['trips'],
    (db) => listDriftTracks(db, dates, MAX_TRACK_COUNT),
    { keepWhileReading: true },
  );
  const placed = useMemo(
    () => catches && spots && createCatchPins(catches, spots, { speciesId, dates }),
    [catches, spots, speciesId, dates],
  );
  return placed && spots && tracks && { ...placed, spots, tracks };
}

export type CatchMapData = NonNullable<ReturnType<typeof useCatchMap>>;
