import { createStore } from 'zustand/vanilla';
import { createBillingStandIn, type StoreMode, type StoreSwitches } from '../dev/standIns/billing';
import type { Contents } from '../dev/storedEntries';
import { notOwned, owned, type Owned, type StoreAnswer } from '../src/domain/entitlement';
import { BillingFailure } from '../src/services/billing';
import { addProperty, editProperty } from '../src/state/propertyActions';
import { createPurchases } from '../src/state/purchases';
import { makeFacts, makeProperty, PRO } from './support/builders';
import { launch, memoryStorage } from './support/memoryNotebook';

const NOW = '2027-01-07T03:00:00.000Z';
const HOUR_MS = 3_600_000;
const IDLE = { busy: null, notice: null };

async function openApp(storeMode: StoreMode, contents: Contents = {}) {
  const storage = memoryStorage(contents);
  const notebook = await launch(storage, () => new Date());
  const switches = createStore<StoreSwitches>(() => ({
    storeMode,
    purchasedAt: null,
    awaitingApproval: false,
  }));
  const billing = createBillingStandIn(switches);
  const purchases = createPurchases(notebook, billing);
  return {
    storage,
    notebook,
    switches,
    billing,
    purchases,
    shown: purchases.store.getState,
    isPro: () => notebook.store.getState().entitlement.isPro,
    async entitlementOnDisk() {
      await notebook.writes.settled();
      return (await launch(storage)).store.getState().entitlement;
    },
  };
}

function heldAnswer<T>() {
  let resolve!: (value: T) => void;
  let reject!: (error: Error) => void;
  const promise = new Promise<T>((...settlers) => ([resolve, reject] = settlers));
  return { promise, resolve, reject };
}

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

describe('a store that succeeds', () => {
  it('names its price', async () => {
    const { purchases, shown } = await openApp('succeeds');
    const loading = purchases.loadPrice();
    expect(shown()).toMatchObject({ price: null, loadingPrice: true });
    await loading;
    expect(shown()).toEqual({ price: '₩9,900', loadingPrice: false, ...IDLE });
  });

  it('unlocks Pro, which survives an offline relaunch', async () => {
    const app = await openApp('succeeds');
    await app.purchases.buy();
    expect(app.shown()).toMatchObject(IDLE);
    await app.notebook.writes.settled();

    app.switches.setState({ storeMode: 'unavailable' });
    const relaunched = await launch(app.storage);
    await createPurchases(relaunched, app.billing).check();
    expect(relaunched.store.getState().entitlement).toEqual({
      isPro: true,
      purchasedAt: NOW,
      lastVerifiedAt: NOW,
      unlistedSince: null,
    });
  });

  it('unlocks Pro even when the disk is full', async () => {
    const { purchases, storage, notebook } = await openApp('succeeds');
    storage.setItem.mockRejectedValue(new Error('disk full'));
    await purchases.buy();
    await notebook.writes.settled();
    expect(notebook.store.getState()).toMatchObject({
      entitlement: { isPro: true },
      saveFailed: true,
    });
  });

  it('restores an earlier purchase with its date', async () => {
    const app = await openApp('succeeds');
    app.switches.setState({ purchasedAt: PRO.purchasedAt });
    await app.purchases.restore();
    expect(app.shown()).toMatchObject({ busy: null, notice: 'restored' });
    expect(await app.entitlementOnDisk()).toEqual({ ...PRO, lastVerifiedAt: NOW });
  });

  it('is not asked to sell Pro to its owner', async () => {
    const { purchases, billing } = await openApp('succeeds', { entitlement: PRO });
    const buy = jest.spyOn(billing, 'buy');
    await purchases.buy();
    expect(buy).not.toHaveBeenCalled();
  });
});

describe('a slow store', () => {
  it.each([
    ['buy', null],
    ['restore', 'restored'],
  ] as const)('times %s out at 20 seconds and completes it later', async (action, notice) => {
    const { purchases, switches, shown, entitlementOnDisk } = await openApp('slow');
    if (action === 'restore') switches.setState({ purchasedAt: NOW });
    const waiting = purchases[action]();
    await pass(19_999);
    expect(shown()).toMatchObject({ busy: action, notice: null });
    await pass(1);
    await waiting;
    expect(shown()).toMatchObject({ busy: null, notice: 'timedOut' });
    await pass(5_000);
    expect(shown()).toMatchObject({ busy: null, notice });
    expect(await entitlementOnDisk()).toMatchObject({ isPro: true });
  });

  it('gets no second purchase, before the timeout or after it', async () => {
    const { purchases, billing, shown, isPro } = await openApp('slow');
    const buy = jest.spyOn(billing, 'buy');
    const restore = jest.spyOn(billing, 'restore');
    void purchases.buy();
    void purchases.buy();
    void purchases.restore();
    await pass(21_000);
    void purchases.buy();
    expect(shown()).toMatchObject({ busy: 'buy', notice: null });
    await pass(4_000);
    expect(buy).toHaveBeenCalledTimes(1);
    expect(restore).not.toHaveBeenCalled();
    expect(shown()).toMatchObject(IDLE);
    expect(isPro()).toBe(true);
  });

  it('unlocks Pro for a buyer who has left the screen', async () => {
    const { purchases, isPro } = await openApp('slow');
    void purchases.buy();
    await pass(20_000);
    purchases.clearNotice();
    await pass(5_000);
    expect(isPro()).toBe(true);
  });

  it.each([
    ['cancelled', null],
    ['refused', 'refused'],
    ['pending', 'pending'],
  ] as const)('replaces the timeout message when it ends as %s', async (reason, notice) => {
    const { purchases, billing, shown, isPro } = await openApp('succeeds');
    const sheet = heldAnswer<Owned>();
    jest.spyOn(billing, 'buy').mockReturnValueOnce(sheet.promise);
    void purchases.buy();
    await pass(30_000);
    sheet.reject(new BillingFailure(reason));
    await pass(0);
    expect(shown()).toMatchObject({ busy: null, notice });
    await purchases.buy();
    expect(isPro()).toBe(true);
  });

  it('stops the spinner when a check finds the purchase first', async () => {
    const { purchases, billing, switches, shown } = await openApp('succeeds');
    jest.spyOn(billing, 'buy').mockReturnValue(heldAnswer<Owned>().promise);
    void purchases.buy();
    switches.setState({ purchasedAt: NOW });
    await purchases.check();
    expect(shown()).toMatchObject(IDLE);
    await pass(20_000);
    expect(shown()).toMatchObject(IDLE);
  });

  it('still restores when a purchase never answers', async () => {
    const { purchases, billing, switches, isPro } = await openApp('succeeds');
    jest.spyOn(billing, 'buy').mockReturnValue(heldAnswer<Owned>().promise);
    void purchases.buy();
    await pass(20_000);
    switches.setState({ purchasedAt: NOW });
    await purchases.restore();
    expect(isPro()).toBe(true);
  });

  it('is unavailable after 20 seconds without a price, until the price comes', async () => {
    const { purchases, billing, shown } = await openApp('succeeds');
    const price = heldAnswer<string>();
    jest.spyOn(billing, 'getPrice').mockReturnValue(price.promise);
    void purchases.loadPrice();
    await pass(20_000);
    expect(shown()).toMatchObject({ price: null, loadingPrice: false, notice: 'unavailable' });
    price.resolve('$6.99');
    await pass(0);
    expect(shown()).toMatchObject({ price: '$6.99', notice: null });
  });
});

describe('an unreachable store', () => {
  it.each(['loadPrice', 'buy', 'restore'] as const)('fails %s with no price', async (action) => {
    const { purchases, shown, isPro } = await openApp('unavailable');
    await purchases[action]();
    expect(shown()).toEqual({
      price: null,
      loadingPrice: false,
      busy: null,
      notice: 'unavailable',
    });
    expect(isPro()).toBe(false);
  });

  it('leaves a saved Pro alone, and fails a check silently', async () => {
    const app = await openApp('unavailable', { entitlement: PRO });
    await app.purchases.check();
    expect(app.shown()).toMatchObject(IDLE);
    await app.purchases.restore();
    expect(await app.entitlementOnDisk()).toEqual(PRO);
  });

  it('is what an unexpected error means', async () => {
    const { purchases, billing, shown } = await openApp('succeeds');
    jest.spyOn(billing, 'buy').mockRejectedValue(new Error('no activity'));
    await purchases.buy();
    expect(shown()).toMatchObject({ busy: null, notice: 'unavailable' });
  });
});

it.each([
  ['refuses', 'refused'],
  ['cancels', null],
] as const)('changes nothing when the store %s', async (mode, notice) => {
  const { purchases, shown, isPro, storage, notebook } = await openApp(mode);
  await purchases.buy();
  await notebook.writes.settled();
  expect(shown()).toMatchObject({ busy: null, notice });
  expect(isPro()).toBe(false);
  expect(storage.setItem).not.toHaveBeenCalled();
});

it('says that a purchase awaits approval, and unlocks at a later check', async () => {
  const { purchases, switches, shown, isPro } = await openApp('pending');
  await purchases.buy();
  await purchases.check();
  expect([shown().notice, isPro()]).toEqual(['pending', false]);
  switches.setState({ storeMode: 'succeeds' });
  await purchases.check();
  expect([shown().notice, isPro()]).toEqual([null, true]);
});

it('checks when the store announces a change', async () => {
  const { notebook, billing, switches, isPro } = await openApp('succeeds');
  const listeners: (() => void)[] = [];
  createPurchases(notebook, { ...billing, onChange: (listener) => listeners.push(listener) });
  switches.setState({ purchasedAt: NOW });
  listeners.forEach((listener) => listener());
  await pass(0);
  expect(isPro()).toBe(true);
});

it('says that there is nothing to restore, until the notice is cleared', async () => {
  const { purchases, shown, isPro } = await openApp('succeeds');
  await purchases.restore();
  expect([shown().notice, isPro()]).toEqual(['nothingToRestore', false]);
  purchases.clearNotice();
  expect(shown()).toMatchObject(IDLE);
});

describe('a refund', () => {
  it('ends Pro, keeps every property editable and blocks another', async () => {
    const properties = ['a', 'b', 'c', 'd', 'e'].map((id) => makeProperty({ id }));
    const { purchases, notebook, entitlementOnDisk } = await openApp('refunds', {
      entitlement: PRO,
      properties,
    });
    await purchases.check();
    expect(await entitlementOnDisk()).toMatchObject({ isPro: false, purchasedAt: null });
    editProperty(notebook, 'e', makeFacts({ memo: 'Still mine' }));
    expect(addProperty(notebook, makeFacts())).toBeNull();
    expect(notebook.store.getState().properties.size).toBe(5);
    expect(notebook.store.getState().properties.get('e')?.memo).toBe('Still mine');
  });

  it('does not undo a purchase made while the check was under way', async () => {
    const { purchases, billing, entitlementOnDisk } = await openApp('succeeds');
    const stale = heldAnswer<StoreAnswer>();
    jest.spyOn(billing, 'currentEntitlement').mockReturnValue(stale.promise);
    const checking = purchases.check();
    await purchases.buy();
    stale.resolve(notOwned('refunded'));
    await checking;
    expect(await entitlementOnDisk()).toMatchObject({ isPro: true });
  });
});

describe('a store that lists no purchase for a saved Pro', () => {
  const unlisted = async () => notOwned('unlisted');
  const inconclusive = async () => notOwned('inconclusive');
  const listed = async () => owned(new Date(NOW));
  const unreachable = () => Promise.reject(new BillingFailure('unavailable'));

  /** Relaunches and checks once for each answer, keyed by its whole hour. */
  async function isProAfter(answers: Record<number, () => Promise<StoreAnswer>>) {
    const { storage, billing, entitlementOnDisk } = await openApp('succeeds', { entitlement: PRO });
    for (const [hour, currentEntitlement] of Object.entries(answers)) {
      const now = new Date(Date.parse(NOW) + Number(hour) * HOUR_MS);
      const notebook = await launch(storage, () => now);
      await createPurchases(notebook, { ...billing, currentEntitlement }).check();
      await notebook.writes.settled();
    }
    return (await entitlementOnDisk()).isPro;
  }

  it('never ends Pro on iOS', async () => {
    expect(await isProAfter({ 0: inconclusive, 72: inconclusive, 9000: inconclusive })).toBe(true);
  });

  it('ends Pro on Android at a second answer 72 hours after the first', async () => {
    expect(await isProAfter({ 0: unlisted, 71: unlisted })).toBe(true);
    expect(await isProAfter({ 0: unlisted, 71: unlisted, 72: unlisted })).toBe(false);
  });

  it('never ends Pro with one answer, however late', async () => {
    expect(await isProAfter({ 0: unreachable, 9000: unlisted, 9100: unreachable })).toBe(true);
  });

  it('starts the 72 hours again once it has listed the purchase', async () => {
    expect(await isProAfter({ 0: unlisted, 10: listed, 80: unlisted })).toBe(true);
  });
});
