import type { SchedulerSwitches } from '../dev/standIns/scheduler';
import { addDays } from '../src/domain/days';
import type { Property } from '../src/domain/model';
import { addItem } from '../src/state/checklistActions';
import {
  addProperty,
  deleteProperty,
  editProperty,
  recordFailedRound,
  setStarred,
} from '../src/state/propertyActions';
import { setReminderOffset } from '../src/state/settingsActions';
import { makeFacts, makeProperty, PRO } from './support/builders';
import { launch, memoryStorage } from './support/memoryNotebook';
import {
  alarmSystem,
  expectRemindersToMatchPlan,
  startReminders,
  type ReminderApp,
} from './support/reminderApp';
import { travelHome, travelTo } from './support/timeZone';

type App = ReminderApp & { storage: ReturnType<typeof memoryStorage> };

const IN_8_DAYS = '2027-01-15T10:00';
const sale = makeProperty({ id: 'sale', saleDate: IN_8_DAYS });

const settle = (): Promise<void> => jest.runAllTimersAsync();
const nineOn = (day: string): string => new Date(`${day}T09:00`).toISOString();
const pendingTimes = ({ system }: App): string[] =>
  system
    .getState()
    .pending.map(({ fireAt }) => fireAt)
    .sort();
const stored = ({ notebook }: App): Property | undefined =>
  notebook.store.getState().properties.get(sale.id);

function dailySales(count: number): Property[] {
  return Array.from({ length: count }, (_, index) =>
    makeProperty({ id: `p${index}`, saleDate: `${addDays('2027-02-01', index)}T10:00` }),
  );
}

async function reopen(
  { storage, system }: Pick<App, 'storage' | 'system'>,
  now?: () => Date,
): Promise<App> {
  const app = startReminders(await launch(storage, now), system);
  await settle();
  return { ...app, storage };
}

function open(
  properties: Property[],
  switches?: Partial<SchedulerSwitches>,
  now?: () => Date,
): Promise<App> {
  const storage = memoryStorage({ properties, entitlement: PRO });
  return reopen({ storage, system: alarmSystem(switches) }, now);
}

beforeEach(() => jest.useFakeTimers());
afterEach(travelHome);

describe('following the notebook', () => {
  test('a sale 8 days ahead gets three reminders, and deleting it removes them', async () => {
    const app = await open([]);
    const id = addProperty(app.notebook, makeFacts({ saleDate: IN_8_DAYS })) ?? '';
    await settle();
    expect(pendingTimes(app)).toEqual(['2027-01-08', '2027-01-14', '2027-01-15'].map(nineOn));
    expectRemindersToMatchPlan(app);

    deleteProperty(app.notebook, id);
    await settle();
    expect(pendingTimes(app)).toEqual([]);
  });

  test('a failed round moves the reminders and lowers their minimum bid', async () => {
    const app = await open([sale]);
    recordFailedRound(app.notebook, sale.id, { saleDate: '2027-02-19T10:00', noticeMinBid: null });
    await settle();
    expect(pendingTimes(app)).toEqual(['2027-02-12', '2027-02-18', '2027-02-19'].map(nineOn));
    expect(app.system.getState().pending[0]?.body).toMatch(/ 80000000$/);
  });

  test.each([
    { initialMinBid: 70_000_000 },
    { venue: 'Suwon District Court' },
    { caseNumber: '2026타경1' },
    { saleDate: '2027-01-15T14:00' },
    { saleDate: '2027-01-01T10:00' },
    { saleDate: null },
  ])('an edit to %j reaches the phone', async (change) => {
    const app = await open([sale]);
    editProperty(app.notebook, sale.id, makeFacts({ saleDate: IN_8_DAYS, ...change }));
    await settle();
    expectRemindersToMatchPlan(app);
  });

  test('switching an offset off cancels its reminders', async () => {
    const app = await open([sale]);
    setReminderOffset(app.notebook, 1, false);
    await settle();
    expect(pendingTimes(app)).toEqual(['2027-01-08', '2027-01-15'].map(nineOn));
  });

  test('new wording rewrites the reminders and renames the channel', async () => {
    const app = await open([sale]);
    const nameChannel = jest.spyOn(app.scheduler, 'nameChannel');
    app.stop();
    app.sync.start({ channelName: '입찰 알림', describe: () => ({ title: '매각기일', body: '' }) });
    await settle();
    expect(nameChannel).toHaveBeenCalledWith('입찰 알림');
    expect(app.system.getState().pending).toMatchObject(Array(3).fill({ title: '매각기일' }));
  });

  test('once stopped it leaves the phone alone', async () => {
    const app = await open([sale]);
    deleteProperty(app.notebook, sale.id);
    app.stop();
    await app.sync.refresh();
    await settle();
    expect(pendingTimes(app)).toHaveLength(3);
  });

  test('after a flight, returning to the app moves them to the new 09:00', async () => {
    travelTo('Asia/Seoul');
    const app = await open([sale]);
    expect(pendingTimes(app)[2]).toBe('2027-01-15T00:00:00.000Z');
    travelTo('America/New_York');
    await app.sync.refresh();
    expect(pendingTimes(app)[2]).toBe('2027-01-15T14:00:00.000Z');
    expectRemindersToMatchPlan(app);
  });
});

describe('doing little', () => {
  test('storing the ids does not count as an edit', async () => {
    const app = await open([sale]);
    expect(stored(app)?.reminders).toHaveLength(3);
    expect({ ...stored(app), reminders: [] }).toEqual(sale);
  });

  test('a launch schedules again, for a force-stopped Android, and writes nothing', async () => {
    const { storage, system } = await open(dailySales(30));
    storage.setItem.mockClear();
    const { scheduler } = startReminders(await launch(storage), system);
    const schedule = jest.spyOn(scheduler, 'schedule');
    await settle();
    expect(schedule).toHaveBeenCalledTimes(60);
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test('a star, a checklist item and a memo never reach the scheduler', async () => {
    const { notebook, scheduler, storage } = await open(dailySales(1000));
    const readPermission = jest.spyOn(scheduler, 'readPermission');
    storage.setItem.mockClear();
    setStarred(notebook, 'p0', true);
    addItem(notebook, 'p0', 'Ask about unpaid fees');
    editProperty(notebook, 'p0', makeFacts({ saleDate: '2027-02-01T10:00', memo: 'Faces south' }));
    await settle();
    expect(readPermission).not.toHaveBeenCalled();
    expect(storage.setItem).toHaveBeenCalledTimes(3);
  });

  test('a new minimum schedules only its own reminders, and not before the frame', async () => {
    const { notebook, scheduler, storage } = await open(dailySales(1000));
    const schedule = jest.spyOn(scheduler, 'schedule');
    storage.setItem.mockClear();
    recordFailedRound(notebook, 'p0', { saleDate: '2027-02-01T10:00', noticeMinBid: null });
    await jest.advanceTimersByTimeAsync(17);
    expect(schedule).not.toHaveBeenCalled();
    await settle();
    expect(schedule).toHaveBeenCalledTimes(3);
    expect(storage.setItem).toHaveBeenCalledTimes(1);
  });
});

describe('30 properties on a phone that keeps its last 64', () => {
  test('the soonest 60 are set, and the status says until when', async () => {
    const app = await open(dailySales(30).reverse());
    expect(pendingTimes(app)).toHaveLength(60);
    expect(pendingTimes(app)[0]).toBe(nineOn('2027-01-25'));
    expect(app.sync.store.getState().coveredUntil).toBe(nineOn('2027-02-17'));
    expectRemindersToMatchPlan(app);
  });

  test('sooner sales take the places of the latest, not of the first added', async () => {
    const app = await open(dailySales(30));
    for (const id of ['p27', 'p28', 'p29'])
      editProperty(app.notebook, id, makeFacts({ saleDate: IN_8_DAYS }));
    await settle();
    expectRemindersToMatchPlan(app);
  });

  test('returning to the app later sets those that were waiting', async () => {
    let now = new Date('2027-01-07T12:00');
    const app = await open(dailySales(30), {}, () => now);
    now = new Date('2027-02-15T12:00');
    await app.sync.refresh();
    expect(pendingTimes(app).at(-1)).toBe(nineOn('2027-03-02'));
    expect(app.sync.store.getState().coveredUntil).toBeNull();
    expectRemindersToMatchPlan(app);
  });
});

describe('permission', () => {
  test('is asked for when a future sale date is saved, and not before', async () => {
    const app = await open([sale], { permission: 'unasked' });
    await app.sync.refresh();
    addProperty(app.notebook, makeFacts());
    addProperty(app.notebook, makeFacts({ saleDate: '2026-12-01T10:00' }));
    await settle();
    expect(app.sync.store.getState().permission).toBe('unasked');

    addProperty(app.notebook, makeFacts({ saleDate: IN_8_DAYS }));
    await settle();
    expect(app.sync.store.getState().permission).toBe('granted');
    expect(pendingTimes(app)).toHaveLength(6);
  });

  test('once refused is shown and not asked for again', async () => {
    const app = await open([], { permission: 'denied' });
    const ask = jest.spyOn(app.scheduler, 'askPermission');
    addProperty(app.notebook, makeFacts({ saleDate: IN_8_DAYS }));
    await settle();
    expect(ask).not.toHaveBeenCalled();
    expect(app.sync.store.getState()).toEqual({
      permission: 'denied',
      failed: false,
      coveredUntil: null,
    });
    expect(pendingTimes(app)).toEqual([]);
  });

  test('granted later in system settings schedules everything', async () => {
    const app = await open([sale], { permission: 'denied' });
    app.scheduler.openSystemSettings();
    await app.sync.refresh();
    expect(app.sync.store.getState().permission).toBe('granted');
    expect(pendingTimes(app)).toHaveLength(3);
  });
});

describe('when things go wrong', () => {
  test('a scheduling failure is shown, spares the save and leaves no old date set', async () => {
    const app = await open([sale]);
    app.system.setState({ schedulingFails: true });
    editProperty(app.notebook, sale.id, makeFacts({ saleDate: '2027-03-01T10:00' }));
    await settle();
    expect(await app.notebook.writes.settled()).toBe(true);
    expect(app.sync.store.getState().failed).toBe(true);
    expect(pendingTimes(app)).toEqual([]);
    expect(stored(app)?.reminders).toMatchObject(Array(3).fill({ osNotificationId: null }));
  });

  test.each<[string, (app: App) => unknown]>([
    ['on request', (app) => app.sync.refresh()],
    ['at the next change', (app) => setStarred(app.notebook, sale.id, true)],
  ])('a scheduling failure is tried again %s', async (_, prompt) => {
    const app = await open([sale], { schedulingFails: true });
    app.system.setState({ schedulingFails: false });
    prompt(app);
    await settle();
    expect(app.sync.store.getState().failed).toBe(false);
    expectRemindersToMatchPlan(app);
  });

  test.each(['readPermission', 'nameChannel', 'listPending', 'cancel'] as const)(
    'a failure of %s is shown until a pass succeeds',
    async (call) => {
      const app = await open([sale]);
      jest.spyOn(app.scheduler, call).mockRejectedValueOnce(new Error('No answer'));
      deleteProperty(app.notebook, sale.id);
      await settle();
      expect(app.sync.store.getState().failed).toBe(true);
      await app.sync.refresh();
      expect(app.sync.store.getState().failed).toBe(false);
      expect(pendingTimes(app)).toEqual([]);
    },
  );

  test('rapid edits during a pass wait for it, and none is undone', async () => {
    const app = await open([sale]);
    const passes = jest.spyOn(app.scheduler, 'listPending');
    app.schedulerGate.stall();
    for (const day of ['10', '11', '12', '13']) {
      const saleDate = `2027-03-${day}T10:00`;
      editProperty(app.notebook, sale.id, makeFacts({ saleDate, memo: day }));
      void app.sync.refresh();
      await settle();
    }
    expect(passes).toHaveBeenCalledTimes(1);

    app.schedulerGate.release();
    await settle();
    expect(passes).toHaveBeenCalledTimes(2);
    expect(stored(app)).toMatchObject({ saleDate: '2027-03-13T10:00', memo: '13' });
    expectRemindersToMatchPlan(app);
  });

  test('a property deleted during a pass stays deleted', async () => {
    const app = await open([]);
    app.schedulerGate.stall();
    const id = addProperty(app.notebook, makeFacts({ saleDate: IN_8_DAYS })) ?? '';
    await settle();
    deleteProperty(app.notebook, id);
    app.schedulerGate.release();
    await settle();
    expect(app.notebook.store.getState().properties.size).toBe(0);
    expect(pendingTimes(app)).toEqual([]);
  });

  test('a kill between scheduling and saving leaves no duplicates', async () => {
    const killed = await open([{ ...sale, saleDate: null }]);
    killed.schedulerGate.stall();
    editProperty(killed.notebook, sale.id, makeFacts({ saleDate: IN_8_DAYS }));
    await settle();
    killed.schedulerGate.kill(3);
    expect(pendingTimes(killed)).toHaveLength(3);
    expect(stored(killed)?.reminders).toEqual([]);

    const app = await reopen(killed);
    expect(pendingTimes(app)).toHaveLength(3);
    expectRemindersToMatchPlan(app);
  });

  test('a kill between deleting and cancelling is mended at the next launch', async () => {
    const killed = await open([sale]);
    deleteProperty(killed.notebook, sale.id);
    killed.stop();
    await killed.notebook.writes.settled();
    expect(pendingTimes(await reopen(killed))).toEqual([]);
  });
});

describe('while a page is unreadable', () => {
  const countFor = ({ system }: App, ids: RegExp): number =>
    system.getState().pending.filter(({ propertyId }) => ids.test(propertyId)).length;

  async function openWithoutFirstPage(): Promise<App> {
    const earlier = await open(dailySales(30));
    earlier.storage.values.set('page:0', '{"format":1,"da');
    return reopen(earlier);
  }

  test('its reminders are neither cancelled nor crowded out', async () => {
    const app = await openWithoutFirstPage();
    expect(countFor(app, /^p\d$/)).toBe(30);
    expect(pendingTimes(app)).toHaveLength(64);
  });

  test('deleting another property still cancels its own', async () => {
    const app = await openWithoutFirstPage();
    expect(countFor(app, /^p10$/)).toBe(3);
    deleteProperty(app.notebook, 'p10');
    await settle();
    expect(countFor(app, /^p10$/)).toBe(0);
  });
});

test('a reminder that is running late is left to ring', async () => {
  const app = await open([sale]);
  await app.notebook.writes.settled();
  app.stop();
  expect(pendingTimes(await reopen(app, () => new Date('2027-01-15T09:05')))).toEqual([
    nineOn('2027-01-15'),
  ]);
});
