import { useDeferredValue, type ComponentType, type ReactNode } from 'react';
import { useDraft } from '../../context/CalculatorContext';
import type { Outcome } from '../../forms/scenarioDraft';

export type DrawingProps = { outcome: Outcome };

/** Redraws a memoized picture after the figures are on screen. */
export function Trailing({ Drawing }: { Drawing: ComponentType<DrawingProps> }): ReactNode {
  const outcome = useDeferredValue(useDraft((state) => state.outcome));
  return outcome && <Drawing outcome={outcome} />;
}
