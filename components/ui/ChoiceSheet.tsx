import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './Chip';
import { ChoiceRow } from './ChoiceRow';
import { Panel } from './Panel';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  detailOf?: (option: Value) => string | undefined;
  footer?: ReactNode;
  onClose: () => void;
}

/** Picks one of a short list, then closes. */
export function ChoiceSheet<Value>({
  label,
  options,
  labelOf,
  detailOf,
  value,
  onChange,
  footer,
  onClose,
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet title={label} footer={footer} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        <Panel>
          {options.map((option, index) => (
            <ChoiceRow
              key={index}
              title={labelOf(option)}
              detail={detailOf?.(option)}
              chosen={option === value}
              onPress={() => {
                onClose();
                onChange(option);
              }}
            />
          ))}
        </Panel>
      </View>
    </Sheet>
  );
}
