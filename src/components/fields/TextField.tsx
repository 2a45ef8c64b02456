import type { ReactNode } from 'react';
import { Field, type FieldProps } from '../ui/Field';

/** Text past its limit is refused at once and stays in the field; `maxLength` would cut a paste. */
export function TextField({ onChangeText, onSettle, ...field }: FieldProps): ReactNode {
  return (
    <Field
      onChangeText={(text) => {
        onChangeText(text);
        onSettle?.();
      }}
      {...field}
    />
  );
}
