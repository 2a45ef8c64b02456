import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fittingSize } from '../../theme';
import { AppText, type AppTextProps } from './AppText';

export type FigureProps = AppTextProps & {
  /** The width it may take. A longer figure is set smaller, never cut or wrapped. */
  room?: number;
};

export function Figure({ room, variant = 'body', style, ...rest }: FigureProps): ReactNode {
  const fontSize =
    typeof rest.children === 'string' ? fittingSize(rest.children, variant, room) : undefined;
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.figure, !!fontSize && { fontSize }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
