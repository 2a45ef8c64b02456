import type { AppStoreModule, AppStoreTransaction } from '../modules/store-billing/types';
import { createAppStoreBilling } from '../src/services/appStoreBilling';

const OWNED = { isPro: true, purchasedAt: '2027-01-02T00:00:00.000Z' };
const PAID: AppStoreTransaction = {
  id: '2000000912345678',
  productId: 'pro_lifetime',
  purchaseDateMs: Date.parse(OWNED.purchasedAt),
  verified: true,
  revoked: false,
};
const REFUNDED = { ...PAID, id: '2000000900000001', revoked: true };

function appStore(answers: Partial<AppStoreModule> = {}) {
  const native: AppStoreModule = {
    displayPrice: jest.fn(async () => '₩9,900'),
    purchase: jest.fn(async () => ({ status: 'success' as const, transaction: PAID })),
    sync: jest.fn(async () => 'success' as const),
    currentEntitlements: async () => [],
    latestTransaction: async () => null,
    finish: jest.fn(async () => undefined),
    addListener: jest.fn(),
    ...answers,
  };
  return { native, billing: createAppStoreBilling(native) };
}

describe('the price', () => {
  it('is the store’s own text for pro_lifetime', async () => {
    const { billing, native } = appStore();
    expect(await billing.getPrice()).toBe('₩9,900');
    expect(native.displayPrice).toHaveBeenCalledWith('pro_lifetime');
  });

  it.each([
    ['the product is missing', async () => null],
    ['the request fails', () => Promise.reject(new Error('offline'))],
  ])('is unavailable when %s', async (_, displayPrice) => {
    const { billing } = appStore({ displayPrice });
    await expect(billing.getPrice()).rejects.toMatchObject({ reason: 'unavailable' });
  });
});

describe('a purchase', () => {
  it('unlocks Pro and is finished', async () => {
    const { billing, native } = appStore();
    expect(await billing.buy()).toEqual(OWNED);
    expect(native.purchase).toHaveBeenCalledWith('pro_lifetime');
    expect(native.finish).toHaveBeenCalledWith(PAID.id);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('lost'))],
    ['hangs', () => new Promise<void>(() => undefined)],
  ])('unlocks Pro when finishing %s', async (_, finish) => {
    expect(await appStore({ finish }).billing.buy()).toEqual(OWNED);
  });

  it('neither unlocks nor finishes when unverified', async () => {
    const transaction = { ...PAID, verified: false };
    const { billing, native } = appStore({
      purchase: async () => ({ status: 'success', transaction }),
    });
    await expect(billing.buy()).rejects.toMatchObject({ reason: 'unavailable' });
    expect(native.finish).not.toHaveBeenCalled();
  });

  it('finishes an old refund that comes back in its place, and does not unlock', async () => {
    const { billing, native } = appStore({
      purchase: async () => ({ status: 'success', transaction: REFUNDED }),
    });
    await expect(billing.buy()).rejects.toMatchObject({ reason: 'unavailable' });
    expect(native.finish).toHaveBeenCalledWith(REFUNDED.id);
  });

  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
    ['purchaseError', 'refused'],
    ['notAvailableInStorefront', 'refused'],
    ['productNotFound', 'unavailable'],
    ['networkError', 'unavailable'],
    ['systemError', 'unavailable'],
    ['unknown', 'unavailable'],
  ] as const)('that ends as %s is %s', async (status, reason) => {
    const { billing } = appStore({ purchase: async () => ({ status }) });
    await expect(billing.buy()).rejects.toMatchObject({ reason });
  });
});

describe('a check', () => {
  it('finds and finishes a purchase without a sign-in, whatever else was refunded', async () => {
    const { billing, native } = appStore({
      currentEntitlements: async () => [REFUNDED, PAID],
      latestTransaction: async () => REFUNDED,
    });
    expect(await billing.currentEntitlement()).toEqual(OWNED);
    expect(native.finish).toHaveBeenCalledWith(PAID.id);
    expect(native.sync).not.toHaveBeenCalled();
  });

  it('takes the latest transaction when the entitlements are empty', async () => {
    const { billing } = appStore({ latestTransaction: async () => PAID });
    expect(await billing.currentEntitlement()).toEqual(OWNED);
  });

  it.each([
    ['no transaction', 'inconclusive', null],
    ['another product', 'inconclusive', { ...PAID, productId: 'tip' }],
    ['an unverified purchase', 'inconclusive', { ...PAID, verified: false }],
    ['an unverified refund', 'inconclusive', { ...REFUNDED, verified: false }],
    ['a verified refund', 'refunded', REFUNDED],
  ])('reads %s as %s', async (_, absence, transaction) => {
    const { billing } = appStore({
      currentEntitlements: async () => (transaction && !transaction.revoked ? [transaction] : []),
      latestTransaction: async () => transaction,
    });
    expect(await billing.currentEntitlement()).toEqual({
      isPro: false,
      purchasedAt: null,
      absence,
    });
  });
});

describe('a restore', () => {
  it('finds what the sync brought', async () => {
    const entitlements: AppStoreTransaction[] = [];
    const { billing } = appStore({
      async sync() {
        entitlements.push(PAID);
        return 'success';
      },
      currentEntitlements: async () => [...entitlements],
    });
    expect(await billing.restore()).toEqual(OWNED);
  });

  it('finds nothing for an account that never bought', async () => {
    expect(await appStore().billing.restore()).toMatchObject({ isPro: false });
  });

  it('finds the phone’s own record when the sync fails', async () => {
    const { billing } = appStore({
      sync: async () => 'networkError',
      currentEntitlements: async () => [PAID],
    });
    expect(await billing.restore()).toEqual(OWNED);
  });

  it.each([
    ['userCancelled', 'cancelled'],
    ['networkError', 'unavailable'],
  ] as const)('whose sync ends as %s is %s, not empty', async (status, reason) => {
    const { billing } = appStore({ sync: async () => status });
    await expect(billing.restore()).rejects.toMatchObject({ reason });
  });
});
