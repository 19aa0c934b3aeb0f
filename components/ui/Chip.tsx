import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/iconPaths';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  chosen?: boolean;
  icon?: IconName;
  /** `menu` opens a list of choices, `toggle` is on or off, and `radio` is one of a set. */
  kind?: 'button' | 'menu' | 'toggle' | 'radio';
}

const ROLES = { button: 'button', menu: 'button', toggle: 'checkbox', radio: 'radio' } as const;

export function Chip({ label, onPress, chosen = false, icon, kind = 'button' }: ChipProps) {
  const styles = useStyles();
  const tone = chosen ? 'onAccent' : 'text';
  const mark = kind === 'toggle' && chosen ? 'check' : icon;
  return (
    <Tappable
      role={ROLES[kind]}
      aria-checked={ROLES[kind] === 'button' ? undefined : chosen}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        {mark && <Icon name={mark} size={16} tone={tone} />}
        <Text variant="smallStrong" tone={tone}>
          {label}
        </Text>
        {kind === 'menu' && <Icon name="chevron-down" size={16} tone={tone} />}
      </View>
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

export interface ChoiceProps<Value> {
  /** Names the set of choices. */
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: NoInfer<Value> | null;
  onChange: (option: Value) => unknown;
}

export function ChipChoice<Value extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().row}>
      {options.map((option) => (
        <Chip
          key={option}
          kind="radio"
          label={labelOf(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // The touch target is taller than the chip, and the row's margin takes the difference back.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
  target: { paddingVertical: 4, maxWidth: '100%' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  chosen: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
