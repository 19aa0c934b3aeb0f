import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScoredOutlook } from '@/components/forecast/OutlookScreen';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { SpeciesSources } from '@/components/species/SpeciesSources';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { explainScore } from '@/domain/bite/explainScore';
import { startOfStep } from '@/domain/bite/site';
import { useFormat } from '@/hooks/useFormat';
import type { Instant } from '@/types/measures';
import { localDateOf } from '@/utils/localTime';

import { FactorPanel } from './FactorPanel';
import { TideStationPanel } from './TideStationPanel';
import { WaterOriginPanel } from './WaterOriginPanel';

const MOMENTS = ['now', 'asked'] as const;

export function Why({ outlook, askedAt }: { outlook: ScoredOutlook; askedAt: Instant }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { site, spot, own, target, now } = outlook;
  const [moment, setMoment] = useState<(typeof MOMENTS)[number]>('asked');
  const asked = own.timeline.points.find(
    (point) => point.at === askedAt && point.at !== startOfStep(now),
  );
  const at = asked && moment === 'asked' ? asked.at : now;
  const nameOf = (time: Instant) =>
    t('why.moment', {
      day: format.day(localDateOf(time, spot.timeZone), site.today, 'medium'),
      time: format.time(time, spot.timeZone),
    });

  return (
    <>
      {asked && (
        <Segments
          label={t('why.when')}
          options={MOMENTS}
          labelOf={(each) => (each === 'now' ? t('common.now') : nameOf(asked.at))}
          value={moment}
          onChange={setMoment}
        />
      )}
      <FactorPanel explanation={explainScore(site, own.model, at)} />
      <Notice>{t('why.noGuarantee')}</Notice>
      <WaterOriginPanel spot={spot} water={site.stepAt(at).water} />
      <WhenIdle>
        {site.mode === 'marine' && <TideStationPanel known={outlook} />}
        <SpeciesSources species={target} />
      </WhenIdle>
    </>
  );
}
