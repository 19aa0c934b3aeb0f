import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { SiteForecast } from '@/hooks/useRegionSite';

import { ForecastStamp } from './ForecastStamp';

/** The forecast's age, and why live weather is missing or stale for a signed-in angler. */
export function ForecastStatus({ siteForecast }: { siteForecast: SiteForecast }) {
  const { t } = useTranslation();
  const { forecast, isStale, isRefreshing, hasFailed } = siteForecast;
  const needsWeather = !forecast?.weather || isStale;
  const problem = hasFailed ? 'offline' : forecast?.weatherGap;
  return (
    <>
      {isRefreshing && !forecast ? (
        <Text variant="small" tone="soft">
          {t('forecast.status.loading')}
        </Text>
      ) : (
        <ForecastStamp known={siteForecast} />
      )}
      {needsWeather && problem && (
        <Notice icon="cloud-off-outline">{t(`forecast.status.${problem}`)}</Notice>
      )}
    </>
  );
}
