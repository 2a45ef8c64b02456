import { MAX_AMOUNT } from './limits';
import type { RoiInputs } from './model';
import { computeRoi } from './roi';

// Costs and tax can put the break-even far above the largest amount that can be entered.
const HIGHEST_RESALE = MAX_AMOUNT * 100;

/** The whole amount nearest `bad` that still passes, given that `good` passes and `bad` fails. */
function lastPassing(good: number, bad: number, passes: (amount: number) => boolean): number {
  while (Math.abs(bad - good) > 1) {
    const middle = Math.floor((good + bad) / 2);
    if (passes(middle)) good = middle;
    else bad = middle;
  }
  return good;
}

/** The highest bid that still makes the target, or null when none does. */
export function bidCeiling(inputs: RoiInputs, targetRoiPct: number): number | null {
  const trial = { ...inputs };
  const meetsTarget = (winningBid: number): boolean => {
    trial.winningBid = winningBid;
    const { roi } = computeRoi(trial);
    return roi !== null && roi >= targetRoiPct / 100;
  };
  return meetsTarget(1) ? lastPassing(1, MAX_AMOUNT + 1, meetsTarget) : null;
}

/** The lowest resale price that loses nothing after tax, or null when every price loses. */
export function breakEvenResale(inputs: RoiInputs): number | null {
  const trial = { ...inputs };
  const losesNothing = (resalePrice: number): boolean => {
    trial.resalePrice = resalePrice;
    return computeRoi(trial).net >= 0;
  };
  return losesNothing(HIGHEST_RESALE) ? lastPassing(HIGHEST_RESALE, -1, losesNothing) : null;
}
