import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, spacing } from '../../theme';

/** What a tile's padding and border take from its width. */
export const TILE_INSET = 2 * (spacing.md + 1);

export function GlassTile({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.tile, style]} {...rest} />;
}

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.tileLine,
    backgroundColor: colors.tile,
  },
});
