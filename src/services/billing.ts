import type { Owned, StoreAnswer } from '../domain/entitlement';

export const PRO_PRODUCT_ID = 'pro_lifetime';

export type BillingFailureReason = 'cancelled' | 'pending' | 'refused' | 'unavailable';

export class BillingFailure extends Error {
  readonly reason: BillingFailureReason;

  constructor(reason: BillingFailureReason) {
    super(`The store request ended as ${reason}`);
    this.name = 'BillingFailure';
    this.reason = reason;
  }
}

/** The store that sells Pro. A call may reject with a `BillingFailure`, or never settle. */
export type Billing = {
  /** The price as the store writes it, in the buyer's currency. */
  getPrice(): Promise<string>;
  buy(): Promise<Owned>;
  /** May ask the user to sign in, so it runs only on a tap. */
  restore(): Promise<StoreAnswer>;
  /** Shows the user nothing. */
  currentEntitlement(): Promise<StoreAnswer>;
  /** For a store that announces approvals and refunds while the app is open. */
  onChange?(listener: () => void): void;
};
