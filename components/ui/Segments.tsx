import { View } from 'react-native';

import { RADIUS, SMALL_RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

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
  // The bar wraps between these halves, which keeps two rows balanced.
  const middleIndex = Math.ceil(options.length / 2);
  const halves = [options.slice(0, middleIndex), options.slice(middleIndex)];

  const renderOption = (option: Value) => (
    <Tappable
      key={option}
      role="tab"
      aria-selected={option === value}
      onPress={() => onChange(option)}
      style={styles.target}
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
      {halves.map((half, index) => (
        <View key={index} style={[styles.half, { flexGrow: half.length }]}>
          {half.map(renderOption)}
        </View>
      ))}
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
  half: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  target: { flexGrow: 1, maxWidth: '100%', paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: SMALL_RADIUS,
  },
  chosen: { backgroundColor: palette.accent },
}));
