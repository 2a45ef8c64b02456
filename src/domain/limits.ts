export type Range = { readonly min: number; readonly max: number };

export const MAX_AMOUNT = 10_000_000_000_000;
export const MAX_RIGHTS = 100;
export const MAX_OWN_ITEMS = 30;

/** In characters. Together these keep a stored page inside what Android can read back. */
export const MAX_LENGTH = {
  line: 200,
  memo: 5000,
  holder: 100,
  itemLabel: 100,
  itemNote: 500,
  currencyLabel: 4,
} as const;

export const RANGES = {
  amount: { min: 0, max: MAX_AMOUNT },
  dropRatePct: { min: 0, max: 50 },
  failedRounds: { min: 0, max: 20 },
  depositRatePct: { min: 0, max: 100 },
  ltvPct: { min: 0, max: 90 },
  ratePct: { min: 0, max: 20 },
  holdingMonths: { min: 1, max: 120 },
  taxPct: { min: 0, max: 100 },
  targetRoiPct: { min: 0, max: 999 },
} as const satisfies Record<string, Range>;
