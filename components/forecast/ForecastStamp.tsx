import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SpotSite } from '@/hooks/useOutlook';
import { dotted } from '@/utils/dotted';
import { localDateOf } from '@/utils/localTime';

/** What the scores rest on, and how old it is. */
export function ForecastStamp({
  known: { forecast, site, isStale },
}: {
  known: Omit<SpotSite, 'spot'>;
}) {
  const { t } = useTranslation();
  const format = useFormat();

  function formatStamp() {
    if (!forecast?.weather)
      return t(site.tide ? 'forecast.stamp.tideOnly' : 'forecast.stamp.seasonal');
    const { fetchedAt, sample } = forecast.weather;
    const day = localDateOf(fetchedAt, site.place.timeZone);
    const when = {
      time: format.time(fetchedAt, site.place.timeZone),
      date: format.date(day, 'short'),
    };
    return dotted(
      t(day === site.today ? 'forecast.stamp.updated' : 'forecast.stamp.updatedOn', when),
      isStale && t('forecast.stamp.stale'),
      sample && t('forecast.stamp.sample'),
    );
  }
  return (
    <Text variant="small" tone={isStale ? 'fair' : 'soft'}>
      {formatStamp()}
    </Text>
  );
}
