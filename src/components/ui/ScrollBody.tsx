import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, spacing } from '../../theme';

/** Scrolls a view inside the nearest body to the top. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function ScrollBody({ children, style }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - spacing.xl), animated: false }),
    );
  }, []);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View
        ref={content}
        collapsable={false}
        style={[layout.column, styles.grow, styles.content, style]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
