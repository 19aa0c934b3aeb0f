import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SignInOffer } from '@/components/account/SignInOffer';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { bestDay } from '@/domain/bite/bestDay';
import { cautionsFor } from '@/domain/bite/cautions';

import { DayRow } from './DayRow';
import { openDayChart } from './openDayChart';
import type { ScoredOutlook } from './OutlookScreen';

const VISIBLE_ROW_COUNT = 7;

export function TenDays({ outlook }: { outlook: ScoredOutlook }) {
  const { t } = useTranslation();
  const { site, spot, forecast, own, windowed, target } = outlook;
  const { days } = own.timeline;
  const best = bestDay(days, 'weather') ?? bestDay(days, 'seasonal');
  const rows = days.map((day, index) => (
    <DayRow
      key={day.date}
      site={site}
      day={day}
      seasonalMeans={forecast?.seasonal}
      windows={windowed.timeline.days[index]?.windows ?? []}
      cautions={cautionsFor(site, target, day.start, day.end)}
      isBest={day === best}
      onPress={() => openDayChart({ kind: 'spot', spotId: spot.id }, target.id, day.date)}
    />
  ));
  return (
    <>
      <Panel
        label={t('forecast.tenDays')}
        action={windowed.isGeneral ? t('forecast.generalWindows') : undefined}
      >
        {rows.slice(0, VISIBLE_ROW_COUNT)}
        {rows.slice(VISIBLE_ROW_COUNT).map((row) => (
          <WhenIdle key={row.key}>{row}</WhenIdle>
        ))}
      </Panel>
      <SignInOffer />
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
