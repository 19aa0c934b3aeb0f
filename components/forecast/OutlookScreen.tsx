import type { ReactNode } from 'react';

import { TargetTag } from '@/components/species/TargetTag';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOutlook, type SpotOutlook } from '@/hooks/useOutlook';
import { useChosenSpot } from '@/hooks/useSpots';
import { useTarget } from '@/hooks/useTarget';

import { ForecastCredits } from './ForecastCredits';
import { ForecastStamp } from './ForecastStamp';
import { Greyed } from './Greyed';
import { NoLocalModel } from './NoLocalModel';
import { NoSpot } from './NoSpot';

export type ScoredOutlook = SpotOutlook & { own: NonNullable<SpotOutlook['own']> };

interface OutlookScreenProps {
  title: string;
  children: (outlook: ScoredOutlook) => ReactNode;
}

/** A screen about the target at the chosen spot, with the states in which there is no score. */
export function OutlookScreen({ title, children }: OutlookScreenProps) {
  const spot = useChosenSpot();
  const outlook = useOutlook(spot, useTarget());
  return (
    <Screen
      title={title}
      subtitle={
        spot && (
          <Text variant="small" tone="soft" numberOfLines={1}>
            {spot.name}
          </Text>
        )
      }
      action={<TargetTag place={spot} />}
    >
      {spot === null && <NoSpot />}
      {outlook && !outlook.own && <NoLocalModel place={outlook.spot} />}
      {outlook?.own && (
        <>
          <ForecastStamp known={outlook} />
          <Greyed when={outlook.isStale}>{children({ ...outlook, own: outlook.own })}</Greyed>
          <ForecastCredits forecast={outlook.forecast} />
        </>
      )}
    </Screen>
  );
}
