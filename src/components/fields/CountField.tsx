import type { ReactNode } from 'react';
import { useWords } from '../../context/WordsContext';
import type { Range } from '../../domain/limits';
import { parseDecimal } from '../../utils/decimalText';
import { Field, type FieldProps } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

export function CountField({ range, ...field }: FieldProps & { range: Range }): ReactNode {
  const { t } = useWords();
  const entered = parseDecimal(field.value);
  const count = entered.ok ? Math.round(entered.value) : range.min;
  const step = (by: number): void =>
    field.onChangeText(String(Math.max(range.min, Math.min(range.max, count + by))));
  return (
    <Field
      look="count"
      inputMode="numeric"
      selectTextOnFocus
      before={
        <IconButton
          icon="remove"
          label={t('input.fewer')}
          disabled={count <= range.min}
          onPress={() => step(-1)}
        />
      }
      after={
        <IconButton
          icon="add"
          label={t('input.more')}
          disabled={count >= range.max}
          onPress={() => step(1)}
        />
      }
      {...field}
    />
  );
}
