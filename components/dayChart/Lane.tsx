import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { GAP, PANEL_PADDING } from '@/constants/theme';
import type { DayChartData } from '@/domain/planning/buildDayChart';
import { themedStyles } from '@/hooks/useTheme';
import type { Instant } from '@/types/measures';

export interface LanePlotProps {
  chart: DayChartData;
  width: number;
}

export function scaleX(at: Instant, { chart: { start, end }, width }: LanePlotProps): number {
  return ((at - start) / (end - start)) * width;
}

interface LaneProps {
  label: string;
  reading: ReactNode;
  children?: ReactNode;
}

/** Renders no wrapper: the header must be a sibling of the scrubber to cover its cursor. */
export function Lane({ label, reading, children }: LaneProps) {
  const styles = useStyles();
  return (
    <>
      <View accessible role="group" style={styles.header}>
        <Text variant="label" tone="soft">
          {label}
        </Text>
        {typeof reading === 'string' ? <Text variant="smallStrong">{reading}</Text> : reading}
      </View>
      <View aria-hidden style={styles.plot}>
        {children}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  header: {
    zIndex: 1,
    pointerEvents: 'none',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    marginHorizontal: -PANEL_PADDING,
    paddingHorizontal: PANEL_PADDING,
    paddingTop: 7,
    paddingBottom: 2,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  plot: { paddingTop: 3, paddingBottom: 7 },
}));
