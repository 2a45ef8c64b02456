import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { currentMinBid, priceSteps } from '../../domain/priceSteps';
import { withoutLastRound, withoutNotice } from '../../domain/rounds';
import { clearNotice, undoFailedRound } from '../../state/propertyActions';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet, type Question } from '../ui/ConfirmSheet';
import { IconRow } from '../ui/IconRow';
import { StepRow } from './StepRow';

export function PriceStepsCard({ property }: { property: Property }): ReactNode {
  const { t, money } = useWords();
  const { notebook } = useRuntime();
  const [question, ask] = useState<Omit<Question, 'onCancel'> | null>(null);

  const askToUndo = (): void =>
    ask({
      title: t('steps.undoTitle'),
      body: t('steps.undoBody', { amount: money(currentMinBid(withoutLastRound(property))) }),
      confirmLabel: t('steps.undoConfirm'),
      onConfirm: () => undoFailedRound(notebook, property.id),
    });

  const askToClear = (round: number): void =>
    ask({
      title: t('steps.clearTitle'),
      body: t('steps.clearBody', { amount: money(currentMinBid(withoutNotice(property, round))) }),
      confirmLabel: t('price.clearNotice'),
      onConfirm: () => clearNotice(notebook, property.id, round),
    });

  return (
    <Card style={styles.card}>
      <IconRow
        icon="trending-down"
        title={t('steps.title')}
        note={t('steps.note', { rate: property.dropRatePct })}
      />
      <View>
        {priceSteps(property).map((step) => (
          <StepRow
            key={step.round}
            property={property}
            step={step}
            onClearNotice={() => askToClear(step.round)}
          />
        ))}
        {property.failedRounds > 0 && (
          <Button
            variant="link"
            icon="arrow-undo-outline"
            label={t('steps.undo')}
            onPress={askToUndo}
          />
        )}
      </View>
      {question && (
        <ConfirmSheet
          {...question}
          onCancel={() => ask(null)}
          onConfirm={() => {
            ask(null);
            question.onConfirm();
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.sm, gap: spacing.sm } });
