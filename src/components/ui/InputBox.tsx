import { memo, useMemo, useState, type ReactNode, type RefObject } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useWords } from '../../context/WordsContext';
import {
  colors,
  radius,
  sizes,
  spacing,
  textWidth,
  typography,
  type TextVariant,
} from '../../theme';
import { AppText } from './AppText';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  label: string;
  value: string;
  inputRef: RefObject<TextInput | null>;
  invalid?: boolean;
  /** A figure is bold and sits at the end of its box, and a count in the middle. */
  look?: 'plain' | 'figure' | 'count';
  prefix?: string;
  suffix?: string;
  before?: ReactNode;
  after?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const MAX_FONT_SCALE = 1.3;

const Unit = memo(function Unit({
  text,
  variant,
}: {
  text: string;
  variant: TextVariant;
}): ReactNode {
  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.unit}
      aria-hidden
    >
      {text}
    </AppText>
  );
});

export function InputBox({
  label,
  inputRef,
  invalid,
  look = 'plain',
  prefix,
  suffix,
  before,
  after,
  style,
  onBlur,
  ...input
}: InputBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const { t } = useWords();
  const doneLabel = useMemo(() => t('common.done'), [t]);
  const { fontScale } = useWindowDimensions();
  const variant = look === 'plain' ? 'input' : 'strong';
  // An input as wide as its text keeps the unit beside the number.
  const hugs = !!input.value && (look === 'figure' ? !!prefix : !!suffix);
  const hugging = hugs && {
    width: textWidth(input.value, variant) * Math.min(fontScale, MAX_FONT_SCALE) + 2,
  };

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.box,
        boxes[look],
        !!after && styles.flushEnd,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    >
      {before}
      {!!prefix && !!input.value && <Unit text={prefix} variant={variant} />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        returnKeyType={input.multiline ? undefined : 'done'}
        // iOS number pads have no Done key of their own.
        inputAccessoryViewButtonLabel={doneLabel}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputs[look],
          !!input.inputMode && styles.tabular,
          input.multiline && styles.multiline,
          hugging || styles.filling,
        ]}
        {...input}
      />
      {!!suffix && !!input.value && <Unit text={suffix} variant={variant} />}
      {after}
    </Pressable>
  );
}

const boxes = StyleSheet.create({
  plain: { minHeight: sizes.field },
  figure: { justifyContent: 'flex-end' },
  count: { minHeight: sizes.field, paddingLeft: 0 },
});

// No line height: iOS would set the text low in its box.
const inputs = StyleSheet.create({
  plain: { fontFamily: typography.input.fontFamily },
  figure: { fontFamily: typography.strong.fontFamily, textAlign: 'right' },
  count: { fontFamily: typography.strong.fontFamily, textAlign: 'center' },
});

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  flushEnd: { paddingRight: 0 },
  focused: { borderColor: colors.action, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger, backgroundColor: colors.card },
  input: {
    flexShrink: 1,
    minWidth: 0,
    minHeight: sizes.touch - 2,
    padding: 0,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { paddingTop: 2 },
  filling: { flexGrow: 1, width: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  multiline: {
    minHeight: 88,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
