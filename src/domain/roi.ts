import type { RoiInputs } from './model';

export type RoiResult = {
  loan: number;
  acqTax: number;
  interest: number;
  equity: number;
  gross: number;
  cgt: number;
  net: number;
  /** A fraction; null when there is no equity to earn a return on. */
  roi: number | null;
  /** A fraction; null when the whole equity or more is lost. */
  annualized: number | null;
};

// 1.1 has no exact binary form, but 1,100,000 millionths has, so round figures stay exact.
function percentOf(amount: number, pct: number): number {
  return pct === 100 ? amount : (amount * Math.round(pct * 1e6)) / 1e8;
}

export function computeRoi(inputs: RoiInputs): RoiResult {
  const { winningBid, repairCost, otherCosts, holdingMonths } = inputs;
  const loan = percentOf(winningBid, inputs.ltvPct);
  const acqTax = percentOf(winningBid, inputs.acqTaxPct);
  const interest = percentOf(loan * holdingMonths, inputs.ratePct) / 12;
  const equity = winningBid - loan + acqTax + repairCost + otherCosts;
  const gain = inputs.resalePrice - winningBid - acqTax - repairCost;
  const gross = gain - otherCosts - interest;
  const cgt = percentOf(Math.max(0, gain), inputs.cgtPct);
  const net = gross - cgt;
  const roi = equity > 0 ? net / equity : null;
  const annualized = roi !== null && roi > -1 ? (1 + roi) ** (12 / holdingMonths) - 1 : null;
  return { loan, acqTax, interest, equity, gross, cgt, net, roi, annualized };
}
