import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { GAP, RADIUS } from '@/constants/theme';
import { changeSettings, useSetting } from '@/hooks/useSettings';
import { themedStyles } from '@/hooks/useTheme';
import { WATER_MODES } from '@/types/water';

const MODE_PICTURES = { freshwater: PICTURES.pike, marine: PICTURES.cod };

export function ModeChoice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedMode = useSetting('mode');
  return (
    <View role="radiogroup" aria-label={t('onboarding.mode.title')} style={styles.group}>
      {WATER_MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        return (
          <Tappable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => changeSettings({ mode })}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <Plate large picture={MODE_PICTURES[mode]} />
            <Row
              title={t(`common.mode.${mode}`)}
              detail={t(`onboarding.mode.${mode}`)}
              trailing={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  size={24}
                  tone={isSelected ? 'accent' : 'soft'}
                />
              }
            />
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { gap: GAP },
  card: {
    padding: 6,
    gap: 2,
    borderRadius: RADIUS + 6,
    borderWidth: 2,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  selectedCard: { borderColor: palette.accent },
}));
