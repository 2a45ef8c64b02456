import { useStore } from 'zustand';
import type { Property } from '../domain/model';
import type { ScenarioFloors } from '../domain/scenario';
import type { DraftState, ScenarioDraft } from '../forms/scenarioDraft';
import { requiredContext } from './requiredContext';

type Calculator = { property: Property; floors: ScenarioFloors; draft: ScenarioDraft };

export const [CalculatorContext, useCalculator] = requiredContext<Calculator>('The calculator');

export function useDraft<T>(select: (state: DraftState) => T): T {
  return useStore(useCalculator().draft.store, select);
}
