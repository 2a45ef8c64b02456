import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCalculator } from '../../context/CalculatorContext';
import { useWords } from '../../context/WordsContext';
import { SLIDER_FIELDS, sliderStops, type SliderField } from '../../domain/sliderStops';
import { useProFeature } from '../../hooks/useProFeature';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import type { Readout } from './LiveFigure';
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

  const breakEven: Readout = {
    pick: (outcome) => outcome.breakEven ?? Infinity,
    format: (price) =>
      price < Infinity ? t('roi.breakEven', { amount: money(price) }) : t('roi.noBreakEven'),
  };

  const explanations: Record<SliderField, Readout> = {
    winningBid: { pick: ({ figures }) => figures.winningBid, format: ofAppraisal },
    ltvPct: { pick: ({ loan }) => loan, format: (loan) => t('roi.loan', { amount: money(loan) }) },
    ratePct: {
      pick: ({ interest, figures }) => interest / figures.holdingMonths,
      format: (monthly) => t('roi.monthly', { amount: money(monthly) }),
    },
    holdingMonths: { pick: ({ figures }) => figures.holdingMonths, format: period },
    repairCost: {
      pick: ({ figures }) => figures.repairCost,
      format: (cost) => (cost ? inWords(cost) : t('roi.noRepair')),
    },
    resalePrice: unlocked
      ? breakEven
      : { pick: ({ figures }) => figures.resalePrice, format: ofAppraisal },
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
