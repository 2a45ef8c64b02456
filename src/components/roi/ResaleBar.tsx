import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { RESALE_COSTS, type ResalePart } from '../../domain/resaleParts';
import { colors, layout, radius, type ColorName } from '../../theme';
import { AppText } from '../ui/AppText';
import type { DrawingProps } from './Trailing';

export const PART_COLORS: Record<ResalePart, ColorName> = {
  bid: 'navy',
  acqTax: 'officetel',
  upkeep: 'muted',
  interest: 'star',
  cgt: 'retail',
  profit: 'action',
};

type Segment = { color: ColorName; amount: number };

function Bar({ segments }: { segments: Segment[] }): ReactNode {
  const total = segments.reduce((sum, { amount }) => sum + amount, 0);
  return (
    <View style={styles.bar}>
      {segments.map(
        ({ color, amount }) =>
          amount > 0 && (
            <View
              key={color}
              style={[
                styles.segment,
                { flexGrow: (100 * amount) / total, backgroundColor: colors[color] },
              ]}
            />
          ),
      )}
    </View>
  );
}

/** A loss gets a second bar on the same scale: the resale price, and how far it falls short. */
export const ResaleBar = memo(function ResaleBar({
  outcome: { parts, figures },
}: DrawingProps): ReactNode {
  const { t } = useWords();
  const whole = (
    <Bar
      segments={[...RESALE_COSTS, 'profit' as const].map((part) => ({
        color: PART_COLORS[part],
        amount: parts[part],
      }))}
    />
  );
  if (parts.profit >= 0) return whole;
  return (
    <View style={layout.tightStack} testID="loss-bars">
      <AppText variant="caption" color="secondary">
        {t('resale.allCosts')}
      </AppText>
      {whole}
      <Bar
        segments={[
          { color: 'fieldBorder', amount: figures.resalePrice },
          { color: 'danger', amount: -parts.profit },
        ]}
      />
      <View style={layout.spread}>
        <AppText variant="caption" color="secondary">
          {t('roi.field.resalePrice')}
        </AppText>
        <AppText variant="tag" color="danger">
          {t('resale.loss')}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 18,
    gap: 2,
    borderRadius: 2 * radius.bar,
    overflow: 'hidden',
  },
  segment: { flexBasis: 0, minWidth: 2 },
});
