import { createStore, type StoreApi } from 'zustand/vanilla';
import { RANGES } from '../domain/limits';
import type { ScenarioFigures } from '../domain/model';
import { resaleParts, type ResalePart } from '../domain/resaleParts';
import { computeRoi, type RoiResult } from '../domain/roi';
import { bidCeiling, breakEvenResale } from '../domain/roiTargets';
import type { Translate } from '../i18n';
import { groupDigits } from '../utils/numberText';
import { amountRule, countRule, decimalRule, type FieldRule } from './fields';
import { readField } from './readForm';

export type ScenarioField = keyof ScenarioFigures;

export type Outcome = RoiResult & {
  figures: ScenarioFigures;
  ceiling: number | null;
  breakEven: number | null;
  parts: Record<ResalePart, number>;
};

export type DraftState = {
  /** The last good value of each field. */
  figures: ScenarioFigures;
  /** What was typed, for the fields that were last set by typing. */
  typed: Partial<Record<ScenarioField, { text: string; error?: string; summons?: number }>>;
  /** Null while any field is in error. */
  outcome: Outcome | null;
};

/** The calculator's unsaved figures, outside React so that a move redraws only what it changes. */
export type ScenarioDraft = {
  store: StoreApi<DraftState>;
  type(field: ScenarioField, text: string): void;
  set(figures: Partial<ScenarioFigures>): void;
  /** Saves, or summons the first field in error. */
  submit(save: (figures: ScenarioFigures) => void): void;
};

export const FIELD_UNITS = {
  winningBid: 'amount',
  ltvPct: 'percent',
  ratePct: 'percent',
  holdingMonths: 'months',
  repairCost: 'amount',
  resalePrice: 'amount',
  acqTaxPct: 'percent',
  cgtPct: 'percent',
  otherCosts: 'amount',
  targetRoiPct: 'percent',
} as const satisfies Record<ScenarioField, string>;

const FIELDS = Object.keys(FIELD_UNITS) as ScenarioField[];

export function fieldText({ figures, typed }: DraftState, field: ScenarioField): string {
  return (
    typed[field]?.text ?? (FIELD_UNITS[field] === 'amount' ? groupDigits : String)(figures[field])
  );
}

function firstInvalidField(typed: DraftState['typed']): ScenarioField | undefined {
  return FIELDS.find((field) => typed[field]?.error);
}

export function differsFrom({ outcome }: DraftState, saved: ScenarioFigures): boolean {
  return FIELDS.some((field) => outcome?.figures[field] !== saved[field]);
}

function evaluate(figures: ScenarioFigures, typed: DraftState['typed']): DraftState {
  if (firstInvalidField(typed)) return { figures, typed, outcome: null };
  const result = computeRoi(figures);
  const ceiling = bidCeiling(figures, figures.targetRoiPct);
  const breakEven = breakEvenResale(figures);
  return {
    figures,
    typed,
    outcome: { ...result, figures, ceiling, breakEven, parts: resaleParts(figures, result) },
  };
}

export function createScenarioDraft(t: Translate, start: ScenarioFigures): ScenarioDraft {
  const amount = amountRule(t);
  const tax = decimalRule(t, RANGES.taxPct);
  const rules: Record<ScenarioField, FieldRule<number>> = {
    winningBid: amount,
    ltvPct: decimalRule(t, RANGES.ltvPct),
    ratePct: decimalRule(t, RANGES.ratePct),
    holdingMonths: countRule(t, RANGES.holdingMonths),
    repairCost: amount,
    resalePrice: amount,
    acqTaxPct: tax,
    cgtPct: tax,
    otherCosts: amount,
    targetRoiPct: decimalRule(t, RANGES.targetRoiPct),
  };
  const store = createStore(() => evaluate(start, {}));
  return {
    store,
    type(field, text) {
      const { figures, typed } = store.getState();
      const { value = figures[field], error } = readField(rules[field], text);
      store.setState(
        evaluate({ ...figures, [field]: value }, { ...typed, [field]: { text, error } }),
      );
    },
    set(change) {
      const { figures, typed } = store.getState();
      const stillTyped = Object.entries(typed).filter(([field]) => !(field in change));
      store.setState(evaluate({ ...figures, ...change }, Object.fromEntries(stillTyped)));
    },
    submit(save) {
      const { figures, typed } = store.getState();
      const field = firstInvalidField(typed);
      if (!field) return save(figures);
      const summons = (typed[field]?.summons ?? 0) + 1;
      store.setState({ typed: { ...typed, [field]: { ...typed[field], summons } } });
    },
  };
}
