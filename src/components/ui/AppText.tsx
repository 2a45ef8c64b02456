import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../../theme';

export type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName };

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...rest
}: AppTextProps): ReactNode {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[variants[variant], inks[color], style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
