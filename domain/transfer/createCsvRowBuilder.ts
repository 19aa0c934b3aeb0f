import type { FishId } from '@/types/guideIds';
import type { Language } from '@/types/language';
import type { Instant, Position, UnitSystem } from '@/types/measures';
import type { Catch, Spot, Trip } from '@/types/records';
import { keysOf } from '@/utils/keysOf';
import { offsetMinutes, wallClock } from '@/utils/localTime';
import { roundTo } from '@/utils/maths';
import { MINUTE_MS } from '@/utils/time';

import { convert } from '../units/quantities';
import { escapeFormula } from './cells/cellText';
import { isQuantityField, QUANTITY_RULES, type QuantityField } from './cells/parseQuantity';
import type { Catalog } from './ImportContext';
import { FATE_NAMES, HEADINGS, ID_HEADINGS, RECORD_TYPE_NAMES, WATER_NAMES } from './vocabulary';

export interface CsvDialect {
  delimiter: ',' | ';';
  decimalMark: '.' | ',';
}

export interface CsvOptions extends CsvDialect {
  language: Language;
  units: UnitSystem;
}

const FIELDS = [...keysOf(HEADINGS), ...keysOf(ID_HEADINGS)];
type RowValues = Partial<Record<(typeof FIELDS)[number], string>>;

const STORED_DECIMALS = 6;
const MAX_DECIMALS = 8;

function formatWallClock(at: Instant, timeZone: string): [date: string, time: string] {
  const isoText = wallClock(at, timeZone).toISOString();
  return [isoText.slice(0, 10), isoText.slice(11, 19)];
}

/** The offset identifies a time in the hour that occurs twice when the clocks go back. */
function formatTimes(at: Instant, timeZone: string): RowValues {
  const [date, time] = formatWallClock(at, timeZone);
  const offset = offsetMinutes(at, timeZone);
  const offsetText = new Date(Math.abs(offset) * MINUTE_MS).toISOString().slice(11, 16);
  return { date, time, timeZone: `${timeZone} (UTC${offset < 0 ? '-' : '+'}${offsetText})` };
}

/** Converts records to the cells of an exported CSV file. */
export function createCsvRowBuilder(options: CsvOptions, catalog: Catalog, spots: readonly Spot[]) {
  const { language, units, decimalMark } = options;
  const spotsById = new Map(spots.map((spot) => [spot.id, spot]));
  const lureNames = new Map(catalog.lures.map(({ id, names }) => [id, names[language]]));
  const retrieveNames = new Map(catalog.retrieves.map(({ id, names }) => [id, names[language]]));

  const getUnit = (field: QuantityField) => QUANTITY_RULES[field].units[units === 'metric' ? 0 : 1];
  const formatNumber = (value: number) => String(value).replace('.', decimalMark);
  const listCells = (values: RowValues) => FIELDS.map((field) => values[field] ?? '');

  /** Uses the fewest decimals that convert back to the stored value. */
  function formatQuantity(field: QuantityField, value: number | null): string {
    if (value === null) return '';
    const { stored } = QUANTITY_RULES[field];
    const converted = convert(value, stored, getUnit(field));
    const isExact = (decimals: number) =>
      roundTo(convert(roundTo(converted, decimals), getUnit(field), stored), STORED_DECIMALS) ===
      value;
    let decimals = 0;
    while (decimals < MAX_DECIMALS && !isExact(decimals)) decimals++;
    return formatNumber(roundTo(converted, decimals));
  }

  function formatPosition(position: Position | null): RowValues {
    return position
      ? { latitude: formatNumber(position.lat), longitude: formatNumber(position.lon) }
      : {};
  }

  function formatSpecies(speciesId: FishId | null, speciesName: string | null): RowValues {
    if (!speciesId) return { species: escapeFormula(speciesName ?? '') };
    const { names, scientificNames } = catalog.species[speciesId];
    return { species: names[language], scientificName: scientificNames[0] };
  }

  function formatSpotLink(spotId: string | null): RowValues {
    const spot = spotId ? spotsById.get(spotId) : undefined;
    return spot ? { spot: escapeFormula(spot.name), spotId: spot.id } : {};
  }

  return {
    buildHeaderRow: (): string[] => [
      ...keysOf(HEADINGS).map((field) => {
        const heading = HEADINGS[field][language];
        return isQuantityField(field) ? `${heading} (${getUnit(field)})` : heading;
      }),
      ...Object.values(ID_HEADINGS),
    ],

    buildCatchRow(fish: Catch): string[] {
      const lureType = fish.lure?.stockId ? lureNames.get(fish.lure.stockId) : '';
      return listCells({
        recordType: RECORD_TYPE_NAMES.catch[language],
        ...formatTimes(fish.caughtAt, fish.timeZone),
        ...(fish.isTimeUnknown && { time: '' }),
        ...formatSpecies(fish.speciesId, fish.speciesName),
        ...formatSpotLink(fish.spotId),
        ...formatPosition(fish.position),
        count: String(fish.count),
        length: formatQuantity('length', fish.lengthCm),
        weight: formatQuantity('weight', fish.weightKg),
        depth: formatQuantity('depth', fish.depthM),
        lure: fish.lure?.name ? escapeFormula(fish.lure.name) : lureType,
        lureType,
        retrieve: fish.retrieve ? retrieveNames.get(fish.retrieve) : '',
        fate: fish.fate ? FATE_NAMES[fish.fate][language] : '',
        notes: escapeFormula(fish.notes),
        recordId: fish.id,
        tripId: fish.tripId ?? '',
      });
    },

    buildTripRow(trip: Trip): string[] {
      const [endDate, endTime] = formatWallClock(trip.end ?? trip.start, trip.timeZone);
      return listCells({
        recordType: RECORD_TYPE_NAMES.trip[language],
        ...formatTimes(trip.start, trip.timeZone),
        ...formatSpecies(trip.targetSpeciesId, null),
        ...formatSpotLink(trip.spotId),
        endDate,
        endTime,
        ...(trip.isTimeUnknown && { time: '', endTime: '' }),
        notes: escapeFormula(trip.notes),
        recordId: trip.id,
      });
    },

    buildSpotRow: (spot: Spot): string[] =>
      listCells({
        recordType: RECORD_TYPE_NAMES.spot[language],
        spot: escapeFormula(spot.name),
        water: WATER_NAMES[spot.water][language],
        ...formatPosition(spot),
        recordId: spot.id,
      }),
  };
}
