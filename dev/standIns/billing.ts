import { notOwned, owned, type Owned, type StoreAnswer } from '../../src/domain/entitlement';
import { BillingFailure, type Billing } from '../../src/services/billing';

export const STORE_MODES = [
  'succeeds',
  'cancels',
  'refuses',
  'pending',
  'slow',
  'unavailable',
  'refunds',
] as const;

export type StoreMode = (typeof STORE_MODES)[number];

export type StoreSwitches = {
  storeMode: StoreMode;
  purchasedAt: string | null;
  awaitingApproval: boolean;
};

type Switches = { getState(): StoreSwitches; setState(change: Partial<StoreSwitches>): void };

const PRICE = '₩9,900';
const SLOW_ANSWER_MS = 25_000;

export function createBillingStandIn(switches: Switches): Billing {
  function reachStore(): StoreMode {
    const { storeMode } = switches.getState();
    if (storeMode === 'unavailable') throw new BillingFailure('unavailable');
    return storeMode;
  }

  async function reachStoreOnTap(): Promise<StoreMode> {
    const mode = reachStore();
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_MS));
    return mode;
  }

  function completePurchase(): Owned {
    const purchase = owned(new Date(switches.getState().purchasedAt ?? Date.now()));
    switches.setState({ purchasedAt: purchase.purchasedAt, awaitingApproval: false });
    return purchase;
  }

  function lookUp(mode: StoreMode): StoreAnswer {
    if (mode === 'refunds') {
      switches.setState({ purchasedAt: null, awaitingApproval: false });
      return notOwned('refunded');
    }
    const { purchasedAt, awaitingApproval } = switches.getState();
    if (awaitingApproval && mode === 'succeeds') return completePurchase();
    return purchasedAt === null ? notOwned('inconclusive') : owned(new Date(purchasedAt));
  }

  return {
    async getPrice() {
      reachStore();
      return PRICE;
    },
    async buy() {
      const mode = await reachStoreOnTap();
      if (mode === 'cancels') throw new BillingFailure('cancelled');
      if (mode === 'refuses') throw new BillingFailure('refused');
      if (mode !== 'pending') return completePurchase();
      switches.setState({ awaitingApproval: true });
      throw new BillingFailure('pending');
    },
    async restore() {
      const answer = lookUp(await reachStoreOnTap());
      if (!answer.isPro && switches.getState().awaitingApproval)
        throw new BillingFailure('pending');
      return answer;
    },
    currentEntitlement: async () => lookUp(reachStore()),
  };
}
