import * as fc from 'fast-check';
import { DEFAULT_SETTINGS, FREE_ENTITLEMENT } from '../src/domain/defaults';
import {
  addProperty,
  deleteProperty,
  editProperty,
  saveScenario,
  setStarred,
} from '../src/state/propertyActions';
import { changeSettings } from '../src/state/settingsActions';
import type { KeyValueStore } from '../src/storage/keys';
import { makeFacts, makeFigures, makeProperty, makeRight, PRO } from './support/builders';
import { createFaultyDisk } from './support/faultyDisk';
import { createGate } from './support/gate';
import { launch, memoryStorage } from './support/memoryNotebook';
import { alarmSystem, startReminders } from './support/reminderApp';
import { anyUserAction } from './support/userActions';

const reopened = async (storage: KeyValueStore) => (await launch(storage)).store.getState();
const numbered = (length: number) =>
  Array.from({ length }, (_, index) => makeProperty({ id: `p${index}` }));

describe('saving', () => {
  test('a fresh install opens empty and writes nothing', async () => {
    const storage = memoryStorage();
    expect(await reopened(storage)).toMatchObject({
      properties: new Map(),
      settings: DEFAULT_SETTINGS,
      entitlement: FREE_ENTITLEMENT,
      loadProblems: [],
    });
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test('each change is one write, and save then load returns the notebook', async () => {
    const histories = fc.array(anyUserAction, { maxLength: 80, size: 'max' });
    await fc.assert(
      fc.asyncProperty(histories, async (actions) => {
        const storage = memoryStorage({ entitlement: PRO });
        const notebook = await launch(storage);
        for (const action of actions) {
          const before = notebook.store.getState();
          storage.setItem.mockClear();
          action.perform(notebook);
          await notebook.writes.settled();
          const changed = notebook.store.getState() !== before;
          expect(storage.setItem).toHaveBeenCalledTimes(changed ? 1 : 0);
        }
        expect(await reopened(storage)).toEqual(notebook.store.getState());
      }),
      { seed: 2027 },
    );
  });

  test('properties fill pages of ten, and a freed place is used again', async () => {
    const storage = memoryStorage({ entitlement: PRO });
    const notebook = await launch(storage);
    const [first] = Array.from({ length: 21 }, () => addProperty(notebook, makeFacts()));
    deleteProperty(notebook, first ?? '');
    addProperty(notebook, makeFacts());
    await notebook.writes.settled();
    const pages: { format: number; data: unknown[] }[] = [...storage.values]
      .filter(([key]) => key.startsWith('page:'))
      .map(([, text]) => JSON.parse(text));
    expect(pages.map(({ data }) => data.length)).toEqual([10, 10, 1]);
    expect(pages.map(({ format }) => format)).toEqual([1, 1, 1]);
  });

  test('deleting a property leaves nothing of it in storage, in one write', async () => {
    const doomed = makeProperty({
      id: 'doomed',
      memo: 'doomed memo',
      rights: [makeRight({ holder: 'doomed holder' })],
      scenario: makeFigures(),
      saleDate: '2027-01-15T10:00',
    });
    const storage = memoryStorage({ properties: [doomed, ...numbered(1)] });
    const { notebook, sync, stop } = startReminders(await launch(storage), alarmSystem());
    await sync.refresh();
    await notebook.writes.settled();
    expect(storage.values.get('page:0')).toContain('"osNotificationId":"doomed');
    storage.setItem.mockClear();

    deleteProperty(notebook, doomed.id);
    await sync.refresh();
    await notebook.writes.settled();
    stop();
    expect(storage.setItem).toHaveBeenCalledTimes(1);
    expect([...storage.values].join()).not.toContain('doomed');
    expect([...(await reopened(storage)).properties.keys()]).toEqual(['p0']);
  });

  test('writes to a key wait their turn without holding up other keys', async () => {
    const storage = memoryStorage({ properties: numbered(1) });
    const gate = createGate();
    const notebook = await launch({ ...storage, setItem: gate.through(storage.setItem) });
    gate.stall();
    for (const memo of ['first', 'second', 'third'])
      editProperty(notebook, 'p0', makeFacts({ memo }));
    changeSettings(notebook, { language: 'ko' });
    await new Promise(setImmediate);
    expect(gate.stalledCalls()).toBe(2);

    gate.release();
    await notebook.writes.settled();
    expect((await reopened(storage)).properties.get('p0')?.memo).toBe('third');
  });
});

describe('a failed write', () => {
  test('on a full disk keeps the edits and is shown until a retry succeeds', async () => {
    const storage = memoryStorage({ properties: numbered(20), settings: {}, entitlement: PRO });
    const disk = createFaultyDisk([...storage.values]);
    const notebook = await launch(disk.mount());
    const before = notebook.store.getState();
    disk.fault = 'full';
    addProperty(notebook, makeFacts());
    setStarred(notebook, 'p0', true);
    deleteProperty(notebook, 'p10');
    changeSettings(notebook, { language: 'ko' });
    const edited = notebook.store.getState();
    await notebook.writes.settled();
    notebook.writes.retry();
    expect(await notebook.writes.settled()).toBe(false);
    expect(notebook.store.getState()).toEqual({ ...edited, saveFailed: true });
    expect(await reopened(disk.mount())).toEqual(before);

    disk.fault = 'none';
    notebook.writes.retry();
    expect(await notebook.writes.settled()).toBe(true);
    expect(notebook.store.getState().saveFailed).toBe(false);
    expect(await reopened(disk.mount())).toEqual(edited);
  });

  test('is mended by the next write to its own key, and by no other', async () => {
    const storage = memoryStorage({ properties: numbered(11) });
    const notebook = await launch(storage);
    storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    setStarred(notebook, 'p0', true);
    setStarred(notebook, 'p10', true);
    await notebook.writes.settled();
    expect(notebook.store.getState().saveFailed).toBe(true);

    setStarred(notebook, 'p1', true);
    await notebook.writes.settled();
    expect(notebook.store.getState().saveFailed).toBe(false);
    expect(await reopened(storage)).toEqual(notebook.store.getState());
  });

  test("of iOS's index does not hide a new page after the retry", async () => {
    const disk = createFaultyDisk([]);
    const notebook = await launch(disk.mount());
    disk.fault = 'indexNotSaved';
    addProperty(notebook, makeFacts());
    expect(await notebook.writes.settled()).toBe(false);
    disk.fault = 'none';
    notebook.writes.retry();
    await notebook.writes.settled();
    expect((await reopened(disk.mount())).properties.size).toBe(1);
  });

  test("of iOS's index cannot damage a page that was emptied", async () => {
    const disk = createFaultyDisk([...memoryStorage({ properties: numbered(1) }).values]);
    const notebook = await launch(disk.mount());
    disk.fault = 'indexNotSaved';
    deleteProperty(notebook, 'p0');
    await notebook.writes.settled();
    expect(await reopened(disk.mount())).toMatchObject({ properties: new Map(), loadProblems: [] });
  });

  test.each([NaN, 0.5, 2e13])('is what a bid of %d causes, not a lost page', async (winningBid) => {
    const storage = memoryStorage({ properties: numbered(10) });
    const notebook = await launch(storage);
    const before = notebook.store.getState();
    saveScenario(notebook, 'p0', makeFigures({ winningBid }));
    expect(await notebook.writes.settled()).toBe(false);
    expect(await reopened(storage)).toEqual(before);
  });
});
