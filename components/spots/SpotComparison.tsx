import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { sortByName } from '@/domain/spots/rankSpots';
import {
  compareSpots,
  MIN_RELIABLE_TRIP_COUNT,
  type ComparedSpot,
} from '@/domain/spots/spotRecords';
import { useFormat } from '@/hooks/useFormat';
import { useSpotRecords } from '@/hooks/useSpotRecords';
import type { Spot } from '@/types/records';
import { dotted } from '@/utils/dotted';

import { SpotList, type SpotSection } from './SpotList';
import { createUnrankedRow, RankedRow } from './SpotRow';

export function SpotComparison({ spots }: { spots: Spot[] }) {
  const { t } = useTranslation();
  const records = useSpotRecords();
  if (!records) return <Loading />;

  const compared = compareSpots(spots, records);
  const highestRate = compared[0]?.catchRate || 1;
  const sections: SpotSection[] = [
    {
      heading: t('spots.comparison.heading'),
      rows: compared.map((entry, index) => ({
        spotId: entry.spot.id,
        render: (onPress) => (
          <ComparedSpotRow
            rank={index + 1}
            entry={entry}
            highestRate={highestRate}
            onPress={onPress}
          />
        ),
      })),
    },
    {
      heading: t('spots.comparison.notFished'),
      rows: sortByName(spots.filter(({ id }) => !records.has(id))).map(createUnrankedRow),
    },
  ];
  const header = compared.length === 0 && (
    <EmptyState
      icon="compare-horizontal"
      title={t('spots.comparison.emptyTitle')}
      message={t('spots.comparison.emptyMessage')}
    />
  );
  const footer = (
    <Text variant="caption" tone="soft">
      {t('spots.comparison.method')}
    </Text>
  );
  return <SpotList sections={sections} header={header} footer={footer} />;
}

interface ComparedSpotRowProps {
  rank: number;
  entry: ComparedSpot;
  highestRate: number;
  onPress: () => void;
}

function ComparedSpotRow({
  rank,
  entry: { spot, record, catchRate },
  highestRate,
  onPress,
}: ComparedSpotRowProps) {
  const { t } = useTranslation();
  const rate = useFormat().number(catchRate, 1);
  const hasFewTrips = record.tripCount < MIN_RELIABLE_TRIP_COUNT;
  const counts = dotted(
    t('spots.record.catchCount', { count: record.fishCount }),
    t('spots.record.tripCount', { count: record.tripCount }),
    t('spots.record.blankCount', { count: record.blankTripCount }),
  );
  const warning = hasFewTrips && t('spots.comparison.fewTrips');
  return (
    <RankedRow
      rank={rank}
      name={spot.name}
      result={
        <Text variant="headline" tone={hasFewTrips ? 'soft' : 'text'}>
          {rate}
        </Text>
      }
      spoken={dotted(
        t('spots.comparison.spoken', { rank, name: spot.name, rate }),
        counts,
        warning,
      )}
      onPress={onPress}
    >
      <View style={styles.meter}>
        <Meter share={catchRate / highestRate} tone={hasFewTrips ? 'soft' : 'accent'} />
      </View>
      <Text variant="small" tone="soft">
        {counts}
      </Text>
      {warning && (
        <Text variant="smallStrong" tone="fair">
          {warning}
        </Text>
      )}
    </RankedRow>
  );
}

const styles = StyleSheet.create({ meter: { alignSelf: 'stretch', paddingVertical: 3 } });
