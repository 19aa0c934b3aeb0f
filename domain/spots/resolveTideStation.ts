import { getDistance } from 'geolib';

import type { Position } from '@/types/measures';
import type { TideStationChoice } from '@/types/records';

import type { NearbyStation } from '../api/forecast';
import { STATION_REACH_KM } from '../tide/stationReach';

/** A tide station choice, and where the spot was when it was made. */
export interface TideStationSelection {
  choice: TideStationChoice;
  chosenAt: Position | null;
}

/** A station chosen for one position would give the wrong tide after the spot has moved far. */
export function resolveTideStation(
  { choice, chosenAt }: TideStationSelection,
  position: Position,
): TideStationChoice {
  const hasMovedFar =
    chosenAt !== null && getDistance(chosenAt, position) > STATION_REACH_KM * 1000;
  return choice.use === 'station' && hasMovedFar ? { use: 'nearest' } : choice;
}

/** The station that the server uses for `choice`. `stations` is ordered nearest first. */
export function findStationInUse(
  choice: TideStationChoice,
  stations: readonly NearbyStation[],
): NearbyStation | undefined {
  if (choice.use === 'station') return stations.find(({ id }) => id === choice.id);
  const [nearest] = stations;
  const isUsable = nearest && nearest.distanceKm <= STATION_REACH_KM && !nearest.tooSmall;
  return choice.use === 'nearest' && isUsable ? nearest : undefined;
}
