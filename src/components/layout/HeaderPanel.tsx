import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, layout, radius, spacing } from '../../theme';

export function HeaderPanel({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient {...gradients.header} style={[styles.panel, { paddingTop: top + spacing.lg }]}>
      <View style={[layout.column, layout.stack]}>{children}</View>
    </LinearGradient>
  );
}

/** Holds what a header has no room to keep pinned. */
export function DarkCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <LinearGradient {...gradients.header} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.navy,
  },
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.navy },
});
