import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { themedStyles } from '@/hooks/useTheme';

import { Tappable } from './Tappable';
import { Text } from './Text';

/** A strip of cells split by hairlines, for a panel. It wraps if needed, four cells in pairs. */
export function Cells({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const cells = Children.toArray(children);
  return (
    <View style={styles.clip}>
      <View style={styles.strip}>
        {cells.length === 4 ? (
          <>
            <View style={styles.pair}>{cells.slice(0, 2)}</View>
            <View style={styles.pair}>{cells.slice(2)}</View>
          </>
        ) : (
          cells
        )}
      </View>
    </View>
  );
}

interface CellProps {
  children: ReactNode;
  /** How many cells share a line when their text allows it. */
  across: number;
  onPress?: () => unknown;
  /** Spoken in place of the cell's text. */
  spoken?: string;
}

export function Cell({ children, across, onPress, spoken }: CellProps) {
  // Wide cells are equal, so that their rules align between rows. Narrow ones share some slack.
  const hasEqualWidths = across <= (useIsNarrow() ? 2 : 3);
  const minWidth = `${Math.floor((hasEqualWidths ? 99 : 88) / across)}%` as const;
  const style = [useStyles().cell, { minWidth }];
  return onPress ? (
    <Tappable onPress={onPress} aria-label={spoken} style={style}>
      {children}
    </Tappable>
  ) : (
    <View accessible style={style}>
      {children}
    </View>
  );
}

interface ReadingCellProps extends Omit<CellProps, 'children'> {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
}

/** Small capitals over a large figure. */
export function ReadingCell({ label, value, note, tone, ...cell }: ReadingCellProps) {
  const styles = useStyles();
  return (
    <Cell {...cell}>
      <Text variant="label" tone="soft" align="center" style={styles.label}>
        {label}
      </Text>
      <Text variant="figure" tone={tone} align="center">
        {value}
      </Text>
      {note !== undefined && (
        <Text variant="caption" tone="soft" align="center">
          {note}
        </Text>
      )}
    </Cell>
  );
}

const useStyles = themedStyles((palette) => ({
  clip: { overflow: 'hidden' },
  // Every cell has a left and a top rule, and this offset hides those on the strip's edge.
  strip: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1, marginTop: -1 },
  pair: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  label: { letterSpacing: 0.4 },
}));
