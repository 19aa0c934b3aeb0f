import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { PANEL_PADDING } from '@/constants/theme';
import { LURE_COLOURS } from '@/data/guide/lures/colours';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { LureColourId, Palette } from '@/types/lure';
import { CLARITIES } from '@/types/water';

const LIGHTS = ['bright', 'dull'] as const;

function Swatch({ colour }: { colour: LureColourId }) {
  const styles = useStyles();
  const name = useFormat().name(LURE_COLOURS[colour]);
  return (
    <>
      <View style={styles.swatch}>
        {LURE_COLOURS[colour].swatch.map((backgroundColor, index) => (
          <View key={index} style={[styles.fill, { backgroundColor }]} />
        ))}
      </View>
      <Text variant="smallStrong" align="center">
        {name}
      </Text>
    </>
  );
}

export function ColourByWater({ palette }: { palette: Palette }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel label={t('lures.entry.colour')}>
      {LIGHTS.map((light) => (
        <View key={light} style={styles.section}>
          <Text variant="small">{t(`lures.entry.${light}`)}</Text>
          <View style={styles.row}>
            {CLARITIES.map((clarity) => (
              <View key={clarity} accessible style={styles.cell}>
                <Text variant="small" tone="soft" align="center">
                  {t(`lures.clarity.${clarity}`)}
                </Text>
                <Swatch colour={palette[light][clarity]} />
              </View>
            ))}
          </View>
        </View>
      ))}
      <View accessible style={[styles.section, styles.row, styles.nightRow]}>
        <Text variant="small" style={styles.fill}>
          {t('lures.entry.night')}
        </Text>
        <Swatch colour={palette.night} />
      </View>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { gap: 6, paddingHorizontal: PANEL_PADDING, paddingVertical: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  nightRow: { alignItems: 'center' },
  cell: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', alignItems: 'center', gap: 4 },
  swatch: {
    width: 60,
    height: 18,
    overflow: 'hidden',
    borderRadius: 9,
    borderWidth: 1,
    borderColor: palette.soft,
  },
  fill: { flex: 1 },
}));
