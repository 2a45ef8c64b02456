import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, shadows, spacing } from '../../theme';
import { SaveFailure } from './SaveFailure';

type Props = { header: ReactNode; footer?: ReactNode; children: ReactNode };

export function Screen({ header, footer, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    // Android is edge-to-edge, so it too needs the padding. The keyboard covers the home bar's inset.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      {header}
      <View style={layout.fill}>{children}</View>
      <SaveFailure />
      <View style={[!!footer && styles.bar, { paddingBottom: bottom }]}>
        {!!footer && <View style={[layout.column, layout.row, styles.actions]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
  actions: { paddingVertical: spacing.md },
});
