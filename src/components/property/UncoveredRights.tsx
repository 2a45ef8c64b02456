import type { ReactNode } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { coveringCosts, needsRecheck, scenarioFloors } from '../../domain/scenario';
import { coverAssumedRights } from '../../state/propertyActions';
import { Banner } from '../ui/Banner';

export function UncoveredRights({ property }: { property: Property }): ReactNode {
  const { t, money } = useWords();
  const { notebook } = useRuntime();
  if (!needsRecheck(property)) return null;
  return (
    <Banner
      text={t('roi.uncovered', { amount: money(coveringCosts(scenarioFloors(property))) })}
      action={{ label: t('roi.cover'), onPress: () => coverAssumedRights(notebook, property.id) }}
    />
  );
}
