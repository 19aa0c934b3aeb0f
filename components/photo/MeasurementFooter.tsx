import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import type { Measurement } from '@/domain/photo/measureFish';
import { useFormat } from '@/hooks/useFormat';

interface MeasurementFooterProps {
  measurement: Measurement;
  onConfirm: (lengthCm: number) => unknown;
}

export function MeasurementFooter({ measurement, onConfirm }: MeasurementFooterProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.footer}>
      <View accessible role="status" aria-live="polite" style={styles.reading}>
        <Text variant="headline" tone="accent">
          {format.measure('lengthCm', measurement.lengthCm)}
        </Text>
        <Text variant="captionStrong" tone="soft">
          {t('photo.measure.uncertainty', {
            amount: format.measure('lengthCm', measurement.uncertaintyCm),
          })}
        </Text>
      </View>
      <View style={styles.action}>
        <Button
          label={t('photo.measure.confirm')}
          disabled={!measurement.isWithinLimits}
          onPress={() => onConfirm(measurement.lengthCm)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP },
  reading: { minWidth: 116 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
