import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Cell, Cells } from '@/components/ui/Cells';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/hooks/useSettings';

const LINKS = [
  { name: 'sixWeeks', href: '/six-weeks', icon: 'calendar-month-outline', needsPro: true },
  { name: 'regions', href: '/regions', icon: 'earth', needsPro: false },
  { name: 'verification', href: '/verification', icon: 'check-decagram-outline', needsPro: true },
] as const;

export function ForecastLinks() {
  const { t } = useTranslation();
  const isPro = useSetting('isPro');
  return (
    <Panel>
      <Cells>
        {LINKS.map(({ name, href, icon, needsPro }) => (
          <Cell key={name} across={3} onPress={() => router.push(href)}>
            <View style={styles.symbols}>
              <Icon name={icon} size={24} tone="accent" />
              {needsPro && !isPro && <Tag tone="soft" label={t('pro.tag')} />}
            </View>
            <Text variant="smallStrong" align="center">
              {t(`forecast.links.${name}`)}
            </Text>
          </Cell>
        ))}
      </Cells>
    </Panel>
  );
}

const styles = StyleSheet.create({
  symbols: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
});
