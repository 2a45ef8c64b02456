import { FREE_ENTITLEMENT } from './defaults';
import type { Entitlement, Instant } from './model';

const UNLISTED_GRACE_MS = 72 * 60 * 60 * 1000;

/**
 * Why a store shows no Pro. `unlisted` may be a refund, a cold cache or another account, as on
 * Google Play. `inconclusive` never means a refund, as on the App Store, which names its refunds.
 */
export type Absence = 'refunded' | 'unlisted' | 'inconclusive';

export type Owned = { isPro: true; purchasedAt: Instant };
export type NotOwned = { isPro: false; purchasedAt: null; absence: Absence };
export type StoreAnswer = Owned | NotOwned;

export function owned(purchasedAt: Date): Owned {
  return { isPro: true, purchasedAt: purchasedAt.toISOString() };
}

export function notOwned(absence: Absence): NotOwned {
  return { isPro: false, purchasedAt: null, absence };
}

/** Returns `saved` itself when the answer changes nothing. */
export function entitlementAfter(saved: Entitlement, answer: StoreAnswer, now: Date): Entitlement {
  const lastVerifiedAt = now.toISOString();
  if (answer.isPro)
    return { isPro: true, purchasedAt: answer.purchasedAt, lastVerifiedAt, unlistedSince: null };
  if (!saved.isPro || answer.absence === 'inconclusive') return saved;
  if (answer.absence === 'unlisted') {
    if (saved.unlistedSince === null) return { ...saved, unlistedSince: now.toISOString() };
    if (now.getTime() - Date.parse(saved.unlistedSince) < UNLISTED_GRACE_MS) return saved;
  }
  return { ...FREE_ENTITLEMENT, lastVerifiedAt };
}
