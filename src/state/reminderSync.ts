import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReminderPermission, ReminderScheduler } from '../services/reminderScheduler';
import type { Notebook } from './notebook';
import { reminderChanges, type DescribeReminder } from './reminderChanges';
import { createReconciler, type Reconciled } from './reminderReconciler';

export type ReminderWording = { channelName: string; describe: DescribeReminder };

export type ReminderStatus = Reconciled & { permission: ReminderPermission };

export type ReminderSync = {
  store: StoreApi<ReminderStatus>;
  /** Follows the notebook until the returned function is called. */
  start(wording: ReminderWording): () => void;
  /** While started, reads the permission again and schedules everything afresh. Never rejects. */
  refresh(): Promise<void>;
};

// Lets the screen paint the change first, and gathers a burst of edits into one pass.
const SETTLE_MS = 100;

export function createReminderSync(notebook: Notebook, scheduler: ReminderScheduler): ReminderSync {
  const store = createStore<ReminderStatus>(() => ({
    permission: 'unasked',
    failed: false,
    coveredUntil: null,
  }));
  const reconcile = createReconciler(notebook, scheduler);
  let wording: ReminderWording | null = null;
  let seen = notebook.store.getState();
  let queue = Promise.resolve();
  // Android goes on listing alarms that a force-stop cleared, or that were set as inexact.
  let rearmNext = false;

  function report(change: Partial<ReminderStatus>): void {
    const status = { ...store.getState(), ...change };
    if (!shallow(status, store.getState())) store.setState(status);
  }

  async function checkPermission(channelName: string, mayAsk: boolean): Promise<boolean> {
    let permission = await scheduler.readPermission();
    const asking = mayAsk && permission === 'unasked';
    if (asking || permission === 'granted') await scheduler.nameChannel(channelName);
    if (asking) permission = await scheduler.askPermission();
    report({ permission });
    return permission === 'granted';
  }

  async function pass(): Promise<void> {
    if (!wording) return;
    const { channelName, describe } = wording;
    const state = notebook.store.getState();
    const { outdated, futureSaleSaved } = reminderChanges(seen, state, describe, notebook.now());
    const rearm = rearmNext || store.getState().failed;
    rearmNext = false;
    if (outdated || rearm) {
      const allowed = await checkPermission(channelName, futureSaleSaved);
      report(await reconcile({ state, allowed, rearm, describe }));
    }
    seen = state;
  }

  function enqueue(): Promise<void> {
    queue = queue.then(pass).catch(() => report({ failed: true }));
    return queue;
  }

  return {
    store,
    start(current) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function enqueueSoon(): void {
        timer ??= setTimeout(() => {
          timer = undefined;
          void enqueue();
        }, SETTLE_MS);
      }
      wording = current;
      rearmNext = true;
      enqueueSoon();
      const unsubscribe = notebook.store.subscribe(enqueueSoon);
      return () => {
        unsubscribe();
        clearTimeout(timer);
        wording = null;
      };
    },
    refresh() {
      rearmNext = true;
      return enqueue();
    },
  };
}
