import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Property } from '../../domain/model';
import { priceSteps } from '../../domain/priceSteps';
import { colors, radius, spacing } from '../../theme';

export const STAGE_COLORS = { failed: 'muted', current: 'action', ahead: 'line' } as const;
export const MINI_STEPS_WIDTH = 52;

const BARS = 5;
const HEIGHT = 38;

export function MiniSteps({ property }: { property: Property }): ReactNode {
  const steps = priceSteps(property).slice(-BARS);
  const highest = Math.max(1, ...steps.map((step) => step.minBid));
  return (
    <View style={styles.steps}>
      {steps.map(({ minBid, stage }, place) => (
        <View
          key={place}
          style={[
            styles.bar,
            { height: (HEIGHT * minBid) / highest, backgroundColor: colors[STAGE_COLORS[stage]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'flex-end', height: HEIGHT, gap: 3 },
  bar: { width: spacing.sm, minHeight: spacing.xs, borderRadius: radius.bar },
});
