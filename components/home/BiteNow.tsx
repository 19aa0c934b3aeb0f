import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Cautions } from '@/components/forecast/Cautions';
import { ConditionsPanel } from '@/components/forecast/ConditionsPanel';
import { Greyed } from '@/components/forecast/Greyed';
import { NoLocalModel } from '@/components/forecast/NoLocalModel';
import { TargetTag } from '@/components/species/TargetTag';
import { Panel } from '@/components/ui/Panel';
import { cautionsFor } from '@/domain/bite/cautions';
import type { SpotOutlook } from '@/hooks/useOutlook';
import type { Instant } from '@/types/measures';
import { HOUR_MS } from '@/utils/time';

import { WindowClosureNotice } from './WindowClosureNotice';
import { WindowPanel } from './WindowPanel';

/** Far enough to reach tomorrow's dawn window from a winter afternoon. */
const CAUTIONS_AHEAD_MS = 18 * HOUR_MS;

/** The window, score and readings. Scrubbing the curve moves all of them to that time. */
export function BiteNow({ outlook }: { outlook: SpotOutlook }) {
  const { t } = useTranslation();
  const { site, spot, own, target, now, isStale } = outlook;
  const [touchedAt, setTouchedAt] = useState<Instant | null>(null);
  const scrubbedAt = touchedAt !== null && touchedAt > now ? touchedAt : null;
  return (
    <>
      <Greyed when={isStale}>
        {own ? (
          <WindowPanel
            outlook={{ ...outlook, own }}
            scrubbedAt={scrubbedAt}
            onScrub={setTouchedAt}
          />
        ) : (
          <Panel label={t('home.nextWindow')} action={<TargetTag place={spot} />}>
            <NoLocalModel place={spot} />
          </Panel>
        )}
      </Greyed>
      {own && <WindowClosureNotice outlook={outlook} />}
      <Cautions
        cautions={cautionsFor(site, target, now, now + CAUTIONS_AHEAD_MS)}
        now={now}
        timeZone={spot.timeZone}
      />
      <Greyed when={isStale}>
        <ConditionsPanel known={outlook} at={scrubbedAt ?? now} />
      </Greyed>
    </>
  );
}
