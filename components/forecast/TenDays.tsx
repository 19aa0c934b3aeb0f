import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { bestDay } from '@/domain/bite/bestDay';
import { cautionsFor } from '@/domain/bite/cautions';
import { bestHour } from '@/domain/bite/windows';

import { DayRow } from './DayRow';
import type { ScoredOutlook } from './OutlookScreen';

export function TenDays({ outlook: { site, own, windowed, target } }: { outlook: ScoredOutlook }) {
  const { t } = useTranslation();
  const { days } = own.timeline;
  const best = bestDay(days, 'weather') ?? bestDay(days, 'seasonal');
  return (
    <>
      <Panel
        label={t('forecast.tenDays')}
        action={windowed.isGeneral ? t('forecast.generalWindows') : undefined}
      >
        {days.map((day, index) => (
          <DayRow
            key={day.date}
            site={site}
            day={day}
            windows={windowed.timeline.days[index]?.windows ?? []}
            cautions={cautionsFor(site, target, day.start, day.end)}
            isBest={day === best}
            onPress={() =>
              router.push({ pathname: '/why', params: { at: bestHour(day.points)?.peak.at } })
            }
          />
        ))}
      </Panel>
      {windowed.isGeneral && (
        <Notice action={{ label: t('forecast.seePro'), onPress: () => router.push('/pro') }}>
          {t('forecast.generalExplained')}
        </Notice>
      )}
      <Text variant="small" tone="soft">
        {t('forecast.dayScoreExplained')}
      </Text>
    </>
  );
}
