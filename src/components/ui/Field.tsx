import { use, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { layout } from '../../theme';
import { AppText } from './AppText';
import { FieldNote } from './FieldNote';
import { InputBox, type InputBoxProps } from './InputBox';
import { RevealContext } from './ScrollBody';

/** How a form holds one of its fields. */
export type FieldBinding = {
  value: string;
  onChangeText: (text: string) => void;
  /** The entry is complete, by paste or by leaving the field, so its error may show. */
  onSettle?: () => void;
  error?: string;
  /** Each new number above zero scrolls to the field and focuses it. */
  summons?: number;
};

type Props = Omit<FieldBinding, 'onChangeText'> &
  Omit<InputBoxProps, 'inputRef' | 'invalid' | 'onBlur'> &
  Partial<Pick<InputBoxProps, 'inputRef'>> & { hint?: string };

export type FieldProps = Props & FieldBinding;

/** A labelled input with its error under it. The row around a figure shows those two itself. */
export function Field({
  error,
  hint,
  summons,
  onSettle,
  inputRef,
  style,
  ...input
}: Props): ReactNode {
  const reveal = use(RevealContext);
  const frame = useRef<View>(null);
  const ownRef = useRef<TextInput>(null);
  const ref = inputRef ?? ownRef;
  useEffect(() => {
    if (!summons || !frame.current) return;
    ref.current?.focus();
    reveal?.(frame.current);
  }, [summons, ref, reveal]);

  // iOS does not bring a multi-line input out from under the keyboard.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (ref.current?.isFocused() && frame.current) reveal?.(frame.current);
    });
    return () => shown.remove();
  }, [ref, reveal]);

  const labelled = input.look !== 'figure';
  return (
    <View ref={frame} collapsable={false} style={[layout.tightStack, style]}>
      {labelled && (
        <AppText variant="label" color="secondary">
          {input.label}
        </AppText>
      )}
      <InputBox inputRef={ref} invalid={!!error} onBlur={onSettle} {...input} />
      {labelled && <FieldNote error={error} hint={hint} />}
    </View>
  );
}
