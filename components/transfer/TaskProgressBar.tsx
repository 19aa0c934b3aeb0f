import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { GAP, TOUCH } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/useTheme';
import type { TaskProgress } from '@/hooks/useTransferTask';
import { dotted } from '@/utils/dotted';

export function TaskProgressBar({ kind, share, cancel }: TaskProgress) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const label = t(`transfer.progress.${kind}`);
  return (
    <View style={styles.row}>
      <ActivityIndicator color={palette.accent} aria-hidden />
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(share * 100)}
        style={styles.bar}
      >
        <Text variant="smallStrong">{dotted(label, format.percent(share))}</Text>
        <Meter share={share} />
      </View>
      {cancel && <Button variant="quiet" label={t('common.cancel')} onPress={cancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP, minHeight: TOUCH },
  bar: { flexGrow: 1, flexBasis: 140, gap: 6 },
});
