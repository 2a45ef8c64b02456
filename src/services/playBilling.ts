import type { PlayModule, PlayPurchase } from '../../modules/store-billing/types';
import { notOwned, owned, type Owned, type StoreAnswer } from '../domain/entitlement';
import { BillingFailure, PRO_PRODUCT_ID, type Billing, type BillingFailureReason } from './billing';

// The values of BillingClient.BillingResponseCode and Purchase.PurchaseState.
const RESPONSE = {
  ok: 0,
  userCanceled: 1,
  billingUnavailable: 3,
  itemUnavailable: 4,
  itemAlreadyOwned: 7,
} as const;
const STATE = { purchased: 1, pending: 2 } as const;

const FLOW_FAILURES: Record<number, BillingFailureReason> = {
  [RESPONSE.userCanceled]: 'cancelled',
  // From a store that has just named its price, this means a declined payment.
  [RESPONSE.billingUnavailable]: 'refused',
  [RESPONSE.itemUnavailable]: 'refused',
};

export function createPlayBilling(native: PlayModule): Billing {
  function settle(purchases: PlayPurchase[]): Owned | null {
    const ofPro = purchases.filter(({ products }) => products.includes(PRO_PRODUCT_ID));
    const paid = ofPro.filter(({ purchaseState }) => purchaseState === STATE.purchased);
    // Play refunds what stays unacknowledged for three days, so every later check tries again.
    for (const { acknowledged, purchaseToken } of paid)
      if (!acknowledged) native.acknowledge(purchaseToken).catch(() => undefined);
    if (paid[0]) return owned(new Date(paid[0].purchaseTimeMs));
    if (ofPro.some(({ purchaseState }) => purchaseState === STATE.pending))
      throw new BillingFailure('pending');
    return null;
  }

  async function getPrice(): Promise<string> {
    const { responseCode, formattedPrice } = await native.queryProduct(PRO_PRODUCT_ID);
    if (responseCode !== RESPONSE.ok || !formattedPrice) throw new BillingFailure('unavailable');
    return formattedPrice;
  }

  async function findPurchase(): Promise<Owned | null> {
    const { responseCode, purchases } = await native.queryPurchases();
    if (responseCode !== RESPONSE.ok) throw new BillingFailure('unavailable');
    return settle(purchases);
  }

  async function currentEntitlement(): Promise<StoreAnswer> {
    const purchase = await findPurchase();
    if (purchase) return purchase;
    // The list can come from Play's cache, so an empty one counts only if the price loads too.
    await getPrice();
    return notOwned('unlisted');
  }

  return {
    getPrice,
    async buy() {
      // Play can fail a purchase that starts from stale product details.
      await getPrice();
      const { responseCode, purchases } = await native.launchBillingFlow(PRO_PRODUCT_ID);
      if (responseCode !== RESPONSE.ok && responseCode !== RESPONSE.itemAlreadyOwned)
        throw new BillingFailure(FLOW_FAILURES[responseCode] ?? 'unavailable');
      const purchase = settle(purchases) ?? (await findPurchase());
      if (!purchase) throw new BillingFailure('unavailable');
      return purchase;
    },
    restore: currentEntitlement,
    currentEntitlement,
    onChange(listener) {
      native.addListener('onChange', listener);
    },
  };
}
