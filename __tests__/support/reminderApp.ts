import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSchedulerStandIn, type SchedulerSwitches } from '../../dev/standIns/scheduler';
import { currentMinBid } from '../../src/domain/priceSteps';
import { planReminders } from '../../src/domain/reminderPlan';
import type { ReminderScheduler } from '../../src/services/reminderScheduler';
import type { Notebook } from '../../src/state/notebook';
import {
  createReminderSync,
  type ReminderSync,
  type ReminderWording,
} from '../../src/state/reminderSync';
import { createGate, type Gate } from './gate';

/** What the system holds for the app, which outlives a launch. */
export type AlarmSystem = StoreApi<SchedulerSwitches>;

export type ReminderApp = {
  notebook: Notebook;
  system: AlarmSystem;
  scheduler: ReminderScheduler;
  /** Scheduling and cancelling go through it. */
  schedulerGate: Gate;
  sync: ReminderSync;
  stop(): void;
};

export const WORDING: ReminderWording = {
  channelName: 'Sale reminders',
  describe: (property, offsetDays) => ({
    title: `D-${offsetDays} ${property.caseNumber}`,
    body: `${property.saleDate} ${property.venue} ${currentMinBid(property)}`,
  }),
};

export function alarmSystem(overrides: Partial<SchedulerSwitches> = {}): AlarmSystem {
  return createStore<SchedulerSwitches>(() => ({
    permission: 'granted',
    schedulingFails: false,
    pending: [],
    ...overrides,
  }));
}

export function startReminders(notebook: Notebook, system: AlarmSystem): ReminderApp {
  const standIn = createSchedulerStandIn(system);
  const schedulerGate = createGate();
  const scheduler: ReminderScheduler = {
    ...standIn,
    schedule: schedulerGate.through(standIn.schedule),
    cancel: schedulerGate.through(standIn.cancel),
  };
  const sync = createReminderSync(notebook, scheduler);
  return { notebook, system, scheduler, schedulerGate, sync, stop: sync.start(WORDING) };
}

/** The phone holds the plan's soonest 60 in current words, and the notebook holds their ids. */
export function expectRemindersToMatchPlan({ notebook, system }: ReminderApp): void {
  const { properties, settings } = notebook.store.getState();
  const { permission, pending } = system.getState();
  const all = [...properties.values()];
  const offsets = permission === 'granted' ? settings.reminderOffsets : [];
  const soonest = planReminders(all, offsets, notebook.now()).slice(0, 60);

  const planned = all.flatMap((property) =>
    soonest
      .filter(({ propertyId }) => propertyId === property.id)
      .map(({ offsetDays, fireAt }) => {
        const { title, body } = WORDING.describe(property, offsetDays);
        return [property.id, fireAt, title, body].join();
      }),
  );
  const held = pending.map(({ propertyId, fireAt, title, body }) =>
    [propertyId, fireAt, title, body].join(),
  );
  expect(held.sort()).toEqual(planned.sort());

  const storedIds = all
    .flatMap(({ reminders }) => reminders)
    .map(({ osNotificationId, propertyId, fireAt }) =>
      [osNotificationId, propertyId, fireAt].join(),
    );
  const heldIds = pending.map(({ id, propertyId, fireAt }) => [id, propertyId, fireAt].join());
  expect(storedIds.sort()).toEqual(heldIds.sort());
}
