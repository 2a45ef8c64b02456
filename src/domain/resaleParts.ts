import { roundWhole } from '../utils/numberText';
import type { RoiInputs } from './model';
import type { RoiResult } from './roi';

export const RESALE_COSTS = ['bid', 'acqTax', 'upkeep', 'interest', 'cgt'] as const;

export type ResalePart = (typeof RESALE_COSTS)[number] | 'profit';

/** Whole amounts that add up to the resale price. A loss is a negative profit. */
export function resaleParts(inputs: RoiInputs, result: RoiResult): Record<ResalePart, number> {
  const parts = {
    bid: inputs.winningBid,
    acqTax: roundWhole(result.acqTax),
    upkeep: inputs.repairCost + inputs.otherCosts,
    interest: roundWhole(result.interest),
    cgt: roundWhole(result.cgt),
    profit: roundWhole(result.net),
  };
  // Rounding can leave a won over. It goes first to the interest, which shows nowhere else.
  const over = Object.values(parts).reduce((rest, part) => rest - part, inputs.resalePrice);
  const taker = (['interest', 'cgt', 'acqTax'] as const).find((part) => parts[part] > 1);
  parts[taker ?? 'profit'] += over;
  return parts;
}
