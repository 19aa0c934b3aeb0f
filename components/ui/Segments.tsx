import { View } from 'react-native';

import { RADIUS, SMALL_RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useWrapDetection } from '@/hooks/useWrapDetection';

import type { ChoiceProps } from './Chip';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Switches between the views of one screen. */
export function Segments<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const { isWrapped, onItemLayout } = useWrapDetection();
  // Options that need a second row are spread evenly over both.
  const columnCount = Math.ceil(options.length / 2);
  const wrappedStyle = { minWidth: `${99.9 / columnCount}%` } as const;

  const renderOption = (option: Value) => (
    <Tappable
      key={option}
      role="tab"
      aria-selected={option === value}
      onPress={() => onChange(option)}
      onLayout={onItemLayout}
      style={[styles.target, isWrapped && wrappedStyle]}
    >
      <View style={[styles.segment, option === value && styles.chosen]}>
        <Text variant="smallStrong" tone={option === value ? 'onAccent' : 'soft'} align="center">
          {labelOf(option)}
        </Text>
      </View>
    </Tappable>
  );

  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map(renderOption)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 3,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  target: { flexGrow: 1, maxWidth: '100%', paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: SMALL_RADIUS,
  },
  chosen: { backgroundColor: palette.accent },
}));
