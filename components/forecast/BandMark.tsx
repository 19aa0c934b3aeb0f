import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import { BANDS, type Band } from '@/types/bite';
import { useTranslation } from 'react-i18next';

export const BAND_TONES: Record<Band, Tone> = {
  poor: 'soft',
  fair: 'fair',
  good: 'good',
  prime: 'accent',
};

/** One to four bars, so that a band is never told by colour alone. */
export function BandBars({ band }: { band: Band }) {
  const styles = useStyles();
  const lit = { backgroundColor: usePalette()[BAND_TONES[band]] };
  return (
    <View aria-hidden style={styles.bars}>
      {BANDS.map((each, rank) => (
        <View
          key={each}
          style={[styles.bar, { height: 5 + rank * 3 }, rank <= BANDS.indexOf(band) && lit]}
        />
      ))}
    </View>
  );
}

/** The bars with the band's word, or with `label` in its place. */
export function BandMark({ band, label }: { band: Band; label?: string }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().mark}>
      <BandBars band={band} />
      <Text variant={label ? 'small' : 'caption'} tone="soft">
        {label ?? t(`forecast.band.${band}`)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3.5, borderRadius: 1, backgroundColor: palette.track },
}));
