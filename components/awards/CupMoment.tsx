import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPECIES } from '@/data/species';
import type { Award } from '@/hooks/useCatch';
import { useFormat } from '@/hooks/useFormat';
import { usePalette, useReducedMotion } from '@/hooks/useTheme';
import type { CupTier } from '@/types/species';
import { dotted } from '@/utils/dotted';

import { CupIcon } from './Cup';
import { CupProgress } from './CupProgress';

const HALO_SIZE = 176;
const RAY_ANGLES_DEG = Array.from({ length: 36 }, (_, index) => index * 10);

interface CupMomentProps extends Pick<Award, 'best'> {
  tier: CupTier;
  onClose: () => void;
}

export function CupMoment({ best, tier, onClose }: CupMomentProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const scale = useSharedValue(useReducedMotion() ? 1 : 0.3);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    Keyboard.dismiss();
    scale.set(withSpring(1, { duration: 700, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <Sheet
      title={t('logbook.prize.newBest')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.halo}>
        <Svg viewBox="-50 -50 100 100" aria-hidden style={StyleSheet.absoluteFill}>
          <Circle r={38} fill={palette.accentTint} />
          {RAY_ANGLES_DEG.map((angle, index) => (
            <Line
              key={angle}
              x1={41}
              x2={index % 2 ? 45 : 49}
              transform={`rotate(${angle})`}
              stroke={palette.accent}
              strokeWidth={0.6}
            />
          ))}
        </Svg>
        <Animated.View style={scaleStyle}>
          <CupIcon tier={tier} size={104} />
        </Animated.View>
      </View>
      <View>
        <Text variant="display" align="center">
          {t(`logbook.prize.cupName.${tier}`)}
        </Text>
        <Text variant="title" tone="accent" align="center">
          {dotted(format.name(SPECIES[best.speciesId]), format.measure('lengthCm', best.lengthCm))}
        </Text>
      </View>
      <Plate large picture={PICTURES[best.speciesId]} />
      <CupProgress best={best} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 12,
  },
});
