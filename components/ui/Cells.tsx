import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { themedStyles } from '@/hooks/useTheme';
import { useWrapDetection } from '@/hooks/useWrapDetection';

import { Tappable } from './Tappable';
import { Text } from './Text';

const WrapContext = createContext<ReturnType<typeof useWrapDetection> | null>(null);

/** A strip of cells split by hairlines, for a panel. Cells that do not fit wrap to another line. */
export function Cells({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.strip}>
        <WrapContext value={useWrapDetection()}>{children}</WrapContext>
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
  const strip = use(WrapContext);
  // Four cells that do not fit on one line form two lines of two.
  const onLayout = across === 4 ? strip?.onItemLayout : undefined;
  const columnCount = strip?.isWrapped ? 2 : across;
  // Wide cells are equal, so that their rules align between lines. Narrow ones share spare width.
  const maxEqualColumnCount = useIsNarrow() ? 2 : 3;
  const totalPercent = columnCount <= maxEqualColumnCount ? 99.9 : 88;
  const minWidth = `${totalPercent / columnCount}%` as const;
  const style = [useStyles().cell, { minWidth }];
  return onPress ? (
    <Tappable onPress={onPress} aria-label={spoken} onLayout={onLayout} style={style}>
      {children}
    </Tappable>
  ) : (
    <View accessible onLayout={onLayout} style={style}>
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
