import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Cells, ReadingCell } from '@/components/ui/Cells';
import { Panel } from '@/components/ui/Panel';
import { conditionsAt } from '@/domain/bite/conditions';
import { useFormat } from '@/hooks/useFormat';
import type { SpotSite } from '@/hooks/useOutlook';
import type { Instant } from '@/types/measures';

import { WaterTempSheet } from './WaterTempSheet';
import { wordConditions, wordSunTimes } from './wordConditions';

/** The readings at one moment. Without weather, the sun's times take the place of wind and pressure. */
export function ConditionsPanel({
  known: { site, spot, forecast },
  at,
}: {
  known: SpotSite;
  at: Instant;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isMeasuring, setMeasuring] = useState(false);
  const cells = wordConditions(t, format, conditionsAt(site, at), spot.timeZone);
  const { sunrise, sunset } = wordSunTimes(t, format, spot, at);
  const water = <ReadingCell across={4} {...cells.water} onPress={() => setMeasuring(true)} />;
  const isMarine = site.mode === 'marine';

  return (
    <>
      {forecast?.weather ? (
        <Panel>
          <Cells>
            <ReadingCell across={4} {...cells.wind} />
            {water}
            <ReadingCell across={4} {...cells.pressure} />
            <ReadingCell across={4} {...cells.moon} />
          </Cells>
          {isMarine && (
            <Cells>
              <ReadingCell across={2} {...cells.tide} />
              <ReadingCell across={2} {...cells.waves} />
            </Cells>
          )}
        </Panel>
      ) : (
        <Panel>
          <Cells>
            <ReadingCell across={4} {...sunrise} />
            <ReadingCell across={4} {...sunset} />
            {water}
            <ReadingCell across={4} {...cells.moon} />
          </Cells>
          {isMarine && (
            <Cells>
              <ReadingCell across={1} {...cells.tide} />
            </Cells>
          )}
        </Panel>
      )}
      {isMeasuring && <WaterTempSheet spot={spot} onClose={() => setMeasuring(false)} />}
    </>
  );
}
