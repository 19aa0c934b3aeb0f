import type { TFunction } from 'i18next';

import { REGIONS } from '@/data/regions';
import type { Site } from '@/domain/bite/site';
import type { Forecast } from '@/types/forecast';
import { dotted } from '@/utils/dotted';
import { localDateOf } from '@/utils/localTime';

import type { Format } from './createFormat';

export interface StampSource {
  forecast: Forecast | null;
  site: Pick<Site, 'place' | 'tide' | 'today'>;
  isStale: boolean;
}

/** Returns the data source of the scores, and its age. */
export function formatForecastStamp(
  t: TFunction,
  format: Format,
  { forecast, site, isStale }: StampSource,
): string {
  if (!forecast?.weather) {
    return t(site.tide ? 'forecast.stamp.tideOnly' : 'forecast.stamp.seasonal');
  }
  const { fetchedAt, sample } = forecast.weather;
  const fetchDate = localDateOf(fetchedAt, site.place.timeZone);
  const values = {
    time: format.time(fetchedAt, site.place.timeZone),
    date: format.date(fetchDate, 'short'),
  };
  const region = forecast.fallbackRegionId && REGIONS[forecast.fallbackRegionId];
  return dotted(
    region && t('forecast.stamp.region', { region: format.name(region) }),
    t(fetchDate === site.today ? 'forecast.stamp.updated' : 'forecast.stamp.updatedOn', values),
    isStale && t('forecast.stamp.stale'),
    sample && t('forecast.stamp.sample'),
  );
}
