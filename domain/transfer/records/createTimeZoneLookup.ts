import { remembered } from '@/utils/remembered';

import { timeZoneAt } from '../../sky/timeZoneAt';
import type { ImportContext } from '../ImportContext';
import { createPlaceKey } from './createPlaceKey';

/** Returns a function from a place name to the time zone of its spot or pin, or else the phone's. */
export function createTimeZoneLookup({ existing, pins = [], timeZone }: ImportContext) {
  const places = [
    ...existing.spots,
    ...pins.map(({ name, position }) => ({ name, timeZone: timeZoneAt(position) })),
  ];
  // Reversed, so that the first of several spots with one name wins, as in the spot registry.
  const timeZonesByKey = new Map(
    places.reverse().map((place) => [createPlaceKey(place.name), place.timeZone]),
  );
  return remembered(
    (placeName: string) => timeZonesByKey.get(createPlaceKey(placeName)) ?? timeZone,
  );
}
