import { useState } from 'react';

import type { IconName } from '@/constants/iconPaths';

import { Chip, type ChoiceProps } from './Chip';
import { ChoiceSheet } from './ChoiceSheet';
import { Row } from './Row';
import { Tag } from './Tag';

interface PickerProps<Value> extends ChoiceProps<Value> {
  value: NoInfer<Value>;
  /** A `filter` is a chip that shows the label while the first option, meaning "any", is chosen. */
  look: 'row' | 'tag' | 'filter';
  icon?: IconName;
}

/** Shows the present choice, and opens a sheet with the others. */
export function Picker<Value>({ look, icon, ...choice }: PickerProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const { label, options, value } = choice;
  const shown = choice.labelOf(value);
  const open = () => setOpen(true);
  const narrows = value !== options[0];
  return (
    <>
      {look === 'row' && <Row title={label} icon={icon} trailing={shown} onPress={open} />}
      {look === 'tag' && (
        <Tag label={shown} spoken={`${label}: ${shown}`} icon={icon} opens onPress={open} />
      )}
      {look === 'filter' && (
        <Chip
          kind="menu"
          label={narrows ? shown : label}
          chosen={narrows}
          icon={icon}
          onPress={open}
        />
      )}
      {isOpen && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
