import * as fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { createBillingStandIn, type StoreSwitches } from '../dev/standIns/billing';
import { addDays } from '../src/domain/days';
import { createPurchases } from '../src/state/purchases';
import { makeProperty, PRO } from './support/builders';
import { DISK_FAULTS } from './support/faultyDisk';
import { expectRemindersToMatchPlan } from './support/reminderApp';
import { switchOn, type UnreliablePhone } from './support/unreliablePhone';
import { anyUserAction } from './support/userActions';

const RUNS = Number(process.env.MODEL_RUNS ?? 300);

/** The settings, the entitlement and each property, as the user saw them at one time. */
type Snapshot = Record<string, string>;
/** The last snapshot that the app reported as saved, then every one shown since. */
type Model = { shown: Snapshot[] };
type Step = fc.AsyncCommand<Model, UnreliablePhone>;

function snapshotOf({ app }: UnreliablePhone): Snapshot {
  const { properties, settings, entitlement } = app.notebook.store.getState();
  const snapshot: Snapshot = {
    settings: JSON.stringify(settings),
    entitlement: JSON.stringify(entitlement),
  };
  for (const property of properties.values())
    snapshot[property.id] = JSON.stringify({ ...property, reminders: [] });
  return snapshot;
}

async function letAppWork(model: Model, phone: UnreliablePhone, ms: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(ms);
  const snapshot = snapshotOf(phone);
  expect(snapshot).toEqual(model.shown.at(-1));
  const { diskGate, notebook } = phone.app;
  const reportedSaved = diskGate.stalledCalls() === 0 && !notebook.store.getState().saveFailed;
  if (reportedSaved) model.shown = [snapshot];
}

async function killAndRelaunch(phone: UnreliablePhone, landing: number, model: Model) {
  await phone.relaunch(landing);
  const { loadProblems, properties } = phone.app.notebook.store.getState();
  const found = snapshotOf(phone);
  const lost = Object.keys({ ...model.shown[0], ...found }).filter((key) =>
    model.shown.every((snapshot) => snapshot[key] !== found[key]),
  );
  const orphans = [...properties.values()].flatMap(
    ({ id, rights, checklist, reminders, scenario }) =>
      [...rights, ...checklist, ...reminders, scenario].filter(
        (child) => child && child.propertyId !== id,
      ),
  );
  expect({ loadProblems, lost, orphans }).toEqual({ loadProblems: [], lost: [], orphans: [] });
  model.shown = [found];
}

function step<Input>(
  name: string,
  inputs: fc.Arbitrary<Input>,
  act: (phone: UnreliablePhone, input: Input, model: Model) => void | Promise<void>,
): fc.Arbitrary<Step> {
  const pauses = fc.constantFrom(null, 0, 1000);
  return fc.tuple(inputs, pauses).map(([input, pauseMs]) => ({
    check: () => true,
    async run(model, phone) {
      await act(phone, input, model);
      model.shown.push(snapshotOf(phone));
      if (pauseMs !== null) await letAppWork(model, phone, pauseMs);
    },
    toString: () => `\n${name} ${fc.stringify(input)}, pause ${pauseMs}`,
  }));
}

const gates = fc.constantFrom('diskGate', 'schedulerGate');
const permissions = fc.constantFrom('granted', 'granted', 'denied', 'unasked');

const userStep = step('user', anyUserAction, ({ app }, action) => action.perform(app.notebook));

const phoneStep = fc.oneof(
  step('disk fault', fc.constantFrom(...DISK_FAULTS), ({ disk }, fault) => {
    disk.fault = fault;
  }),
  step('retry after making room', fc.boolean(), ({ app, disk }, madeRoom) => {
    if (madeRoom) disk.fault = 'none';
    app.notebook.writes.retry();
  }),
  step('stall', gates, ({ app }, gate) => app[gate].stall()),
  step('release', gates, ({ app }, gate) => app[gate].release()),
  step('kill', fc.nat(3), killAndRelaunch),
  step('scheduling fails', fc.boolean(), ({ app }, schedulingFails) =>
    app.system.setState({ schedulingFails }),
  ),
  step('return with permission', permissions, ({ app }, permission) => {
    app.system.setState({ permission });
    void app.sync.refresh();
  }),
  step('return after hours', fc.nat(200), (phone, hours) => {
    phone.passHours(hours);
    void phone.app.sync.refresh();
  }),
  step('store', fc.constantFrom('succeeds', 'refunds'), ({ app }, storeMode) => {
    const switches = createStore<StoreSwitches>(() => ({
      storeMode,
      purchasedAt: PRO.purchasedAt,
      awaitingApproval: false,
    }));
    return createPurchases(app.notebook, createBillingStandIn(switches)).check();
  }),
);

async function recover(model: Model, phone: UnreliablePhone): Promise<void> {
  const { diskGate, schedulerGate, system, notebook, sync } = phone.app;
  phone.disk.fault = 'none';
  system.setState({ schedulingFails: false });
  diskGate.release();
  schedulerGate.release();
  await letAppWork(model, phone, 1000);
  // A user tries again only where the app shows a failure.
  if (notebook.store.getState().saveFailed) notebook.writes.retry();
  if (sync.store.getState().failed) void sync.refresh();
  await letAppWork(model, phone, 1000);
  expect(await notebook.writes.settled()).toBe(true);
  expect(sync.store.getState().failed).toBe(false);
  // One that was set late, by a stalled call, rings at once.
  phone.passHours(0);
  expectRemindersToMatchPlan(phone.app);
}

// Empty, at the edge of a new page, and with more reminders than a phone holds.
const notebooks = fc.constantFrom(0, 2, 9, 10, 22);

test(
  'whatever fails, stalls or is killed, what was reported saved is there and reminders follow it',
  async () => {
    jest.useFakeTimers({ doNotFake: ['Date'] });
    const steps = fc.commands([userStep, phoneStep], { maxCommands: 60, size: 'max' });
    await fc.assert(
      fc.asyncProperty(notebooks, steps, async (length, commands) => {
        const properties = Array.from({ length }, (_, index) =>
          makeProperty({ id: `p${index}`, saleDate: `${addDays('2027-02-01', index)}T10:00` }),
        );
        const phone = await switchOn({ properties, entitlement: PRO });
        const model: Model = { shown: [snapshotOf(phone)] };
        await fc.asyncModelRun(() => ({ model, real: phone }), commands);
        await recover(model, phone);
        await killAndRelaunch(phone, 0, model);
        await recover(model, phone);
      }),
      { seed: 20270107, numRuns: RUNS },
    );
  },
  RUNS * 1000,
);
