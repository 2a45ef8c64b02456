import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useCalculator, useDraft } from '../../context/CalculatorContext';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { rateAdvice, TYPICAL_RATES, type RateAdvice } from '../../domain/typicalRates';
import type { DraftState } from '../../forms/scenarioDraft';
import { colors, layout, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { TypicalRatesSheet } from './TypicalRatesSheet';

/** Always there and always one height, so that advice never moves a slider under a finger. */
export function RateAdviceLine({ height }: { height: number }): ReactNode {
  const { t } = useWords();
  const { property, draft } = useCalculator();
  const defaultCgtPct = useNotebookState((state) => state.settings.defaultCgtPct);
  const [tableOpen, setTableOpen] = useState(false);

  const adviceFor = ({ outcome }: DraftState): RateAdvice[] =>
    outcome ? rateAdvice(property.type, outcome.figures, defaultCgtPct) : [];
  const describe = ({ basis, pct, homePct }: RateAdvice): string =>
    homePct ? t('rates.advice.officetel', { pct, homePct }) : t(`rates.advice.${basis}`, { pct });
  const first = useDraft(useShallow((state) => adviceFor(state)[0]));
  const second = useDraft(useShallow((state) => adviceFor(state)[1]));
  const advice = [first, second].filter((each) => each !== undefined);
  const rates = advice.map(describe).join(', ');
  const take = (): void =>
    draft.set(Object.fromEntries(advice.map(({ field, pct }) => [field, pct])));

  return (
    <View style={[styles.line, { height }, !!rates && styles.advising]} testID="rate-advice">
      <Tappable onPress={() => setTableOpen(true)} style={[layout.row, layout.fill]}>
        <Icon name={rates ? 'warning' : 'list'} size={16} color={rates ? 'review' : 'action'} />
        <AppText
          variant="caption"
          color={rates ? 'text' : 'secondary'}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={layout.fill}
        >
          {t(rates ? 'rates.differ' : 'rates.link', { year: TYPICAL_RATES.year, rates })}
        </AppText>
      </Tappable>
      {!!rates && (
        <Button
          variant="quiet"
          color="review"
          label={t('rates.use')}
          aria-label={t('rates.useLabel')}
          onPress={take}
        />
      )}
      {tableOpen && <TypicalRatesSheet onClose={() => setTableOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  advising: { borderColor: colors.gold, backgroundColor: colors.reviewWash },
});
