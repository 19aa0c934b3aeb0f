import { useState } from 'react';

import type { IconName } from '@/constants/iconPaths';

import type { ChoiceProps } from './Chip';
import { ChoiceSheet } from './ChoiceSheet';
import { FieldButton } from './FieldButton';

interface SelectFieldProps<Value> extends ChoiceProps<Value> {
  value: NoInfer<Value>;
  icon?: IconName;
}

/** A form field for one choice from a short list. */
export function SelectField<Value>({ icon, ...choice }: SelectFieldProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={choice.label}
        icon={icon}
        value={choice.labelOf(choice.value)}
        isEmpty={choice.value === null}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
