import type { Instant } from '../domain/model';
import { coverageOf, planReminders, type PlannedReminder } from '../domain/reminderPlan';
import type { ReminderScheduler } from '../services/reminderScheduler';
import type { Notebook, NotebookState } from './notebook';
import { sameText, type DescribeReminder } from './reminderChanges';
import { recordReminders } from './reminderRecords';

type Pass = {
  state: NotebookState;
  allowed: boolean;
  /** Also schedules what the phone already lists. */
  rearm: boolean;
  describe: DescribeReminder;
};

export type Reconciled = { failed: boolean; coveredUntil: Instant | null };

const MAX_SCHEDULED = 60;
// Past this, iOS silently drops the ones that were added first.
const PHONE_CAPACITY = 64;
// An inexact Android alarm can still be pending after its time, and must be left to ring.
const LATE_MS = 2 * 60 * 60 * 1000;

// Not random, so that a kill between scheduling and saving can never leave a duplicate.
function alarmId({ propertyId, offsetDays }: PlannedReminder): string {
  return `${propertyId}:${offsetDays}`;
}

/** Returns the pass that makes the phone and the stored ids match the plan. Run one at a time. */
export function createReconciler(
  notebook: Notebook,
  scheduler: ReminderScheduler,
): (pass: Pass) => Promise<Reconciled> {
  const atLaunch = notebook.store.getState();
  const everyPageLoaded = atLaunch.loadProblems.every(({ part }) => part !== 'page');
  const knownIds = new Set(atLaunch.properties.keys());

  return async ({ state: { properties, settings }, allowed, rearm, describe }) => {
    const pending = await scheduler.listPending();
    // An alarm for an unknown property may belong to a page that failed to load.
    const ours = pending.filter(({ propertyId }) => everyPageLoaded || knownIds.has(propertyId));
    const free = Math.max(0, PHONE_CAPACITY - (pending.length - ours.length));

    const now = notebook.now();
    const sales = allowed ? [...properties.values()] : [];
    const recent = planReminders(
      sales,
      settings.reminderOffsets,
      new Date(now.getTime() - LATE_MS),
    );
    const nowText = now.toISOString();
    const due = recent.filter(({ fireAt }) => fireAt <= nowText);
    const plan = recent.slice(due.length);
    const soonest = plan.slice(0, Math.min(MAX_SCHEDULED, free));
    const times = new Map(
      [...due, ...soonest].map((planned) => [alarmId(planned), planned.fireAt]),
    );
    const onTime = ours.filter(({ id, fireAt }) => times.get(id) === fireAt);

    let failed = false;
    function noteFailure(): null {
      failed = true;
      return null;
    }

    async function arm(planned: PlannedReminder): Promise<string | null> {
      const { propertyId, offsetDays, fireAt } = planned;
      const property = properties.get(propertyId);
      if (!property) return null;
      knownIds.add(propertyId);
      const alarm = { ...describe(property, offsetDays), id: alarmId(planned), propertyId, fireAt };
      const held = onTime.find(({ id }) => id === alarm.id);
      if (held && !rearm && sameText(held, alarm)) return held.id;
      return (await scheduler.schedule(alarm).catch(noteFailure)) ?? held?.id ?? null;
    }

    // Cancelled first, so that the phone is never over its capacity.
    const stale = ours.filter((alarm) => !onTime.includes(alarm));
    await Promise.all(stale.map(({ id }) => scheduler.cancel(id).catch(noteFailure)));
    const armed = await Promise.all(
      soonest.map(async (planned) => ({ ...planned, osNotificationId: await arm(planned) })),
    );
    recordReminders(notebook, armed);
    return { failed, coveredUntil: coverageOf(plan, soonest.length, now) };
  };
}
