import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCalculator } from '../../context/CalculatorContext';
import { useWords } from '../../context/WordsContext';
import { SLIDER_FIELDS, sliderStops, type SliderField } from '../../domain/sliderStops';
import { useProFeature } from '../../hooks/useProFeature';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import type { Show } from './LiveFigure';
import { SliderRow } from './SliderRow';

export function SlidersCard(): ReactNode {
  const { t, money, percent, inWords } = useWords();
  const { property, floors } = useCalculator();
  const { unlocked } = useProFeature('roi');
  const { appraisedValue } = property;
  const stops = useMemo(
    () => sliderStops(floors.minBid, appraisedValue),
    [floors.minBid, appraisedValue],
  );

  const ofAppraisal = (amount: number): string =>
    t('roi.ofAppraisal', { percent: percent(amount / appraisedValue) });

  function period(holdingMonths: number): string {
    const [years, months] = [Math.floor(holdingMonths / 12), holdingMonths % 12];
    return [years && t('roi.years', { count: years }), months && t('roi.months', { count: months })]
      .filter(Boolean)
      .join(' ');
  }

  const explanations: Record<SliderField, Show> = {
    winningBid: ({ figures }) => ofAppraisal(figures.winningBid),
    ltvPct: ({ loan }) => t('roi.loan', { amount: money(loan) }),
    ratePct: ({ interest, figures }) =>
      t('roi.monthly', { amount: money(interest / figures.holdingMonths) }),
    holdingMonths: ({ figures }) => period(figures.holdingMonths),
    repairCost: ({ figures }) =>
      figures.repairCost ? inWords(figures.repairCost) : t('roi.noRepair'),
    resalePrice({ figures, breakEven }) {
      if (!unlocked) return ofAppraisal(figures.resalePrice);
      return breakEven === null
        ? t('roi.noBreakEven')
        : t('roi.breakEven', { amount: money(breakEven) });
    },
  };

  return (
    <Card style={styles.card}>
      {SLIDER_FIELDS.map((field) => (
        <SliderRow key={field} field={field} stops={stops[field]} explain={explanations[field]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.sm } });
