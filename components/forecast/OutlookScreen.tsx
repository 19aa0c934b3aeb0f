import type { ReactNode } from 'react';

import { TargetTag } from '@/components/species/TargetTag';
import { Screen } from '@/components/ui/Screen';
import { useForecastRefresh } from '@/hooks/useForecastRefresh';
import { useOutlook, type SpotOutlook } from '@/hooks/useOutlook';
import { useChosenSpot } from '@/hooks/useSpots';
import { useTarget } from '@/hooks/useTarget';

import { ForecastCredits } from './ForecastCredits';
import { ForecastStatus } from './ForecastStatus';
import { Greyed } from './Greyed';
import { NoLocalModel } from './NoLocalModel';
import { NoSpot } from './NoSpot';

export type ScoredOutlook = SpotOutlook & { own: NonNullable<SpotOutlook['own']> };

interface OutlookScreenProps {
  title: string;
  /** Shown first, also when there is no score. */
  header?: ReactNode;
  children: (outlook: ScoredOutlook) => ReactNode;
}

/** A screen about the target at the chosen spot, with the states in which there is no score. */
export function OutlookScreen({ title, header, children }: OutlookScreenProps) {
  const spot = useChosenSpot();
  const outlook = useOutlook(spot, useTarget());
  const refreshState = useForecastRefresh(spot ? [spot] : []);
  return (
    <Screen title={title} subtitle={spot?.name} badge={<TargetTag place={spot} />}>
      {header}
      {spot === null && <NoSpot />}
      {outlook && !outlook.own && <NoLocalModel place={outlook.spot} />}
      {outlook?.own && (
        <>
          <ForecastStatus siteForecast={{ ...outlook, ...refreshState }} />
          <Greyed when={outlook.isStale}>{children({ ...outlook, own: outlook.own })}</Greyed>
          <ForecastCredits forecast={outlook.forecast} />
        </>
      )}
    </Screen>
  );
}
