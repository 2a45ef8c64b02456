import type { Entitlement, Settings } from './model';

export const DEFAULT_DEPOSIT_RATE_PCT = 10;
export const DEFAULT_SALE_TIME = '10:00';

export const DEFAULT_SETTINGS: Settings = {
  reminderOffsets: [7, 1, 0],
  defaultDropRatePct: 20,
  defaultAcqTaxPct: 1.1,
  defaultCgtPct: 22,
  currencyLabel: '₩',
  language: 'device',
  disclaimerAcknowledgedAt: null,
};

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  purchasedAt: null,
  lastVerifiedAt: null,
  unlistedSince: null,
};
