import { createStore, type StoreApi } from 'zustand/vanilla';
import { entitlementAfter, type StoreAnswer } from '../domain/entitlement';
import { BillingFailure, type Billing } from '../services/billing';
import type { Notebook } from './notebook';

const STORE_TIMEOUT_MS = 20_000;

export type PurchaseNotice =
  'unavailable' | 'timedOut' | 'refused' | 'pending' | 'nothingToRestore' | 'restored';

export type PurchaseState = {
  price: string | null;
  loadingPrice: boolean;
  busy: 'buy' | 'restore' | null;
  notice: PurchaseNotice | null;
};

/** None of these rejects: the outcome is in `store` and in the notebook's entitlement. */
export type Purchases = {
  store: StoreApi<PurchaseState>;
  loadPrice(): Promise<void>;
  buy(): Promise<void>;
  restore(): Promise<void>;
  check(): Promise<void>;
  clearNotice(): void;
};

type Outcome = Promise<PurchaseNotice | null>;

function noticeOf(error: unknown): PurchaseNotice | null {
  if (!(error instanceof BillingFailure)) return 'unavailable';
  return error.reason === 'cancelled' ? null : error.reason;
}

/** Gives up only the waiting. The work goes on, since a buyer may still be in the payment sheet. */
function waitForStore(work: Promise<void>, onTimeout?: () => void): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(onTimeout?.()), STORE_TIMEOUT_MS);
    void work.finally(() => resolve(clearTimeout(timer)));
  });
}

export function createPurchases(notebook: Notebook, billing: Billing): Purchases {
  const store = createStore<PurchaseState>(() => ({
    price: null,
    loadingPrice: false,
    busy: null,
    notice: null,
  }));
  let confirmations = 0;
  let openPurchase: Outcome | null = null;
  let watched: Outcome | null = null;

  const isPro = (): boolean => notebook.store.getState().entitlement.isPro;

  function stopWatching(notice: PurchaseNotice | null): void {
    watched = null;
    store.setState({ busy: null, notice });
  }

  function save(answer: StoreAnswer): void {
    const saved = notebook.store.getState().entitlement;
    const entitlement = entitlementAfter(saved, answer, notebook.now());
    if (entitlement === saved) return;
    // Whichever request brought Pro, an earlier spinner or message is now out of date.
    if (entitlement.isPro && !saved.isPro) store.setState({ busy: null, notice: null });
    notebook.repository.putEntitlement(entitlement);
    notebook.store.setState({ entitlement });
  }

  async function ask(request: () => Promise<StoreAnswer>): Promise<boolean> {
    const confirmationsBefore = confirmations;
    const answer = await request();
    if (answer.isPro) confirmations += 1;
    // A "no" that was asked for before the latest "yes" must not undo it.
    else if (confirmations !== confirmationsBefore) return true;
    save(answer);
    return answer.isPro;
  }

  function watch(busy: 'buy' | 'restore', outcome: Outcome): Promise<void> {
    watched = outcome;
    store.setState({ busy, notice: null });
    const isMoot = (): boolean => busy === 'buy' && isPro();
    return waitForStore(
      outcome.then((notice) => {
        if (watched === outcome) stopWatching(isMoot() ? null : notice);
      }),
      () => {
        if (watched === outcome && store.getState().busy)
          store.setState({ busy: null, notice: 'timedOut' });
      },
    );
  }

  async function buy(): Promise<void> {
    if (store.getState().busy || isPro()) return;
    // After a timeout, Buy waits for the purchase that is still open and starts no second one.
    openPurchase ??= ask(() => billing.buy())
      .then(() => null, noticeOf)
      .finally(() => {
        openPurchase = null;
      });
    await watch('buy', openPurchase);
  }

  async function restore(): Promise<void> {
    if (store.getState().busy) return;
    const outcome: Outcome = ask(() => billing.restore()).then(
      (found) => (found ? 'restored' : 'nothingToRestore'),
      noticeOf,
    );
    await watch('restore', outcome);
  }

  function check(): Promise<void> {
    // Nobody asked for a check, so its failure is not shown.
    const quietly = (): void => undefined;
    return waitForStore(ask(() => billing.currentEntitlement()).then(quietly, quietly));
  }

  function showPrice(price: string): void {
    store.setState(({ notice }) => ({
      price,
      loadingPrice: false,
      notice: notice === 'unavailable' ? null : notice,
    }));
  }

  function showNoPrice(): void {
    const { loadingPrice, busy, notice } = store.getState();
    if (!loadingPrice) return;
    const needsPrice = !busy && !isPro();
    store.setState({
      price: null,
      loadingPrice: false,
      notice: notice ?? (needsPrice ? 'unavailable' : null),
    });
  }

  async function loadPrice(): Promise<void> {
    if (store.getState().loadingPrice) return;
    store.setState({ loadingPrice: true });
    await waitForStore(billing.getPrice().then(showPrice, showNoPrice), showNoPrice);
  }

  function clearNotice(): void {
    if (!store.getState().busy) stopWatching(null);
  }

  billing.onChange?.(() => void check());
  return { store, loadPrice, buy, restore, check, clearNotice };
}
