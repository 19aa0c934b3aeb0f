import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  switch: ['toggle-switch-off-outline', 'toggle-switch'],
} as const;

interface ChoiceRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'leading'> {
  chosen: boolean;
  onPress: () => unknown;
  role?: keyof typeof MARKS;
}

export function ChoiceRow({ chosen, role = 'radio', ...row }: ChoiceRowProps) {
  const mark = (
    <Icon
      name={MARKS[role][chosen ? 1 : 0]}
      size={role === 'switch' ? 40 : 22}
      tone={chosen ? 'accent' : 'soft'}
    />
  );
  return <Row role={role} aria-checked={chosen} trailing={mark} {...row} />;
}
