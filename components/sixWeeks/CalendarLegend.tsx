import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hatch } from '@/components/charts/Hatch';
import { BandMark } from '@/components/forecast/BandMark';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/useTheme';
import { BANDS } from '@/types/bite';

export function CalendarLegend() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {BANDS.map((band) => (
        <BandMark key={band} band={band} />
      ))}
      <View style={styles.entry}>
        <View style={styles.swatch}>
          <Hatch />
        </View>
        <Text variant="caption" tone="soft">
          {t('forecast.group.seasonal')}
        </Text>
      </View>
      <View style={styles.entry}>
        <Icon name="alert-outline" size={14} tone="fair" />
        <Text variant="caption" tone="soft">
          {t('forecast.sixWeeks.roughWeather')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 6 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: {
    width: 24,
    height: 16,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
}));
