import type { PlayModule, PlayPurchase } from '../modules/store-billing/types';
import { createPlayBilling } from '../src/services/playBilling';

const OK = 0;
const ITEM_ALREADY_OWNED = 7;
const NETWORK_ERROR = 12;
/** Every other response code, and what it means at the end of a purchase. */
const ERRORS = [
  { name: 'SERVICE_TIMEOUT', code: -3, reason: 'unavailable' },
  { name: 'FEATURE_NOT_SUPPORTED', code: -2, reason: 'unavailable' },
  { name: 'SERVICE_DISCONNECTED', code: -1, reason: 'unavailable' },
  { name: 'USER_CANCELED', code: 1, reason: 'cancelled' },
  { name: 'SERVICE_UNAVAILABLE', code: 2, reason: 'unavailable' },
  { name: 'BILLING_UNAVAILABLE', code: 3, reason: 'refused' },
  { name: 'ITEM_UNAVAILABLE', code: 4, reason: 'refused' },
  { name: 'DEVELOPER_ERROR', code: 5, reason: 'unavailable' },
  { name: 'ERROR', code: 6, reason: 'unavailable' },
  { name: 'ITEM_NOT_OWNED', code: 8, reason: 'unavailable' },
  { name: 'NETWORK_ERROR', code: NETWORK_ERROR, reason: 'unavailable' },
];

const UNAVAILABLE = { reason: 'unavailable' };
const OWNED = { isPro: true, purchasedAt: '2027-01-02T00:00:00.000Z' };
const PAID: PlayPurchase = {
  products: ['pro_lifetime'],
  purchaseToken: 'paid-token',
  purchaseState: 1,
  purchaseTimeMs: Date.parse(OWNED.purchasedAt),
  acknowledged: false,
};
const PENDING = { ...PAID, purchaseToken: 'pending-token', purchaseState: 2 };

const answer = (responseCode: number, ...purchases: PlayPurchase[]) =>
  jest.fn(async () => ({ responseCode, purchases }));
const noPrice = (responseCode: number) => async () => ({ responseCode, formattedPrice: null });

function googlePlay(answers: Partial<PlayModule> = {}) {
  const native: PlayModule = {
    queryProduct: jest.fn(async () => ({ responseCode: OK, formattedPrice: '₩9,900' })),
    launchBillingFlow: answer(OK, PAID),
    queryPurchases: answer(OK),
    acknowledge: jest.fn(async () => OK),
    addListener: jest.fn(),
    ...answers,
  };
  return { native, billing: createPlayBilling(native) };
}

describe('the price', () => {
  it('is the store’s own text for pro_lifetime', async () => {
    const { billing, native } = googlePlay();
    expect(await billing.getPrice()).toBe('₩9,900');
    expect(native.queryProduct).toHaveBeenCalledWith('pro_lifetime');
  });

  it.each([{ name: 'a missing product', code: OK }, ...ERRORS])(
    'is unavailable on $name, and no purchase starts',
    async ({ code }) => {
      const { billing, native } = googlePlay({ queryProduct: noPrice(code) });
      await expect(billing.getPrice()).rejects.toMatchObject(UNAVAILABLE);
      await expect(billing.buy()).rejects.toMatchObject(UNAVAILABLE);
      expect(native.launchBillingFlow).not.toHaveBeenCalled();
    },
  );
});

describe('a purchase', () => {
  it('unlocks Pro and is acknowledged', async () => {
    const { billing, native } = googlePlay();
    expect(await billing.buy()).toEqual(OWNED);
    expect(native.launchBillingFlow).toHaveBeenCalledWith('pro_lifetime');
    expect(native.acknowledge).toHaveBeenCalledWith(PAID.purchaseToken);
  });

  it.each([
    ['is refused', async () => NETWORK_ERROR],
    ['fails', () => Promise.reject(new Error('lost'))],
    ['hangs', () => new Promise<number>(() => undefined)],
  ])('unlocks Pro when acknowledging %s, and a check tries again', async (_, attempt) => {
    const acknowledge = jest.fn(attempt);
    const { billing } = googlePlay({ acknowledge, queryPurchases: answer(OK, PAID) });
    expect(await billing.buy()).toEqual(OWNED);
    expect(await billing.currentEntitlement()).toEqual(OWNED);
    expect(acknowledge).toHaveBeenCalledTimes(2);
  });

  it('is not acknowledged while pending, and a restore says that it is pending', async () => {
    const { billing, native } = googlePlay({
      launchBillingFlow: answer(OK, PENDING),
      queryPurchases: answer(OK, PENDING),
    });
    await expect(billing.buy()).rejects.toMatchObject({ reason: 'pending' });
    await expect(billing.restore()).rejects.toMatchObject({ reason: 'pending' });
    expect(native.acknowledge).not.toHaveBeenCalled();
  });

  describe.each([
    ['ITEM_ALREADY_OWNED', ITEM_ALREADY_OWNED],
    ['OK and no list', OK],
  ])('that ends with %s', (_, code) => {
    const launchBillingFlow = answer(code);

    it('unlocks Pro when a query lists it', async () => {
      const { billing } = googlePlay({ launchBillingFlow, queryPurchases: answer(OK, PAID) });
      expect(await billing.buy()).toEqual(OWNED);
    });

    it('unlocks nothing when a query does not', async () => {
      const { billing } = googlePlay({ launchBillingFlow });
      await expect(billing.buy()).rejects.toMatchObject(UNAVAILABLE);
    });
  });

  it.each(ERRORS)('that ends with $name is $reason', async ({ code, reason }) => {
    const { billing } = googlePlay({ launchBillingFlow: answer(code) });
    await expect(billing.buy()).rejects.toMatchObject({ reason });
  });
});

describe.each(['currentEntitlement', 'restore'] as const)('%s', (request) => {
  it('finds a purchase beside a pending one, and acknowledges neither again', async () => {
    const { billing, native } = googlePlay({
      queryPurchases: answer(OK, PENDING, { ...PAID, acknowledged: true }),
    });
    expect(await billing[request]()).toEqual(OWNED);
    expect(native.acknowledge).not.toHaveBeenCalled();
  });

  it.each([
    ['an empty list', []],
    ['another product', [{ ...PAID, products: ['tip'] }]],
    ['an unspecified state', [{ ...PAID, purchaseState: 0 }]],
  ])('reads %s as unlisted', async (_, purchases) => {
    const { billing, native } = googlePlay({ queryPurchases: answer(OK, ...purchases) });
    expect(await billing[request]()).toMatchObject({ isPro: false, absence: 'unlisted' });
    expect(native.acknowledge).not.toHaveBeenCalled();
  });

  it('believes an offline store’s purchase, but not its empty list', async () => {
    const queryProduct = noPrice(NETWORK_ERROR);
    const owner = googlePlay({ queryProduct, queryPurchases: answer(OK, PAID) });
    expect(await owner.billing[request]()).toEqual(OWNED);
    await expect(googlePlay({ queryProduct }).billing[request]()).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });

  it.each(ERRORS)('reads $name as unavailable', async ({ code }) => {
    const { billing } = googlePlay({ queryPurchases: answer(code) });
    await expect(billing[request]()).rejects.toMatchObject(UNAVAILABLE);
  });
});
