import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput, TextInputChangeEvent } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { parseAmount } from '../../utils/amountText';
import { groupDigits, labelFollowsNumber } from '../../utils/numberText';
import { Field, type FieldProps } from '../ui/Field';
import { caretAfter, placeCaret } from './caret';
import { isPaste, maskAmount } from './masks';

export function AmountField({
  value,
  onChangeText,
  onSettle,
  hint,
  ...field
}: FieldProps): ReactNode {
  const { currencyLabel, inWords } = useWords();
  const input = useRef<TextInput>(null);
  const [caret, setCaret] = useState<{ at: number }>();
  useLayoutEffect(() => {
    if (caret && input.current) placeCaret(input.current, caret.at);
  }, [caret]);

  function settle(text: string): void {
    const amount = parseAmount(text);
    const tidy = amount.ok ? groupDigits(amount.value) : text;
    if (tidy !== value) onChangeText(tidy);
    onSettle?.();
  }

  function change(event: TextInputChangeEvent): void {
    const entered = event.nativeEvent.text;
    if (isPaste(value, entered)) return settle(entered);
    const masked = maskAmount(value, entered, caretAfter(event));
    onChangeText(masked.text);
    if (masked.text !== entered && masked.caret < masked.text.length)
      setCaret({ at: masked.caret });
  }

  function readBack(): string | undefined {
    const amount = parseAmount(value);
    return amount.ok ? [inWords(amount.value), hint].filter(Boolean).join(' · ') : hint;
  }

  return (
    <Field
      inputRef={input}
      inputMode="numeric"
      value={value}
      onChange={change}
      onSettle={() => settle(value)}
      hint={field.look === 'figure' ? undefined : readBack()}
      {...{ [labelFollowsNumber(currencyLabel) ? 'suffix' : 'prefix']: currencyLabel }}
      {...field}
    />
  );
}
