import type { ReactNode } from 'react';
import { useCalculator, useDraft } from '../../context/CalculatorContext';
import { useWords } from '../../context/WordsContext';
import { firstRoundWithin } from '../../domain/priceSteps';
import { higherBracketPct } from '../../domain/typicalRates';
import { Banner } from '../ui/Banner';

export function CeilingNotes(): ReactNode {
  const { t, money } = useWords();
  const { property, floors } = useCalculator();

  function reach(ceiling: number | null): string | null {
    if (ceiling === null) return t('ceiling.none');
    if (ceiling >= floors.minBid) return null;
    const later = firstRoundWithin(property, ceiling);
    return later
      ? t('ceiling.laterRound', { round: later.round, amount: money(later.minBid) })
      : t('ceiling.noRound');
  }

  const found = useDraft(({ outcome }) => outcome?.ceiling);
  const shortfall = found !== undefined && reach(found);
  const pct = useDraft(
    ({ outcome }) =>
      outcome?.ceiling && higherBracketPct(property.type, outcome.figures, outcome.ceiling),
  );
  return (
    <>
      {!!shortfall && <Banner text={shortfall} />}
      {!!pct && <Banner text={t('ceiling.higherBracket', { pct })} />}
    </>
  );
}
