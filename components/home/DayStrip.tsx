import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DayCells } from '@/components/forecast/DayCells';
import { openDayChart } from '@/components/forecast/openDayChart';
import type { ScoredOutlook } from '@/components/forecast/OutlookScreen';
import { Panel } from '@/components/ui/Panel';
import { TextLink } from '@/components/ui/TextLink';

export function DayStrip({ outlook: { spot, target, own } }: { outlook: ScoredOutlook }) {
  const { t } = useTranslation();
  return (
    <Panel
      label={t('forecast.tenDays')}
      action={<TextLink label={t('forecast.title')} onPress={() => router.push('/forecast')} />}
    >
      <DayCells
        days={own.timeline.days}
        onSelect={(date) => openDayChart({ kind: 'spot', spotId: spot.id }, target.id, date)}
      />
    </Panel>
  );
}
