import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BandMark } from '@/components/forecast/BandMark';
import { Cell, Cells } from '@/components/ui/Cells';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import type { BiteDay } from '@/domain/bite/timeline';
import { useFormat } from '@/hooks/useFormat';

const openForecast = () => router.push('/forecast');

export function DayStrip({ days }: { days: readonly BiteDay[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel
      label={t('forecast.tenDays')}
      action={<TextLink label={t('forecast.title')} onPress={openForecast} />}
    >
      <Cells>
        {days.map(({ date, score, band }, index) => (
          <Cell key={date} across={5} onPress={openForecast}>
            <Text variant="caption" tone="soft">
              {index === 0 ? t('common.today') : format.date(date, 'weekdayAndDay')}
            </Text>
            <Text variant="figure">{score}</Text>
            <BandMark band={band} />
          </Cell>
        ))}
      </Cells>
    </Panel>
  );
}
