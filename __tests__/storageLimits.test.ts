import { randomUUID } from 'node:crypto';
import { MAX_AMOUNT, MAX_LENGTH, MAX_OWN_ITEMS, MAX_RIGHTS, RANGES } from '../src/domain/limits';
import { addProperty, editProperty, setStarred } from '../src/state/propertyActions';
import { makeFacts, makeFigures, makeProperty, makeRight, PRO } from './support/builders';
import { launch, memoryStorage } from './support/memoryNotebook';
import { alarmSystem, startReminders } from './support/reminderApp';

const ANDROID_VALUE_BYTES = 2_000_000;
const ANDROID_STORE_BYTES = 256 * 1024 * 1024;

// Three bytes a character, the most that UTF-8 spends on one UTF-16 unit.
const korean = (length: number): string => '가'.repeat(length);
const sizesIn = ({ values }: { values: Map<string, string> }): number[] =>
  [...values.values()].map((text) => Buffer.byteLength(text));

test("5,000 ordinary properties load and save within Android's limits", async () => {
  const properties = Array.from({ length: 5000 }, () =>
    makeProperty({
      memo: korean(500),
      rights: Array.from({ length: 6 }, () => makeRight()),
      scenario: makeFigures(),
    }),
  );
  const storage = memoryStorage({ properties, entitlement: PRO });
  const notebook = await launch(storage);
  for (const { id } of properties.filter((_, index) => index % 10 === 0))
    setStarred(notebook, id, true);
  addProperty(notebook, makeFacts());
  expect(await notebook.writes.settled()).toBe(true);

  const sizes = sizesIn(storage);
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_BYTES);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(ANDROID_STORE_BYTES);
  const loaded = [...(await launch(storage)).store.getState().properties.values()];
  expect(loaded).toHaveLength(5001);
  expect(loaded.filter(({ favorite }) => favorite)).toHaveLength(500);
});

test('a page of ten with every field at its limit fits one Android value', async () => {
  const saleDate = '2027-01-15T10:00';
  const failedRounds = RANGES.failedRounds.max;
  const properties = Array.from({ length: 10 }, () =>
    makeProperty({
      caseNumber: korean(MAX_LENGTH.line),
      address: korean(MAX_LENGTH.line),
      venue: korean(MAX_LENGTH.line),
      memo: korean(MAX_LENGTH.memo),
      appraisedValue: MAX_AMOUNT,
      saleDate,
      failedRounds,
      rounds: Array(failedRounds + 1).fill({ saleDate, noticeMinBid: MAX_AMOUNT }),
      rights: Array.from({ length: MAX_RIGHTS }, () =>
        makeRight({
          kind: 'provisional_registration',
          holder: korean(MAX_LENGTH.holder),
          amount: MAX_AMOUNT,
        }),
      ),
      scenario: makeFigures({
        winningBid: MAX_AMOUNT,
        repairCost: MAX_AMOUNT,
        resalePrice: MAX_AMOUNT,
        otherCosts: MAX_AMOUNT,
      }),
    }),
  ).map((property) => ({
    ...property,
    checklist: Array.from(
      { length: property.checklist.length + MAX_OWN_ITEMS },
      (_, sortOrder) => ({
        id: randomUUID(),
        propertyId: property.id,
        label: korean(MAX_LENGTH.itemLabel),
        builtIn: false,
        done: false,
        note: korean(MAX_LENGTH.itemNote),
        sortOrder,
      }),
    ),
  }));
  const storage = memoryStorage({ properties });
  const { notebook, sync, stop } = startReminders(await launch(storage), alarmSystem());
  await sync.refresh();
  stop();
  expect(await notebook.writes.settled()).toBe(true);

  expect(storage.setItem).toHaveBeenCalledTimes(10);
  expect(Math.max(...sizesIn(storage))).toBeLessThan(ANDROID_VALUE_BYTES);
  expect((await launch(storage)).store.getState()).toEqual(notebook.store.getState());
});

test('a page that Android could not read back is refused, not written', async () => {
  const storage = memoryStorage({ properties: [makeProperty({ id: 'huge' })] });
  const notebook = await launch(storage);
  editProperty(notebook, 'huge', makeFacts({ memo: korean(600_000) }));
  await notebook.writes.settled();
  expect(notebook.store.getState().saveFailed).toBe(true);
  expect(storage.setItem).not.toHaveBeenCalled();
});
