import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { Species } from '@/types/species';

/** Tells a free angler's two curves apart. */
export function GeneralLegend({ target }: { target: Species }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <View style={styles.key}>
        <View style={styles.thick} />
        <Text variant="caption" tone="soft">
          {format.name(target)}
        </Text>
      </View>
      <View style={[styles.key, styles.last]}>
        <View style={styles.thin} />
        <Text variant="caption" tone="soft">
          {t('home.generalCurve')}
        </Text>
      </View>
      <View style={styles.link}>
        <TextLink
          label={t('home.ownWindows')}
          icon="lock-outline"
          onPress={() => router.push('/pro')}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%', paddingVertical: 5 },
  last: { flexGrow: 1 },
  link: { marginVertical: -8, maxWidth: '100%' },
  thick: { width: 14, height: 3, borderRadius: 2, backgroundColor: palette.accent },
  thin: { width: 14, height: 1, backgroundColor: palette.text },
}));
