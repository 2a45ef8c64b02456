import type { ReactNode } from 'react';
import { Field, type FieldProps } from '../ui/Field';

export function PercentField(field: FieldProps): ReactNode {
  return <Field inputMode="decimal" suffix=" %" {...field} />;
}
