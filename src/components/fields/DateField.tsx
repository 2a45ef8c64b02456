import type { ReactNode } from 'react';
import { useWords } from '../../context/WordsContext';
import { parseDateText } from '../../utils/dateText';
import { Field, type FieldProps } from '../ui/Field';
import { DATE_MASK, isPaste, maskTyped } from './masks';

type Props = FieldProps & {
  /** Takes a time that was entered along with the date. */
  onTime?: (time: string) => void;
};

export function DateField({ value, onChangeText, onSettle, onTime, ...field }: Props): ReactNode {
  const { t } = useWords();

  function settle(text: string): void {
    const parsed = parseDateText(text);
    onChangeText(parsed.ok ? parsed.date : text);
    if (parsed.ok && parsed.time) onTime?.(parsed.time);
    onSettle?.();
  }

  return (
    <Field
      inputMode="numeric"
      placeholder={t('input.datePlaceholder')}
      value={value}
      onChangeText={(text) =>
        isPaste(value, text) ? settle(text) : onChangeText(maskTyped(value, text, DATE_MASK))
      }
      onSettle={() => settle(value)}
      {...field}
    />
  );
}
