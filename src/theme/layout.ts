import { StyleSheet } from 'react-native';
import { sizes, spacing } from './spacing';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  atEnd: { marginLeft: 'auto' },
  centeredText: { textAlign: 'center' },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  looseRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pair: { flexDirection: 'row', gap: spacing.sm },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
