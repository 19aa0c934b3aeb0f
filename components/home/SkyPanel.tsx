import { useTranslation } from 'react-i18next';

import { wordConditions, wordSunTimes } from '@/components/forecast/wordConditions';
import { Cells, ReadingCell } from '@/components/ui/Cells';
import { Panel } from '@/components/ui/Panel';
import { conditionsAt } from '@/domain/bite/conditions';
import { useFormat } from '@/hooks/useFormat';
import type { SpotSite } from '@/hooks/useOutlook';

/** The readings that decide what to wear and when to leave, and are no part of the score. */
export function SkyPanel({ known: { site, spot, now } }: { known: SpotSite }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { air, rain } = wordConditions(t, format, conditionsAt(site, now), spot.timeZone);
  const { sunrise, sunset } = wordSunTimes(t, format, spot, now);
  return (
    <Panel>
      <Cells>
        {[air, rain, sunrise, sunset].map((reading) => (
          <ReadingCell key={reading.label} across={4} {...reading} />
        ))}
      </Cells>
    </Panel>
  );
}
