import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { Quantity } from '@/domain/units/quantities';
import { useFormat } from '@/hooks/useFormat';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Gives the field its unit and a keypad for numbers. */
  quantity?: Quantity;
}

/** A text field bound to a form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  quantity,
  ...rest
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const format = useFormat();
  const unit = quantity && format.entryUnit(quantity);
  // The decimal pad has no minus sign, and no letters for "7 lb 4 oz".
  const keypad = quantity === 'tempC' || unit === 'lb' ? 'numbers-and-punctuation' : 'decimal-pad';
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      suffix={unit}
      keyboardType={quantity && keypad}
      {...rest}
    />
  );
}
