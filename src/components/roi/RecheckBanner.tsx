import type { ReactNode } from 'react';
import { useWords } from '../../context/WordsContext';
import { coveringCosts, type ScenarioFloors } from '../../domain/scenario';
import { Banner } from '../ui/Banner';

type Props = { floors: ScenarioFloors; onCover: (otherCosts: number) => void };

export function RecheckBanner({ floors, onCover }: Props): ReactNode {
  const { t, money } = useWords();
  const otherCosts = coveringCosts(floors);
  return (
    <Banner
      text={t('roi.uncovered', { amount: money(otherCosts) })}
      action={{ label: t('roi.cover'), onPress: () => onCover(otherCosts) }}
    />
  );
}
