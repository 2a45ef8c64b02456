import type {
  AppStoreModule,
  AppStoreStatus,
  AppStoreTransaction,
} from '../../modules/store-billing/types';
import { notOwned, owned, type StoreAnswer } from '../domain/entitlement';
import { BillingFailure, PRO_PRODUCT_ID, type Billing, type BillingFailureReason } from './billing';

const FAILURES: Record<Exclude<AppStoreStatus, 'success'>, BillingFailureReason> = {
  pending: 'pending',
  userCancelled: 'cancelled',
  notAvailableInStorefront: 'refused',
  purchaseError: 'refused',
  productNotFound: 'unavailable',
  networkError: 'unavailable',
  systemError: 'unavailable',
  unknown: 'unavailable',
};

function isVerifiedPro({ productId, verified }: AppStoreTransaction): boolean {
  return verified && productId === PRO_PRODUCT_ID;
}

export function createAppStoreBilling(native: AppStoreModule): Billing {
  function settle(transaction: AppStoreTransaction | null): StoreAnswer {
    if (!transaction || !isVerifiedPro(transaction)) return notOwned('inconclusive');
    // Pro never waits for this, and every later check tries it again.
    native.finish(transaction.id).catch(() => undefined);
    return transaction.revoked ? notOwned('refunded') : owned(new Date(transaction.purchaseDateMs));
  }

  async function currentEntitlement(): Promise<StoreAnswer> {
    const entitlements = await native.currentEntitlements();
    const held = entitlements.find((each) => isVerifiedPro(each) && !each.revoked);
    return settle(held ?? (await native.latestTransaction(PRO_PRODUCT_ID)));
  }

  return {
    async getPrice() {
      const price = await native.displayPrice(PRO_PRODUCT_ID).catch(() => null);
      if (!price) throw new BillingFailure('unavailable');
      return price;
    },
    async buy() {
      const purchase = await native.purchase(PRO_PRODUCT_ID);
      if (purchase.status !== 'success') throw new BillingFailure(FAILURES[purchase.status]);
      const answer = settle(purchase.transaction);
      // Not a refusal: the buyer may have paid, and buying again is then free.
      if (!answer.isPro) throw new BillingFailure('unavailable');
      return answer;
    },
    async restore() {
      const status = await native.sync();
      // The phone may hold the purchase even when the store cannot be reached.
      const answer = await currentEntitlement();
      if (!answer.isPro && status !== 'success') throw new BillingFailure(FAILURES[status]);
      return answer;
    },
    currentEntitlement,
    onChange(listener) {
      native.addListener('onChange', listener);
    },
  };
}
