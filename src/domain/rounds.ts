import { RANGES } from './limits';
import type { Property, Round } from './model';

export function canFailAgain(property: Property): boolean {
  return property.failedRounds < RANGES.failedRounds.max;
}

export function withFailedRound(property: Property, next: Round): Property {
  if (!canFailAgain(property)) return property;
  const held = property.rounds.map((round, index) =>
    index === property.failedRounds ? { ...round, saleDate: property.saleDate } : round,
  );
  return {
    ...property,
    failedRounds: property.failedRounds + 1,
    saleDate: next.saleDate,
    rounds: [...held, { saleDate: null, noticeMinBid: next.noticeMinBid }],
  };
}

export function withoutLastRound(property: Property): Property {
  const failedRounds = property.failedRounds - 1;
  const reopened = property.rounds[failedRounds];
  if (!reopened) return property;
  return {
    ...property,
    failedRounds,
    saleDate: reopened.saleDate,
    rounds: [...property.rounds.slice(0, failedRounds), { ...reopened, saleDate: null }],
  };
}

export function withoutNotice(property: Property, round: number): Property {
  return {
    ...property,
    rounds: property.rounds.map((entry, index) =>
      index === round ? { ...entry, noticeMinBid: null } : entry,
    ),
  };
}
