import { View } from 'react-native';

import { SMALL_RADIUS, TOUCH } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Tappable } from './Tappable';
import { Text } from './Text';

export interface GridOption<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
  isDisabled?: boolean;
  isOutlined?: boolean;
}

interface OptionGridProps<Value> {
  label: string;
  columnCount: number;
  /** `null` leaves a cell empty. */
  options: readonly (GridOption<Value> | null)[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice from a grid of short labels, such as days or hours. */
export function OptionGrid<Value>({
  label,
  columnCount,
  options,
  value,
  onChange,
}: OptionGridProps<Value>) {
  const styles = useStyles();
  // Rounded down, so that floating-point error never wraps the last column.
  const cellSize = {
    width: `${Math.floor(10_000 / columnCount) / 100}%`,
    minHeight: TOUCH,
  } as const;

  function renderOption(option: GridOption<Value> | null, index: number) {
    if (!option) return <View key={index} style={cellSize} />;
    const isSelected = option.value === value;
    return (
      <Tappable
        key={index}
        role="radio"
        aria-checked={isSelected}
        aria-label={option.spokenLabel}
        disabled={option.isDisabled}
        onPress={() => onChange(option.value)}
        style={[
          styles.cell,
          cellSize,
          option.isOutlined && styles.outlined,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant={option.isDisabled ? 'body' : 'strong'}
          tone={isSelected ? 'onAccent' : 'text'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {option.label}
        </Text>
      </Tappable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(renderOption)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: SMALL_RADIUS },
  outlined: { borderWidth: 1, borderColor: palette.accent },
  selected: { backgroundColor: palette.accent },
}));
