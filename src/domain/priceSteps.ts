import Decimal from 'big.js';
import { RANGES } from './limits';
import type { PropertyFacts, WallClock } from './model';

export type Pricing = Pick<
  PropertyFacts,
  'initialMinBid' | 'dropRatePct' | 'failedRounds' | 'rounds'
>;

export type RoundPrice = {
  round: number;
  minBid: number;
  source: 'notice' | 'calculated';
};

export type PriceStep = RoundPrice & {
  stage: 'failed' | 'current' | 'ahead';
  saleDate: WallClock | null;
};

const ROUNDS_AHEAD = 2;

export function calculatedMinBid(
  initialMinBid: number,
  dropRatePct: number,
  failedRounds: number,
): number {
  const kept = new Decimal(100).minus(dropRatePct).times('0.01');
  return kept.pow(failedRounds).times(initialMinBid).round(0, Decimal.roundHalfUp).toNumber();
}

export function priceAtRound(pricing: Pricing, round: number): RoundPrice {
  let start = pricing.initialMinBid;
  let noticeRound: number | null = null;
  for (const [index, { noticeMinBid }] of pricing.rounds.slice(0, round + 1).entries()) {
    if (noticeMinBid === null) continue;
    start = noticeMinBid;
    noticeRound = index;
  }
  const minBid = calculatedMinBid(start, pricing.dropRatePct, round - (noticeRound ?? 0));
  return { round, minBid, source: noticeRound === round ? 'notice' : 'calculated' };
}

export function currentMinBid(pricing: Pricing): number {
  return priceAtRound(pricing, pricing.failedRounds).minBid;
}

/** As a fraction of the appraisal. */
export function discountOf(minBid: number, appraisedValue: number): number {
  return (appraisedValue - minBid) / appraisedValue;
}

/** Rounded up, because a deposit one won short voids the bid. */
export function estimatedDeposit(facts: PropertyFacts): number {
  const exact = new Decimal(currentMinBid(facts)).times(facts.depositRatePct).times('0.01');
  return exact.round(0, Decimal.roundUp).toNumber();
}

export function priceSteps(facts: PropertyFacts): PriceStep[] {
  const last = Math.min(facts.failedRounds + ROUNDS_AHEAD, RANGES.failedRounds.max);
  return Array.from({ length: last + 1 }, (_, round): PriceStep => {
    const price = priceAtRound(facts, round);
    if (round === facts.failedRounds)
      return { ...price, stage: 'current', saleDate: facts.saleDate };
    const stage = round < facts.failedRounds ? 'failed' : 'ahead';
    return { ...price, stage, saleDate: facts.rounds[round]?.saleDate ?? null };
  });
}

/** The first round after the current one in which `bid` would be allowed. */
export function firstRoundWithin(pricing: Pricing, bid: number): RoundPrice | null {
  for (let round = pricing.failedRounds + 1; round <= RANGES.failedRounds.max; round += 1) {
    const price = priceAtRound(pricing, round);
    if (price.minBid <= bid) return price;
  }
  return null;
}
