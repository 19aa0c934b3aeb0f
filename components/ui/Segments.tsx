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
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === value && styles.chosen]}>
            <Text
              variant="smallStrong"
              tone={option === value ? 'onAccent' : 'soft'}
              align="center"
            >
              {labelOf(option)}
            </Text>
          </View>
        </Tappable>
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
  target: { flexGrow: 1, maxWidth: '100%', paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: SMALL_RADIUS,
  },
  chosen: { backgroundColor: palette.accent },
}));
