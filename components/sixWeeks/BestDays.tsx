import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { PANEL_PADDING } from '@/constants/theme';
import type { BiteDay } from '@/domain/bite/timeline';
import { useFormat } from '@/hooks/useFormat';
import type { LocalDate } from '@/types/measures';

interface BestDaysProps {
  days: readonly BiteDay[];
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function BestDays({ days, today, onSelect }: BestDaysProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Icon name="star" size={14} tone="accent" />
        <Text variant="smallStrong">{t('forecast.sixWeeks.bestDays')}</Text>
      </View>
      <View style={styles.days}>
        {days.map(({ date }) => (
          <Tag key={date} label={format.day(date, today, 'short')} onPress={() => onSelect(date)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: PANEL_PADDING,
  },
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, maxWidth: '100%' },
  label: {
    paddingVertical: 8,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
  },
});
