import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SessionStrip } from '@/components/session/SessionStrip';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { MAX_FIXED_LABEL_SCALE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

const ICONS = {
  index: ['home-outline', 'home'],
  guide: ['book-open-page-variant-outline', 'book-open-page-variant'],
  log: ['format-list-text', 'format-list-text'],
  spots: ['map-marker-outline', 'map-marker'],
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <TabBarContent
      activeName={state.routes[state.index]?.name}
      navigation={navigation}
      bottomInset={insets.bottom}
    />
  );
}

interface TabBarContentProps extends Pick<BottomTabBarProps, 'navigation'> {
  activeName: string | undefined;
  bottomInset: number;
}

/** Memoized, because the navigator renders its tab bar several times for each navigation. */
const TabBarContent = memo(function TabBarContent({
  activeName,
  navigation,
  bottomInset,
}: TabBarContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderTab(name: keyof typeof ICONS) {
    const isOpen = name === activeName;
    const tone = isOpen ? 'accent' : 'soft';
    return (
      <Tappable
        role="tab"
        aria-selected={isOpen}
        onPress={() => navigation.navigate(name)}
        style={styles.slot}
      >
        <Icon name={ICONS[name][isOpen ? 1 : 0]} size={24} tone={tone} />
        <Text
          variant="captionStrong"
          tone={tone}
          align="center"
          maxFontSizeMultiplier={MAX_FIXED_LABEL_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t(`common.tabs.${name}`)}
        </Text>
      </Tappable>
    );
  }

  return (
    <View role="navigation">
      <SessionStrip />
      <View style={[styles.bar, { paddingBottom: bottomInset }]}>
        <View role="tablist" style={styles.pair}>
          {renderTab('index')}
          {renderTab('guide')}
        </View>
        <Tappable
          aria-label={t('common.logCatch')}
          onPress={() => router.navigate('/catch/new')}
          style={styles.disc}
        >
          <Icon name="plus" size={30} tone="onAccent" />
        </Tappable>
        <View role="tablist" style={styles.pair}>
          {renderTab('log')}
          {renderTab('spots')}
        </View>
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.page,
  },
  pair: { flex: 1, flexDirection: 'row' },
  slot: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  disc: {
    width: 56,
    height: 56,
    marginTop: -8,
    marginHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: palette.accent,
  },
}));
