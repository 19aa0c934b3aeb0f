import { getDistance } from 'geolib';

import type { Position } from '@/types/measures';
import type { Spot, SpotFields } from '@/types/records';
import { DEFAULT_WATER_OF_MODE, WATER_KINDS, type WaterKind } from '@/types/water';
import { createMultimap } from '@/utils/createMultimap';
import { remembered } from '@/utils/remembered';

import { timeZoneAt } from '../../sky/timeZoneAt';
import { writeCoordinates } from '../../spots/parseCoordinates';
import { truncateName } from '../cells/cellText';
import type { ImportReport } from '../createImportReport';
import type { ImportContext } from '../ImportContext';
import { createIdGenerator } from './createIdGenerator';
import { createPlaceKey } from './createPlaceKey';
import type { LogEntry, SpotEntry } from './entries';

/** A waypoint this close to a saved spot of the same name is that spot. */
const SAME_WAYPOINT_M = 50;
/** Catches this close under one place name share a spot, since the name may be that of a lake. */
const SAME_PLACE_M = 25_000;

export type ImportedSpot = SpotFields & { id: string };

/** Resolves the places in a file to saved spots, and creates the spots that are new. */
export function createSpotRegistry(context: ImportContext, report: ImportReport) {
  const generateId = createIdGenerator();
  const listByKey = createMultimap<string, ImportedSpot>();
  const listByName = remembered((name: string) => listByKey(createPlaceKey(name)));
  const savedIds = new Set(context.existing.spots.map(({ id }) => id));
  const listSavedByName = createMultimap<string, Spot>();
  for (const spot of context.existing.spots) {
    listByName(spot.name).push(spot);
    listSavedByName(spot.name).push(spot);
  }
  const spotsById = new Map<string, ImportedSpot>();

  function askForWater(): WaterKind {
    const answer = DEFAULT_WATER_OF_MODE[context.mode];
    return (
      report.askQuestion({
        kind: 'water',
        subject: '',
        example: '',
        options: WATER_KINDS,
        answer,
      }) ?? answer
    );
  }

  function createSpot({ recordId, name, position, water }: Omit<SpotEntry, 'type'>): void {
    const spot: ImportedSpot = {
      id:
        recordId && !spotsById.has(recordId)
          ? recordId
          : generateId(`spot|${name}|${writeCoordinates(position)}`),
      name,
      ...position,
      water: water ?? askForWater(),
      timeZone: timeZoneAt(position),
      tideStation: { use: 'nearest' },
      measuredWater: null,
      // Spots are listed by this stamp, so it keeps the order of the file.
      createdAt: context.now + spotsById.size,
    };
    spotsById.set(spot.id, spot);
    listByName(name).push(spot);
  }

  function findSpot(name: string, position: Position | null): ImportedSpot | undefined {
    return listByName(name).find(
      (spot) => !position || getDistance(spot, position) <= SAME_PLACE_M,
    );
  }

  return {
    /** The spots that the file defines, whether saved before or not. */
    listSpots: () => [...spotsById.values()],

    addWaypoint(entry: SpotEntry): void {
      const name = truncateName(entry.name) || writeCoordinates(entry.position);
      const savedSpot = listSavedByName(name).find(
        (spot) => getDistance(spot, entry.position) <= SAME_WAYPOINT_M,
      );
      if (savedSpot) spotsById.set(savedSpot.id, savedSpot);
      else createSpot({ ...entry, name });
    },

    /** Creates a spot for a named place that has a position. Its water is that of the fish caught. */
    addPlace({ place, position, water, fish, exportedIds }: LogEntry): void {
      if (exportedIds || !place || !position || findSpot(place.name, position)) return;
      const speciesId = fish[0]?.speciesId;
      const speciesWater = speciesId ? context.catalog.species[speciesId].waters[0] : null;
      createSpot({ recordId: null, name: place.name, position, water: water ?? speciesWater });
    },

    findSpotId({ place, position, exportedIds }: LogEntry): string | null {
      const exportedId = exportedIds?.spotId;
      if (exportedId && (spotsById.has(exportedId) || savedIds.has(exportedId))) return exportedId;
      return (place && findSpot(place.name, position)?.id) ?? null;
    },
  };
}
