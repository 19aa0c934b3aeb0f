import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import type { Forecast } from '@/types/forecast';

/** The credits that the weather and tide data's licences ask for, wherever they are shown. */
export function ForecastCredits({ forecast }: { forecast: Forecast | null }) {
  const { t } = useTranslation();
  // A tide station's citation can run to ten lines.
  const [isCitationShown, setCitationShown] = useState(false);
  const weather = forecast?.weather ?? forecast?.seasonal;
  const tide = forecast?.tide;
  const url = weather?.credit.url;
  if (!weather && !tide) return null;
  return (
    <View>
      {tide && (
        <Text variant="caption" tone="soft">
          {t('forecast.credit.tide', {
            ...tide.station,
            credit: isCitationShown ? tide.station.credit : '',
          })}
        </Text>
      )}
      {tide && !isCitationShown && (
        <TextLink
          label={t('species.sources.heading')}
          icon="chevron-down"
          onPress={() => setCitationShown(true)}
        />
      )}
      {weather && (
        <Text variant="caption" tone="soft">
          {weather.sample
            ? t('forecast.credit.sample')
            : t('forecast.credit.weather', { name: weather.credit.name })}
        </Text>
      )}
      {weather && url ? (
        <TextLink label={weather.credit.name} icon="open-in-new" onPress={() => openURL(url)} />
      ) : null}
    </View>
  );
}
