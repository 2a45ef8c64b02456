import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { textWidth, typography } from '../../theme';
import { AppText, type AppTextProps } from './AppText';

export type FigureProps = AppTextProps & {
  children: string;
  /** The width it may take. A longer figure is set smaller, never cut or wrapped. */
  room?: number;
};

export function Figure({
  children,
  room,
  variant = 'body',
  style,
  ...rest
}: FigureProps): ReactNode {
  const scale = room ? room / textWidth(children, variant) : 1;
  const smaller = scale < 1 && { fontSize: Math.floor(typography[variant].fontSize * scale) };
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.figure, smaller, style]}
      {...rest}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
