import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, spacing } from '../../theme';

type Props = ViewProps & {
  /** `rows` suits children that bring their own height, such as menu rows. */
  variant?: 'padded' | 'rows';
};

export function Card({ variant = 'padded', style, ...rest }: Props): ReactNode {
  return <View style={[styles.card, styles[variant], style]} {...rest} />;
}

/** A washed patch inside a card, for the figure that the card is about. */
export function Highlight({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.highlight, style]} {...rest} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { paddingVertical: spacing.lg, gap: spacing.md },
  rows: { paddingVertical: spacing.xs },
  highlight: {
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.actionWash,
  },
  divider: { height: 1, backgroundColor: colors.line },
});
