import { useTranslation } from 'react-i18next';

import { Cell, Cells } from '@/components/ui/Cells';
import { Text } from '@/components/ui/Text';
import type { BiteDay } from '@/domain/bite/timeline';
import { useFormat } from '@/hooks/useFormat';
import type { LocalDate } from '@/types/measures';

import { BandMark } from './BandMark';

interface DayCellsProps {
  /** The first is today. */
  days: readonly BiteDay[];
  onSelect: (date: LocalDate) => void;
}

export function DayCells({ days, onSelect }: DayCellsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Cells>
      {days.map(({ date, score, band }, index) => (
        <Cell key={date} across={5} onPress={() => onSelect(date)}>
          <Text variant="caption" tone="soft">
            {index === 0 ? t('common.today') : format.date(date, 'weekdayAndDay')}
          </Text>
          <Text variant="figure">{score}</Text>
          <BandMark band={band} />
        </Cell>
      ))}
    </Cells>
  );
}
