import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { PANEL_PADDING, SMALL_RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { Spot } from '@/types/records';
import { MODE_OF_WATER } from '@/types/water';

import type { SpotListRow } from './SpotList';

const MIN_DETAILS_WIDTH = 134;

interface RankedRowProps {
  rank: number;
  name: string;
  /** The figure that the rank rests on. */
  result: ReactNode;
  /** Spoken in place of the row's text. */
  spoken: string;
  /** Under the name. */
  children: ReactNode;
  onPress: () => void;
}

export function RankedRow({ rank, name, result, spoken, children, onPress }: RankedRowProps) {
  const styles = useStyles();
  const flexBasis = MIN_DETAILS_WIDTH * useWindowDimensions().fontScale;
  return (
    <Tappable aria-label={spoken} onPress={onPress} style={styles.row}>
      <View style={[styles.rank, rank === 1 && styles.firstRank]}>
        <Text variant="strong" tone={rank === 1 ? 'onAccent' : 'text'}>
          {rank}
        </Text>
      </View>
      <View style={styles.content}>
        <View style={[styles.details, { flexBasis }]}>
          <Text variant="strong">{name}</Text>
          {children}
        </View>
        <View style={styles.result}>{result}</View>
      </View>
    </Tappable>
  );
}

function UnrankedRow({ spot: { name, water }, onPress }: { spot: Spot; onPress: () => void }) {
  const { t } = useTranslation();
  const icon = MODE_OF_WATER[water] === 'marine' ? 'waves' : 'map-marker-outline';
  return <Row icon={icon} title={name} detail={t(`common.water.${water}`)} onPress={onPress} />;
}

export function createUnrankedRow(spot: Spot): SpotListRow {
  return { spotId: spot.id, render: (onPress) => <UnrankedRow spot={spot} onPress={onPress} /> };
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 12,
  },
  rank: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: SMALL_RADIUS,
    backgroundColor: palette.raised,
  },
  firstRank: { backgroundColor: palette.accent },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  details: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 2 },
  result: { minWidth: 52, marginLeft: 'auto', alignItems: 'flex-end' },
}));
