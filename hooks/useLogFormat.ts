import { useTranslation } from 'react-i18next';

import { SPECIES } from '@/data/species';
import type { CatchSpecies } from '@/domain/log/catchDraft';
import type { CatchPlace } from '@/domain/log/catchPlace';
import { writeCoordinates } from '@/domain/spots/parseCoordinates';
import type { Instant } from '@/types/measures';
import type { CatchFields, TripFields } from '@/types/records';
import { dotted } from '@/utils/dotted';
import { localTimeOf, offsetMinutes } from '@/utils/localTime';
import { MINUTE_MS } from '@/utils/time';

import { getDeviceTimeZone } from './deviceCalendar';
import { useFormat } from './useFormat';
import { useSpots } from './useSpots';

const NO_BREAK_SPACE = '\u00a0';

/** Formats the parts of catches and trips that several screens show. */
export function useLogFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  const spots = useSpots();

  const getSpotName = (spotId: string | null) => spots?.find(({ id }) => id === spotId)?.name;
  const formatSpecies = ({ speciesId, speciesName }: CatchSpecies) =>
    speciesId ? format.name(SPECIES[speciesId]) : (speciesName ?? '');

  return {
    getSpotName,
    formatSpecies,
    formatCatchTitle: (record: CatchFields) =>
      record.count > 1
        ? t('logbook.speciesTimes', {
            species: formatSpecies(record),
            quantity: format.number(record.count),
          })
        : formatSpecies(record),
    formatSize: ({ lengthCm, weightKg }: CatchFields) =>
      dotted(
        lengthCm !== null && format.measure('lengthCm', lengthCm),
        weightKg !== null && format.measure('fishKg', weightKg).replace(' ', NO_BREAK_SPACE),
      ),
    formatPlace: ({ spotId, position }: CatchPlace) =>
      getSpotName(spotId) ?? (position ? writeCoordinates(position) : t('logbook.place.none')),
    formatTripTimes({ start, end, timeZone, isTimeUnknown }: TripFields): string {
      if (isTimeUnknown) return t('logbook.timeUnknown');
      const startTime = format.time(start, timeZone);
      if (end === null) return t('session.trip.from', { time: startTime });
      // An imported trip of unknown length ends at its start.
      if (end === start) return startTime;
      return dotted(format.timeSpan(start, end, timeZone), format.duration(end - start));
    },
    /** Returns `undefined` if the phone's clock shows the same time as `timeZone`. */
    formatForeignZone(at: Instant, timeZone: string): string | undefined {
      const minutes = offsetMinutes(at, timeZone);
      if (minutes === offsetMinutes(at, getDeviceTimeZone())) return undefined;
      const offset = (minutes < 0 ? '−' : '+') + localTimeOf(Math.abs(minutes) * MINUTE_MS, 'UTC');
      const zoneName = !timeZone.startsWith('Etc/') && timeZone.replaceAll('_', ' ');
      return dotted(t('logbook.localTime', { offset }), zoneName);
    },
  };
}
