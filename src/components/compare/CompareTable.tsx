import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import { bestInRow, COMPARISON_ROWS, type Column } from '../../domain/comparison';
import { layout, motion, spacing, textWidth } from '../../theme';
import { TypeTag } from '../property/TypeTag';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { CompareCell } from './CompareCell';

const LEAST_COLUMN_WIDTH = 104;

export function CompareTable({ columns }: { columns: readonly Column[] }): ReactNode {
  const { t, money } = useWords();
  const frame = useFrame();
  const { fontScale } = useWindowDimensions();
  const [scrolled] = useState(() => new Animated.Value(0));
  const widest = Math.max(
    LEAST_COLUMN_WIDTH,
    ...columns.map(
      ({ property }) => textWidth(money(property.appraisedValue), 'label') + spacing.sm,
    ),
  );
  const width = Math.max(
    frame.column - 2,
    columns.length * (widest * fontScale + spacing.xs) + 2 * spacing.sm,
  );

  return (
    <Card variant="rows" style={styles.card}>
      <Animated.ScrollView
        horizontal
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
          useNativeDriver: motion.useNativeDriver,
        })}
        testID="compare-table"
      >
        <View style={[styles.table, { width }]}>
          <View style={styles.cells}>
            {columns.map(({ property }) => (
              <View key={property.id} accessible style={[layout.fill, styles.head]}>
                <TypeTag type={property.type} />
                <AppText variant="label" numberOfLines={3} style={layout.centeredText}>
                  {property.address}
                </AppText>
                <AppText
                  variant="caption"
                  color="secondary"
                  numberOfLines={2}
                  style={layout.centeredText}
                >
                  {property.caseNumber}
                </AppText>
              </View>
            ))}
          </View>
          {COMPARISON_ROWS.map((row) => {
            const best = bestInRow(columns, row);
            return (
              <View key={row} testID="compare-row">
                <Divider />
                {/* Moves with the scroll, so it stays in view. */}
                <Animated.View style={[styles.label, { transform: [{ translateX: scrolled }] }]}>
                  <AppText variant="tag" color="secondary" role="heading" aria-level={2}>
                    {t(`compare.row.${row}`)}
                  </AppText>
                </Animated.View>
                <View style={styles.cells}>
                  {columns.map((column, index) => (
                    <CompareCell
                      key={column.property.id}
                      column={column}
                      row={row}
                      best={!!best[index]}
                    />
                  ))}
                </View>
              </View>
            );
          })}
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  table: { paddingHorizontal: spacing.sm },
  cells: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  head: { alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
  label: { alignSelf: 'flex-start', paddingTop: spacing.sm, paddingLeft: spacing.xs },
});
