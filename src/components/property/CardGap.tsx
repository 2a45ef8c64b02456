import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** A separator and not a `gap`, which a virtualized list leaves out of its sums. */
export function CardGap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: spacing.md } });
