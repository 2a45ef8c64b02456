import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, spacing, type ColorName } from '../../theme';

type Props = ViewProps & { share: number; color: ColorName; track?: ColorName };

export function Meter({ share, color, track = 'clear', style, ...rest }: Props): ReactNode {
  return (
    <View style={[styles.bar, { backgroundColor: colors[track] }, style]} {...rest}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.sm, borderRadius: radius.pill } });
