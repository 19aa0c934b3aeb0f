import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { CupTier } from '@/types/species';

/** Paths on a 48 × 48 grid. The silhouettes differ: a bowl, a goblet, and a lidded cup with handles. */
const DRAWINGS = {
  bronze: {
    fill: '#D08A52',
    stroke: '#6B3A16',
    body: 'M9 21H39C39 30 34 35 27 36V39L32 41V45H16V41L21 39V36C14 35 9 30 9 21Z',
    engraving: 'M10 25H38M16 41H32',
    highlight: 'M14 28Q16 32 20 33',
  },
  silver: {
    fill: '#CBD6E0',
    stroke: '#46586A',
    body: 'M12 9H36C36 21 33 28 26 30V37L33 41V45H15V41L22 37V30C15 28 12 21 12 9Z',
    engraving: 'M12.5 13H35.5M13 16H35M15 41H33',
    highlight: 'M17 19Q18 24 21 26',
  },
  gold: {
    fill: '#F5C242',
    stroke: '#6E4A00',
    body:
      'M13 13H3C3 22 8 27 17 27L15 23.5C10 23 7.5 20.5 7 16.5H13Z' +
      'M35 13H45C45 22 40 27 31 27L33 23.5C38 23 40.5 20.5 41 16.5H35Z' +
      'M13 11Q16 7 22.5 6A2.5 2.5 0 1 1 25.5 6Q32 7 35 11C35 23 33 30 26.5 32V36L31 39H35V45H13V39H17L21.5 36V32C15 30 13 23 13 11Z',
    engraving:
      'M13 11H35M17 39H31M24 15L25.5 18.5 29 18.8 26.4 21.2 27.2 24.8 24 22.9 20.8 24.8 21.6 21.2 19 18.8 22.5 18.5Z',
    highlight: 'M16 14Q16 21 17.5 25',
  },
} satisfies Record<CupTier, object>;

interface CupProps {
  tier: CupTier;
  size?: number;
}

/** The drawing alone, hidden from screen readers. Adjacent text must name the tier. */
export function CupIcon({ tier, size = 28 }: CupProps) {
  const { fill, stroke, body, engraving, highlight } = DRAWINGS[tier];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden style={styles.icon}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={body} fill={fill} stroke={stroke} strokeWidth={1.4} />
        <Path d={engraving} stroke={stroke} strokeWidth={1} />
        <Path d={highlight} stroke="#FFFFFF" strokeOpacity={0.7} strokeWidth={1.4} />
      </G>
    </Svg>
  );
}

/** The drawing with the tier's name beside it, or below it if `isStacked`. */
export function Cup({ tier, size, isStacked }: CupProps & { isStacked?: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.cup, !isStacked && styles.inline]}>
      <CupIcon tier={tier} size={size} />
      <Text variant="captionStrong">{t(`logbook.cup.${tier}`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  cup: { alignItems: 'center', gap: 2 },
  inline: { flexDirection: 'row' },
});
